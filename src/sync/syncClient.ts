import { createStore } from 'zustand/vanilla';
import { createSerialQueue } from '../async/serialQueue';
import { combineUnsubscribes } from '../async/subscriptions';
import type { MoodMatch } from '../domain/moods';
import type { Unsubscribe } from '../services/Unsubscribe';
import type { AppStore } from '../store/appStore';
import type { Observable } from '../store/Observable';
import { createCallQueue, type Call } from './calls/callQueue';
import { createConnectionManager, type ConnectionManager } from './connectionManager';
import { discardUnsentNotes, startExpirySweep } from './expirySweep';
import { deleteStaleSecrets } from './membership';
import { createPairingActions, type PairingActions } from './pairing/pairingActions';
import { loadPairCipher } from './pairing/pairSecrets';
import { refreshOnlineStatus, startStatusUpdates } from './statusUpdates';
import type { SyncContext, SyncServices, TimeTicks } from './SyncContext';
import { INITIAL_STATUS, type SyncStatus } from './syncStatus';

/** Keeps `store` equal to the partner's. Without a pair it never calls `loadBackend`. */
export interface SyncClient extends Pick<ConnectionManager, 'syncOnce'> {
  status: Observable<SyncStatus>;
  pairing: PairingActions;
  /** Call it once all rows are loaded. Expiry is checked at each change of `time`. */
  startSync: (time: TimeTicks) => Promise<Unsubscribe>;
  /** Persists `call`, or does nothing without a pair. An event's record must be saved first. */
  enqueueCall: (call: Exclude<Call, { name: 'deleteRecord' | 'deletePair' }>) => Promise<void>;
  /** Returns `null` without a pair. */
  getMatchFlag: (match: MoodMatch) => Promise<string | null>;
  /** Removes notes that expired before their upload was acknowledged, without tombstones. */
  discardUnsentNotes: (ids: readonly string[]) => Promise<void>;
}

export function createSyncClient(services: SyncServices, store: AppStore): SyncClient {
  const status = createStore(() => INITIAL_STATUS);
  const calls = createCallQueue(services);
  const runPairingChange = createSerialQueue();
  const context: SyncContext = { services, store, status, calls, runPairingChange };
  const connectionManager = createConnectionManager(context);

  return {
    status,
    pairing: createPairingActions(context),
    discardUnsentNotes: (ids) => discardUnsentNotes(context, ids),

    async startSync(time) {
      await calls.loadCalls();
      void runPairingChange(() => deleteStaleSecrets(context));
      return combineUnsubscribes([
        startStatusUpdates(context, time),
        startExpirySweep(context, time),
        connectionManager.startConnecting(),
      ]);
    },

    async syncOnce(whileConnected) {
      await refreshOnlineStatus(context);
      return connectionManager.syncOnce(whileConnected);
    },

    async enqueueCall(call) {
      const { membership } = store.pairing.getState();
      if (membership) await calls.appendCalls(membership.pairId, [call]);
    },

    async getMatchFlag(match) {
      const cipher = await loadPairCipher(services);
      return cipher?.deriveMatchFlag(match) ?? null;
    },
  };
}
