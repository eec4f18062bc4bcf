import pLimit from 'p-limit';

export const MAX_CONCURRENT_REQUESTS = 100;

/** A browser's number of HTTP/1.1 connections to one host. */
export const MIN_CONCURRENT_REQUESTS = 6;

export class RequestTimeoutError extends Error {}

export type RequestQueue = <Result>(
  sendRequest: () => Promise<Result>,
) => Promise<Result>;

/**
 * Over HTTP/1.1 or a slow link, concurrent requests wait for each other until all
 * time out. So each timeout halves the concurrency, and each success raises it by one.
 */
export function createRequestQueue(): RequestQueue {
  const limit = pLimit(MAX_CONCURRENT_REQUESTS);
  return sendRequest =>
    limit(async () => {
      try {
        const result = await sendRequest();
        limit.concurrency = Math.min(
          limit.concurrency + 1,
          MAX_CONCURRENT_REQUESTS,
        );
        return result;
      } catch (error) {
        if (error instanceof RequestTimeoutError) {
          limit.concurrency = Math.max(
            Math.floor(limit.concurrency / 2),
            MIN_CONCURRENT_REQUESTS,
          );
        }
        throw error;
      }
    });
}
