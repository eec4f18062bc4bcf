import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import type {AdvisorQuota} from '../../domain/plans/advisorQuota';
import {TIER_NAMES} from '../../domain/plans/planLimits';
import type {Plan} from '../../domain/plans/planRecords';
import {resolveEntitlement} from '../../domain/plans/resolveEntitlement';
import {
  getRemainingTrialDayCount,
  hasStartedTrial,
} from '../../domain/plans/trial';
import {formatCount} from './counts';
import {formatDate} from './dates';

/** "February 1" */
export function formatResetDay(day: string): string {
  return format(parseISO(day), 'MMMM d');
}

/** "Trial · 5 days left", "Plus plan" */
export function formatPlanName(plan: Plan, now: Date): string {
  const {tier, trialEndsAt} = resolveEntitlement(plan, now);
  return trialEndsAt === undefined
    ? `${TIER_NAMES[tier]} plan`
    : `Trial · ${formatCount(getRemainingTrialDayCount(trialEndsAt, now), 'day')} left`;
}

/** Says how long the plan lasts, or what comes next on the free tier. */
export function formatPlanTerm(plan: Plan, now: Date): string {
  const {grantType, trialEndsAt, expiresAt} = resolveEntitlement(plan, now);
  if (trialEndsAt !== undefined) {
    return `Everything in Premium until ${formatDate(trialEndsAt)}`;
  }
  if (grantType === 'family') {
    return 'Shared with you';
  }
  if (grantType === 'purchase') {
    return expiresAt === undefined
      ? 'Active'
      : `Paid through ${formatDate(expiresAt)}`;
  }
  return hasStartedTrial(plan)
    ? 'Your trial has ended. See plans'
    : 'See plans and the free trial';
}

/** "29 of 30 questions left this month" */
export function formatAdvisorQuota({
  isFree,
  remainingCount,
  questionLimit,
  resetDay,
}: AdvisorQuota): string {
  if (questionLimit === 0) {
    return 'Included with every paid plan';
  }
  if (isFree) {
    return remainingCount > 0
      ? 'One free question about this message'
      : "You've used your free question";
  }
  return remainingCount > 0
    ? `${remainingCount} of ${questionLimit} questions left this month`
    : `No questions left until ${formatResetDay(resetDay)}`;
}
