import type { NetworkMonitor } from '../../src/services/NetworkMonitor';

/** The emulators are on loopback, so they are reachable even when the computer is offline. */
export const network: NetworkMonitor = {
  isOnline: () => Promise.resolve(true),
  subscribeToOnline: () => () => undefined,
};
