import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createMemoryStorage} from '../../../dev/fakes/memoryStorage';
import {createStorage} from '../storage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn(),
}));

const LARGE_BATCH = Object.fromEntries(
  Array.from({length: 2500}, (_, index) => [`breaches/${index}`, `"${index}"`]),
);

function checkVariableCount(keys: string[]) {
  if (keys.length > 999) {
    throw new Error('too many SQL variables');
  }
}

/** Has the variable limit of Android 11. Writes fail once `remainingWriteCount` is 0. */
function installDatabase(remainingWriteCount = Infinity) {
  const rows = new Map<string, string>();
  const memoryStorage = createMemoryStorage(rows);
  const database = {rows, remainingWriteCount};
  (createAsyncStorage as jest.Mock).mockReturnValue({
    getAllKeys: () => memoryStorage.getAllKeys(),
    async getMany(keys: string[]) {
      checkVariableCount(keys);
      return memoryStorage.getMany(keys);
    },
    async setMany(entries: Record<string, string>) {
      checkVariableCount(Object.keys(entries));
      if (database.remainingWriteCount === 0) {
        throw new Error('Disk is full');
      }
      database.remainingWriteCount -= 1;
      return memoryStorage.setMany(entries);
    },
    async removeMany(keys: string[]) {
      checkVariableCount(keys);
      return memoryStorage.removeMany(keys);
    },
  });
  return database;
}

async function readInNewProcess() {
  const storage = createStorage();
  return storage.getMany(await storage.getAllKeys());
}

test('more than 999 entries are written and read back', async () => {
  installDatabase();

  await createStorage().setMany(LARGE_BATCH);

  expect(await readInNewProcess()).toEqual(LARGE_BATCH);
});

test('more than 999 keys are removed', async () => {
  const database = installDatabase();
  const storage = createStorage();
  await storage.setMany(LARGE_BATCH);

  await storage.removeMany(Object.keys(LARGE_BATCH));

  expect(database.rows.size).toBe(0);
});

test.each([
  [0, {}],
  [1, LARGE_BATCH],
  [5, LARGE_BATCH],
])(
  'a large batch that stops after %d writes is read whole or not at all',
  async (writeCount, expected) => {
    const database = installDatabase(writeCount);
    await expect(createStorage().setMany(LARGE_BATCH)).rejects.toThrow('full');

    database.remainingWriteCount = Infinity;

    expect(await readInNewProcess()).toEqual(expected);
  },
);

test('an interrupted batch does not overwrite a later write', async () => {
  const database = installDatabase(1);
  const storage = createStorage();
  await expect(storage.setMany(LARGE_BATCH)).rejects.toThrow('full');
  database.remainingWriteCount = Infinity;

  await storage.setMany({'breaches/0': '"newer"'});

  expect((await readInNewProcess())['breaches/0']).toBe('"newer"');
});
