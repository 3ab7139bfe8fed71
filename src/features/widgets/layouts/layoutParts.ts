import { drawLogo, LOGO_BOUNDS } from '../../../theme/art/logo';
import { fillPath, strokePath } from '../../../theme/art/shapes';
import type { Theme } from '../../../theme/themes';
import {
  createArt,
  createFlexibleColumn,
  createRow,
  createText,
  type LayoutNode,
  type TextNode,
} from './layoutNodes';

/** The area inside a widget's padding, in layout units. */
export interface LayoutContext {
  width: number;
  height: number;
  theme: Theme;
}

const LOCK_BOUNDS = { x: 0, y: 0, width: 20, height: 20 };
const LOCK_SHACKLE_PATH = 'M6.5 9V6a3.5 3.5 0 0 1 7 0v3';
const LOCK_BODY_PATH = 'M6 8h8a3 3 0 0 1 3 3v4a3 3 0 0 1-3 3H6a3 3 0 0 1-3-3v-4a3 3 0 0 1 3-3Z';
/** Code points from here on include the CJK scripts, whose glyphs are 1 em wide. */
const FIRST_FULL_WIDTH_CHARACTER = '\u2E80';
const DIGIT_WIDTH_EM = 0.64;

/** One line of serif text, reduced to fit `maxWidth`. A widget cannot measure text, so it estimates. */
export function createNumeral(text: string, maxSize: number, maxWidth: number): TextNode {
  const widthEm = Array.from(text).reduce(
    (sum, character) => sum + (character < FIRST_FULL_WIDTH_CHARACTER ? DIGIT_WIDTH_EM : 1),
    0,
  );
  return createText(text, 'serif', { size: Math.min(maxSize, Math.floor(maxWidth / widthEm)) });
}

export function createHeader(heading: TextNode, trailing: LayoutNode): LayoutNode {
  return createRow([createFlexibleColumn([heading]), trailing], { align: 'center', gap: 6 });
}

export function createLogo({ colors }: Theme, width: number): LayoutNode {
  return createArt(drawLogo(colors.accent, colors.accentSecondary), LOGO_BOUNDS, width);
}

export function createLockIcon({ colors }: Theme): LayoutNode {
  const shapes = [
    strokePath(LOCK_SHACKLE_PATH, colors.accent, 2),
    fillPath(LOCK_BODY_PATH, colors.accent),
  ];
  return createArt(shapes, LOCK_BOUNDS, 18);
}
