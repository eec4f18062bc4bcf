import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import {Linking} from 'react-native';
import * as v from 'valibot';
import {BRAND_COLORS} from '../../core/palette';
import type {
  LocalNotification,
  Notifications,
  NotificationTarget,
} from '../services/device';

const CHANNELS = {
  task: {
    id: 'breach-alerts',
    name: 'Breach alerts',
    importance: AndroidImportance.HIGH,
  },
  broker: {
    id: 'reminders',
    name: 'Reminders',
    importance: AndroidImportance.DEFAULT,
  },
};

const targetSchema = v.object({
  kind: v.picklist(['task', 'broker']),
  id: v.string(),
});

function isAuthorized({authorizationStatus}: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function createNotification({
  id,
  title,
  body,
  target,
}: LocalNotification): Promise<Notification> {
  const channelId = await notifee.createChannel(CHANNELS[target.kind]);
  return {
    id,
    title,
    body,
    data: target,
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: BRAND_COLORS.gradientStart,
      // Without a press action, Android does not open the app.
      pressAction: {id: 'default'},
    },
  };
}

/** Call this while the entry module loads, as notifee requires for its background handler. */
export function createNotifications(): Notifications {
  let listener: ((target: NotificationTarget) => void) | undefined;
  let pendingTarget: NotificationTarget | undefined;

  function reportPress(notification: Notification | undefined): void {
    const target = notification?.data;
    if (!v.is(targetSchema, target)) {
      return;
    }
    if (listener) {
      listener(target);
    } else {
      pendingTarget = target;
    }
  }

  function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
    return Promise.resolve();
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(event => void handleEvent(event));

  return {
    requestPermission: async () =>
      isAuthorized(await notifee.requestPermission()),
    hasPermission: async () =>
      isAuthorized(await notifee.getNotificationSettings()),
    openSystemSettings: () => Linking.openSettings(),
    async display(notification) {
      await notifee.displayNotification(await createNotification(notification));
    },
    async schedule(notification, date) {
      await notifee.createTriggerNotification(
        await createNotification(notification),
        {type: TriggerType.TIMESTAMP, timestamp: date.getTime()},
      );
    },
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancel: id => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),
    subscribeToPresses(newListener) {
      listener = newListener;
      if (pendingTarget) {
        listener(pendingTarget);
        pendingTarget = undefined;
      } else {
        // Android reports the press that launched the app only on request.
        void notifee
          .getInitialNotification()
          .then(initial => reportPress(initial?.notification));
      }
      return () => {
        listener = undefined;
      };
    },
  };
}
