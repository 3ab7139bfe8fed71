import { isRemovable } from '../../domain/expiry';
import { FINAL_UPDATED_AT, getNextUpdatedAt, type RecordVersion } from '../../domain/records';
import { isNewerVersion } from '../../sync/merge';

/** Returns the version to store for `importedRecord`, or `null` if nothing changes. */
export function mergeImportedRecord(
  localRecord: RecordVersion | undefined,
  importedRecord: RecordVersion,
  deviceId: string,
  nowMs: number,
): RecordVersion | null {
  if (isRemovable(importedRecord, nowMs)) return null;
  if (!localRecord || isNewerVersion(importedRecord, localRecord)) return importedRecord;

  const isRestorable = localRecord.data === null && localRecord.updatedAt !== FINAL_UPDATED_AT;
  if (!isRestorable) return null;
  // Restoring is a new edit, so that it also replaces the partner's copy of the tombstone.
  return { ...importedRecord, deviceId, updatedAt: getNextUpdatedAt(nowMs, localRecord.updatedAt) };
}
