import type { Services } from '../services/Services';
import type { SnapshotObserver } from '../services/SyncTransport';
import type { Unsubscribe } from '../services/Unsubscribe';
import { getRetryDelayMs } from './backoff';
import { createSerialQueue } from './serialQueue';

/**
 * Passes snapshots to `handleSnapshot` one at a time, in order. After a listener error or a
 * rejected handler it discards that subscription's remaining snapshots, and calls `subscribe` again
 * after a back-off. A later snapshot is therefore never handled in place of one that failed.
 */
export function subscribeWithRetry<Snapshot>(
  { logger, random }: Pick<Services, 'logger' | 'random'>,
  subscribe: (observer: SnapshotObserver<Snapshot>) => Unsubscribe,
  handleSnapshot: (snapshot: Snapshot) => Promise<void> | void,
): Unsubscribe {
  const runSerially = createSerialQueue();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let closeSubscription = openSubscription();

  function scheduleRetry(error: unknown): void {
    failureCount += 1;
    logger.logError(`Subscription failed (failureCount ${failureCount})`, error);
    retryTimer = setTimeout(
      () => {
        closeSubscription = openSubscription();
      },
      getRetryDelayMs(failureCount, random),
    );
  }

  function openSubscription(): Unsubscribe {
    let isOpen = true;

    function enqueueHandler(runHandler: () => Promise<void> | void): void {
      void runSerially(async () => {
        if (!isOpen) return;
        try {
          await runHandler();
          failureCount = 0;
        } catch (error) {
          if (isOpen) scheduleRetry(error);
          closeListener();
        }
      });
    }

    const unsubscribe = subscribe({
      onSnapshot: (snapshot) => enqueueHandler(() => handleSnapshot(snapshot)),
      onError: (error) => enqueueHandler(() => Promise.reject(error)),
    });

    function closeListener(): void {
      if (isOpen) unsubscribe();
      isOpen = false;
    }

    return closeListener;
  }

  return () => {
    clearTimeout(retryTimer);
    closeSubscription();
  };
}
