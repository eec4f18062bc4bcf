import {
  addSampleCheck,
  startSampleTask,
} from '../../__tests__/support/breachFixtures';
import {createTestPhone} from '../../__tests__/support/testPhone';
import {setTaskDone, toggleTaskStep} from '../../domain/tasks/taskTransitions';
import {selectOpenItems} from '../selectors';

async function createStoreWithTask() {
  const {store} = await createTestPhone().startRuntime();
  store.update((draft, now) => {
    addSampleCheck(draft, now);
    startSampleTask(draft, now);
  });
  const [taskId] = Object.keys(store.getData().tasks);
  return {
    store,
    taskId,
    getOpenItems: () => selectOpenItems(store.getData(), new Date()),
  };
}

test('ticking a step keeps the identity of the fix list, so no list re-renders', async () => {
  const {store, taskId, getOpenItems} = await createStoreWithTask();
  const expected = getOpenItems();

  store.update((draft, now) => toggleTaskStep(draft, taskId, 0, now));

  expect(getOpenItems()).toBe(expected);
});

test('finishing a task removes it from the open list', async () => {
  const {store, taskId, getOpenItems} = await createStoreWithTask();
  const initialCount = getOpenItems().length;

  store.update((draft, now) => setTaskDone(draft, taskId, true, now));

  expect(getOpenItems()).toHaveLength(initialCount - 1);
});
