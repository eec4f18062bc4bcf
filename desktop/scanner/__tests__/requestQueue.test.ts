import {setImmediate} from 'node:timers/promises';
import {expect, test} from 'vitest';
import {
  createRequestQueue,
  MAX_CONCURRENT_REQUESTS,
  MIN_CONCURRENT_REQUESTS,
  type RequestQueue,
  RequestTimeoutError,
} from '../requestQueue';

async function failRequests(
  enqueueRequest: RequestQueue,
  error: Error,
): Promise<void> {
  await Promise.allSettled(
    Array.from({length: 10}, () => enqueueRequest(() => Promise.reject(error))),
  );
}

/** Enqueues requests that never settle, and counts those that start. */
async function measureConcurrency(
  enqueueRequest: RequestQueue,
): Promise<number> {
  let startedCount = 0;
  for (let index = 0; index <= MAX_CONCURRENT_REQUESTS; index += 1) {
    void enqueueRequest(() => {
      startedCount += 1;
      return new Promise(() => {});
    });
  }
  await setImmediate();
  return startedCount;
}

test('timeouts lower the concurrency to a browser’s connection count', async () => {
  const enqueueRequest = createRequestQueue();
  await failRequests(enqueueRequest, new RequestTimeoutError());
  expect(await measureConcurrency(enqueueRequest)).toBe(
    MIN_CONCURRENT_REQUESTS,
  );
});

test('a success raises the concurrency again', async () => {
  const enqueueRequest = createRequestQueue();
  await failRequests(enqueueRequest, new RequestTimeoutError());
  await enqueueRequest(() => Promise.resolve());
  expect(await measureConcurrency(enqueueRequest)).toBe(
    MIN_CONCURRENT_REQUESTS + 1,
  );
});

test('other failures keep the full concurrency', async () => {
  const enqueueRequest = createRequestQueue();
  await failRequests(enqueueRequest, new Error('status 503'));
  expect(await measureConcurrency(enqueueRequest)).toBe(
    MAX_CONCURRENT_REQUESTS,
  );
});
