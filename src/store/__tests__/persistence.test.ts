import {
  addSampleCheck,
  startSampleTask,
} from '../../__tests__/support/breachFixtures';
import {createTestPhone} from '../../__tests__/support/testPhone';
import {deleteEmailCheck} from '../../domain/email/emailChecks';
import {loadData} from '../persistence/loadData';

async function createUsedPhone() {
  const phone = createTestPhone();
  await phone.seed((draft, now) => {
    addSampleCheck(draft, now);
    startSampleTask(draft, now);
  });
  return phone;
}

test('a new process reads back what was stored', async () => {
  const phone = await createUsedPhone();
  const {store} = await phone.startRuntime();
  store.update((draft, now) => startSampleTask(draft, now, 'Trailmap'));
  await store.flush();

  const relaunched = await phone.startRuntime();

  expect(relaunched.store.getData()).toEqual(store.getData());
});

test('the records of one update are written in one batch', async () => {
  const phone = createTestPhone();
  const {store} = await phone.startRuntime();
  await store.flush();
  const setMany = jest.spyOn(phone.services.storage, 'setMany');

  store.update((draft, now) => addSampleCheck(draft, now, 1));
  await store.flush();

  expect(
    setMany.mock.calls.map(([batch]) => Object.keys(batch).sort()),
  ).toEqual([['breaches/ExampleShop', 'emailChecks/check-1', 'usage']]);
});

test('a process killed between the write and the key removal leaves the whole deletion applied', async () => {
  const phone = await createUsedPhone();
  const {store} = await phone.startRuntime();
  jest
    .spyOn(phone.services.storage, 'removeMany')
    .mockRejectedValueOnce(new Error('Killed'));
  store.update(draft => deleteEmailCheck(draft, 'check-1'));
  await jest.advanceTimersByTimeAsync(0);

  const {emailChecks, tasks, unreadable} = (
    await phone.startRuntime()
  ).store.getData();

  expect({emailChecks, tasks, unreadable}).toEqual({
    emailChecks: {},
    tasks: {},
    unreadable: {count: 0},
  });
});

test('the changes of a failed write are stored by the next one', async () => {
  const phone = await createUsedPhone();
  const {store} = await phone.startRuntime();
  jest
    .spyOn(phone.services.storage, 'setMany')
    .mockRejectedValueOnce(new Error('Disk full'));
  store.update((draft, now) => startSampleTask(draft, now, 'Trailmap'));
  await jest.advanceTimersByTimeAsync(0);

  store.update((draft, now) => startSampleTask(draft, now, 'RecipeClub'));
  await store.flush();

  expect(
    Object.keys((await phone.startRuntime()).store.getData().tasks),
  ).toHaveLength(3);
});

test.each([
  ['truncated JSON', '{"id":"check-1","em'],
  ['a record of the wrong shape', '{"id":"check-1"}'],
])('%s is kept aside and counted once', async (_, text) => {
  const phone = await createUsedPhone();
  phone.storedEntries.set('emailChecks/check-1', text);
  await (await phone.startRuntime()).store.flush();

  const {store} = await phone.startRuntime();

  expect(store.getData().unreadable.count).toBe(1);
  expect(
    [...phone.storedEntries].filter(([, value]) => value === text),
  ).toEqual([[expect.stringMatching(/^quarantine\//), text]]);
});

test('erasing personal data also removes values that were kept aside', async () => {
  const phone = await createUsedPhone();
  phone.storedEntries.set('emailChecks/check-1', 'sample@example.test');
  const {store} = await phone.startRuntime();

  await store.erasePersonalData();

  expect([...phone.storedEntries.values()].join()).not.toContain(
    'sample@example.test',
  );
});

test('data of a newer format is left untouched', async () => {
  const phone = await createUsedPhone();
  phone.storedEntries.set('formatVersion', '2');
  const expectedEntries = new Map(phone.storedEntries);

  const {store} = await phone.startRuntime();
  await store.flush();

  expect(store.getState().loadStatus).toBe('newerFormat');
  expect(phone.storedEntries).toEqual(expectedEntries);
});

test('a migration runs before validation and is written with the new version', async () => {
  const phone = await createUsedPhone();
  phone.storedEntries.set('unreadable', '7');
  const wrapCount = entries => ({
    unreadable: `{"count":${entries.unreadable}}`,
  });

  const {data, pendingEntries} = await loadData(
    phone.services.storage,
    new Date(),
    [wrapCount],
  );

  expect(data.unreadable).toEqual({count: 7});
  expect(pendingEntries).toEqual({
    formatVersion: '2',
    unreadable: '{"count":7}',
  });
});
