import {v4 as createUuid} from 'uuid';
import {addExchange} from '../../domain/advisor/advisorHistory';
import type {AdvisorRequest} from '../../domain/advisor/advisorRecords';
import {maskAdvisorRequest} from '../../domain/advisor/advisorRequest';
import {toMonthKey} from '../../domain/dates';
import {
  getAdvisorQuota,
  setRemainingQuestionCount,
} from '../../domain/plans/advisorQuota';
import type {Entitlement} from '../../domain/plans/planRecords';
import {resolveEntitlement} from '../../domain/plans/resolveEntitlement';
import {getRequestFailure} from '../../services/requestFailure';
import type {Runtime} from '../runtime';
import {sendWithAccessToken} from './accessTokens';

type AskOutcome = 'answered' | 'quotaExhausted' | 'discarded';

function getEntitlement({services, store}: Runtime): Entitlement {
  return resolveEntitlement(store.getData().plan, services.clock.getNow());
}

/** Ignores a count from a month or a plan that changed during the request. */
function saveRemainingCount(
  runtime: Runtime,
  entitlement: Entitlement,
  monthKey: string,
  remainingCount: number,
): void {
  const {tier, grantType} = getEntitlement(runtime);
  runtime.store.update((draft, now) => {
    if (
      toMonthKey(now) === monthKey &&
      tier === entitlement.tier &&
      grantType === entitlement.grantType
    ) {
      setRemainingQuestionCount(draft, remainingCount, now);
    }
  });
}

/** Picks up questions that the same plan asked before a reinstall or on another phone. */
export async function refreshAdvisorQuota(runtime: Runtime): Promise<void> {
  const {advisor, clock} = runtime.services;
  const entitlement = getEntitlement(runtime);
  if (entitlement.grantType === 'free') {
    return;
  }
  const monthKey = toMonthKey(clock.getNow());
  const quota = await sendWithAccessToken(
    runtime,
    entitlement.grantType,
    accessToken => advisor.getQuota({accessToken, monthKey}),
  );
  saveRemainingCount(
    runtime,
    entitlement,
    monthKey,
    quota.remainingQuestionCount,
  );
}

/** Rejects when the request fails, in which case nothing is stored or counted. */
export async function askAdvisor(
  runtime: Runtime,
  unmaskedRequest: AdvisorRequest,
): Promise<AskOutcome> {
  const {services, store} = runtime;
  const request = maskAdvisorRequest(unmaskedRequest);
  const requestedAt = services.clock.getNow();
  const quota = getAdvisorQuota(
    store.getData(),
    requestedAt,
    request.pasted !== undefined,
  );
  if (quota.remainingCount === 0) {
    store.refreshTime();
    return 'quotaExhausted';
  }
  const entitlement = getEntitlement(runtime);
  const monthKey = toMonthKey(requestedAt);
  const wasErased = store.createErasureCheck();
  try {
    const reply = await sendWithAccessToken(
      runtime,
      entitlement.grantType,
      accessToken =>
        services.advisor.askQuestion(request, {accessToken, monthKey}),
    );
    saveRemainingCount(
      runtime,
      entitlement,
      monthKey,
      reply.remainingQuestionCount,
    );
    if (wasErased()) {
      return 'discarded';
    }
    const ids = {questionId: createUuid(), answerId: createUuid()};
    store.update((draft, now) => addExchange(draft, ids, request, reply, now));
    return 'answered';
  } catch (error) {
    if (getRequestFailure(error).code === 'quota_exhausted') {
      saveRemainingCount(runtime, entitlement, monthKey, 0);
      return 'quotaExhausted';
    }
    // A trial or a seat that has ended leaves the next best entitlement to try.
    if (getEntitlement(runtime).grantType !== entitlement.grantType) {
      return wasErased() ? 'discarded' : askAdvisor(runtime, unmaskedRequest);
    }
    throw error;
  }
}
