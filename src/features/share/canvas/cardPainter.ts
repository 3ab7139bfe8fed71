import { drawRingStrands } from '../../../theme/art/ring';
import { SCENE_WIDTH } from '../../../theme/art/sceneLayout';
import { applyOpacity, transformShapes } from '../../../theme/art/shapes';
import { drawSprites } from '../../../theme/art/sprites';
import { ASPECT_RATIOS, type Card } from './Card';
import { layOutCard, type CardLayout } from './cardLayout';
import { paintBackground } from './paintBackground';
import { paintShapes } from './paintShapes';
import { copyCanvas, getSceneContext, paintTransformed } from './sceneContext';
import { createTextPainter } from './textPainter';
import { listTextRuns, type TextBlock } from './textRuns';
import { getFrameState, type FrameState } from './timeline';

/** Paints the video's frame at `elapsedMs`. The preview and the image are its last frame. */
export type PaintFrame = (elapsedMs: number) => void;

// Successive painters share these caches, because iOS limits canvas memory and reclaims it late.
const emptyRingCanvas = document.createElement('canvas');
const finalRingCanvas = document.createElement('canvas');

/** Gradients dominate a frame's cost, so only the growing strands are painted more than once. */
function createArtLayer(context: CanvasRenderingContext2D, card: Card, layout: CardLayout) {
  function paintArt(target: CanvasRenderingContext2D, countProgress: number): void {
    const strands = drawRingStrands(card.theme, card.content.progress * countProgress);
    copyCanvas(emptyRingCanvas, target);
    paintShapes(target, [transformShapes(layout.ring, strands)]);
  }

  paintBackground(emptyRingCanvas, card, layout);
  paintArt(getSceneContext(finalRingCanvas, layout.topY), 1);
  return ({ countProgress }: FrameState) =>
    countProgress < 1 ? paintArt(context, countProgress) : copyCanvas(finalRingCanvas, context);
}

function createTextLayer(context: CanvasRenderingContext2D, card: Card, layout: CardLayout) {
  const { numerals } = card.content;
  const { measureText, paintRuns } = createTextPainter(context, card);
  const listRuns = (block: TextBlock) => listTextRuns(block, measureText);
  const numeralRuns = listRuns(layout.numeral);
  const ringRuns = layout.ringBlocks.flatMap(listRuns);
  const headerRuns = layout.headerBlocks.flatMap(listRuns);
  const footerRuns = layout.footerBlocks.flatMap(listRuns);

  return ({ countProgress, numeralScale, headerOpacity, footerOpacity }: FrameState) => {
    const text = numerals[Math.round(countProgress * (numerals.length - 1))] ?? '';
    paintRuns(headerRuns, headerOpacity);
    paintRuns(footerRuns, footerOpacity);
    paintTransformed(context, layout.ring, () => {
      paintRuns(ringRuns);
      context.scale(numeralScale, numeralScale);
      paintRuns(numeralRuns.map((run) => ({ ...run, text })));
    });
  };
}

/** Resizes `canvas` and prepares the parts that all frames share. */
export function createCardPainter(
  canvas: HTMLCanvasElement,
  card: Card,
  pixelWidth: number,
): PaintFrame {
  for (const target of [canvas, emptyRingCanvas, finalRingCanvas]) {
    target.width = pixelWidth;
    target.height = Math.round(pixelWidth / ASPECT_RATIOS[card.format]);
  }
  const layout = layOutCard(card);
  const context = getSceneContext(canvas, layout.topY);
  const paintArtLayer = createArtLayer(context, card, layout);
  const paintTextLayer = createTextLayer(context, card, layout);

  return (elapsedMs) => {
    const frame = getFrameState(elapsedMs);
    const sprites = [
      ...drawSprites(card.particles, elapsedMs),
      ...applyOpacity(frame.heartOpacity, drawSprites(card.hearts, elapsedMs)),
    ];
    paintArtLayer(frame);
    paintShapes(context, [transformShapes({ x: -SCENE_WIDTH / 2 }, sprites)]);
    paintTextLayer(frame);
  };
}
