import { applySkinTone, findLastEmoji, SKIN_TONES } from './emoji';
import { EMOJI_GROUPS, listGroupEmoji } from './emojiCatalog';
import { emojiSchema } from './text';

describe('findLastEmoji', () => {
  it.each(['❤️', '👩‍❤️‍👨', '👍🏽', '🇯🇵', '7️⃣'])('returns %s whole', (emoji) => {
    expect(findLastEmoji(`☕ and ${emoji} `)).toBe(emoji);
  });

  it.each(['', 'abc', '7', '#', 'あ'])('finds none in "%s"', (text) => {
    expect(findLastEmoji(text)).toBeNull();
  });
});

describe('applySkinTone', () => {
  const selectableEmoji = EMOJI_GROUPS.flatMap(listGroupEmoji).flatMap((emoji) =>
    SKIN_TONES.map((skinTone) => applySkinTone(emoji, skinTone)),
  );

  it('modifies both people of a couple', () => {
    expect(applySkinTone('👩‍❤️‍👨', 'dark')).toBe('👩🏿‍❤️‍👨🏿');
  });

  it('produces only sequences that Unicode recommends', () => {
    const recommendedPattern = new RegExp('^\\p{RGI_Emoji}$', 'v');

    expect(selectableEmoji.filter((emoji) => !recommendedPattern.test(emoji))).toEqual([]);
  });

  it('produces only values that emojiSchema accepts', () => {
    expect(selectableEmoji.filter((emoji) => !emojiSchema.safeParse(emoji).success)).toEqual([]);
  });
});
