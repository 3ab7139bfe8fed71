import {
  collection,
  documentId,
  getCount,
  getDocs,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type Firestore,
} from 'firebase/firestore/lite';
import { withTimeout } from '../async/withTimeout';
import { SECOND_MS } from '../domain/durations';
import type { RecordQuery, SyncTransport } from '../services/SyncTransport';
import { getDocumentIdRange, parseRecord } from './recordDocuments';
import { convertErrors } from './serverErrors';

export const PAGE_SIZE = 500;

/** Firestore Lite sets no timeout of its own. */
const COUNT_TIMEOUT_MS = 15 * SECOND_MS;
const PAGE_TIMEOUT_MS = 90 * SECOND_MS;

/**
 * Reads through Firestore Lite, which has no cache. Inserting a document into the full SDK's cache
 * takes the JavaScript thread about ten times as long as decrypting and storing it.
 */
export function createFirestoreBacklogReader(
  liteFirestore: Firestore,
): Pick<SyncTransport, 'countRecords' | 'readRecordPage'> {
  function buildRecordQuery(pairId: string, { ownerUid, sinceMs }: RecordQuery) {
    const { startId, endId } = getDocumentIdRange(ownerUid);
    return query(
      collection(liteFirestore, 'pairs', pairId, 'records'),
      where('syncedAt', '>=', Timestamp.fromMillis(sinceMs)),
      where(documentId(), '>=', startId),
      where(documentId(), '<', endId),
      orderBy('syncedAt'),
    );
  }

  return {
    countRecords: (pairId, recordQuery) =>
      convertErrors(async () => {
        const request = getCount(buildRecordQuery(pairId, recordQuery));
        const snapshot = await withTimeout(request, COUNT_TIMEOUT_MS);
        return snapshot.data().count;
      }),

    readRecordPage: (pairId, recordQuery, pageToken) =>
      convertErrors(async () => {
        const firstPageQuery = query(buildRecordQuery(pairId, recordQuery), limit(PAGE_SIZE));
        // The token is a document snapshot, whose id breaks ties between equal `syncedAt` values.
        const pageQuery = pageToken ? query(firstPageQuery, startAfter(pageToken)) : firstPageQuery;
        const { docs } = await withTimeout(getDocs(pageQuery), PAGE_TIMEOUT_MS);
        return {
          documents: docs.flatMap((snapshot) => parseRecord(snapshot) ?? []),
          nextPageToken: docs[PAGE_SIZE - 1] ?? null,
        };
      }),
  };
}
