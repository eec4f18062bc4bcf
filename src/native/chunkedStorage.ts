import type {KeyValueStorage} from '../services/device';

/** SQLite's limit on the variables of one statement before Android 12. */
const MAXIMUM_KEY_COUNT = 999;

/** Keeps a journal row under the 2 MB that Android reads per row. */
const ENTRIES_PER_JOURNAL_ROW = 200;
const JOURNAL_PREFIX = 'journal/';

type Entries = Record<string, string>;

function splitIntoChunks<Item>(items: Item[], chunkSize: number): Item[][] {
  return Array.from({length: Math.ceil(items.length / chunkSize)}, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

function createJournalRows(entries: Entries): Entries {
  return Object.fromEntries(
    splitIntoChunks(Object.entries(entries), ENTRIES_PER_JOURNAL_ROW).map(
      (chunk, index) => [
        `${JOURNAL_PREFIX}${index}`,
        JSON.stringify(Object.fromEntries(chunk)),
      ],
    ),
  );
}

/**
 * Passes at most `MAXIMUM_KEY_COUNT` keys to each call of `storage`. A larger
 * `setMany` stays atomic: it is committed as a few journal rows, which are
 * applied before any later operation, also in the next process.
 */
export function createChunkedStorage(
  storage: KeyValueStorage,
): KeyValueStorage {
  let mayHaveJournal = true;
  let lastOperation: Promise<unknown> = Promise.resolve();

  async function applyJournal(): Promise<void> {
    if (!mayHaveJournal) {
      return;
    }
    const keys = await storage.getAllKeys();
    for (const rowKey of keys.filter(key => key.startsWith(JOURNAL_PREFIX))) {
      const rows = await storage.getMany([rowKey]);
      await storage.setMany(JSON.parse(rows[rowKey] ?? '{}') as Entries);
      await storage.removeMany([rowKey]);
    }
    mayHaveJournal = false;
  }

  /** Operations never overlap, so a journal row cannot overwrite a newer value. */
  function enqueueOperation<Result>(
    operation: () => Promise<Result>,
  ): Promise<Result> {
    const result = lastOperation
      .then(applyJournal, applyJournal)
      .then(operation);
    lastOperation = result;
    return result;
  }

  return {
    getAllKeys: () => enqueueOperation(() => storage.getAllKeys()),
    getMany: keys =>
      enqueueOperation(async () => {
        const values: Record<string, string | null> = {};
        for (const chunk of splitIntoChunks(keys, MAXIMUM_KEY_COUNT)) {
          Object.assign(values, await storage.getMany(chunk));
        }
        return values;
      }),
    setMany: entries =>
      enqueueOperation(async () => {
        if (Object.keys(entries).length <= MAXIMUM_KEY_COUNT) {
          await storage.setMany(entries);
          return;
        }
        mayHaveJournal = true;
        await storage.setMany(createJournalRows(entries));
        await applyJournal();
      }),
    removeMany: keys =>
      enqueueOperation(async () => {
        for (const chunk of splitIntoChunks(keys, MAXIMUM_KEY_COUNT)) {
          await storage.removeMany(chunk);
        }
      }),
  };
}
