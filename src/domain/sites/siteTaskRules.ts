import {createBreachFix} from '../breachFix';
import type {Breach, WatchedSite} from '../records';
import type {AreaRules} from '../tasks/areaRules';
import {createBreachRefId, parseBreachRefId} from '../tasks/breachRefId';
import type {TaskContent, TaskRef} from '../tasks/taskRecord';

export function getSiteTaskRef(siteId: string, breachId: string): TaskRef {
  return {area: 'site', refId: createBreachRefId({breachId, ownerId: siteId})};
}

export function createSiteTaskContent(
  site: WatchedSite,
  breach: Breach,
): TaskContent {
  const fix = createBreachFix(breach);
  return {
    ...fix,
    subject: site.domain,
    summary: `You use ${site.label}, so you may be affected. ${fix.summary}`,
  };
}

export const SITE_TASK_RULES: AreaRules = {
  getContent(data, refId) {
    const {breachId, ownerId} = parseBreachRefId(refId);
    const site = data.sites[ownerId];
    const breach = data.breaches[breachId];
    return site && breach && createSiteTaskContent(site, breach);
  },
  writeRecord(draft, refId, isDone) {
    const {breachId, ownerId} = parseBreachRefId(refId);
    const alert = Object.values(draft.alerts).find(
      other => other.siteId === ownerId && other.breachId === breachId,
    );
    if (alert && isDone) {
      alert.read = true;
    }
  },
};
