import fc from 'fast-check';
import fixtures from '../../test/fixtures/pairing-codes.json';
import {
  buildPairingLink,
  createPairingCode,
  formatPairingCode,
  PAIRING_CODE_LENGTH,
  parsePairingCode,
  parsePairingLink,
} from './pairingCode';

const CODE = '7KQM2XWDH9TBR4NFC6ZP3V01';
const FUZZ_OPTIONS = { seed: 1, numRuns: 2000 };

const codeArbitrary = fc
  .uint8Array({ minLength: PAIRING_CODE_LENGTH, maxLength: PAIRING_CODE_LENGTH })
  .map(createPairingCode);

describe('parsePairingCode', () => {
  it.each(fixtures.pairingCode)('parses the fixture "$name"', ({ text, expected }) => {
    expect(parsePairingCode(text)).toBe(expected);
  });

  it('finds the code in an invitation without spaces', () => {
    expect(parsePairingCode('コードは7KQM-2XWD-H9TB-R4NF-C6ZP-3V01です。')).toBe(CODE);
  });

  it('ignores the invisible characters that a messenger inserts', () => {
    expect(parsePairingCode('\u200e7KQM-2XWD-\u200bH9TB-R4NF-C6ZP-3V01')).toBe(CODE);
  });

  it('rejects a code with an extra character', () => {
    expect(parsePairingCode(`${formatPairingCode(CODE)}A`)).toBeNull();
  });

  it('rejects the letter U, which the alphabet lacks', () => {
    expect(parsePairingCode(CODE.replace('K', 'U'))).toBeNull();
  });

  it('returns a canonical code or null for arbitrary text', () => {
    const fragment = fc.oneof(fc.string({ unit: 'binary' }), fc.string(), codeArbitrary);
    const property = fc.property(fc.array(fragment), (fragments) => {
      const code = parsePairingCode(fragments.join(''));
      return code === null || /^[0-9A-HJKMNP-TV-Z]{24}$/.test(code);
    });

    fc.assert(property, FUZZ_OPTIONS);
  });
});

describe('parsePairingLink', () => {
  it('recovers every generated code from its link', () => {
    const property = fc.property(
      codeArbitrary,
      (code) => parsePairingLink(buildPairingLink(code)) === code,
    );

    fc.assert(property, FUZZ_OPTIONS);
  });

  it('ignores a code in a link to another screen', () => {
    expect(parsePairingLink(`twoglow://story#${CODE}`)).toBeNull();
  });
});
