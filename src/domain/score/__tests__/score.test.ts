import {BUREAUS} from '../../../../core/records';
import {
  addSampleCheck,
  SAMPLE_COVERAGE,
  startSampleTask,
} from '../../../__tests__/support/breachFixtures';
import {createDraft} from '../../../__tests__/support/createDraft';
import {addTask} from '../../tasks/taskRecord';
import {setTaskDone} from '../../tasks/taskTransitions';
import {getFixItems, getItemGain} from '../fixItems';
import {countScoreFactors, getPenalty, getScore, getScoreGain} from '../score';
import {getScoreStanding} from '../scoreStanding';

const NOW = new Date(2027, 0, 10);
const TODAY = '2027-01-10';
const updatedAt = NOW.toISOString();

const calculateScore = data =>
  getScore(getPenalty(countScoreFactors(data, TODAY)));
const calculateStanding = data =>
  getScoreStanding(data, getFixItems(data, TODAY));

function createFrozenDraft() {
  const draft = createDraft();
  for (const bureau of BUREAUS) {
    draft.freezes[bureau] = {bureau, state: 'frozen', updatedAt};
  }
  return draft;
}

function addUrgentTask(draft) {
  addTask(
    draft,
    {area: 'scam', refId: 'recovery'},
    {title: '', summary: '', minutes: 1, priority: 'urgent', steps: []},
    NOW,
  );
}

describe('score', () => {
  test.each([
    [
      'an open breach task',
      90,
      draft => {
        addSampleCheck(draft, NOW);
        startSampleTask(draft, NOW);
      },
    ],
    ['an unfrozen bureau', 92, draft => delete draft.freezes.innovis],
    [
      'a lifted freeze',
      92,
      draft =>
        Object.assign(draft.freezes.innovis, {
          state: 'lifted',
          liftUntil: TODAY,
        }),
    ],
    [
      'a lift that has ended',
      100,
      draft =>
        Object.assign(draft.freezes.innovis, {
          state: 'lifted',
          liftUntil: '2027-01-09',
        }),
    ],
    [
      'a broker listing',
      95,
      draft => (draft.brokerRecords.a = {status: 'listed'}),
    ],
    [
      'a site without a second step',
      95,
      draft => (draft.sites.a = {signInMethod: 'none'}),
    ],
    ['an unfixed finding', 94, draft => (draft.findings.a = {fixed: false})],
    ['an open scam task', 100, addUrgentTask],
  ])('%s gives %d', (_, expected, edit) => {
    const draft = createFrozenDraft();

    edit(draft);

    expect(calculateScore(draft)).toBe(expected);
  });

  test('the floor is 0', () => {
    expect(getScore(282)).toBe(0);
  });

  test.each([
    [50, 10],
    [104, 6],
    [150, 0],
  ])('with a penalty of %d a breach fix gains %d', (penalty, expected) => {
    expect(getScoreGain('email', penalty)).toBe(expected);
  });
});

describe('fix items', () => {
  test('urgent recovery comes first, then identity data, then passwords, then the rest', () => {
    const draft = createDraft();
    addSampleCheck(draft, NOW, 25);
    addUrgentTask(draft);

    const priorities = getFixItems(draft, TODAY).map(item => item.priority);

    expect([...new Set(priorities)]).toEqual([
      'urgent',
      'identity',
      'password',
      'routine',
    ]);
  });

  test('a found breach without a task promises no points', () => {
    const draft = createFrozenDraft();
    addSampleCheck(draft, NOW, 1);

    expect(getItemGain(getFixItems(draft, TODAY)[0], 0)).toBe(0);
  });
});

describe('standing', () => {
  test('a found breach without a task prevents praise', () => {
    const draft = createFrozenDraft();
    addSampleCheck(draft, NOW, 1);

    expect(calculateStanding(draft)).toBe('needsAttention');
  });

  test('a found breach whose record was lost prevents praise', () => {
    const draft = createFrozenDraft();
    addSampleCheck(draft, NOW, 1);
    delete draft.breaches.ExampleShop;

    expect(calculateStanding(draft)).toBe('needsAttention');
  });

  test('an open urgent task prevents praise', () => {
    const draft = createFrozenDraft();
    addUrgentTask(draft);

    expect(calculateStanding(draft)).toBe('urgent');
  });

  test('finishing every fix after a real check is good', () => {
    const draft = createFrozenDraft();
    addSampleCheck(draft, NOW, 1);
    setTaskDone(draft, startSampleTask(draft, NOW), true, NOW);

    expect(calculateStanding(draft)).toBe('good');
  });

  test('finishing every fix after a sample check is not fully checked', () => {
    const draft = createFrozenDraft();
    addSampleCheck(draft, NOW, 1);
    draft.emailChecks['check-1'].coverage = SAMPLE_COVERAGE;
    setTaskDone(draft, startSampleTask(draft, NOW), true, NOW);

    expect(calculateStanding(draft)).toBe('notFullyChecked');
  });
});
