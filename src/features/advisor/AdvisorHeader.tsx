import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import type {AdvisorQuota} from '../../domain/plans/advisorQuota';
import {AppText} from '../../shared/components/AppText';
import {formatAdvisorQuota} from '../../shared/formatting/plans';

type Props = {
  quota: AdvisorQuota;
  /** A pushed screen already has its title and `action` in the frame's header. */
  isTab: boolean;
  action: ReactNode;
};

/** Stays above the conversation, so the remaining quota is always in view. */
export function AdvisorHeader({quota, isTab, action}: Props): ReactElement {
  const quotaText = (
    <AppText
      variant="secondary"
      color={!quota.isFree && quota.remainingCount === 0 ? 'warning' : 'muted'}
      className={isTab ? 'text-left' : 'text-center'}>
      {formatAdvisorQuota(quota)}
    </AppText>
  );
  if (!isTab) {
    return (
      <View className="-mt-2 border-b border-border px-4 pb-2">
        {quotaText}
      </View>
    );
  }
  return (
    <View className="flex-row items-center border-b border-border py-2 pl-4 pr-1">
      <View className="flex-1">
        <AppText variant="title" role="heading">
          Advisor
        </AppText>
        {quotaText}
      </View>
      {action}
    </View>
  );
}
