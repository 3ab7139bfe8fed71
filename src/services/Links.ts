import type { Unsubscribe } from './Unsubscribe';

/** Deep links as the operating system delivers them, fragment included. */
export interface Links {
  getInitialUrl: () => Promise<string | null>;
  subscribeToUrls: (listener: (url: string) => void) => Unsubscribe;
  /** Opens this app's page in the system settings. */
  openSystemSettings: () => Promise<void>;
}
