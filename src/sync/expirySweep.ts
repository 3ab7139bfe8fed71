import { createRetryingTask } from '../async/retryingTask';
import { combineUnsubscribes } from '../async/subscriptions';
import { EXPIRING_RECORD_TYPES, isNoteExpired, isRemovable } from '../domain/expiry';
import { isLiveRecord, type RecordVersion } from '../domain/records';
import type { Unsubscribe } from '../services/Unsubscribe';
import type { AppStore } from '../store/appStore';
import type { SyncContext, TimeTicks } from './SyncContext';

/** A note that expired in this device's queue. It stays, so that the user can send it again. */
export function isUnsentNote(store: AppStore, record: RecordVersion, nowMs: number): boolean {
  return (
    isLiveRecord(record, 'nudge') &&
    isNoteExpired(record.data, nowMs) &&
    record.data.from === store.getDeviceId() &&
    store.records.getRow(record.id)?.isPending === true
  );
}

function listRemovableIds({ services, store }: SyncContext): string[] {
  const nowMs = services.clock.getNowMs();
  return EXPIRING_RECORD_TYPES.flatMap((type) => store.records.listRecords(type))
    .filter((record) => isRemovable(record, nowMs) && !isUnsentNote(store, record, nowMs))
    .map(({ id }) => id);
}

/** The deletion is queued before the row is removed, so no crash leaves a document behind. */
async function removeExpiredRecords(
  { store, calls }: SyncContext,
  listExpiredIds: () => string[],
): Promise<void> {
  const expiredIds = new Set(listExpiredIds());
  if (expiredIds.size === 0) return;

  const { membership } = store.pairing.getState();
  if (membership) {
    await calls.appendCalls(
      membership.pairId,
      Array.from(expiredIds, (recordId) => ({ name: 'deleteRecord', recordId })),
    );
  }
  await store.records.applyChanges(() => ({
    // A keep may have been stored since the first check.
    removedIds: listExpiredIds().filter((id) => expiredIds.has(id)),
  }));
}

/** An unsent note has a document if only its acknowledgement was lost. */
export function discardUnsentNotes(context: SyncContext, ids: readonly string[]): Promise<void> {
  const { services, store } = context;
  return removeExpiredRecords(context, () =>
    ids.filter((id) => {
      const note = store.records.getRecord('nudge', id);
      return note !== null && isUnsentNote(store, note, services.clock.getNowMs());
    }),
  );
}

/** Removes expired rows and this uid's documents for them, now and at each change of `time`. */
export function startExpirySweep(context: SyncContext, time: TimeTicks): Unsubscribe {
  const task = createRetryingTask(context.services, 'remove expired records', () =>
    removeExpiredRecords(context, () => listRemovableIds(context)),
  );
  task.requestRun();
  return combineUnsubscribes([task.stopTask, time.subscribe(task.requestRun)]);
}
