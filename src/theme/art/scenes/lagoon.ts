import { drawSeatedCouple } from '../elements/couples';
import { traceLeaf } from '../elements/plants';
import { drawFishSchool } from '../elements/reef';
import { drawCloud, drawSun } from '../elements/sky';
import { drawPalm } from '../elements/trees';
import { addMirrorImage, drawWater } from '../elements/water';
import { drawFlatGlow } from '../glow';
import { createVerticalGradient } from '../gradients';
import { listSteps, traceEllipse, tracePolyline, traceRect } from '../paths';
import type { SceneDefinition } from '../SceneDefinition';
import { fillPath, strokePath, transformShapes, type Shape, type Transform } from '../shapes';

function drawCanoe(): Shape[] {
  return [
    drawFlatGlow(2, 12, 70, '#0A8C96', 0.55),
    strokePath('M-62 3Q0 13 62 3M-40 12Q0 17 40 12', '#FFFFFF', 1.1, 0.8),
    fillPath('M-52-15Q0-21 52-15L40-6H-40Z', '#8A4A2E'),
    drawSeatedCouple({ y: -8 }, ['#4A2E28', '#FFF6E2', '#F9C74F']),
    fillPath(
      'M-58-22Q-46-11 0-11T58-22Q60 3 36 4H-36Q-60 3-58-22Z',
      createVerticalGradient(-16, 4, '#F68675', '#D9584C'),
    ),
    strokePath('M-58-22Q-46-11 0-11T58-22', '#FFE9C8', 2),
    strokePath(
      tracePolyline(listSteps(-36, 36, 19).map((x, index) => [x, index % 2 ? -6 : -2])),
      '#FFE9C8',
      1,
    ),
    strokePath('M14-26L32 2', '#8A5A34', 1.8),
    fillPath(traceLeaf([28, -4], 21, 147, 30), '#B97F44'),
  ];
}

function drawStiltHut(transform: Transform): Shape {
  return transformShapes(
    transform,
    addMirrorImage([
      strokePath('M-13 0V-8M0 0V-8M13 0V-8M26 0V-8M-18-8H34', '#8A5A34', 1.8),
      fillPath(traceRect(-13, -22, 26, 13), '#C9915A'),
      fillPath(traceRect(-3, -19, 7, 10), '#6A4228'),
      fillPath('M-21-19Q-8-26 0-37Q8-26 21-19Z', '#E9C47E'),
    ]),
  );
}

export const lagoon: SceneDefinition = {
  skyColors: ['#D2F3EA', '#E6F8E8', '#FFF8DE'],
  drawLandscape: () => [
    ...drawSun(346, 138, 15, '#FFFDE8', '#FFFBD0'),
    drawCloud({ x: 26, y: 152, scale: 0.9 }),
    drawCloud({ x: 236, y: 384, scale: 1.1 }),
    fillPath(
      'M214 398Q262 388 286 358Q296 346 304 356Q314 324 328 330Q340 334 348 358Q366 376 390 376V398Z',
      createVerticalGradient(330, 398, '#4BA58E', '#8FD2A4'),
    ),
    fillPath('M328 330Q340 334 348 358Q366 376 390 376V398H336Q322 366 328 330Z', '#1F7A72', 0.22),
    ...drawWater(396, '#2DBDC2', '#A2EFDC', '#FFFFFF'),
    fillPath(traceEllipse(316, 397, 110, 2.2), '#FFF3D2'),
    drawStiltHut({ x: 318, y: 414, scale: 0.8 }),
    drawStiltHut({ x: 362, y: 417 }),
    fillPath(traceEllipse(20, 456, 122, 24), '#D2F8E8', 0.7),
    fillPath('M0 436Q70 434 112 456Q80 472 0 472Z', '#FBEBC4'),
    drawPalm({ x: 58, y: 452, scale: 0.68, rotation: 16 }, '#B08454', '#4DB07E'),
    drawPalm({ x: 22, y: 456, scale: 1.12, rotation: -3 }, '#A0744A', '#23926E'),
    drawFishSchool({ x: 316, y: 444, width: 60, height: 22 }, 6, '#1A9CA6'),
    transformShapes({ x: 222, y: 446, scale: 1.12 }, drawCanoe()),
  ],
};
