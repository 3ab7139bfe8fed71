import { splitGraphemes } from 'unicode-segmenter/grapheme';

export const LINE_HEIGHT = 1.2;
const MIN_FONT_SIZE = 4;
const FONT_SIZE_STEP = 0.5;
/** A longer word may break between any two characters. */
const MAX_WORD_EMS = 18;

/** CJK punctuation, kana, Han, full-width forms and emoji, none of which need a space to break. */
const BREAKABLE_CHARACTER = /^[\u3000-\u9FFF\uFF00-\uFFEF\p{Extended_Pictographic}]/u;
const NO_BREAK_BEFORE = /^[ !),.:;?、。」』！），：？ーっゃゅょッャュョ]/;
const NO_BREAK_AFTER = /^[(「『（]/;

/** Returns the width of `text` in ems. */
export type MeasureText = (text: string) => number;

export interface TextLimits {
  width: number;
  height: number;
  maxFontSize: number;
}

function canBreakBetween(previous: string, next: string): boolean {
  if (NO_BREAK_BEFORE.test(next) || NO_BREAK_AFTER.test(previous)) return false;
  return /[ -]/.test(previous) || [previous, next].some((text) => BREAKABLE_CHARACTER.test(text));
}

/** Splits `text` wherever a line may break. A segment keeps its trailing space. */
function splitSegments(text: string, measureText: MeasureText): string[] {
  const words: string[] = [];
  let previous = '';
  for (const character of splitGraphemes(text)) {
    const prefix = canBreakBetween(previous, character) ? '' : (words.pop() ?? '');
    words.push(prefix + character);
    previous = character;
  }
  return words.flatMap((word) =>
    measureText(word) > MAX_WORD_EMS ? [...splitGraphemes(word)] : word,
  );
}

function wrapSegments(segments: string[], maxEms: number, measureText: MeasureText): string[] {
  const lines: string[] = [];
  let line = '';
  for (const segment of segments) {
    if (line !== '' && measureText((line + segment).trim()) > maxEms) {
      lines.push(line.trim());
      line = '';
    }
    line += segment;
  }
  return [...lines, line.trim()];
}

/** Narrows the lines while their count stays the same, so that the last line is not a lone word. */
function wrapEvenly(segments: string[], maxEms: number, measureText: MeasureText): string[] {
  let lines = wrapSegments(segments, maxEms, measureText);
  for (let ems = maxEms - 1; ems > maxEms / 2; ems -= 1) {
    const narrowerLines = wrapSegments(segments, ems, measureText);
    if (narrowerLines.length > lines.length) break;
    lines = narrowerLines;
  }
  return lines;
}

/** Wraps `text` at the largest font size that fits the limits. It never truncates. */
export function fitText(
  text: string,
  { width, height, maxFontSize }: TextLimits,
  measureText: MeasureText,
): { lines: string[]; fontSize: number } {
  const segments = splitSegments(text, measureText);

  function fitsAtSize(size: number): boolean {
    const lines = wrapSegments(segments, width / size, measureText);
    const fitsWidth = lines.every((line) => measureText(line) * size <= width);
    return fitsWidth && lines.length * size * LINE_HEIGHT <= height;
  }

  let fontSize = maxFontSize;
  while (fontSize > MIN_FONT_SIZE && !fitsAtSize(fontSize)) fontSize -= FONT_SIZE_STEP;
  return { lines: wrapEvenly(segments, width / fontSize, measureText), fontSize };
}
