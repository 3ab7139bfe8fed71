import { isRemovable } from '../../domain/expiry';
import { COUPLE_RECORD_ID, isPrivateRecord, type RecordVersion } from '../../domain/records';
import type { AppStore } from '../../store/appStore';
import { isMemberOf } from '../membership';
import type { SyncContext } from '../SyncContext';

/** A device shares neither a private plan, nor an expired record, nor another device's profile. */
function isShareable({ services, store }: SyncContext, record: RecordVersion): boolean {
  const isForeignProfile = record.type === 'profile' && record.id !== store.getDeviceId();
  return (
    !isPrivateRecord(record) && !isForeignProfile && !isRemovable(record, services.clock.getNowMs())
  );
}

/** Returns the version of `recordId` that awaits upload. Only these versions are ever uploaded. */
export function getQueuedRecord(context: SyncContext, recordId: string): RecordVersion | null {
  const { records, pairing } = context.store;
  const { membership } = pairing.getState();
  const row = records.getRow(recordId);
  if (!membership || !row?.isPending) return null;
  if (recordId === COUPLE_RECORD_ID && membership.isStartDateUndecided) return null;
  return isShareable(context, row.record) ? row.record : null;
}

/** In `updatedAt` order. */
export function listQueuedIds(context: SyncContext): string[] {
  return context.store.records
    .listPendingRows()
    .map(({ record }) => record.id)
    .filter((recordId) => getQueuedRecord(context, recordId) !== null);
}

/** Queues the whole story for a new pair, tombstones included, without changing any version. */
export function enqueueAllRecords(context: SyncContext): Promise<void> {
  const { records } = context.store;
  return records.applyChanges(() => ({
    rows: records
      .listRows()
      .filter(({ record, isPending }) => !isPending && isShareable(context, record))
      .map(({ record }) => ({ record, isPending: true })),
  }));
}

/**
 * Clears the pending flag of each row that still holds the acknowledged version. An acknowledgement
 * from a former pair clears nothing, because the row is then queued for the next pair.
 */
export function acknowledgeRecords(
  store: AppStore,
  pairId: string,
  acknowledgedRecords: readonly RecordVersion[],
): Promise<void> {
  return store.records.applyChanges(() => {
    if (!isMemberOf(store, pairId)) return {};
    return {
      rows: acknowledgedRecords
        .filter((record) => store.records.getRow(record.id)?.record === record)
        .map((record) => ({ record, isPending: false })),
    };
  });
}
