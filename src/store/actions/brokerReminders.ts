import type {AppData} from '../../domain/appData';
import {RECHECK_DAY_COUNT} from '../../domain/brokers/brokerStatus';
import {
  getRecheckReminders,
  type RecheckReminder,
} from '../../domain/brokers/recheckReminders';
import type {LocalNotification} from '../../services/device';
import type {Runtime} from '../runtime';
import {createSelector} from '../selectors';

const ID_PREFIX = 'broker-recheck:';

const selectReminders = createSelector(
  [
    (data: AppData) => data.brokerRecords,
    (data: AppData) => data.preferences.notificationsAllowed,
  ],
  (records, isAllowed) => (isAllowed ? getRecheckReminders(records) : []),
);

function getNotificationId({brokerKey}: RecheckReminder): string {
  return ID_PREFIX + brokerKey;
}

function createNotification(reminder: RecheckReminder): LocalNotification {
  return {
    id: getNotificationId(reminder),
    title: `Check ${reminder.brokerName} again`,
    body: `You asked for removal ${RECHECK_DAY_COUNT} days ago. See if your listing is gone.`,
    target: {kind: 'broker', id: reminder.brokerKey},
  };
}

/** `previousReminders` identifies notifications that are already displayed and so no longer scheduled. */
async function reconcileNotifications(
  {services: {notifications, clock}}: Runtime,
  reminders: RecheckReminder[],
  previousReminders: RecheckReminder[],
): Promise<void> {
  const expectedIds = new Set(reminders.map(getNotificationId));
  const existingIds = new Set([
    ...(await notifications.getScheduledIds()),
    ...previousReminders.map(getNotificationId),
  ]);
  for (const id of existingIds) {
    if (id.startsWith(ID_PREFIX) && !expectedIds.has(id)) {
      await notifications.cancel(id);
    }
  }
  // Scheduling an id again replaces it, which follows a change of time zone.
  for (const reminder of reminders) {
    if (reminder.date > clock.getNow()) {
      await notifications.schedule(createNotification(reminder), reminder.date);
    }
  }
}

/** Keeps the re-check notifications equal to the records. Returns a function that stops it. */
export function observeBrokerReminders(runtime: Runtime): () => void {
  let reconciledReminders: RecheckReminder[] | undefined;
  let queue = Promise.resolve();

  async function reconcileIfChanged(): Promise<void> {
    const reminders = selectReminders(runtime.store.getData());
    if (reminders !== reconciledReminders) {
      await reconcileNotifications(
        runtime,
        reminders,
        reconciledReminders ?? [],
      );
      reconciledReminders = reminders;
    }
  }

  function enqueueReconciliation(): void {
    queue = queue.then(reconcileIfChanged).catch(() => {
      // The next store change retries, and a due re-check also shows in the app.
    });
  }

  enqueueReconciliation();
  return runtime.store.subscribe(enqueueReconciliation);
}
