/**
 * `npx tsx scripts/replayCatalogue.ts PROVIDER_CATALOGUE_PATH`
 * Watches every domain, publishes the breaches one at a time in order of
 * `AddedDate`, and expects exactly one alert and one task per eligible breach.
 */
import type {Breach} from '../src/domain/records';
import {applyCatalogue} from '../src/store/actions/watchActions';
import {
  createCatalogueReply,
  createWatchingStore,
  readProviderCatalogue,
} from './siteWatchSupport';

function isEligible(breach: Breach): boolean {
  const isFlagged =
    breach.isFabricated ?? breach.isSpamList ?? breach.isRetired;
  return breach.domain !== '' && !isFlagged;
}

function getPublicationTime(breach: Breach): number {
  return Date.parse(breach.addedAt ?? breach.breachDate);
}

/** Returns the breaches that were published after a more recent breach of the same domain. */
function findOutOfOrderBreaches(breaches: Breach[]): Breach[] {
  return breaches.filter((breach, index) =>
    breaches
      .slice(0, index)
      .some(
        ({domain, breachDate}) =>
          domain === breach.domain && breachDate > breach.breachDate,
      ),
  );
}

async function replayCatalogue(path: string): Promise<void> {
  const breaches = readProviderCatalogue(path).sort(
    (a, b) => getPublicationTime(a) - getPublicationTime(b),
  );
  let now = new Date(0);
  const domains = breaches.map(breach => breach.domain).filter(Boolean);
  const store = await createWatchingStore(domains, {getNow: () => now});

  const alertCounts = new Map<string, number>();
  for (const [index, breach] of breaches.entries()) {
    now = new Date(getPublicationTime(breach));
    const reply = createCatalogueReply(breaches.slice(0, index + 1));
    for (const {breachId} of applyCatalogue(store, reply)) {
      alertCounts.set(breachId, (alertCounts.get(breachId) ?? 0) + 1);
    }
  }

  const getAlertCount = ({id}: Breach): number => alertCounts.get(id) ?? 0;
  const eligibleBreaches = breaches.filter(isEligible);
  const mismatches = breaches.filter(
    breach => getAlertCount(breach) !== (isEligible(breach) ? 1 : 0),
  );
  const {sites, alerts, tasks} = store.getData();
  const counts = {
    breaches: breaches.length,
    watchedSites: Object.keys(sites).length,
    eligibleBreaches: eligibleBreaches.length,
    alerts: Object.keys(alerts).length,
    tasks: Object.keys(tasks).length,
    mismatches: mismatches.length,
  };
  console.table(counts);
  for (const breach of findOutOfOrderBreaches(eligibleBreaches)) {
    console.log(`Out of order: ${breach.id}, alerts: ${getAlertCount(breach)}`);
  }
  for (const breach of mismatches) {
    console.error(`Mismatch: ${breach.id}, alerts: ${getAlertCount(breach)}`);
  }
  const hasPassed =
    mismatches.length === 0 &&
    counts.alerts === counts.eligibleBreaches &&
    counts.tasks === counts.eligibleBreaches;
  process.exitCode = hasPassed ? 0 : 1;
}

const [cataloguePath] = process.argv.slice(2);
if (cataloguePath) {
  void replayCatalogue(cataloguePath);
} else {
  console.error(
    'Usage: tsx scripts/replayCatalogue.ts PROVIDER_CATALOGUE_PATH',
  );
  process.exitCode = 2;
}
