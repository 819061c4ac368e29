import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'jorakhata.sync';
/** The shortest that Android allows. Either system may wait much longer. */
const INTERVAL_MINUTES = 15;

export function runInBackground(work: () => Promise<void>): Promise<void> {
  defineTask(TASK, () => work().then(() => BackgroundTaskResult.Success));
  return registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES });
}
