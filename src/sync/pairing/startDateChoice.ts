import {
  COUPLE_RECORD_ID,
  getNextUpdatedAt,
  isLiveRecord,
  type LiveRecord,
} from '../../domain/records';
import type { AppStore } from '../../store/appStore';
import { selectCouple } from '../../store/selectors';
import { isMemberOf, updateMembership } from '../membership';
import type { SyncContext } from '../SyncContext';

export type StartDateSource = 'own' | 'partner';

/** Returns the creator's `couple` record from its arrival until the joiner's choice. */
function selectPartnerCouple(store: AppStore): LiveRecord<'couple'> | null {
  const record = store.pairing.getState().membership?.partnerCouple;
  return record && isLiveRecord(record, 'couple') ? record : null;
}

/** Returns the partner's start date while the joiner has to choose between it and their own. */
export function selectConflictingStartDate(store: AppStore): string | null {
  const ownDate = selectCouple(store)?.startDate;
  const partnerDate = selectPartnerCouple(store)?.data.startDate;
  return ownDate && partnerDate && ownDate !== partnerDate ? partnerDate : null;
}

/** Saves the chosen `couple` record with a stamp above both versions, and starts to sync it. */
export async function chooseStartDate(
  { services, store }: SyncContext,
  source: StartDateSource,
): Promise<void> {
  const pairId = store.pairing.getState().membership?.pairId;
  const partnerCouple = selectPartnerCouple(store);
  if (pairId === undefined || !partnerCouple) return;

  await store.records.applyChanges(() => {
    if (!isMemberOf(store, pairId)) return {};
    const ownCouple = store.records.getRecord('couple', COUPLE_RECORD_ID);
    if (!ownCouple) return { rows: [{ record: partnerCouple, isPending: false }] };
    const previousUpdatedAt = Math.max(ownCouple.updatedAt, partnerCouple.updatedAt);
    const record = {
      ...(source === 'own' ? ownCouple : partnerCouple),
      deviceId: store.getDeviceId(),
      updatedAt: getNextUpdatedAt(services.clock.getNowMs(), previousUpdatedAt),
    };
    return { rows: [{ record, isPending: true }] };
  });
  await updateMembership(store, pairId, { isStartDateUndecided: false, partnerCouple: null });
}

/**
 * Holds the partner's `couple` record for the joiner's choice. Returns false when the start date is
 * already decided, in which case the record is merged like any other.
 */
export function holdPartnerCouple(
  { store, runPairingChange }: SyncContext,
  pairId: string,
  partnerCouple: LiveRecord<'couple'>,
): Promise<boolean> {
  return runPairingChange(async () => {
    if (!store.pairing.getState().membership?.isStartDateUndecided) return false;
    await updateMembership(store, pairId, { partnerCouple });
    return true;
  });
}

/** Takes the held record when the joiner has no start date, or the same one. */
export function adoptStartDateUnlessConflicting(context: SyncContext): Promise<void> {
  return context.runPairingChange(async () => {
    if (selectConflictingStartDate(context.store) !== null) return;
    await chooseStartDate(context, 'partner');
  });
}
