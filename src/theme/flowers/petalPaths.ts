import { formatPath, getPolarPoint, listAngles, traceDots } from '../art/paths';
import { transformShapes, type Transform } from '../art/shapes';

const GOLDEN_ANGLE_DEGREES = 137.5;
const POINT_PATTERN = /(-?[\d.]+) (-?[\d.]+)/g;

/**
 * Applies `transform` to the path data itself, so that many copies can be drawn as one element.
 * `path` must consist of absolute points only.
 */
export function transformPath(path: string, transform: Transform): string {
  const [a, b, c, d, e, f] = transformShapes(transform, []).matrix;
  return path.replace(POINT_PATTERN, (_point, xText: string, yText: string) => {
    const [x, y] = [Number(xText), Number(yText)];
    return formatPath`${a * x + c * y + e} ${b * x + d * y + f}`;
  });
}

/** Traces one copy of `path` at each of `angles`. */
export function traceFan(path: string, angles: readonly number[], transform?: Transform): string {
  return angles.map((rotation) => transformPath(path, { ...transform, rotation })).join('');
}

/** Traces `count` copies of `path`, evenly spaced around the origin. */
export function traceWhorl(path: string, count: number, transform: Transform = {}): string {
  return traceFan(transformPath(path, transform), listAngles(count));
}

/** Traces dots in the spiral pattern of a seed head. */
export function traceSeeds(seedCount: number, radius: number): string {
  const points = Array.from({ length: seedCount }, (_, index) =>
    getPolarPoint(radius * Math.sqrt((index + 0.5) / seedCount), index * GOLDEN_ANGLE_DEGREES),
  );
  return traceDots(points, 1);
}
