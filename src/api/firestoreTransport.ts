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
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import { z } from 'zod';
import { envelopeSchema } from '../../contract/envelope';
import { pairDocumentSchema, type PairDocument } from '../../contract/pair';
import { ServerError } from '../../contract/ServerError';
import type { RecordDocument, SnapshotObserver, SyncTransport } from '../services/SyncTransport';
import type { FirebaseSession } from './firebaseSession';
import { convertErrors, toServerError } from './serverErrors';
import { subscribeToQuery } from './subscribeToQuery';

const recordDocumentSchema = envelopeSchema.extend({ syncedAt: z.instanceof(Timestamp) });

export function createFirestoreTransport(
  firestore: Firestore,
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
    subscribeToPair: (pairId, observer) =>
      onSnapshot(
        doc(firestore, 'pairs', pairId),
        { includeMetadataChanges: true },
        (snapshot) => deliverPair(snapshot, observer),
        (error) => observer.onError(toServerError(error)),
      ),

    subscribeToRecords(pairId, { ownerUid, sinceMs }, observer) {
      const recordQuery = query(
        getRecordCollection(pairId),
        where('syncedAt', '>=', Timestamp.fromMillis(sinceMs)),
        // A prefix match: U+F8FF sorts after every character of a record id.
        where(documentId(), '>=', `${ownerUid}_`),
        where(documentId(), '<', `${ownerUid}_\uf8ff`),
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

function parseRecord(snapshot: QueryDocumentSnapshot): RecordDocument | null {
  const record = recordDocumentSchema.safeParse(snapshot.data());
  if (!record.success) return null;

  const { syncedAt, ...envelope } = record.data;
  return { syncedAt: Math.floor(syncedAt.toMillis()), envelope };
}
