import type { Shape } from '../../../theme/art/shapes';
import type { Sprite } from '../../../theme/art/sprites';
import type { FontSet } from '../../../theme/fonts';
import type { Theme } from '../../../theme/themeTypes';

export type CardFormat = 'story' | 'square';

/** Width divided by height. */
export const ASPECT_RATIOS: Record<CardFormat, number> = { story: 9 / 16, square: 1 };

/** Translated and formatted text. An empty string is not drawn. */
export interface CardContent {
  label: string;
  title: string;
  emoji: string;
  /** The steps of the video's count. The last one is the card's numeral. */
  numerals: string[];
  unit: string;
  date: string;
  /** The filled fraction of the ring. */
  progress: number;
}

/** Everything that the WebView draws. It crosses the bridge as JSON. */
export interface Card {
  format: CardFormat;
  content: CardContent;
  /** For example "Mia & Ren". */
  names: string;
  theme: Pick<Theme, 'colors' | 'mode'>;
  fonts: FontSet;
  scene: Shape[];
  particles: Sprite[];
  hearts: Sprite[];
  appName: string;
}

export function getFinalNumeral({ numerals }: CardContent): string {
  return numerals[numerals.length - 1] ?? '';
}
