import type {SyncStore} from '../../../core/sync/exchange';
import {INITIAL_SYNC_PROGRESS} from '../../../core/sync/progress';
import {applyMergedState} from '../../domain/findings/applyMergedState';
import {removePairing, updatePairing} from '../../domain/findings/pairing';
import {toSyncState} from '../../domain/findings/toSyncState';
import type {Runtime} from '../runtime';
import {getSyncStatusStore} from '../syncStatus';

/** Removes the pairing from the app's data at once. Rejects when the write or the keychain fails. */
export async function erasePairing(
  runtime: Runtime,
  {wasUnpairedByDesktop}: {wasUnpairedByDesktop: boolean},
): Promise<void> {
  const {services, store} = runtime;
  const data = store.getData();
  store.update(draft => {
    removePairing(draft, data);
    draft.sync.wasUnpairedByDesktop = wasUnpairedByDesktop;
  });
  getSyncStatusStore(runtime).setState({}, true);
  await Promise.all([
    store.flush(),
    services.secretStore.deleteSecret('pairingCode'),
  ]);
}

/** Presents the app's store to the exchange routine. */
export function createSyncStore(runtime: Runtime): SyncStore {
  const {services, store} = runtime;
  return {
    getState: () => toSyncState(store.getData(), services.clock.getNow()),
    getProgress: () =>
      store.getData().sync.pairing?.progress ?? INITIAL_SYNC_PROGRESS,
    saveMergedState(mergeInto, progress) {
      const data = store.getData();
      store.update((draft, now) => {
        const mergedState = mergeInto(toSyncState(data, now));
        applyMergedState(draft, {data, mergedState, progress}, now);
      });
      return store.flush();
    },
    saveProgress(progress) {
      store.update(draft => updatePairing(draft, {progress}));
      return store.flush();
    },
    erasePairing: () => erasePairing(runtime, {wasUnpairedByDesktop: true}),
  };
}
