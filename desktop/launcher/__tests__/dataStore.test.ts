import {readFile, rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {expect, it} from 'vitest';
import {createCompanionData} from '../companionData';
import {DATA_FILE_NAME, openDataStore} from '../dataStore';
import {createTestDirectory} from './testLauncher';

it('keeps the id key between launches', async () => {
  const directory = await createTestDirectory();
  const {idKey} = (await openDataStore(directory)).getData();

  expect((await openDataStore(directory)).getData().idKey).toBe(idKey);
});

it('stores concurrent updates in order', async () => {
  const directory = await createTestDirectory();
  const store = await openDataStore(directory);

  await Promise.all(
    [...'abc'].map(letter =>
      store.updateData(data => ({...data, idKey: data.idKey + letter})),
    ),
  );

  expect((await openDataStore(directory)).getData().idKey).toMatch(/abc$/);
});

it('keeps the previous data when a write fails', async () => {
  const directory = await createTestDirectory();
  const store = await openDataStore(directory);
  const previousData = store.getData();
  await rm(directory, {recursive: true});

  await expect(
    store.updateData(data => ({...data, idKey: 'changed'})),
  ).rejects.toThrow('ENOENT');

  expect(store.getData()).toBe(previousData);
});

it.each([
  ['truncated', '{"formatVersion": 1, "find'],
  ['of the wrong shape', '{"formatVersion": 1}'],
  [
    'of a newer format',
    JSON.stringify({...createCompanionData(), formatVersion: 2}),
  ],
])('moves aside and reports a file that is %s', async (_problem, content) => {
  const directory = await createTestDirectory();
  await writeFile(join(directory, DATA_FILE_NAME), content);

  const store = await openDataStore(directory);

  expect(await readFile(store.unreadableDataPath!, 'utf8')).toBe(content);
  expect(store.getData().lastScan).toBeNull();
});
