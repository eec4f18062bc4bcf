/**
 * Record types that the phone and the companion both hold.
 * A timestamp is an ISO 8601 string in UTC. A day is a local calendar day, YYYY-MM-DD.
 */

export const BUREAUS = [
  'equifax',
  'experian',
  'transunion',
  'innovis',
] as const;
export type Bureau = (typeof BUREAUS)[number];

export const FREEZE_STATES = ['notFrozen', 'frozen', 'lifted'] as const;
export type FreezeState = (typeof FREEZE_STATES)[number];

export type CreditFreeze = {
  bureau: Bureau;
  state: FreezeState;
  frozenAt?: string;
  /** The last day of the lift. */
  liftUntil?: string;
  updatedAt: string;
};

export const TASK_AREAS = [
  'email',
  'scam',
  'broker',
  'freeze',
  'mfa',
  'site',
  'password',
] as const;
export type TaskArea = (typeof TASK_AREAS)[number];

export const TASK_STATES = ['open', 'inProgress', 'done'] as const;
export type TaskState = (typeof TASK_STATES)[number];

export const FINDING_KINDS = ['breached', 'reused'] as const;
export type FindingKind = (typeof FINDING_KINDS)[number];

export type Finding = {
  id: string;
  domain: string;
  kind: FindingKind;
  reuseCount: number;
  breachCount: number;
  reuseGroupId?: string;
  fixed: boolean;
  updatedAt: string;
};

/** The return from `lifted` to `frozen` is derived on read, so it is never a synced edit. */
export function getEffectiveFreezeState(
  freeze: CreditFreeze | undefined,
  today: string,
): FreezeState {
  if (!freeze) {
    return 'notFrozen';
  }
  const hasLiftEnded =
    freeze.state === 'lifted' &&
    freeze.liftUntil !== undefined &&
    freeze.liftUntil < today;
  return hasLiftEnded ? 'frozen' : freeze.state;
}
