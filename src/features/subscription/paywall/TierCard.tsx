import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {
  ADVISOR_LIMITS,
  FAMILY_SIZE,
  TIER_NAMES,
} from '../../../domain/plans/planLimits';
import type {BillingPeriod, PaidTier} from '../../../domain/plans/planRecords';
import {AppText} from '../../../shared/components/AppText';
import {CheckMark} from '../../../shared/components/ChoiceRow';
import {Pill} from '../../../shared/components/Pill';
import {SpringPressable} from '../../../shared/components/SpringPressable';
import {formatPrice, PERIOD_LABELS} from './formatPrice';

const TIER_SUMMARIES: Record<PaidTier, string> = {
  patch: `${ADVISOR_LIMITS.patch} advisor questions a month`,
  premium: `${ADVISOR_LIMITS.premium} advisor questions a month`,
  family: `Up to ${FAMILY_SIZE} people, ${ADVISOR_LIMITS.family} questions each`,
};

type Props = {
  tier: PaidTier;
  period: BillingPeriod;
  isSelected: boolean;
  isPurchased: boolean;
  onSelect: () => void;
};

export function TierCard({
  tier,
  period,
  isSelected,
  isPurchased,
  onSelect,
}: Props): ReactElement {
  return (
    <SpringPressable role="radio" aria-checked={isSelected} onPress={onSelect}>
      <View
        className={clsx(
          'flex-row items-center gap-3 rounded-card border-2 bg-surface px-3.5 py-3',
          isSelected ? 'border-accent' : 'border-border',
        )}>
        <CheckMark role="radio" isChecked={isSelected} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <AppText variant="section">{TIER_NAMES[tier]}</AppText>
            {isPurchased ? (
              <Pill label="Your plan" tone="success" />
            ) : (
              <View className="max-w-full flex-row flex-wrap items-baseline gap-x-1">
                <AppText variant="section">{formatPrice(tier, period)}</AppText>
                <AppText variant="secondary" color="muted">
                  {PERIOD_LABELS[period]}
                </AppText>
              </View>
            )}
          </View>
          <AppText variant="secondary" color="muted">
            {TIER_SUMMARIES[tier]}
          </AppText>
        </View>
      </View>
    </SpringPressable>
  );
}
