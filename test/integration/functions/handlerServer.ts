import { randomBytes, randomUUID } from 'node:crypto';
import type { CallableName } from '../../../contract/callables';
import { MAX_BLOB_TTL_MS } from '../../../contract/limits';
import { decodeFakeReceipt } from '../../../dev/fakes/fakeReceipt';
import type { Dependencies } from '../../../functions/src/Dependencies';
import { handleCall } from '../../../functions/src/handleCall';
import { getAdminFirestore, readPairTree } from '../../emulator/adminDatabase';
import { createPairId, createReceipt } from '../../emulator/sampleValues';
import { createFakeClock } from '../../fakes/fakeClock';

export function createBlobRequest(byteCount = 100) {
  return { base64: randomBytes(byteCount).toString('base64'), ttlMs: MAX_BLOB_TTL_MS };
}

/** Runs the handlers in this process, with a fake clock and an empty emulator project. */
export function createHandlerServer() {
  const clock = createFakeClock();
  const firestore = getAdminFirestore(`demo-${randomUUID()}`);
  const dependencies: Dependencies = {
    auth: { createCustomToken: async (uid, claims) => JSON.stringify({ uid, ...claims }) },
    clock,
    firestore,
    receiptVerifier: { verifyReceipt: async (receipt) => decodeFakeReceipt(receipt) },
  };

  function createCaller(claimedPairId: string | null = null, uid: string = randomUUID()) {
    return {
      uid,
      callFunction: <Name extends CallableName>(name: Name, data: unknown) =>
        handleCall({ ...dependencies, caller: { uid, claimedPairId } }, name, data),
    };
  }

  async function createInvite() {
    const pairId = createPairId();
    const creator = createCaller(pairId);
    await creator.callFunction('createPair', { pairId });
    return { pairId, creator };
  }

  async function createJoinedPair() {
    const { pairId, creator } = await createInvite();
    const joiner = createCaller(pairId);
    await joiner.callFunction('joinPair', { pairId });
    return { pairId, creator, joiner };
  }

  /** The creator owns the purchase. */
  async function createPremiumPair(receipt = createReceipt()) {
    const pair = await createJoinedPair();
    await pair.creator.callFunction('verifyPurchase', { receipt });
    return pair;
  }

  async function createPairWithBlob(request = createBlobRequest()) {
    const { pairId, creator: sender, joiner: recipient } = await createPremiumPair();
    const { blobRef } = await sender.callFunction('putBlob', request);
    return { pairId, sender, recipient, blobRef, blobPath: `pairs/${pairId}/blobs/${blobRef}` };
  }

  return {
    ...dependencies,
    clock,
    createCaller,
    createInvite,
    createJoinedPair,
    createPremiumPair,
    createPairWithBlob,
    readDocument: async (path: string) => (await firestore.doc(path).get()).data(),
    readPairField: async (pairId: string, field: string) =>
      (await firestore.doc(`pairs/${pairId}`).get()).get(field),
    listPairPaths: async (pairId: string) => Object.keys(await readPairTree(pairId, firestore)),
  };
}
