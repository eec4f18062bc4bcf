import * as v from 'valibot';
import {countSchema, timestampSchema} from '../../../core/records';

export const TIERS = ['free', 'patch', 'premium', 'family'] as const;
export type Tier = (typeof TIERS)[number];
export type PaidTier = Exclude<Tier, 'free'>;
export type BillingPeriod = 'monthly' | 'yearly';

/** Where an entitlement comes from. The owner of a Family plan has `purchase`, and a member has `family`. */
const GRANT_TYPES = ['free', 'trial', 'purchase', 'family'] as const;
export type GrantType = (typeof GRANT_TYPES)[number];

export type Entitlement = {
  tier: Tier;
  grantType: GrantType;
  trialEndsAt?: string;
  expiresAt?: string;
  advisorLimit: number;
};

/** What the store reports. The server accepts a paid tier only with `receipt`. */
const billingEntitlementSchema = v.object({
  tier: v.picklist(TIERS),
  trialEndsAt: v.optional(timestampSchema),
  expiresAt: v.optional(timestampSchema),
  receipt: v.optional(v.string()),
});
export type BillingEntitlement = v.InferOutput<typeof billingEntitlementSchema>;

const familySeatSchema = v.variant('state', [
  v.object({state: v.literal('joined'), expiresAt: timestampSchema}),
  v.object({state: v.literal('revoked')}),
]);

/** Survives "Delete all data", so it holds nothing personal. */
export const planSchema = v.object({
  billing: billingEntitlementSchema,
  /** Random, and created for the first access token. */
  installId: v.optional(v.string()),
  trialEndsAt: v.optional(timestampSchema),
  familySeat: v.optional(familySeatSchema),
  hasUsedFreeQuestion: v.optional(v.boolean()),
  /** Scam checks made on the free tier since the install. */
  freeScamCheckCount: countSchema,
});
export type Plan = v.InferOutput<typeof planSchema>;

export const INITIAL_PLAN: Plan = {
  billing: {tier: 'free'},
  freeScamCheckCount: 0,
};

export const usageSchema = v.object({
  monthKey: v.string(),
  emailChecks: countSchema,
  scamChecks: countSchema,
  advisorQuestions: countSchema,
  /** The grant that `advisorQuestions` belongs to; the server counts each grant separately. */
  advisorGrantType: v.optional(v.picklist(GRANT_TYPES)),
});
export type Usage = v.InferOutput<typeof usageSchema>;

export const INITIAL_USAGE: Usage = {
  monthKey: '',
  emailChecks: 0,
  scamChecks: 0,
  advisorQuestions: 0,
};
