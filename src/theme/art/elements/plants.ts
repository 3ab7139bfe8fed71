import { formatPath, getPolarPoint, listAngles, traceDots } from '../paths';
import { createSeededRandom, scatterPoints } from '../random';
import { fillPath, type Bounds, type Point, type Shape } from '../shapes';
import { listContourPoints, type Contour } from './terrain';

/** Traces a pointed leaf or petal that grows from `base`. `angle` runs clockwise from 12 o'clock. */
export function traceLeaf(base: Point, length: number, angle: number, spreadAngle = 34): string {
  const [tipX, tipY] = getPolarPoint(length, angle, base);
  const [leftX, leftY] = getPolarPoint(length * 0.62, angle - spreadAngle, base);
  const [rightX, rightY] = getPolarPoint(length * 0.62, angle + spreadAngle, base);
  const [x, y] = base;
  return formatPath`M${x} ${y}Q${leftX} ${leftY} ${tipX} ${tipY}Q${rightX} ${rightY} ${x} ${y}Z`;
}

/** Traces a five-lobed leaf, as on a maple or a vine. */
export function traceLobedLeaf(
  base: Point,
  length: number,
  angle: number,
  spreadAngle = 30,
): string {
  return [-96, -46, 0, 46, 96]
    .map((offset) =>
      traceLeaf(base, length * (1 - Math.abs(offset) / 280), angle + offset, spreadAngle),
    )
    .join('');
}

/** Draws a five-petalled flower at each of `centers`. */
export function drawBlossoms(
  centers: readonly Point[],
  radius: number,
  petalColor: string,
  centerColor: string,
): Shape[] {
  const petals = centers.flatMap((center, index) =>
    listAngles(5).map((angle) => getPolarPoint(radius * 0.58, angle + index * 25, center)),
  );
  return [
    fillPath(traceDots(petals, radius * 0.43), petalColor),
    fillPath(traceDots(centers, radius * 0.25), centerColor),
  ];
}

export function drawWildflowers(bounds: Bounds, count: number, petalColor: string): Shape[] {
  return drawBlossoms(scatterPoints(bounds, count), 2.8, petalColor, '#F2B53C');
}

/** Draws tufts of grass along `contour`. */
export function drawGrass(contour: Contour, color: string, maxHeight = 10): Shape {
  const getRandom = createSeededRandom(Math.min(...contour));
  const blades = listContourPoints(contour, 26).flatMap(([x, y]) => {
    const base: Point = [x + getRandom(-6, 6), y + 2.5];
    const height = getRandom(0.45, 1) * maxHeight;
    return [-28, 0, 26].map((angle) =>
      traceLeaf(base, height * getRandom(0.8, 1.2), angle + getRandom(-9, 9), 11),
    );
  });
  return fillPath(blades.join(''), color);
}
