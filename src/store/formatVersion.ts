import type { KeyValueStorage } from '../services/KeyValueStorage';
import { throwStorageWriteError, UnsupportedFormatError } from './storeErrors';

const FORMAT_VERSION_KEY = 'formatVersion';
const FORMAT_VERSION = '1';

/** Marks empty storage with `FORMAT_VERSION`, and rejects storage of any other version unchanged. */
export async function ensureFormatVersion(storage: KeyValueStorage): Promise<void> {
  const storedVersion = (await storage.readItems([FORMAT_VERSION_KEY])).get(FORMAT_VERSION_KEY);
  if (storedVersion === undefined) {
    await storage.writeItems([[FORMAT_VERSION_KEY, FORMAT_VERSION]]).catch(throwStorageWriteError);
  } else if (storedVersion !== FORMAT_VERSION) {
    throw new UnsupportedFormatError(
      `Stored formatVersion ${storedVersion} is not FORMAT_VERSION (${FORMAT_VERSION})`,
    );
  }
}
