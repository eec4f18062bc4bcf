import type {AppData} from '../appData';
import type {Breach} from '../records';

const MAXIMUM_AGE_MS = 48 * 60 * 60 * 1000;

/** Only a `current` catalogue supports the status "No known breaches". */
export type CatalogueState =
  'missing' | 'sample' | 'incomplete' | 'stale' | 'current';

type CatalogueData = Pick<AppData, 'catalogue' | 'breaches'>;

type CatalogueUpdate = {
  /** Absent when the cached catalogue is unchanged. */
  content?: {breaches: Breach[]; isComplete: boolean; isSample?: boolean};
  etag?: string;
  refreshedAt?: string;
};

/** True when stored records were quarantined as unreadable. */
function hasMissingRecords({catalogue, breaches}: CatalogueData): boolean {
  return Object.keys(breaches).length < (catalogue.breachCount ?? 0);
}

/** Returns undefined when the whole catalogue must be downloaded. */
export function getCachedEtag(data: CatalogueData): string | undefined {
  return hasMissingRecords(data) ? undefined : data.catalogue.etag;
}

/** False for an unparsable `timestamp`, and for one far in the future after a clock change. */
function isRecent(timestamp: string, now: Date): boolean {
  return Math.abs(now.getTime() - Date.parse(timestamp)) <= MAXIMUM_AGE_MS;
}

export function getCatalogueState(
  data: CatalogueData,
  now: Date,
): CatalogueState {
  const {isComplete, isSample, fetchedAt, refreshedAt} = data.catalogue;
  if (fetchedAt === undefined) {
    return 'missing';
  }
  if (isSample) {
    return 'sample';
  }
  if (!isComplete || hasMissingRecords(data)) {
    return 'incomplete';
  }
  return isRecent(fetchedAt, now) && isRecent(refreshedAt ?? fetchedAt, now)
    ? 'current'
    : 'stale';
}

function isSameList(a: string[], b: string[]): boolean {
  for (let index = 0; index < a.length; index++) {
    if (a[index] !== b[index]) {
      return false;
    }
  }
  return a.length === b.length;
}

/** Names each field and allocates nothing, because it runs for every record of the catalogue. */
function isSameBreach(a: Breach, b: Breach | undefined): boolean {
  return (
    a.title === b?.title &&
    a.domain === b.domain &&
    a.breachDate === b.breachDate &&
    a.addedAt === b.addedAt &&
    a.isVerified === b.isVerified &&
    a.isSensitive === b.isSensitive &&
    a.isFabricated === b.isFabricated &&
    a.isSpamList === b.isSpamList &&
    a.isRetired === b.isRetired &&
    a.isMalware === b.isMalware &&
    a.isStealerLog === b.isStealerLog &&
    isSameList(a.dataClasses, b.dataClasses)
  );
}

export function getChangedBreaches(
  cachedBreaches: AppData['breaches'],
  receivedBreaches: Breach[],
): Breach[] {
  return receivedBreaches.filter(
    breach => !isSameBreach(breach, cachedBreaches[breach.id]),
  );
}

/** Never deletes a breach, because email results and tasks refer to them. */
export function saveCatalogue(
  draft: AppData,
  {content, etag, refreshedAt}: CatalogueUpdate,
  changedBreaches: Breach[],
  now: Date,
): void {
  for (const breach of changedBreaches) {
    draft.breaches[breach.id] = breach;
  }
  const {isComplete, isSample} = content ?? draft.catalogue;
  draft.catalogue = {
    isComplete,
    isSample,
    breachCount: content?.breaches.length ?? draft.catalogue.breachCount,
    etag,
    fetchedAt: now.toISOString(),
    refreshedAt: refreshedAt ?? draft.catalogue.refreshedAt,
  };
}
