import { MAX_BLOB_TTL_MS, OPENED_BLOB_TTL_MS } from '../../contract/limits';
import { DAY_MS } from './durations';
import type { RecordData } from './recordData';
import { isLiveRecord, type RecordVersion } from './records';

export const NOTE_TTL_MS = DAY_MS;
export const MEDIA_VIEWING_PERIOD_MS = OPENED_BLOB_TTL_MS;
export const UNOPENED_MEDIA_TTL_MS = MAX_BLOB_TTL_MS;

/** How long a mood and expired media remain. A date lasts at most 36 hours after UTC midnight. */
const RETENTION_PERIOD_MS = 2 * DAY_MS;

export const EXPIRING_RECORD_TYPES = ['nudge', 'dailyMood', 'ephemeral'] as const;

export type MediaState = 'sent' | 'opened' | 'expired' | 'kept';

export function isNoteExpired(note: RecordData<'nudge'>, nowMs: number): boolean {
  return !note.kept && nowMs >= note.expiresAt;
}

export function getMediaExpiresAt(media: RecordData<'ephemeral'>): number {
  return media.expiresAt ?? media.sentAt + UNOPENED_MEDIA_TTL_MS;
}

export function getMediaState(media: RecordData<'ephemeral'>, nowMs: number): MediaState {
  if (media.kept) return 'kept';
  // The recipient erases `blobKey` at expiry, so setting the clock back changes nothing.
  if (media.blobKey === '' || nowMs >= getMediaExpiresAt(media)) return 'expired';
  return media.openedAt === null ? 'sent' : 'opened';
}

export function isMediaListed(media: RecordData<'ephemeral'>, nowMs: number): boolean {
  return media.kept || nowMs < getMediaExpiresAt(media) + RETENTION_PERIOD_MS;
}

/**
 * Whether `record` is due for removal. Removal leaves no tombstone, because a tombstone could
 * replace a keep that the partner made offline.
 *
 * Media is removed at the same time whether or not it was opened. If the opened version went first,
 * a redelivery of the sender's unopened version would restore the record.
 */
export function isRemovable(record: RecordVersion, nowMs: number): boolean {
  if (isLiveRecord(record, 'nudge')) return isNoteExpired(record.data, nowMs);
  if (isLiveRecord(record, 'dailyMood')) {
    return nowMs >= Date.parse(record.data.date) + RETENTION_PERIOD_MS;
  }
  if (isLiveRecord(record, 'ephemeral')) {
    const removalTime = record.data.sentAt + UNOPENED_MEDIA_TTL_MS + RETENTION_PERIOD_MS;
    return !record.data.kept && nowMs >= removalTime;
  }
  return false;
}
