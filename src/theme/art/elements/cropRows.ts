import { createVerticalGradient } from '../gradients';
import { listSteps, traceEllipse } from '../paths';
import { SCENE_BOTTOM_Y, SCENE_WIDTH } from '../sceneLayout';
import { fillPath, type Shape } from '../shapes';

type DepthColors = readonly [far: string, near: string];

/** Draws rows of bushes that converge on `vanishingX` at `horizonY`. */
export function drawCropRows(
  vanishingX: number,
  horizonY: number,
  sideColors: DepthColors,
  topColors: DepthColors,
): Shape[] {
  const bushes = listSteps(0.1, 0.85, 13).flatMap((step) => {
    const rowSpacing = 20 + 110 * step ** 2;
    const y = horizonY + (SCENE_BOTTOM_Y - horizonY) * step ** 2;
    return listSteps(-12, 12, 25)
      .map((row) => ({ x: vanishingX + row * rowSpacing, y, rowSpacing }))
      .filter(({ x }) => x > -20 && x < SCENE_WIDTH + 20);
  });
  const drawLayer = (radius: number, lift: number, colors: DepthColors) =>
    fillPath(
      bushes
        .map(({ x, y, rowSpacing }) =>
          traceEllipse(x, y - rowSpacing * lift, rowSpacing * radius, (rowSpacing * radius) / 2),
        )
        .join(''),
      createVerticalGradient(horizonY, horizonY + 66, ...colors),
    );
  return [drawLayer(0.4, 0, sideColors), drawLayer(0.24, 0.09, topColors)];
}
