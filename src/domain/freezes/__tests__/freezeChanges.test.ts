import {createEmptyData} from '../../appData';
import {countScoreFactors} from '../../score/score';
import {findTask, getTaskId} from '../../tasks/taskRecord';
import {setTaskDone, startTask} from '../../tasks/taskTransitions';
import {liftFreeze, markFrozen, markNotFrozen} from '../freezeChanges';
import {getFreezeTaskRef} from '../freezeTask';

const FREEZE_TIME = new Date(2027, 0, 4, 12);
const NOW = new Date(2027, 0, 10, 12);
const TASK_REF = getFreezeTaskRef('equifax');

function createFrozenData() {
  const data = createEmptyData();
  markFrozen(data, 'equifax', FREEZE_TIME);
  return data;
}

test('markFrozen finishes the task', () => {
  expect(findTask(createFrozenData(), TASK_REF)?.state).toBe('done');
});

test('finishing the task marks the bureau frozen with the date', () => {
  const data = createEmptyData();
  startTask(data, TASK_REF, NOW);

  setTaskDone(data, getTaskId(TASK_REF), true, NOW);

  expect(data.freezes.equifax).toMatchObject({
    state: 'frozen',
    frozenAt: '2027-01-10',
  });
});

test('reopening the task clears the freeze and its dates', () => {
  const data = createFrozenData();
  liftFreeze(data, 'equifax', '2027-01-12', FREEZE_TIME);

  setTaskDone(data, getTaskId(TASK_REF), false, NOW);

  expect(data.freezes.equifax).toEqual({
    bureau: 'equifax',
    state: 'notFrozen',
    updatedAt: NOW.toISOString(),
  });
});

test('markNotFrozen reopens the task', () => {
  const data = createFrozenData();

  markNotFrozen(data, 'equifax', NOW);

  expect(findTask(data, TASK_REF)?.state).toBe('open');
});

test('the task of a freeze received from the companion starts as done', () => {
  const data = {...createFrozenData(), tasks: {}};

  startTask(data, TASK_REF, NOW);

  expect(findTask(data, TASK_REF)?.state).toBe('done');
});

test('a lift counts as unfrozen through its last day', () => {
  const data = createFrozenData();

  liftFreeze(data, 'equifax', '2027-01-12', NOW);

  expect(countScoreFactors(data, '2027-01-12').unfrozenBureaus).toBe(4);
  expect(countScoreFactors(data, '2027-01-13').unfrozenBureaus).toBe(3);
});

test('ending a lift keeps the original frozenAt', () => {
  const data = createFrozenData();
  liftFreeze(data, 'equifax', '2027-01-12', FREEZE_TIME);

  markFrozen(data, 'equifax', NOW);

  expect(data.freezes.equifax).toEqual({
    bureau: 'equifax',
    state: 'frozen',
    frozenAt: '2027-01-04',
    updatedAt: NOW.toISOString(),
  });
});

test.each(['2027-01-09', '2027-02-30', '2027-1-20', 'tomorrow', ''])(
  'liftUntil "%s" is refused',
  liftUntil => {
    const data = createFrozenData();

    liftFreeze(data, 'equifax', liftUntil, NOW);

    expect(data).toEqual(createFrozenData());
  },
);

test('a bureau without a freeze cannot be lifted', () => {
  const data = createEmptyData();

  liftFreeze(data, 'equifax', '2027-01-12', NOW);

  expect(data.freezes).toEqual({});
});

test('an edit is later than every received timestamp when the clock is behind', () => {
  const data = createEmptyData();
  data.sync = {...data.sync, latestReceivedAt: '2027-06-01T00:00:00.000Z'};

  markFrozen(data, 'equifax', NOW);

  expect(Date.parse(data.freezes.equifax!.updatedAt)).toBeGreaterThan(
    Date.parse('2027-06-01T00:00:00.000Z'),
  );
});

test('a second edit at the same clock time gets a later updatedAt', () => {
  const data = createFrozenData();

  markNotFrozen(data, 'equifax', FREEZE_TIME);

  expect(Date.parse(data.freezes.equifax.updatedAt)).toBe(
    FREEZE_TIME.getTime() + 1,
  );
});
