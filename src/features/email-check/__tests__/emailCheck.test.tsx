import {fireEvent, screen} from '@testing-library/react-native';
import {
  getSampleBreaches,
  REAL_COVERAGE,
  SAMPLE_COVERAGE,
  SAMPLE_EMAIL,
} from '../../../__tests__/support/breachFixtures';
import type {FakeReply} from '../../../__tests__/support/fakeBackend';
import {advanceTime, launchApp} from '../../../__tests__/support/launchApp';
import {createTestPhone} from '../../../__tests__/support/testPhone';

const LOOKUP_ROUTE = 'POST /breaches/lookup';
const FOUND_REPLY = {
  body: {breaches: getSampleBreaches(3), coverage: SAMPLE_COVERAGE},
};
const OFFLINE_MESSAGE = "You're offline. Try again when connected";

async function openEmailCheck(reply: FakeReply = FOUND_REPLY) {
  const phone = createTestPhone();
  phone.backend.setRoute(LOOKUP_ROUTE, () => reply);
  const app = await launchApp(phone);
  await app.press('Check my email');
  return {
    ...app,
    phone,
    getLookups: () => phone.backend.getRequests(LOOKUP_ROUTE),
    async check(text: string) {
      fireEvent.changeText(screen.getByLabelText('Email address'), text);
      await app.press('Check this address');
    },
  };
}

test('acceptance check 1: the free check lists breaches, and a second one opens the Paywall', async () => {
  const app = await openEmailCheck();

  await app.check(SAMPLE_EMAIL);

  expect(screen.getByText('Found in 3 breaches')).toBeOnTheScreen();
  for (const title of ['Example Shop', 'Trailmap', 'Recipe Club']) {
    expect(screen.getByText(title)).toBeOnTheScreen();
  }
  expect(app.getData().usage.emailChecks).toBe(1);

  await app.press('Back');
  await app.check('other@example.test');

  expect(screen.getByText('Premium')).toBeOnTheScreen();
  expect(app.getLookups()).toHaveLength(1);
});

test('acceptance check 2: "abc@" shows an inline error and sends nothing', async () => {
  const app = await openEmailCheck();

  await app.check('abc@');

  expect(screen.getByText(/Enter a full email address/)).toBeOnTheScreen();
  expect(app.getLookups()).toEqual([]);
});

test('acceptance check 8: offline, the message appears, the input is kept and nothing is counted', async () => {
  const app = await openEmailCheck();
  app.phone.backend.setFault('offline');

  await app.check(SAMPLE_EMAIL);

  expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(
    SAMPLE_EMAIL,
  );
  expect(app.getData().usage.emailChecks).toBe(0);
});

test('a reply slower than 20 seconds shows the offline message', async () => {
  const app = await openEmailCheck();
  app.phone.backend.setFault('slow');
  await app.check(SAMPLE_EMAIL);

  await advanceTime(20_000);

  expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
});

test('HTTP 429 shows the busy message', async () => {
  const app = await openEmailCheck({status: 429});

  await app.check(SAMPLE_EMAIL);

  expect(screen.getByText('Busy, retry in a minute')).toBeOnTheScreen();
});

test.each([
  ['an empty index', {status: 503, body: {code: 'index_empty', message: ''}}],
  ['HTTP 500', {status: 500}],
  ['an HTML page with status 200', {body: '<html>Sign in to Wi-Fi</html>'}],
  ['a reply without coverage', {body: {breaches: []}}],
])('%s is a failure that stores and counts nothing', async (_, reply) => {
  const app = await openEmailCheck(reply);

  await app.check(SAMPLE_EMAIL);

  expect(screen.getByText(/address was not checked/)).toBeOnTheScreen();
  expect(app.getData()).toMatchObject({usage: {emailChecks: 0}});
  expect(app.getData().emailChecks).toEqual({});
});

test('an address missing from a sample index is "not checked" and uses no quota', async () => {
  const app = await openEmailCheck({
    body: {breaches: [], coverage: SAMPLE_COVERAGE},
  });

  await app.check('me@example.test');

  expect(
    screen.getByText(
      'This server has sample data only, so your address was not checked',
    ),
  ).toBeOnTheScreen();
  expect(app.getData().usage.emailChecks).toBe(0);
});

test('an address missing from a real index states the coverage', async () => {
  const app = await openEmailCheck({
    body: {breaches: [], coverage: REAL_COVERAGE},
  });

  await app.check('me@example.test');

  expect(
    screen.getByText('Not in the 120 breaches we can search'),
  ).toBeOnTheScreen();
});

test('the request holds only the SHA-1 of the trimmed, lower-cased address', async () => {
  const app = await openEmailCheck();

  await app.check(' Multiple-Breaches@HIBP-Integration-Tests.com ');

  expect(app.getLookups()[0].body).toEqual({
    emailHash: '6b5917c6c0aade0c085843d66e4944e108c4a4cd',
  });
});

test('a double tap sends and counts once', async () => {
  const app = await openEmailCheck();
  fireEvent.changeText(screen.getByLabelText('Email address'), SAMPLE_EMAIL);
  const button = screen.getByRole('button', {name: 'Check this address'});

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();

  expect(app.getLookups()).toHaveLength(1);
  expect(app.getData().usage.emailChecks).toBe(1);
});

test('a mistyped domain is offered a correction before any request', async () => {
  const app = await openEmailCheck();
  await app.check('ann@gmial.com');
  expect(app.getLookups()).toEqual([]);

  await app.press('Yes, fix it and check');

  expect(screen.getByText(/^ann@gmail.com · checked today/)).toBeOnTheScreen();
});

test('the free check returns in the next local month', async () => {
  const app = await openEmailCheck();
  await app.check(SAMPLE_EMAIL);
  await app.press('Back');
  jest.setSystemTime(new Date(2027, 1, 1, 0, 1));

  await app.check(SAMPLE_EMAIL);

  expect(app.getData().usage).toMatchObject({
    monthKey: '2027-02',
    emailChecks: 1,
  });
});

test('the most serious breach shows an action for each leaked item', async () => {
  const app = await openEmailCheck();

  await app.check(SAMPLE_EMAIL);

  expect(screen.getByText('Passwords')).toBeOnTheScreen();
  expect(screen.getByText(/anywhere you reused it/)).toBeOnTheScreen();
});

test('"Fix all" creates one task per breach and opens the first', async () => {
  const app = await openEmailCheck();
  await app.check(SAMPLE_EMAIL);

  await app.press('Fix all 3');

  expect(
    screen.getByText('Secure your Example Shop account'),
  ).toBeOnTheScreen();
  expect(Object.values(app.getData().tasks)).toHaveLength(3);
});

test('"Watch these sites" adds each site and records its sign-in method', async () => {
  const app = await openEmailCheck();
  await app.check(SAMPLE_EMAIL);

  await app.press(/Watch these sites/);
  await app.pressByRole('radio', /^Passkey/);

  expect(
    Object.values(app.getData().sites).map(site => [
      site.domain,
      site.signInMethod,
    ]),
  ).toEqual([
    ['example-shop.test', 'passkey'],
    ['recipe-club.test', 'none'],
    ['trailmap.test', 'none'],
  ]);
});

test('deleting a check removes it from the history, with its tasks', async () => {
  const app = await openEmailCheck();
  await app.check(SAMPLE_EMAIL);
  await app.press('Fix all 3');
  await app.press('Back');

  await app.press('Delete this check');
  await app.press('Delete check');

  expect(screen.queryByText('Earlier checks')).toBeNull();
  expect(app.getData().tasks).toEqual({});
});
