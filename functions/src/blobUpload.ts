import { createHash } from 'node:crypto';
import type { CallableRequest } from '../../contract/callables';
import { ServerError } from '../../contract/ServerError';
import { countChunks, getChunkReferences, sliceChunk, type BlobReference } from './blobChunks';
import type { CallContext } from './Dependencies';
import { getBlobCollection } from './documents';
import { getClaimedPairReference, runMemberTransaction } from './membership';

/** Longer than the function's timeout, so that only an abandoned upload expires. */
const UPLOAD_TTL_MS = 10 * 60 * 1000;

/** `blobRef` is the hash of the bytes, so a retry resumes or returns the same blob. */
export async function putBlob(context: CallContext, { base64, ttlMs }: CallableRequest<'putBlob'>) {
  const bytes = Buffer.from(base64, 'base64');
  const blobRef = createHash('sha256').update(bytes).digest('hex');
  const reference = getBlobCollection(getClaimedPairReference(context)).doc(blobRef);

  const state = await beginUpload(context, reference, countChunks(bytes));
  if (state === 'uploading') {
    await writeChunks(context, reference, bytes);
    await completeUpload(context, reference, ttlMs);
  }
  return { blobRef };
}

/** Writes the metadata before any chunk, so that `deleteExpiredData` finds a partial upload. */
function beginUpload(context: CallContext, reference: BlobReference, chunkCount: number) {
  return runMemberTransaction(context, async (transaction, { premiumExpiresAt }) => {
    const nowMs = context.clock.getNowMs();
    if (!Object.values(premiumExpiresAt).some((expiresAt) => expiresAt > nowMs)) {
      throw new ServerError('failed-precondition', `No premiumExpiresAt is later than ${nowMs}`);
    }

    const blob = (await transaction.get(reference)).data();
    if (blob && blob.state !== 'uploading') return blob.state;
    transaction.set(reference, {
      senderId: context.caller.uid,
      chunkCount,
      state: 'uploading',
      expiresAt: nowMs + UPLOAD_TTL_MS,
    });
    return 'uploading';
  });
}

async function writeChunks(context: CallContext, reference: BlobReference, bytes: Buffer) {
  const commits = getChunkReferences(reference, countChunks(bytes)).map((chunk, index) =>
    runMemberTransaction(context, (transaction) => {
      transaction.set(chunk, { bytes: sliceChunk(bytes, index) });
    }),
  );
  await Promise.all(commits);
}

function completeUpload(context: CallContext, reference: BlobReference, ttlMs: number) {
  return runMemberTransaction(context, async (transaction) => {
    const blob = (await transaction.get(reference)).data();
    if (!blob) {
      throw new ServerError('unavailable', `Blob ${reference.id} was deleted during upload`);
    }
    if (blob.state !== 'uploading') return;
    transaction.update(reference, { state: 'stored', expiresAt: context.clock.getNowMs() + ttlMs });
  });
}
