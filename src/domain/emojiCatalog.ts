import orderedEmoji from 'unicode-emoji-json/data-ordered-emoji.json';

/** Unicode's groups, in its order. The package's grouped file is 18 times as large as this list. */
const GROUP_STARTS = [
  { group: 'smileys', firstEmoji: '😀' },
  { group: 'people', firstEmoji: '👋' },
  { group: 'nature', firstEmoji: '🐵' },
  { group: 'food', firstEmoji: '🍇' },
  { group: 'travel', firstEmoji: '🌍' },
  { group: 'activities', firstEmoji: '🎃' },
  { group: 'objects', firstEmoji: '👓' },
  { group: 'symbols', firstEmoji: '🏧' },
  { group: 'flags', firstEmoji: '🏁' },
] as const;

/** Emoji 16 and 17, for which many devices have no glyph. They can still be typed. */
const RECENT_EMOJI_PATTERN =
  /[\u{1F6D8}\u{1FA89}-\u{1FA8F}\u{1FABE}\u{1FAC6}-\u{1FACD}\u{1FADC}-\u{1FADF}\u{1FAE9}-\u{1FAEF}]|\u200D🩰|🇨🇶/u;

export const EMOJI_GROUPS = GROUP_STARTS.map(({ group }) => group);

export type EmojiGroup = (typeof EMOJI_GROUPS)[number];

function getStartIndex(groupIndex: number): number {
  const groupStart = GROUP_STARTS[groupIndex];
  return groupStart ? orderedEmoji.indexOf(groupStart.firstEmoji) : orderedEmoji.length;
}

export function listGroupEmoji(group: EmojiGroup): string[] {
  const groupIndex = EMOJI_GROUPS.indexOf(group);
  return orderedEmoji
    .slice(getStartIndex(groupIndex), getStartIndex(groupIndex + 1))
    .filter((emoji) => !RECENT_EMOJI_PATTERN.test(emoji));
}
