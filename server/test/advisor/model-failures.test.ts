import {expect, test, vi} from 'vitest';
import type {Fault} from '../../../dev/mock-server/faults.js';
import {getPurchaseToken} from '../access-tokens/token-requests.js';
import {askAdvisor, getRemainingCount} from './advisor-requests.js';
import {createModelHarness} from './model-harness.js';

const LONG_DELAY: Fault = {kind: 'delay', delayMs: 60_000};

const harness = createModelHarness();

async function askAndGetOutcome(modelTimeoutMs = 15_000): Promise<object> {
  const http = await harness.startServer({configuration: {modelTimeoutMs}});
  const accessToken = await getPurchaseToken(http);
  const {status, body} = await askAdvisor(http, accessToken);
  return {
    status,
    code: body.code,
    remainingCount: await getRemainingCount(http, accessToken),
  };
}

test('a 429 is passed on and gives the question back', async () => {
  harness.getMock().setFault({kind: 'rate_limit'});

  expect(await askAndGetOutcome()).toEqual({
    status: 429,
    code: 'model_busy',
    remainingCount: 30,
  });
});

test('a 429 is not retried', async () => {
  harness.getMock().setFault({kind: 'rate_limit'});

  await askAndGetOutcome();

  expect(harness.getMock().getRequests()).toHaveLength(1);
});

test('a timeout gives the question back', async () => {
  harness.getMock().setFault(LONG_DELAY);

  expect(await askAndGetOutcome(50)).toEqual({
    status: 504,
    code: 'model_timeout',
    remainingCount: 30,
  });
});

test.each<[string, Fault]>([
  ['a dropped connection', {kind: 'drop'}],
  ['a server error', {kind: 'response', status: 500}],
  ['a rejected key', {kind: 'response', status: 401}],
  [
    'an exhausted provider quota',
    {
      kind: 'response',
      status: 429,
      body: '{"error":{"code":"insufficient_quota"}}',
    },
  ],
  [
    'a reply without choices',
    {kind: 'response', status: 200, body: '{"choices":[]}'},
  ],
  ['a reply that is not JSON', {kind: 'response', status: 200, body: '<html>'}],
])('%s is a failure that gives the question back', async (_title, fault) => {
  harness.getMock().setFault(fault);

  expect(await askAndGetOutcome()).toEqual({
    status: 502,
    code: 'model_failed',
    remainingCount: 30,
  });
});

test.each(['empty', 'truncated'] as const)(
  'a reply that is %s is a failure that gives the question back',
  async kind => {
    harness.getMock().setModelReply({kind});

    expect(await askAndGetOutcome()).toEqual({
      status: 502,
      code: 'model_failed',
      remainingCount: 30,
    });
  },
);

test('a client that disconnects while the model works gets its question back', async () => {
  harness.getMock().setFault(LONG_DELAY);
  const http = await harness.startServer();
  const accessToken = await getPurchaseToken(http);
  const request = askAdvisor(http, accessToken).end(() => {});
  await vi.waitUntil(() => harness.getMock().getRequests().length > 0, 5000);
  expect(await getRemainingCount(http, accessToken)).toBe(29);

  void request.abort();

  await expect
    .poll(() => getRemainingCount(http, accessToken), {timeout: 5000})
    .toBe(30);
});
