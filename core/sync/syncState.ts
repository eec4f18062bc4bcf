import type {CreditFreeze, Finding, TaskArea, TaskState} from '../records';

export const MAX_SYNCED_FINDING_COUNT = 5000;

/** A task without its title and steps, which name sites. */
export type SyncedTask = {
  id: string;
  area: TaskArea;
  state: TaskState;
  updatedAt: string;
};

export type ScanSummary = {
  scannedAt: string;
  loginCount: number;
  /** Above zero, the scan was partial and must not be shown as clean. */
  uncheckedCount: number;
  /** True when the scan used sample breach data; it must not be shown as clean. */
  isSample: boolean;
};

export type SyncState = {
  findings: Finding[];
  /** Open findings that exist on the desktop but are not in `findings`. */
  omittedFindingCount: number;
  /** Null until the desktop has shared a scan. */
  lastScan: ScanSummary | null;
  freezes: CreditFreeze[];
  tasks: SyncedTask[];
  /** For display only. Null until the phone has sent it. */
  planName: string | null;
};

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
 * Returns the form of `state` that travels: sorted, capped at the worst
 * `MAX_SYNCED_FINDING_COUNT` findings, and copied field by field, so that a
 * local field such as a username or a task title cannot leave the device.
 */
export function normalizeSyncState(state: SyncState): SyncState {
  const findings = [...state.findings].sort(compareFindings);
  const omittedFindings = findings
    .slice(MAX_SYNCED_FINDING_COUNT)
    .filter(finding => !finding.fixed);
  return {
    findings: findings.slice(0, MAX_SYNCED_FINDING_COUNT).map(finding => ({
      id: finding.id,
      domain: finding.domain,
      kind: finding.kind,
      reuseCount: finding.reuseCount,
      breachCount: finding.breachCount,
      reuseGroupId: finding.reuseGroupId,
      fixed: finding.fixed,
      updatedAt: finding.updatedAt,
    })),
    omittedFindingCount: state.omittedFindingCount + omittedFindings.length,
    lastScan: state.lastScan && {
      scannedAt: state.lastScan.scannedAt,
      loginCount: state.lastScan.loginCount,
      uncheckedCount: state.lastScan.uncheckedCount,
      isSample: state.lastScan.isSample,
    },
    freezes: state.freezes
      .map(freeze => ({
        bureau: freeze.bureau,
        state: freeze.state,
        frozenAt: freeze.frozenAt,
        liftUntil: freeze.liftUntil,
        updatedAt: freeze.updatedAt,
      }))
      .sort((first, second) => compareText(first.bureau, second.bureau)),
    tasks: state.tasks
      .map(task => ({
        id: task.id,
        area: task.area,
        state: task.state,
        updatedAt: task.updatedAt,
      }))
      .sort((first, second) => compareText(first.id, second.id)),
    planName: state.planName,
  };
}
