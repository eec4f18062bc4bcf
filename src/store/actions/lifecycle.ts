import type {Runtime} from '../runtime';
import {observeBrokerReminders} from './brokerReminders';
import {refreshNotificationPermission} from './notificationActions';
import {refreshEntitlement} from './planActions';
import {observeSyncedChanges, syncWithDesktop} from './syncActions';
import {watchSites} from './watchActions';

/**
 * Runs on foreground, on pull to refresh and in the background task. It never
 * rejects: each part records its own outcome for the screen that shows it.
 */
export async function refreshApp(runtime: Runtime): Promise<void> {
  runtime.store.refreshTime();
  await Promise.allSettled([refreshNotificationPermission(runtime)]);
  await Promise.allSettled([
    watchSites(runtime),
    syncWithDesktop(runtime),
    refreshEntitlement(runtime),
  ]);
  await Promise.allSettled([runtime.store.flush()]);
}

/** Needs no React tree, so it also serves as Android's headless task. */
export async function runBackgroundTask(runtime: Runtime): Promise<void> {
  await runtime.store.load();
  if (runtime.store.getState().loadStatus === 'ready') {
    await refreshApp(runtime);
  }
}

/** Starts the side effects that follow changes to the data. Returns a function that stops them. */
export function startObservers(runtime: Runtime): () => void {
  const stopFunctions = [
    observeBrokerReminders(runtime),
    observeSyncedChanges(runtime),
  ];
  return () => stopFunctions.forEach(stop => stop());
}
