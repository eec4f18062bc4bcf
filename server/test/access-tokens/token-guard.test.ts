import type supertest from 'supertest';
import {afterEach, beforeAll, expect, test, vi} from 'vitest';
import {askAdvisor} from '../advisor/advisor-requests.js';
import {createTestHarness} from '../support/test-harness.js';
import {getToken, setClock} from './token-requests.js';

const harness = createTestHarness();
let http: supertest.Agent;

beforeAll(async () => {
  ({http} = await harness.startApplication());
});
afterEach(() => vi.useRealTimers());

function encodeSegment(value: object): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

const PREMIUM_CLAIMS = encodeSegment({
  subject: 'chosen',
  tier: 'premium',
  grantType: 'purchase',
});

test('a request without a token is refused', async () => {
  const response = await http
    .post('/advisor')
    .send({question: 'Is this a scam?', tab: 'Scam'});

  expect([response.status, response.body.code]).toEqual([401, 'token_missing']);
});

test('a token with edited claims is refused', async () => {
  const [header, , signature] = (
    await getToken(http, {grantType: 'free'})
  ).split('.');

  const response = await askAdvisor(
    http,
    `${header}.${PREMIUM_CLAIMS}.${signature}`,
  );

  expect([response.status, response.body.code]).toEqual([401, 'token_invalid']);
});

test.each([
  [
    'an unsigned token',
    `${encodeSegment({alg: 'none', typ: 'JWT'})}.${PREMIUM_CLAIMS}.`,
  ],
  ['text that is not a token', 'premium'],
])('%s is refused', async (_title, accessToken) => {
  const response = await askAdvisor(http, accessToken);

  expect([response.status, response.body.code]).toEqual([401, 'token_invalid']);
});

test('a token signed with another secret is refused', async () => {
  const otherServer = await harness.startApplication({
    configuration: {tokenSecret: 'another-secret-with-32-characters!'},
  });

  const response = await askAdvisor(
    http,
    await getToken(otherServer.http, {grantType: 'trial'}),
  );

  expect([response.status, response.body.code]).toEqual([401, 'token_invalid']);
});

test('an expired token has its own code', async () => {
  setClock('2027-03-10T12:00:00Z');
  const accessToken = await getToken(http, {grantType: 'trial'});
  setClock('2027-03-10T12:15:00Z');

  const response = await askAdvisor(http, accessToken);

  expect([response.status, response.body.code]).toEqual([401, 'token_expired']);
});
