import { splitGraphemes } from 'unicode-segmenter/grapheme';

export const SKIN_TONES = ['none', 'light', 'mediumLight', 'medium', 'mediumDark', 'dark'] as const;

export type SkinTone = (typeof SKIN_TONES)[number];

const SKIN_TONE_MODIFIERS = {
  light: '\u{1F3FB}',
  mediumLight: '\u{1F3FC}',
  medium: '\u{1F3FD}',
  mediumDark: '\u{1F3FE}',
  dark: '\u{1F3FF}',
};

/** A pictograph, half of a flag, or the enclosing keycap. */
const EMOJI_PATTERN = /\p{Extended_Pictographic}|\p{Regional_Indicator}|\u20E3/u;
/** Unicode recommends no skin tones for families. */
const FAMILY_PATTERN = /👪|\u200D[👦👧🧒]/u;
/** The handshake inside "people holding hands" takes no modifier. */
const MODIFIER_BASE_PATTERN = /(?!🤝\u200D)(\p{Emoji_Modifier_Base})\uFE0F?/gu;

export function findLastEmoji(text: string): string | null {
  return [...splitGraphemes(text)].findLast((grapheme) => EMOJI_PATTERN.test(grapheme)) ?? null;
}

/** `emoji` must have no modifier. One that supports no skin tone is returned unchanged. */
export function applySkinTone(emoji: string, skinTone: SkinTone): string {
  if (skinTone === 'none' || FAMILY_PATTERN.test(emoji)) return emoji;
  return emoji.replace(MODIFIER_BASE_PATTERN, `$1${SKIN_TONE_MODIFIERS[skinTone]}`);
}
