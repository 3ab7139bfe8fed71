import { ServerError, type ServerErrorCode } from '../../../contract/ServerError';
import type { Backend } from '../../services/Backend';
import { saveOwnProfile } from '../../store/coupleActions';
import type { Membership } from '../../store/pairingState';
import { selectIsPaired, selectOwnProfile } from '../../store/selectors';
import { StorageWriteError } from '../../store/storeErrors';
import { dispatchPairDeletions } from '../calls/callDispatcher';
import type { PairCipher } from '../encryption';
import { deleteStaleSecrets, hasPartnerData, leavePair } from '../membership';
import { requireBackend } from '../requireBackend';
import { enqueueAllRecords } from '../session/uploadQueue';
import type { SyncContext } from '../SyncContext';
import { derivePairCipher, savePairKey } from './pairSecrets';

export type PairingFailureReason =
  | 'invalidCode'
  | 'ownCode'
  /** The code is unknown, used or expired. The server does not say which. */
  | 'codeNotFound'
  | 'alreadyPaired'
  /** The rows may hold a partner's data, and `isSamePartner` was not set. */
  | 'partnerUnconfirmed'
  | 'offline'
  | 'rateLimited'
  /** The build has no Firebase settings. */
  | 'noBackend'
  | 'storageFailure'
  | 'unexpected';

export type PairingResult = { ok: true } | { ok: false; reason: PairingFailureReason };

export interface PairingOptions {
  /** The user has confirmed that the existing story may be sent to this partner. */
  isSamePartner?: boolean;
}

/** The server's confirmation of a new member. `inviteExpiresAt` is `null` for the joiner. */
type Admission = Pick<Membership, 'pairId' | 'uid' | 'inviteExpiresAt'>;

interface PairingAttempt extends PairingOptions {
  code: string;
  requestAdmission: (backend: Backend, cipher: PairCipher) => Promise<Admission>;
}

const REASONS_BY_ERROR_CODE: Partial<Record<ServerErrorCode, PairingFailureReason>> = {
  'not-found': 'codeNotFound',
  unavailable: 'offline',
  'resource-exhausted': 'rateLimited',
};

function getFailureReason(error: unknown): PairingFailureReason {
  if (error instanceof ServerError) return REASONS_BY_ERROR_CODE[error.code] ?? 'unexpected';
  return error instanceof StorageWriteError ? 'storageFailure' : 'unexpected';
}

async function findFailedPrecondition(
  { services, store }: SyncContext,
  { isSamePartner }: PairingOptions,
): Promise<PairingFailureReason | null> {
  await store.records.loadAllRows();
  if (!services.loadBackend) return 'noBackend';
  if (selectIsPaired(store)) return 'alreadyPaired';
  if (hasPartnerData(store) && !isSamePartner) return 'partnerUnconfirmed';
  return (await services.network.isOnline()) ? null : 'offline';
}

/** The last write starts the membership. A crash before it leaves the device without a pair. */
async function startMembership(
  context: SyncContext,
  code: string,
  admission: Admission,
): Promise<void> {
  const isJoiner = admission.inviteExpiresAt === null;
  await savePairKey(context.services.keyStore, code);
  if (!isJoiner) await context.services.keyStore.setSecret('pairingCode', code);
  await enqueueAllRecords(context);
  await context.store.pairing.updateValue((state) => ({
    ...state,
    status: isJoiner ? 'paired' : 'waiting',
    wasPaired: state.wasPaired || isJoiner,
    notice: null,
    membership: {
      ...admission,
      partnerUid: null,
      cursor: [],
      isStartDateUndecided: isJoiner,
      partnerCouple: null,
    },
  }));
}

/** The steps that creating and joining share. It never rejects. */
export async function attemptPairing(
  context: SyncContext,
  attempt: PairingAttempt,
): Promise<PairingResult> {
  const { services, store } = context;
  try {
    const failedPrecondition = await findFailedPrecondition(context, attempt);
    if (failedPrecondition) return { ok: false, reason: failedPrecondition };

    await dispatchPairDeletions(context);
    if (!selectOwnProfile(store)) {
      await saveOwnProfile(store, { timeZone: services.clock.getTimeZone() });
    }
    const cipher = await derivePairCipher(attempt.code, services.random);
    const admission = await attempt.requestAdmission(await requireBackend(services), cipher);
    // An open invitation ends only now, so that a mistyped code does not cancel it.
    await leavePair(context);
    await startMembership(context, attempt.code, admission);
    return { ok: true };
  } catch (error) {
    const reason = getFailureReason(error);
    if (reason === 'unexpected') services.logger.logError('Pairing failed', error);
    await deleteStaleSecrets(context);
    return { ok: false, reason };
  }
}
