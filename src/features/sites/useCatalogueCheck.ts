import {useEffect} from 'react';
import {useStore} from 'zustand';
import type {RequestFailure} from '../../services/requestFailure';
import {useRuntime} from '../../shared/hooks/useRuntime';
import {watchSites} from '../../store/actions/watchActions';
import type {Runtime} from '../../store/runtime';
import {getWatchProgressStore} from '../../store/watchProgress';

type CatalogueCheck = {
  isPending: boolean;
  failure: RequestFailure | undefined;
  start: () => void;
};

/** Does nothing while a check is pending. */
function startCheck(runtime: Runtime): void {
  if (getWatchProgressStore(runtime).getState().pendingCheckCount === 0) {
    watchSites(runtime).catch(() => {
      // `UnsavedChangesBanner` reports a failed write, and an alert shows without its notification.
    });
  }
}

/** Reports the latest check, whichever part of the app started it. */
export function useCatalogueCheck(): CatalogueCheck {
  const runtime = useRuntime();
  const {pendingCheckCount, failure} = useStore(getWatchProgressStore(runtime));
  return {
    isPending: pendingCheckCount > 0,
    failure,
    start: () => startCheck(runtime),
  };
}

/** Starts a check on mount when no catalogue is cached, as after "Delete all data". */
export function useInitialCatalogueCheck(): void {
  const runtime = useRuntime();
  useEffect(() => {
    if (runtime.store.getData().catalogue.fetchedAt === undefined) {
      startCheck(runtime);
    }
  }, [runtime]);
}
