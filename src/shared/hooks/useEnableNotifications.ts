import {enableNotifications} from '../../store/actions/notificationActions';
import {useAsyncAction} from './useAsyncAction';
import {useRuntime} from './useRuntime';

/** The system shows its prompt only once, so after an earlier refusal this opens its settings. */
export function useEnableNotifications(): () => void {
  const runtime = useRuntime();
  return useAsyncAction(async () => {
    const wasRequested =
      runtime.store.getData().preferences.notificationsRequested;
    const isAllowed = await enableNotifications(runtime);
    if (!isAllowed && wasRequested) {
      await runtime.services.notifications.openSystemSettings();
    }
  }).run;
}
