import type { StoreApi } from 'zustand/vanilla';
import type { SerialQueue } from '../async/serialQueue';
import type { Backend } from '../services/Backend';
import type { Services } from '../services/Services';
import type { Unsubscribe } from '../services/Unsubscribe';
import type { AppStore } from '../store/appStore';
import type { CallQueue } from './calls/callQueue';
import type { PairCipher } from './encryption';
import type { SyncStatus } from './syncStatus';

export type SyncServices = Pick<
  Services,
  | 'clock'
  | 'files'
  | 'keyStore'
  | 'lifecycle'
  | 'loadBackend'
  | 'logger'
  | 'network'
  | 'random'
  | 'storage'
>;

/** Notifies its listeners whenever a record may have expired. */
export interface TimeTicks {
  subscribe: (listener: () => void) => Unsubscribe;
}

/** The dependencies that the modules of one sync client share. */
export interface SyncContext {
  services: SyncServices;
  store: AppStore;
  status: StoreApi<SyncStatus>;
  calls: CallQueue;
  /** Serialises all that starts or ends a membership, so the stored key always belongs to it. */
  runPairingChange: SerialQueue;
}

/** The dependencies of the modules that run while connected to the pair `cipher.pairId`. */
export interface SessionContext extends SyncContext {
  backend: Backend;
  cipher: PairCipher;
}
