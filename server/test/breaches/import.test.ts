import {hash} from 'node:crypto';
import {afterEach, beforeEach, expect, test} from 'vitest';
import {countBlockedStatements} from '../support/count-blocked-statements.js';
import type {TestApplication} from '../support/test-application.js';
import {createTestHarness} from '../support/test-harness.js';
import {
  getBreachIds,
  importLines,
  lookUpAddress,
  resetBreachTables,
} from './breach-fixtures.js';

const ANN = 'ann@example.test';
const BOB = 'bob@example.test';

/** Longer than one batch, so that rows reach the database before the list ends. */
const LONG_LIST = [
  ANN,
  ...Array.from({length: 5000}, (_, index) => `user${index}@example.test`),
];

const harness = createTestHarness();
const {database} = harness;
let application: TestApplication;

beforeEach(async () => {
  await resetBreachTables(database);
  application = await harness.startApplication();
  await importLines(database, 'Canva', [BOB]);
});
afterEach(() => harness.closeApplications());

async function expectAdobeToBeUnsearched(): Promise<void> {
  const {body} = await lookUpAddress(application, ANN);
  expect(body).toMatchObject({breaches: [], coverage: {breachCount: 1}});
}

test('the index holds only the hash and the breach key', async () => {
  const {rows} = await database.query('SELECT * FROM breach_addresses');

  expect(rows).toEqual([
    {address_hash: hash('sha1', BOB, 'buffer'), breach_key: expect.any(Number)},
  ]);
});

test('duplicates are added once', async () => {
  const result = await importLines(database, 'Adobe', [ANN, ANN.toUpperCase()]);

  expect(result).toMatchObject({addressCount: 2, addedCount: 1});
});

test('a repeated import changes nothing', async () => {
  const before = await lookUpAddress(application, BOB);

  const result = await importLines(database, 'Canva', [BOB]);

  expect(result.addedCount).toBe(0);
  expect((await lookUpAddress(application, BOB)).body).toEqual(before.body);
});

test('a second list for a breach adds to the first', async () => {
  await importLines(database, 'Canva', [ANN]);

  expect(getBreachIds(await lookUpAddress(application, ANN))).toEqual([
    'Canva',
  ]);
  expect(getBreachIds(await lookUpAddress(application, BOB))).toEqual([
    'Canva',
  ]);
});

test('concurrent imports are all counted', async () => {
  await Promise.all(
    ['Adobe', 'Adobe', 'Dropbox'].map(breachId =>
      importLines(database, breachId, LONG_LIST),
    ),
  );

  const response = await lookUpAddress(application, ANN);

  expect(getBreachIds(response)).toEqual(['Adobe', 'Dropbox']);
  expect(response.body.coverage.breachCount).toBe(3);
});

test('an unknown breach id is refused', async () => {
  await expect(importLines(database, 'adobe', [ANN])).rejects.toThrow(
    'Unknown breach id "adobe"',
  );
});

test('a list without an address is refused and is not coverage', async () => {
  await expect(
    importLines(database, 'Adobe', ['email', 'invalid']),
  ).rejects.toThrow('No email address found');

  await expectAdobeToBeUnsearched();
});

test('a read error leaves no address and no coverage', async () => {
  function* readFailingList(): Generator<string> {
    yield* LONG_LIST;
    throw new Error('Read failed');
  }

  await expect(
    importLines(database, 'Adobe', readFailingList()),
  ).rejects.toThrow('Read failed');

  await expectAdobeToBeUnsearched();
});

test('a lost connection leaves no address and no coverage', async () => {
  async function* readInterruptedList(): AsyncGenerator<string> {
    yield* LONG_LIST;
    await database.query(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND query LIKE 'COPY%'`,
    );
    yield* LONG_LIST;
  }

  await expect(
    importLines(database, 'Adobe', readInterruptedList()),
  ).rejects.toThrow(/terminat|EPIPE|ECONNRESET/i);

  await expectAdobeToBeUnsearched();
});

test('until its commit, an import is invisible and does not block lookups', async () => {
  let importPromise: Promise<unknown> | undefined;
  await database.runInTransaction(async transaction => {
    // The import stops at this lock, after it has inserted every address.
    await transaction.query('SELECT FROM breach_coverage FOR UPDATE');
    importPromise = importLines(database, 'Adobe', LONG_LIST);
    await expect
      .poll(() => countBlockedStatements(database), {timeout: 20_000})
      .toBe(1);

    await expectAdobeToBeUnsearched();
  });
  await importPromise;

  expect(getBreachIds(await lookUpAddress(application, ANN))).toEqual([
    'Adobe',
  ]);
});
