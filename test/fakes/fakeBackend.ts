import { ENDED_EXPIRES_AT, normalizeExpiry } from '../../contract/entitlement';
import { ServerError, type ServerErrorCode } from '../../contract/ServerError';
import { createFakeBlobStore } from '../../dev/fakes/fakeBlobStore';
import { createFakePushGateway, type SentEvent } from '../../dev/fakes/fakePushGateway';
import { decodeFakeReceipt } from '../../dev/fakes/fakeReceipt';
import { simulateRequest } from '../../dev/fakes/simulateRequest';
import type { NetworkMonitor } from '../../src/services/NetworkMonitor';
import type { VerificationOptions } from '../../src/services/PurchaseApi';
import { createEmitter } from './emitter';
import { createFakeClock } from './fakeClock';
import { createFakeDatabase } from './fakeDatabase';
import { createFakeTransport } from './fakeTransport';

export type FakeServer = ReturnType<typeof createFakeServer>;

/** An in-memory server. It uses no timer, so all its work completes in microtasks. */
export function createFakeServer(clock = createFakeClock()) {
  const database = createFakeDatabase(clock);
  const blobStore = createFakeBlobStore(clock);
  const events = createEmitter<SentEvent & { senderUid: string }>();
  let userCount = 0;

  /** Returns one device's backend. Its `session` persists across restarts of the app. */
  function createBackend(network: NetworkMonitor) {
    const session = {
      uid: null as string | null,
      /** While set, the pairing and purchase functions reject with this code. */
      failureCode: null as ServerErrorCode | null,
    };
    const signIn = () => (session.uid ??= `uid-${++userCount}`);

    async function callFunction<Result>(handleCall: (uid: string) => Result) {
      await simulateRequest((await network.isOnline()) ? session.failureCode : 'unavailable');
      return handleCall(signIn());
    }

    function verifyPurchase(uid: string, receipt: string, isRefresh = false) {
      const vendorPurchase = decodeFakeReceipt(receipt);
      if (!vendorPurchase) throw new ServerError('invalid-argument', 'receipt failed verification');
      const purchase = normalizeExpiry(vendorPurchase, clock.getNowMs());
      const isOwner = database.assignPurchase(uid, purchase, isRefresh);
      const expiresAt = isOwner ? purchase.expiresAt : ENDED_EXPIRES_AT;
      return { plan: purchase.plan, expiresAt, trialEnds: purchase.trialEnds };
    }

    const pushGateway = createFakePushGateway(clock, (sentEvent) =>
      events.emit({ ...sentEvent, senderUid: signIn() }),
    );
    events.subscribe(({ senderUid, pairId, event }) => {
      if (session.uid === null || !database.isMember(session.uid, pairId)) return;
      if (event.kind === 'match' || senderUid !== session.uid) {
        pushGateway.deliverEvent({ pairId, event });
      }
    });

    return {
      session,
      blobStore,
      pushGateway,
      transport: createFakeTransport(database, signIn, network),
      pairingApi: {
        getUid: async () => session.uid,
        createPair: (pairId: string) => callFunction((uid) => database.createPair(uid, pairId)),
        joinPair: (pairId: string) => callFunction((uid) => database.joinPair(uid, pairId)),
        deletePair: (pairId: string) => callFunction((uid) => database.deletePair(uid, pairId)),
      },
      purchaseApi: {
        verifyPurchase: (receipt: string, options?: VerificationOptions) =>
          callFunction((uid) => verifyPurchase(uid, receipt, options?.isRefresh)),
      },
    };
  }

  return { clock, database, blobStore, createBackend };
}
