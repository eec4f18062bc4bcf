import {useRef, useState, type ReactElement} from 'react';
import type {ScrollView} from 'react-native';
import {getPurchasedTier} from '../../domain/plans/resolveEntitlement';
import {AppText} from '../../shared/components/AppText';
import {ScamRecoveryRow} from '../../shared/components/ScamRecoveryRow';
import {Screen} from '../../shared/components/Screen';
import {ScrollAnchor} from '../../shared/components/ScrollAnchor';
import {useAppData} from '../../shared/hooks/useAppData';
import type {ScreenProps} from '../../shared/routes';
import {PaywallFooter} from './paywall/PaywallFooter';
import {PaywallHero} from './paywall/PaywallHero';
import {PaywallNotice} from './paywall/PaywallNotice';
import {PlanBenefits} from './paywall/PlanBenefits';
import {PlanOptions} from './paywall/PlanOptions';
import {PlanStartedScreen} from './paywall/PlanStartedScreen';
import {TierPicker, type PlanChoice} from './paywall/TierPicker';
import {usePaywallActions} from './paywall/usePaywallActions';

export function PaywallScreen({route}: ScreenProps<'Paywall'>): ReactElement {
  const reason = route.params?.reason;
  const scrollRef = useRef<ScrollView>(null);
  const purchasedTier = useAppData(({plan}, now) =>
    getPurchasedTier(plan, now),
  );
  const [initialTier] = useState(purchasedTier);
  const [choice, setChoice] = useState<PlanChoice>({
    tier: reason === undefined && purchasedTier ? purchasedTier : 'premium',
    period: 'monthly',
  });
  const actions = usePaywallActions(choice);
  const {outcome, failure} = actions;
  const isPendingConfirmed =
    outcome === 'pending' &&
    purchasedTier !== undefined &&
    purchasedTier !== initialTier;

  if (
    outcome === 'trialStarted' ||
    outcome === 'purchased' ||
    outcome === 'restored' ||
    isPendingConfirmed
  ) {
    return <PlanStartedScreen isTrial={outcome === 'trialStarted'} />;
  }
  return (
    <Screen
      title="Plans"
      scrollRef={scrollRef}
      footer={<PaywallFooter choice={choice} actions={actions} />}>
      {(outcome ?? failure) && (
        <ScrollAnchor scrollRef={scrollRef}>
          <PaywallNotice actions={actions} />
        </ScrollAnchor>
      )}
      <PaywallHero reason={reason} />
      {reason === 'scamQuota' && <ScamRecoveryRow />}
      <TierPicker choice={choice} onChange={setChoice} />
      <AppText variant="secondary" color="muted" className="px-2 text-center">
        Plans renew until you cancel. Cancel any time. Fixes and site alerts are
        always free.
      </AppText>
      <PlanBenefits />
      <PlanOptions actions={actions} />
    </Screen>
  );
}
