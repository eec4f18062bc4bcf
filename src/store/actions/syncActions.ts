import {v4 as createUuid} from 'uuid';
import {sendUnpairNotice} from '../../../core/sync/exchange';
import {generatePairingCode} from '../../../core/sync/pairingCode';
import {addPairing} from '../../domain/findings/pairing';
import {hasSyncedChange} from '../../domain/findings/toSyncState';
import type {Runtime} from '../runtime';
import {runExchange} from './syncExchange';
import {getSyncQueue} from './syncQueue';
import {erasePairing} from './syncStore';

export const SYNC_DEBOUNCE_MS = 1000;

/** Does nothing without a pairing. Never rejects: the status store holds the outcome. */
export function syncWithDesktop(runtime: Runtime): Promise<void> {
  const queue = getSyncQueue(runtime);
  queue.pendingExchange ??= queue.enqueue(() => {
    queue.pendingExchange = undefined;
    return runExchange(runtime);
  });
  return queue.pendingExchange;
}

/** Creates a pairing code unless a pairing exists. Rejects when the keychain fails. */
export async function startPairing({services, store}: Runtime): Promise<void> {
  if (store.getData().sync.pairing) {
    return;
  }
  const wasErased = store.createErasureCheck();
  await services.secretStore.setSecret('pairingCode', generatePairingCode());
  if (!wasErased()) {
    store.update(draft => addPairing(draft, createUuid()));
  }
}

/**
 * Never rejects and never waits for the network, so nothing here can hold up
 * "Delete all data". The store reports and retries a failed write, and a code
 * left in the keychain is unused without its pairing.
 */
export async function unpairDesktop(runtime: Runtime): Promise<void> {
  const {services, store} = runtime;
  const pairingCode = await services.secretStore
    .getSecret('pairingCode')
    .catch(() => null);
  const {pairing} = store.getData().sync;
  if (!pairing) {
    return;
  }
  if (pairingCode !== null) {
    // Queued, so that a message still being sent cannot replace the notice.
    getSyncQueue(runtime)
      .enqueue(() =>
        sendUnpairNotice({
          role: 'phone',
          pairingCode,
          relay: services.relay,
          progress: pairing.progress,
          now: services.clock.getNow(),
        }),
      )
      .catch(() => {
        // Best effort: the relay expires the channel's messages by itself.
      });
  }
  await Promise.allSettled([
    erasePairing(runtime, {wasUnpairedByDesktop: false}),
  ]);
}

/** Syncs once edits have paused. Returns a function that stops observing. */
export function observeSyncedChanges(runtime: Runtime): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = runtime.store.subscribe(({data}, previous) => {
    if (data.sync.pairing && hasSyncedChange(previous.data, data)) {
      clearTimeout(timer);
      timer = setTimeout(() => void syncWithDesktop(runtime), SYNC_DEBOUNCE_MS);
    }
  });
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
