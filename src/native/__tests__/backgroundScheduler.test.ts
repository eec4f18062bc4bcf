import BackgroundFetch from 'react-native-background-fetch';
import {
  backgroundScheduler,
  registerHeadlessTask,
} from '../backgroundScheduler';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

async function schedule(task) {
  await backgroundScheduler.scheduleDaily(task);
  const [, onEvent, onTimeout] = jest.mocked(BackgroundFetch.configure).mock
    .calls[0];
  return {onEvent, onTimeout};
}

function register(task) {
  registerHeadlessTask(task);
  return jest.mocked(BackgroundFetch.registerHeadlessTask).mock.calls[0][0];
}

test('a failed task still finishes', async () => {
  const {onEvent} = await schedule(() =>
    Promise.reject(new Error('Task failed')),
  );

  onEvent('fetch');
  await jest.advanceTimersByTimeAsync(0);

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

test('a timeout finishes at once', async () => {
  const {onTimeout} = await schedule(jest.fn());

  onTimeout('fetch');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

test('the headless task finishes only after its work', async () => {
  const events: string[] = [];
  jest
    .mocked(BackgroundFetch.finish)
    .mockImplementation(() => events.push('finish'));
  const runHeadless = register(() =>
    Promise.resolve().then(() => events.push('work')),
  );

  await runHeadless({taskId: 'fetch', timeout: false});

  expect(events).toEqual(['work', 'finish']);
});

test('a headless timeout starts no work', async () => {
  const task = jest.fn();

  await register(task)({taskId: 'fetch', timeout: true});

  expect(task).not.toHaveBeenCalled();
});
