import type {Runtime} from '../runtime';

export type SyncQueue = {
  /** Runs `job` after every earlier job has settled. */
  enqueue(job: () => Promise<void>): Promise<void>;
  /** An exchange that has not started yet. Later requests share it. */
  pendingExchange?: Promise<void>;
};

const queues = new WeakMap<Runtime, SyncQueue>();

function createSyncQueue(): SyncQueue {
  let lastJob = Promise.resolve();
  return {enqueue: job => (lastJob = lastJob.then(job, job))};
}

/** Every use of the relay goes through this queue, so that none overlap. */
export function getSyncQueue(runtime: Runtime): SyncQueue {
  const queue = queues.get(runtime) ?? createSyncQueue();
  queues.set(runtime, queue);
  return queue;
}
