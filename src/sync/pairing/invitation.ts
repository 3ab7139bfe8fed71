import { withTimeout } from '../../async/withTimeout';
import { createPairingCode, PAIRING_CODE_LENGTH, parsePairingCode } from '../../domain/pairingCode';
import { COUPLE_RECORD_ID } from '../../domain/records';
import type { Backend } from '../../services/Backend';
import type { AppStore } from '../../store/appStore';
import type { PairCipher } from '../encryption';
import { leavePair } from '../membership';
import { ACKNOWLEDGEMENT_TIMEOUT_MS } from '../session/uploader';
import type { SyncContext } from '../SyncContext';
import { attemptPairing, type PairingOptions, type PairingResult } from './pairingAttempt';

/** A joiner needs these two records even if the creator's device never connects again. */
async function uploadCoupleAndProfile(
  store: AppStore,
  { transport }: Backend,
  cipher: PairCipher,
): Promise<void> {
  const writes = [COUPLE_RECORD_ID, store.getDeviceId()].map((recordId) => {
    const row = store.records.getRow(recordId);
    if (!row) throw new Error(`An invitation requires the record ${recordId}`);
    return transport.writeRecord(cipher.encryptRecord(row.record));
  });
  await withTimeout(Promise.all(writes), ACKNOWLEDGEMENT_TIMEOUT_MS);
}

export function createInvitation(
  context: SyncContext,
  options: PairingOptions,
): Promise<PairingResult> {
  const code = createPairingCode(context.services.random.getRandomBytes(PAIRING_CODE_LENGTH));
  return attemptPairing(context, {
    ...options,
    code,
    async requestAdmission(backend, cipher) {
      const { uid, inviteExpiresAt } = await backend.pairingApi.createPair(cipher.pairId);
      // The new claim gives no access to an earlier invitation, so that one must not outlive it.
      await leavePair(context);
      await uploadCoupleAndProfile(context.store, backend, cipher);
      return { pairId: cipher.pairId, uid, inviteExpiresAt };
    },
  });
}

export async function acceptInvitation(
  context: SyncContext,
  text: string,
  options: PairingOptions,
): Promise<PairingResult> {
  const code = parsePairingCode(text);
  if (code === null) return { ok: false, reason: 'invalidCode' };
  const ownCode = await context.services.keyStore.getSecret('pairingCode');
  if (code === ownCode) return { ok: false, reason: 'ownCode' };

  return attemptPairing(context, {
    ...options,
    code,
    async requestAdmission(backend, cipher) {
      const { uid } = await backend.pairingApi.joinPair(cipher.pairId);
      return { pairId: cipher.pairId, uid, inviteExpiresAt: null };
    },
  });
}
