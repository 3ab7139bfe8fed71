import { createFakeRandom } from '../../test/fakes/fakeRandom';
import { decryptBytes, encryptBytes, KEY_BYTE_COUNT } from './byteEncryption';

const random = createFakeRandom();
const key = random.getRandomBytes(KEY_BYTE_COUNT);
const plaintext = random.getRandomBytes(100);
const encryptedBytes = encryptBytes(plaintext, key, random);

it('decrypts what it encrypted', () => {
  expect(decryptBytes(encryptedBytes, key)).toEqual(plaintext);
});

it('returns null under another key', () => {
  expect(decryptBytes(encryptedBytes, random.getRandomBytes(KEY_BYTE_COUNT))).toBeNull();
});

it.each([0, 10, encryptedBytes.length - 1])('returns null when cut to %i bytes', (byteCount) => {
  expect(decryptBytes(encryptedBytes.subarray(0, byteCount), key)).toBeNull();
});
