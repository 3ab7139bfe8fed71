import fc from 'fast-check';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { fitText, LINE_HEIGHT } from './fitText';

const LIMITS = { width: 310, height: 68, maxFontSize: 36 };
const titles = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 60, size: 'max' });

const measureText = (text: string) => countGraphemes(text);
const removeSpaces = (text: string) => text.replace(/\s/g, '');

function wrapText(text: string, charactersPerLine: number): string[] {
  return fitText(text, { width: charactersPerLine * 10, height: 100, maxFontSize: 10 }, measureText)
    .lines;
}

it('keeps short text on one line at the maximum size', () => {
  expect(fitText('Tokyo', LIMITS, measureText)).toEqual({ lines: ['Tokyo'], fontSize: 36 });
});

it('wraps words into lines of similar width', () => {
  expect(wrapText('we saw the sea at six', 18)).toEqual(['we saw the', 'sea at six']);
});

it('shrinks a long word instead of breaking it', () => {
  expect(fitText('Hochzeitsreise', LIMITS, measureText).lines).toEqual(['Hochzeitsreise']);
});

it('wraps Japanese, which has no spaces', () => {
  expect(wrapText('東京で会える', 3)).toEqual(['東京で', '会える']);
});

it('starts no line with closing punctuation', () => {
  expect(wrapText('会おう。ね', 3)).toEqual(['会お', 'う。ね']);
});

it('keeps an emoji sequence on one line', () => {
  expect(wrapText('👩‍❤️‍👨'.repeat(4), 2)).toEqual(['👩‍❤️‍👨👩‍❤️‍👨', '👩‍❤️‍👨👩‍❤️‍👨']);
});

it('keeps 60 full-width characters without a space readable', () => {
  expect(fitText('W'.repeat(60), LIMITS, measureText).fontSize).toBeGreaterThan(15);
});

it('fits any title within the limits', () => {
  fc.assert(
    fc.property(titles, (title) => {
      const { lines, fontSize } = fitText(title, LIMITS, measureText);

      expect(Math.max(...lines.map(measureText)) * fontSize).toBeLessThanOrEqual(LIMITS.width);
      expect(lines.length * fontSize * LINE_HEIGHT).toBeLessThanOrEqual(LIMITS.height);
    }),
  );
});

it('drops no character of any title', () => {
  fc.assert(
    fc.property(titles, (title) => {
      const { lines } = fitText(title, LIMITS, measureText);

      expect(removeSpaces(lines.join(''))).toBe(removeSpaces(title));
    }),
  );
});
