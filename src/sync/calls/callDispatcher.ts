import { ServerError, type ServerErrorCode } from '../../../contract/ServerError';
import { createRetryingTask } from '../../async/retryingTask';
import { combineUnsubscribes, observeInputs } from '../../async/subscriptions';
import { withTimeout } from '../../async/withTimeout';
import { isRemovable } from '../../domain/expiry';
import type { Backend } from '../../services/Backend';
import type { Unsubscribe } from '../../services/Unsubscribe';
import type { Row } from '../../store/rowStorage';
import { isMemberOf } from '../membership';
import { requireBackend } from '../requireBackend';
import { ACKNOWLEDGEMENT_TIMEOUT_MS } from '../session/uploader';
import type { SyncContext } from '../SyncContext';
import { isPairDeletion, type QueuedCall } from './callQueue';

/** Refusals that a retry cannot change. Keeping such a call would block the calls behind it. */
const PERMANENT_ERROR_CODES: readonly ServerErrorCode[] = [
  'not-found',
  'permission-denied',
  'invalid-argument',
  'failed-precondition',
];

function getUnexpiredRow({ services, store }: SyncContext, recordId: string): Row | null {
  const row = store.records.getRow(recordId);
  return row && !isRemovable(row.record, services.clock.getNowMs()) ? row : null;
}

/** An obsolete call is dropped without a request. */
export function isCallObsolete(context: SyncContext, { pairId, call }: QueuedCall): boolean {
  if (call.name === 'deletePair') return false;
  if (!isMemberOf(context.store, pairId)) return true;
  if (call.name === 'sendEvent') return !getUnexpiredRow(context, call.event.recordId)?.record.data;
  // A version that arrived after the removal, such as a keep, has restored the record.
  if (call.name === 'deleteRecord') return getUnexpiredRow(context, call.recordId) !== null;
  return false;
}

/** An event follows its record's acknowledgement, so that the partner can read that record. */
function isWaitingForUpload(context: SyncContext, queuedCall: QueuedCall): boolean {
  const { call } = queuedCall;
  if (call.name !== 'sendEvent' || isCallObsolete(context, queuedCall)) return false;
  return context.store.records.getRow(call.event.recordId)?.isPending ?? false;
}

function findNextCall(context: SyncContext): QueuedCall | undefined {
  return context.calls.listCalls().find((queuedCall) => !isWaitingForUpload(context, queuedCall));
}

function sendCall(backend: Backend, { pairId, call }: QueuedCall): Promise<unknown> {
  switch (call.name) {
    case 'sendEvent':
      return backend.pushGateway.sendEvent(pairId, call.event);
    case 'startBlobExpiry':
      return backend.blobStore.startBlobExpiry(call.blobRef);
    case 'deleteBlob':
      return backend.blobStore.deleteBlob(call.blobRef);
    case 'deleteRecord':
      return withTimeout(
        backend.transport.deleteRecord(pairId, call.recordId),
        ACKNOWLEDGEMENT_TIMEOUT_MS,
      );
    case 'deletePair':
      return backend.pairingApi.deletePair(pairId);
  }
}

/** Removes the call from the queue, or rejects and leaves it there for a retry. */
async function dispatchCall(context: SyncContext, queuedCall: QueuedCall): Promise<void> {
  const { services, calls } = context;
  try {
    if (!isCallObsolete(context, queuedCall)) {
      await sendCall(await requireBackend(services), queuedCall);
    }
  } catch (error) {
    if (!(error instanceof ServerError && PERMANENT_ERROR_CODES.includes(error.code))) throw error;
    services.logger.logError(`The server refused the queued call ${queuedCall.call.name}`, error);
  }
  await calls.removeCalls((entry) => entry === queuedCall);
}

/** Precedes creating or joining a pair, so that the former partner is unpaired first. */
export async function dispatchPairDeletions(context: SyncContext): Promise<void> {
  await context.calls.loadCalls();
  for (const queuedCall of context.calls.listCalls().filter(isPairDeletion)) {
    await dispatchCall(context, queuedCall);
  }
}

/** Sends the queued calls one at a time, in order. An empty queue does not load the backend. */
export function startCallDispatcher(context: SyncContext): Unsubscribe {
  const task = createRetryingTask(context.services, 'dispatch calls', async () => {
    const queuedCall = findNextCall(context);
    if (queuedCall) await dispatchCall(context, queuedCall);
  });

  return combineUnsubscribes([
    task.stopTask,
    observeInputs(
      [context.calls, context.store],
      () => ({ nextCall: findNextCall(context) }),
      task.requestRun,
    ),
  ]);
}
