import type { DocumentReference, Query } from 'firebase-admin/firestore';
import { EVENT_TTL_MS } from '../../contract/limits';
import { deleteBlobDocuments, type BlobReference } from './blobChunks';
import type { Dependencies } from './Dependencies';
import {
  createConverter,
  getPairCollection,
  getRateLimitCollection,
  type StoredBlob,
} from './documents';
import { deletePairIf, isInviteExpired } from './pairs';

export const PAGE_SIZE = 100;

/** Pairs and blobs are checked again in a transaction, since a call may have extended them. */
export async function deleteExpiredData({
  clock,
  firestore,
}: Pick<Dependencies, 'clock' | 'firestore'>): Promise<void> {
  const nowMs = clock.getNowMs();
  const pairs = getPairCollection(firestore).where('inviteExpiresAt', '<=', nowMs);
  const blobs = firestore
    .collectionGroup('blobs')
    .withConverter(createConverter<StoredBlob>())
    .where('expiresAt', '<=', nowMs);
  const events = firestore.collectionGroup('events').where('createdAt', '<=', nowMs - EVENT_TTL_MS);
  const counters = getRateLimitCollection(firestore).where('expiresAt', '<=', nowMs);

  await awaitAllSettled([
    deleteMatches(pairs, (pair) => deletePairIf(pair, (data) => isInviteExpired(data, nowMs))),
    deleteMatches(blobs, (blob) => deleteBlobIfExpired(blob, nowMs)),
    deleteMatches(events, (event) => event.delete()),
    deleteMatches(counters, (counter) => counter.delete()),
  ]);
}

async function deleteMatches<Data>(
  query: Query<Data>,
  deleteDocument: (reference: DocumentReference<Data>) => Promise<unknown>,
): Promise<void> {
  const page = await query.limit(PAGE_SIZE).get();
  await awaitAllSettled(page.docs.map(({ ref }) => deleteDocument(ref)));
  if (page.size === PAGE_SIZE) await deleteMatches(query, deleteDocument);
}

function deleteBlobIfExpired(reference: BlobReference, nowMs: number): Promise<void> {
  return reference.firestore.runTransaction(async (transaction) => {
    const blob = (await transaction.get(reference)).data();
    if (blob && blob.expiresAt <= nowMs) deleteBlobDocuments(transaction, reference, blob);
  });
}

/** Rejects only after every task has settled: Cloud Functions throttles work after a return. */
async function awaitAllSettled(tasks: Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
}
