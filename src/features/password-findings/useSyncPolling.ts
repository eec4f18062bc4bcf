import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useAppData} from '../../shared/hooks/useAppData';
import {useRuntime} from '../../shared/hooks/useRuntime';
import {syncWithDesktop} from '../../store/actions/syncActions';

export const POLL_INTERVAL_MS = 4000;

/** Syncs when the screen gains focus, then polls until the companion's first scan arrives. */
export function useSyncPolling(): void {
  const runtime = useRuntime();
  const isFocused = useIsFocused();
  const isAwaitingScan = useAppData(
    data => data.sync.pairing?.lastScan === null,
  );
  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    const startSync = (): void => void syncWithDesktop(runtime);
    startSync();
    const timer = isAwaitingScan
      ? setInterval(startSync, POLL_INTERVAL_MS)
      : undefined;
    return () => clearInterval(timer);
  }, [runtime, isFocused, isAwaitingScan]);
}
