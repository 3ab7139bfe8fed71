import { restartOnChange } from '../../async/restartOnChange';
import { createRetryingTask } from '../../async/retryingTask';
import { combineUnsubscribes } from '../../async/subscriptions';
import type { Unsubscribe } from '../../services/Unsubscribe';
import type { Membership } from '../../store/pairingState';
import { isMemberOf, leavePair } from '../membership';
import { loadPairCipher } from '../pairing/pairSecrets';
import { requireBackend } from '../requireBackend';
import type { SessionContext, SyncContext } from '../SyncContext';
import { DISCONNECTED_STATUS } from '../syncStatus';
import { startDownloader } from './downloader';
import { startPairListener } from './pairListener';
import { startUploader } from './uploader';

export type SessionTarget = Pick<Membership, 'pairId' | 'uid'>;

/** Returns `null` when the key or the Firebase session of `target` is no longer on this device. */
async function loadSessionContext(
  context: SyncContext,
  target: SessionTarget,
): Promise<SessionContext | null> {
  const cipher = await loadPairCipher(context.services);
  const backend = await requireBackend(context.services);
  const uid = await backend.pairingApi.getUid();
  return cipher?.pairId === target.pairId && uid === target.uid
    ? { ...context, backend, cipher }
    : null;
}

function startTransfers(session: SessionContext, uid: string): Unsubscribe {
  const { pairing } = session.store;
  return combineUnsubscribes([
    startPairListener(session, uid),
    startUploader(session),
    restartOnChange(
      [pairing],
      () => pairing.getState().membership?.partnerUid ?? null,
      (partnerUid) => startDownloader(session, partnerUid),
    ),
  ]);
}

/** One connection to the pair. It holds no state that the next session needs. */
export function startPairSession(context: SyncContext, target: SessionTarget): Unsubscribe {
  const { services, store, status, runPairingChange } = context;
  let stopTransfers: Unsubscribe | undefined;

  const connectTask = createRetryingTask(services, 'connect to the pair', async (signal) => {
    const session = await loadSessionContext(context, target);
    if (!session) {
      await runPairingChange(async () => {
        if (isMemberOf(store, target.pairId)) await leavePair(context, 'credentialsMissing');
      });
      return;
    }
    await session.backend.transport.restartConnection();
    if (!signal.aborted) stopTransfers = startTransfers(session, target.uid);
  });
  connectTask.requestRun();

  return () => {
    connectTask.stopTask();
    stopTransfers?.();
    status.setState(DISCONNECTED_STATUS);
  };
}
