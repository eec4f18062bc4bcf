import {hash} from 'node:crypto';
import {afterEach, beforeEach, describe, expect, test} from 'vitest';
import {seedSamples} from '../../dev/seed-samples.js';
import {breachLookupResponseSchema} from '../../src/breaches/breach.schemas.js';
import {CatalogueRepository} from '../../src/breaches/catalogue/catalogue.repository.js';
import {parseProviderCatalogue} from '../../src/breaches/catalogue/provider-catalogue.js';
import type {TestApplication} from '../support/test-application.js';
import {createTestHarness} from '../support/test-harness.js';
import {
  createProviderRecord,
  getBreachIds,
  importLines,
  lookUpAddress,
  resetBreachTables,
} from './breach-fixtures.js';

const harness = createTestHarness();
const {database} = harness;
let application: TestApplication;

beforeEach(async () => {
  await resetBreachTables(database);
  application = await harness.startApplication();
});
afterEach(() => harness.closeApplications());

describe('without a searchable list', () => {
  test('an empty index gives 503 index_empty', async () => {
    const response = await lookUpAddress(application, 'ann@example.test');

    expect(response.status).toBe(503);
    expect(response.body.code).toBe('index_empty');
  });

  test('an index with only a sensitive breach counts as empty', async () => {
    await importLines(database, 'AshleyMadison', ['ann@example.test']);

    const response = await lookUpAddress(application, 'ann@example.test');

    expect(response.body.code).toBe('index_empty');
  });
});

describe('with imported lists', () => {
  beforeEach(async () => {
    await importLines(database, 'Adobe', [
      'ann@example.test',
      'bob@example.test',
    ]);
    await importLines(database, 'Canva', ['ann@example.test']);
  });

  test('an address gets its breaches, newest first', async () => {
    const response = await lookUpAddress(application, 'ann@example.test');

    expect(breachLookupResponseSchema.parse(response.body)).toEqual(
      response.body,
    );
    expect(getBreachIds(response)).toEqual(['Canva', 'Adobe']);
  });

  test('an unknown address gets no breaches and the number of imported lists', async () => {
    const response = await lookUpAddress(application, 'eve@example.test');

    expect(response.body).toEqual({
      breaches: [],
      coverage: {
        breachCount: 2,
        isSample: false,
        updatedAt: expect.any(String),
      },
    });
  });

  test('emailHash is accepted in upper case', async () => {
    const emailHash = hash('sha1', 'bob@example.test').toUpperCase();

    const response = await application.http
      .post('/breaches/lookup')
      .send({emailHash});

    expect(getBreachIds(response)).toEqual(['Adobe']);
  });

  test.each(['IsSensitive', 'IsRetired'])(
    'a breach that becomes %s leaves the results and the coverage',
    async flag => {
      const breaches = parseProviderCatalogue([
        createProviderRecord({Name: 'Canva', [flag]: true}),
      ]);
      await new CatalogueRepository(database).saveRefresh(breaches);

      const response = await lookUpAddress(application, 'ann@example.test');

      expect(getBreachIds(response)).toEqual(['Adobe']);
      expect(response.body.coverage.breachCount).toBe(1);
    },
  );

  test.each([
    ['a missing hash', {}],
    ['a short hash', {emailHash: 'abc123'}],
    ['a hash that is not hexadecimal', {emailHash: 'z'.repeat(40)}],
    ['a plain address', {emailHash: 'ann@example.test'}],
    ['an extra key', {emailHash: 'a'.repeat(40), email: 'ann@example.test'}],
  ])('%s gives 400 without quoting the address', async (_name, body) => {
    const response = await application.http.post('/breaches/lookup').send(body);

    expect(response.status).toBe(400);
    expect(response.body.code).toBe('invalid_request');
    expect(response.text).not.toContain('ann@');
  });
});

describe('with samples', () => {
  beforeEach(() => seedSamples(database));

  test.each([
    ['sample@example.test', 3],
    ['many@example.test', 25],
    ['eve@example.test', 0],
  ])(
    '%s is in %i breaches, marked as a sample result',
    async (address, count) => {
      const {body} = await lookUpAddress(application, address);

      expect(body.breaches).toHaveLength(count);
      expect(body.coverage).toMatchObject({breachCount: 0, isSample: true});
    },
  );

  test('after a real import, coverage counts only the real list', async () => {
    await importLines(database, 'Adobe', ['ann@example.test']);

    const {body} = await lookUpAddress(application, 'eve@example.test');

    expect(body.coverage).toMatchObject({breachCount: 1, isSample: false});
  });

  test('after a real import, a match in a sample list is still marked as a sample', async () => {
    await importLines(database, 'Adobe', ['ann@example.test']);

    const {body} = await lookUpAddress(application, 'sample@example.test');

    expect(body.coverage.isSample).toBe(true);
  });

  test('an import into a fictional breach does not make it real coverage', async () => {
    await importLines(database, 'ExampleShop', ['ann@example.test']);

    const {body} = await lookUpAddress(application, 'eve@example.test');

    expect(body.coverage).toMatchObject({breachCount: 0, isSample: true});
  });
});
