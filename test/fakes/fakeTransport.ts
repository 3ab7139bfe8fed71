import type { Envelope } from '../../contract/envelope';
import { ServerError } from '../../contract/ServerError';
import type { NetworkMonitor } from '../../src/services/NetworkMonitor';
import type { SyncTransport } from '../../src/services/SyncTransport';
import { combineUnsubscribes } from '../../src/store/subscriptions';
import { createEmitter } from './emitter';
import { createFakeChannel } from './fakeChannel';
import type { FakeDatabase, StoredDocument } from './fakeDatabase';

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
    /** Delivers an earlier records snapshot again. `index` wraps around. */
    replaySnapshot: replays.emit,
    failListeners: listenerErrors.emit,
  };

  async function commitWrite(applyWrite: () => void) {
    await new Promise<void>(requests.sendMessage);
    applyWrite();
    await new Promise<void>(acknowledgements.sendMessage);
  }

  function openListener(observer: { onError: (error: ServerError) => void }) {
    let isOpen = true;
    const deliver = (notify: () => void) => snapshots.sendMessage(() => isOpen && notify());
    const close = combineUnsubscribes([
      () => (isOpen = false),
      listenerErrors.subscribe((error) => deliver(() => observer.onError(error))),
    ]);
    return { deliver, close };
  }

  const transport: SyncTransport = {
    subscribeToPair(pairId, observer) {
      const { deliver, close } = openListener(observer);
      const sendPair = () => deliver(() => observer.onSnapshot(database.getPair(pairId)));
      sendPair();
      return combineUnsubscribes([close, database.subscribeToPairChanges(sendPair)]);
    },

    subscribeToRecords(pairId, query, observer) {
      const { deliver, close } = openListener(observer);
      const sentSnapshots: StoredDocument[][] = [];

      const matchesQuery = ({ envelope, ownerUid, syncedAt }: StoredDocument) =>
        envelope.pairId === pairId && ownerUid === query.ownerUid && syncedAt >= query.sinceMs;

      function sendSnapshot(documents: StoredDocument[]) {
        sentSnapshots.push(documents);
        controls.documentReadCount += documents.length;
        deliver(() => observer.onSnapshot(documents));
      }

      if (!database.isMember(getUid(), pairId)) {
        deliver(() =>
          observer.onError(new ServerError('permission-denied', 'uid is not a member')),
        );
        return close;
      }
      sendSnapshot(database.listDocuments().filter(matchesQuery));
      return combineUnsubscribes([
        close,
        replays.subscribe((index) => sendSnapshot(sentSnapshots[index % sentSnapshots.length]!)),
        database.subscribeToDocumentWrites((document) => {
          if (matchesQuery(document)) sendSnapshot([document]);
        }),
      ]);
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
