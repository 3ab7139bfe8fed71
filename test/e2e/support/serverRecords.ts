import { envelopeSchema } from '../../../contract/envelope';
import type { RecordType } from '../../../src/domain/recordData';
import { decryptRecord } from '../../../src/sync/encryption';
import { readPairCollection } from '../../emulator/adminDatabase';
import type { Device } from './device';

/** Returns both members' documents of `type`, decrypted with the device's key. */
export async function readServerRecords({ page }: Device, type: RecordType) {
  const { pairId, keyHex } = await page.evaluate(async () => {
    const { store, services } = window.twoglow.runtime;
    return {
      pairId: store.pairing.getState().membership!.pairId,
      keyHex: await services.keyStore.getSecret('pairKey'),
    };
  });
  const key = Buffer.from(keyHex!, 'hex');
  const documents = await readPairCollection(pairId, 'records');
  return documents
    .map((document) => envelopeSchema.parse(document))
    .map((envelope) => ({ updatedAt: envelope.updatedAt, ...decryptRecord(envelope, key) }))
    .filter((record) => record.type === type);
}
