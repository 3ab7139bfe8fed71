import type { Unsubscribe } from './Unsubscribe';

/** The operating system's view of connectivity. Reading it sends no request. */
export interface NetworkMonitor {
  isOnline: () => Promise<boolean>;
  subscribeToOnline: (listener: (isOnline: boolean) => void) => Unsubscribe;
}
