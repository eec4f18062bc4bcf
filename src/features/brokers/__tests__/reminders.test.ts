import {createTestPhone} from '../../../__tests__/support/testPhone';
import type {AppData} from '../../../domain/appData';
import {setBrokerStatus} from '../../../domain/brokers/brokerStatus';
import type {LocalNotification} from '../../../services/device';
import {observeBrokerReminders} from '../../../store/actions/brokerReminders';

async function createPhoneWithRequest() {
  const phone = createTestPhone();
  await phone.seed((draft, now) => {
    draft.preferences.notificationsAllowed = true;
    setBrokerStatus(draft, 'spokeo', 'requested', now);
  });
  return phone;
}

async function startObserver(phone: ReturnType<typeof createTestPhone>) {
  const runtime = await phone.startRuntime();
  observeBrokerReminders(runtime);
  await jest.advanceTimersByTimeAsync(0);
  return {
    async update(edit: (draft: AppData, now: Date) => void) {
      runtime.store.update(edit);
      await jest.advanceTimersByTimeAsync(0);
    },
  };
}

test('a request has one reminder on recheckAt, also after a relaunch', async () => {
  const phone = await createPhoneWithRequest();

  await startObserver(phone);
  await startObserver(phone);

  expect([...phone.services.notifications.scheduled.values()]).toMatchObject([
    {
      notification: {target: {kind: 'broker', id: 'spokeo'}},
      date: new Date(2027, 1, 24, 10),
    },
  ]);
});

test('leaving "requested" cancels the reminder', async () => {
  const phone = await createPhoneWithRequest();
  const {update} = await startObserver(phone);

  await update((draft, now) =>
    setBrokerStatus(draft, 'spokeo', 'removed', now),
  );

  expect(phone.services.notifications.scheduled.size).toBe(0);
});

test('the reminder follows notificationsAllowed', async () => {
  const phone = await createPhoneWithRequest();
  const {update} = await startObserver(phone);

  await update(({preferences}) => (preferences.notificationsAllowed = false));
  expect(phone.services.notifications.scheduled.size).toBe(0);

  await update(({preferences}) => (preferences.notificationsAllowed = true));
  expect(phone.services.notifications.scheduled.size).toBe(1);
});

test('an overdue reminder is not scheduled in the past', async () => {
  const phone = await createPhoneWithRequest();
  phone.services.clock.offsetDayCount = 46;

  await startObserver(phone);

  expect(phone.services.notifications.scheduled.size).toBe(0);
});

test('a failed schedule is retried on the next store change', async () => {
  const phone = await createPhoneWithRequest();
  jest
    .spyOn(phone.services.notifications, 'schedule')
    .mockRejectedValueOnce(new Error('Scheduler unavailable'));
  const {update} = await startObserver(phone);
  expect(phone.services.notifications.scheduled.size).toBe(0);

  await update(({preferences}) => (preferences.theme = 'dark'));

  expect(phone.services.notifications.scheduled.size).toBe(1);
});

test('a notification of another feature stays scheduled', async () => {
  const phone = createTestPhone();
  const notification: LocalNotification = {
    id: 'other',
    title: 'Other',
    body: '',
    target: {kind: 'task', id: 'task'},
  };
  await phone.services.notifications.schedule(notification, new Date());

  await startObserver(phone);

  expect(await phone.services.notifications.getScheduledIds()).toEqual([
    'other',
  ]);
});
