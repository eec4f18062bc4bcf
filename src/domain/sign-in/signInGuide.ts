import {
  createSignInSteps,
  getSignInAdvice,
} from '../../content/sign-in/signInSteps';
import type {AppData} from '../appData';
import type {FixTask, SignInMethod, WatchedSite} from '../records';
import {findTask} from '../tasks/taskRecord';
import {startTask, toggleTaskStep} from '../tasks/taskTransitions';
import {setSignInMethod} from './signInMethod';
import {
  getGuideMinutes,
  getSignInTaskRef,
  type GuideMethod,
} from './signInTaskRules';

/** The first is the recommended one: the general guide for a site whose methods are unknown. */
export function getGuideMethods(site: WatchedSite): GuideMethod[] {
  const {recommendedMethod, methods} = getSignInAdvice(site);
  return recommendedMethod ? [...methods] : [null, ...methods];
}

/** Returns the method whose steps `task` holds, or else the recommended one. */
export function getTaskMethod(
  site: WatchedSite,
  task: FixTask | undefined,
): GuideMethod {
  const taskMethod = getGuideMethods(site).find(method =>
    createSignInSteps(site, method).every(
      (step, index) => step.text === task?.steps[index]?.text,
    ),
  );
  return taskMethod ?? getSignInAdvice(site).recommendedMethod;
}

/** A step that `method` shares with the task keeps its tick. */
export function getGuideSteps(
  site: WatchedSite,
  task: FixTask | undefined,
  method: GuideMethod,
): FixTask['steps'] {
  const doneTexts = new Set(
    task?.steps.filter(step => step.done).map(step => step.text),
  );
  return createSignInSteps(site, method).map(step => ({
    ...step,
    done: doneTexts.has(step.text),
  }));
}

/** Starts the account's task if needed, and replaces its steps with those of `method`. */
export function toggleGuideStep(
  draft: AppData,
  siteId: string,
  method: GuideMethod,
  stepIndex: number,
  now: Date,
): void {
  const ref = getSignInTaskRef(siteId);
  startTask(draft, ref, now);
  const site = draft.sites[siteId];
  const task = findTask(draft, ref);
  if (!site || !task) {
    return;
  }
  task.steps = getGuideSteps(site, task, method);
  task.minutes = getGuideMinutes(method);
  const step = task.steps[stepIndex];
  const isOtherMethod = method !== null && method !== site.signInMethod;
  if (step && task.state === 'done' && isOtherMethod) {
    // Unticking a step of another method must not erase the recorded one.
    step.done = !step.done;
  } else {
    toggleTaskStep(draft, task.id, stepIndex, now);
  }
}

/** Starts the account's task first, so that the result counts as a finished fix. */
export function recordGuideResult(
  draft: AppData,
  siteId: string,
  method: SignInMethod,
  now: Date,
): void {
  startTask(draft, getSignInTaskRef(siteId), now);
  setSignInMethod(draft, siteId, method, now);
}
