import {Immer} from 'immer';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {
  createEmptyData,
  removePersonalData,
  type AppData,
} from '../domain/appData';
import type {Clock, KeyValueStorage} from '../services/device';
import {getChangedEntries} from './persistence/getChangedEntries';
import {loadData, NewerFormatError} from './persistence/loadData';
import {QUARANTINE_PREFIX} from './persistence/storageKeys';
import {createWriteQueue} from './persistence/writeQueue';

export type StoreState = {
  loadStatus: 'loading' | 'ready' | 'failed' | 'newerFormat';
  hasUnsavedChanges: boolean;
  data: AppData;
  /** The time for selectors; see `refreshTime`. */
  now: Date;
};

export type AppStore = Pick<
  StoreApi<StoreState>,
  'getState' | 'getInitialState' | 'subscribe'
> & {
  /** Reads storage once; a call after a failure tries again. Check `loadStatus` afterwards. */
  load(): Promise<void>;
  getData(): AppData;
  /** Applies `edit` at once and stores all of its changes in one batch. */
  update(edit: (draft: AppData, now: Date) => void): void;
  /** Resolves when every update is stored, and rejects when the write fails. */
  flush(): Promise<void>;
  refreshTime(): void;
  erasePersonalData(): Promise<void>;
  /** Call before a request. The result tells whether "Delete all data" ran since, so the reply must be discarded. */
  createErasureCheck(): () => boolean;
};

// Freezing would traverse every record on the first update after start.
const immer = new Immer({autoFreeze: false});

export function createAppStore(
  storage: KeyValueStorage,
  clock: Clock,
): AppStore {
  const {getState, getInitialState, setState, subscribe} =
    createStore<StoreState>(() => ({
      loadStatus: 'loading',
      hasUnsavedChanges: false,
      data: createEmptyData(),
      now: clock.getNow(),
    }));
  const writeQueue = createWriteQueue(storage);
  let loadPromise: Promise<void> | undefined;
  let erasureCount = 0;

  async function flush(): Promise<void> {
    try {
      await writeQueue.flush();
    } catch (error) {
      setState({hasUnsavedChanges: true});
      throw error;
    }
    if (getState().hasUnsavedChanges) {
      setState({hasUnsavedChanges: false});
    }
  }

  function startFlush(): void {
    flush().catch(() => {
      // `hasUnsavedChanges` reports the failure, and the next flush retries.
    });
  }

  async function readStorage(): Promise<void> {
    try {
      const {data, pendingEntries} = await loadData(storage, clock.getNow());
      writeQueue.enqueue(pendingEntries);
      setState({data, loadStatus: 'ready'});
      startFlush();
    } catch (error) {
      loadPromise = undefined;
      setState({
        loadStatus:
          error instanceof NewerFormatError ? 'newerFormat' : 'failed',
      });
    }
  }

  function replaceData(data: AppData, now: Date): void {
    const {loadStatus, data: previousData} = getState();
    if (loadStatus !== 'ready') {
      throw new Error(
        `Cannot update the store while loadStatus is ${loadStatus}`,
      );
    }
    if (data !== previousData) {
      writeQueue.enqueue(getChangedEntries(previousData, data));
      setState({data, now});
      startFlush();
    }
  }

  return {
    getState,
    getInitialState,
    subscribe,
    flush,
    load: () => (loadPromise ??= readStorage()),
    getData: () => getState().data,
    refreshTime: () => setState({now: clock.getNow()}),
    update(edit) {
      const now = clock.getNow();
      replaceData(
        immer.produce(getState().data, draft => {
          edit(draft, now);
        }),
        now,
      );
    },
    async erasePersonalData() {
      erasureCount += 1;
      replaceData(removePersonalData(getState().data), clock.getNow());
      await flush();
      const keys = await storage.getAllKeys();
      await storage.removeMany(
        keys.filter(key => key.startsWith(QUARANTINE_PREFIX)),
      );
    },
    createErasureCheck() {
      const initialCount = erasureCount;
      return () => erasureCount !== initialCount;
    },
  };
}
