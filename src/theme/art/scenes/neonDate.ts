import { drawSkyline } from '../elements/buildings';
import { drawSeatedCouple } from '../elements/couples';
import { drawLightReflection, drawWater } from '../elements/water';
import { drawGlow } from '../glow';
import { createVerticalGradient } from '../gradients';
import { HEART_PATH } from '../heart';
import { traceCircle, traceRect } from '../paths';
import type { SceneDefinition } from '../SceneDefinition';
import { fillPath, strokePath, transformShapes, type Shape } from '../shapes';

const PINK = '#FF5CB8';
const CYAN = '#3FE6E6';
const WALL = '#150F2C';

function drawNeonTube(path: string, color: string, width: number): Shape[] {
  return [
    ...[6, 4, 2.4].map((spread) => strokePath(path, color, width * spread, 0.11)),
    strokePath(path, color, width * 1.2),
    strokePath(path, '#FFFFFF', width * 0.45, 0.9),
  ];
}

function drawNeonHeart(): Shape[] {
  return [
    strokePath('M-20 0V70M20 0V70M-20 36L20 54M20 36L-20 54M-20 36H20', '#3A2A62', 1.6),
    drawGlow(0, 0, 92, PINK, 0.42),
    ...drawNeonTube(
      'M-46 24L-24 12M8-5L46-25M36-27L46-25L42-16M-46 24l1-8M-46 24l8 3M-40 21l1-8M-40 21l8 3',
      CYAN,
      1.8,
    ),
    transformShapes({ scale: 3.4, rotation: 6 }, drawNeonTube(HEART_PATH, PINK, 0.9)),
  ];
}

function drawDiner(): Shape[] {
  return [
    fillPath(traceRect(0, 404, 124, 48), WALL),
    fillPath(
      traceRect(12, 418, 70, 24) + traceRect(94, 418, 16, 32),
      createVerticalGradient(418, 450, '#FFD6A0', '#F5789E'),
    ),
    drawSeatedCouple({ x: 47, y: 444, scale: 0.68 }, [WALL]),
    strokePath('M28 418V442M66 418V442', WALL, 1.4),
    ...drawNeonTube('M0 410H122', CYAN, 1.5),
    drawGlow(52, 372, 50, CYAN, 0.25),
    ...drawNeonTube('M34 356H70L52 378V398M42 399H62M34 356L52 378', CYAN, 1.7),
    ...drawNeonTube(`M55 363L66 346${traceCircle(53, 366, 2.4)}`, '#FFD95C', 1.2),
  ];
}

export const neonDate: SceneDefinition = {
  skyColors: ['#2E1450', '#531C78', '#A02E92'],
  drawLandscape: () => [
    ...drawSkyline({
      contour: [236, 350, 392, 392, 356, 246],
      streetY: 440,
      towerCount: 15,
      wallColor: '#2A1856',
      windowColor: '#5E3A9C',
    }),
    ...drawSkyline({
      contour: [420, 414, 412, 424, 440],
      streetY: 450,
      towerCount: 14,
      wallColor: '#1D1340',
      windowColor: '#3FB4C8',
    }),
    ...drawWater(450, '#321650', '#15102A', '#8A4AB8'),
    ...drawDiner(),
    transformShapes({ x: 314, y: 372 }, drawNeonHeart()),
    fillPath(traceRect(256, 426, 134, 25), WALL),
    ...drawNeonTube(
      'M258 430H390M278 449V443a6 6 0 0 1 12 0V449M308 449V443a6 6 0 0 1 12 0V449M338 449V443a6 6 0 0 1 12 0V449',
      '#B47CFF',
      1.2,
    ),
    ...drawLightReflection(314, 452, 62, PINK),
    ...drawLightReflection(54, 452, 54, CYAN),
  ],
};
