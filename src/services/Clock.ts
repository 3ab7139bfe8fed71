import type { Unsubscribe } from './Unsubscribe';

export interface Clock {
  getNowMs: () => number;
  /** Returns the device's IANA time zone. */
  getTimeZone: () => string;
  /** Calls `listener` when the time or the zone may have changed discontinuously. */
  subscribeToChanges: (listener: () => void) => Unsubscribe;
}
