import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundScheduler } from '../services/BackgroundScheduler';

const TASK_NAME = 'twoglow-refresh';
/** The shortest interval that Android accepts. Both systems may run the task less often. */
const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundScheduler: BackgroundScheduler = {
  registerTask: () => registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  unregisterTask: () => unregisterTaskAsync(TASK_NAME),
};

/**
 * Must be called at module scope, because a background launch mounts no component. `runTask`
 * resolves to whether it succeeded.
 */
export function defineBackgroundTask(runTask: () => Promise<boolean>): void {
  defineTask(TASK_NAME, async () =>
    (await runTask()) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
}
