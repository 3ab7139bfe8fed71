import type { Services } from '../../services/Services';
import { createSerialQueue } from '../../store/serialQueue';
import { throwStorageWriteError } from '../../store/storeErrors';
import { createMediaKey, decryptMedia, encryptMedia } from './mediaCipher';

/** Kept media, one file per record. The device key encrypts it, so it outlives the pair key. */
export interface KeptFiles {
  listKeptIds: () => Promise<string[]>;
  /** A crash leaves either the whole file or none. */
  saveKeptFile: (recordId: string, bytes: Uint8Array) => Promise<void>;
  /** The file must exist. Resolves with `null` when it fails decryption. */
  readKeptFile: (recordId: string) => Promise<Uint8Array | null>;
  deleteKeptFile: (recordId: string) => Promise<void>;
}

export function createKeptFiles({
  files,
  keyStore,
  random,
}: Pick<Services, 'files' | 'keyStore' | 'random'>): KeptFiles {
  const runSerially = createSerialQueue();

  /** Runs serially, so that two first uses do not each create a key. */
  function ensureDeviceKey(): Promise<string> {
    return runSerially(async () => {
      const storedKey = await keyStore.getSecret('deviceKey');
      if (storedKey !== null) return storedKey;
      const key = await createMediaKey(random);
      await keyStore.setSecret('deviceKey', key);
      return key;
    });
  }

  return {
    listKeptIds: () => files.listFileNames('kept'),
    deleteKeptFile: (recordId) => files.deleteFile(files.getUri('kept', recordId)),

    async saveKeptFile(recordId, bytes) {
      const encryptedBytes = await encryptMedia(bytes, await ensureDeviceKey(), random);
      const partialUri = files.getUri('temporary', `${recordId}.partial`);
      await files.writeFile(partialUri, encryptedBytes).catch(throwStorageWriteError);
      await files.moveFile(partialUri, files.getUri('kept', recordId));
    },

    async readKeptFile(recordId) {
      return decryptMedia(
        await files.readFile(files.getUri('kept', recordId)),
        await ensureDeviceKey(),
      );
    },
  };
}
