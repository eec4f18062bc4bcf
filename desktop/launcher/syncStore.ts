import type {SyncStore} from '../../core/sync/exchange';
import {INITIAL_SYNC_PROGRESS} from '../../core/sync/progress';
import {EMPTY_SYNC_STATE} from '../../core/sync/syncState';
import type {SyncState} from '../../core/sync/syncState';
import {updatePairing} from './companionData';
import type {CompanionData} from './companionData';
import type {DataStore} from './dataStore';

function toSyncState({findings, lastScan, pairing}: CompanionData): SyncState {
  if (!pairing) {
    return EMPTY_SYNC_STATE;
  }
  const {freezes, tasks, planName, isSharingFindings} = pairing;
  return {
    ...EMPTY_SYNC_STATE,
    ...(isSharingFindings && {findings, lastScan}),
    freezes,
    tasks,
    planName,
  };
}

function applySyncState(data: CompanionData, state: SyncState): CompanionData {
  const {freezes, tasks, planName} = state;
  const mergedFindings = new Map(
    state.findings.map(finding => [finding.id, finding]),
  );
  return {
    ...updatePairing(data, {freezes, tasks, planName}),
    findings: data.findings.map(finding => ({
      ...finding,
      ...mergedFindings.get(finding.id),
    })),
  };
}

/** Presents the data file to the exchange routine. */
export function createSyncStore(
  dataStore: DataStore,
  erasePairing: () => Promise<void>,
): SyncStore {
  return {
    getState: () => toSyncState(dataStore.getData()),
    getProgress: () =>
      dataStore.getData().pairing?.progress ?? INITIAL_SYNC_PROGRESS,
    saveMergedState: (mergeInto, progress) =>
      dataStore.updateData(data =>
        updatePairing(applySyncState(data, mergeInto(toSyncState(data))), {
          progress,
        }),
      ),
    saveProgress: progress =>
      dataStore.updateData(data => updatePairing(data, {progress})),
    erasePairing,
  };
}
