import {fireEvent, screen} from '@testing-library/react-native';
import type {FakeReply} from '../../../__tests__/support/fakeBackend';
import {
  advanceTime,
  launchApp,
  type LaunchedApp,
} from '../../../__tests__/support/launchApp';
import {
  ADVISOR_ROUTE,
  createErrorReply,
  createPlanPhone,
  GUIDE_ANSWER,
} from '../../../__tests__/support/planServer';
import {SHOP} from '../../../__tests__/support/sites';
import {toMonthKey} from '../../../domain/dates';
import {addWatchedSite} from '../../../domain/sites/watchedSites';
import {
  getQuestionField,
  openAdvisorTab,
  QUESTION,
  sendQuestion,
} from './support';

const OFFLINE_MESSAGE = "You're offline. Try again when connected";

async function openFromSites(app: LaunchedApp) {
  await app.openTab('Checks');
  await app.press(/^Sites you use/);
  await app.press(/^Ask advisor/);
}

test('acceptance check 7: a request from Sites has the question and the tab name, and no site domain', async () => {
  const phone = createPlanPhone('patch');
  await phone.seed((draft, now) => {
    addWatchedSite(draft, {...SHOP, signInMethod: 'none'}, now);
  });
  const app = await launchApp(phone);
  await openFromSites(app);

  await sendQuestion(app);

  const [request] = phone.backend.getRequests(ADVISOR_ROUTE);
  expect(request?.body).toStrictEqual({question: QUESTION, tab: 'Sites'});
  expect(request?.headers['X-Month-Key']).toBe(toMonthKey(new Date()));
  expect(JSON.stringify(phone.backend.getAllRequests())).not.toMatch(
    /example.shop/i,
  );
});

test('an answer shows its source, its steps and the new quota', async () => {
  await sendQuestion(await openAdvisorTab(createPlanPhone('patch')));

  expect(screen.getByText('From our guides')).toBeOnTheScreen();
  expect(screen.getByText('Sign out everywhere.')).toBeOnTheScreen();
  expect(
    screen.getByText('29 of 30 questions left this month'),
  ).toBeOnTheScreen();
  expect(getQuestionField()).toHaveDisplayValue('');
});

test('the context chip and the suggestions follow the previous tab', async () => {
  const app = await openAdvisorTab(createPlanPhone('patch'));
  expect(screen.getByText('From Home')).toBeOnTheScreen();

  await app.openTab('Fixes');
  await app.openTab('Advisor');
  await app.press('How do I freeze my credit?');

  expect(screen.getByText('From Fixes')).toBeOnTheScreen();
  expect(getQuestionField()).toHaveDisplayValue('How do I freeze my credit?');
});

test('suggestions are hidden while the field holds typed text', async () => {
  await openAdvisorTab(createPlanPhone('patch'));

  fireEvent.changeText(getQuestionField(), QUESTION);

  expect(screen.queryByText('You could ask')).toBeNull();
});

test('a card number is masked in the preview, the request and storage', async () => {
  const phone = createPlanPhone('patch');
  const app = await openAdvisorTab(phone);
  fireEvent.changeText(
    getQuestionField(),
    'I gave out my card 4111 1111 1111 1111',
  );
  await app.press("What's sent");
  const previewText = screen.getByText(/^I gave out my card •/).props.children;
  await app.press('Close');

  await app.press('Send');

  expect(phone.backend.getRequests(ADVISOR_ROUTE)[0]?.body.question).toBe(
    previewText,
  );
  expect([...phone.storedEntries.values()].join()).not.toContain('4111 1111');
});

test.each([
  ['an empty', '  ', /Type a question first/],
  ['an oversized', 'a'.repeat(2001), /2,000 characters/],
])(
  '%s question gets an inline error and is not sent',
  async (_name, question, error) => {
    const phone = createPlanPhone('patch');

    await sendQuestion(await openAdvisorTab(phone), question);

    expect(screen.getByText(error)).toBeOnTheScreen();
    expect(phone.backend.getRequests(ADVISOR_ROUTE)).toEqual([]);
  },
);

test.each<[string, FakeReply, RegExp]>([
  ['429', createErrorReply(429, 'model_busy'), /^Busy, retry in a minute$/],
  ['502', createErrorReply(502, 'model_failed'), /^That didn't work/],
  [
    'an empty answer',
    {body: {...GUIDE_ANSWER, answer: ' ', remainingQuestionCount: 29}},
    /^That didn't work/,
  ],
  [
    'a wrong device date',
    createErrorReply(400, 'invalid_month_key'),
    /date is right/,
  ],
])(
  '%s keeps the question and counts nothing',
  async (_name, reply, message) => {
    const phone = createPlanPhone('patch');
    phone.backend.setRoute(ADVISOR_ROUTE, () => reply);
    const app = await openAdvisorTab(phone);

    await sendQuestion(app);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(getQuestionField()).toHaveDisplayValue(QUESTION);
    expect(app.getData().usage.advisorQuestions).toBe(0);
  },
);

test('a request that times out can be retried', async () => {
  const phone = createPlanPhone('patch');
  const app = await openAdvisorTab(phone);
  phone.backend.setFault('slow');
  await sendQuestion(app);
  await advanceTime(20_000);
  expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();

  phone.backend.setFault(undefined);
  await app.press('Try again');

  expect(screen.getByText('Change the password.')).toBeOnTheScreen();
  expect(screen.queryByText(OFFLINE_MESSAGE)).toBeNull();
});

test('a refusal says that it was not counted', async () => {
  const phone = createPlanPhone('patch');
  phone.backend.setRoute(ADVISOR_ROUTE, () => ({
    body: {
      answer: "I can't help with that.",
      answerSource: 'model',
      isRefusal: true,
      remainingQuestionCount: 30,
    },
  }));

  await sendQuestion(await openAdvisorTab(phone));

  expect(screen.getByText("This didn't use a question")).toBeOnTheScreen();
  expect(
    screen.getByText('30 of 30 questions left this month'),
  ).toBeOnTheScreen();
});

test('history survives a relaunch until it is cleared', async () => {
  const phone = createPlanPhone('patch');
  const firstRun = await openAdvisorTab(phone);
  await sendQuestion(firstRun);
  await firstRun.quit();
  const app = await openAdvisorTab(phone);
  expect(screen.getByText(QUESTION)).toBeOnTheScreen();

  await app.press('Clear history');
  await app.press('Clear');

  expect(screen.queryByText(QUESTION)).toBeNull();
  expect(app.getData().advisorMessages).toEqual({});
});

describe('the pushed screen', () => {
  test('shows earlier questions on request', async () => {
    const app = await openAdvisorTab(createPlanPhone('patch'));
    await sendQuestion(app);
    await openFromSites(app);
    expect(screen.queryByText(QUESTION)).toBeNull();

    await app.press('Show earlier questions');

    expect(screen.getByText(QUESTION)).toBeOnTheScreen();
  });

  test('asks before it drops a typed question', async () => {
    const app = await launchApp(createPlanPhone('patch'));
    await openFromSites(app);
    fireEvent.changeText(getQuestionField(), QUESTION);

    await app.press('Back');

    expect(screen.getByText('Leave without asking?')).toBeOnTheScreen();
  });
});
