import { randomUUID } from 'node:crypto';
import { MAX_CIPHERTEXT_LENGTH } from '../../contract/envelope';
import { createPairId } from '../emulator/sampleValues';
import {
  createRecordData,
  getAccessResult,
  PAIR_PATH,
  RECORD_PATH,
  setUpRulesEnvironment,
  STORED_ENVELOPE,
} from './rulesEnvironment';

const { admin, getClient } = setUpRulesEnvironment();

function writeAsOwner(data: object, path = RECORD_PATH) {
  return getAccessResult(getClient('owner').doc(path).set(data));
}

describe.each([
  ['creating a record', () => admin.doc(RECORD_PATH).delete()],
  ['replacing a record', () => admin.doc(RECORD_PATH).set(STORED_ENVELOPE)],
])('%s', (_, prepareDocument) => {
  beforeEach(prepareDocument);

  it.each(Object.keys(createRecordData()))('denies a missing %s', async (field) => {
    const entries = Object.entries(createRecordData()).filter(([key]) => key !== field);

    expect(await writeAsOwner(Object.fromEntries(entries))).toBe('denied');
  });

  it.each([
    ['an additional field', { title: 'First trip' }],
    ['an id that differs from the path', { id: randomUUID() }],
    ['a numeric id', { id: 1 }],
    ['a pairId that differs from the path', { pairId: createPairId() }],
    ['a ciphertext that is a list', { ciphertext: ['a'] }],
    ['a ciphertext over the limit', { ciphertext: 'a'.repeat(MAX_CIPHERTEXT_LENGTH + 1) }],
    ['a nonce that is a list', { nonce: Array(32).fill('a') }],
    ['a nonce of 31 characters', { nonce: 'a'.repeat(31) }],
    ['a nonce of 33 characters', { nonce: 'a'.repeat(33) }],
    ['an updatedAt that is a string', { updatedAt: '2000' }],
    ['a fractional updatedAt', { updatedAt: 2000.5 }],
    ['a negative updatedAt', { updatedAt: -1 }],
    ['an updatedAt above the safe integers', { updatedAt: 2 ** 53 }],
    ['a syncedAt from the client clock', { syncedAt: new Date() }],
  ])('denies %s', async (_name, overrides) => {
    expect(await writeAsOwner(createRecordData(overrides))).toBe('denied');
  });

  it.each([
    ['a ciphertext at the limit', { ciphertext: 'a'.repeat(MAX_CIPHERTEXT_LENGTH) }],
    ['the greatest safe updatedAt', { updatedAt: Number.MAX_SAFE_INTEGER }],
  ])('allows %s', async (_name, overrides) => {
    expect(await writeAsOwner(createRecordData(overrides))).toBe('allowed');
  });
});

it.each([
  { offsetMs: -1, expected: 'denied' },
  { offsetMs: 0, expected: 'allowed' },
  { offsetMs: 1, expected: 'allowed' },
])('treats a change of updatedAt by $offsetMs as $expected', async ({ offsetMs, expected }) => {
  await admin.doc(RECORD_PATH).set(STORED_ENVELOPE);

  const result = await writeAsOwner(
    createRecordData({ updatedAt: STORED_ENVELOPE.updatedAt + offsetMs }),
  );

  expect(result).toBe(expected);
});

it.each([
  { id: '00000000-0000-0000-0000-000000000000', expected: 'allowed' },
  { id: 'not-a-uuid', expected: 'denied' },
])('treats the id $id as $expected', async ({ id, expected }) => {
  const result = await writeAsOwner(createRecordData({ id }), `${PAIR_PATH}/records/owner_${id}`);

  expect(result).toBe(expected);
});

it('allows deleting a record that is already deleted', async () => {
  await admin.doc(RECORD_PATH).delete();

  const request = getClient('owner').doc(RECORD_PATH).delete();

  expect(await getAccessResult(request)).toBe('allowed');
});
