import { formatPath, listSteps, tracePolyline } from '../paths';
import { scatterPoints } from '../random';
import {
  fillPath,
  strokePath,
  transformShapes,
  type Bounds,
  type Point,
  type Shape,
  type Transform,
} from '../shapes';
import { traceLeaf } from './plants';

export function drawSunbeams(color: string, opacity: number): Shape {
  return fillPath(
    'M40 0H66L10 400H-50ZM104 0H118L96 400H56ZM262 0H280L340 400H290ZM318 0H346L450 400H380Z',
    {
      type: 'linear',
      start: [0, 0],
      end: [0, 400],
      stops: [
        [0, color, 0],
        [0.3, color, 1],
        [1, color, 0],
      ],
    },
    opacity,
  );
}

export function drawBranchCoral(transform: Transform, color: string): Shape {
  return transformShapes(transform, [
    strokePath('M0 0V-14Q0-22 5-28V-42M0-8Q-13-11-14-24V-32M1-12Q15-13 18-26', color, 4.6),
    strokePath(
      'M-13-19Q-22-20-23-28M3-25Q-5-29-5-38M5-33Q12-34 13-41M15-19Q24-18 27-25M18-26V-33',
      color,
      3.4,
    ),
  ]);
}

export function drawTubeCoral(transform: Transform, color: string, rimColor: string): Shape {
  return transformShapes(transform, [
    strokePath('M-4 0Q-9-8-10-17M0 0V-26M5 0Q10-8 10-20', color, 7),
    strokePath('M-11.5-18.3h3M-1.5-27.3h3M8.5-21.3h3', rimColor, 2.4),
  ]);
}

/** The unscaled height is 120. */
export function drawKelp(transform: Transform, color: string): Shape {
  const stem = listSteps(0, 104, 14).map((height): Point => [5 * Math.sin(height / 17), -height]);
  const leaves = stem.map((point, index) =>
    traceLeaf(point, 22 - index * 0.4, index % 2 ? 34 : -34, 22),
  );
  return transformShapes(transform, [
    strokePath(tracePolyline(stem), color, 1.8),
    fillPath(leaves.join(''), color),
  ]);
}

export function drawFishSchool(bounds: Bounds, count: number, color: string): Shape {
  const fish = scatterPoints(bounds, count).map(
    ([x, y]) => formatPath`M${x} ${y}q-4 4-8 .6l-3 2v-5.2l3 2q4-3.4 8 .6Z`,
  );
  return fillPath(fish.join(''), color, 0.75);
}
