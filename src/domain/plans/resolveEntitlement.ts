import {ADVISOR_LIMITS} from './planLimits';
import {TIERS, type Entitlement, type Plan} from './planRecords';

type Grant = Omit<Entitlement, 'advisorLimit'>;

function isActive(grant: Grant, now: Date): boolean {
  const endsAt = grant.expiresAt ?? grant.trialEndsAt;
  return endsAt === undefined || endsAt > now.toISOString();
}

/** Returns the best entitlement that has not ended at `now`. */
export function resolveEntitlement(plan: Plan, now: Date): Entitlement {
  const {tier, trialEndsAt, expiresAt} = plan.billing;
  const grants: Grant[] = [{tier, trialEndsAt, expiresAt}];
  if (plan.trialEndsAt) {
    grants.push({tier: 'premium', trialEndsAt: plan.trialEndsAt});
  }
  const [best = {tier: 'free'}] = grants
    .filter(grant => isActive(grant, now))
    .sort((a, b) => TIERS.indexOf(b.tier) - TIERS.indexOf(a.tier));
  return {...best, advisorLimit: ADVISOR_LIMITS[best.tier]};
}
