import { drawLogo, LOGO_BOUNDS } from '../../../theme/art/logo';
import { tracePolyline, traceRect } from '../../../theme/art/paths';
import { drawRingTrack } from '../../../theme/art/ring';
import { SCENE_BOTTOM_Y, SCENE_WIDTH } from '../../../theme/art/sceneLayout';
import { fillPath, strokePath, transformShapes } from '../../../theme/art/shapes';
import type { Card } from './Card';
import type { CardLayout } from './cardLayout';
import { paintShapes } from './paintShapes';
import { getSceneContext, paintTransformed } from './sceneContext';
import { createTextPainter } from './textPainter';

const LOGO_WIDTH = 26;
const LOGO_GAP = 6;
const BRAND_FONT_SIZE = 15;
const BRAND_HEIGHT = 30;

/** The logo and the app's name, on a capsule that keeps them readable over a landscape. */
function paintBrand(context: CanvasRenderingContext2D, card: Card): void {
  const { measureText, paintRuns } = createTextPainter(context, card);
  const { accent, accentSecondary, background } = card.theme.colors;
  const textX = (LOGO_WIDTH + LOGO_GAP) / 2;
  const halfWidth = textX + (measureText(card.appName, 'title') * BRAND_FONT_SIZE) / 2;
  const capsule = tracePolyline([
    [-halfWidth, 0],
    [halfWidth, 0],
  ]);
  paintShapes(context, [
    strokePath(capsule, background, BRAND_HEIGHT, 0.85),
    transformShapes(
      { x: LOGO_WIDTH / 2 - halfWidth, scale: LOGO_WIDTH / LOGO_BOUNDS.width },
      drawLogo(accent, accentSecondary),
    ),
  ]);
  const style = { role: 'title', color: 'foreground', fontSize: BRAND_FONT_SIZE } as const;
  paintRuns([{ ...style, text: card.appName, x: textX, y: 0 }]);
}

/** Paints the parts that every frame shares: the scene, the ground, the ring's track and the brand. */
export function paintBackground(canvas: HTMLCanvasElement, card: Card, layout: CardLayout): void {
  const context = getSceneContext(canvas, layout.topY);
  const ground = traceRect(0, SCENE_BOTTOM_Y - 1, SCENE_WIDTH, SCENE_WIDTH);
  paintShapes(context, [
    transformShapes({ x: -SCENE_WIDTH / 2 }, [
      ...card.scene,
      fillPath(ground, card.theme.colors.background),
    ]),
    transformShapes(layout.ring, drawRingTrack(card.theme)),
  ]);
  paintTransformed(context, layout.brand, () => paintBrand(context, card));
}
