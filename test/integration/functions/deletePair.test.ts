import { randomUUID } from 'node:crypto';
import { closeAdminDatabases } from '../../emulator/adminDatabase';
import { createEnvelope, createPairId } from '../../emulator/sampleValues';
import { createBlobRequest, createHandlerServer } from './handlerServer';

let server: ReturnType<typeof createHandlerServer>;

beforeEach(() => {
  server = createHandlerServer();
});
afterEach(closeAdminDatabases);

it('deletes the pair with its records, events, blobs and chunks', async () => {
  const { pairId, sender } = await server.createPairWithBlob();
  await server.firestore.collection(`pairs/${pairId}/records`).add(createEnvelope(pairId));
  await sender.callFunction('sendEvent', {
    pairId,
    event: { kind: 'media', recordId: randomUUID() },
  });

  await sender.callFunction('deletePair', { pairId });

  expect(await server.listPairPaths(pairId)).toEqual([]);
});

it('keeps the entitlement', async () => {
  const { pairId, creator } = await server.createPremiumPair();

  await creator.callFunction('deletePair', { pairId });

  expect(await server.readDocument(`entitlements/${creator.uid}`)).toBeDefined();
});

it('succeeds when repeated', async () => {
  const { pairId, creator } = await server.createJoinedPair();
  await creator.callFunction('deletePair', { pairId });

  await expect(creator.callFunction('deletePair', { pairId })).resolves.toEqual({});
});

it('accepts a member whose claim names a newer pair', async () => {
  const { pairId, creator } = await server.createInvite();

  await server.createCaller(createPairId(), creator.uid).callFunction('deletePair', { pairId });

  expect(await server.listPairPaths(pairId)).toEqual([]);
});

it('refuses a caller with neither the claim nor membership', async () => {
  const { pairId } = await server.createJoinedPair();

  const call = server.createCaller(createPairId()).callFunction('deletePair', { pairId });

  await expect(call).rejects.toMatchObject({ code: 'permission-denied' });
  expect(await server.readPairField(pairId, 'memberIds')).toHaveLength(2);
});

it('leaves no document after a concurrent join', async () => {
  const { pairId, creator } = await server.createInvite();

  await Promise.allSettled([
    server.createCaller().callFunction('joinPair', { pairId }),
    creator.callFunction('deletePair', { pairId }),
  ]);

  expect(await server.listPairPaths(pairId)).toEqual([]);
});

it('leaves no document after a concurrent upload', async () => {
  const { pairId, creator, joiner } = await server.createPremiumPair();

  await Promise.allSettled([
    creator.callFunction('putBlob', createBlobRequest(2_000_000)),
    joiner.callFunction('deletePair', { pairId }),
  ]);

  expect(await server.listPairPaths(pairId)).toEqual([]);
});
