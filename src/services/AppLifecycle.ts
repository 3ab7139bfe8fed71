import type { Unsubscribe } from './Unsubscribe';

export interface AppLifecycle {
  isForeground: () => boolean;
  subscribeToForeground: (listener: (isForeground: boolean) => void) => Unsubscribe;
}
