import {
  addSampleCheck,
  startSampleTask,
} from '../../__tests__/support/breachFixtures';
import {
  createBreach,
  createWatchingPhone,
  serveCatalogue,
  SHOP,
} from '../../__tests__/support/sites';
import {toggleTaskStep} from '../../domain/tasks/taskTransitions';
import {runBackgroundTask} from '../actions/lifecycle';
import {deleteSite} from '../actions/siteActions';
import {getRuntime} from '../runtime';

/** Holds the next call of `method` open. `untilCalled` resolves when that call has begun. */
function pauseNextCall(target: any, method: string) {
  const original = target[method];
  let resume = () => {};
  const untilCalled = new Promise<void>(reportCall => {
    jest.spyOn(target, method).mockImplementationOnce(async (...args) => {
      await new Promise<void>(resolve => {
        resume = resolve;
        reportCall();
      });
      return original(...args);
    });
  });
  return {untilCalled, resume: () => resume()};
}

/** A phone with one open fix, and a new breach of its watched site on the server. */
async function createPhoneWithNewBreach() {
  const phone = await createWatchingPhone();
  let taskId = '';
  await phone.seed((draft, now) => {
    addSampleCheck(draft, now);
    taskId = startSampleTask(draft, now, 'Trailmap');
  });
  serveCatalogue(phone, [createBreach({id: 'NewBreach'})]);
  const readStoredData = async () =>
    (await phone.startRuntime()).store.getData();
  return {...phone, taskId, readStoredData};
}

test.each([
  ['downloads the catalogue', 'breachSource', 'catalogue'],
  ['writes its alert', 'storage', 'setMany'],
  ['shows its notification', 'notifications', 'display'],
] as const)(
  'a step ticked while the background task %s is stored along with the alert',
  async (_, serviceName, method) => {
    const phone = await createPhoneWithNewBreach();
    const runtime = await phone.startRuntime();
    const call = pauseNextCall(phone.services[serviceName], method);
    const backgroundTask = runBackgroundTask(runtime);
    await call.untilCalled;

    runtime.store.update((draft, now) =>
      toggleTaskStep(draft, phone.taskId, 0, now),
    );
    call.resume();
    await backgroundTask;

    const {tasks, alerts} = await phone.readStoredData();
    expect(tasks[phone.taskId].steps[0].done).toBe(true);
    expect(Object.values(alerts)).toContainEqual(
      expect.objectContaining({breachId: 'NewBreach'}),
    );
  },
);

test('a site deleted while the background task writes its alert stays deleted', async () => {
  const phone = await createPhoneWithNewBreach();
  const runtime = await phone.startRuntime();
  const write = pauseNextCall(phone.services.storage, 'setMany');
  const backgroundTask = runBackgroundTask(runtime);
  await write.untilCalled;

  const deletion = deleteSite(runtime, SHOP.id);
  write.resume();
  await Promise.all([backgroundTask, deletion]);

  const {sites, alerts} = await phone.readStoredData();
  expect({sites, alerts}).toEqual({sites: {}, alerts: {}});
  expect(phone.services.notifications.displayed).toEqual([]);
});

test('an app opened while the background task loads the store shares that one read', async () => {
  const phone = await createPhoneWithNewBreach();
  const services = {...phone.services};
  const read = pauseNextCall(services.storage, 'getMany');
  const backgroundTask = runBackgroundTask(getRuntime(services));
  await read.untilCalled;

  const foregroundLoad = getRuntime(services).store.load();
  read.resume();
  await Promise.all([backgroundTask, foregroundLoad]);

  expect(services.storage.getMany).toHaveBeenCalledTimes(1);
});
