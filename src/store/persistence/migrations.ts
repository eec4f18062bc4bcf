import type {StoredEntries} from './storageKeys';

/** Returns the entries to write; a key mapped to `TOMBSTONE` is deleted. */
export type Migration = (entries: StoredEntries) => StoredEntries;

/** `MIGRATIONS[n]` upgrades format version n + 1 to n + 2. Append only. */
export const MIGRATIONS: Migration[] = [];
