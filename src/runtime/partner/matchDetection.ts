import { createRetryingTask } from '../../async/retryingTask';
import { combineUnsubscribes, observeInputs } from '../../async/subscriptions';
import { getLocalDate, type CalendarDate } from '../../domain/calendarDate';
import type { Unsubscribe } from '../../services/Unsubscribe';
import { selectMood, selectMoodMatches, selectPartnerDate } from '../../store/moodSelectors';
import type { SyncClient } from '../../sync/syncClient';
import type { EventNotifier } from '../events/eventNotifier';
import type { RuntimeCore } from '../runtimeCore';

/**
 * Requests a `match` event after a local or remote mood change produces a match. Both devices may
 * request it: the match flag is the event's id, so the server stores it once.
 */
export function startMatchDetection(
  { services, store, time }: RuntimeCore,
  sync: SyncClient,
  notifier: EventNotifier,
): Unsubscribe {
  const requestedFlags = new Set<string>();

  async function requestMatchEvents(date: CalendarDate): Promise<void> {
    const recordId = selectMood(store, 'own', date)?.id;
    if (recordId === undefined) return;
    for (const match of selectMoodMatches(store, date)) {
      const matchFlag = await sync.getMatchFlag(match);
      if (matchFlag === null) return;
      if (requestedFlags.has(matchFlag) || (await notifier.hasHandledEvent(matchFlag))) continue;
      await sync.enqueueCall({ name: 'sendEvent', event: { kind: 'match', recordId, matchFlag } });
      requestedFlags.add(matchFlag);
    }
  }

  const detection = createRetryingTask(services, 'detect mood matches', async () => {
    const { now } = time.getState();
    for (const date of new Set([getLocalDate(now), selectPartnerDate(store, now)])) {
      await requestMatchEvents(date);
    }
  });

  const listMoods = () => store.records.listRecords('dailyMood');
  return combineUnsubscribes([
    observeInputs([store.records], listMoods, detection.requestRun),
    detection.stopTask,
  ]);
}
