import type {AppData} from '../appData';
import {countEmailCheck} from '../plans/quotas';
import type {Breach, Coverage, EmailCheck} from '../records';
import {removeTask} from '../tasks/taskRecord';
import {getEmailTaskRef} from './emailTaskRules';

export type LookupResult = {breaches: Breach[]; coverage: Coverage};

/** Sample data can show that an address was found, but never that it is clean. */
function wasSearched({breaches, coverage}: LookupResult): boolean {
  return (
    breaches.length > 0 || (!coverage.isSample && coverage.breachCount > 0)
  );
}

export function addEmailCheck(
  draft: AppData,
  id: string,
  email: string,
  result: LookupResult,
  now: Date,
): void {
  const isSearched = wasSearched(result);
  for (const breach of result.breaches) {
    draft.breaches[breach.id] = breach;
  }
  draft.emailChecks[id] = {
    id,
    email,
    checkedAt: now.toISOString(),
    breachIds: result.breaches.map(breach => breach.id),
    status: isSearched ? 'ok' : 'error',
    coverage: result.coverage,
  };
  if (isSearched) {
    countEmailCheck(draft, now);
  }
}

/** A task is deleted with the last check that refers to it. */
export function deleteEmailCheck(draft: AppData, checkId: string): void {
  const check = draft.emailChecks[checkId];
  if (!check) {
    return;
  }
  delete draft.emailChecks[checkId];
  const remainingBreachIds = new Set(
    getChecksOfAddress(draft, check.email).flatMap(other => other.breachIds),
  );
  for (const breachId of check.breachIds) {
    if (!remainingBreachIds.has(breachId)) {
      removeTask(draft, getEmailTaskRef(check.email, breachId));
    }
  }
}

export function deleteEmailAddress(draft: AppData, email: string): void {
  for (const check of getChecksOfAddress(draft, email)) {
    deleteEmailCheck(draft, check.id);
  }
}

export function getChecksOfAddress(data: AppData, email: string): EmailCheck[] {
  return Object.values(data.emailChecks).filter(check => check.email === email);
}
