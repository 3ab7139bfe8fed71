import { base64 } from '@scure/base';
import type { RandomSource } from '../../services/RandomSource';

/** The cipher is evaluated on first use, so that it does not delay the first frame. */
function loadByteEncryption() {
  return import('../../sync/byteEncryption');
}

/** Returns the key in base64, the form in which records and the key store hold it. */
export async function createMediaKey(random: RandomSource): Promise<string> {
  const { KEY_BYTE_COUNT } = await loadByteEncryption();
  return base64.encode(random.getRandomBytes(KEY_BYTE_COUNT));
}

export async function encryptMedia(
  bytes: Uint8Array,
  key: string,
  random: RandomSource,
): Promise<Uint8Array> {
  const { encryptBytes } = await loadByteEncryption();
  return encryptBytes(bytes, base64.decode(key), random);
}

/** Resolves with `null` when `bytes` fail authentication. */
export async function decryptMedia(bytes: Uint8Array, key: string): Promise<Uint8Array | null> {
  const { decryptBytes } = await loadByteEncryption();
  return decryptBytes(bytes, base64.decode(key));
}
