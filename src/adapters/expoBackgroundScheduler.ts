import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { BackgroundScheduler } from '@/platform/backgroundScheduler';

import { reportError } from './reportError';

const TASK_NAME = 'copal-background-work';
const MINIMUM_INTERVAL_MINUTES = 15;

/** Must run while the entry file loads: the system also starts the app without any view. */
export function defineBackgroundTask(runTask: () => Promise<unknown>): void {
  defineTask(TASK_NAME, async () => {
    try {
      await runTask();
      return BackgroundTaskResult.Success;
    } catch (error) {
      reportError(error);
      return BackgroundTaskResult.Failed;
    }
  });
}

export const expoBackgroundScheduler: BackgroundScheduler = {
  setEnabled: (isEnabled) =>
    isEnabled
      ? registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES })
      : unregisterTaskAsync(TASK_NAME),
};
