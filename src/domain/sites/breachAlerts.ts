import type {AppData} from '../appData';
import type {Alert, Breach, WatchedSite} from '../records';
import {addTask} from '../tasks/taskRecord';
import {getBreachIndex} from './breachIndex';
import {createSiteTaskContent, getSiteTaskRef} from './siteTaskRules';

/** A breach published this long before a site was added still raises an alert. */
const ALERT_WINDOW_MS = 30 * 24 * 60 * 60 * 1000;

type SiteBreach = {site: WatchedSite; breach: Breach};

/** Compares ids, not dates, because a breach can be published years after it happened. */
export function findUnseenBreaches(
  data: Pick<AppData, 'sites' | 'breaches'>,
): SiteBreach[] {
  const index = getBreachIndex(data.breaches);
  return Object.values(data.sites).flatMap(site => {
    const seenIds = new Set(site.seenBreachIds);
    return (index.get(site.domain) ?? [])
      .filter(breach => !seenIds.has(breach.id))
      .map(breach => ({site, breach}));
  });
}

function isHistory({site, breach}: SiteBreach): boolean {
  return (
    breach.addedAt !== undefined &&
    Date.parse(site.addedAt) - Date.parse(breach.addedAt) > ALERT_WINDOW_MS
  );
}

function markBreachSeen(draft: AppData, {site, breach}: SiteBreach): void {
  const draftSite = draft.sites[site.id];
  if (draftSite) {
    draftSite.seenBreachIds.push(breach.id);
    draftSite.lastSeenBreachId = breach.id;
  }
}

function addAlert(
  draft: AppData,
  {site, breach}: SiteBreach,
  now: Date,
): Alert {
  const task = addTask(
    draft,
    getSiteTaskRef(site.id, breach.id),
    createSiteTaskContent(site, breach),
    now,
  );
  // Sharing the task's id limits a site and breach to one alert.
  const alert = {
    id: task.id,
    siteId: site.id,
    breachId: breach.id,
    createdAt: now.toISOString(),
    read: task.state === 'done',
    taskId: task.id,
  };
  draft.alerts[alert.id] = alert;
  return alert;
}

/** Marks each breach as seen, and adds an alert and a task unless it is history. Returns the new alerts. */
export function recordUnseenBreaches(
  draft: AppData,
  unseenBreaches: SiteBreach[],
  now: Date,
): Alert[] {
  for (const siteBreach of unseenBreaches) {
    markBreachSeen(draft, siteBreach);
  }
  return unseenBreaches
    .filter(siteBreach => !isHistory(siteBreach))
    .map(siteBreach => addAlert(draft, siteBreach, now));
}

/** The text can appear on the lock screen, so it omits the name of a site with any sensitive breach. */
export function getAlertMessage(
  data: Pick<AppData, 'breaches'>,
  site: WatchedSite,
): {title: string; body: string} {
  const isSensitive = getBreachIndex(data.breaches)
    .get(site.domain)
    ?.some(breach => breach.isSensitive);
  return {
    title: `New breach at ${isSensitive ? 'a site you use' : site.label}`,
    body: 'You may be affected. Tap to see what to do.',
  };
}
