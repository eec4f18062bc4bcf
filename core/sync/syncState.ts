import * as v from 'valibot';
import {
  BUREAUS,
  countSchema,
  creditFreezeSchema,
  findingSchema,
  TASK_AREAS,
  TASK_STATES,
  timestampSchema,
} from '../records';
import type {Finding} from '../records';

export const MAX_SYNCED_FINDING_COUNT = 5000;

/** A task without its title and steps, which name sites. */
export const syncedTaskSchema = v.object({
  id: v.string(),
  area: v.picklist(TASK_AREAS),
  state: v.picklist(TASK_STATES),
  updatedAt: timestampSchema,
});
export type SyncedTask = v.InferOutput<typeof syncedTaskSchema>;

export const scanSummarySchema = v.object({
  scannedAt: timestampSchema,
  loginCount: countSchema,
  /** Above zero, the scan was partial and must not be shown as clean. */
  uncheckedCount: countSchema,
  /** True when the scan used sample breach data; it must not be shown as clean. */
  isSample: v.boolean(),
});
export type ScanSummary = v.InferOutput<typeof scanSummarySchema>;

export const syncStateSchema = v.object({
  findings: v.pipe(
    v.array(findingSchema),
    v.maxLength(MAX_SYNCED_FINDING_COUNT),
  ),
  /** Open findings that exist on the desktop but are not in `findings`. */
  omittedFindingCount: countSchema,
  /** Null until the desktop has shared a scan. */
  lastScan: v.nullable(scanSummarySchema),
  freezes: v.pipe(v.array(creditFreezeSchema), v.maxLength(BUREAUS.length)),
  tasks: v.array(syncedTaskSchema),
  /** For display only. Null until the phone has sent it. */
  planName: v.nullable(v.string()),
});
export type SyncState = v.InferOutput<typeof syncStateSchema>;

export const EMPTY_SYNC_STATE: SyncState = {
  findings: [],
  omittedFindingCount: 0,
  lastScan: null,
  freezes: [],
  tasks: [],
  planName: null,
};

function compareText(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

/** Orders findings worst first: open, then breached, then by breach and reuse counts. */
export function compareFindings(first: Finding, second: Finding): number {
  return (
    Number(first.fixed) - Number(second.fixed) ||
    Number(second.kind === 'breached') - Number(first.kind === 'breached') ||
    second.breachCount - first.breachCount ||
    second.reuseCount - first.reuseCount ||
    compareText(first.domain, second.domain) ||
    compareText(first.id, second.id)
  );
}

/**
 * Returns the form of `state` that travels: sorted, and capped at the worst
 * `MAX_SYNCED_FINDING_COUNT` findings. Parsing drops every field that the schema
 * does not name, so a username or a task title cannot leave the device.
 */
export function normalizeSyncState(state: SyncState): SyncState {
  const findings = [...state.findings].sort(compareFindings);
  const omittedFindings = findings
    .slice(MAX_SYNCED_FINDING_COUNT)
    .filter(finding => !finding.fixed);
  return v.parse(syncStateSchema, {
    ...state,
    findings: findings.slice(0, MAX_SYNCED_FINDING_COUNT),
    omittedFindingCount: state.omittedFindingCount + omittedFindings.length,
    freezes: [...state.freezes].sort((first, second) =>
      compareText(first.bureau, second.bureau),
    ),
    tasks: [...state.tasks].sort((first, second) =>
      compareText(first.id, second.id),
    ),
  });
}
