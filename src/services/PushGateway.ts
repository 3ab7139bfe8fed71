import type { EventKind, OutgoingEvent } from '../../contract/events';
import type { SnapshotObserver } from './SyncTransport';
import type { Unsubscribe } from './Unsubscribe';

export interface PairEvent {
  /** `<kind>_<recordId>`, or the match flag for a `match`. */
  id: string;
  kind: EventKind;
  recordId: string;
  /** The server time, in epoch milliseconds. */
  createdAt: number;
}

export interface PushGateway {
  /** Returns the token that addresses this device. */
  registerDevice: () => Promise<string>;
  /** Idempotent. Rejects with a `ServerError`. */
  sendEvent: (pairId: string, event: OutgoingEvent) => Promise<void>;
  /** Delivers the stored events addressed to this device, then each new one, oldest first. */
  subscribeToEvents: (pairId: string, observer: SnapshotObserver<PairEvent[]>) => Unsubscribe;
}
