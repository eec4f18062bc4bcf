import {getCanonicalDomain} from '../../../core/domainNames';
import type {AppData} from '../appData';
import type {Breach} from '../records';

/** Keyed by canonical domain. Each list is sorted by `breachDate`, newest first. */
export type BreachIndex = ReadonlyMap<string, Breach[]>;

const indexCache = new WeakMap<AppData['breaches'], BreachIndex>();

/** Fabricated, spam-list and retired records are no evidence that their domain was breached. */
function isSiteBreach(breach: Breach): boolean {
  return !breach.isFabricated && !breach.isSpamList && !breach.isRetired;
}

function createBreachIndex(breaches: Breach[]): BreachIndex {
  const index = new Map<string, Breach[]>();
  for (const breach of breaches.filter(isSiteBreach)) {
    const domain = getCanonicalDomain(breach.domain);
    if (domain !== null) {
      const domainBreaches = index.get(domain) ?? [];
      domainBreaches.push(breach);
      index.set(domain, domainBreaches);
    }
  }
  for (const domainBreaches of index.values()) {
    domainBreaches.sort((a, b) => b.breachDate.localeCompare(a.breachDate));
  }
  return index;
}

/** Cached by the identity of `breaches`, which must not be an immer draft. */
export function getBreachIndex(breaches: AppData['breaches']): BreachIndex {
  const index =
    indexCache.get(breaches) ?? createBreachIndex(Object.values(breaches));
  indexCache.set(breaches, index);
  return index;
}
