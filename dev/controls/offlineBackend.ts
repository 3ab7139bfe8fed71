import { ServerError } from '../../contract/ServerError';
import { observeInputs } from '../../src/async/subscriptions';
import type { Backend } from '../../src/services/Backend';
import type { Unsubscribe } from '../../src/services/Unsubscribe';
import type { Observable } from '../../src/store/Observable';

type Request<Args extends unknown[], Result> = (...args: Args) => Promise<Result>;

/** While `isOffline`, no operation reaches `backend`, and each behaves as it does without a network. */
export function withOfflineBackend(
  { pairingApi, transport, purchaseApi, pushGateway, blobStore }: Backend,
  settings: Observable<{ isOffline: boolean }>,
): Backend {
  const isOffline = () => settings.getState().isOffline;

  function waitUntilOnline(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = settings.subscribe(() => {
        if (isOffline()) return;
        unsubscribe();
        resolve();
      });
    });
  }

  function rejectWhileOffline<Args extends unknown[], Result>(send: Request<Args, Result>) {
    return (...args: Args) =>
      isOffline()
        ? Promise.reject(new ServerError('unavailable', 'The dev setting isOffline is true'))
        : send(...args);
  }

  function deferWhileOffline<Args extends unknown[], Result>(send: Request<Args, Result>) {
    return async (...args: Args) => {
      if (isOffline()) await waitUntilOnline();
      return send(...args);
    };
  }

  function suspendWhileOffline<Args extends unknown[]>(subscribe: (...args: Args) => Unsubscribe) {
    return (...args: Args): Unsubscribe => {
      let unsubscribe: Unsubscribe | undefined;
      const stopObserving = observeInputs([settings], isOffline, (isSuspended) => {
        unsubscribe?.();
        unsubscribe = isSuspended ? undefined : subscribe(...args);
      });
      return () => {
        stopObserving();
        unsubscribe?.();
      };
    };
  }

  return {
    pairingApi: {
      ...pairingApi,
      createPair: rejectWhileOffline(pairingApi.createPair),
      joinPair: rejectWhileOffline(pairingApi.joinPair),
      deletePair: rejectWhileOffline(pairingApi.deletePair),
    },
    transport: {
      ...transport,
      subscribeToPair: suspendWhileOffline(transport.subscribeToPair),
      subscribeToRecords: suspendWhileOffline(transport.subscribeToRecords),
      countRecords: rejectWhileOffline(transport.countRecords),
      readRecordPage: rejectWhileOffline(transport.readRecordPage),
      writeRecord: deferWhileOffline(transport.writeRecord),
      deleteRecord: deferWhileOffline(transport.deleteRecord),
    },
    purchaseApi: { verifyPurchase: rejectWhileOffline(purchaseApi.verifyPurchase) },
    pushGateway: {
      ...pushGateway,
      sendEvent: rejectWhileOffline(pushGateway.sendEvent),
      subscribeToEvents: suspendWhileOffline(pushGateway.subscribeToEvents),
    },
    blobStore: {
      putBlob: rejectWhileOffline(blobStore.putBlob),
      getBlob: rejectWhileOffline(blobStore.getBlob),
      startBlobExpiry: rejectWhileOffline(blobStore.startBlobExpiry),
      deleteBlob: rejectWhileOffline(blobStore.deleteBlob),
    },
  };
}
