import { drawFlatGlow, drawGlow } from '../glow';
import { listSteps, traceDots, tracePolyline, traceRect } from '../paths';
import {
  fillPath,
  strokePath,
  transformShapes,
  type Bounds,
  type Point,
  type Shape,
  type Transform,
} from '../shapes';

export const LAMP_COLOR = '#FFE3A3';
export const LAMP_GLOW_COLOR = '#FFB458';

/** Lists points on a cord that hangs `sag` units below the line from `start` to `end`. */
export function listCordPoints(
  [startX, startY]: Point,
  [endX, endY]: Point,
  sag: number,
  count: number,
): Point[] {
  return listSteps(0, 1, count).map((position) => [
    startX + (endX - startX) * position,
    startY + (endY - startY) * position + 4 * sag * position * (1 - position),
  ]);
}

export function drawStringLights(points: readonly Point[], cordColor: string): Shape[] {
  const bulbs = points.slice(1, -1).map(([x, y]): Point => [x, y + 2]);
  return [
    strokePath(tracePolyline(points), cordColor, 0.8),
    ...bulbs.map(([x, y]) => drawGlow(x, y, 9, LAMP_GLOW_COLOR, 0.6)),
    fillPath(traceDots(bulbs, 1.6), LAMP_COLOR),
  ];
}

export function drawLitWindow({ x, y, width, height }: Bounds, frameColor: string): Shape[] {
  const [centerX, centerY] = [x + width / 2, y + height / 2];
  return [
    drawGlow(centerX, centerY, width + height, LAMP_GLOW_COLOR, 0.55),
    fillPath(traceRect(x, y, width, height), LAMP_COLOR),
    strokePath(`M${centerX} ${y}v${height}M${x} ${centerY}h${width}`, frameColor, 0.9),
  ];
}

/** The origin is the base. The unscaled height is 18. */
export function drawLantern(transform: Transform, frameColor: string): Shape {
  return transformShapes(transform, [
    drawGlow(0, -7, 32, LAMP_GLOW_COLOR, 0.7),
    fillPath('M-3.4-1L-5-12H5L3.4-1Z', LAMP_COLOR),
    fillPath('M-6.8-11.5L-1.2-16L0-19L1.2-16L6.8-11.5ZM-4.2-1.6H4.2L3 1H-3Z', frameColor),
    strokePath('M-3.4-1L-5-12M3.4-1L5-12', frameColor, 0.8),
  ]);
}

/** The origin is the base. The unscaled height is 80. */
export function drawStreetLamp(transform: Transform, color: string): Shape {
  return transformShapes(transform, [
    drawFlatGlow(0, 2, 46, LAMP_GLOW_COLOR, 0.3),
    fillPath('M-4.5 1L-2.4-4V-15L-1.2-18V-62H1.2V-18L2.4-15V-4L4.5 1Z', color),
    strokePath('M-5-56H5', color, 1.3),
    drawLantern({ y: -62 }, color),
  ]);
}
