import type {BillingPeriod, PaidTier} from './planRecords';

/** Sample prices in US cents. */
export const PRICES_IN_CENTS: Record<
  PaidTier,
  Record<BillingPeriod, number>
> = {
  patch: {monthly: 399, yearly: 3999},
  premium: {monthly: 799, yearly: 7999},
  family: {monthly: 1299, yearly: 12999},
};

/** Returns the smallest saving of any tier's yearly price over twelve monthly payments, rounded down. */
export function getYearlySavingPercent(): number {
  const savings = Object.values(PRICES_IN_CENTS).map(
    ({monthly, yearly}) => 1 - yearly / (12 * monthly),
  );
  return Math.floor(100 * Math.min(...savings));
}
