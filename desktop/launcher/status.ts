import {TASK_AREAS} from '../../core/records';
import type {SyncedTask} from '../../core/sync/syncState';
import type {CompanionStatus, TaskCount} from '../launcherApi';
import type {DataStore} from './dataStore';
import type {PhoneSync} from './phoneSync';

function countTasks(tasks: SyncedTask[]): TaskCount[] {
  return TASK_AREAS.map(area => {
    const areaTasks = tasks.filter(task => task.area === area);
    const doneCount = areaTasks.filter(task => task.state === 'done').length;
    return {area, openCount: areaTasks.length - doneCount, doneCount};
  });
}

export function getStatus(
  dataStore: DataStore,
  phoneSync: PhoneSync,
): Omit<CompanionStatus, 'rangeUrl' | 'isSample'> {
  const {idKey, lastScan, pairing} = dataStore.getData();
  return {
    idKey,
    lastScan,
    findingsRevision: dataStore.getFindingsRevision(),
    unreadableDataPath: dataStore.unreadableDataPath,
    wasUnpairedByPhone: phoneSync.wasUnpairedByPhone,
    pairing: pairing && {
      isSharingFindings: pairing.isSharingFindings,
      lastReceivedAt: pairing.progress.lastReceivedAt,
      lastSyncedAt: phoneSync.lastSyncedAt,
      problem: phoneSync.problem,
      planName: pairing.planName,
      freezes: pairing.freezes,
      taskCounts: countTasks(pairing.tasks),
    },
  };
}
