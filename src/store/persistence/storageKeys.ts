export const FORMAT_VERSION_KEY = 'formatVersion';
export const QUARANTINE_PREFIX = 'quarantine/';

/**
 * The value of a deleted record until its key is removed. It lets one atomic
 * `setMany` hold both the writes and the deletions of an update.
 */
export const TOMBSTONE = 'null';

export type StoredEntries = Record<string, string>;

export function createRecordKey(collectionName: string, id: string): string {
  return `${collectionName}/${id}`;
}

/** A singleton's key is its name, so `id` is empty. */
export function parseKey(key: string): {name: string; id: string} {
  const separatorIndex = key.indexOf('/');
  return separatorIndex < 0
    ? {name: key, id: ''}
    : {name: key.slice(0, separatorIndex), id: key.slice(separatorIndex + 1)};
}
