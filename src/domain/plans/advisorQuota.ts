import type {AppData} from '../appData';
import {toDay} from '../dates';
import {ADVISOR_LIMITS, FREE_QUESTIONS_PER_INSTALL} from './planLimits';
import {getCurrentUsage, getQuotaResetDay} from './quotas';
import {resolveEntitlement} from './resolveEntitlement';

export type AdvisorQuota = {
  /** The free tier has only the follow-up question of its scam check, which never resets. */
  isFree: boolean;
  questionLimit: number;
  remainingCount: number;
  resetDay: string;
  /** True when no more questions arrive on `resetDay`, because the trial is over by then. */
  doesTrialEndBeforeReset: boolean;
  /** Whether a purchase would give more questions. */
  hasUpgrade: boolean;
};

export function getAdvisorQuota(
  data: AppData,
  now: Date,
  hasPastedItem: boolean = false,
): AdvisorQuota {
  const {grantType, advisorLimit, trialEndsAt} = resolveEntitlement(
    data.plan,
    now,
  );
  const resetDay = getQuotaResetDay(now);
  if (grantType === 'free') {
    const questionLimit = hasPastedItem ? FREE_QUESTIONS_PER_INSTALL : 0;
    const remainingCount = data.plan.hasUsedFreeQuestion ? 0 : questionLimit;
    return {
      isFree: true,
      questionLimit,
      remainingCount,
      resetDay,
      doesTrialEndBeforeReset: false,
      hasUpgrade: true,
    };
  }
  const {advisorQuestions, advisorGrantType = grantType} = getCurrentUsage(
    data,
    now,
  );
  const usedCount = advisorGrantType === grantType ? advisorQuestions : 0;
  return {
    isFree: false,
    questionLimit: advisorLimit,
    remainingCount: Math.max(0, advisorLimit - usedCount),
    resetDay,
    doesTrialEndBeforeReset:
      trialEndsAt !== undefined && toDay(new Date(trialEndsAt)) < resetDay,
    hasUpgrade: grantType === 'trial' || advisorLimit < ADVISOR_LIMITS.premium,
  };
}

/** Adopts the server's count for the current entitlement and month. */
export function setRemainingQuestionCount(
  draft: AppData,
  remainingCount: number,
  now: Date,
): void {
  const {grantType, advisorLimit} = resolveEntitlement(draft.plan, now);
  if (grantType === 'free') {
    draft.plan.hasUsedFreeQuestion = remainingCount === 0;
    return;
  }
  draft.usage = getCurrentUsage(draft, now);
  draft.usage.advisorQuestions = Math.max(0, advisorLimit - remainingCount);
  draft.usage.advisorGrantType = grantType;
}
