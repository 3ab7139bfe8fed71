import {
  collection,
  deleteDoc,
  disableNetwork,
  doc,
  documentId,
  enableNetwork,
  onSnapshot,
  query,
  serverTimestamp,
  setDoc,
  Timestamp,
  where,
  type DocumentSnapshot,
  type Firestore,
} from 'firebase/firestore';
import type { Firestore as LiteFirestore } from 'firebase/firestore/lite';
import { pairDocumentSchema, type PairDocument } from '../../contract/pair';
import { ServerError } from '../../contract/ServerError';
import type { SnapshotObserver, SyncTransport } from '../services/SyncTransport';
import type { FirebaseSession } from './firebaseSession';
import { createFirestoreBacklogReader } from './firestoreBacklogReader';
import { getDocumentIdRange, parseRecord } from './recordDocuments';
import { convertErrors, toServerError } from './serverErrors';
import { subscribeToQuery } from './subscribeToQuery';

export function createFirestoreTransport(
  firestore: Firestore,
  liteFirestore: LiteFirestore,
  session: FirebaseSession,
): SyncTransport {
  function getRecordCollection(pairId: string) {
    return collection(firestore, 'pairs', pairId, 'records');
  }

  async function getOwnRecordReference(pairId: string, recordId: string) {
    const uid = await session.getUid();
    if (uid === null) {
      throw new ServerError('unauthenticated', `No session exists to write record ${recordId}`);
    }
    return doc(getRecordCollection(pairId), `${uid}_${recordId}`);
  }

  return {
    ...createFirestoreBacklogReader(liteFirestore),

    subscribeToPair: (pairId, observer) =>
      onSnapshot(
        doc(firestore, 'pairs', pairId),
        { includeMetadataChanges: true },
        (snapshot) => deliverPair(snapshot, observer),
        (error) => observer.onError(toServerError(error)),
      ),

    subscribeToRecords(pairId, { ownerUid, sinceMs }, observer) {
      const { startId, endId } = getDocumentIdRange(ownerUid);
      const recordQuery = query(
        getRecordCollection(pairId),
        where('syncedAt', '>=', Timestamp.fromMillis(sinceMs)),
        where(documentId(), '>=', startId),
        where(documentId(), '<', endId),
      );
      return subscribeToQuery(recordQuery, parseRecord, observer);
    },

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
