import { MINUTE_MS } from '../../domain/durations';

/**
 * A download resumes before the latest stored document, because `syncedAt` is a write's request
 * time and not its commit time. It reads the documents of one writer, whose requests commit in
 * order except around a reconnection, so the overlap can also be limited by count. Without that
 * limit, each launch after a bulk upload would read the whole upload again.
 */
const MAX_OVERLAP_MS = 5 * MINUTE_MS;
const MAX_OVERLAP_DOCUMENT_COUNT = 6;

/** The `syncedAt` values of the latest stored documents, in ascending order. */
type Cursor = readonly number[];

export function advanceCursor(cursor: Cursor, syncedAtValues: readonly number[]): number[] {
  return [...new Set([...cursor, ...syncedAtValues])]
    .sort((left, right) => left - right)
    .slice(-MAX_OVERLAP_DOCUMENT_COUNT);
}

/** Returns the smallest `syncedAt` that the next query reads. */
export function getResumeTimeMs(cursor: Cursor): number {
  const latestSyncedAt = cursor.at(-1) ?? 0;
  const oldestSyncedAtInOverlap = cursor.at(-MAX_OVERLAP_DOCUMENT_COUNT) ?? 0;
  return Math.max(latestSyncedAt - MAX_OVERLAP_MS, oldestSyncedAtInOverlap);
}
