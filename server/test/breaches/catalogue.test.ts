import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
} from 'vitest';
import {
  type MockServer,
  startMockServer,
} from '../../../dev/mock-server/startMockServer.js';
import {seedSamples} from '../../dev/seed-samples.js';
import {
  breachCatalogueSchema,
  REFRESHED_AT_HEADER,
} from '../../src/breaches/breach.schemas.js';
import {BUNDLED_BREACHES} from '../../src/breaches/catalogue/bundled-snapshot.js';
import {CatalogueRefreshService} from '../../src/breaches/catalogue/catalogue-refresh.service.js';
import type {TestApplication} from '../support/test-application.js';
import {createTestHarness} from '../support/test-harness.js';
import {
  createProviderRecord,
  getBreachIds,
  resetBreachTables,
} from './breach-fixtures.js';

const POLL_OPTIONS = {timeout: 20_000};

const harness = createTestHarness();
let provider: MockServer;
let application: TestApplication;

beforeAll(async () => {
  provider = await startMockServer({port: 0});
});
afterAll(() => provider.close());
beforeEach(async () => {
  provider.resetState();
  await resetBreachTables(harness.database);
  application = await startApplication();
});
afterEach(() => harness.closeApplications());

function startApplication(
  breachRefreshIntervalMs = 0,
): Promise<TestApplication> {
  return harness.startApplication({
    configuration: {
      breachCatalogueUrl: provider.catalogueUrl,
      breachRefreshIntervalMs,
    },
  });
}

function refreshCatalogue(): Promise<boolean> {
  return application.nest.get(CatalogueRefreshService).refreshCatalogue();
}

function refreshWithRecords(records: object[]): Promise<boolean> {
  provider.setFault({
    kind: 'response',
    status: 200,
    body: JSON.stringify(records),
  });
  return refreshCatalogue();
}

async function findBreach(id: string): Promise<object | undefined> {
  const {body} = await application.http.get('/breaches');
  return breachCatalogueSchema
    .parse(body)
    .breaches.find(breach => breach.id === id);
}

describe('GET /breaches', () => {
  test('before a refresh it is the bundled snapshot, marked incomplete', async () => {
    const response = await application.http.get('/breaches');

    expect(response.body.breaches).toHaveLength(BUNDLED_BREACHES.length);
    expect(response.body.isComplete).toBe(false);
    expect(response.get(REFRESHED_AT_HEADER)).toBeUndefined();
  });

  test('with the development samples it is marked as a sample', async () => {
    await seedSamples(harness.database);

    const response = await application.http.get('/breaches');

    expect(response.body.isSample).toBe(true);
  });

  test.each([
    ['gzip, deflate, br', 'gzip'],
    ['identity', undefined],
    ['gzip;q=0', undefined],
  ])(
    'Accept-Encoding "%s" gives Content-Encoding %s',
    async (accepted, expected) => {
      const response = await application.http
        .get('/breaches')
        .set('Accept-Encoding', accepted);

      expect(response.get('Content-Encoding')).toBe(expected);
      expect(getBreachIds(response)).toContain('Adobe');
    },
  );

  test('after a refresh without changes it gives 304 with the new refresh time', async () => {
    await refreshCatalogue();
    const first = await application.http.get('/breaches');
    await refreshCatalogue();

    const second = await fetch(`${application.url}/breaches`, {
      headers: {'If-None-Match': first.get('ETag')!},
    });

    expect(second.status).toBe(304);
    expect(
      Date.parse(second.headers.get(REFRESHED_AT_HEADER)!),
    ).toBeGreaterThan(Date.parse(first.get(REFRESHED_AT_HEADER)!));
  });

  test("an instance serves another instance's refresh to a client with the old ETag", async () => {
    const otherApplication = await startApplication();
    const first = await otherApplication.http.get('/breaches');
    await refreshWithRecords([createProviderRecord()]);

    const second = await otherApplication.http
      .get('/breaches')
      .set('If-None-Match', first.get('ETag')!);

    expect(getBreachIds(second)).toContain('NewShop');
  });
});

describe('refresh', () => {
  test('a success marks the catalogue complete', async () => {
    await refreshCatalogue();

    const {body} = await application.http.get('/breaches');

    expect(body.isComplete).toBe(true);
  });

  test('a record keeps its facts and true flags, with the domain in lower case', async () => {
    await refreshWithRecords([
      createProviderRecord({Domain: 'New-Shop.test', IsStealerLog: true}),
    ]);

    const {body} = await application.http.get('/breaches');

    expect(body.breaches).toContainEqual({
      id: 'NewShop',
      title: 'New Shop',
      domain: 'new-shop.test',
      breachDate: '2026-01-02',
      addedAt: '2026-02-03T04:05:06Z',
      dataClasses: ['Passwords'],
      isVerified: true,
      isStealerLog: true,
    });
  });

  test('a breach that the provider omits is kept', async () => {
    await refreshWithRecords([createProviderRecord()]);

    expect(await findBreach('Adobe')).toMatchObject({domain: 'adobe.com'});
  });

  test('a restart does not replace refreshed facts with the snapshot', async () => {
    await refreshWithRecords([
      createProviderRecord({Name: 'Adobe', Title: 'Renamed'}),
    ]);

    application = await startApplication();

    expect(await findBreach('Adobe')).toMatchObject({title: 'Renamed'});
  });

  test('two refreshes at once both succeed', async () => {
    expect(await Promise.all([refreshCatalogue(), refreshCatalogue()])).toEqual(
      [true, true],
    );
  });

  const serveBody = (body: unknown) =>
    ({kind: 'response', status: 200, body: JSON.stringify(body)}) as const;

  test.each([
    ['a dropped connection', {kind: 'drop'}],
    ['429', {kind: 'rate_limit'}],
    ['500', {kind: 'response', status: 500}],
    ['an HTML page', {kind: 'response', status: 200, body: '<html></html>'}],
    ['an empty list', serveBody([])],
    [
      'one invalid record',
      serveBody([
        createProviderRecord(),
        createProviderRecord({Name: 'B', BreachDate: '2026-13-01'}),
      ]),
    ],
    [
      'a record without IsSensitive',
      serveBody([createProviderRecord({IsSensitive: undefined})]),
    ],
    [
      'a repeated Name',
      serveBody([createProviderRecord(), createProviderRecord()]),
    ],
  ] as const)('%s changes nothing', async (_name, fault) => {
    await refreshCatalogue();
    const before = await application.http.get('/breaches');
    provider.setFault(fault);

    const hasSucceeded = await refreshCatalogue();

    const after = await application.http.get('/breaches');
    expect(hasSucceeded).toBe(false);
    expect(after.body).toEqual(before.body);
    expect(after.get(REFRESHED_AT_HEADER)).toBe(
      before.get(REFRESHED_AT_HEADER),
    );
  });
});

describe('schedule', () => {
  test('the server refreshes at start', async () => {
    await startApplication(3_600_000);

    await expect
      .poll(() => findBreach('ExampleShop'), POLL_OPTIONS)
      .toBeDefined();
  });

  test('the server refreshes again after a failure and after a success', async () => {
    provider.setFault({kind: 'drop', requestCount: 1});
    await startApplication(20);
    await expect
      .poll(() => findBreach('ExampleShop'), POLL_OPTIONS)
      .toBeDefined();

    provider.publishBreach({id: 'Later', domain: 'later.test'});

    await expect.poll(() => findBreach('Later'), POLL_OPTIONS).toBeDefined();
  });

  test('a provider that does not answer blocks neither the start nor the shutdown', async () => {
    provider.setFault({kind: 'delay', delayMs: 600_000});

    const waitingApplication = await startApplication(3_600_000);

    expect((await waitingApplication.http.get('/breaches')).status).toBe(200);
    await expect(waitingApplication.close()).resolves.toBeUndefined();
  });
});
