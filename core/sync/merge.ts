import {BUREAUS, FREEZE_STATES, TASK_STATES} from '../records';
import type {CreditFreeze, Finding} from '../records';
import type {SyncedTask, SyncState} from './syncState';

/** Last writer wins. On equal timestamps, the record with the smaller tie key wins. */
function selectLatest<Item extends {updatedAt: string}>(
  first: Item,
  second: Item | undefined,
  getTieKey: (item: Item) => string,
): Item {
  if (!second) {
    return first;
  }
  const differenceMs =
    Date.parse(first.updatedAt) - Date.parse(second.updatedAt);
  if (differenceMs !== 0) {
    return differenceMs > 0 ? first : second;
  }
  return getTieKey(first) <= getTieKey(second) ? first : second;
}

// Each tie key sorts the less protected state first, so a tie never hides a problem.

function getFindingTieKey(finding: Finding): string {
  return String(Number(finding.fixed));
}

function getTaskTieKey(task: SyncedTask): string {
  return String(TASK_STATES.indexOf(task.state));
}

function getFreezeTieKey(freeze: CreditFreeze): string {
  return [
    Number(freeze.state === 'frozen'),
    FREEZE_STATES.indexOf(freeze.state),
    freeze.frozenAt,
    freeze.liftUntil,
  ].join();
}

function mergeFindings(phone: Finding[], desktop: Finding[]): Finding[] {
  const phoneFindings = new Map(phone.map(finding => [finding.id, finding]));
  return desktop.map(finding => {
    const {fixed, updatedAt} = selectLatest(
      finding,
      phoneFindings.get(finding.id),
      getFindingTieKey,
    );
    return {...finding, fixed, updatedAt};
  });
}

function mergeTasks(phone: SyncedTask[], desktop: SyncedTask[]): SyncedTask[] {
  const desktopTasks = new Map(desktop.map(task => [task.id, task]));
  return phone.map(task => {
    const {state, updatedAt} = selectLatest(
      task,
      desktopTasks.get(task.id),
      getTaskTieKey,
    );
    return {...task, state, updatedAt};
  });
}

function mergeFreezes(
  phone: CreditFreeze[],
  desktop: CreditFreeze[],
): CreditFreeze[] {
  return BUREAUS.flatMap(bureau => {
    const [first, second] = [...phone, ...desktop].filter(
      freeze => freeze.bureau === bureau,
    );
    return first ? [selectLatest(first, second, getFreezeTieKey)] : [];
  });
}

/**
 * Both devices compute the same result from the same two states. The desktop
 * owns which findings exist, their counts and the scan summary; the phone owns
 * which tasks exist and the plan. `fixed`, task states and freezes are
 * last-writer-wins.
 */
export function mergeSyncStates({
  phone,
  desktop,
}: {
  phone: SyncState;
  desktop: SyncState;
}): SyncState {
  return {
    findings: mergeFindings(phone.findings, desktop.findings),
    omittedFindingCount: desktop.omittedFindingCount,
    lastScan: desktop.lastScan,
    freezes: mergeFreezes(phone.freezes, desktop.freezes),
    tasks: mergeTasks(phone.tasks, desktop.tasks),
    planName: phone.planName,
  };
}
