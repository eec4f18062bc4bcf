import type {ReactElement} from 'react';
import {getFamilyRole} from '../../../domain/plans/family';
import {TIER_NAMES, TRIAL_DAY_COUNT} from '../../../domain/plans/planLimits';
import {getPurchasedTier} from '../../../domain/plans/resolveEntitlement';
import {canStartTrial} from '../../../domain/plans/trial';
import {AppText} from '../../../shared/components/AppText';
import {Button} from '../../../shared/components/Button';
import {useAppData} from '../../../shared/hooks/useAppData';
import {formatPrice, PERIOD_LABELS} from './formatPrice';
import type {PlanChoice} from './TierPicker';
import type {PaywallActions} from './usePaywallActions';

/** Scales less than body text, so the footer leaves room for the plans. */
function FooterNote({text}: {text: string}): ReactElement {
  return (
    <AppText
      variant="secondary"
      color="muted"
      maxFontSizeMultiplier={1.4}
      className="pt-1 text-center">
      {text}
    </AppText>
  );
}

type Props = {choice: PlanChoice; actions: PaywallActions};

export function PaywallFooter({
  choice: {tier, period},
  actions: {runAction, pendingAction},
}: Props): ReactElement {
  const hasTrial = useAppData(({plan}, now) => canStartTrial(plan, now));
  const purchasedTier = useAppData(({plan}, now) =>
    getPurchasedTier(plan, now),
  );
  const isMember = useAppData(
    ({plan}, now) => getFamilyRole(plan, now) === 'member',
  );
  if (tier === purchasedTier) {
    return (
      <Button
        label="Change billing or cancel"
        isLoading={pendingAction === 'manage'}
        onPress={() => runAction('manage')}
      />
    );
  }
  return (
    <>
      {isMember && (
        <FooterNote text="Your family plan already unlocks everything." />
      )}
      {hasTrial && (
        <>
          <Button
            label={`Start ${TRIAL_DAY_COUNT}-day free trial`}
            isLoading={pendingAction === 'trial'}
            onPress={() => runAction('trial')}
          />
          <FooterNote text="No payment. It ends by itself." />
        </>
      )}
      <Button
        variant={hasTrial || isMember ? 'text' : 'primary'}
        label={`Get ${TIER_NAMES[tier]} · ${formatPrice(tier, period)} ${PERIOD_LABELS[period]}`}
        isLoading={pendingAction === 'purchase'}
        onPress={() => runAction('purchase')}
      />
    </>
  );
}
