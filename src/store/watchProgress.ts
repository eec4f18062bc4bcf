import {createStore, type StoreApi} from 'zustand/vanilla';
import type {RequestFailure} from '../services/requestFailure';
import type {Runtime} from './runtime';

export type WatchProgress = {
  pendingCheckCount: number;
  /** Why the latest check failed. */
  failure?: RequestFailure;
};

const progressStores = new WeakMap<Runtime, StoreApi<WatchProgress>>();

/** Held in memory only, so that a failed check changes nothing in storage. */
export function getWatchProgressStore(
  runtime: Runtime,
): StoreApi<WatchProgress> {
  const progressStore =
    progressStores.get(runtime) ??
    createStore<WatchProgress>(() => ({pendingCheckCount: 0}));
  progressStores.set(runtime, progressStore);
  return progressStore;
}
