import { formatPath, getPolarPoint, listSteps, traceCircle, tracePolyline } from '../paths';
import { createSeededRandom } from '../random';
import {
  fillPath,
  strokePath,
  transformShapes,
  type Point,
  type Shape,
  type Transform,
} from '../shapes';
import { traceLeaf } from './plants';
import { listContourPoints, type Contour } from './terrain';

// The origin of every tree is the base of its trunk.

const GOLDEN_ANGLE = 137.5;

/** The right half of a pine of height 1, from its tip to its trunk. */
const PINE_OUTLINE: readonly Point[] = [
  [0.1, 0.76],
  [0.05, 0.77],
  [0.17, 0.54],
  [0.09, 0.56],
  [0.23, 0.32],
  [0.13, 0.34],
  [0.29, 0.09],
  [0.03, 0.12],
  [0.03, -0.05],
];

export type FoliageColors = readonly [shadow: string, middle: string, highlight: string];

export function tracePine(x: number, y: number, height: number): string {
  const listSide = (direction: number) =>
    PINE_OUTLINE.map(([offset, level]): Point => [
      x + direction * offset * height,
      y - level * height,
    ]);
  return `${tracePolyline([[x, y - height], ...listSide(1), ...listSide(-1).reverse()])}Z`;
}

export function drawPineForest(contour: Contour, maxHeight: number, color: string): Shape {
  const getRandom = createSeededRandom(maxHeight);
  const pines = listContourPoints(contour, Math.min(40, Math.round(1200 / maxHeight))).map(
    ([x, y]) => tracePine(x + getRandom(-4, 4), y + 5, maxHeight * getRandom(0.55, 1)),
  );
  return fillPath(pines.join(''), color);
}

export function traceCypress(x: number, y: number, height: number): string {
  const bulge = height * 0.24;
  return (
    formatPath`M${x} ${y}C${x - bulge} ${y} ${x - bulge / 3} ${y - height * 0.8} ${x} ${y - height}` +
    formatPath`C${x + bulge / 3} ${y - height * 0.8} ${x + bulge} ${y} ${x} ${y}Z`
  );
}

/** Lists `count` points that evenly cover a disc. */
export function listDiscPoints(center: Point, radius: number, count: number): Point[] {
  return listSteps(0.02, 1, count).map((area, index) =>
    getPolarPoint(radius * Math.sqrt(area), index * GOLDEN_ANGLE, center),
  );
}

/** Draws a bush or a crown, about 70 units wide, around the origin. */
export function drawFoliage(
  transform: Transform,
  [shadow, middle, highlight]: FoliageColors,
): Shape {
  const traceClumps = (center: Point, radius: number, count: number, clumpRadius: number) =>
    listDiscPoints(center, radius, count)
      .map(([x, y]) => traceCircle(x, y * 0.76, clumpRadius))
      .join('');
  return transformShapes(transform, [
    fillPath(traceClumps([0, 0], 26, 20, 10.5), shadow),
    fillPath(traceClumps([-3, -7], 21, 15, 8.5), middle),
    fillPath(traceClumps([-8, -15], 13, 8, 5.4), highlight),
  ]);
}

/** The unscaled height is 80. */
export function drawTree(
  transform: Transform,
  trunkColor: string,
  foliageColors: FoliageColors,
): Shape {
  return transformShapes(transform, [
    fillPath('M-6 2Q-2-6-2.5-20L-13-36H-9L0-26L8-38H12L3-20Q2-6 6 2Z', trunkColor),
    drawFoliage({ y: -53 }, foliageColors),
  ]);
}

function drawPalmFrond(transform: Transform, color: string): Shape {
  const leaflets = listSteps(0.1, 1, 11).map((position) => {
    const base: Point = [position * 44, 34 * position ** 2 - 24 * position];
    const length = 8 + 8 * Math.sin(position * Math.PI);
    return (
      traceLeaf(base, length, 158 - position * 20, 17) +
      traceLeaf(base, length * 0.7, 40 + position * 75, 17)
    );
  });
  return transformShapes(transform, [
    strokePath('M0 0Q22-12 44 10', color, 1.8),
    fillPath(leaflets.join(''), color),
  ]);
}

/** The unscaled height is 135. The trunk leans to the right. */
export function drawPalm(transform: Transform, trunkColor: string, frondColor: string): Shape {
  const fronds = [
    ...[-52, -12, 30].map((rotation) => drawPalmFrond({ rotation }, frondColor)),
    ...[58, 18, -26].map((rotation) => drawPalmFrond({ rotation, scaleX: -1 }, frondColor)),
  ];
  return transformShapes(transform, [
    fillPath('M-5.5 2Q-4-58 18-106L22-104Q4-56 5.5 2Z', trunkColor),
    strokePath('M-4-12h8M-3-26l8 1M-1-40l7 1M2-54l6 1.5M6-68l5 2M10-82l4.5 2', '#000000', 1, 0.14),
    transformShapes({ x: 20, y: -105 }, [
      ...fronds,
      fillPath(traceCircle(-3, 5, 3.4) + traceCircle(3, 6, 3.4), trunkColor),
    ]),
  ]);
}

/** Where `BRANCH_PATH` carries blossoms or leaves. */
export const BRANCH_NODES: readonly Point[] = [
  [-8, -8],
  [-22, 7],
  [-33, -13],
  [-47, 2],
  [-62, -9],
  [-80, -5],
  [-29, 27],
  [-44, 38],
  [-14, 42],
  [-22, 60],
  [-5, 18],
];

/** A branch that grows leftwards from the origin. */
export const BRANCH_PATH =
  'M4-4Q-18 3-38-2L-60-3L-82-6L-60-.5L-38 2L-17 5Q-22 22-45 39Q-30 31-23 22Q-16 40-22 61Q-12 40-20 18L-12 5L4 4Z';
