import axios from 'axios';
import pRetry, {AbortError} from 'p-retry';
import {decodeRange} from './rangeBody';
import {createRequestQueue, RequestTimeoutError} from './requestQueue';
import type {RetryPolicy, ScanOptions} from './types';

export const DEFAULT_RANGE_URL = 'https://api.pwnedpasswords.com';

const DEFAULT_RETRY_POLICY: RetryPolicy = {
  attemptCount: 5,
  timeoutStepMs: 4000,
  initialDelayMs: 100,
  outageTimeoutMs: 60_000,
};

/** A range is about 80 kB. */
const MAX_RANGE_BYTES = 2 * 1024 * 1024;

export type RangeOptions = Pick<
  ScanOptions,
  'rangeUrl' | 'userAgent' | 'retryPolicy' | 'signal'
>;

export type RangeClient = {
  /** Returns the validated body of a range, or rejects after the last attempt. */
  fetchRange(prefix: string): Promise<string>;
};

export function createRangeClient(options: RangeOptions): RangeClient {
  const policy = {...DEFAULT_RETRY_POLICY, ...options.retryPolicy};
  const enqueueRequest = createRequestQueue();
  let lastResponseMs = performance.now();

  async function runAttempt(
    prefix: string,
    attemptNumber: number,
    signal: AbortSignal | undefined,
  ): Promise<string> {
    signal?.throwIfAborted();
    if (performance.now() - lastResponseMs > policy.outageTimeoutMs) {
      throw new AbortError(
        `No valid response for ${policy.outageTimeoutMs} ms.`,
      );
    }
    const timeoutMs = attemptNumber * policy.timeoutStepMs;
    const body = await requestRange(prefix, timeoutMs, {...options, signal});
    const range = decodeRange(body);
    lastResponseMs = performance.now();
    return range;
  }

  return {
    fetchRange(prefix) {
      // A derived signal keeps the listeners of all requests off the shared one.
      const signal = options.signal && AbortSignal.any([options.signal]);
      return pRetry(
        attemptNumber =>
          enqueueRequest(() => runAttempt(prefix, attemptNumber, signal)),
        {
          retries: policy.attemptCount - 1,
          minTimeout: policy.initialDelayMs,
          factor: 3,
          randomize: true,
          signal,
        },
      );
    },
  };
}

async function requestRange(
  prefix: string,
  timeoutMs: number,
  {rangeUrl, userAgent, signal}: RangeOptions,
): Promise<Uint8Array> {
  // In Node, axios's `timeout` measures inactivity, which a trickling reply never reaches.
  const controller = new AbortController();
  const timer = setTimeout(
    () =>
      controller.abort(
        new RequestTimeoutError(`No response within ${timeoutMs} ms.`),
      ),
    timeoutMs,
  );
  const abortRequest = (): void => controller.abort(signal?.reason);
  signal?.addEventListener('abort', abortRequest);
  try {
    const {data} = await axios.get<ArrayBuffer>(`/range/${prefix}`, {
      baseURL: rangeUrl,
      headers: {'Add-Padding': 'true', 'User-Agent': userAgent},
      responseType: 'arraybuffer',
      maxRedirects: 0,
      maxContentLength: MAX_RANGE_BYTES,
      validateStatus: status => status === 200,
      signal: controller.signal,
    });
    // A browser's XMLHttpRequest does not apply `maxContentLength`.
    if (data.byteLength > MAX_RANGE_BYTES) {
      throw new Error(`The response exceeds ${MAX_RANGE_BYTES} bytes.`);
    }
    return new Uint8Array(data);
  } catch (error) {
    // axios replaces the abort reason with its own error.
    controller.signal.throwIfAborted();
    throw error;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}
