import type { Transaction } from 'firebase-admin/firestore';
import type { CallableRequest } from '../../contract/callables';
import { OPENED_BLOB_TTL_MS } from '../../contract/limits';
import { ServerError } from '../../contract/ServerError';
import { deleteBlobDocuments, getChunkReferences } from './blobChunks';
import type { CallContext } from './Dependencies';
import { getBlobCollection } from './documents';
import { getClaimedPairReference, runMemberTransaction } from './membership';

export function getBlob(context: CallContext, { blobRef }: CallableRequest<'getBlob'>) {
  return runMemberTransaction(context, async (transaction) => {
    const { reference, blob } = await readAvailableBlob(context, transaction, blobRef);
    const snapshots = await transaction.getAll(...getChunkReferences(reference, blob.chunkCount));
    const chunks = snapshots.flatMap((snapshot) => snapshot.data() ?? []);
    return { base64: Buffer.concat(chunks.map(({ bytes }) => bytes)).toString('base64') };
  });
}

export function startBlobExpiry(
  context: CallContext,
  { blobRef }: CallableRequest<'startBlobExpiry'>,
) {
  return runMemberTransaction(context, async (transaction) => {
    const { reference, blob } = await readAvailableBlob(context, transaction, blobRef);
    if (blob.state === 'opened') return { expiresAt: blob.expiresAt };

    const expiresAt = context.clock.getNowMs() + OPENED_BLOB_TTL_MS;
    transaction.update(reference, { state: 'opened', expiresAt });
    return { expiresAt };
  });
}

export function deleteBlob(context: CallContext, { blobRef }: CallableRequest<'deleteBlob'>) {
  return runMemberTransaction(context, async (transaction) => {
    const { reference, blob } = await readReceivedBlob(context, transaction, blobRef);
    if (blob) deleteBlobDocuments(transaction, reference, blob);
    return {};
  });
}

async function readReceivedBlob(context: CallContext, transaction: Transaction, blobRef: string) {
  const reference = getBlobCollection(getClaimedPairReference(context)).doc(blobRef);
  const blob = (await transaction.get(reference)).data();
  if (blob?.senderId === context.caller.uid) {
    throw new ServerError('permission-denied', `The caller is the sender of blob ${blobRef}`);
  }
  return { reference, blob };
}

async function readAvailableBlob(context: CallContext, transaction: Transaction, blobRef: string) {
  const { reference, blob } = await readReceivedBlob(context, transaction, blobRef);
  if (!blob || blob.state === 'uploading' || blob.expiresAt <= context.clock.getNowMs()) {
    throw new ServerError('not-found', `Blob ${blobRef} is missing, incomplete or expired`);
  }
  return { reference, blob };
}
