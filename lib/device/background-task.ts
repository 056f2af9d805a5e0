import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'sync';
/** The least that Android allows; the library's default is 12 hours. Either system may wait much longer. */
const INTERVAL_MINUTES = 15;

/** Call at the top level of the entry file: the system may start the app for this task with no screen. */
export function defineBackgroundSync(work: () => Promise<unknown>): void {
  defineTask(TASK, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

export function scheduleBackgroundSync(): Promise<void> {
  return registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });
}
