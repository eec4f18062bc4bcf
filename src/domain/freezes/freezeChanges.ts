import type {Bureau, CreditFreeze} from '../../../core/records';
import type {AppData} from '../appData';
import {toDay} from '../dates';
import {getEditTimestamp} from '../findings/editTimestamp';
import {addTask, setTaskCompletion} from '../tasks/taskRecord';
import {createFreezeTaskContent, getFreezeTaskRef} from './freezeTask';
import {getLiftDayProblem} from './liftDay';

/** Whether the bureau holds a freeze, in force or lifted. */
export function hasFreeze(data: AppData, bureau: Bureau): boolean {
  return (data.freezes[bureau]?.state ?? 'notFrozen') !== 'notFrozen';
}

/** The task is done for as long as the bureau holds a freeze, so a lift does not reopen it. */
function writeFreeze(
  draft: AppData,
  freeze: Omit<CreditFreeze, 'updatedAt'>,
  now: Date,
): void {
  const {bureau} = freeze;
  const ref = getFreezeTaskRef(bureau);
  draft.freezes[bureau] = {
    ...freeze,
    updatedAt: getEditTimestamp(draft, now, draft.freezes[bureau]?.updatedAt),
  };
  addTask(draft, ref, createFreezeTaskContent(bureau), now);
  setTaskCompletion(draft, ref, hasFreeze(draft, bureau), now);
}

/** Also ends a lift early. An existing freeze keeps its `frozenAt`. */
export function markFrozen(draft: AppData, bureau: Bureau, now: Date): void {
  const existingFrozenAt = hasFreeze(draft, bureau)
    ? draft.freezes[bureau]?.frozenAt
    : undefined;
  writeFreeze(
    draft,
    {bureau, state: 'frozen', frozenAt: existingFrozenAt ?? toDay(now)},
    now,
  );
}

/** Keeps a record, so that the change wins over the companion's copy. */
export function markNotFrozen(draft: AppData, bureau: Bureau, now: Date): void {
  writeFreeze(draft, {bureau, state: 'notFrozen'}, now);
}

/** Starts a lift or changes its last day. Does nothing without a freeze or with a refused `liftUntil`. */
export function liftFreeze(
  draft: AppData,
  bureau: Bureau,
  liftUntil: string,
  now: Date,
): void {
  if (!hasFreeze(draft, bureau) || getLiftDayProblem(liftUntil, now)) {
    return;
  }
  const frozenAt = draft.freezes[bureau]?.frozenAt;
  writeFreeze(draft, {bureau, state: 'lifted', frozenAt, liftUntil}, now);
}
