import {useEffect} from 'react';
import {AppState} from 'react-native';
import {
  refreshApp,
  runBackgroundTask,
  startObservers,
} from '../../store/actions/lifecycle';
import {useRuntime} from './useRuntime';

/** Keeps the day, the month and the plan's expiry current while the app stays open. */
const TIME_REFRESH_INTERVAL_MS = 60_000;

/** Runs the work that belongs to no screen. Mount it once, after the store has loaded. */
export function useAppLifecycle(): void {
  const runtime = useRuntime();
  useEffect(() => {
    const stopObservers = startObservers(runtime);
    const timer = setInterval(
      () => runtime.store.refreshTime(),
      TIME_REFRESH_INTERVAL_MS,
    );
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        void refreshApp(runtime);
      }
    });
    void refreshApp(runtime);
    runtime.services.backgroundScheduler
      .scheduleDaily(() => runBackgroundTask(runtime))
      .catch(() => {
        // The system may deny background work; the foreground refresh still runs.
      });
    return () => {
      stopObservers();
      clearInterval(timer);
      subscription.remove();
    };
  }, [runtime]);
}
