import {addMonths} from 'date-fns/addMonths';
import {startOfMonth} from 'date-fns/startOfMonth';
import type {AppData} from '../appData';
import {toDay, toMonthKey} from '../dates';
import {
  FREE_EMAIL_CHECKS_PER_MONTH,
  FREE_SCAM_CHECKS_PER_INSTALL,
} from './planLimits';
import {INITIAL_USAGE, type Usage} from './planRecords';
import {resolveEntitlement} from './resolveEntitlement';

export function isFreeTier(data: AppData, now: Date): boolean {
  return resolveEntitlement(data.plan, now).tier === 'free';
}

/** Usage restarts when the local month differs from the stored one. */
export function getCurrentUsage(data: AppData, now: Date): Usage {
  const monthKey = toMonthKey(now);
  return data.usage.monthKey === monthKey
    ? data.usage
    : {...INITIAL_USAGE, monthKey};
}

/** Returns the first local day of the next month, YYYY-MM-DD. */
export function getQuotaResetDay(now: Date): string {
  return toDay(startOfMonth(addMonths(now, 1)));
}

export function canCheckEmail(data: AppData, now: Date): boolean {
  return (
    !isFreeTier(data, now) ||
    getCurrentUsage(data, now).emailChecks < FREE_EMAIL_CHECKS_PER_MONTH
  );
}

export function canCheckScam(data: AppData, now: Date): boolean {
  return (
    !isFreeTier(data, now) ||
    data.plan.freeScamCheckCount < FREE_SCAM_CHECKS_PER_INSTALL
  );
}

export function countEmailCheck(draft: AppData, now: Date): void {
  draft.usage = getCurrentUsage(draft, now);
  draft.usage.emailChecks += 1;
}

export function countScamCheck(draft: AppData, now: Date): void {
  draft.usage = getCurrentUsage(draft, now);
  draft.usage.scamChecks += 1;
  if (isFreeTier(draft, now)) {
    draft.plan.freeScamCheckCount += 1;
  }
}
