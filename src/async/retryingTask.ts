import type { Services } from '../services/Services';
import { getRetryDelayMs } from './backoff';

export interface RetryingTask {
  /** Runs the task now, even during a back-off, or once more after the run in progress. */
  requestRun: () => void;
  /** Prevents further runs. A run in progress continues, and can check its `signal`. */
  stopTask: () => void;
}

/** Runs `runTask` one run at a time, and repeats a rejected run after a back-off. */
export function createRetryingTask(
  { logger, random }: Pick<Services, 'logger' | 'random'>,
  description: string,
  runTask: (signal: AbortSignal) => Promise<void>,
): RetryingTask {
  const controller = new AbortController();
  const { signal } = controller;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isRunning = false;
  let isRunRequested = false;

  async function runOnce(): Promise<void> {
    clearTimeout(retryTimer);
    try {
      await runTask(signal);
      failureCount = 0;
    } catch (error) {
      if (signal.aborted) return;
      failureCount += 1;
      logger.logError(`Task "${description}" failed (failureCount ${failureCount})`, error);
      retryTimer = setTimeout(requestRun, getRetryDelayMs(failureCount, random));
    }
  }

  async function runWhileRequested(): Promise<void> {
    isRunning = true;
    while (isRunRequested && !signal.aborted) {
      isRunRequested = false;
      await runOnce();
    }
    isRunning = false;
  }

  function requestRun(): void {
    isRunRequested = true;
    if (!isRunning) void runWhileRequested();
  }

  function stopTask(): void {
    controller.abort();
    clearTimeout(retryTimer);
  }

  return { requestRun, stopTask };
}
