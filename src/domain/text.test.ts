import { emojiSchema, titleSchema } from './text';

const COUPLE_EMOJI = '👩‍❤️‍👨';

function getErrorCode(schema, text) {
  return schema.safeParse(text).error?.issues[0].message;
}

it.each([
  ['surrounding whitespace', ' \u3000Café trip\u00A0\n'],
  ['a decomposed accent', 'Cafe\u0301 trip'],
  ['a pasted line break', 'Café\r\ntrip'],
  ['a byte order mark and a zero-width space', '\uFEFFCafé trip\u200B'],
])('normalises %s', (_, text) => {
  expect(titleSchema.parse(text)).toBe('Café trip');
});

it('preserves markup characters', () => {
  expect(titleSchema.parse('<b>&"{{name}}')).toBe('<b>&"{{name}}');
});

it('counts a joined emoji as one character', () => {
  expect(titleSchema.safeParse(COUPLE_EMOJI.repeat(60)).success).toBe(true);
});

it('rejects a title of 61 characters', () => {
  expect(getErrorCode(titleSchema, 'a'.repeat(61))).toBe('tooLong');
});

it('rejects a blank title', () => {
  expect(getErrorCode(titleSchema, ' \u200B ')).toBe('required');
});

it('rejects one character of more than 5,000 bytes', () => {
  expect(getErrorCode(titleSchema, `x${'\u0301'.repeat(3000)}`)).toBe('tooLarge');
});

it('rejects two emoji in an emoji field', () => {
  expect(getErrorCode(emojiSchema, '🚲🚲')).toBe('tooLong');
});
