import type { AppStore } from '../store/appStore';
import type { Membership, PairingNotice, PairingState } from '../store/pairingState';
import { isOwnDevice } from '../store/selectors';
import { isPairDeletion } from './calls/callQueue';
import { deletePairSecrets } from './pairing/pairSecrets';
import type { SyncContext } from './SyncContext';

export function isMemberOf(store: AppStore, pairId: string): boolean {
  return store.pairing.getState().membership?.pairId === pairId;
}

/**
 * Whether the rows may hold a partner's data, so that pairing must ask who the partner is. Another
 * user's profile is evidence too, which holds even if the pairing state was corrupt.
 */
export function hasPartnerData(store: AppStore): boolean {
  return (
    store.pairing.getState().wasPaired ||
    store.records.listRecords('profile').some(({ id }) => !isOwnDevice(store, id))
  );
}

/** Does nothing once the membership in `pairId` has ended, so a late result cannot restore it. */
export function updateMembership(
  store: AppStore,
  pairId: string,
  membershipFields: Partial<Membership>,
  stateFields: Partial<Omit<PairingState, 'membership'>> = {},
): Promise<void> {
  return store.pairing.updateValue((state) =>
    state.membership?.pairId === pairId
      ? { ...state, ...stateFields, membership: { ...state.membership, ...membershipFields } }
      : state,
  );
}

/**
 * Ends the membership on this device and keeps every row. Call it inside `runPairingChange`.
 * After a crash between the steps, the next launch deletes the key and drops the calls.
 */
export async function endMembership(
  { services, store, calls }: SyncContext,
  notice: PairingNotice | null,
): Promise<void> {
  await store.pairing.updateValue((state) => ({
    ...state,
    status: state.wasPaired ? 'unpaired' : 'none',
    membership: null,
    notice,
  }));
  await deletePairSecrets(services.keyStore);
  await calls.removeCalls((queuedCall) => !isPairDeletion(queuedCall));
}

/** Like `endMembership`, but first queues `deletePair`, so that no crash can skip it. */
export async function leavePair(
  context: SyncContext,
  notice: PairingNotice | null = null,
): Promise<void> {
  const { membership } = context.store.pairing.getState();
  if (!membership) return;
  await context.calls.appendCalls(membership.pairId, [{ name: 'deletePair' }]);
  await endMembership(context, notice);
}

/** Deletes secrets left by an earlier install, a failed pairing or an interrupted state change. */
export async function deleteStaleSecrets({ services, store }: SyncContext): Promise<void> {
  const { status } = store.pairing.getState();
  try {
    if (status === 'paired') await services.keyStore.deleteSecret('pairingCode');
    else if (status !== 'waiting') await deletePairSecrets(services.keyStore);
  } catch (error) {
    services.logger.logError('Failed to delete stale pair secrets', error);
  }
}
