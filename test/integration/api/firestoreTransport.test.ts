import { disableNetwork, setLogLevel } from 'firebase/firestore';
import type { Envelope } from '../../../contract/envelope';
import { PAGE_SIZE } from '../../../src/api/firestoreBacklogReader';
import type { PageToken, RecordDocument, RecordPage } from '../../../src/services/SyncTransport';
import { createRecordId } from '../../builders';
import { closeAdminDatabases, writeRecordBatch } from '../../emulator/adminDatabase';
import {
  closeEmulatorClients,
  createEmulatorClient,
  type EmulatorClient,
} from '../../emulator/emulatorClient';
import { createPairedClients } from '../../emulator/pairedClients';
import { createEnvelope, createPairId } from '../../emulator/sampleValues';
import { createSnapshotQueue } from './snapshotQueue';

beforeAll(() => setLogLevel('silent'));
afterEach(closeEmulatorClients);
afterAll(closeAdminDatabases);

function observeRecords(client: EmulatorClient, pairId: string, ownerUid: string, sinceMs = 0) {
  const snapshots = createSnapshotQueue<RecordDocument[]>();
  client.transport.subscribeToRecords(pairId, { ownerUid, sinceMs }, snapshots);
  return snapshots;
}

function observePair(client: EmulatorClient, pairId: string) {
  const snapshots = createSnapshotQueue();
  client.transport.subscribeToPair(pairId, snapshots);
  return snapshots;
}

describe('subscribeToRecords', () => {
  it('delivers only the changed document after the first snapshot', async () => {
    const { pairId, creator, creatorUid, joiner } = await createPairedClients();
    await creator.transport.writeRecord(createEnvelope(pairId));
    const snapshots = observeRecords(joiner, pairId, creatorUid);
    await snapshots.readNext();
    const envelope = createEnvelope(pairId);

    await creator.transport.writeRecord(envelope);

    expect(await snapshots.readNext()).toEqual([{ envelope, syncedAt: expect.any(Number) }]);
  });

  it("omits another owner's documents", async () => {
    const { pairId, creatorUid, joiner } = await createPairedClients();
    await joiner.transport.writeRecord(createEnvelope(pairId));

    expect(await observeRecords(joiner, pairId, creatorUid).readNext()).toEqual([]);
  });

  it('omits documents synced before sinceMs', async () => {
    const { pairId, creator, creatorUid, joiner } = await createPairedClients();
    await creator.transport.writeRecord(createEnvelope(pairId));

    expect(await observeRecords(joiner, pairId, creatorUid, Date.now() + 1).readNext()).toEqual([]);
  });

  it('does not report a removal', async () => {
    const { pairId, creator, creatorUid, joiner } = await createPairedClients();
    const [removed, added] = [createEnvelope(pairId), createEnvelope(pairId)];
    await creator.transport.writeRecord(removed);
    const snapshots = observeRecords(joiner, pairId, creatorUid);
    await snapshots.readNext();

    await creator.transport.deleteRecord(pairId, removed.id);
    await creator.transport.writeRecord(added);

    expect(await snapshots.readNext()).toMatchObject([{ envelope: added }]);
  });

  it('skips the empty cached snapshot of an offline client', async () => {
    const { pairId, creator, creatorUid, joiner } = await createPairedClients();
    const envelope = createEnvelope(pairId);
    await disableNetwork(joiner.connection.firestore);
    const snapshots = observeRecords(joiner, pairId, creatorUid);
    await creator.transport.writeRecord(envelope);

    await joiner.transport.restartConnection();

    expect(await snapshots.readNext()).toMatchObject([{ envelope }]);
  });

  it('delivers cached documents once the server confirms them', async () => {
    const { pairId, creator, creatorUid, joiner } = await createPairedClients();
    const envelope = createEnvelope(pairId);
    await creator.transport.writeRecord(envelope);
    await observeRecords(joiner, pairId, creatorUid).readNext();

    const snapshots = observeRecords(joiner, pairId, creatorUid, 1);

    expect(await snapshots.readNext()).toMatchObject([{ envelope }]);
  });

  it('reports permission-denied for another pair', async () => {
    const { creatorUid, joiner } = await createPairedClients();

    const snapshots = observeRecords(joiner, createPairId(), creatorUid);

    await expect(snapshots.readNext()).rejects.toMatchObject({
      name: 'ServerError',
      code: 'permission-denied',
    });
  });
});

describe('countRecords', () => {
  it("counts only the owner's documents", async () => {
    const { pairId, creator, creatorUid, joiner } = await createPairedClients();
    await creator.transport.writeRecord(createEnvelope(pairId));
    await joiner.transport.writeRecord(createEnvelope(pairId));

    const count = joiner.transport.countRecords(pairId, { ownerUid: creatorUid, sinceMs: 0 });

    await expect(count).resolves.toBe(1);
  });

  it('rejects with permission-denied for another pair', async () => {
    const { creatorUid, joiner } = await createPairedClients();
    const query = { ownerUid: creatorUid, sinceMs: 0 };

    const count = joiner.transport.countRecords(createPairId(), query);

    await expect(count).rejects.toMatchObject({ name: 'ServerError', code: 'permission-denied' });
  });
});

describe('readRecordPage', () => {
  async function setUpPages() {
    const { pairId, creatorUid, joiner } = await createPairedClients();
    return {
      async writeDocuments(documentCount: number, overrides: Partial<Envelope> = {}) {
        const envelopes = Array.from({ length: documentCount }, () =>
          createEnvelope(pairId, overrides),
        );
        await writeRecordBatch(creatorUid, envelopes);
        return envelopes.map(({ id }) => id);
      },
      readPage: (pageToken: PageToken | null) =>
        joiner.transport.readRecordPage(pairId, { ownerUid: creatorUid, sinceMs: 0 }, pageToken),
    };
  }

  function listRecordIds({ documents }: RecordPage) {
    return documents.map(({ envelope }) => envelope.id);
  }

  it('orders documents by syncedAt', async () => {
    const { writeDocuments, readPage } = await setUpPages();
    const recordIds = [createRecordId(2), createRecordId(1)];
    for (const id of recordIds) await writeDocuments(1, { id });

    expect(listRecordIds(await readPage(null))).toEqual(recordIds);
  });

  it('returns each document once when equal syncedAt values span two pages', async () => {
    const { writeDocuments, readPage } = await setUpPages();
    const recordIds = await writeDocuments(PAGE_SIZE + 1);

    const firstPage = await readPage(null);
    const secondPage = await readPage(firstPage.nextPageToken);

    expect([firstPage, secondPage].flatMap(listRecordIds)).toEqual(recordIds.sort());
  });

  it('returns no token for a page that is not full', async () => {
    const { writeDocuments, readPage } = await setUpPages();
    await writeDocuments(PAGE_SIZE - 1);

    expect((await readPage(null)).nextPageToken).toBeNull();
  });

  it('continues after a page of malformed documents', async () => {
    const { writeDocuments, readPage } = await setUpPages();
    await writeDocuments(PAGE_SIZE, { nonce: 'malformed' });
    const recordIds = await writeDocuments(1);

    const { nextPageToken } = await readPage(null);

    expect(listRecordIds(await readPage(nextPageToken))).toEqual(recordIds);
  });
});

describe('subscribeToPair', () => {
  it('does not report a missing pair while offline', async () => {
    const { pairId, creator, creatorUid, joinerUid } = await createPairedClients();
    await disableNetwork(creator.connection.firestore);
    const snapshots = observePair(creator, pairId);

    await creator.transport.restartConnection();

    expect(await snapshots.readNext()).toEqual({
      memberIds: [creatorUid, joinerUid],
      premiumExpiresAt: {},
    });
  });

  it('delivers null after the partner has deleted the pair', async () => {
    const { pairId, creator, joiner } = await createPairedClients();

    await joiner.pairingApi.deletePair(pairId);

    expect(await observePair(creator, pairId).readNext()).toBeNull();
  });
});

describe('writeRecord', () => {
  it('commits offline writes in call order after restartConnection', async () => {
    const { pairId, creator, creatorUid, joiner } = await createPairedClients();
    const older = createEnvelope(pairId);
    const newer = { ...older, updatedAt: older.updatedAt + 1 };
    await disableNetwork(creator.connection.firestore);
    const writes = [older, newer].map(creator.transport.writeRecord);

    await creator.transport.restartConnection();
    await Promise.all(writes);

    expect(await observeRecords(joiner, pairId, creatorUid).readNext()).toMatchObject([
      { envelope: newer },
    ]);
  });

  it('uses the new claim on an open connection after pairing again', async () => {
    const { pairId: firstPairId, creator } = await createPairedClients();
    await creator.transport.writeRecord(createEnvelope(firstPairId));

    const { pairId } = await createPairedClients(creator);

    await expect(creator.transport.writeRecord(createEnvelope(pairId))).resolves.toBeUndefined();
  });

  it('rejects with permission-denied after the pair is deleted', async () => {
    const { pairId, creator, joiner } = await createPairedClients();
    await joiner.pairingApi.deletePair(pairId);

    const write = creator.transport.writeRecord(createEnvelope(pairId));

    await expect(write).rejects.toMatchObject({ name: 'ServerError', code: 'permission-denied' });
  });

  it('rejects with unauthenticated without a session', async () => {
    const write = createEmulatorClient().transport.writeRecord(createEnvelope(createPairId()));

    await expect(write).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});
