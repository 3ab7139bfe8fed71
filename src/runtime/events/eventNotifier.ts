import { createRetryingTask } from '../../async/retryingTask';
import { createSerialQueue } from '../../async/serialQueue';
import { combineUnsubscribes, observeInputs } from '../../async/subscriptions';
import { waitForState } from '../../async/waitForState';
import {
  isEventHandled,
  logEvent,
  summarizeActivities,
  type ResolvedEvent,
} from '../../domain/eventLog';
import type { Unsubscribe } from '../../services/Unsubscribe';
import { selectIsPaired } from '../../store/selectors';
import { SYNC_ONCE_TIMEOUT_MS } from '../../sync/connectionManager';
import type { SyncClient } from '../../sync/syncClient';
import type { RuntimeCore } from '../runtimeCore';
import { createActivityPresenter, type ActivityPresenter } from './activityPresenter';
import { createCelebrationQueue, type CelebrationQueue } from './celebrationQueue';
import { createEventInbox } from './eventInbox';
import { resolveEvent } from './resolveEvent';

/** Notifies the user of each event once, after its record is decrypted and stored. */
export interface EventNotifier extends Pick<ActivityPresenter, 'banner' | 'dismissBanner'> {
  celebrations: CelebrationQueue;
  startNotifying: () => Unsubscribe;
  /** Resolves once the current connection's stored events are handled. */
  waitUntilNotified: () => Promise<void>;
  hasHandledEvent: (eventId: string) => Promise<boolean>;
  markAllAsRead: () => void;
  clearEvents: () => Promise<void>;
}

export function createEventNotifier(core: RuntimeCore, sync: SyncClient): EventNotifier {
  const { services, store } = core;
  const inbox = createEventInbox(services, sync.status);
  const { banner, dismissBanner, presentSummaries } = createActivityPresenter(core);
  const runSerially = createSerialQueue();
  const log = store.eventLog;
  const celebrations = createCelebrationQueue(services, log);

  /** An event whose record has not arrived is skipped, and checked again after the next change. */
  async function resolveNewEvents(): Promise<ResolvedEvent[]> {
    const resolvedById = new Map<string, ResolvedEvent>();
    for (const event of inbox.getState() ?? []) {
      if (isEventHandled(log.getState(), event)) continue;
      const activity = await resolveEvent(core, sync, event);
      if (activity) resolvedById.set(event.id, { event, activity });
    }
    return [...resolvedById.values()];
  }

  /** The log is written first: a crash may lose a notification, but cannot repeat one. */
  async function notifyOfNewEvents(): Promise<void> {
    await log.loadValue();
    const resolvedEvents = await resolveNewEvents();
    if (resolvedEvents.length === 0) return;
    await log.updateValue((state) => resolvedEvents.reduce(logEvent, state));
    const activities = resolvedEvents.map(({ activity }) => activity);
    await presentSummaries(summarizeActivities(log.getState(), activities));
  }

  function clearEvents(): Promise<void> {
    dismissBanner();
    return runSerially(log.resetValue);
  }

  function startNotifying(): Unsubscribe {
    const task = createRetryingTask(services, 'notify of events', () =>
      selectIsPaired(store) ? runSerially(notifyOfNewEvents) : clearEvents(),
    );
    return combineUnsubscribes([
      task.stopTask,
      observeInputs([store.pairing], () => selectIsPaired(store), task.requestRun),
      store.records.subscribe(task.requestRun),
      inbox.subscribe(task.requestRun),
      inbox.startListening(),
      celebrations.startDequeuing(),
    ]);
  }

  function markAllAsRead(): void {
    log
      .updateValue((state) => ({ ...state, unreadCounts: {} }))
      .catch((error: unknown) => services.logger.logError('Failed to reset unreadCounts', error));
  }

  return {
    banner,
    dismissBanner,
    celebrations,
    startNotifying,
    markAllAsRead,
    clearEvents,
    async waitUntilNotified() {
      await waitForState(inbox, (events) => events !== null, SYNC_ONCE_TIMEOUT_MS);
      await runSerially(notifyOfNewEvents);
    },
    async hasHandledEvent(eventId) {
      await log.loadValue();
      return eventId in log.getState().handledEvents;
    },
  };
}
