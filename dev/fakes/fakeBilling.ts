import type {BillingEntitlement} from '../../src/domain/plans/planRecords';
import type {Billing} from '../../src/services/billing';
import type {Clock} from '../../src/services/device';

// HANDOVER
export type FakeBilling = Billing & {entitlement: BillingEntitlement};

export function createFakeBilling(_clock: Clock): FakeBilling {
  const fake: FakeBilling = {
    entitlement: {tier: 'free'},
    getEntitlement: () => Promise.resolve(fake.entitlement),
    purchase: () => Promise.resolve({status: 'unavailable'}),
    restore: () => Promise.resolve({status: 'unavailable'}),
    manage: () => Promise.resolve(),
  };
  return fake;
}
