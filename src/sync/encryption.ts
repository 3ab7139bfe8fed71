import { bytesToHex, bytesToUtf8, hexToBytes, utf8ToBytes } from '@noble/ciphers/utils.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { base64 } from '@scure/base';
import type { Envelope } from '../../contract/envelope';
import type { MoodMatch } from '../domain/moods';
import { parseJson } from '../domain/parseJson';
import {
  hasValidId,
  hasValidUpdatedAt,
  MAX_PAYLOAD_BYTES,
  recordPayloadSchema,
  serializePayload,
  type RecordPayload,
  type RecordVersion,
} from '../domain/records';
import type { RandomSource } from '../services/RandomSource';
import {
  decryptMessage,
  encryptMessage,
  KEY_BYTE_COUNT,
  type EncryptedMessage,
} from './byteEncryption';

const PROTOCOL_ID = 'twoglow/v1';
const MATCH_FLAG_BYTE_COUNT = 16;
/** Padding hides the exact length of a payload, and with it the type of most records. */
const PADDING_BLOCK_BYTE_COUNT = 512;
const SPACE_BYTE = 0x20;

export interface PairKey {
  key: Uint8Array;
  pairId: string;
}

/** The operations that need the pair key. The key itself stays in this module. */
export interface PairCipher {
  pairId: string;
  encryptRecord: (record: RecordVersion) => Envelope;
  /** Returns `null` for an envelope that fails authentication or validation. */
  decryptRecord: (envelope: Envelope) => RecordVersion | null;
  /** Equal on both devices, and opaque to the server. */
  deriveMatchFlag: (match: MoodMatch) => string;
}

function deriveBytes(inputKey: Uint8Array, info: string, byteCount: number): Uint8Array {
  return hkdf(sha256, inputKey, utf8ToBytes(PROTOCOL_ID), utf8ToBytes(info), byteCount);
}

function getPairId(key: Uint8Array): string {
  return bytesToHex(sha256(key));
}

/** `code` must be canonical, as `parsePairingCode` returns it. */
export function derivePairKey(code: string): PairKey {
  const key = deriveBytes(utf8ToBytes(code), 'key', KEY_BYTE_COUNT);
  return { key, pairId: getPairId(key) };
}

/** Returns the pair key in the form that `KeyStore` holds. */
export function derivePairKeyHex(code: string): string {
  return bytesToHex(derivePairKey(code).key);
}

/** Binds a ciphertext to its pair, record and version, so the server cannot move or restamp it. */
function getAssociatedData(header: Pick<Envelope, 'pairId' | 'id' | 'updatedAt'>): Uint8Array {
  return utf8ToBytes(`${PROTOCOL_ID}:${header.pairId}:${header.id}:${header.updatedAt}`);
}

function padWithSpaces(bytes: Uint8Array): Uint8Array {
  const blockCount = Math.ceil(bytes.length / PADDING_BLOCK_BYTE_COUNT);
  const paddedBytes = new Uint8Array(blockCount * PADDING_BLOCK_BYTE_COUNT).fill(SPACE_BYTE);
  paddedBytes.set(bytes);
  return paddedBytes;
}

export function encryptRecord(
  record: RecordVersion,
  { key, pairId }: PairKey,
  random: RandomSource,
): Envelope {
  const header = { id: record.id, pairId, updatedAt: record.updatedAt };
  const plaintext = padWithSpaces(utf8ToBytes(serializePayload(record)));
  const { nonce, ciphertext } = encryptMessage(plaintext, key, random, getAssociatedData(header));
  return { ...header, ciphertext: base64.encode(ciphertext), nonce: base64.encode(nonce) };
}

function decodeMessage({ nonce, ciphertext }: Envelope): EncryptedMessage | null {
  try {
    return { nonce: base64.decode(nonce), ciphertext: base64.decode(ciphertext) };
  } catch {
    return null;
  }
}

/** Returns `null` when `envelope` is malformed, fails authentication or holds invalid data. */
export function decryptRecord(envelope: Envelope, key: Uint8Array): RecordPayload | null {
  const message = decodeMessage(envelope);
  const plaintext = message && decryptMessage(message, key, getAssociatedData(envelope));
  if (!plaintext || plaintext.length > MAX_PAYLOAD_BYTES) return null;
  return parseJson(bytesToUtf8(plaintext), recordPayloadSchema);
}

export function createPairCipher(keyHex: string, random: RandomSource): PairCipher {
  const key = hexToBytes(keyHex);
  const pairId = getPairId(key);
  return {
    pairId,
    encryptRecord: (record) => encryptRecord(record, { key, pairId }, random),
    decryptRecord(envelope) {
      const payload = decryptRecord(envelope, key);
      if (!payload) return null;
      const record = { id: envelope.id, updatedAt: envelope.updatedAt, ...payload };
      return hasValidId(record) && hasValidUpdatedAt(record) ? record : null;
    },
    deriveMatchFlag: ({ date, field, value }) =>
      bytesToHex(deriveBytes(key, `match:${date}:${field}:${value}`, MATCH_FLAG_BYTE_COUNT)),
  };
}
