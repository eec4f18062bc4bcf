import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {v4 as createUuid} from 'uuid';
import type {
  BillingEntitlement,
  BillingPeriod,
  Tier,
} from '../../src/domain/plans/planRecords';
import type {Billing} from '../../src/services/billing';
import type {Clock} from '../../src/services/device';

/** `failed` rejects every call. `pending` and `cancelled` affect only `purchase`. */
export type BillingOutcome =
  'purchased' | 'pending' | 'cancelled' | 'unavailable' | 'failed';

export type FakeBilling = Billing & {
  /** What the store account holds. */
  entitlement: BillingEntitlement;
  outcome: BillingOutcome;
  setTier(tier: Tier, period?: BillingPeriod): void;
  /** A negative `remainingDayCount` gives a trial that has ended. */
  setTrial(remainingDayCount: number): void;
};

/** Its receipts, `dev:<tier>:<purchaseId>:<expiryMs>`, are the ones that `server/dev/` accepts. */
export function createFakeBilling(clock: Clock): FakeBilling {
  function callStore<Result>(getResult: () => Result): Promise<Result> {
    return fake.outcome === 'failed'
      ? Promise.reject(new Error('The fake billing outcome is "failed"'))
      : Promise.resolve(getResult());
  }

  const fake: FakeBilling = {
    entitlement: {tier: 'free'},
    outcome: 'purchased',
    setTier(tier, period = 'monthly') {
      if (tier === 'free') {
        fake.entitlement = {tier};
        return;
      }
      // As in a store, a change of tier continues the same subscription.
      const purchaseId =
        fake.entitlement.receipt?.split(':')[2] ?? createUuid();
      const expiry = addMonths(clock.getNow(), period === 'yearly' ? 12 : 1);
      fake.entitlement = {
        tier,
        expiresAt: expiry.toISOString(),
        receipt: `dev:${tier}:${purchaseId}:${expiry.getTime()}`,
      };
    },
    setTrial(remainingDayCount) {
      const trialEndsAt = addDays(
        clock.getNow(),
        remainingDayCount,
      ).toISOString();
      fake.entitlement = {tier: 'free', trialEndsAt};
    },
    getEntitlement: () => callStore(() => fake.entitlement),
    purchase: (tier, period) =>
      callStore(() => {
        const {outcome} = fake;
        if (
          outcome === 'pending' ||
          outcome === 'cancelled' ||
          outcome === 'unavailable'
        ) {
          return {status: outcome};
        }
        fake.setTier(tier, period);
        return {status: 'purchased', entitlement: fake.entitlement};
      }),
    restore: () =>
      callStore(() => {
        if (fake.outcome === 'unavailable') {
          return {status: 'unavailable'};
        }
        return fake.entitlement.tier === 'free'
          ? {status: 'nothingToRestore'}
          : {status: 'restored', entitlement: fake.entitlement};
      }),
    manage: () => callStore(() => undefined),
  };
  return fake;
}
