import { MAX_BLOB_BYTES, MAX_BLOB_TTL_MS, OPENED_BLOB_TTL_MS } from '../../../contract/limits';
import { closeAdminDatabases } from '../../emulator/adminDatabase';
import { createReceipt } from '../../emulator/sampleValues';
import { createBlobRequest, createHandlerServer } from './handlerServer';

let server: ReturnType<typeof createHandlerServer>;

beforeEach(() => {
  server = createHandlerServer();
});
afterEach(closeAdminDatabases);

/** Recreates the state that a crash before the first chunk's commit leaves. */
async function simulatePartialUpload(blobPath: string) {
  await server.firestore.doc(blobPath).update({ state: 'uploading' });
  await server.firestore.doc(`${blobPath}/chunks/0`).delete();
}

describe('putBlob', () => {
  it('accepts a member whose partner owns the purchase', async () => {
    const { joiner } = await server.createPremiumPair();

    expect(await joiner.callFunction('putBlob', createBlobRequest())).toHaveProperty('blobRef');
  });

  it('refuses a free pair', async () => {
    const { creator } = await server.createJoinedPair();

    const call = creator.callFunction('putBlob', createBlobRequest());

    await expect(call).rejects.toMatchObject({ code: 'failed-precondition' });
  });

  it('refuses a pair whose Premium has expired', async () => {
    const { creator } = await server.createPremiumPair(
      createReceipt({ expiresAt: server.clock.getNowMs() }),
    );

    const call = creator.callFunction('putBlob', createBlobRequest());

    await expect(call).rejects.toMatchObject({ code: 'failed-precondition' });
  });

  it('refuses a holder of the claim who is not a member', async () => {
    const { pairId } = await server.createPremiumPair();

    const call = server.createCaller(pairId).callFunction('putBlob', createBlobRequest());

    await expect(call).rejects.toMatchObject({ code: 'permission-denied' });
  });

  it.each([
    ['one byte more than MAX_BLOB_BYTES', createBlobRequest(MAX_BLOB_BYTES + 1)],
    ['an empty blob', createBlobRequest(0)],
    ['malformed base64', { ...createBlobRequest(), base64: '????' }],
    ['a ttlMs over 7 days', { ...createBlobRequest(), ttlMs: MAX_BLOB_TTL_MS + 1 }],
  ])('refuses %s', async (_, request) => {
    const { creator } = await server.createPremiumPair();

    const call = creator.callFunction('putBlob', request);

    await expect(call).rejects.toMatchObject({ code: 'invalid-argument' });
  });

  it('does not extend an opened blob when repeated', async () => {
    const request = createBlobRequest();
    const { sender, recipient, blobRef, blobPath } = await server.createPairWithBlob(request);
    const { expiresAt } = await recipient.callFunction('startBlobExpiry', { blobRef });

    await sender.callFunction('putBlob', request);

    expect(await server.readDocument(blobPath)).toMatchObject({ expiresAt });
  });

  it('completes a partial upload when repeated', async () => {
    const request = createBlobRequest();
    const { sender, recipient, blobRef, blobPath } = await server.createPairWithBlob(request);
    await simulatePartialUpload(blobPath);

    await sender.callFunction('putBlob', request);

    expect(await recipient.callFunction('getBlob', { blobRef })).toEqual({
      base64: request.base64,
    });
  });
});

describe.each(['getBlob', 'startBlobExpiry', 'deleteBlob'] as const)('access to %s', (name) => {
  it('refuses the sender', async () => {
    const { sender, blobRef } = await server.createPairWithBlob();

    const call = sender.callFunction(name, { blobRef });

    await expect(call).rejects.toMatchObject({ code: 'permission-denied' });
  });

  it('refuses a holder of the claim who is not a member', async () => {
    const { pairId, blobRef } = await server.createPairWithBlob();

    const call = server.createCaller(pairId).callFunction(name, { blobRef });

    await expect(call).rejects.toMatchObject({ code: 'permission-denied' });
  });

  it('refuses a member without the claim', async () => {
    const { recipient, blobRef } = await server.createPairWithBlob();

    const call = server.createCaller(null, recipient.uid).callFunction(name, { blobRef });

    await expect(call).rejects.toMatchObject({ code: 'permission-denied' });
  });
});

describe.each(['getBlob', 'startBlobExpiry'] as const)('%s', (name) => {
  it('refuses an unopened blob after its ttlMs', async () => {
    const { recipient, blobRef } = await server.createPairWithBlob();
    server.clock.advanceTime(MAX_BLOB_TTL_MS);

    const call = recipient.callFunction(name, { blobRef });

    await expect(call).rejects.toMatchObject({ code: 'not-found' });
  });

  it('refuses an opened blob after 20 minutes', async () => {
    const { recipient, blobRef } = await server.createPairWithBlob();
    await recipient.callFunction('startBlobExpiry', { blobRef });
    server.clock.advanceTime(OPENED_BLOB_TTL_MS);

    const call = recipient.callFunction(name, { blobRef });

    await expect(call).rejects.toMatchObject({ code: 'not-found' });
  });

  it('refuses a partial upload', async () => {
    const { recipient, blobRef, blobPath } = await server.createPairWithBlob();
    await simulatePartialUpload(blobPath);

    const call = recipient.callFunction(name, { blobRef });

    await expect(call).rejects.toMatchObject({ code: 'not-found' });
  });
});

it('keeps the first expiry when startBlobExpiry is repeated', async () => {
  const { recipient, blobRef } = await server.createPairWithBlob();
  const expiresAt = server.clock.getNowMs() + OPENED_BLOB_TTL_MS;
  await recipient.callFunction('startBlobExpiry', { blobRef });
  server.clock.advanceTime(OPENED_BLOB_TTL_MS - 1);

  expect(await recipient.callFunction('startBlobExpiry', { blobRef })).toEqual({ expiresAt });
});

it('leaves no chunk after deleteBlob', async () => {
  const { pairId, recipient, blobRef } = await server.createPairWithBlob(
    createBlobRequest(MAX_BLOB_BYTES),
  );

  await recipient.callFunction('deleteBlob', { blobRef });

  expect(await server.listPairPaths(pairId)).toEqual([`pairs/${pairId}`]);
});
