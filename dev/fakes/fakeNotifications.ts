import type {
  LocalNotification,
  Notifications,
  NotificationTarget,
} from '../../src/services/device';

export type FakeNotifications = Notifications & {
  /** The answer that the user gives to the system's permission prompt. */
  grantsPermission: boolean;
  displayed: LocalNotification[];
  scheduled: Map<string, {notification: LocalNotification; date: Date}>;
  /** A press before the app subscribes is a cold start. */
  press(target: NotificationTarget): void;
};

export function createFakeNotifications(): FakeNotifications {
  let listener: ((target: NotificationTarget) => void) | undefined;
  let pendingTarget: NotificationTarget | undefined;
  const fake: FakeNotifications = {
    grantsPermission: true,
    displayed: [],
    scheduled: new Map(),
    requestPermission: () => Promise.resolve(fake.grantsPermission),
    hasPermission: () => Promise.resolve(fake.grantsPermission),
    openSystemSettings: () => Promise.resolve(),
    display(notification) {
      fake.displayed.push(notification);
      return Promise.resolve();
    },
    schedule(notification, date) {
      fake.scheduled.set(notification.id, {notification, date});
      return Promise.resolve();
    },
    getScheduledIds: () => Promise.resolve([...fake.scheduled.keys()]),
    cancel(id) {
      fake.displayed = fake.displayed.filter(other => other.id !== id);
      fake.scheduled.delete(id);
      return Promise.resolve();
    },
    cancelAll() {
      fake.displayed = [];
      fake.scheduled.clear();
      return Promise.resolve();
    },
    press(target) {
      if (listener) {
        listener(target);
      } else {
        pendingTarget = target;
      }
    },
    subscribeToPresses(newListener) {
      listener = newListener;
      if (pendingTarget) {
        listener(pendingTarget);
        pendingTarget = undefined;
      }
      return () => {
        listener = undefined;
      };
    },
  };
  return fake;
}
