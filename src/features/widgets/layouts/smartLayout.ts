import type { SmartContent } from '../../../services/WidgetData';
import { drawRing, RING_BOUNDS } from '../../../theme/art/ring';
import {
  createArt,
  createFlexibleColumn,
  createRow,
  createText,
  type LayoutNode,
} from './layoutNodes';
import { createNumeral, type LayoutContext } from './layoutParts';

const MIN_RING_LAYOUT_WIDTH = 220;
const MAX_RING_WIDTH = 160;

function buildRingLayout(
  content: SmartContent,
  { width, height, theme }: LayoutContext,
): LayoutNode {
  const ringWidth = Math.min(MAX_RING_WIDTH, height, width / 2);
  const ring = createArt(drawRing(theme, content.progress), RING_BOUNDS, ringWidth, [
    createNumeral(content.daysTogether.value, ringWidth / 4, ringWidth * 0.62),
    createText(content.daysTogether.unit, 'caption'),
  ]);
  const summary = createFlexibleColumn(
    [
      createText(content.label, 'label'),
      createText(content.title, 'serif', { size: 22, lineCount: 2 }),
      createText(content.daysAwayText, 'accent', { size: 15 }),
    ],
    { gap: 3 },
  );
  return createRow([ring, summary], { isFlexible: true, align: 'center', gap: 12 });
}

export function buildSmartLayout(content: SmartContent, context: LayoutContext): LayoutNode {
  if (context.width >= MIN_RING_LAYOUT_WIDTH) return buildRingLayout(content, context);
  return createFlexibleColumn([
    createNumeral(content.daysTogether.value, 42, context.width),
    createText(content.daysTogether.caption, 'caption'),
    createFlexibleColumn([]),
    createText(content.title, 'title'),
    createText(content.daysAwayText, 'accent'),
  ]);
}
