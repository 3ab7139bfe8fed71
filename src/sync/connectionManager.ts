import { createStore } from 'zustand/vanilla';
import { ServerError } from '../../contract/ServerError';
import { restartOnChange } from '../async/restartOnChange';
import { combineUnsubscribes } from '../async/subscriptions';
import { waitForState } from '../async/waitForState';
import { withTimeout } from '../async/withTimeout';
import { SECOND_MS } from '../domain/durations';
import type { Unsubscribe } from '../services/Unsubscribe';
import { selectIsPaired } from '../store/selectors';
import { startCallDispatcher } from './calls/callDispatcher';
import { startPairSession, type SessionTarget } from './session/pairSession';
import type { SyncContext } from './SyncContext';
import type { PairConnection } from './syncStatus';

/** Below the 30 seconds that iOS allows a background task. */
export const SYNC_ONCE_TIMEOUT_MS = 25 * SECOND_MS;

export type SyncOutcome = 'synced' | 'notPaired' | 'offline' | 'timeout';
type ConnectedTask = (connection: PairConnection) => Promise<void>;

/** Decides when the client uses the network: online, and in the foreground or in `syncOnce`. */
export interface ConnectionManager {
  startConnecting: () => Unsubscribe;
  /** Connects, uploads, downloads, runs `whileConnected` and disconnects, within a timeout. */
  syncOnce: (whileConnected?: ConnectedTask) => Promise<SyncOutcome>;
}

function startNetworkActivity(context: SyncContext): Unsubscribe {
  const { pairing } = context.store;

  function selectTarget(): SessionTarget | null {
    const { membership } = pairing.getState();
    return membership && { pairId: membership.pairId, uid: membership.uid };
  }

  return combineUnsubscribes([
    restartOnChange([pairing], selectTarget, (target) => startPairSession(context, target)),
    startCallDispatcher(context),
  ]);
}

export function createConnectionManager(context: SyncContext): ConnectionManager {
  const { services, store, status } = context;
  const demand = createStore(() => ({ isForeground: false, syncOnceCount: 0 }));

  async function waitUntilSynced(whileConnected?: ConnectedTask): Promise<SyncOutcome> {
    const { connection } = await waitForState(
      status,
      (state) =>
        !selectIsPaired(store) ||
        (state.connection !== null && state.isCaughtUp && !state.hasPendingChanges),
      SYNC_ONCE_TIMEOUT_MS,
    );
    if (!connection || !selectIsPaired(store)) return 'notPaired';
    await whileConnected?.(connection);
    return 'synced';
  }

  async function syncOnce(whileConnected?: ConnectedTask): Promise<SyncOutcome> {
    if (!selectIsPaired(store)) return 'notPaired';
    if (!status.getState().isOnline) return 'offline';
    demand.setState(({ syncOnceCount }) => ({ syncOnceCount: syncOnceCount + 1 }));
    try {
      return await withTimeout(waitUntilSynced(whileConnected), SYNC_ONCE_TIMEOUT_MS);
    } catch (error) {
      if (error instanceof ServerError && error.code === 'unavailable') return 'timeout';
      throw error;
    } finally {
      demand.setState(({ syncOnceCount }) => ({ syncOnceCount: syncOnceCount - 1 }));
    }
  }

  function handleForegroundChange(isForeground: boolean): void {
    // A change made just before leaving the app keeps the connection until it is sent.
    if (!isForeground && status.getState().hasPendingChanges) void syncOnce();
    demand.setState({ isForeground });
  }

  function shouldConnect(): boolean {
    const { isForeground, syncOnceCount } = demand.getState();
    return status.getState().isOnline && (isForeground || syncOnceCount > 0);
  }

  function startConnecting(): Unsubscribe {
    demand.setState({ isForeground: services.lifecycle.isForeground() });
    return combineUnsubscribes([
      services.lifecycle.subscribeToForeground(handleForegroundChange),
      restartOnChange(
        [demand, status],
        () => (shouldConnect() ? context : null),
        startNetworkActivity,
      ),
    ]);
  }

  return { startConnecting, syncOnce };
}
