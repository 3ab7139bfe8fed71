import { getPolarPoint, listSteps, tracePolyline } from './paths';
import { strokePath, transformShapes, type Bounds, type Paint, type Shape } from './shapes';

export const LOGO_BOUNDS: Bounds = { x: -50, y: -34, width: 100, height: 68 };

const LOOP_RADIUS = 29;
const LOOP_OFFSET = 17;
/** The angle at which the left loop passes under the right one. */
const CROSSING_ANGLE = 180 - (Math.asin(LOOP_OFFSET / LOOP_RADIUS) * 180) / Math.PI;
const GAP_ANGLE = 17;

/** Draws two interlocked loops around the origin. Each has a gap where it passes under the other. */
export function drawLogo(leftPaint: Paint, rightPaint: Paint, strokeWidth = 6): Shape[] {
  const angles = listSteps(CROSSING_ANGLE + GAP_ANGLE, CROSSING_ANGLE + 360 - GAP_ANGLE, 120);
  const loop = tracePolyline(
    angles.map((angle) => getPolarPoint(LOOP_RADIUS, angle, [-LOOP_OFFSET, 0])),
  );
  return [
    strokePath(loop, leftPaint, strokeWidth),
    transformShapes({ rotation: 180 }, [strokePath(loop, rightPaint, strokeWidth)]),
  ];
}
