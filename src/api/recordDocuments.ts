import { Timestamp } from 'firebase/firestore';
import { Timestamp as LiteTimestamp } from 'firebase/firestore/lite';
import { z } from 'zod';
import { envelopeSchema } from '../../contract/envelope';
import type { RecordDocument } from '../services/SyncTransport';

const recordDocumentSchema = envelopeSchema.extend({
  syncedAt: z.union([z.instanceof(Timestamp), z.instanceof(LiteTimestamp)]),
});

/** Returns the half-open range of the ids of the documents that `ownerUid` writes. */
export function getDocumentIdRange(ownerUid: string): { startId: string; endId: string } {
  // U+F8FF sorts after every character of a record id.
  return { startId: `${ownerUid}_`, endId: `${ownerUid}_\uf8ff` };
}

export function parseRecord(snapshot: { data: () => unknown }): RecordDocument | null {
  const record = recordDocumentSchema.safeParse(snapshot.data());
  if (!record.success) return null;

  const { syncedAt, ...envelope } = record.data;
  return { syncedAt: Math.floor(syncedAt.toMillis()), envelope };
}
