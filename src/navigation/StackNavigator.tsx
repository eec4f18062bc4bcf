import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {AdvisorChatScreen} from '../features/advisor/AdvisorChatScreen';
import {BrokerDetailScreen} from '../features/brokers/BrokerDetailScreen';
import {BrokerProfileScreen} from '../features/brokers/BrokerProfileScreen';
import {BrokersScreen} from '../features/brokers/BrokersScreen';
import {CreditFreezeScreen} from '../features/credit-freeze/CreditFreezeScreen';
import {EmailCheckScreen} from '../features/email-check/EmailCheckScreen';
import {EmailResultScreen} from '../features/email-check/EmailResultScreen';
import {FixDetailScreen} from '../features/fixes/FixDetailScreen';
import {ScoreBreakdownScreen} from '../features/home/ScoreBreakdownScreen';
import {SignInGuideScreen} from '../features/mfa/SignInGuideScreen';
import {SignInListScreen} from '../features/mfa/SignInListScreen';
import {OnboardingScreen} from '../features/onboarding/OnboardingScreen';
import {PairingScreen} from '../features/password-findings/PairingScreen';
import {PasswordFindingsScreen} from '../features/password-findings/PasswordFindingsScreen';
import {ScamCheckScreen} from '../features/scam-check/ScamCheckScreen';
import {ScamRecoveryScreen} from '../features/scam-check/ScamRecoveryScreen';
import {ScamResultScreen} from '../features/scam-check/ScamResultScreen';
import {NoticesScreen} from '../features/settings/NoticesScreen';
import {PrivacyScreen} from '../features/settings/PrivacyScreen';
import {AddSiteScreen} from '../features/sites/AddSiteScreen';
import {SiteDetailScreen} from '../features/sites/SiteDetailScreen';
import {SitesScreen} from '../features/sites/SitesScreen';
import {FamilyScreen} from '../features/subscription/FamilyScreen';
import {PaywallScreen} from '../features/subscription/PaywallScreen';
import {useAppData} from '../shared/hooks/useAppData';
import type {StackParams} from '../shared/routes';
import {TabNavigator} from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

export function StackNavigator(): ReactElement {
  const hasSeenOnboarding = useAppData(
    data => data.preferences.hasSeenOnboarding,
  );
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      {hasSeenOnboarding ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen
            name="ScoreBreakdown"
            component={ScoreBreakdownScreen}
          />
          <Stack.Screen name="FixDetail" component={FixDetailScreen} />
          <Stack.Screen name="EmailCheck" component={EmailCheckScreen} />
          <Stack.Screen name="EmailResult" component={EmailResultScreen} />
          <Stack.Screen name="ScamCheck" component={ScamCheckScreen} />
          <Stack.Screen name="ScamResult" component={ScamResultScreen} />
          <Stack.Screen name="ScamRecovery" component={ScamRecoveryScreen} />
          <Stack.Screen name="Sites" component={SitesScreen} />
          <Stack.Screen name="AddSite" component={AddSiteScreen} />
          <Stack.Screen name="SiteDetail" component={SiteDetailScreen} />
          <Stack.Screen name="SignInList" component={SignInListScreen} />
          <Stack.Screen name="SignInGuide" component={SignInGuideScreen} />
          <Stack.Screen name="CreditFreeze" component={CreditFreezeScreen} />
          <Stack.Screen name="Brokers" component={BrokersScreen} />
          <Stack.Screen name="BrokerProfile" component={BrokerProfileScreen} />
          <Stack.Screen name="BrokerDetail" component={BrokerDetailScreen} />
          <Stack.Screen
            name="PasswordFindings"
            component={PasswordFindingsScreen}
          />
          <Stack.Screen name="Pairing" component={PairingScreen} />
          <Stack.Screen name="AdvisorChat" component={AdvisorChatScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
          <Stack.Screen name="Family" component={FamilyScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="Notices" component={NoticesScreen} />
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
