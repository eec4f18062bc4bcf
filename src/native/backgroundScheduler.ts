import BackgroundFetch from 'react-native-background-fetch';
import type {BackgroundScheduler} from '../services/device';

const MINUTES_PER_DAY = 24 * 60;

/** The system penalizes an app that does not call `finish`, so it is called on failure too. */
async function runAndFinish(
  taskId: string,
  task: () => Promise<void>,
): Promise<void> {
  await Promise.allSettled([task()]);
  BackgroundFetch.finish(taskId);
}

export const backgroundScheduler: BackgroundScheduler = {
  async scheduleDaily(task) {
    await BackgroundFetch.configure(
      {
        minimumFetchInterval: MINUTES_PER_DAY,
        requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      },
      taskId => void runAndFinish(taskId, task),
      taskId => BackgroundFetch.finish(taskId),
    );
  },
};

/** Android runs `task` without a React tree after the app has been closed. */
export function registerHeadlessTask(task: () => Promise<void>): void {
  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) => {
    if (timeout) {
      BackgroundFetch.finish(taskId);
    } else {
      await runAndFinish(taskId, task);
    }
  });
}
