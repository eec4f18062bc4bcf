import {INITIAL_SYNC_PROGRESS} from '../../../core/sync/progress';
import type {AppData} from '../appData';
import type {Pairing} from './syncRecord';

/** `waiting`: a code exists, and no message has arrived from the companion. */
export type PairingState = 'unpaired' | 'waiting' | 'paired';

export function getPairingState({sync}: AppData): PairingState {
  if (!sync.pairing) {
    return 'unpaired';
  }
  return sync.pairing.progress.lastReceivedAt === null ? 'waiting' : 'paired';
}

export function addPairing(draft: AppData, id: string): void {
  draft.sync.wasUnpairedByDesktop = false;
  draft.sync.pairing = {
    id,
    progress: {
      ...INITIAL_SYNC_PROGRESS,
      latestReceivedTimestamp: draft.sync.latestReceivedAt ?? null,
    },
    lastScan: null,
    omittedFindingCount: 0,
    hasDiscardedMessage: false,
  };
}

export function updatePairing(draft: AppData, changes: Partial<Pairing>): void {
  if (draft.sync.pairing) {
    Object.assign(draft.sync.pairing, changes);
  }
}

/**
 * Findings belong to the companion, so they and their tasks go with the
 * pairing and never reach another computer. Freezes stay. `data` is the state
 * that `draft` was made from.
 */
export function removePairing(draft: AppData, data: AppData): void {
  delete draft.sync.pairing;
  draft.findings = {};
  for (const task of Object.values(data.tasks)) {
    if (task.area === 'password') {
      delete draft.tasks[task.id];
    }
  }
}
