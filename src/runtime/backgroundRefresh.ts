import { createRetryingTask } from '../async/retryingTask';
import { combineUnsubscribes, observeInputs } from '../async/subscriptions';
import type { Unsubscribe } from '../services/Unsubscribe';
import { selectIsOnboarded } from '../store/selectors';
import type { SyncClient } from '../sync/syncClient';
import type { EventNotifier } from './events/eventNotifier';
import type { Premium } from './premium/premium';
import type { Reminders } from './reminders/reminders';
import type { RuntimeCore } from './runtimeCore';
import type { WidgetUpdater } from './widgets/widgetUpdater';

interface BackgroundRuntime extends RuntimeCore {
  startRuntime: () => Promise<void>;
  sync: SyncClient;
  notifier: EventNotifier;
  premium: Premium;
  reminders: Reminders;
  widgets: WidgetUpdater;
}

/** Also registers the task without a pair, because widgets and reminders need renewing. */
export function startBackgroundRegistration({ services, store }: RuntimeCore): Unsubscribe {
  const { backgroundScheduler } = services;
  const task = createRetryingTask(services, 'register the background task', () =>
    selectIsOnboarded(store)
      ? backgroundScheduler.registerTask()
      : backgroundScheduler.unregisterTask(),
  );
  return combineUnsubscribes([
    task.stopTask,
    observeInputs([store.records], () => selectIsOnboarded(store), task.requestRun),
  ]);
}

/**
 * Syncs once, notifies of new events and reports a renewal, then refreshes reminders and widgets.
 * Resolves to whether it succeeded, and never rejects.
 */
export async function runBackgroundRefresh(runtime: BackgroundRuntime): Promise<boolean> {
  try {
    await runtime.startRuntime();
    runtime.time.refreshTime();
    const [outcome] = await Promise.all([
      runtime.sync.syncOnce(runtime.notifier.waitUntilNotified),
      runtime.premium.retryVerification(),
    ]);
    await Promise.all([runtime.reminders.refreshReminders(), runtime.widgets.refreshWidgets()]);
    return outcome === 'synced' || outcome === 'notPaired';
  } catch (error) {
    runtime.services.logger.logError('The background refresh failed', error);
    return false;
  }
}
