import { getEventId, type OutgoingEvent } from '../../contract/events';
import type { ServerErrorCode } from '../../contract/ServerError';
import type { Clock } from '../../src/services/Clock';
import type { PairEvent, PushGateway } from '../../src/services/PushGateway';
import type { SnapshotObserver } from '../../src/services/SyncTransport';
import { simulateRequest } from './simulateRequest';

export interface SentEvent {
  pairId: string;
  event: OutgoingEvent;
}

export interface FakePushGateway extends PushGateway {
  /** Every successful `sendEvent` call, repeated ones included. */
  readonly sentEvents: SentEvent[];
  /** While set, `registerDevice` and `sendEvent` reject with this code. */
  failureCode: ServerErrorCode | null;
  /** Stores an event for this device and notifies its subscribers, once per event id. */
  deliverEvent: (sentEvent: SentEvent) => void;
}

/** One device's in-memory `PushGateway`. `onSend` can route to another one's `deliverEvent`. */
export function createFakePushGateway(
  clock: Pick<Clock, 'getNowMs'>,
  onSend?: (sentEvent: SentEvent) => void,
): FakePushGateway {
  const eventsByPairId = new Map<string, PairEvent[]>();
  const subscriptions = new Set<{ pairId: string; observer: SnapshotObserver<PairEvent[]> }>();

  const gateway: FakePushGateway = {
    sentEvents: [],
    failureCode: null,

    async registerDevice() {
      await simulateRequest(gateway.failureCode);
      return 'fake-device-token';
    },

    async sendEvent(pairId, event) {
      await simulateRequest(gateway.failureCode);
      gateway.sentEvents.push({ pairId, event });
      onSend?.({ pairId, event });
    },

    subscribeToEvents(pairId, observer) {
      const subscription = { pairId, observer };
      let isCancelled = false;
      // Like Firestore, deliver the first snapshot after this function has returned.
      void Promise.resolve().then(() => {
        if (isCancelled) return;
        subscriptions.add(subscription);
        observer.onSnapshot(eventsByPairId.get(pairId) ?? []);
      });
      return () => {
        isCancelled = true;
        subscriptions.delete(subscription);
      };
    },

    deliverEvent({ pairId, event }) {
      const id = getEventId(event);
      const storedEvents = eventsByPairId.get(pairId) ?? [];
      if (storedEvents.some((storedEvent) => storedEvent.id === id)) return;

      const { kind, recordId } = event;
      const pairEvent = { id, kind, recordId, createdAt: clock.getNowMs() };
      eventsByPairId.set(pairId, [...storedEvents, pairEvent]);
      for (const subscription of subscriptions) {
        if (subscription.pairId === pairId) subscription.observer.onSnapshot([pairEvent]);
      }
    },
  };
  return gateway;
}
