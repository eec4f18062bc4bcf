import {
  createBreach,
  createWatchingPhone,
  serveCatalogue,
  SHOP,
} from '../../__tests__/support/sites';
import type {TestPhone} from '../../__tests__/support/testPhone';
import type {Breach} from '../../domain/records';
import {deleteAllData} from '../actions/deleteAllData';
import {runBackgroundTask} from '../actions/lifecycle';
import {addSite, deleteSite} from '../actions/siteActions';
import {watchSites} from '../actions/watchActions';
import {createRecordKey} from '../persistence/storageKeys';
import {getRuntime} from '../runtime';

/** Runs the task in a new process, and returns what the next process finds in storage. */
async function runHeadlessTask(phone: TestPhone) {
  await runBackgroundTask(getRuntime({...phone.services}));
  return (await phone.startRuntime()).store.getData();
}

async function publishBreaches(phone: TestPhone, ...breaches: Breach[]) {
  serveCatalogue(phone, breaches);
  return runHeadlessTask(phone);
}

test('acceptance check 5: the background task raises an alert, a task and a notification', async () => {
  const phone = await createWatchingPhone([]);
  await runHeadlessTask(phone);
  const runtime = await phone.startRuntime();
  addSite(runtime, SHOP, 'passkey');
  await runtime.store.flush();

  const data = await publishBreaches(phone, createBreach({addedAt: undefined}));

  const tasks = Object.values(data.tasks);
  expect(tasks).toMatchObject([
    {
      area: 'site',
      state: 'open',
      summary: expect.stringContaining('you may be affected'),
    },
  ]);
  expect(Object.values(data.alerts)).toMatchObject([
    {breachId: 'ExampleShop', read: false, taskId: tasks[0]?.id},
  ]);
  expect(phone.services.notifications.displayed).toMatchObject([
    {
      title: 'New breach at Example Shop',
      target: {kind: 'task', id: tasks[0]?.id},
    },
  ]);
});

describe('one alert per breach', () => {
  test('a second run changes nothing', async () => {
    const phone = await createWatchingPhone();
    const firstData = await publishBreaches(phone, createBreach());

    expect(await runHeadlessTask(phone)).toEqual(firstData);
    expect(phone.services.notifications.displayed).toHaveLength(1);
  });

  test('two concurrent checks notify once', async () => {
    const phone = await createWatchingPhone();
    serveCatalogue(phone, [createBreach()]);
    const runtime = await phone.startRuntime();

    await Promise.all([watchSites(runtime), watchSites(runtime)]);

    expect(phone.services.notifications.displayed).toHaveLength(1);
  });

  test('a late publication with an earlier breach date raises its own alert', async () => {
    const phone = await createWatchingPhone();
    await publishBreaches(phone, createBreach());

    const data = await publishBreaches(
      phone,
      createBreach(),
      createBreach({id: 'Late', breachDate: '2015-01-01'}),
    );

    expect(Object.keys(data.alerts)).toHaveLength(2);
  });
});

describe('which breaches raise an alert', () => {
  test.each<[string, Partial<Breach>, number]>([
    ['a subdomain in capitals', {domain: 'Forum.Example-Shop.test'}, 1],
    ['published 29 days before', {addedAt: '2026-12-12T12:00:00Z'}, 1],
    ['published 32 days before', {addedAt: '2026-12-09T12:00:00Z'}, 0],
    ['a domain that ends alike', {domain: 'my-example-shop.test'}, 0],
    ['no domain', {domain: ''}, 0],
    ['fabricated', {isFabricated: true}, 0],
    ['a spam list', {isSpamList: true}, 0],
    ['retired', {isRetired: true}, 0],
  ])('%s', async (_name, fields, expectedCount) => {
    const phone = await createWatchingPhone([
      SHOP,
      {id: 'nameOnly', domain: '', label: 'Example Shop'},
    ]);

    const data = await publishBreaches(phone, createBreach(fields));

    expect(Object.keys(data.alerts)).toHaveLength(expectedCount);
  });

  test('a breach that was cached when the site was added is history', async () => {
    const phone = await createWatchingPhone([]);
    await publishBreaches(phone, createBreach());
    const runtime = await phone.startRuntime();
    addSite(runtime, SHOP, 'none');

    await watchSites(runtime);

    expect(runtime.store.getData().alerts).toEqual({});
  });

  test('completing the catalogue raises alerts only for recent breaches', async () => {
    const phone = await createWatchingPhone();
    serveCatalogue(phone, [], {isComplete: false});
    await runHeadlessTask(phone);

    const data = await publishBreaches(
      phone,
      createBreach({id: 'Old', addedAt: '2019-01-01T00:00:00Z'}),
      createBreach({id: 'Recent'}),
    );

    expect(Object.values(data.alerts)).toMatchObject([{breachId: 'Recent'}]);
  });
});

describe('notifications', () => {
  test('without permission only the alert is stored', async () => {
    const phone = await createWatchingPhone();
    phone.services.notifications.grantsPermission = false;

    const data = await publishBreaches(phone, createBreach());

    expect(Object.keys(data.alerts)).toHaveLength(1);
    expect(phone.services.notifications.displayed).toEqual([]);
  });

  test('a site with any sensitive breach is not named', async () => {
    const phone = await createWatchingPhone();

    await publishBreaches(
      phone,
      createBreach({id: 'Old', addedAt: '2019-01-01', isSensitive: true}),
      createBreach(),
    );

    expect(phone.services.notifications.displayed).toMatchObject([
      {title: 'New breach at a site you use'},
    ]);
  });

  test('an alert that could not be stored is notified by the next run', async () => {
    const phone = await createWatchingPhone();
    const write = jest
      .spyOn(phone.services.storage, 'setMany')
      .mockRejectedValue(new Error('Disk full'));
    await publishBreaches(phone, createBreach());
    expect(phone.services.notifications.displayed).toEqual([]);

    write.mockRestore();
    await runHeadlessTask(phone);

    expect(phone.services.notifications.displayed).toHaveLength(1);
  });
});

describe('the cached catalogue', () => {
  test.each([
    {status: 500},
    {status: 429},
    {body: '<html>Sign in to Wi-Fi</html>'},
    {body: {breaches: [], isComplete: true, updatedAt: ''}},
    {body: {breaches: [{id: 'Partial'}], isComplete: true, updatedAt: ''}},
  ])('the reply %j changes nothing', async reply => {
    const phone = await createWatchingPhone();
    const expectedData = await runHeadlessTask(phone);
    phone.services.clock.offsetDayCount = 1;
    phone.backend.setRoute('GET /breaches', () => reply);

    expect(await runHeadlessTask(phone)).toEqual(expectedData);
  });

  test('only changed breach records are written', async () => {
    const phone = await createWatchingPhone([]);
    await runHeadlessTask(phone);
    const write = jest.spyOn(phone.services.storage, 'setMany');

    await publishBreaches(phone, createBreach());

    expect(write.mock.calls.flatMap(([batch]) => Object.keys(batch))).toEqual([
      'catalogue',
      createRecordKey('breaches', 'ExampleShop'),
    ]);
  });

  test.each<Partial<Breach>>([
    {isRetired: true},
    {dataClasses: ['Names', 'Passwords']},
  ])('the correction %j is cached', async fields => {
    const phone = await createWatchingPhone([]);
    await publishBreaches(phone, createBreach());

    const data = await publishBreaches(phone, createBreach(fields));

    expect(data.breaches.ExampleShop).toMatchObject(fields);
  });

  test('a breach that leaves the catalogue stays cached', async () => {
    const phone = await createWatchingPhone();
    await publishBreaches(phone, createBreach());

    const data = await publishBreaches(phone);

    expect(data.breaches).toHaveProperty('ExampleShop');
  });

  test('an unreadable record is downloaded again', async () => {
    const phone = await createWatchingPhone();
    await runHeadlessTask(phone);
    phone.storedEntries.set(createRecordKey('breaches', 'Carnival'), '{');

    const data = await runHeadlessTask(phone);

    expect(data.breaches).toHaveProperty('Carnival');
  });

  test('a reply that arrives after "Delete all data" is discarded', async () => {
    const phone = await createWatchingPhone();
    const runtime = await phone.startRuntime();
    phone.backend.setRoute('GET /breaches', async () => {
      await deleteAllData(runtime);
      const breaches = [createBreach()];
      return {body: {breaches, isComplete: true, updatedAt: ''}};
    });

    await watchSites(runtime);

    expect(runtime.store.getData().breaches).toEqual({});
  });
});

test('no request names a watched site', async () => {
  const phone = await createWatchingPhone();

  await runHeadlessTask(phone);

  expect(phone.backend.getRequests('GET /breaches')).toHaveLength(1);
  expect(JSON.stringify(phone.backend.getAllRequests())).not.toMatch(/shop/i);
});

test('deleting a site withdraws its notification', async () => {
  const phone = await createWatchingPhone();
  await publishBreaches(phone, createBreach());

  await deleteSite(await phone.startRuntime(), SHOP.id);

  expect(phone.services.notifications.displayed).toEqual([]);
});
