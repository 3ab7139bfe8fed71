import { drawSeatedCouple, drawStandingCouple } from '../elements/couples';
import { drawCirrus, drawCloudBank, drawFullMoon, drawStars } from '../elements/sky';
import { drawGround } from '../elements/terrain';
import { drawFlatGlow, drawGlow } from '../glow';
import { createFadeGradient, createVerticalGradient } from '../gradients';
import { drawHeart } from '../heart';
import { getPolarPoint, listAngles, listSteps, traceCircle, traceDots, traceRect } from '../paths';
import type { SceneDefinition } from '../SceneDefinition';
import { fillPath, strokePath, transformShapes, type Shape } from '../shapes';

const SILHOUETTE = '#121315';
const LIGHT = '#F5EDD2';

function drawReel(x: number, y: number, radius: number): Shape[] {
  const holes = listAngles(5).map((angle) => getPolarPoint(radius * 0.56, angle + x, [x, y]));
  return [
    { path: traceCircle(x, y, radius), fill: '#B9B6AC', stroke: '#E6E1D0', strokeWidth: 1 },
    fillPath(traceDots(holes, radius * 0.23) + traceCircle(x, y, 1.3), '#26272A'),
  ];
}

function drawFilmProjector(): Shape[] {
  return [
    strokePath('M0-32L-17 0M0-32L17 0M0-32V2M-8-54L-14-70M8-54L16-72', '#8E8B82', 2.2),
    ...drawReel(-14, -71, 13),
    ...drawReel(16, -73, 15.5),
    fillPath(
      'M-16-56H17Q21-56 21-52V-35Q21-31 17-31H-16Q-20-31-20-35V-39H-25L-33-36V-52L-25-49H-20V-52Q-20-56-16-56Z',
      createVerticalGradient(-56, -31, '#85847F', '#3E3F42'),
    ),
    strokePath(`M5-49H16M5-44H16M5-39H16${traceCircle(-7, -44, 5)}`, '#DDCDA1', 1),
    drawGlow(-34, -44, 18, LIGHT, 0.95),
  ];
}

function drawCinemaScreen(): Shape[] {
  const perforations = listSteps(-66, -8, 8).map(
    (y) => traceRect(-57, y, 4, 4) + traceRect(53, y, 4, 4),
  );
  return [
    drawGlow(0, -36, 110, LIGHT, 0.25),
    strokePath('M-44 0V26M44 0V26', SILHOUETTE, 3.4),
    fillPath(traceRect(-60, -71, 120, 72), SILHOUETTE),
    fillPath(traceRect(-50, -67, 100, 64), createVerticalGradient(-67, -3, '#CFC8B2', LIGHT)),
    fillPath(perforations.join(''), '#B5AE99'),
    drawHeart(0, -37, 54, '#FFFDF4'),
    fillPath('M-50-16Q-24-24 0-13Q26-22 50-18V-3H-50Z', '#9A968A'),
    drawStandingCouple({ y: -6, scale: 0.9 }, ['#2E2F32']),
  ];
}

export const silverScreen: SceneDefinition = {
  skyColors: ['#2A2B2F', '#414247', '#6A6964'],
  drawLandscape: () => [
    ...drawStars(),
    fillPath(
      'M40 420L-30 150H36ZM356 420L350 150H416Z',
      createFadeGradient([0, 420], [0, 150], LIGHT),
      0.26,
    ),
    drawFullMoon({ x: 342, y: 140, scale: 1.05 }, '#E9E6DA'),
    drawCirrus(350, 154, 84, '#6A6B70', 0.85),
    drawCloudBank([410, 420, 426, 426, 420, 410], '#2A2B2E', '#222326'),
    drawGround([446, 444, 446, 448], '#37373A', '#18191B'),
    transformShapes({ x: 80, y: 428 }, drawCinemaScreen()),
    fillPath('M290 405L140 358V428L290 417Z', createFadeGradient([292, 0], [70, 0], LIGHT), 0.6),
    drawFlatGlow(206, 456, 70, LIGHT, 0.25),
    drawSeatedCouple({ x: 206, y: 460, scale: 1.5 }, [SILHOUETTE]),
    transformShapes({ x: 328, y: 463, scale: 1.18 }, drawFilmProjector()),
  ],
};
