import type {KeyValueStorage} from '../../services/device';
import {TOMBSTONE, type StoredEntries} from './storageKeys';

export type WriteQueue = {
  enqueue(entries: StoredEntries): void;
  /** Resolves when everything enqueued so far is stored. After a rejection the entries stay queued. */
  flush(): Promise<void>;
};

/** Writes one batch at a time, in order. */
export function createWriteQueue(storage: KeyValueStorage): WriteQueue {
  let pendingEntries: StoredEntries = {};
  let lastWrite = Promise.resolve();

  async function writePendingEntries(): Promise<void> {
    const batch = pendingEntries;
    const keys = Object.keys(batch);
    if (keys.length === 0) {
      return;
    }
    pendingEntries = {};
    try {
      await storage.setMany(batch);
      const deletedKeys = keys.filter(key => batch[key] === TOMBSTONE);
      if (deletedKeys.length > 0) {
        await storage.removeMany(deletedKeys);
      }
    } catch (error) {
      pendingEntries = {...batch, ...pendingEntries};
      throw error;
    }
  }

  return {
    enqueue(entries) {
      Object.assign(pendingEntries, entries);
    },
    flush() {
      lastWrite = lastWrite.then(writePendingEntries, writePendingEntries);
      return lastWrite;
    },
  };
}
