import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'catalogue-check';
// Shorter than the 12-hour rule, because the system runs tasks late and the check itself applies that rule.
const INTERVAL_MINUTES = 4 * 60;

/** Must be called as the bundle loads: the system may start the app for this task alone, with no screen. */
export function runInBackground(check: () => Promise<boolean>): void {
  defineTask(TASK, async () => ((await check()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed));
  registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }).catch(console.warn);
}
