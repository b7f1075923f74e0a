import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const NAME = 'collect-alerts';

/** Call it as the bundle loads: the system may start the app for the task alone, with no screen. */
export function defineBackgroundTask(run: () => Promise<void>): void {
  defineTask(NAME, () =>
    run().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

/** The interval is a lower bound; the phone chooses the moment. Null stops the task. */
export function scheduleBackgroundTask(minutes: number | null): Promise<void> {
  return minutes === null ? unregisterTaskAsync(NAME) : registerTaskAsync(NAME, { minimumInterval: minutes });
}
