import { isRemovable } from '../domain/expiry';
import { isPrivateRecord, type RecordVersion } from '../domain/records';
import type { Row } from '../store/rowStorage';

/** A total order, so both devices select the same version whatever the order of arrival. */
export function isNewerVersion(candidate: RecordVersion, current: RecordVersion): boolean {
  return candidate.updatedAt === current.updatedAt
    ? candidate.deviceId > current.deviceId
    : candidate.updatedAt > current.updatedAt;
}

/** Returns the row to store for the partner's `remoteRecord`, or `null` if nothing changes. */
export function mergeRecord(
  localRecord: RecordVersion | undefined,
  remoteRecord: RecordVersion,
  nowMs: number,
): Row | null {
  if (isPrivateRecord(remoteRecord)) return null;
  if (!localRecord) {
    return isRemovable(remoteRecord, nowMs) ? null : { record: remoteRecord, isPending: false };
  }
  if (!isNewerVersion(remoteRecord, localRecord)) return null;
  // This uid's document may hold the replaced version. Uploading the new one overwrites it, so that
  // edited or deleted content does not stay on the server. The partner's profile has no such copy.
  return { record: remoteRecord, isPending: remoteRecord.type !== 'profile' };
}
