import {
  collection,
  deleteDoc,
  disableNetwork,
  doc,
  documentId,
  enableNetwork,
  getCountFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  Timestamp,
  where,
  type DocumentSnapshot,
  type Firestore,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import { z } from 'zod';
import { envelopeSchema } from '../../contract/envelope';
import { pairDocumentSchema, type PairDocument } from '../../contract/pair';
import { ServerError } from '../../contract/ServerError';
import type {
  RecordDocument,
  RecordQuery,
  SnapshotObserver,
  SyncTransport,
} from '../services/SyncTransport';
import type { FirebaseSession } from './firebaseSession';
import { convertErrors, toServerError } from './serverErrors';
import { subscribeToQuery } from './subscribeToQuery';

/** The SDK processes all documents of a result in one task, so this bounds that task's duration. */
export const PAGE_SIZE = 100;

const recordDocumentSchema = envelopeSchema.extend({ syncedAt: z.instanceof(Timestamp) });

export function createFirestoreTransport(
  firestore: Firestore,
  session: FirebaseSession,
): SyncTransport {
  function getRecordCollection(pairId: string) {
    return collection(firestore, 'pairs', pairId, 'records');
  }

  function buildRecordQuery(pairId: string, { ownerUid, sinceMs }: RecordQuery) {
    return query(
      getRecordCollection(pairId),
      where('syncedAt', '>=', Timestamp.fromMillis(sinceMs)),
      // A prefix match: U+F8FF sorts after every character of a record id.
      where(documentId(), '>=', `${ownerUid}_`),
      where(documentId(), '<', `${ownerUid}_\uf8ff`),
      orderBy('syncedAt'),
    );
  }

  async function getOwnRecordReference(pairId: string, recordId: string) {
    const uid = await session.getUid();
    if (uid === null) {
      throw new ServerError('unauthenticated', `No session exists to write record ${recordId}`);
    }
    return doc(getRecordCollection(pairId), `${uid}_${recordId}`);
  }

  return {
    subscribeToPair: (pairId, observer) =>
      onSnapshot(
        doc(firestore, 'pairs', pairId),
        { includeMetadataChanges: true },
        (snapshot) => deliverPair(snapshot, observer),
        (error) => observer.onError(toServerError(error)),
      ),

    subscribeToRecords: (pairId, recordQuery, observer) =>
      subscribeToQuery(buildRecordQuery(pairId, recordQuery), parseRecord, observer),

    countRecords: (pairId, recordQuery) =>
      convertErrors(async () => {
        const snapshot = await getCountFromServer(buildRecordQuery(pairId, recordQuery));
        return snapshot.data().count;
      }),

    readRecordPage: (pairId, recordQuery, pageToken) =>
      convertErrors(async () => {
        const firstPageQuery = query(buildRecordQuery(pairId, recordQuery), limit(PAGE_SIZE));
        // The token is a document snapshot, whose id breaks ties between equal `syncedAt` values.
        const pageQuery = pageToken ? query(firstPageQuery, startAfter(pageToken)) : firstPageQuery;
        const { docs } = await getDocsFromServer(pageQuery);
        return {
          documents: docs.flatMap((snapshot) => parseRecord(snapshot) ?? []),
          nextPageToken: docs[PAGE_SIZE - 1] ?? null,
        };
      }),

    writeRecord: (envelope) =>
      convertErrors(async () => {
        const reference = await getOwnRecordReference(envelope.pairId, envelope.id);
        await setDoc(reference, { ...envelope, syncedAt: serverTimestamp() });
      }),

    deleteRecord: (pairId, recordId) =>
      convertErrors(async () => deleteDoc(await getOwnRecordReference(pairId, recordId))),

    restartConnection: () =>
      convertErrors(async () => {
        await disableNetwork(firestore);
        await enableNetwork(firestore);
      }),
  };
}

function deliverPair(snapshot: DocumentSnapshot, observer: SnapshotObserver<PairDocument | null>) {
  if (snapshot.metadata.fromCache) return;
  const pair = pairDocumentSchema.nullable().safeParse(snapshot.data() ?? null);
  if (pair.success) observer.onSnapshot(pair.data);
  else observer.onError(toServerError(pair.error));
}

function parseRecord(snapshot: QueryDocumentSnapshot): RecordDocument | null {
  const record = recordDocumentSchema.safeParse(snapshot.data());
  if (!record.success) return null;

  const { syncedAt, ...envelope } = record.data;
  return { syncedAt: Math.floor(syncedAt.toMillis()), envelope };
}
