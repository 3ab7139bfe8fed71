import { createStore } from 'zustand/vanilla';
import { restartOnChange } from '../../async/restartOnChange';
import { subscribeWithRetry } from '../../async/subscribeWithRetry';
import { combineUnsubscribes } from '../../async/subscriptions';
import type { PairEvent } from '../../services/PushGateway';
import type { Services } from '../../services/Services';
import type { Unsubscribe } from '../../services/Unsubscribe';
import type { Observable } from '../../store/Observable';
import type { PairConnection, SyncStatus } from '../../sync/syncStatus';

type EventSource = Pick<PairConnection, 'pairId' | 'backend'>;

/** The events that the current connection has delivered, or `null` before its first snapshot. */
export interface EventInbox extends Observable<readonly PairEvent[] | null> {
  startListening: () => Unsubscribe;
}

export function createEventInbox(
  services: Services,
  syncStatus: Observable<SyncStatus>,
): EventInbox {
  const { setState, ...observable } = createStore<readonly PairEvent[] | null>(() => null);

  /** Listening starts after the stored records are downloaded, so a backlog is one batch. */
  function selectSource(): EventSource | null {
    const { connection, isCaughtUp } = syncStatus.getState();
    if (!connection || !isCaughtUp) return null;
    return { pairId: connection.pairId, backend: connection.backend };
  }

  function listenToSource({ pairId, backend }: EventSource): Unsubscribe {
    return combineUnsubscribes([
      subscribeWithRetry<PairEvent[]>(
        services,
        (observer) => backend.pushGateway.subscribeToEvents(pairId, observer),
        (newEvents) => setState((events) => [...(events ?? []), ...newEvents], true),
      ),
      () => setState(null, true),
    ]);
  }

  return {
    ...observable,
    startListening: () => restartOnChange([syncStatus], selectSource, listenToSource),
  };
}
