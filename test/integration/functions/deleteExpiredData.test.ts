import {
  EVENT_TTL_MS,
  INVITE_TTL_MS,
  MAX_BLOB_BYTES,
  MAX_BLOB_TTL_MS,
} from '../../../contract/limits';
import { deleteExpiredData, PAGE_SIZE } from '../../../functions/src/deleteExpiredData';
import { RATE_LIMIT_WINDOW_MS } from '../../../functions/src/rateLimit';
import { closeAdminDatabases } from '../../emulator/adminDatabase';
import { createEnvelope } from '../../emulator/sampleValues';
import { createBlobRequest, createHandlerServer } from './handlerServer';

let server: ReturnType<typeof createHandlerServer>;

beforeEach(() => {
  server = createHandlerServer();
});
afterEach(closeAdminDatabases);

function runCleanupAfter(durationMs: number) {
  server.clock.advanceTime(durationMs);
  return deleteExpiredData(server);
}

function addRecord(pairId: string) {
  return server.firestore.collection(`pairs/${pairId}/records`).add(createEnvelope(pairId));
}

function addEvent(pairId: string) {
  return server.firestore
    .collection(`pairs/${pairId}/events`)
    .add({ createdAt: server.clock.getNowMs() });
}

it('deletes an expired invite with its records', async () => {
  const { pairId } = await server.createInvite();
  await addRecord(pairId);

  await runCleanupAfter(INVITE_TTL_MS);

  expect(await server.listPairPaths(pairId)).toEqual([]);
});

it('keeps an invite until its expiry', async () => {
  const { pairId } = await server.createInvite();

  await runCleanupAfter(INVITE_TTL_MS - 1);

  expect(await server.listPairPaths(pairId)).toEqual([`pairs/${pairId}`]);
});

it('keeps a joined pair with its records and unexpired blobs', async () => {
  const { pairId } = await server.createPairWithBlob();
  await addRecord(pairId);
  const expectedPaths = await server.listPairPaths(pairId);

  await runCleanupAfter(MAX_BLOB_TTL_MS - 1);

  expect(await server.listPairPaths(pairId)).toEqual(expectedPaths);
});

it('completes an interrupted deletePair', async () => {
  const { pairId, creator } = await server.createJoinedPair();
  await addRecord(pairId);
  jest.spyOn(server.firestore, 'recursiveDelete').mockRejectedValueOnce(new Error('Interrupted'));
  await expect(creator.callFunction('deletePair', { pairId })).rejects.toThrow('Interrupted');

  await runCleanupAfter(0);

  expect(await server.listPairPaths(pairId)).toEqual([]);
});

it('leaves no chunk of an expired blob', async () => {
  const { pairId } = await server.createPairWithBlob(createBlobRequest(MAX_BLOB_BYTES));

  await runCleanupAfter(MAX_BLOB_TTL_MS);

  expect(await server.listPairPaths(pairId)).toEqual([`pairs/${pairId}`]);
});

it('deletes more than one page of expired events', async () => {
  const { pairId } = await server.createJoinedPair();
  await Promise.all(Array.from({ length: PAGE_SIZE + 1 }, () => addEvent(pairId)));

  await runCleanupAfter(EVENT_TTL_MS);

  expect(await server.listPairPaths(pairId)).toEqual([`pairs/${pairId}`]);
});

it('keeps an event for 24 hours', async () => {
  const { pairId } = await server.createJoinedPair();
  const event = await addEvent(pairId);

  await runCleanupAfter(EVENT_TTL_MS - 1);

  expect(await server.readDocument(event.path)).toBeDefined();
});

it('deletes the rate limit counters of past windows', async () => {
  await server.createInvite();

  await runCleanupAfter(RATE_LIMIT_WINDOW_MS);

  expect(await server.firestore.collection('rateLimits').listDocuments()).toHaveLength(0);
});
