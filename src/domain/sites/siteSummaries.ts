import type {AppData} from '../appData';
import type {Breach, WatchedSite} from '../records';
import {getBreachIndex} from './breachIndex';
import type {CatalogueState} from './catalogueCache';
import {getSiteTaskRef} from './siteTaskRules';

/** `missing`, `incomplete` and `stale` mean that no breach was found in a catalogue in that state. */
export type SiteStatus =
  | 'newBreach'
  | 'earlierBreach'
  | 'fixed'
  | 'noKnownBreach'
  | 'notWatched'
  | Exclude<CatalogueState, 'current'>;

export type SiteBreachEntry = {
  breach: Breach;
  /** When the alert was raised; absent for a breach in the site's history. */
  alertedAt?: string;
  isNew: boolean;
  isFixed: boolean;
};

export type SiteSummary = {
  site: WatchedSite;
  status: SiteStatus;
  /** Unread alerts first, then by breach date, newest first. */
  entries: SiteBreachEntry[];
};

type SummarySources = Pick<AppData, 'sites' | 'breaches' | 'alerts' | 'tasks'>;

function getStatus(
  site: WatchedSite,
  entries: SiteBreachEntry[],
  catalogueState: CatalogueState,
): SiteStatus {
  if (site.domain === '') {
    return 'notWatched';
  }
  if (entries.length === 0) {
    return catalogueState === 'current' ? 'noKnownBreach' : catalogueState;
  }
  if (entries.some(entry => entry.isNew)) {
    return 'newBreach';
  }
  return entries.every(entry => entry.isFixed) ? 'fixed' : 'earlierBreach';
}

/** An alert keeps its breach listed after the provider retires or flags the record. */
function getAlertedBreaches(data: SummarySources): Map<string, Breach[]> {
  const breachesBySiteId = new Map<string, Breach[]>();
  for (const {siteId, breachId} of Object.values(data.alerts)) {
    const breach = data.breaches[breachId];
    if (breach) {
      const breaches = breachesBySiteId.get(siteId) ?? [];
      breachesBySiteId.set(siteId, [...breaches, breach]);
    }
  }
  return breachesBySiteId;
}

function compareEntries(a: SiteBreachEntry, b: SiteBreachEntry): number {
  return (
    Number(b.isNew) - Number(a.isNew) ||
    b.breach.breachDate.localeCompare(a.breach.breachDate)
  );
}

function compareSummaries(a: SiteSummary, b: SiteSummary): number {
  return (
    Number(b.status === 'newBreach') - Number(a.status === 'newBreach') ||
    compareLabels(a.site, b.site)
  );
}

const LABEL_COLLATOR = new Intl.Collator('en-US');

export function compareLabels(a: WatchedSite, b: WatchedSite): number {
  return LABEL_COLLATOR.compare(a.label, b.label);
}

/** Sites with a new breach come first, then by label. Linear in the data, apart from sorting. */
export function getSiteSummaries(
  data: SummarySources,
  catalogueState: CatalogueState,
): SiteSummary[] {
  const index = getBreachIndex(data.breaches);
  const alertedBreaches = getAlertedBreaches(data);
  const alertByRefId = new Map(
    Object.values(data.alerts).map(alert => [
      getSiteTaskRef(alert.siteId, alert.breachId).refId,
      alert,
    ]),
  );
  const fixedRefIds = new Set(
    Object.values(data.tasks)
      .filter(({area, state}) => area === 'site' && state === 'done')
      .map(task => task.refId),
  );

  function createEntry(site: WatchedSite, breach: Breach): SiteBreachEntry {
    const {refId} = getSiteTaskRef(site.id, breach.id);
    const alert = alertByRefId.get(refId);
    return {
      breach,
      alertedAt: alert?.createdAt,
      isNew: alert?.read === false,
      isFixed: fixedRefIds.has(refId),
    };
  }

  return Object.values(data.sites)
    .map(site => {
      const breaches = new Set([
        ...(index.get(site.domain) ?? []),
        ...(alertedBreaches.get(site.id) ?? []),
      ]);
      const entries = [...breaches]
        .map(breach => createEntry(site, breach))
        .sort(compareEntries);
      return {site, entries, status: getStatus(site, entries, catalogueState)};
    })
    .sort(compareSummaries);
}
