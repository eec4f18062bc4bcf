import {
  COLLECTION_SCHEMAS,
  SINGLETON_SCHEMAS,
  type AppData,
  type CollectionName,
  type SingletonName,
} from '../../domain/appData';
import {createRecordKey, TOMBSTONE, type StoredEntries} from './storageKeys';

const COLLECTION_NAMES = Object.keys(COLLECTION_SCHEMAS) as CollectionName[];
const SINGLETON_NAMES = Object.keys(SINGLETON_SCHEMAS) as SingletonName[];

/** Compares by reference: an update replaces only the records that it changes. */
export function getChangedEntries(
  previous: AppData,
  next: AppData,
): StoredEntries {
  const entries: StoredEntries = {};
  for (const name of SINGLETON_NAMES) {
    if (previous[name] !== next[name]) {
      entries[name] = JSON.stringify(next[name]);
    }
  }
  for (const name of COLLECTION_NAMES) {
    if (previous[name] === next[name]) {
      continue;
    }
    for (const id in next[name]) {
      const record = next[name][id];
      if (record !== previous[name][id]) {
        entries[createRecordKey(name, id)] = JSON.stringify(record);
      }
    }
    for (const id in previous[name]) {
      if (!(id in next[name])) {
        entries[createRecordKey(name, id)] = TOMBSTONE;
      }
    }
  }
  return entries;
}
