import { drawSkyline } from '../elements/buildings';
import { LAMP_COLOR } from '../elements/lights';
import { drawCrescentMoon, drawStars } from '../elements/sky';
import { listContourPoints } from '../elements/terrain';
import { drawLightReflection, drawWater } from '../elements/water';
import { drawGlow } from '../glow';
import {
  formatPath,
  getPolarPoint,
  listAngles,
  traceCircle,
  traceDots,
  traceRect,
  traceSpokes,
} from '../paths';
import type { SceneDefinition } from '../SceneDefinition';
import { fillPath, strokePath, transformShapes, type Shape } from '../shapes';

const WHEEL_RADIUS = 50;

function drawFerrisWheel(): Shape[] {
  const traceCabins = (angleOffset: number) =>
    listAngles(6)
      .map((angle) => getPolarPoint(WHEEL_RADIUS, angle + angleOffset))
      .map(([x, y]) => formatPath`M${x - 4.5} ${y + 4}q4.5-6 9 0v3q0 3-3 3h-3q-3 0-3-3Z`)
      .join('');
  const bulbs = listAngles(36).map((angle) => getPolarPoint(WHEEL_RADIUS - 9, angle));
  return [
    drawGlow(0, 0, 88, '#F582BC', 0.42),
    strokePath(
      traceSpokes([0, 0], 0, WHEEL_RADIUS, 12) + traceCircle(0, 0, 20),
      '#F9C3DF',
      0.8,
      0.85,
    ),
    strokePath(traceCircle(0, 0, WHEEL_RADIUS), '#F582BC', 6, 0.22),
    strokePath(traceCircle(0, 0, WHEEL_RADIUS), '#FFB3D9', 1.8),
    fillPath(traceDots(bulbs, 1.1), LAMP_COLOR),
    strokePath('M-22 70L0 0L22 70', '#E4DAF7', 2.6),
    fillPath(traceCabins(0), '#F7C56D'),
    fillPath(traceCabins(30), '#8FDDF2'),
    drawGlow(0, 0, 16, LAMP_COLOR, 0.9),
    fillPath(traceCircle(0, 0, 4), '#FFFFFF'),
  ];
}

export const cityLights: SceneDefinition = {
  skyColors: ['#30245A', '#653A7E', '#C8628F'],
  drawLandscape: () => [
    ...drawStars(),
    drawCrescentMoon({ x: 44, y: 136, scale: 0.7, scaleX: -1 }, '#FBE6B8'),
    ...drawSkyline({
      contour: [312, 356, 388, 390, 390, 376],
      streetY: 420,
      towerCount: 21,
      wallColor: '#4A3274',
      windowColor: '#9C6FA8',
    }),
    ...drawSkyline({
      contour: [340, 366, 396, 404, 412, 410],
      streetY: 428,
      towerCount: 16,
      wallColor: '#201A42',
      windowColor: '#F7C56D',
    }),
    ...drawWater(430, '#45296A', '#17142E', '#A87BC8'),
    transformShapes({ x: 322, y: 359 }, drawFerrisWheel()),
    fillPath(traceRect(0, 426, 390, 6), '#15112C'),
    fillPath(traceDots(listContourPoints([427, 427], 34), 1), LAMP_COLOR),
    ...drawLightReflection(322, 433, 52, '#F582BC'),
    ...drawLightReflection(44, 433, 24, '#F7C56D'),
    ...drawLightReflection(118, 433, 16, '#F7C56D'),
    ...drawLightReflection(204, 433, 12, '#8FDDF2'),
  ],
};
