import unicodeGroups from 'unicode-emoji-json/data-by-group.json';
import { EMOJI_GROUPS, listGroupEmoji } from './emojiCatalog';

it('lists the groups of Unicode, without the additions since Emoji 16', () => {
  const expectedGroups = unicodeGroups.map(({ emojis }) =>
    emojis.filter((entry) => Number(entry.emoji_version) < 16).map((entry) => entry.emoji),
  );

  expect(EMOJI_GROUPS.map(listGroupEmoji)).toEqual(expectedGroups);
});
