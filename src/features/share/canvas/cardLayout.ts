import { RING_CENTER } from '../../../theme/art/sceneLayout';
import { getFinalNumeral, type Card } from './Card';
import type { TextBlock } from './textRuns';

/** Lengths are scene units. Every block is centred horizontally. */
export interface CardLayout {
  /** The scene's y coordinate at the card's top edge. */
  topY: number;
  ring: { y: number; scale: number };
  /** Relative to the ring's centre, before the ring is scaled. */
  numeral: TextBlock;
  ringBlocks: TextBlock[];
  headerBlocks: TextBlock[];
  footerBlocks: TextBlock[];
  brand: { y: number; scale: number };
}

/** Below y = 100, scenes draw moons and branches on both sides of this width. */
const SKY_WIDTH = 208;

const NUMERAL = { role: 'numeral', color: 'foreground', width: 176 } as const;
const TITLE = { role: 'title', color: 'foreground', width: 310 } as const;
const NAMES = { ...TITLE, hasAccentAmpersand: true } as const;
const LABEL = { role: 'titleAccent', color: 'accent', width: 260 } as const;
const BODY = { role: 'textStrong', color: 'foreground', width: 164 } as const;
const DATE = { role: 'textStrong', color: 'mutedForeground' } as const;

function layOutRing({ content, format }: Card): Pick<CardLayout, 'numeral' | 'ringBlocks'> {
  const { emoji, unit } = content;
  const date = format === 'square' ? content.date : '';
  const y = (emoji ? 14 : 0) - (unit ? 14 : 0) - (date ? 10 : 0);
  return {
    numeral: { ...NUMERAL, text: getFinalNumeral(content), y, maxFontSize: emoji ? 76 : 86 },
    ringBlocks: [
      { ...BODY, text: emoji, y: y - 58, maxFontSize: unit ? 28 : 38 },
      { ...BODY, text: unit, y: y + 53, maxFontSize: 18 },
      { ...DATE, text: date, y: y + (unit ? 76 : 53), width: emoji ? 140 : 160, maxFontSize: 13.5 },
    ],
  };
}

/** The title is the headline. The names take its position on a card that has no title. */
function layOutStory(card: Card): CardLayout {
  const { label, title, date } = card.content;
  const footerNames = title ? card.names : '';
  return {
    topY: -62,
    ring: { y: RING_CENTER.y, scale: 1 },
    ...layOutRing(card),
    headerBlocks: title
      ? [
          { ...LABEL, text: label, y: 4, maxFontSize: 17 },
          { ...TITLE, text: title, y: 52, height: 68, maxFontSize: 36 },
        ]
      : [{ ...NAMES, text: card.names, y: 44, height: 68, maxFontSize: 36 }],
    footerBlocks: [
      { ...NAMES, text: footerNames, y: 522, height: 38, maxFontSize: 24 },
      { ...DATE, text: date, y: footerNames ? 553 : 534, width: 310, maxFontSize: 15 },
    ],
    brand: { y: 596, scale: 1 },
  };
}

/** The landscape fills the bottom, so the date is in the ring and the names replace the label. */
function layOutSquare(card: Card): CardLayout {
  const { label, title } = card.content;
  const overline = card.names ? { ...NAMES, text: card.names } : { ...LABEL, text: label };
  return {
    topY: 80,
    ring: title ? { y: 262, scale: 0.72 } : { y: 248, scale: 0.82 },
    ...layOutRing(card),
    headerBlocks: title
      ? [
          { ...overline, y: 101, maxFontSize: 13 },
          { ...TITLE, text: title, y: 137, width: SKY_WIDTH, height: 50, maxFontSize: 26 },
        ]
      : [{ ...NAMES, text: card.names, y: 117, width: SKY_WIDTH, height: 38, maxFontSize: 25 }],
    footerBlocks: [],
    brand: { y: 455, scale: 0.66 },
  };
}

export function layOutCard(card: Card): CardLayout {
  return card.format === 'story' ? layOutStory(card) : layOutSquare(card);
}
