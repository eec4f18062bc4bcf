import {produce} from 'immer';
import {createBreach, SHOP} from '../../../__tests__/support/sites';
import {createEmptyData, type AppData} from '../../appData';
import {getSignInTaskRef} from '../../sign-in/signInTaskRules';
import {getTaskId} from '../../tasks/taskRecord';
import {setTaskDone, startTask} from '../../tasks/taskTransitions';
import {findUnseenBreaches, recordUnseenBreaches} from '../breachAlerts';
import {getCatalogueState} from '../catalogueCache';
import {getSiteSummaries} from '../siteSummaries';
import {getSiteTaskRef} from '../siteTaskRules';
import {
  addWatchedSite,
  deleteWatchedSite,
  findWatchedSite,
} from '../watchedSites';

const NOW = new Date('2027-01-10T12:00:00Z');
const SHOP_TASK_ID = getTaskId(getSiteTaskRef(SHOP.id, 'ExampleShop'));

function addSites(data: AppData, ...sites: (typeof SHOP)[]): AppData {
  return produce(data, draft => {
    for (const site of sites) {
      addWatchedSite(draft, {...site, signInMethod: 'none'}, NOW);
    }
  });
}

/** Two sites with one alert each. */
function createAlertedData(): AppData {
  const data = {
    ...addSites(createEmptyData(), SHOP, {
      id: 'x',
      domain: 'x.com',
      label: 'X',
    }),
    breaches: {
      ExampleShop: createBreach(),
      Twitter: createBreach({id: 'Twitter', domain: 'twitter.com'}),
    },
  };
  return produce(data, draft => {
    recordUnseenBreaches(draft, findUnseenBreaches(data), NOW);
  });
}

test.each([
  ['a URL', {id: 'b', domain: 'HTTPS://www.X.com/login', label: 'Other'}],
  ['an alias', {id: 'b', domain: 'twitter.com', label: 'Twitter'}],
  ['a name in other case', {id: 'b', domain: '', label: ' MY BANK '}],
])('a duplicate given as %s changes nothing', (_name, duplicate) => {
  const data = addSites(
    createEmptyData(),
    {id: 'x', domain: 'x.com', label: 'X'},
    {id: 'bank', domain: '', label: 'My bank'},
  );

  expect(addSites(data, duplicate)).toBe(data);
});

test('a site is found by an alias', () => {
  expect(findWatchedSite(createAlertedData(), 'twitter.com')?.id).toBe('x');
});

test('an empty domain does not find a site without a domain', () => {
  const data = addSites(createEmptyData(), {...SHOP, domain: ''});

  expect(findWatchedSite(data, '')).toBeUndefined();
});

test("deleting a site deletes only that site's alerts and tasks", () => {
  const data = produce(createAlertedData(), draft => {
    startTask(draft, getSignInTaskRef(SHOP.id), NOW);
    deleteWatchedSite(draft, SHOP.id);
  });

  expect(Object.keys(data.sites)).toEqual(['x']);
  expect(Object.values(data.alerts)).toMatchObject([{siteId: 'x'}]);
  expect(Object.values(data.tasks)).toMatchObject([{refId: 'Twitter:x'}]);
  expect(data.breaches).toHaveProperty('ExampleShop');
});

test('finishing the task marks its alert read and sorts the site last', () => {
  const data = produce(createAlertedData(), draft =>
    setTaskDone(draft, SHOP_TASK_ID, true, NOW),
  );

  expect(getSiteSummaries(data, 'current')).toMatchObject([
    {site: {id: 'x'}, status: 'newBreach'},
    {site: {id: SHOP.id}, status: 'fixed'},
  ]);
});

test('an alert keeps its status after the breach is retired', () => {
  const data = produce(createAlertedData(), draft => {
    draft.breaches.ExampleShop = createBreach({isRetired: true});
  });

  expect(getSiteSummaries(data, 'current')[0]).toMatchObject({
    site: {id: SHOP.id},
    status: 'newBreach',
  });
});

test.each<[string, Partial<AppData['catalogue']>, string]>([
  ['47 hours old', {fetchedAt: '2027-01-08T13:00:00Z'}, 'noKnownBreach'],
  ['49 hours old', {fetchedAt: '2027-01-08T11:00:00Z'}, 'stale'],
  ['stale on the server', {refreshedAt: '2027-01-01T00:00:00Z'}, 'stale'],
  ['of an unparsable age', {refreshedAt: 'unknown'}, 'stale'],
  ['never fetched', {fetchedAt: undefined}, 'missing'],
  ['sample data', {isSample: true}, 'sample'],
  ['incomplete', {isComplete: false}, 'incomplete'],
  ['missing a record', {breachCount: 1}, 'incomplete'],
])('the status with a catalogue that is %s', (_name, fields, status) => {
  const data = {
    ...addSites(createEmptyData(), SHOP),
    catalogue: {isComplete: true, fetchedAt: NOW.toISOString(), ...fields},
  };

  expect(getSiteSummaries(data, getCatalogueState(data, NOW))).toMatchObject([
    {status},
  ]);
});
