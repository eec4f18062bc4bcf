import {METHOD_GUIDES} from '../../content/sign-in/methodGuides';
import {
  createSignInSteps,
  getSignInAdvice,
} from '../../content/sign-in/signInSteps';
import type {GuidedMethod} from '../../content/sign-in/types';
import type {AreaRules} from '../tasks/areaRules';
import type {TaskRef} from '../tasks/taskRecord';

const GENERAL_GUIDE_MINUTES = 5;

/** Null selects the general guide. */
export type GuideMethod = GuidedMethod | null;

export function getSignInTaskRef(siteId: string): TaskRef {
  return {area: 'mfa', refId: siteId};
}

export function getGuideMinutes(method: GuideMethod): number {
  return method ? METHOD_GUIDES[method].minutes : GENERAL_GUIDE_MINUTES;
}

export const SIGN_IN_TASK_RULES: AreaRules = {
  getContent(data, siteId) {
    const site = data.sites[siteId];
    if (!site) {
      return undefined;
    }
    const {recommendedMethod, summary} = getSignInAdvice(site);
    return {
      title: `Turn on stronger sign-in at ${site.label}`,
      summary,
      minutes: getGuideMinutes(recommendedMethod),
      priority: 'routine',
      steps: createSignInSteps(site, recommendedMethod),
    };
  },
  isRecordDone: (data, siteId) =>
    (data.sites[siteId]?.signInMethod ?? 'none') !== 'none',
  writeRecord(draft, siteId, isDone, now) {
    const site = draft.sites[siteId];
    // Finishing needs the method, which `setSignInMethod` records.
    if (site && !isDone) {
      site.signInMethod = 'none';
      site.mfaUpdatedAt = now.toISOString();
    }
  },
};
