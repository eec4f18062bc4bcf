import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {AppData} from '../../../domain/appData';
import {getAdvisorQuota} from '../../../domain/plans/advisorQuota';
import {ADVISOR_LIMITS} from '../../../domain/plans/planLimits';
import {AppText} from '../../../shared/components/AppText';
import {BrandGradient} from '../../../shared/components/BrandGradient';
import {Logo} from '../../../shared/components/Logo';
import {
  formatPlanName,
  formatPlanTerm,
  formatQuestionReset,
  formatResetDay,
} from '../../../shared/formatting/plans';
import {useAppData} from '../../../shared/hooks/useAppData';
import type {PaywallReason} from '../../../shared/routes';

function getHeroText(
  data: AppData,
  now: Date,
  reason: PaywallReason | undefined,
): {title: string; text: string} {
  const quota = getAdvisorQuota(data, now);
  const {isFree, questionLimit, remainingCount, resetDay} = quota;
  if (!isFree) {
    return reason === 'advisorQuota' && remainingCount === 0
      ? {
          title: `You've used all ${questionLimit} questions this month`,
          text: `${formatQuestionReset(quota)} Upgrade to Premium for ${ADVISOR_LIMITS.premium} a month.`,
        }
      : {
          title: formatPlanName(data.plan, now),
          text: `${formatPlanTerm(data.plan, now)}.`,
        };
  }
  switch (reason) {
    case 'emailQuota':
      return {
        title: "You've used this month's free email check",
        text: `Your next one is on ${formatResetDay(resetDay)}. With a plan, there's no limit.`,
      };
    case 'scamQuota':
      return {
        title: "You've used your free scam check",
        text: "It doesn't reset. With a plan, you can check every message.",
      };
    case 'advisorQuota':
      return {
        title: 'The advisor comes with a plan',
        text: 'Ask about any security worry and get plain steps to follow.',
      };
    case undefined:
      return {
        title: 'Check whenever you need to',
        text: 'Unlimited email and scam checks, and an advisor to ask.',
      };
  }
}

/** Says why the Paywall opened, or which plan the user has. */
export function PaywallHero({reason}: {reason?: PaywallReason}): ReactElement {
  const {title, text} = useAppData((data, now) =>
    getHeroText(data, now, reason),
  );
  return (
    <View className="overflow-hidden rounded-hero bg-brand">
      <BrandGradient />
      <View className="gap-2 p-5">
        <View className="flex-row items-center gap-3">
          <AppText
            variant="heading"
            role="heading"
            color="white"
            className="flex-1">
            {title}
          </AppText>
          <Logo size={44} />
        </View>
        <AppText color="white">{text}</AppText>
      </View>
    </View>
  );
}
