import type { Envelope } from '../../contract/envelope';
import { ServerError } from '../../contract/ServerError';
import { combineUnsubscribes } from '../../src/async/subscriptions';
import type { NetworkMonitor } from '../../src/services/NetworkMonitor';
import type { RecordQuery, SyncTransport } from '../../src/services/SyncTransport';
import { createEmitter } from './emitter';
import { createFakeChannel } from './fakeChannel';
import type { FakeDatabase, StoredDocument } from './fakeDatabase';

export const FAKE_PAGE_SIZE = 100;

function createQueryFilter(pairId: string, query: RecordQuery) {
  return ({ envelope, ownerUid, syncedAt }: StoredDocument) =>
    envelope.pairId === pairId && ownerUid === query.ownerUid && syncedAt >= query.sinceMs;
}

function compareDocuments(left: StoredDocument, right: StoredDocument) {
  return left.syncedAt - right.syncedAt || left.envelope.id.localeCompare(right.envelope.id);
}

/** Like Firestore, it holds writes and snapshots while offline and delivers them in order. */
export function createFakeTransport(
  database: FakeDatabase,
  getUid: () => string,
  network: NetworkMonitor,
) {
  let isOnline = true;
  const requests = createFakeChannel(() => isOnline);
  const acknowledgements = createFakeChannel(() => isOnline);
  const snapshots = createFakeChannel(() => isOnline);
  const replays = createEmitter<number>();
  const listenerErrors = createEmitter<ServerError>();

  const channels = { requests, acknowledgements, snapshots };

  network.subscribeToOnline((value) => {
    isOnline = value;
    Object.values(channels).forEach((channel) => channel.flushMessages());
  });

  const controls = {
    channels,
    dropMessages: () => Object.values(channels).forEach((channel) => channel.dropMessages()),
    /** Every envelope passed to `writeRecord`, refused ones included. */
    sentEnvelopes: [] as Envelope[],
    documentReadCount: 0,
    restartCount: 0,
    shouldRefuseWrite: (_envelope: Envelope) => false,
    isCountUnavailable: false,
    /** While true, every page of a query but the first rejects. */
    isNextPageUnavailable: false,
    /** Delivers an earlier records snapshot again. `index` wraps around. */
    replaySnapshot: replays.emit,
    failListeners: listenerErrors.emit,
  };

  async function commitWrite(applyWrite: () => void) {
    await new Promise<void>(requests.sendMessage);
    applyWrite();
    await new Promise<void>(acknowledgements.sendMessage);
  }

  function runQuery(pairId: string, query: RecordQuery) {
    if (!isOnline) throw new ServerError('unavailable', 'isOnline is false');
    if (!database.isMember(getUid(), pairId)) {
      throw new ServerError('permission-denied', 'uid is not a member');
    }
    return database.listDocuments().filter(createQueryFilter(pairId, query)).sort(compareDocuments);
  }

  function openListener(observer: { onError: (error: ServerError) => void }) {
    let isOpen = true;
    const queueCallback = (notify: () => void) => snapshots.sendMessage(() => isOpen && notify());
    const closeListener = combineUnsubscribes([
      () => (isOpen = false),
      listenerErrors.subscribe((error) => queueCallback(() => observer.onError(error))),
    ]);
    return { queueCallback, closeListener };
  }

  const transport: SyncTransport = {
    subscribeToPair(pairId, observer) {
      const { queueCallback, closeListener } = openListener(observer);
      const sendPair = () => queueCallback(() => observer.onSnapshot(database.getPair(pairId)));
      sendPair();
      return combineUnsubscribes([closeListener, database.subscribeToPairChanges(sendPair)]);
    },

    subscribeToRecords(pairId, query, observer) {
      const { queueCallback, closeListener } = openListener(observer);
      const sentSnapshots: StoredDocument[][] = [];
      const matchesQuery = createQueryFilter(pairId, query);

      function sendSnapshot(documents: StoredDocument[]) {
        sentSnapshots.push(documents);
        controls.documentReadCount += documents.length;
        queueCallback(() => observer.onSnapshot(documents));
      }

      if (!database.isMember(getUid(), pairId)) {
        queueCallback(() =>
          observer.onError(new ServerError('permission-denied', 'uid is not a member')),
        );
        return closeListener;
      }
      sendSnapshot(database.listDocuments().filter(matchesQuery));
      return combineUnsubscribes([
        closeListener,
        replays.subscribe((index) => sendSnapshot(sentSnapshots[index % sentSnapshots.length]!)),
        database.subscribeToDocumentWrites((document) => {
          if (matchesQuery(document)) sendSnapshot([document]);
        }),
      ]);
    },

    async countRecords(pairId, query) {
      if (controls.isCountUnavailable) {
        throw new ServerError('unavailable', 'isCountUnavailable is true');
      }
      controls.documentReadCount += 1;
      return runQuery(pairId, query).length;
    },

    async readRecordPage(pairId, query, pageToken) {
      if (pageToken && controls.isNextPageUnavailable) {
        throw new ServerError('unavailable', 'isNextPageUnavailable is true');
      }
      const previousDocument = pageToken as StoredDocument | null;
      const documents = runQuery(pairId, query)
        .filter((document) => !previousDocument || compareDocuments(document, previousDocument) > 0)
        .slice(0, FAKE_PAGE_SIZE);
      controls.documentReadCount += documents.length;
      await new Promise<void>(snapshots.sendMessage);
      return { documents, nextPageToken: documents[FAKE_PAGE_SIZE - 1] ?? null };
    },

    writeRecord(envelope) {
      controls.sentEnvelopes.push(envelope);
      return commitWrite(() => {
        if (controls.shouldRefuseWrite(envelope)) {
          throw new ServerError('permission-denied', `Simulated refusal of ${envelope.id}`);
        }
        database.writeDocument(getUid(), envelope);
      });
    },

    deleteRecord: (pairId, recordId) =>
      commitWrite(() => database.deleteDocument(getUid(), pairId, recordId)),

    async restartConnection() {
      controls.restartCount += 1;
    },
  };

  return Object.assign(controls, transport);
}
