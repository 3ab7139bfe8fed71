import { createSerialQueue } from '../../async/serialQueue';
import type { Services } from '../../services/Services';
import { throwStorageWriteError } from '../../store/storeErrors';
import { createMediaKey, decryptMedia, encryptMedia } from './mediaCipher';

/** Kept media, one file per record. The device key encrypts it, so it outlives the pair key. */
export interface KeptFiles {
  listKeptIds: () => Promise<string[]>;
  /** A crash leaves either the whole file or none. */
  saveKeptFile: (recordId: string, bytes: Uint8Array) => Promise<void>;
  /** Resolves with `null` when the file or the key is missing or unreadable. */
  readKeptFile: (recordId: string) => Promise<Uint8Array | null>;
  deleteKeptFile: (recordId: string) => Promise<void>;
}

export function createKeptFiles({
  files,
  keyStore,
  logger,
  random,
}: Pick<Services, 'files' | 'keyStore' | 'logger' | 'random'>): KeptFiles {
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
      try {
        const key = await keyStore.getSecret('deviceKey');
        if (key === null) return null;
        return await decryptMedia(await files.readFile(files.getUri('kept', recordId)), key);
      } catch (error) {
        logger.logError(`Failed to read kept file ${recordId}`, error);
        return null;
      }
    },
  };
}
