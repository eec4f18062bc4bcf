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

/** Leaves `baseIndex` and its lists unchanged. */
function createBreachIndex(
  breaches: Breach[],
  baseIndex?: BreachIndex,
): BreachIndex {
  const index = new Map(baseIndex);
  for (const breach of breaches.filter(isSiteBreach)) {
    const domain = getCanonicalDomain(breach.domain);
    if (domain !== null) {
      const domainBreaches = [...(index.get(domain) ?? []), breach];
      domainBreaches.sort((a, b) => b.breachDate.localeCompare(a.breachDate));
      index.set(domain, domainBreaches);
    }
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

/**
 * Caches the index of `nextBreaches` without parsing every domain again. Does
 * nothing when `changedBreaches` replaces a record, which needs a full rebuild.
 */
export function extendBreachIndex(
  previousBreaches: AppData['breaches'],
  nextBreaches: AppData['breaches'],
  changedBreaches: Breach[],
): void {
  const baseIndex = indexCache.get(previousBreaches);
  const newIds = new Set(
    changedBreaches.map(({id}) => id).filter(id => !(id in previousBreaches)),
  );
  if (baseIndex && newIds.size > 0 && newIds.size === changedBreaches.length) {
    indexCache.set(nextBreaches, createBreachIndex(changedBreaches, baseIndex));
  }
}
