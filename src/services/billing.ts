import type {
  BillingEntitlement,
  BillingPeriod,
  PaidTier,
} from '../domain/plans/planRecords';

export type PurchaseResult =
  | {status: 'purchased'; entitlement: BillingEntitlement}
  | {status: 'pending' | 'cancelled' | 'unavailable'};

export type RestoreResult =
  | {status: 'restored'; entitlement: BillingEntitlement}
  | {status: 'nothingToRestore' | 'unavailable'};

/** Store billing. A failed call rejects, and the caller keeps the current entitlement. */
export interface Billing {
  getEntitlement(): Promise<BillingEntitlement>;
  purchase(tier: PaidTier, period: BillingPeriod): Promise<PurchaseResult>;
  restore(): Promise<RestoreResult>;
  manage(): Promise<void>;
}
