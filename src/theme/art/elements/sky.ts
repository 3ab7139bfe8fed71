import { drawGlow } from '../glow';
import { createFadeGradient, createVerticalGradient } from '../gradients';
import { formatPath, traceCircle, traceDots } from '../paths';
import { createSeededRandom, scatterPoints } from '../random';
import { RING_RADIUS } from '../ring';
import { RING_CENTER, SCENE_WIDTH } from '../sceneLayout';
import { fillPath, strokePath, transformShapes, type Shape, type Transform } from '../shapes';
import { listContourPoints, traceGround, type Contour } from './terrain';

function traceStars(count: number, radius: number): string {
  const points = scatterPoints({ x: 0, y: 48, width: SCENE_WIDTH, height: 310 }, count);
  return traceDots(
    points.filter(([x, y]) => Math.hypot(x - RING_CENTER.x, y - RING_CENTER.y) > RING_RADIUS),
    radius,
  );
}

export function drawStars(): Shape[] {
  return [
    fillPath(traceStars(90, 0.6), '#FFFFFF', 0.4),
    fillPath(traceStars(27, 0.95), '#FFFFFF', 0.7),
  ];
}

export function drawSun(
  x: number,
  y: number,
  radius: number,
  color: string,
  glowColor: string,
): Shape[] {
  return [drawGlow(x, y, radius * 3.6, glowColor, 0.7), fillPath(traceCircle(x, y, radius), color)];
}

/** The unscaled radius is 20. */
export function drawFullMoon(transform: Transform, color: string): Shape {
  const craters =
    traceCircle(-7, -6, 4.4) +
    traceCircle(7, 5, 5.4) +
    traceCircle(-6, 10, 2.4) +
    traceCircle(6, -11, 2);
  return transformShapes(transform, [
    drawGlow(0, 0, 62, color, 0.42),
    fillPath(traceCircle(0, 0, 20), color),
    fillPath(craters, '#5A5A78', 0.12),
  ]);
}

export function drawCrescentMoon(transform: Transform, color: string): Shape {
  return transformShapes(transform, [
    drawGlow(0, 0, 54, color, 0.24),
    fillPath('M2-18A18 18 0 1 1-16 8A16 16 0 0 0 2-18Z', color),
  ]);
}

export function drawShootingStar(transform: Transform): Shape {
  return transformShapes(transform, [
    strokePath('M0 0L52-24', createFadeGradient([0, 0], [52, -24], '#FFFFFF'), 1.4),
    drawGlow(0, 0, 6, '#FFFFFF', 1),
  ]);
}

export function drawCloud(
  transform: Transform,
  topColor = '#FFFFFF',
  bottomColor = topColor,
): Shape {
  return transformShapes(transform, [
    fillPath(
      'M-34 0A6 6 0 0 1-31-11A10 10 0 0 1-16-17A15 15 0 0 1 12-20A10 10 0 0 1 27-12A6.2 6.2 0 0 1 32 0Z',
      createVerticalGradient(-24, 0, topColor, bottomColor),
    ),
  ]);
}

/** Draws a thin cloud of two overlapping streaks. */
export function drawCirrus(
  x: number,
  y: number,
  width: number,
  color: string,
  opacity: number,
): Shape {
  const traceStreak = (left: number, top: number, length: number) =>
    formatPath`M${left} ${top}q${length * 0.4} -6 ${length} 0q${-length * 0.5} 2.5 ${-length} 0Z`;
  return fillPath(
    traceStreak(x - width / 2, y, width) + traceStreak(x - width * 0.1, y + 6, width * 0.75),
    color,
    opacity,
  );
}

/** Fills the scene below `contour` with a layer of cloud. */
export function drawCloudBank(contour: Contour, topColor: string, bottomColor: string): Shape {
  const getRandom = createSeededRandom(Math.max(...contour));
  const billows = listContourPoints(contour, 15).map(([x, y]) =>
    traceCircle(x + getRandom(-5, 5), y + 8, getRandom(17, 28)),
  );
  return fillPath(
    traceGround(contour) + billows.join(''),
    createVerticalGradient(
      Math.min(...contour) - 10,
      Math.max(...contour) + 16,
      topColor,
      bottomColor,
    ),
  );
}
