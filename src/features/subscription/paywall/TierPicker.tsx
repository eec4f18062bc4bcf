import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {BillingPeriod, PaidTier} from '../../../domain/plans/planRecords';
import {getYearlySavingPercent} from '../../../domain/plans/prices';
import {getPurchasedTier} from '../../../domain/plans/resolveEntitlement';
import {SegmentedControl} from '../../../shared/components/SegmentedControl';
import {useAppData} from '../../../shared/hooks/useAppData';
import {TierCard} from './TierCard';

export type PlanChoice = {tier: PaidTier; period: BillingPeriod};

const PAID_TIERS: PaidTier[] = ['patch', 'premium', 'family'];

const PERIOD_OPTIONS: {value: BillingPeriod; label: string}[] = [
  {value: 'monthly', label: 'Monthly'},
  {value: 'yearly', label: `Yearly · save ${getYearlySavingPercent()}%`},
];

type Props = {choice: PlanChoice; onChange: (choice: PlanChoice) => void};

export function TierPicker({choice, onChange}: Props): ReactElement {
  const purchasedTier = useAppData(({plan}, now) =>
    getPurchasedTier(plan, now),
  );
  return (
    <>
      <SegmentedControl
        label="Billing period"
        options={PERIOD_OPTIONS}
        value={choice.period}
        onChange={period => onChange({...choice, period})}
      />
      <View role="radiogroup" aria-label="Plan" className="gap-2">
        {PAID_TIERS.map(tier => (
          <TierCard
            key={tier}
            tier={tier}
            period={choice.period}
            isSelected={tier === choice.tier}
            isPurchased={tier === purchasedTier}
            onSelect={() => onChange({...choice, tier})}
          />
        ))}
      </View>
    </>
  );
}
