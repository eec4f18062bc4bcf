import {produce} from 'immer';
import {SIGN_IN_SITES} from '../../../content/sign-in/signInSites';
import {createEmptyData, type AppData} from '../../appData';
import type {SignInMethod} from '../../records';
import {addWatchedSite} from '../../sites/watchedSites';
import {findTask} from '../../tasks/taskRecord';
import {
  getGuideMethods,
  getGuideSteps,
  getTaskMethod,
  toggleGuideStep,
} from '../signInGuide';
import {getSignInTaskRef, type GuideMethod} from '../signInTaskRules';

const NOW = new Date('2027-01-10T12:00:00Z');
const SITE_ID = 'site';

function createData(domain: string, signInMethod: SignInMethod = 'none') {
  return produce(createEmptyData(), draft =>
    addWatchedSite(
      draft,
      {id: SITE_ID, domain, label: domain, signInMethod},
      NOW,
    ),
  );
}

function toggleSteps(data: AppData, method: GuideMethod, ...indexes: number[]) {
  const result = produce(data, draft => {
    for (const index of indexes) {
      toggleGuideStep(draft, SITE_ID, method, index, NOW);
    }
  });
  return {
    site: result.sites[SITE_ID]!,
    task: findTask(result, getSignInTaskRef(SITE_ID)),
  };
}

test.each([...SIGN_IN_SITES.map(site => site.domain), 'unknown.test'])(
  'the task of %s identifies the method whose step was ticked',
  domain => {
    const data = createData(domain);
    const methods = getGuideMethods(data.sites[SITE_ID]!);

    const taskMethods = methods.map(method => {
      const {site, task} = toggleSteps(data, method, 0);
      return getTaskMethod(site, task);
    });

    expect(taskMethods).toEqual(methods);
  },
);

test('a step that two methods share keeps its tick', () => {
  const {site, task} = toggleSteps(createData('google.com'), 'passkey', 0, 2);

  expect(
    getGuideSteps(site, task, 'app').filter(step => step.done),
  ).toMatchObject([{text: expect.stringContaining('Sign in to Google')}]);
});

test('ticking every step does not record a method', () => {
  const data = createData('google.com');

  const {site, task} = toggleSteps(data, 'passkey', 0, 1, 2, 3, 4);

  expect(task?.steps.every(step => step.done)).toBe(true);
  expect(task?.state).toBe('inProgress');
  expect(site.signInMethod).toBe('none');
});

test('unticking a step of the recorded method reopens the task and records none', () => {
  const {site, task} = toggleSteps(
    createData('google.com', 'sms'),
    'sms',
    0,
    0,
  );

  expect(task?.state).toBe('open');
  expect(site.signInMethod).toBe('none');
});

test('unticking a step of another method keeps the recorded one', () => {
  const {site, task} = toggleSteps(
    createData('google.com', 'sms'),
    'app',
    0,
    0,
  );

  expect(task?.state).toBe('done');
  expect(site.signInMethod).toBe('sms');
});
