import {ADVISOR_LIMITS} from './planLimits';
import {
  TIERS,
  type BillingEntitlement,
  type Entitlement,
  type Plan,
  type PaidTier,
} from './planRecords';

type Grant = Omit<Entitlement, 'advisorLimit'>;

const FREE_GRANT: Grant = {tier: 'free', grantType: 'free'};

function isActive(grant: Grant, now: Date): boolean {
  const endsAt = grant.expiresAt ?? grant.trialEndsAt;
  return endsAt === undefined || endsAt > now.toISOString();
}

function createTrialGrant(trialEndsAt: string): Grant {
  return {tier: 'premium', grantType: 'trial', trialEndsAt};
}

function getBillingGrant({
  tier,
  trialEndsAt,
  expiresAt,
}: BillingEntitlement): Grant {
  if (trialEndsAt !== undefined && expiresAt === undefined) {
    return createTrialGrant(trialEndsAt);
  }
  return tier === 'free'
    ? FREE_GRANT
    : {tier, grantType: 'purchase', expiresAt};
}

/** Returns the best entitlement that has not ended at `now`. A purchase wins a tie. */
export function resolveEntitlement(plan: Plan, now: Date): Entitlement {
  const grants = [getBillingGrant(plan.billing)];
  if (plan.familySeat?.state === 'joined') {
    const {expiresAt} = plan.familySeat;
    grants.push({tier: 'family', grantType: 'family', expiresAt});
  }
  if (plan.trialEndsAt) {
    grants.push(createTrialGrant(plan.trialEndsAt));
  }
  const [best = FREE_GRANT] = grants
    .filter(grant => isActive(grant, now))
    .sort((a, b) => TIERS.indexOf(b.tier) - TIERS.indexOf(a.tier));
  return {...best, advisorLimit: ADVISOR_LIMITS[best.tier]};
}

/** Returns the tier of the active purchase, which a trial or a family seat may outrank. */
export function getPurchasedTier(plan: Plan, now: Date): PaidTier | undefined {
  const grant = getBillingGrant(plan.billing);
  const {tier, grantType} = grant;
  return grantType === 'purchase' && tier !== 'free' && isActive(grant, now)
    ? tier
    : undefined;
}
