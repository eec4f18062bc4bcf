import {current} from 'immer';
import {getCanonicalDomain} from '../../../core/domainNames';
import type {AppData} from '../appData';
import type {WatchedSite} from '../records';
import {getBreachIndex} from './breachIndex';

export type NewSite = Pick<
  WatchedSite,
  'id' | 'domain' | 'label' | 'signInMethod'
>;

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
export function getSiteKey({
  domain,
  label,
}: Pick<WatchedSite, 'domain' | 'label'>): string {
  return domain === '' ? `label:${label.toLowerCase()}` : domain;
}

/** A duplicate changes nothing. The breaches that are cached now become the site's history. */
export function addWatchedSite(
  draft: AppData,
  {id, domain, label, signInMethod}: NewSite,
  now: Date,
): void {
  const {sites, breaches} = current(draft);
  const site = {domain: getCanonicalDomain(domain) ?? '', label: label.trim()};
  const key = getSiteKey(site);
  if (Object.values(sites).some(other => getSiteKey(other) === key)) {
    return;
  }
  const knownBreaches = getBreachIndex(breaches).get(site.domain) ?? [];
  draft.sites[id] = {
    id,
    ...site,
    addedAt: now.toISOString(),
    lastSeenBreachId: knownBreaches[0]?.id,
    seenBreachIds: knownBreaches.map(breach => breach.id),
    signInMethod,
  };
}
