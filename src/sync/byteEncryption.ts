import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { concatBytes } from '@noble/ciphers/utils.js';
import type { RandomSource } from '../services/RandomSource';

export const KEY_BYTE_COUNT = 32;
/** Long enough that random nonces do not repeat under one key. */
const NONCE_BYTE_COUNT = 24;

export interface EncryptedMessage {
  nonce: Uint8Array;
  ciphertext: Uint8Array;
}

export function encryptMessage(
  plaintext: Uint8Array,
  key: Uint8Array,
  random: RandomSource,
  associatedData?: Uint8Array,
): EncryptedMessage {
  const nonce = random.getRandomBytes(NONCE_BYTE_COUNT);
  return { nonce, ciphertext: xchacha20poly1305(key, nonce, associatedData).encrypt(plaintext) };
}

/** Returns `null` when the message is malformed or fails authentication. */
export function decryptMessage(
  { nonce, ciphertext }: EncryptedMessage,
  key: Uint8Array,
  associatedData?: Uint8Array,
): Uint8Array | null {
  try {
    return xchacha20poly1305(key, nonce, associatedData).decrypt(ciphertext);
  } catch {
    return null;
  }
}

/** Returns `nonce ‖ ciphertext`, the format of blobs and kept files. */
export function encryptBytes(bytes: Uint8Array, key: Uint8Array, random: RandomSource): Uint8Array {
  const { nonce, ciphertext } = encryptMessage(bytes, key, random);
  return concatBytes(nonce, ciphertext);
}

/** Reverses `encryptBytes`. Returns `null` when `bytes` or `key` differs from the original. */
export function decryptBytes(bytes: Uint8Array, key: Uint8Array): Uint8Array | null {
  return decryptMessage(
    { nonce: bytes.subarray(0, NONCE_BYTE_COUNT), ciphertext: bytes.subarray(NONCE_BYTE_COUNT) },
    key,
  );
}
