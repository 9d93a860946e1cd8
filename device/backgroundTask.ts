// A periodic wake-up. The system decides when: never within 15 minutes, and on iOS often only overnight.
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'chat-sync';
const SHORTEST_INTERVAL_MINUTES = 15;

/** Call while the bundle loads: the system may start the app with no screen at all. */
export function defineBackgroundWork(work: () => Promise<boolean>): void {
  defineTask(TASK, async () => ((await work()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed));
}

export function scheduleBackgroundWork(wanted: boolean): Promise<void> {
  return wanted
    ? registerTaskAsync(TASK, { minimumInterval: SHORTEST_INTERVAL_MINUTES })
    : unregisterTaskAsync(TASK);
}
