import {
  BUREAUS,
  getEffectiveFreezeState,
  type TaskArea,
} from '../../../core/records';
import type {AppData} from '../appData';
import {createBreachFix} from '../breachFix';
import {getEmailTaskRef} from '../email/emailTaskRules';
import {TASK_PRIORITIES, type TaskPriority} from '../records';
import {getAccountSummaries} from '../sign-in/signInAccounts';
import type {TaskRef} from '../tasks/taskRecord';
import {getScoreGain, type ScoredData} from './score';

/** A task, or a problem that has no task yet. */
export type FixItem = TaskRef & {
  priority: TaskPriority;
  isDone: boolean;
  hasTask: boolean;
};

export type FixItemSources = ScoredData &
  Pick<AppData, 'emailChecks' | 'breaches'>;

/** Breaks ties within one priority. */
const AREA_ORDER: TaskArea[] = [
  'scam',
  'site',
  'email',
  'password',
  'freeze',
  'mfa',
  'broker',
];

export function getFixItemKey({area, refId}: TaskRef): string {
  return `${area}:${refId}`;
}

function createItem(
  ref: TaskRef,
  priority: TaskPriority,
  isDone: boolean,
): FixItem {
  return {area: ref.area, refId: ref.refId, priority, isDone, hasTask: false};
}

function getRecordItems(data: FixItemSources, today: string): FixItem[] {
  return [
    ...Object.values(data.emailChecks).flatMap(({email, breachIds}) =>
      breachIds.flatMap(breachId => {
        const breach = data.breaches[breachId];
        return breach
          ? createItem(
              getEmailTaskRef(email, breachId),
              createBreachFix(breach).priority,
              false,
            )
          : [];
      }),
    ),
    ...Object.values(data.findings)
      .sort((a, b) => b.breachCount - a.breachCount)
      .map(({id, fixed}) =>
        createItem({area: 'password', refId: id}, 'password', fixed),
      ),
    ...BUREAUS.map(bureau =>
      createItem(
        {area: 'freeze', refId: bureau},
        'routine',
        getEffectiveFreezeState(data.freezes[bureau], today) === 'frozen',
      ),
    ),
    ...getAccountSummaries(data.sites)
      .filter(account => !account.isProtected)
      .map(({site}) =>
        createItem({area: 'mfa', refId: site.id}, 'routine', false),
      ),
    ...Object.values(data.brokerRecords)
      .filter(({status}) => status === 'listed')
      .map(({brokerKey}) =>
        createItem({area: 'broker', refId: brokerKey}, 'routine', false),
      ),
  ];
}

function getRank({priority, area}: FixItem): number {
  return (
    TASK_PRIORITIES.indexOf(priority) * AREA_ORDER.length +
    AREA_ORDER.indexOf(area)
  );
}

/** Returns every fix, most pressing first. */
export function getFixItems(data: FixItemSources, today: string): FixItem[] {
  const itemsByKey = new Map(
    getRecordItems(data, today).map(item => [getFixItemKey(item), item]),
  );
  for (const task of Object.values(data.tasks)) {
    const key = getFixItemKey(task);
    // The record decides when there is one: a lifted freeze costs points although its task is done.
    const recordItem = task.area === 'email' ? undefined : itemsByKey.get(key);
    itemsByKey.set(key, {
      area: task.area,
      refId: task.refId,
      priority: task.priority,
      isDone: recordItem?.isDone ?? task.state === 'done',
      hasTask: true,
    });
  }
  return [...itemsByKey.values()].sort((a, b) => getRank(a) - getRank(b));
}

/** A found breach costs no points until its task exists, so fixing it gains none overall. */
export function isUnstartedBreach(item: FixItem): boolean {
  return item.area === 'email' && !item.hasTask;
}

export function getItemGain(item: FixItem, penalty: number): number {
  return item.isDone || isUnstartedBreach(item)
    ? 0
    : getScoreGain(item.area, penalty);
}
