import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import type {AdvisorQuota} from '../../domain/plans/advisorQuota';
import type {FamilyRole} from '../../domain/plans/family';
import {TIER_NAMES} from '../../domain/plans/planLimits';
import type {Plan} from '../../domain/plans/planRecords';
import {resolveEntitlement} from '../../domain/plans/resolveEntitlement';
import {
  getRemainingTrialDayCount,
  hasStartedTrial,
} from '../../domain/plans/trial';
import {formatCount} from './counts';
import {formatDate} from './dates';

/** The row that opens the Family screen. */
export const FAMILY_ROW_TEXTS: Record<
  FamilyRole,
  {title: string; subtitle: string}
> = {
  owner: {title: 'Your family', subtitle: 'Invite or remove people'},
  member: {title: 'Your family', subtitle: "You're a member"},
  lapsed: {
    title: 'Join a family plan',
    subtitle: 'The plan you were in has ended',
  },
  revoked: {
    title: 'Join a family plan',
    subtitle: 'You were removed from a plan',
  },
  none: {title: 'Join a family plan', subtitle: 'Enter an invitation code'},
};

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
  doesTrialEndBeforeReset,
}: AdvisorQuota): string {
  if (questionLimit === 0) {
    return 'Included with every paid plan';
  }
  if (isFree) {
    return remainingCount > 0
      ? 'One free question about this message'
      : "You've used your free question";
  }
  if (remainingCount > 0) {
    return `${remainingCount} of ${questionLimit} questions left this month`;
  }
  return doesTrialEndBeforeReset
    ? 'No questions left in your trial'
    : `No questions left until ${formatResetDay(resetDay)}`;
}

/** "They reset on February 1." */
export function formatQuestionReset({
  resetDay,
  doesTrialEndBeforeReset,
}: AdvisorQuota): string {
  return doesTrialEndBeforeReset
    ? 'Your trial ends before they reset.'
    : `They reset on ${formatResetDay(resetDay)}.`;
}
