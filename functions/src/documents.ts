import type {
  DocumentData,
  DocumentReference,
  Firestore,
  FirestoreDataConverter,
} from 'firebase-admin/firestore';
import type { VerifiedPurchase } from '../../contract/entitlement';
import type { EventDocument } from '../../contract/events';
import type { PairDocument } from '../../contract/pair';

export interface StoredPair extends PairDocument {
  /** When `deleteExpiredData` deletes the pair: `null` once joined, 0 once deletion has begun. */
  inviteExpiresAt: number | null;
}

export interface StoredBlob {
  senderId: string;
  chunkCount: number;
  state: 'uploading' | 'stored' | 'opened';
  expiresAt: number;
}

export type PairReference = DocumentReference<StoredPair>;

/** Types a collection without validating it, which suits those that only the functions write. */
export function createConverter<Data extends DocumentData>(): FirestoreDataConverter<Data> {
  return { toFirestore: (data) => data, fromFirestore: (snapshot) => snapshot.data() as Data };
}

export function getPairCollection(firestore: Firestore) {
  return firestore.collection('pairs').withConverter(createConverter<StoredPair>());
}

export function getEntitlementCollection(firestore: Firestore) {
  return firestore.collection('entitlements').withConverter(createConverter<VerifiedPurchase>());
}

export function getRateLimitCollection(firestore: Firestore) {
  const converter = createConverter<{ callCount: number; expiresAt: number }>();
  return firestore.collection('rateLimits').withConverter(converter);
}

export function getEventCollection(pairReference: PairReference) {
  return pairReference.collection('events').withConverter(createConverter<EventDocument>());
}

export function getBlobCollection(pairReference: PairReference) {
  return pairReference.collection('blobs').withConverter(createConverter<StoredBlob>());
}
