import {shallow} from 'zustand/vanilla/shallow';
import type {
  BillingEntitlement,
  BillingPeriod,
  PaidTier,
} from '../../domain/plans/planRecords';
import {getPurchasedTier} from '../../domain/plans/resolveEntitlement';
import type {PurchaseResult, RestoreResult} from '../../services/billing';
import type {Runtime} from '../runtime';
import {requestAccessToken} from './accessTokens';
import {refreshAdvisorQuota} from './advisorActions';
import {refreshFamilySeat} from './familyActions';

function saveBillingEntitlement(
  {store}: Runtime,
  entitlement: BillingEntitlement,
): void {
  if (!shallow(entitlement, store.getData().plan.billing)) {
    store.update(({plan}) => {
      plan.billing = entitlement;
    });
  }
}

async function refreshBilling(runtime: Runtime): Promise<void> {
  const {services, store} = runtime;
  const previousEntitlement = store.getData().plan.billing;
  const entitlement = await services.billing.getEntitlement();
  // A purchase that finished during the call is newer than this answer.
  if (store.getData().plan.billing === previousEntitlement) {
    saveBillingEntitlement(runtime, entitlement);
  }
}

/** The receipt is how the server learns of a renewal or a downgrade, which family seats follow. */
async function reportPurchase(runtime: Runtime): Promise<void> {
  const {plan} = runtime.store.getData();
  if (getPurchasedTier(plan, runtime.services.clock.getNow())) {
    await requestAccessToken(runtime, 'purchase');
  }
}

async function refreshServerState(runtime: Runtime): Promise<void> {
  await Promise.allSettled([
    reportPurchase(runtime),
    refreshFamilySeat(runtime),
  ]);
  await Promise.allSettled([refreshAdvisorQuota(runtime)]);
}

/** Never rejects: a call that fails keeps the current entitlement. A phone without a plan sends no request. */
export async function refreshEntitlement(runtime: Runtime): Promise<void> {
  await Promise.allSettled([refreshBilling(runtime)]);
  await refreshServerState(runtime);
}

/** The server owns the end date, so the trial cannot start offline. */
export async function startTrial(runtime: Runtime): Promise<void> {
  const {trialEndsAt} = await requestAccessToken(runtime, 'trial');
  if (trialEndsAt === undefined) {
    throw new Error('The trial token has no trialEndsAt');
  }
  runtime.store.update(({plan}) => {
    plan.trialEndsAt = trialEndsAt;
  });
}

function applyBillingResult(
  runtime: Runtime,
  result: PurchaseResult | RestoreResult,
): void {
  if ('entitlement' in result) {
    saveBillingEntitlement(runtime, result.entitlement);
    void refreshServerState(runtime);
  }
}

export async function purchasePlan(
  runtime: Runtime,
  tier: PaidTier,
  period: BillingPeriod,
): Promise<PurchaseResult['status']> {
  const result = await runtime.services.billing.purchase(tier, period);
  applyBillingResult(runtime, result);
  return result.status;
}

export async function restorePurchases(
  runtime: Runtime,
): Promise<RestoreResult['status']> {
  const {services, store} = runtime;
  const result = await services.billing.restore();
  applyBillingResult(runtime, result);
  const isExpired =
    result.status === 'restored' &&
    !getPurchasedTier(store.getData().plan, services.clock.getNow());
  return isExpired ? 'nothingToRestore' : result.status;
}
