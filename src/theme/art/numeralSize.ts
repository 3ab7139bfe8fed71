const MAX_FONT_SIZE = 84;
const MAX_NUMERAL_WIDTH = 172;
/** Advance widths in the numeral font, as fractions of the font size. */
const DIGIT_WIDTH = 0.63;
const SEPARATOR_WIDTH = 0.26;

/** Returns the font size, in scene units, at which the formatted `numeral` fits inside the ring. */
export function getRingNumeralSize(numeral: string): number {
  const digitCount = numeral.replace(/\D/g, '').length;
  const width = digitCount * DIGIT_WIDTH + (numeral.length - digitCount) * SEPARATOR_WIDTH;
  return Math.min(MAX_FONT_SIZE, MAX_NUMERAL_WIDTH / width);
}
