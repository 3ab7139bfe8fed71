/** Crockford base32: the digits and letters without I, L, O and U. */
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
const GROUP_LENGTH = 4;
const GROUP_COUNT = 6;
export const PAIRING_CODE_LENGTH = GROUP_LENGTH * GROUP_COUNT;

/** The code is the fragment, and no web page handles the scheme, so no server receives it. */
const LINK_PREFIX = 'twoglow://pair#';

/** Hyphens, dashes, the minus sign, and the long-vowel mark that a Japanese IME types for `-`. */
const DASH_PATTERN = /[\u2010-\u2015\u2212\u30fc]/g;
/** Zero-width and direction marks, which messengers insert into copied text. */
const INVISIBLE_PATTERN = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const CODE_PATTERN = new RegExp(`^[${ALPHABET}]{${PAIRING_CODE_LENGTH}}$`);
/** Spaces do not separate groups here, because six short words would then be read as a code. */
const EMBEDDED_CODE_PATTERN = /\b[0-9A-Z]{4}(?:-?[0-9A-Z]{4}){5}\b/;

/** `randomBytes` needs `PAIRING_CODE_LENGTH` bytes. 32 divides 256, so the modulo has no bias. */
export function createPairingCode(randomBytes: Uint8Array): string {
  return Array.from(randomBytes, (byte) => ALPHABET.charAt(byte % ALPHABET.length)).join('');
}

export function splitPairingCode(code: string): string[] {
  return Array.from({ length: GROUP_COUNT }, (_, index) =>
    code.slice(index * GROUP_LENGTH, (index + 1) * GROUP_LENGTH),
  );
}

export function formatPairingCode(code: string): string {
  return splitPairingCode(code).join('-');
}

export function buildPairingLink(code: string): string {
  return LINK_PREFIX + formatPairingCode(code);
}

function toCanonicalCode(text: string): string | null {
  const code = text.replace(/[\s-]/g, '').replace(/O/g, '0').replace(/[IL]/g, '1');
  return CODE_PATTERN.test(code) ? code : null;
}

/** Returns the 24 canonical characters of a typed code, a link or a whole pasted invitation. */
export function parsePairingCode(text: string): string | null {
  const normalizedText = text
    .normalize('NFKC')
    .replace(INVISIBLE_PATTERN, '')
    .replace(DASH_PATTERN, '-')
    .toUpperCase();
  const embeddedCode = EMBEDDED_CODE_PATTERN.exec(normalizedText)?.[0];
  return toCanonicalCode(embeddedCode ?? normalizedText);
}

/** Returns `null` when `url` is not a pairing link, or holds no valid code. */
export function parsePairingLink(url: string): string | null {
  return url.toLowerCase().startsWith(LINK_PREFIX) ? parsePairingCode(url) : null;
}
