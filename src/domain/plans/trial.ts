import {millisecondsInDay} from 'date-fns/constants';
import {TRIAL_DAY_COUNT} from './planLimits';
import type {Plan} from './planRecords';
import {resolveEntitlement} from './resolveEntitlement';

export function hasStartedTrial(plan: Plan): boolean {
  return (plan.trialEndsAt ?? plan.billing.trialEndsAt) !== undefined;
}

export function canStartTrial(plan: Plan, now: Date): boolean {
  return (
    !hasStartedTrial(plan) && resolveEntitlement(plan, now).tier === 'free'
  );
}

/** A started day counts. The cap covers a device clock that is behind the server's. */
export function getRemainingTrialDayCount(
  trialEndsAt: string,
  now: Date,
): number {
  const remainingMs = Date.parse(trialEndsAt) - now.getTime();
  return Math.min(Math.ceil(remainingMs / millisecondsInDay), TRIAL_DAY_COUNT);
}
