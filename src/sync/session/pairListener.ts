import type { PairDocument } from '../../../contract/pair';
import { subscribeWithRetry } from '../../async/subscribeWithRetry';
import type { Unsubscribe } from '../../services/Unsubscribe';
import { endMembership, updateMembership } from '../membership';
import type { SessionContext } from '../SyncContext';

/** Only a server snapshot ends a membership here. A permission error alone keeps all state. */
async function applyPairSnapshot(
  context: SessionContext,
  pair: PairDocument | null,
): Promise<void> {
  const { services, store, cipher } = context;
  const { status, membership } = store.pairing.getState();
  if (membership?.pairId !== cipher.pairId) return;

  if (!pair?.memberIds.includes(membership.uid)) {
    await endMembership(context, status === 'waiting' ? 'inviteExpired' : 'partnerUnpaired');
    return;
  }

  const partnerUid = pair.memberIds.find((uid) => uid !== membership.uid);
  if (partnerUid === undefined || membership.partnerUid !== null) return;
  await updateMembership(
    store,
    cipher.pairId,
    { partnerUid },
    { status: 'paired', wasPaired: true, notice: 'paired' },
  );
  await services.keyStore.deleteSecret('pairingCode');
}

/** Follows the pair document: the partner joining, the pair ending, and `status.connection`. */
export function startPairListener(context: SessionContext, uid: string): Unsubscribe {
  const { services, status, backend, runPairingChange } = context;
  const { pairId } = context.cipher;

  return subscribeWithRetry<PairDocument | null>(
    services,
    (observer) => backend.transport.subscribeToPair(pairId, observer),
    async (pair) => {
      if (pair?.memberIds.includes(uid)) {
        status.setState({ connection: { pairId, uid, pair, backend } });
      }
      await runPairingChange(() => applyPairSnapshot(context, pair));
    },
  );
}
