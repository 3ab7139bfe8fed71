import { createRetryingTask } from '../../async/retryingTask';
import { combineUnsubscribes } from '../../async/subscriptions';
import { withTimeout } from '../../async/withTimeout';
import { SECOND_MS } from '../../domain/durations';
import type { RecordVersion } from '../../domain/records';
import { splitIntoChunks } from '../../domain/splitIntoChunks';
import type { Unsubscribe } from '../../services/Unsubscribe';
import type { SessionContext } from '../SyncContext';
import { acknowledgeRecords, getQueuedRecord, listQueuedIds } from './uploadQueue';

export const ACKNOWLEDGEMENT_TIMEOUT_MS = 20 * SECOND_MS;

/** The writes of one batch are pipelined, and their acknowledgements share one storage write. */
const BATCH_SIZE = 50;

/** Uploads the queued rows, now and after each change of the store. */
export function startUploader(context: SessionContext): Unsubscribe {
  const { services, store, backend, cipher } = context;
  // The transport resends an unsettled write by itself, so a retry must not add a duplicate.
  const unsettledWrites = new Map<RecordVersion, Promise<void>>();

  function writeRecord(record: RecordVersion): Promise<void> {
    const write =
      unsettledWrites.get(record) ??
      backend.transport
        .writeRecord(cipher.encryptRecord(record))
        .finally(() => unsettledWrites.delete(record));
    unsettledWrites.set(record, write);
    return write;
  }

  /** Returns the errors of the refused writes. Rejects on a timeout. */
  async function uploadBatch(records: readonly RecordVersion[]): Promise<unknown[]> {
    const acknowledgedRecords: RecordVersion[] = [];
    const refusals: unknown[] = [];
    const writes = records.map((record) =>
      writeRecord(record).then(
        () => acknowledgedRecords.push(record),
        (error: unknown) => refusals.push(error),
      ),
    );
    try {
      await withTimeout(Promise.all(writes), ACKNOWLEDGEMENT_TIMEOUT_MS);
    } catch (timeoutError) {
      await backend.transport.restartConnection();
      throw timeoutError;
    } finally {
      await acknowledgeRecords(store, cipher.pairId, acknowledgedRecords);
    }
    return refusals;
  }

  /** A refused row stays queued and causes a retry, after every other row has been sent. */
  async function uploadQueuedRecords(signal: AbortSignal): Promise<void> {
    const refusals: unknown[] = [];
    for (const recordIds of splitIntoChunks(listQueuedIds(context), BATCH_SIZE)) {
      if (signal.aborted) return;
      const records = recordIds.flatMap((recordId) => getQueuedRecord(context, recordId) ?? []);
      refusals.push(...(await uploadBatch(records)));
    }
    if (refusals.length > 0) {
      throw new Error(`The server refused ${refusals.length} writes`, { cause: refusals[0] });
    }
  }

  const task = createRetryingTask(services, 'upload records', uploadQueuedRecords);
  task.requestRun();
  return combineUnsubscribes([task.stopTask, store.subscribe(task.requestRun)]);
}
