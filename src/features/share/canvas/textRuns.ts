import type { ThemeColors } from '../../../theme/themeTypes';
import { fitText, LINE_HEIGHT } from './fitText';

export const CARD_FONT_ROLES = ['numeral', 'title', 'titleAccent', 'textStrong'] as const;

export type CardFontRole = (typeof CARD_FONT_ROLES)[number];

interface StyledText {
  text: string;
  role: CardFontRole;
  color: keyof ThemeColors;
}

export interface TextBlock extends StyledText {
  /** The block's vertical centre. */
  y: number;
  width: number;
  /** A block without a height stays on one line. */
  height?: number;
  maxFontSize: number;
  hasAccentAmpersand?: boolean;
}

/** Text in one style on one line. `x` and `y` are its centre. */
export interface TextRun extends StyledText {
  x: number;
  y: number;
  fontSize: number;
}

/** Returns the width of `text` in ems. */
export type MeasureStyledText = (text: string, role: CardFontRole) => number;

const AMPERSAND: StyledText = { text: '&', role: 'titleAccent', color: 'accent' };

function fitBlock(block: TextBlock, measureText: MeasureStyledText) {
  const { text, role, width, height, maxFontSize } = block;
  if (height === undefined) {
    return { lines: [text], fontSize: Math.min(maxFontSize, width / measureText(text, role)) };
  }
  return fitText(text, { width, height, maxFontSize }, (line) => measureText(line, role));
}

function splitByStyle(line: string, { role, color, hasAccentAmpersand }: TextBlock): StyledText[] {
  if (!hasAccentAmpersand) return [{ text: line, role, color }];
  return line.split(/(&)/).map((text) => (text === '&' ? AMPERSAND : { text, role, color }));
}

/** Positions the text of `block` around x = 0. */
export function listTextRuns(block: TextBlock, measureText: MeasureStyledText): TextRun[] {
  if (block.text === '') return [];
  const { lines, fontSize } = fitBlock(block, measureText);
  const sumWidths = (parts: StyledText[]) =>
    parts.reduce((sum, { text, role }) => sum + measureText(text, role) * fontSize, 0);

  return lines.flatMap((line, lineIndex) => {
    const y = block.y + (lineIndex - (lines.length - 1) / 2) * fontSize * LINE_HEIGHT;
    const parts = splitByStyle(line, block);
    return parts.map((part, index) => {
      const x = (sumWidths(parts.slice(0, index)) - sumWidths(parts.slice(index + 1))) / 2;
      return { ...part, x, y, fontSize };
    });
  });
}
