import {
  addSampleCheck,
  SAMPLE_EMAIL,
  startSampleTask,
} from '../../../__tests__/support/breachFixtures';
import {createDraft} from '../../../__tests__/support/createDraft';
import {setTaskDone} from '../../tasks/taskTransitions';
import {deleteEmailAddress, deleteEmailCheck} from '../emailChecks';

const NOW = new Date(2027, 0, 10);

function createRecheckedDraft() {
  const draft = createDraft();
  addSampleCheck(draft, NOW, 3, 'first');
  const taskId = startSampleTask(draft, NOW);
  setTaskDone(draft, taskId, true, NOW);
  addSampleCheck(draft, NOW, 3, 'second');
  return {draft, taskId};
}

test('a re-check neither duplicates nor reopens a done task', () => {
  const {draft} = createRecheckedDraft();

  startSampleTask(draft, NOW);

  expect(Object.values(draft.tasks).map(task => task.state)).toEqual(['done']);
});

test('a task stays while another check refers to it', () => {
  const {draft, taskId} = createRecheckedDraft();

  deleteEmailCheck(draft, 'first');

  expect(Object.keys(draft.tasks)).toEqual([taskId]);
});

test('deleting an address deletes its checks and tasks', () => {
  const {draft} = createRecheckedDraft();

  deleteEmailAddress(draft, SAMPLE_EMAIL);

  expect([draft.emailChecks, draft.tasks]).toEqual([{}, {}]);
});
