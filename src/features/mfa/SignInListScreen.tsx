import KeyRound from 'lucide-react-native/icons/key-round';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactElement} from 'react';
import {AREAS} from '../../shared/areas';
import {AskAdvisorRow} from '../../shared/components/AskAdvisorRow';
import {Button} from '../../shared/components/Button';
import {Screen, ScreenFrame} from '../../shared/components/Screen';
import {StateView} from '../../shared/components/StateView';
import {useAppData} from '../../shared/hooks/useAppData';
import {useAppNavigation} from '../../shared/hooks/useAppNavigation';
import {selectAccountSummaries} from '../../store/siteSelectors';
import {AccountList} from './AccountList';

const TITLE = 'Passkeys and 2FA';

export function SignInListScreen(): ReactElement {
  const navigation = useAppNavigation();
  const accounts = useAppData(selectAccountSummaries);
  const addButton = (
    <Button
      icon={Plus}
      label="Add an account"
      onPress={() => navigation.navigate('AddSite')}
    />
  );
  if (accounts.length === 0) {
    return (
      <Screen title={TITLE} footer={addButton}>
        <StateView
          icon={AREAS.mfa.icon}
          accentIcons={[Lock, Smartphone, KeyRound]}
          title="Add a second lock to your accounts"
          text="Add your accounts, starting with your email. We'll show you how to turn on stronger sign-in for each."
        />
        <AskAdvisorRow tab="Sign-in" />
      </Screen>
    );
  }
  return (
    <ScreenFrame title={TITLE} footer={addButton}>
      <AccountList accounts={accounts} />
    </ScreenFrame>
  );
}
