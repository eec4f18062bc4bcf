import {readFileSync} from 'node:fs';
import {parseProviderCatalogue} from '../server/src/breaches/catalogue/provider-catalogue';
import type {Breach} from '../src/domain/records';
import {addWatchedSite} from '../src/domain/sites/watchedSites';
import type {CatalogueReply} from '../src/services/breachSource';
import type {Clock, KeyValueStorage} from '../src/services/device';
import {createAppStore, type AppStore} from '../src/store/appStore';

/** The store still serializes every changed record before this discards it. */
const DISCARDING_STORAGE: KeyValueStorage = {
  getAllKeys: () => Promise.resolve([]),
  getMany: () => Promise.resolve({}),
  setMany: () => Promise.resolve(),
  removeMany: () => Promise.resolve(),
};

/** `path` is a saved response of the provider's `GET /api/v3/breaches`. */
export function readProviderCatalogue(path: string): Breach[] {
  return parseProviderCatalogue(JSON.parse(readFileSync(path, 'utf8')));
}

export function createCatalogueReply(breaches: Breach[]): CatalogueReply {
  return {
    content: {breaches, isComplete: true, updatedAt: new Date().toISOString()},
  };
}

/** Returns the phone's store with `domains` watched and no catalogue cached. */
export async function createWatchingStore(
  domains: string[],
  clock: Clock,
): Promise<AppStore> {
  const store = createAppStore(DISCARDING_STORAGE, clock);
  await store.load();
  for (const domain of domains) {
    const site = {id: domain, domain, label: domain};
    store.update((draft, now) =>
      addWatchedSite(draft, {...site, signInMethod: 'none'}, now),
    );
  }
  return store;
}
