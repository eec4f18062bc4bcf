import type {BillingPeriod, PaidTier} from '../../../domain/plans/planRecords';
import {PRICES_IN_CENTS} from '../../../domain/plans/prices';

export const PERIOD_LABELS: Record<BillingPeriod, string> = {
  monthly: 'a month',
  yearly: 'a year',
};

/** "$7.99" */
export function formatPrice(tier: PaidTier, period: BillingPeriod): string {
  return `$${(PRICES_IN_CENTS[tier][period] / 100).toFixed(2)}`;
}
