import * as v from 'valibot';
import {createEmptyData} from '../../appData';
import {findTask, getTaskId} from '../../tasks/taskRecord';
import {setTaskDone, startTask} from '../../tasks/taskTransitions';
import {addScamCheck, deleteScamCheck} from '../scamChecks';
import {scamCheckSchema, type ScamAnalysis} from '../scamRecords';
import {discardFinishedRecovery, getScamTaskRef} from '../scamTaskRules';

const NOW = new Date(2027, 0, 10);
const ANALYSIS: ScamAnalysis = {
  verdict: 'scam',
  isConclusive: true,
  category: 'parcel',
  reasons: ['It asks for a fee.'],
  signals: [],
};

function createData(textsById: Record<string, string>) {
  const data = structuredClone(createEmptyData());
  for (const [id, maskedText] of Object.entries(textsById)) {
    addScamCheck(data, {id, inputType: 'text', maskedText}, ANALYSIS, NOW);
  }
  return data;
}

test('a long text is stored as a valid excerpt that splits no character', () => {
  const {scamChecks} = createData({first: '📦'.repeat(400)});
  expect(v.parse(scamCheckSchema, scamChecks.first).excerpt).toBe(
    `${'📦'.repeat(249)}…`,
  );
});

test("deleting a check removes its own tasks and no other's", () => {
  const data = createData({first: 'Pay', second: 'Pay'});
  const ownRefs = [
    getScamTaskRef({checkId: 'first'}),
    getScamTaskRef({checkId: 'first', incidentIds: ['sharedCard']}),
  ];
  const otherRefs = [
    getScamTaskRef({checkId: 'second', incidentIds: ['sharedCard']}),
    getScamTaskRef({incidentIds: ['sharedCard']}),
  ];
  [...ownRefs, ...otherRefs].forEach(ref => startTask(data, ref, NOW));
  deleteScamCheck(data, 'first');
  expect(Object.keys(data.tasks)).toEqual(otherRefs.map(getTaskId));
});

test('the order of the answers does not create a second recovery task', () => {
  expect(getScamTaskRef({incidentIds: ['sharedCard', 'openedLink']})).toEqual(
    getScamTaskRef({incidentIds: ['openedLink', 'sharedCard']}),
  );
});

test.each([
  [true, undefined],
  [false, 'open'],
])(
  'a recovery without a check is discarded only when done (%s)',
  (isDone, expectedState) => {
    const data = createData({});
    const ref = getScamTaskRef({incidentIds: ['sharedCard']});
    startTask(data, ref, NOW);
    setTaskDone(data, getTaskId(ref), isDone, NOW);
    discardFinishedRecovery(data, ref);
    expect(findTask(data, ref)?.state).toBe(expectedState);
  },
);
