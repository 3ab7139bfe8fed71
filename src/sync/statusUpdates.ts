import { combineUnsubscribes, observeInputs } from '../async/subscriptions';
import type { Unsubscribe } from '../services/Unsubscribe';
import { isCallObsolete } from './calls/callDispatcher';
import { listQueuedIds } from './session/uploadQueue';
import type { SyncContext, TimeTicks } from './SyncContext';

function hasPendingChanges(context: SyncContext): boolean {
  if (!context.store.pairing.getState().membership) return false;
  const hasPendingCall = context.calls
    .listCalls()
    // Deleting an expired document is not a change that the user made.
    .filter(({ call }) => call.name !== 'deleteRecord')
    .some((queuedCall) => !isCallObsolete(context, queuedCall));
  return hasPendingCall || listQueuedIds(context).length > 0;
}

/** A suspended app receives no connectivity events, so the state is read again when it resumes. */
export async function refreshOnlineStatus({ services, status }: SyncContext): Promise<void> {
  try {
    status.setState({ isOnline: await services.network.isOnline() });
  } catch (error) {
    services.logger.logError('Failed to read the network state', error);
  }
}

/** Keeps `isOnline` and `hasPendingChanges` current. A queued note stops counting at its expiry. */
export function startStatusUpdates(context: SyncContext, time: TimeTicks): Unsubscribe {
  const { services, store, status, calls } = context;
  void refreshOnlineStatus(context);

  return combineUnsubscribes([
    services.network.subscribeToOnline((isOnline) => status.setState({ isOnline })),
    services.lifecycle.subscribeToForeground(() => void refreshOnlineStatus(context)),
    observeInputs(
      [store, calls, time],
      () => ({ hasPendingChanges: hasPendingChanges(context) }),
      (fields) => status.setState(fields),
    ),
  ]);
}
