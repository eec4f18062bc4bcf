import {
  addSampleCheck,
  startSampleTask,
} from '../../../__tests__/support/breachFixtures';
import {createDraft} from '../../../__tests__/support/createDraft';
import {setTaskDone, toggleTaskStep} from '../taskTransitions';

const NOW = new Date(2027, 0, 10);

function createTask() {
  const draft = createDraft();
  addSampleCheck(draft, NOW);
  const task = draft.tasks[startSampleTask(draft, NOW)];
  return {
    task,
    toggleStep: (index: number) => toggleTaskStep(draft, task.id, index, NOW),
    setDone: (isDone: boolean) => setTaskDone(draft, task.id, isDone, NOW),
  };
}

test('the first ticked step moves a task to inProgress', () => {
  const {task, toggleStep} = createTask();

  toggleStep(1);

  expect(task.state).toBe('inProgress');
});

test('the last ticked step moves a task to done', () => {
  const {task, toggleStep} = createTask();

  task.steps.forEach((_, index) => toggleStep(index));

  expect(task.state).toBe('done');
});

test('unticking a step undoes done', () => {
  const {task, toggleStep} = createTask();
  task.steps.forEach((_, index) => toggleStep(index));

  toggleStep(0);

  expect(task.state).toBe('inProgress');
});

test('reopening after "Mark done" keeps the ticked steps', () => {
  const {task, toggleStep, setDone} = createTask();
  toggleStep(0);
  setDone(true);

  setDone(false);

  expect(task.state).toBe('inProgress');
  expect(task.steps.filter(step => step.done)).toHaveLength(1);
});

test('reopening a fully ticked task clears its steps', () => {
  const {task, toggleStep, setDone} = createTask();
  task.steps.forEach((_, index) => toggleStep(index));

  setDone(false);

  expect(task.state).toBe('open');
});
