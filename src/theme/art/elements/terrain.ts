import { createVerticalGradient } from '../gradients';
import { listSteps, tracePolyline } from '../paths';
import { SCENE_BOTTOM_Y, SCENE_WIDTH } from '../sceneLayout';
import { fillPath, transformShapes, type Point, type Shape, type Transform } from '../shapes';

/** The y values of a smooth curve, evenly spaced from the scene's left edge to its right edge. */
export type Contour = readonly number[];

const CONTOUR_POINT_COUNT = 66;

/** Interpolates `contour` with a Catmull-Rom spline. */
export function getContourY(contour: Contour, x: number): number {
  const position = Math.min(1, Math.max(0, x / SCENE_WIDTH)) * (contour.length - 1);
  const index = Math.floor(position);
  const fraction = position - index;
  const start = contour[index] ?? 0;
  const end = contour[index + 1] ?? start;
  const startSlope = (end - (contour[index - 1] ?? start)) / 2;
  const endSlope = ((contour[index + 2] ?? end) - start) / 2;
  return (
    start +
    startSlope * fraction +
    (3 * (end - start) - 2 * startSlope - endSlope) * fraction ** 2 +
    (2 * (start - end) + startSlope + endSlope) * fraction ** 3
  );
}

export function listContourPoints(contour: Contour, count = CONTOUR_POINT_COUNT): Point[] {
  return listSteps(0, SCENE_WIDTH, count).map((x) => [x, getContourY(contour, x)]);
}

/** Traces the part of the scene below `contour`. */
export function traceGround(contour: Contour): string {
  return `${tracePolyline(listContourPoints(contour))}V${SCENE_BOTTOM_Y}H0Z`;
}

export function drawGround(contour: Contour, topColor: string, bottomColor: string): Shape {
  return fillPath(
    traceGround(contour),
    createVerticalGradient(Math.min(...contour), Math.max(...contour) + 30, topColor, bottomColor),
  );
}

export interface MountainColors {
  rock: string;
  base: string;
  snow: string;
  shadow: string;
}

/** The origin is the summit. */
export function drawMountain(
  transform: Transform,
  { rock, base, snow, shadow }: MountainColors,
): Shape {
  return transformShapes(transform, [
    fillPath(
      'M0 0L14 17L21 20L38 45L47 49L72 84L125 140H-125L-74 80L-62 73L-41 43L-32 39L-15 14Z',
      createVerticalGradient(20, 115, rock, base),
    ),
    fillPath(
      'M0 0L14 17L21 20L38 45L27 40L25 53L13 41L5 57L-5 42L-17 55L-19 42L-35 52L-32 39L-15 14Z',
      snow,
    ),
    fillPath(
      'M0 0L14 17L21 20L38 45L47 49L72 84L125 140H30L10 98L17 78L0 52L5 35L-4 19Z',
      shadow,
      0.3,
    ),
  ]);
}

/** The origin is the crest. */
export function drawDune(
  transform: Transform,
  litColor: string,
  baseColor: string,
  shadowColor: string,
): Shape {
  return transformShapes(transform, [
    fillPath(
      'M-400 70C-150 64-80 14 0 0C60 8 130 58 400 64V170H-400Z',
      createVerticalGradient(0, 64, litColor, baseColor),
    ),
    fillPath(
      'M0 0C60 8 130 58 400 64V110H-30C60 70 40 46 8 32C-16 21 14 10 0 0Z',
      createVerticalGradient(0, 84, shadowColor, baseColor),
    ),
  ]);
}
