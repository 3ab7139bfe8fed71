import { createRetryingTask } from '../../async/retryingTask';
import { combineUnsubscribes, observeInputs } from '../../async/subscriptions';
import { MINUTE_MS } from '../../domain/durations';
import { getMediaExpiresAt, getMediaState, MEDIA_VIEWING_PERIOD_MS } from '../../domain/expiry';
import type { Ephemeral } from '../../domain/records';
import type { Unsubscribe } from '../../services/Unsubscribe';
import { selectAvailableMedia } from '../../store/mediaSelectors';
import { isOwnDevice } from '../../store/selectors';
import type { TimeStore } from '../timeStore';
import type { MediaContext } from './MediaContext';

/** The call is queued first, so that no crash leaves opened media on the server for seven days. */
export async function startViewingPeriod(
  { services, store, sync }: MediaContext,
  id: string,
): Promise<void> {
  const nowMs = services.clock.getNowMs();
  const media = selectAvailableMedia(store, id, nowMs);
  if (!media || getMediaState(media.data, nowMs) !== 'sent') return;
  await sync.enqueueCall({ name: 'startBlobExpiry', blobRef: media.data.blobRef });
  await store.updateRecord('ephemeral', id, {
    openedAt: nowMs,
    expiresAt: nowMs + MEDIA_VIEWING_PERIOD_MS,
  });
}

/** Unopened media is left to the server, so that a clock that is ahead destroys nothing unseen. */
function isDueForErasure({ services, store }: MediaContext, { data }: Ephemeral): boolean {
  return (
    data.blobKey !== '' &&
    data.openedAt !== null &&
    getMediaState(data, services.clock.getNowMs()) === 'expired' &&
    !isOwnDevice(store, data.from)
  );
}

/**
 * Makes expiry final, whatever the clock says later. The server's own period may end later than
 * this device's, since `startBlobExpiry` can wait in the queue.
 */
async function eraseExpiredMedia(context: MediaContext): Promise<void> {
  const { store, sync } = context;
  for (const media of store.records.listRecords('ephemeral')) {
    if (!isDueForErasure(context, media)) continue;
    await sync.enqueueCall({ name: 'deleteBlob', blobRef: media.data.blobRef });
    await store.updateRecord('ephemeral', media.id, { blobKey: '' });
  }
}

/** Erases expired media, and adds a tick of `time` at each expiry between two minute ticks. */
export function startMediaExpiry(context: MediaContext, time: TimeStore): Unsubscribe {
  const { services, store } = context;
  const erasure = createRetryingTask(services, 'erase expired media', () =>
    eraseExpiredMedia(context),
  );
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleTick(records: readonly Ephemeral[], lastTickMs: number): void {
    const expiryTimes = records.map(({ data }) => getMediaExpiresAt(data));
    const nextExpiresAt = Math.min(...expiryTimes.filter((expiresAt) => expiresAt > lastTickMs));
    const delayMs = Math.max(0, nextExpiresAt - services.clock.getNowMs());
    clearTimeout(timer);
    if (delayMs <= MINUTE_MS) timer = setTimeout(time.refreshTime, delayMs);
  }

  return combineUnsubscribes([
    erasure.stopTask,
    () => clearTimeout(timer),
    observeInputs(
      [store.records, time],
      () => ({ records: store.records.listRecords('ephemeral'), now: time.getState().now }),
      ({ records, now }) => {
        scheduleTick(records, now.toMillis());
        erasure.requestRun();
      },
    ),
  ]);
}
