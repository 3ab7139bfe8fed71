import { LAMP_GLOW_COLOR } from '../elements/lights';
import { drawStars } from '../elements/sky';
import { drawMountain } from '../elements/terrain';
import { addMirrorImage, drawWater } from '../elements/water';
import { drawFlatGlow, drawGlow } from '../glow';
import { createLinearGradient, createVerticalGradient } from '../gradients';
import { drawHeart } from '../heart';
import { traceCircle, traceEllipse, traceSparkle } from '../paths';
import type { SceneDefinition } from '../SceneDefinition';
import { fillPath, strokePath, transformShapes, type Shape, type Transform } from '../shapes';

const ICE = { rock: '#5C9CC0', base: '#2C6488', snow: '#D5F1FA', shadow: '#1A2E6A' };
const FEATHERS = '#111C2C';

/** Faces right. */
function drawPenguin(transform: Transform, backColor: string): Shape {
  return transformShapes(transform, [
    drawFlatGlow(0, 1, 26, '#1A4468', 0.7),
    fillPath(traceEllipse(-3, 0, 5.5, 2) + traceEllipse(7, 0, 5.5, 2), '#F5A03C'),
    fillPath('M-19 0Q-14-6-15-18Q-15-32-8-41C-8-56 12-56 11-42Q17-30 16-16Q15-1 4-1Z', backColor),
    fillPath(
      'M9-41Q15-30 14.5-16Q13-2 3-2Q-7-2-6-18Q-5-30 2-37Q-1-46 5-47Q10-47 9-41Z',
      createVerticalGradient(-42, -4, '#FFFFFF', '#FFE9B0', '#FFFFFF', '#FFFFFF', '#C9E4F2'),
    ),
    fillPath('M-8-33Q0-22-7-8Q-14-20-8-33Z', '#2A3C56'),
    fillPath('M9.5-46L19-42.5L9.5-41Z', '#F5A03C'),
    fillPath(traceCircle(5.5, -44, 1.2), FEATHERS),
  ]);
}

function drawIgloo(): Shape[] {
  return [
    drawFlatGlow(20, 3, 44, LAMP_GLOW_COLOR, 0.7),
    fillPath(
      'M-32 0A32 32 0 0 1 32 0Z',
      createLinearGradient([-24, -30], [26, 0], '#EAF8FD', '#8FBCD8'),
    ),
    strokePath(
      'M-30-9H30M-26-18H26M-18-26H18M-20 0V-9M-6 0V-9M-13-9V-18M2-9V-18M-6-18V-26M10-18V-26',
      '#5C92B8',
      0.7,
    ),
    { path: 'M8 0V-8a9 9 0 0 1 18 0V0', fill: '#FFD27E', stroke: '#E2F4FB', strokeWidth: 3.4 },
  ];
}

export const polarNight: SceneDefinition = {
  skyColors: ['#15304C', '#34508A', '#8C8CCE'],
  drawLandscape: () => [
    ...drawStars(),
    drawGlow(46, 138, 34, '#CCC6FF', 0.55),
    fillPath(traceSparkle(46, 138, 15), '#FFFFFF'),
    drawMountain({ x: 26, y: 346, scale: 0.8, scaleX: 1.3 }, ICE),
    drawMountain({ x: 116, y: 380, scale: 0.45, scaleX: 1.4 }, ICE),
    ...drawWater(412, '#3A5C9C', '#0F2C48', '#CCC6FF'),
    transformShapes(
      { x: 362, y: 416 },
      addMirrorImage([
        fillPath('M-44 0L-36-30L-18-34L-10-56L14-60L30-48V0Z', '#A9D8EE'),
        fillPath('M-18-34L-10-56L-4-26L-14 0H-26ZM14-60L30-48V0H8L16-30Z', '#5C9CC8'),
      ]),
    ),
    fillPath('M150 424l12-4h26l8 4l-14 3ZM204 418l8-2h16l4 2l-10 2Z', '#BFE2F2'),
    fillPath(
      'M0 436L70 432L132 440L168 450L214 440L300 434L390 440V550H0Z',
      createVerticalGradient(432, 500, '#B4DCEE', '#5A92B8', '#1C3E5A'),
    ),
    transformShapes({ x: 62, y: 450 }, drawIgloo()),
    drawPenguin({ x: 254, y: 458, scale: 1.35, rotation: 3 }, FEATHERS),
    drawPenguin({ x: 310, y: 458, scale: 1.27, scaleX: -1, rotation: -3 }, FEATHERS),
    drawPenguin({ x: 212, y: 461, scale: 0.62 }, '#66788E'),
    drawGlow(283, 376, 20, '#FF9CC0', 0.5),
    drawHeart(283, 376, 12, '#FFB3CE'),
  ],
};
