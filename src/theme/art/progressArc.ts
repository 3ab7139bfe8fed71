import type { Theme } from '../themeTypes';
import { drawGlow } from './glow';
import { HEART_PATH } from './heart';
import { listSteps, traceCircle, traceDots, tracePolyline } from './paths';
import {
  fillPath,
  strokePath,
  transformShapes,
  type Bounds,
  type Point,
  type Shape,
} from './shapes';

export const PROGRESS_ARC_BOUNDS: Bounds = { x: -18, y: -42, width: 336, height: 60 };

const ARC_WIDTH = 300;
const ARC_HEIGHT = 24;
const STROKE_POINT_COUNT = 40;
const DOT_COUNT = 36;
const END_RADIUS = 5;

function getArcPoint(fraction: number): Point {
  return [fraction * ARC_WIDTH, -4 * ARC_HEIGHT * fraction * (1 - fraction)];
}

/** Draws an arc between two points, with a heart at `progress`, from 0 to 1. */
export function drawProgressArc(
  { colors, mode }: Pick<Theme, 'colors' | 'mode'>,
  progress: number,
): Shape[] {
  const [x, y] = getArcPoint(progress);
  const elapsedPoints = listSteps(0, progress, STROKE_POINT_COUNT).map(getArcPoint);
  const remainingPoints = listSteps(0, 1, DOT_COUNT)
    .filter((fraction) => fraction > progress)
    .map(getArcPoint);
  return [
    fillPath(traceDots(remainingPoints, 1), colors.mutedForeground, 0.8),
    strokePath(tracePolyline(elapsedPoints), colors.accent, 2.5),
    fillPath(traceCircle(0, 0, END_RADIUS), colors.accent),
    drawGlow(ARC_WIDTH, 0, 16, colors.accentSecondary, 0.5),
    fillPath(traceCircle(ARC_WIDTH, 0, END_RADIUS), colors.accentSecondary),
    transformShapes({ x, y }, [
      drawGlow(0, 0, 18, colors.accent, 0.7),
      fillPath(HEART_PATH, mode === 'dark' ? colors.foreground : colors.accent),
    ]),
  ];
}
