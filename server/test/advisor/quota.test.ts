import {randomUUID} from 'node:crypto';
import type supertest from 'supertest';
import {afterEach, beforeAll, expect, test, vi} from 'vitest';
import {FakeReceiptVerifier} from '../../dev/fake-receipt-verifier.js';
import {QuotaService} from '../../src/advisor/quota/quota.service.js';
import {
  getPurchaseToken,
  getToken,
  setClock,
} from '../access-tokens/token-requests.js';
import {createTestHarness} from '../support/test-harness.js';
import {
  askAdvisor,
  countStatus,
  getRemainingCount,
  PARCEL_SCAM,
} from './advisor-requests.js';

const harness = createTestHarness();
let http: supertest.Agent;
let secondHttp: supertest.Agent;
let quota: QuotaService;

beforeAll(async () => {
  const options = {receiptVerifier: new FakeReceiptVerifier()};
  const application = await harness.startApplication(options);
  http = application.http;
  quota = application.nest.get(QuotaService);
  secondHttp = (await harness.startApplication(options)).http;
});
afterEach(() => vi.useRealTimers());

function askConcurrently(
  accessToken: string,
  requestCount: number,
): Promise<supertest.Response[]> {
  return Promise.all(
    Array.from({length: requestCount}, (_, index) =>
      askAdvisor(index % 2 ? http : secondHttp, accessToken),
    ),
  );
}

async function countRows(counterName: string): Promise<number | null> {
  return (
    await harness.database.query('SELECT FROM usage_counters WHERE name = $1', [
      counterName,
    ])
  ).rowCount;
}

test.each([
  ['patch', 30],
  ['premium', 150],
  ['family', 150],
] as const)(
  'the %s tier starts with %i questions',
  async (tier, expectedCount) => {
    expect(
      await getRemainingCount(http, await getPurchaseToken(http, {tier})),
    ).toBe(expectedCount);
  },
);

test('a trial has the Premium limit', async () => {
  expect(
    await getRemainingCount(http, await getToken(http, {grantType: 'trial'})),
  ).toBe(150);
});

test('an answer uses one question', async () => {
  const response = await askAdvisor(http, await getPurchaseToken(http));

  expect(response.body.remainingQuestionCount).toBe(29);
});

test('on Plus, the 31st question of the month is refused', async () => {
  const accessToken = await getPurchaseToken(http, {tier: 'patch'});
  await askConcurrently(accessToken, 30);

  const response = await askAdvisor(http, accessToken);

  expect([response.status, response.body.code]).toEqual([
    402,
    'quota_exhausted',
  ]);
});

test('with 30 left, 100 concurrent requests across two instances yield 30 answers', async () => {
  const responses = await askConcurrently(await getPurchaseToken(http), 100);

  expect([countStatus(responses, 200), countStatus(responses, 402)]).toEqual([
    30, 70,
  ]);
});

test.each([
  ['off_topic', 'Who should I vote for?'],
  ['harmful', 'How do I hack into my neighbors email?'],
  ['no_match', 'cybersecurity'],
])('a refusal for %s counts nothing', async (refusalReason, question) => {
  const accessToken = await getPurchaseToken(http);

  const response = await askAdvisor(http, accessToken, {question});

  expect(response.body).toMatchObject({
    isRefusal: true,
    refusalReason,
    remainingQuestionCount: 30,
  });
  expect(await getRemainingCount(http, accessToken)).toBe(30);
});

test('reinstalling does not reset a paid quota', async () => {
  const purchaseId = randomUUID();
  await askAdvisor(http, await getPurchaseToken(http, {purchaseId}));

  expect(
    await getRemainingCount(http, await getPurchaseToken(http, {purchaseId})),
  ).toBe(29);
});

test('a downgrade below the used count leaves no questions', async () => {
  const purchaseId = randomUUID();
  await askConcurrently(
    await getPurchaseToken(http, {tier: 'premium', purchaseId}),
    31,
  );

  expect(
    await getRemainingCount(
      http,
      await getPurchaseToken(http, {tier: 'patch', purchaseId}),
    ),
  ).toBe(0);
});

test.each([undefined, '  '])(
  'a free token cannot ask with pasted set to %j',
  async pasted => {
    const response = await askAdvisor(
      http,
      await getToken(http, {grantType: 'free'}),
      {pasted},
    );

    expect([response.status, response.body.code]).toEqual([
      402,
      'quota_exhausted',
    ]);
  },
);

test('a free install has one question in total, not one a month', async () => {
  const tokenRequest = {installId: randomUUID(), grantType: 'free'};
  setClock('2027-03-10T12:00:00Z');
  await askAdvisor(http, await getToken(http, tokenRequest), {
    pasted: PARCEL_SCAM,
  }).expect(200);
  setClock('2027-05-10T12:00:00Z');

  const response = await askAdvisor(http, await getToken(http, tokenRequest), {
    pasted: PARCEL_SCAM,
  });

  expect(response.status).toBe(402);
});

test("the quota resets when the device's month changes, ahead of UTC", async () => {
  setClock('2027-03-31T15:00:00Z');
  const accessToken = await getPurchaseToken(http);
  await askAdvisor(http, accessToken);

  expect(await getRemainingCount(http, accessToken, '2027-03')).toBe(29);
  expect(await getRemainingCount(http, accessToken, '2027-04')).toBe(30);
});

test('a monthly counter is purged once the month has ended in every time zone', async () => {
  setClock('2026-06-15T12:00:00Z');
  await askAdvisor(http, await getPurchaseToken(http));

  setClock('2026-07-01T11:59:59Z');
  await quota.purgeExpiredCounters();
  expect(await countRows('questions:2026-06')).toBe(1);

  setClock('2026-07-01T12:00:00Z');
  await quota.purgeExpiredCounters();
  expect(await countRows('questions:2026-06')).toBe(0);
});
