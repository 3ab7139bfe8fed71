import { drawSkyline } from '../elements/buildings';
import { drawStandingCouple } from '../elements/couples';
import { drawLantern, drawStreetLamp, LAMP_GLOW_COLOR } from '../elements/lights';
import { drawCloud } from '../elements/sky';
import { drawWater } from '../elements/water';
import { drawGlow } from '../glow';
import { createFadeGradient, createLinearGradient, createVerticalGradient } from '../gradients';
import { drawHeart } from '../heart';
import { formatPath, traceCircle, traceEllipse, traceRect } from '../paths';
import { scatterPoints } from '../random';
import type { SceneDefinition } from '../SceneDefinition';
import {
  fillPath,
  strokePath,
  transformShapes,
  type Bounds,
  type Shape,
  type Transform,
} from '../shapes';

const FRAME = '#0F171F';

function drawUmbrella(): Shape[] {
  return [
    drawGlow(0, -26, 54, LAMP_GLOW_COLOR, 0.25),
    strokePath('M0-51V0', FRAME, 1.4),
    fillPath(
      'M-34-24C-30-53 30-53 34-24Q26-29 18-23Q9-29 0-23Q-9-29-18-23Q-26-29-34-24Z',
      createVerticalGradient(-46, -22, '#FFD68E', '#F5A23E'),
    ),
    fillPath(
      'M0-45.7Q-15-42-18-23Q-9-29 0-23ZM0-45.7Q15-42 18-23Q26-29 34-24Q29-45 0-45.7Z',
      '#C9651E',
      0.32,
    ),
    strokePath('M-20-47l-2-4M-28-41l-4-2M16-48l1-4M25-44l3-3', '#BFE2FA', 0.9, 0.8),
  ];
}

function drawWindowFrame(): Shape[] {
  const jamb = {
    type: 'linear',
    start: [0, 60],
    end: [0, 200],
    stops: [
      [0, FRAME, 0],
      [1, FRAME, 1],
    ],
  } as const;
  return [
    fillPath(traceRect(0, 60, 9, 400) + traceRect(381, 60, 9, 400), jamb),
    fillPath(traceRect(0, 452, 390, 98), FRAME),
    fillPath(
      traceRect(0, 458, 390, 10),
      createLinearGradient([0, 0], [390, 0], '#4A4038', '#6A5238', '#2A343E', '#222E3A', '#222E3A'),
    ),
  ];
}

function drawDroplets(bounds: Bounds): Shape[] {
  const points = scatterPoints(bounds, 16);
  const droplets = points.map(([x, y], index) =>
    traceEllipse(x, y, 1.8 + (index % 3) * 0.6, 2.2 + (index % 3)),
  );
  return [
    fillPath(droplets.join(''), '#BFE2FA', 0.2),
    strokePath(
      points.map(([x, y]) => formatPath`M${x - 1} ${y + 1}q1 1.2 2 0`).join(''),
      '#E6F5FF',
      0.7,
      0.6,
    ),
  ];
}

function drawMug(transform: Transform, color: string): Shape {
  return transformShapes(transform, [
    strokePath(
      'M-2-21q-4-5 0-10t0-10M4-21q-3-4 0-8',
      createFadeGradient([0, -20], [0, -48], '#FFFFFF'),
      1.4,
      0.7,
    ),
    strokePath('M8-14c8-1 8 10 0 9', color, 2.2),
    fillPath('M-9-18H9V-4Q9 0 5 0H-5Q-9 0-9-4Z', color),
    drawHeart(0, -9, 7, '#FFF6E8'),
  ]);
}

export const rainyWindow: SceneDefinition = {
  skyColors: ['#243646', '#3C5A72', '#6488A0'],
  drawLandscape: () => [
    drawCloud({ x: 26, y: 150, scale: 1.6 }, '#364A5B', '#22303B'),
    drawCloud({ x: 362, y: 142, scale: 1.3, scaleX: -1 }, '#364A5B', '#22303B'),
    ...drawSkyline({
      contour: [322, 360, 388, 392, 368, 330],
      streetY: 430,
      towerCount: 17,
      wallColor: '#34506A',
      windowColor: '#5F88A6',
    }),
    ...drawSkyline({
      contour: [358, 384, 406, 420, 424, 404],
      streetY: 432,
      towerCount: 13,
      wallColor: '#273D52',
      windowColor: '#D9A866',
    }),
    ...drawWater(432, '#4A6B84', '#22374A', '#BFE2FA'),
    ...scatterPoints({ x: 10, y: 394, width: 230, height: 36 }, 11).map(([x, y], index) =>
      fillPath(traceCircle(x, y, 5 + (index % 3) * 2), index % 3 ? '#FFC075' : '#5CCBFF', 0.2),
    ),
    drawStreetLamp({ x: 352, y: 446, scale: 1.3 }, FRAME),
    drawStandingCouple({ x: 284, y: 447, scale: 1.2 }, [FRAME, '#16283A', '#8A3E3A']),
    transformShapes({ x: 285, y: 416, scale: 1.1, rotation: -6 }, drawUmbrella()),
    ...drawDroplets({ x: 12, y: 150, width: 60, height: 250 }),
    ...drawDroplets({ x: 318, y: 140, width: 60, height: 230 }),
    ...drawWindowFrame(),
    drawLantern({ x: 44, y: 462, scale: 1.7 }, FRAME),
    drawMug({ x: 92, y: 464, scale: 1.15, scaleX: -1 }, '#E59A4E'),
    drawMug({ x: 117, y: 464, scale: 1.15 }, '#3E9FD0'),
  ],
};
