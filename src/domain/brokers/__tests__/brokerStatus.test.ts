import fc from 'fast-check';
import {createEmptyData} from '../../appData';
import {BROKER_STATUSES, type BrokerStatus} from '../../records';
import {findTask, getTaskId} from '../../tasks/taskRecord';
import {setTaskDone} from '../../tasks/taskTransitions';
import {findNextBroker, getDueBrokers} from '../brokerProgress';
import {getBrokerStatus, setBrokerStatus} from '../brokerStatus';
import {toggleBrokerStep} from '../brokerSteps';
import {getBrokerTaskRef} from '../brokerTask';

const NOW = new Date(2027, 0, 10, 12);
const LATER = new Date(2027, 1, 25, 12);
const TASK_REF = getBrokerTaskRef('spokeo');

function createData(status: BrokerStatus) {
  const data = createEmptyData();
  setBrokerStatus(data, 'spokeo', status, NOW);
  return data;
}

test('finishing the task requests removal with a recheckAt', () => {
  const data = createData('listed');

  setTaskDone(data, getTaskId(TASK_REF), true, NOW);

  expect(data.brokerRecords.spokeo).toMatchObject({
    status: 'requested',
    requestedAt: NOW.toISOString(),
    recheckAt: '2027-02-24',
  });
});

test('reopening the task returns to listed without a recheckAt', () => {
  const data = createData('requested');

  setTaskDone(data, getTaskId(TASK_REF), false, NOW);

  expect(data.brokerRecords.spokeo?.status).toBe('listed');
  expect(data.brokerRecords.spokeo?.recheckAt).toBeUndefined();
});

test('repeating "requested" keeps recheckAt', () => {
  const data = createData('requested');

  setBrokerStatus(data, 'spokeo', 'requested', LATER);

  expect(data.brokerRecords.spokeo?.recheckAt).toBe('2027-02-24');
});

test('checking a step of an unchecked broker marks it listed', () => {
  const data = createEmptyData();

  toggleBrokerStep(data, 'spokeo', 0, NOW);

  expect(getBrokerStatus(data, 'spokeo')).toBe('listed');
});

test('a listing that returns has all of its steps to do again', () => {
  const data = createData('listed');
  findTask(data, TASK_REF)!.steps.forEach((_step, index) =>
    toggleBrokerStep(data, 'spokeo', index, NOW),
  );
  setBrokerStatus(data, 'spokeo', 'removed', LATER);

  setBrokerStatus(data, 'spokeo', 'listed', LATER);

  expect(findTask(data, TASK_REF)?.state).toBe('open');
});

test('an unknown brokerKey changes nothing', () => {
  const data = createEmptyData();

  setBrokerStatus(data, 'unknown', 'listed', NOW);

  expect(data).toEqual(createEmptyData());
});

test('a re-check is due from recheckAt on', () => {
  const data = createData('requested');

  expect(getDueBrokers(data, '2027-02-23')).toHaveLength(0);
  expect(getDueBrokers(data, '2027-02-24')).toHaveLength(1);
});

test('a due re-check comes before an unchecked broker of higher priority', () => {
  expect(findNextBroker(createData('requested'), '2027-02-24')?.key).toBe(
    'spokeo',
  );
});

test('the task agrees with the status after any sequence of edits', () => {
  const isTaskDoneByStatus = {
    unchecked: undefined,
    notListed: undefined,
    listed: false,
    requested: true,
    removed: true,
  };
  const edits = fc.array(
    fc.oneof(fc.constantFrom(...BROKER_STATUSES), fc.nat(4), fc.boolean()),
    {maxLength: 20},
  );
  fc.assert(
    fc.property(edits, sequence => {
      const data = createEmptyData();
      for (const edit of sequence) {
        if (typeof edit === 'string') {
          setBrokerStatus(data, 'spokeo', edit, NOW);
        } else if (typeof edit === 'number') {
          toggleBrokerStep(data, 'spokeo', edit, NOW);
        } else {
          setTaskDone(data, getTaskId(TASK_REF), edit, NOW);
        }
      }
      const task = findTask(data, TASK_REF);
      expect(task && task.state === 'done').toBe(
        isTaskDoneByStatus[getBrokerStatus(data, 'spokeo')],
      );
    }),
    {seed: 1},
  );
});
