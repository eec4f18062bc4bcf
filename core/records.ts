import * as v from 'valibot';

/**
 * Records that the phone and the companion both hold. Stored and received data
 * is validated with valibot, which is fast enough for thousands of records at
 * start; yup validates forms.
 */

/** An ISO 8601 string in UTC. Timestamps compare correctly as strings. */
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
/** A local calendar day, YYYY-MM-DD. */
export const daySchema = v.pipe(v.string(), v.isoDate());
export const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

export const BUREAUS = [
  'equifax',
  'experian',
  'transunion',
  'innovis',
] as const;
export type Bureau = (typeof BUREAUS)[number];

export const FREEZE_STATES = ['notFrozen', 'frozen', 'lifted'] as const;
export type FreezeState = (typeof FREEZE_STATES)[number];

export const creditFreezeSchema = v.object({
  bureau: v.picklist(BUREAUS),
  state: v.picklist(FREEZE_STATES),
  frozenAt: v.optional(daySchema),
  /** The last day of the lift. */
  liftUntil: v.optional(daySchema),
  updatedAt: timestampSchema,
});
export type CreditFreeze = v.InferOutput<typeof creditFreezeSchema>;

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

export const findingSchema = v.object({
  id: v.string(),
  domain: v.string(),
  kind: v.picklist(FINDING_KINDS),
  reuseCount: countSchema,
  breachCount: countSchema,
  reuseGroupId: v.optional(v.string()),
  fixed: v.boolean(),
  updatedAt: timestampSchema,
});
export type Finding = v.InferOutput<typeof findingSchema>;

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
