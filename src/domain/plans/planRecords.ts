import * as v from 'valibot';
import {countSchema, timestampSchema} from '../../../core/records';

export const TIERS = ['free', 'patch', 'premium', 'family'] as const;
export type Tier = (typeof TIERS)[number];
export type PaidTier = Exclude<Tier, 'free'>;
export type BillingPeriod = 'monthly' | 'yearly';

export type Entitlement = {
  tier: Tier;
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

/** Survives "Delete all data", so it holds nothing personal. */
export const planSchema = v.object({
  billing: billingEntitlementSchema,
  trialEndsAt: v.optional(timestampSchema),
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
});
export type Usage = v.InferOutput<typeof usageSchema>;

export const INITIAL_USAGE: Usage = {
  monthKey: '',
  emailChecks: 0,
  scamChecks: 0,
  advisorQuestions: 0,
};
