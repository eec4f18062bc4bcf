import type {SyncState} from '../../../core/sync/syncState';
import type {AppData} from '../appData';
import {TIER_NAMES} from '../plans/planLimits';
import {resolveEntitlement} from '../plans/resolveEntitlement';

export function toSyncState(data: AppData, now: Date): SyncState {
  return {
    findings: Object.values(data.findings),
    omittedFindingCount: data.sync.pairing?.omittedFindingCount ?? 0,
    lastScan: data.sync.pairing?.lastScan ?? null,
    freezes: Object.values(data.freezes),
    tasks: Object.values(data.tasks).map(({id, area, state, updatedAt}) => ({
      id,
      area,
      state,
      updatedAt,
    })),
    planName: TIER_NAMES[resolveEntitlement(data.plan, now).tier],
  };
}

/** Compares by reference the parts of `toSyncState` that the phone edits. */
export function hasSyncedChange(previous: AppData, next: AppData): boolean {
  return (
    previous.findings !== next.findings ||
    previous.freezes !== next.freezes ||
    previous.tasks !== next.tasks ||
    previous.plan !== next.plan
  );
}
