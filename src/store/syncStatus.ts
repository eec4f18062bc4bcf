import {createStore, type StoreApi} from 'zustand/vanilla';
import type {RequestFailure} from '../services/requestFailure';
import type {Runtime} from './runtime';

/**
 * - `keychain`: the pairing code could not be read, which is temporary.
 * - `missingCode`: the keychain holds no code, as after a transfer to another phone.
 * - `invalidMessage`, `newerVersion`: see `ReceiveOutcome`.
 */
export type SyncProblem =
  | RequestFailure['kind']
  | 'keychain'
  | 'missingCode'
  | 'invalidMessage'
  | 'newerVersion';

export type SyncStatus = {
  /** Why the latest sync failed. */
  problem?: SyncProblem;
  /** When a sync last succeeded in this process. */
  syncedAt?: string;
};

const statusStores = new WeakMap<Runtime, StoreApi<SyncStatus>>();

/** Held in memory only, so that a sync without news changes nothing in storage. */
export function getSyncStatusStore(runtime: Runtime): StoreApi<SyncStatus> {
  const statusStore =
    statusStores.get(runtime) ?? createStore<SyncStatus>(() => ({}));
  statusStores.set(runtime, statusStore);
  return statusStore;
}
