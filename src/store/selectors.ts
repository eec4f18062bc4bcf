import {createSelectorCreator, lruMemoize} from 'reselect';
import type {TaskArea} from '../../core/records';
import type {AppData} from '../domain/appData';
import {toDay} from '../domain/dates';
import {getFixItems} from '../domain/score/fixItems';
import {countScoreFactors, getPenalty} from '../domain/score/score';
import {getScoreStanding} from '../domain/score/scoreStanding';

/** Keeps only the latest result. A selector's arguments are `(data, now)`. */
export const createSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
});

export function selectToday(_data: AppData, now: Date): string {
  return toDay(now);
}

function haveSameOutcomes(
  left: AppData['tasks'],
  right: AppData['tasks'],
): boolean {
  const leftTasks = Object.values(left);
  return (
    leftTasks.length === Object.keys(right).length &&
    leftTasks.every(
      ({id, priority, state}) =>
        right[id]?.priority === priority &&
        (right[id].state === 'done') === (state === 'done'),
    )
  );
}

/** Keeps the previous collection while only steps change, so that ticking one recomputes no list. */
const getScoredTasks = lruMemoize(
  (tasks: AppData['tasks']) => tasks,
  haveSameOutcomes,
);

const selectScoredData = createSelector(
  [
    (data: AppData) => getScoredTasks(data.tasks),
    (data: AppData) => data.freezes,
    (data: AppData) => data.findings,
    (data: AppData) => data.brokerRecords,
    (data: AppData) => data.sites,
  ],
  (tasks, freezes, findings, brokerRecords, sites) => ({
    tasks,
    freezes,
    findings,
    brokerRecords,
    sites,
  }),
);

export const selectFactorCounts = createSelector(
  [selectScoredData, selectToday],
  countScoreFactors,
);

export const selectPenalty = createSelector([selectFactorCounts], getPenalty);

const selectFixItems = createSelector(
  [
    selectScoredData,
    (data: AppData) => data.emailChecks,
    (data: AppData) => data.breaches,
    selectToday,
  ],
  (scoredData, emailChecks, breaches, today) =>
    getFixItems({...scoredData, emailChecks, breaches}, today),
);

export const selectOpenItems = createSelector([selectFixItems], items =>
  items.filter(item => !item.isDone),
);

export const selectDoneItems = createSelector([selectFixItems], items =>
  items.filter(item => item.isDone),
);

export const selectOpenCounts = createSelector([selectOpenItems], items => {
  const counts: Record<TaskArea, number> = {
    email: 0,
    scam: 0,
    broker: 0,
    freeze: 0,
    mfa: 0,
    site: 0,
    password: 0,
  };
  for (const {area} of items) {
    counts[area] += 1;
  }
  return counts;
});

export const selectStanding = createSelector(
  [
    (data: AppData) => data.emailChecks,
    (data: AppData) => data.breaches,
    (data: AppData) => data.unreadable,
    selectFixItems,
  ],
  (emailChecks, breaches, unreadable, items) =>
    getScoreStanding({emailChecks, breaches, unreadable}, items),
);

/** Newest first. */
export const selectUnreadAlerts = createSelector(
  [(data: AppData) => data.alerts],
  alerts =>
    Object.values(alerts)
      .filter(alert => !alert.read)
      .sort((a, b) => b.createdAt.localeCompare(a.createdAt)),
);

/** Newest first. */
export const selectEmailChecks = createSelector(
  [(data: AppData) => data.emailChecks],
  checks =>
    Object.values(checks).sort((a, b) =>
      b.checkedAt.localeCompare(a.checkedAt),
    ),
);
