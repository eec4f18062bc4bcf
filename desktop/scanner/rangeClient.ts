import axios from 'axios';
import pRetry from 'p-retry';
import type {RetryPolicy, ScanOptions} from './types';

export const DEFAULT_RANGE_URL = 'https://api.pwnedpasswords.com';
export const PREFIX_LENGTH = 5;

const DEFAULT_RETRY_POLICY: RetryPolicy = {
  attemptCount: 5,
  timeoutStepMs: 4000,
  initialDelayMs: 100,
};

export type RangeOptions = Pick<
  ScanOptions,
  'rangeUrl' | 'userAgent' | 'retryPolicy' | 'signal'
>;

/** A range is about 80 kB. */
const MAX_RANGE_BYTES = 2 * 1024 * 1024;

/** One or more complete `SUFFIX:COUNT` rows and nothing else. */
const RANGE_PATTERN = /^(?:[0-9A-F]{35}:\d+(?:[\r\n]+|$))+$/;

/** Returns the validated body of a range, or rejects after the last attempt. */
export function fetchRange(
  prefix: string,
  options: RangeOptions,
): Promise<string> {
  const policy = options.retryPolicy ?? DEFAULT_RETRY_POLICY;
  // A derived signal keeps the listeners of all requests off the shared one.
  const signal = options.signal && AbortSignal.any([options.signal]);
  return pRetry(
    attemptNumber =>
      requestRange(prefix, attemptNumber * policy.timeoutStepMs, {
        ...options,
        signal,
      }),
    {
      retries: policy.attemptCount - 1,
      minTimeout: policy.initialDelayMs,
      factor: 3,
      randomize: true,
      signal,
    },
  );
}

async function requestRange(
  prefix: string,
  timeoutMs: number,
  {rangeUrl, userAgent, signal}: RangeOptions,
): Promise<string> {
  // In Node, axios's `timeout` measures inactivity, which a trickling reply never reaches.
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);
  try {
    const {data} = await axios.get<string>(`/range/${prefix}`, {
      baseURL: rangeUrl,
      headers: {'Add-Padding': 'true', 'User-Agent': userAgent},
      responseType: 'text',
      maxRedirects: 0,
      maxContentLength: MAX_RANGE_BYTES,
      validateStatus: status => status === 200,
      signal: controller.signal,
    });
    if (data.length > MAX_RANGE_BYTES || !RANGE_PATTERN.test(data)) {
      throw new Error('The range response is not a list of SUFFIX:COUNT rows.');
    }
    return data;
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

/** Returns 0 when `passwordHash` is absent from `range` or is a padding row. */
export function findBreachCount(range: string, passwordHash: string): number {
  const rowStart = `${passwordHash.slice(PREFIX_LENGTH)}:`;
  const rowOffset = range.indexOf(rowStart);
  return rowOffset === -1
    ? 0
    : Number.parseInt(range.slice(rowOffset + rowStart.length), 10);
}
