import {randomUUID} from 'node:crypto';
import type supertest from 'supertest';
import {afterEach, beforeAll, beforeEach, expect, test, vi} from 'vitest';
import {FakeReceiptVerifier} from '../../dev/fake-receipt-verifier.js';
import {GrantsService} from '../../src/access-tokens/grants.service.js';
import {createTestHarness} from '../support/test-harness.js';
import {createReceipt, requestToken, setClock} from './token-requests.js';

const harness = createTestHarness();
let http: supertest.Agent;
let grants: GrantsService;

beforeAll(async () => {
  const application = await harness.startApplication({
    receiptVerifier: new FakeReceiptVerifier(),
  });
  http = application.http;
  grants = application.nest.get(GrantsService);
});
beforeEach(() => setClock('2027-03-01T12:00:00Z'));
afterEach(() => vi.useRealTimers());

function createTrialRequest(): object {
  return {installId: randomUUID(), grantType: 'trial'};
}

test('a free token lasts 15 minutes and has no entitlement end', async () => {
  const response = await requestToken(http, {grantType: 'free'});

  expect(response.body).toEqual({
    accessToken: expect.any(String),
    tier: 'free',
    expiresAt: '2027-03-01T12:15:00.000Z',
  });
});

test('a trial gives Premium for 7 days', async () => {
  const response = await requestToken(http, createTrialRequest());

  expect(response.body).toMatchObject({
    tier: 'premium',
    trialEndsAt: '2027-03-08T12:00:00.000Z',
    entitlementExpiresAt: '2027-03-08T12:00:00.000Z',
  });
});

test('asking again does not extend a trial', async () => {
  const request = createTrialRequest();
  await requestToken(http, request);
  setClock('2027-03-07T12:00:00Z');

  const response = await requestToken(http, request);

  expect(response.body.trialEndsAt).toBe('2027-03-08T12:00:00.000Z');
});

test('a token does not outlive its trial', async () => {
  const request = createTrialRequest();
  await requestToken(http, request);
  setClock('2027-03-08T11:55:00Z');

  const response = await requestToken(http, request);

  expect(response.body.expiresAt).toBe('2027-03-08T12:00:00.000Z');
});

test('an ended trial is refused with its end date', async () => {
  const request = createTrialRequest();
  await requestToken(http, request);
  setClock('2027-03-08T12:00:00Z');

  const response = await requestToken(http, request);

  expect(response.status).toBe(403);
  expect(response.body).toMatchObject({
    code: 'trial_ended',
    endedAt: '2027-03-08T12:00:00.000Z',
  });
});

test.each([
  ['kept for a year', '2028-02-28T12:00:00Z', 403],
  ['purged after a year', '2028-03-02T12:00:00Z', 200],
])('a trial record is %s', async (_title, time, expectedStatus) => {
  const request = createTrialRequest();
  await requestToken(http, request);
  setClock(time);

  await grants.purgeExpiredTrials();

  expect((await requestToken(http, request)).status).toBe(expectedStatus);
});

test.each(['patch', 'premium', 'family'] as const)(
  'a verified %s receipt gives that tier until its end',
  async tier => {
    const expiresAt = new Date('2027-04-01T00:00:00Z');

    const response = await requestToken(http, {
      grantType: 'purchase',
      receipt: createReceipt({tier, expiresAt}),
    });

    expect(response.body).toMatchObject({
      tier,
      entitlementExpiresAt: expiresAt.toISOString(),
    });
  },
);

test('an expired purchase is refused with its end date', async () => {
  const expiresAt = new Date('2027-02-01T00:00:00Z');

  const response = await requestToken(http, {
    grantType: 'purchase',
    receipt: createReceipt({expiresAt}),
  });

  expect(response.body).toMatchObject({
    code: 'purchase_expired',
    endedAt: expiresAt.toISOString(),
  });
});

test.each(['invented', 'dev:free:1:99999999999999', 'dev:premium:1:never'])(
  'the receipt "%s" is invalid',
  async receipt => {
    const response = await requestToken(http, {grantType: 'purchase', receipt});

    expect([response.status, response.body.code]).toEqual([
      403,
      'receipt_invalid',
    ]);
  },
);

test('an unreachable store is a retryable failure, not a refusal', async () => {
  const application = await harness.startApplication({
    receiptVerifier: {
      verifyReceipt: () => Promise.reject(new Error('timeout')),
    },
  });

  const response = await requestToken(application.http, {
    grantType: 'purchase',
    receipt: createReceipt(),
  });

  expect([response.status, response.body.code]).toEqual([
    503,
    'store_unavailable',
  ]);
});

test.each([
  ['a purchase without a receipt', {grantType: 'purchase'}],
  ['a tier named by the client', {grantType: 'free', tier: 'premium'}],
  ['an unknown grant type', {grantType: 'premium'}],
  ['a short install id', {grantType: 'free', installId: 'abc'}],
])('%s is a bad request', async (_title, fields) => {
  const response = await requestToken(http, fields);

  expect([response.status, response.body.code]).toEqual([
    400,
    'invalid_request',
  ]);
});

test('token issue is rate-limited', async () => {
  const application = await harness.startApplication({
    configuration: {rateLimitPerMinute: 1},
  });
  await requestToken(application.http, {grantType: 'free'}).expect(200);

  const response = await requestToken(application.http, {grantType: 'free'});

  expect([response.status, response.body.code]).toEqual([429, 'rate_limited']);
});
