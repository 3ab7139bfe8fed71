import { bytesToHex, utf8ToBytes } from '@noble/ciphers/utils.js';
import { base64 } from '@scure/base';
import fc from 'fast-check';
import { envelopeSchema } from '../../contract/envelope';
import { buildMomentData, buildRecord, createRecordId, DEVICE_ID } from '../../test/builders';
import { createFakeRandom } from '../../test/fakes/fakeRandom';
import fixtures from '../../test/fixtures/encryption.json';
import { recordDataSchemas } from '../domain/recordData';
import {
  countPayloadBytes,
  COUPLE_RECORD_ID,
  FINAL_UPDATED_AT,
  MAX_PAYLOAD_BYTES,
} from '../domain/records';
import { encryptMessage } from './byteEncryption';
import { createPairCipher, decryptRecord, derivePairKey, encryptRecord } from './encryption';

const FUZZ_OPTIONS = { seed: 1, numRuns: 500 };

const random = createFakeRandom();
const pairKey = derivePairKey('7KQM2XWDH9TBR4NFC6ZP3V01');
const moment = buildRecord('moment', buildMomentData());
const envelope = encryptRecord(moment, pairKey, random);

function flipFirstBit(base64Text: string) {
  return base64.encode(base64.decode(base64Text).map((byte, index) => (index ? byte : byte ^ 1)));
}

/** Returns an authentic envelope of any plaintext, as a faulty app with the key could write. */
function encryptPlaintext(plaintext: Uint8Array) {
  const header = utf8ToBytes(`twoglow/v1:${envelope.pairId}:${envelope.id}:${envelope.updatedAt}`);
  const { nonce, ciphertext } = encryptMessage(plaintext, pairKey.key, random, header);
  return { ...envelope, nonce: base64.encode(nonce), ciphertext: base64.encode(ciphertext) };
}

describe.each(fixtures.encryption)('the known-answer vector "$name"', (vector) => {
  it('derives the key and the pairId', () => {
    const { key, pairId } = derivePairKey(vector.code);

    expect([bytesToHex(key), pairId]).toEqual([vector.keyHex, vector.pairId]);
  });

  it('decrypts the envelope', () => {
    expect(decryptRecord(vector.envelope, derivePairKey(vector.code).key)).toEqual(vector.payload);
  });

  it('encrypts to the envelope, given its nonce', () => {
    const { id, updatedAt, nonce } = vector.envelope;
    const cipher = createPairCipher(vector.keyHex, { getRandomBytes: () => base64.decode(nonce) });

    expect(cipher.encryptRecord({ ...vector.payload, id, updatedAt })).toEqual(vector.envelope);
  });

  it('derives the match flag', () => {
    const cipher = createPairCipher(vector.keyHex, random);

    const flag = cipher.deriveMatchFlag({ date: '2027-01-09', field: 'craving', value: 'noodles' });

    expect(flag).toBe(vector.matchFlag);
  });
});

describe('encryptRecord', () => {
  it('uses a new nonce for each encryption', () => {
    expect(encryptRecord(moment, pairKey, random).nonce).not.toBe(envelope.nonce);
  });

  it('gives a tombstone the length of a moment', () => {
    const tombstone = encryptRecord({ ...moment, data: null }, pairKey, random);

    expect(tombstone.ciphertext).toHaveLength(envelope.ciphertext.length);
  });

  it('fits a payload of MAX_PAYLOAD_BYTES into a valid envelope', () => {
    const overhead = countPayloadBytes(buildRecord('letter', { text: '' }));
    const record = buildRecord('letter', { text: 'x'.repeat(MAX_PAYLOAD_BYTES - overhead) });

    expect(envelopeSchema.safeParse(encryptRecord(record, pairKey, random)).success).toBe(true);
  });
});

describe('decryptRecord', () => {
  it.each([
    ['id', createRecordId(2)],
    ['pairId', 'f'.repeat(64)],
    ['updatedAt', envelope.updatedAt + 1],
    ['nonce', flipFirstBit(envelope.nonce)],
    ['ciphertext', flipFirstBit(envelope.ciphertext)],
  ])('fails when %s is changed', (field, value) => {
    expect(decryptRecord({ ...envelope, [field]: value }, pairKey.key)).toBeNull();
  });

  it('fails under the key of another code', () => {
    expect(decryptRecord(envelope, derivePairKey('7KQM2XWDH9TBR4NFC6ZP3V02').key)).toBeNull();
  });

  it('preserves a type and fields from a newer app', () => {
    const payload = { type: 'letter', deviceId: DEVICE_ID, data: { pageCount: 2 } };

    const newerEnvelope = encryptPlaintext(utf8ToBytes(JSON.stringify(payload)));

    expect(decryptRecord(newerEnvelope, pairKey.key)).toEqual(payload);
  });

  it('returns null for an arbitrary nonce and ciphertext', () => {
    const field = fc.oneof(fc.string({ unit: 'binary' }), fc.base64String({ size: 'medium' }));
    const fields = fc.record({
      nonce: fc.oneof(field, fc.constant(envelope.nonce)),
      ciphertext: field,
    });
    const property = fc.property(
      fields,
      (values) => decryptRecord({ ...envelope, ...values }, pairKey.key) === null,
    );

    fc.assert(property, FUZZ_OPTIONS);
  });

  it('returns null for an authentic envelope of arbitrary content', () => {
    const payload = fc.record({
      type: fc.constantFrom(...Object.keys(recordDataSchemas)),
      deviceId: fc.constant(DEVICE_ID),
      data: fc.dictionary(fc.constantFrom('title', 'text', 'date', '__proto__'), fc.jsonValue()),
    });
    const json = fc.oneof(
      fc.json(),
      payload.map((value) => JSON.stringify(value)),
    );
    const property = fc.property(
      fc.oneof(fc.uint8Array(), json.map(utf8ToBytes)),
      (plaintext) => decryptRecord(encryptPlaintext(plaintext), pairKey.key) === null,
    );

    fc.assert(property, FUZZ_OPTIONS);
  });
});

it.each([
  ["the couple's id", { id: COUPLE_RECORD_ID }],
  ['FINAL_UPDATED_AT', { updatedAt: FINAL_UPDATED_AT }],
  ['an oversized payload', { data: buildMomentData({ note: 'x'.repeat(MAX_PAYLOAD_BYTES) }) }],
])('rejects an authentic moment with %s, which an import would refuse', (_description, fields) => {
  const cipher = createPairCipher(bytesToHex(pairKey.key), random);

  expect(cipher.decryptRecord(cipher.encryptRecord({ ...moment, ...fields }))).toBeNull();
});
