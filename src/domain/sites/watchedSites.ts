import {current, isDraft, type Draft} from 'immer';
import {getCanonicalDomain} from '../../../core/domainNames';
import type {AppData} from '../appData';
import type {WatchedSite} from '../records';
import {parseBreachRefId} from '../tasks/breachRefId';
import {removeTask} from '../tasks/taskRecord';
import {getBreachIndex} from './breachIndex';

export type SiteIdentity = Pick<WatchedSite, 'domain' | 'label'>;

type NewSite = Pick<WatchedSite, 'id' | 'domain' | 'label' | 'signInMethod'>;

/** Iterating over a draft would create a proxy for every record. */
function getSnapshot<Collection>(collection: Collection): Collection {
  return isDraft(collection)
    ? current(collection as Draft<Collection>)
    : collection;
}

/** `domain` may be a URL, a subdomain or an alias. */
export function findWatchedSite(
  data: Pick<AppData, 'sites'>,
  domain: string,
): WatchedSite | undefined {
  const canonicalDomain = getCanonicalDomain(domain);
  return Object.values(data.sites).find(
    site => site.domain === canonicalDomain,
  );
}

/** Identifies a site by its canonical domain or, without one, by its label. */
export function getSiteKey({domain, label}: SiteIdentity): string {
  return domain === '' ? `label:${label.toLowerCase()}` : domain;
}

/** The breaches that are cached when watching starts become the site's history. */
function createWatchBaseline(
  draft: AppData,
  domain: string,
  now: Date,
): Pick<WatchedSite, 'addedAt' | 'lastSeenBreachId' | 'seenBreachIds'> {
  const knownBreaches =
    getBreachIndex(getSnapshot(draft.breaches)).get(domain) ?? [];
  return {
    addedAt: now.toISOString(),
    lastSeenBreachId: knownBreaches[0]?.id,
    seenBreachIds: knownBreaches.map(breach => breach.id),
  };
}

/** A duplicate changes nothing. */
export function addWatchedSite(
  draft: AppData,
  {id, domain, label, signInMethod}: NewSite,
  now: Date,
): void {
  const sites = getSnapshot(draft.sites);
  const site = {domain: getCanonicalDomain(domain) ?? '', label: label.trim()};
  const key = getSiteKey(site);
  if (Object.values(sites).some(other => getSiteKey(other) === key)) {
    return;
  }
  draft.sites[id] = {
    id,
    ...site,
    signInMethod,
    ...createWatchBaseline(draft, site.domain, now),
  };
}

/** Starts watching a site that has only a name. An invalid or already watched `address` changes nothing. */
export function setSiteDomain(
  draft: AppData,
  siteId: string,
  address: string,
  now: Date,
): void {
  const site = draft.sites[siteId];
  const domain = getCanonicalDomain(address);
  const sites = getSnapshot(draft.sites);
  if (site?.domain === '' && domain && !findWatchedSite({sites}, domain)) {
    draft.sites[siteId] = {
      ...site,
      domain,
      ...createWatchBaseline(draft, domain, now),
    };
  }
}

/** Also deletes the site's alerts and tasks. Its breaches stay, because email results share them. */
export function deleteWatchedSite(draft: AppData, siteId: string): void {
  for (const alert of Object.values(getSnapshot(draft.alerts))) {
    if (alert.siteId === siteId) {
      delete draft.alerts[alert.id];
    }
  }
  for (const {id, area, refId} of Object.values(getSnapshot(draft.tasks))) {
    if (area === 'site' && parseBreachRefId(refId).ownerId === siteId) {
      delete draft.tasks[id];
    }
  }
  removeTask(draft, {area: 'mfa', refId: siteId});
  delete draft.sites[siteId];
}
