import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { NetworkMonitor } from '../services/NetworkMonitor';

/** An unknown state counts as online, so that it never blocks a request. */
function isOnlineState({ isConnected }: NetworkState): boolean {
  return isConnected !== false;
}

export const network: NetworkMonitor = {
  isOnline: async () => isOnlineState(await getNetworkStateAsync()),

  subscribeToOnline(listener) {
    const subscription = addNetworkStateListener((state) => listener(isOnlineState(state)));
    return () => subscription.remove();
  },
};
