import { drawRing } from '../../../theme/art/ring';
import { SCENE_WIDTH } from '../../../theme/art/sceneLayout';
import { applyOpacity, transformShapes } from '../../../theme/art/shapes';
import { drawSprites } from '../../../theme/art/sprites';
import { ASPECT_RATIOS, type Card } from './Card';
import { layOutCard } from './cardLayout';
import { paintBackground } from './paintBackground';
import { paintShapes } from './paintShapes';
import { getSceneContext, paintTransformed } from './sceneContext';
import { createTextPainter } from './textPainter';
import { listTextRuns, type TextBlock } from './textRuns';
import { getFrameState } from './timeline';

/** Paints the video's frame at `elapsedMs`. The preview and the image are its last frame. */
export type PaintFrame = (elapsedMs: number) => void;

/** Shared by successive painters, because iOS limits canvas memory and reclaims it late. */
const backgroundCanvas = document.createElement('canvas');

/** Resizes `canvas`, and lays out the text and paints the background once for all frames. */
export function createCardPainter(
  canvas: HTMLCanvasElement,
  card: Card,
  pixelWidth: number,
): PaintFrame {
  for (const target of [canvas, backgroundCanvas]) {
    target.width = pixelWidth;
    target.height = Math.round(pixelWidth / ASPECT_RATIOS[card.format]);
  }
  const layout = layOutCard(card);
  paintBackground(backgroundCanvas, card, layout);

  const context = getSceneContext(canvas, layout.topY);
  const { measureText, paintRuns } = createTextPainter(context, card);
  const listRuns = (block: TextBlock) => listTextRuns(block, measureText);
  const numeralRuns = listRuns(layout.numeral);
  const ringRuns = layout.ringBlocks.flatMap(listRuns);
  const headerRuns = layout.headerBlocks.flatMap(listRuns);
  const footerRuns = layout.footerBlocks.flatMap(listRuns);

  function copyBackground(): void {
    context.save();
    context.resetTransform();
    context.drawImage(backgroundCanvas, 0, 0);
    context.restore();
  }

  function paintRing(countProgress: number, numeralScale: number): void {
    const { numerals, progress } = card.content;
    const text = numerals[Math.round(countProgress * (numerals.length - 1))] ?? '';
    paintShapes(context, drawRing(card.theme, progress * countProgress));
    paintRuns(ringRuns);
    paintTransformed(context, { y: 0, scale: numeralScale }, () =>
      paintRuns(numeralRuns.map((run) => ({ ...run, text }))),
    );
  }

  return (elapsedMs) => {
    const frame = getFrameState(elapsedMs);
    const sprites = [
      ...drawSprites(card.particles, elapsedMs),
      ...applyOpacity(frame.heartOpacity, drawSprites(card.hearts, elapsedMs)),
    ];
    copyBackground();
    paintShapes(context, [transformShapes({ x: -SCENE_WIDTH / 2 }, sprites)]);
    paintTransformed(context, layout.ring, () =>
      paintRing(frame.countProgress, frame.numeralScale),
    );
    paintRuns(headerRuns, frame.headerOpacity);
    paintRuns(footerRuns, frame.footerOpacity);
  };
}
