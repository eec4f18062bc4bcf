import {v4 as createUuid} from 'uuid';
import {addEmailCheck} from '../../domain/email/emailChecks';
import {canCheckEmail} from '../../domain/plans/quotas';
import type {Runtime} from '../runtime';

type EmailCheckOutcome =
  | {status: 'checked'; checkId: string}
  | {status: 'quotaExhausted' | 'discarded'};

/** Rejects when the lookup fails, in which case nothing is stored or counted. */
export async function checkEmail(
  {services, store}: Runtime,
  email: string,
): Promise<EmailCheckOutcome> {
  if (!canCheckEmail(store.getData(), services.clock.getNow())) {
    return {status: 'quotaExhausted'};
  }
  const wasErased = store.createErasureCheck();
  const result = await services.breachSource.lookup(email);
  if (wasErased()) {
    return {status: 'discarded'};
  }
  // Another check may have used the quota while this one was in flight.
  if (!canCheckEmail(store.getData(), services.clock.getNow())) {
    return {status: 'quotaExhausted'};
  }
  const checkId = createUuid();
  store.update((draft, now) =>
    addEmailCheck(draft, checkId, email, result, now),
  );
  return {status: 'checked', checkId};
}
