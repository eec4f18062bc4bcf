import pLimit from 'p-limit';
import {groupBy} from './groupBy';
import {findBreachCount, PREFIX_LENGTH} from './rangeBody';
import {createRangeClient, type RangeOptions} from './rangeClient';
import {MAX_CONCURRENT_REQUESTS} from './requestQueue';
import type {CheckOptions} from './types';

/** After this many ranges in a row fail every attempt, the provider is taken to be unreachable. */
const MAX_CONSECUTIVE_FAILURES = 50;

const PROGRESS_STEP_COUNT = 100;

/** Breach counts by password hash. A hash that is absent was not checked. */
export type BreachCounts = Map<string, number>;

/** Sends one request per distinct prefix, and matches the suffixes locally. */
export async function checkHashes(
  passwordHashes: Set<string>,
  options: RangeOptions & CheckOptions,
): Promise<BreachCounts> {
  const breachCounts: BreachCounts = new Map();
  const rangeClient = createRangeClient(options);
  const advanceProgress = startProgress(passwordHashes.size, options);
  const hashesByPrefix = groupBy(passwordHashes, hash =>
    hash.slice(0, PREFIX_LENGTH),
  );
  let consecutiveFailureCount = 0;

  // A prefix counts until its last attempt, so retries precede new prefixes.
  await pLimit(MAX_CONCURRENT_REQUESTS).map(
    hashesByPrefix,
    async ([prefix, hashes]) => {
      options.signal?.throwIfAborted();
      if (consecutiveFailureCount < MAX_CONSECUTIVE_FAILURES) {
        try {
          const range = await rangeClient.fetchRange(prefix);
          for (const hash of hashes) {
            breachCounts.set(hash, findBreachCount(range, hash));
          }
          consecutiveFailureCount = 0;
        } catch {
          options.signal?.throwIfAborted();
          consecutiveFailureCount += 1;
        }
      }
      advanceProgress(hashes.length);
    },
  );
  return breachCounts;
}

function startProgress(
  totalCount: number,
  {onProgress}: CheckOptions,
): (increment: number) => void {
  let completedCount = 0;
  const getStep = (): number =>
    Math.floor((completedCount * PROGRESS_STEP_COUNT) / totalCount);

  onProgress?.({phase: 'checking', completedCount, totalCount});
  return increment => {
    const previousStep = getStep();
    completedCount += increment;
    if (getStep() > previousStep) {
      onProgress?.({phase: 'checking', completedCount, totalCount});
    }
  };
}
