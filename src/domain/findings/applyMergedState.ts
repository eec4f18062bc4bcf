import {findingSchema, type Finding} from '../../../core/records';
import type {SyncProgress} from '../../../core/sync/progress';
import type {SyncState} from '../../../core/sync/syncState';
import type {AppData} from '../appData';
import {hasFreeze} from '../freezes/freezeChanges';
import {getFreezeTaskRef} from '../freezes/freezeTask';
import {setTaskCompletion} from '../tasks/taskRecord';
import {setTaskDone} from '../tasks/taskTransitions';
import {createFindingSummary} from './findingFix';
import {updatePairing} from './pairing';

const FINDING_FIELDS = Object.keys(findingSchema.entries) as (keyof Finding)[];

export type Merge = {
  /** The data that was merged, and that the draft was made from. It is cheaper to iterate than the draft. */
  data: AppData;
  mergedState: SyncState;
  progress: SyncProgress;
};

/** An unchanged finding keeps its identity, so it is not written to storage again. */
function getNextFindings(
  {data, mergedState}: Merge,
  now: Date,
): AppData['findings'] {
  const syncedAt = now.toISOString();
  const findings = mergedState.findings.map(finding => {
    const stored = data.findings[finding.id];
    const isUnchanged =
      stored && FINDING_FIELDS.every(field => stored[field] === finding[field]);
    return isUnchanged ? stored : {...finding, syncedAt};
  });
  const hasChanged =
    findings.length !== Object.keys(data.findings).length ||
    findings.some(finding => finding !== data.findings[finding.id]);
  return hasChanged
    ? Object.fromEntries(findings.map(finding => [finding.id, finding]))
    : data.findings;
}

function applyFindings(draft: AppData, merge: Merge, now: Date): void {
  const {data, mergedState} = merge;
  const findings = getNextFindings(merge, now);
  if (findings !== data.findings) {
    draft.findings = findings;
  }
  const passwordTasks = Object.values(data.tasks).filter(
    ({area}) => area === 'password',
  );
  for (const task of passwordTasks) {
    const finding = findings[task.refId];
    if (!finding) {
      delete draft.tasks[task.id];
      continue;
    }
    // The summary also depends on `lastScan` and on the rest of the reuse group.
    const summary = createFindingSummary(
      findings,
      finding,
      mergedState.lastScan,
    );
    if (summary !== task.summary) {
      draft.tasks[task.id] = {...task, summary};
    }
    setTaskCompletion(draft, task, finding.fixed, now);
  }
}

function applyFreezes(
  draft: AppData,
  {data, mergedState}: Merge,
  now: Date,
): void {
  for (const freeze of mergedState.freezes) {
    const {bureau} = freeze;
    if (freeze !== data.freezes[bureau]) {
      draft.freezes[bureau] = freeze;
      setTaskCompletion(
        draft,
        getFreezeTaskRef(bureau),
        hasFreeze(draft, bureau),
        now,
      );
    }
  }
}

function applyTasks(
  draft: AppData,
  {data, mergedState}: Merge,
  now: Date,
): void {
  for (const {id, state, updatedAt} of mergedState.tasks) {
    // An equal timestamp is the companion's copy of this phone's own edit.
    if (updatedAt !== data.tasks[id]?.updatedAt) {
      setTaskDone(draft, id, state === 'done', now);
    }
  }
}

/** Stores the result of a merge, keeping each task in step with its record. */
export function applyMergedState(
  draft: AppData,
  merge: Merge,
  now: Date,
): void {
  const {progress, mergedState} = merge;
  // Set first, so that the task edits below are later than everything received.
  draft.sync.latestReceivedAt = progress.latestReceivedTimestamp ?? undefined;
  updatePairing(draft, {
    progress,
    lastScan: mergedState.lastScan,
    omittedFindingCount: mergedState.omittedFindingCount,
    hasDiscardedMessage: false,
  });
  applyFindings(draft, merge, now);
  applyFreezes(draft, merge, now);
  applyTasks(draft, merge, now);
}
