import * as v from 'valibot';
import {
  COLLECTION_SCHEMAS,
  createEmptyData,
  SINGLETON_SCHEMAS,
  type AppData,
  type CollectionName,
} from '../../domain/appData';
import {requestFullSync} from '../../domain/findings/syncRecord';
import type {KeyValueStorage} from '../../services/device';
import {getChangedEntries} from './getChangedEntries';
import {MIGRATIONS, type Migration} from './migrations';
import {
  FORMAT_VERSION_KEY,
  parseKey,
  QUARANTINE_PREFIX,
  TOMBSTONE,
  type StoredEntries,
} from './storageKeys';

export class NewerFormatError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(
      `Stored formatVersion ${storedVersion} exceeds the supported version ${supportedVersion}`,
    );
  }
}

export type LoadResult = {
  data: AppData;
  /** Migrated values, quarantined values and tombstones, to be written in one batch. */
  pendingEntries: StoredEntries;
};

const SCHEMAS: Partial<Record<string, v.GenericSchema>> = {
  ...COLLECTION_SCHEMAS,
  ...SINGLETON_SCHEMAS,
};

async function readEntries(storage: KeyValueStorage): Promise<StoredEntries> {
  const keys = await storage.getAllKeys();
  const values = await storage.getMany(
    keys.filter(key => !key.startsWith(QUARANTINE_PREFIX)),
  );
  return values as StoredEntries;
}

function getMigratedEntries(
  entries: StoredEntries,
  migrations: Migration[],
): StoredEntries {
  const currentVersion = migrations.length + 1;
  const storedVersion = Number(entries[FORMAT_VERSION_KEY]) || currentVersion;
  if (storedVersion > currentVersion) {
    throw new NewerFormatError(storedVersion, currentVersion);
  }
  const changes: StoredEntries = {};
  for (const migrate of migrations.slice(storedVersion - 1)) {
    Object.assign(changes, migrate({...entries, ...changes}));
  }
  if (entries[FORMAT_VERSION_KEY] !== String(currentVersion)) {
    changes[FORMAT_VERSION_KEY] = String(currentVersion);
  }
  return changes;
}

/** Returns false, and leaves `data` unchanged, when `text` is not a valid value for `key`. */
function readValue(data: AppData, key: string, text: string): boolean {
  const {name, id} = parseKey(key);
  const schema = SCHEMAS[name];
  if (!schema) {
    return false;
  }
  try {
    const value = v.parse(schema, JSON.parse(text));
    if (name in COLLECTION_SCHEMAS) {
      const collection: Record<string, unknown> = data[name as CollectionName];
      collection[id] = value;
    } else {
      Object.assign(data, {[name]: value});
    }
    return true;
  } catch {
    return false;
  }
}

/** Reports the loss, and has the catalogue and the findings sent again in case they were affected. */
function startRecovery(data: AppData, unreadableCount: number): AppData {
  return {
    ...data,
    unreadable: {count: data.unreadable.count + unreadableCount},
    catalogue: {...data.catalogue, etag: undefined},
    sync: requestFullSync(data.sync),
  };
}

/** Reads, migrates and validates everything stored. An unreadable value moves to a quarantine key. */
export async function loadData(
  storage: KeyValueStorage,
  now: Date,
  migrations: Migration[] = MIGRATIONS,
): Promise<LoadResult> {
  const entries = await readEntries(storage);
  const pendingEntries = getMigratedEntries(entries, migrations);
  Object.assign(entries, pendingEntries);
  delete entries[FORMAT_VERSION_KEY];

  const data = createEmptyData();
  let unreadableCount = 0;
  for (const [key, text] of Object.entries(entries)) {
    if (text === TOMBSTONE) {
      pendingEntries[key] = TOMBSTONE;
    } else if (!readValue(data, key, text)) {
      pendingEntries[`${QUARANTINE_PREFIX}${now.toISOString()}/${key}`] = text;
      pendingEntries[key] = TOMBSTONE;
      unreadableCount += 1;
    }
  }
  if (unreadableCount > 0) {
    const recoveringData = startRecovery(data, unreadableCount);
    Object.assign(pendingEntries, getChangedEntries(data, recoveringData));
    return {data: recoveringData, pendingEntries};
  }
  return {data, pendingEntries};
}
