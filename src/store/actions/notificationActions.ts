import type {Runtime} from '../runtime';

/** Picks up a permission that the user changed in the system settings. */
export async function refreshNotificationPermission({
  services,
  store,
}: Runtime): Promise<void> {
  const hasPermission = await services.notifications.hasPermission();
  store.update(({preferences}) => {
    preferences.notificationsAllowed =
      preferences.notificationsRequested && hasPermission;
  });
}

/** Resolves to whether notifications are now allowed. A failed request counts as a refusal. */
export async function enableNotifications({
  services,
  store,
}: Runtime): Promise<boolean> {
  const isGranted = await services.notifications
    .requestPermission()
    .catch(() => false);
  store.update(({preferences}) => {
    preferences.notificationsRequested = true;
    preferences.notificationsAllowed = isGranted;
  });
  return isGranted;
}

export function disableNotifications({store}: Runtime): void {
  store.update(({preferences}) => {
    preferences.notificationsRequested = false;
    preferences.notificationsAllowed = false;
  });
}
