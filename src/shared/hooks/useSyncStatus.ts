import {useStore} from 'zustand';
import {getSyncStatusStore, type SyncStatus} from '../../store/syncStatus';
import {useRuntime} from './useRuntime';

export function useSyncStatus(): SyncStatus {
  return useStore(getSyncStatusStore(useRuntime()));
}
