import type {Response} from 'supertest';
import {afterEach, beforeEach, describe, expect, test} from 'vitest';
import {createDatabaseIfMissing} from '../dev/local-database.js';
import {Database} from '../src/database/database.js';
import {
  getBreachIds,
  importLines,
  lookUpAddress,
} from './breaches/breach-fixtures.js';
import {countBlockedStatements} from './support/count-blocked-statements.js';
import {
  type DatabaseProxy,
  startDatabaseProxy,
} from './support/database-proxy.js';
import type {TestApplication} from './support/test-application.js';
import {createTestHarness} from './support/test-harness.js';

const ANN = 'ann@example.test';
const POLL_OPTIONS = {timeout: 20_000};

const harness = createTestHarness();
const {database} = harness;
let proxy: DatabaseProxy;
let application: TestApplication;

beforeEach(async () => {
  proxy = await startDatabaseProxy(database.url);
  application = await harness.startApplication({
    logger: false,
    configuration: {databaseUrl: proxy.databaseUrl},
  });
  await importLines(database, 'Adobe', [ANN]);
  await lookUpAddress(application, ANN);
});
afterEach(async () => {
  await harness.closeApplications();
  proxy.close();
});

describe('while the database is down', () => {
  beforeEach(() => proxy.setAvailable(false));

  test('GET /health gives 503', async () => {
    const response = await application.http.get('/health');

    expect([response.status, response.body.code]).toEqual([
      503,
      'database_unavailable',
    ]);
  });

  test('a lookup fails instead of reporting no breaches', async () => {
    const response = await lookUpAddress(application, ANN);

    expect([response.status, response.body.breaches]).toEqual([500, undefined]);
  });

  test('lookups work again once it is back', async () => {
    await lookUpAddress(application, ANN);

    proxy.setAvailable(true);

    expect(getBreachIds(await lookUpAddress(application, ANN))).toEqual([
      'Adobe',
    ]);
  });

  test('the development set-up fails with one line that names DATABASE_URL', async () => {
    await expect(createDatabaseIfMissing(proxy.databaseUrl)).rejects.toThrow(
      /^.*DATABASE_URL.*$/,
    );
  });

  test('a new server refuses to start and names DATABASE_URL', async () => {
    const start = harness.startApplication({
      logger: false,
      configuration: {databaseUrl: proxy.databaseUrl},
    });

    await expect(start).rejects.toThrow('DATABASE_URL');
  });
});

describe('a restart under load', () => {
  const REQUEST_COUNT = 50;

  function startLookups(): Promise<Response[]> {
    return Promise.all(
      Array.from({length: REQUEST_COUNT}, () =>
        lookUpAddress(application, ANN),
      ),
    );
  }

  /** Drops every connection while lookups wait in PostgreSQL and in the pool's queue. */
  async function restartDuringLookups(): Promise<Response[]> {
    const {responsesPromise} = await database.runInTransaction(
      async transaction => {
        await transaction.query('LOCK breach_coverage');
        const responsesPromise = startLookups();
        await expect
          .poll(() => countBlockedStatements(database), POLL_OPTIONS)
          .toBeGreaterThan(1);
        proxy.setAvailable(false);
        proxy.setAvailable(true);
        return {responsesPromise};
      },
    );
    return responsesPromise;
  }

  function getOutcome(response: Response): string {
    return response.ok ? getBreachIds(response).join() : response.body.code;
  }

  test('each lookup either fails or lists the breach', async () => {
    const outcomes = (await restartDuringLookups()).map(getOutcome);

    expect(new Set(outcomes.filter(outcome => outcome !== 'Adobe'))).toEqual(
      new Set(['internal_error']),
    );
  });

  test('the same load succeeds afterwards', async () => {
    await restartDuringLookups();

    const outcomes = (await startLookups()).map(getOutcome);

    expect(outcomes).toEqual(Array(REQUEST_COUNT).fill('Adobe'));
  });

  test('an interrupted import fails and adds no address or coverage', async () => {
    function* readLines(): Generator<string> {
      for (let index = 0; index < 10_000; index += 1) {
        yield `user${index}@example.test`;
      }
      proxy.setAvailable(false);
      proxy.setAvailable(true);
    }

    await expect(
      importLines(application.nest.get(Database), 'Dropbox', readLines()),
    ).rejects.toThrow(/connection|ECONNRESET|EPIPE/i);

    const {body} = await lookUpAddress(application, 'user0@example.test');
    expect(body).toMatchObject({breaches: [], coverage: {breachCount: 1}});
  });
});

test('a connection that is terminated in a transaction does not stop the server', async () => {
  const transaction = application.nest
    .get(Database)
    .runInTransaction(client =>
      client.query('SELECT pg_terminate_backend(pg_backend_pid())'),
    );

  await expect(transaction).rejects.toThrow('terminating connection');
  expect(getBreachIds(await lookUpAddress(application, ANN))).toEqual([
    'Adobe',
  ]);
});

test('a shutdown completes the request in progress, also on a keep-alive connection', async () => {
  const {responsePromise, closePromise} = await database.runInTransaction(
    async transaction => {
      await transaction.query('LOCK breach_catalogue');
      const responsePromise = fetch(`${application.url}/breaches`);
      await expect
        .poll(() => countBlockedStatements(database), POLL_OPTIONS)
        .toBe(1);
      const closePromise = application.close();
      await expect
        .poll(() => application.nest.getHttpServer().listening, POLL_OPTIONS)
        .toBe(false);
      return {responsePromise, closePromise};
    },
  );

  const response = await responsePromise;
  expect(await response.json()).toMatchObject({isComplete: false});
  await closePromise;
});
