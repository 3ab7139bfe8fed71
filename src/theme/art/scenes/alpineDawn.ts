import { drawFarmhouse } from '../elements/buildings';
import { drawSeatedCouple } from '../elements/couples';
import { LAMP_COLOR } from '../elements/lights';
import { drawCirrus, drawSun } from '../elements/sky';
import { drawGround, drawMountain } from '../elements/terrain';
import { drawPineForest, tracePine } from '../elements/trees';
import { drawFlatGlow } from '../glow';
import { createLinearGradient } from '../gradients';
import { drawHeart } from '../heart';
import { traceDots } from '../paths';
import type { SceneDefinition } from '../SceneDefinition';
import { fillPath, strokePath, transformShapes, type Shape, type Transform } from '../shapes';

const FAR_MOUNTAIN = { rock: '#BDB6E6', base: '#F0D9EA', snow: '#FFF0EE', shadow: '#9C96DA' };
const NEAR_MOUNTAIN = { rock: '#8E8CD0', base: '#D9D2F2', snow: '#FFE6E0', shadow: '#5A58B4' };
const STEEL = '#403E78';
const MEADOW = [446, 444, 458, 468, 466, 458];

/** The origin is on the cable. */
function drawCableCar(transform: Transform): Shape {
  return transformShapes(transform, [
    strokePath('M-8 1.6L8-1.6M0 0Q7 10 0 20', STEEL, 2.4),
    fillPath(
      traceDots(
        [
          [-7, 0],
          [7, -3],
        ],
        2.6,
      ),
      STEEL,
    ),
    fillPath(
      'M-15 21H15Q22 22 23 42Q23 58 15 59H-15Q-23 58-23 42Q-22 22-15 21Z',
      createLinearGradient([-23, 0], [23, 0], '#F7776E', '#D23F4C'),
    ),
    strokePath('M-14 20.5H14', '#FFFFFF', 3.4),
    fillPath('M-15 26H15Q18 32 18.5 43H-18.5Q-18 32-15 26Z', '#FFF1DA'),
    drawSeatedCouple({ y: 44, scale: 0.5 }, [STEEL]),
    strokePath('M-11 26L-12 43M11 26L12 43M-19 44H19', '#E2565A', 1.8),
    strokePath('M-21 50H-7M7 50H21', '#FFFFFF', 1.4),
    drawHeart(0, 51, 7, '#FFFFFF'),
  ]);
}

export const alpineDawn: SceneDefinition = {
  skyColors: ['#EFE2F4', '#FDD9D8', '#FFD6B4'],
  drawLandscape: () => [
    drawCirrus(40, 146, 110, '#FFFFFF', 0.7),
    drawCirrus(356, 186, 80, '#FFFFFF', 0.7),
    ...drawSun(204, 384, 19, '#FFFAE6', '#FFE0A8'),
    drawMountain({ x: 150, y: 368, scale: 0.7 }, FAR_MOUNTAIN),
    drawMountain({ x: 262, y: 366, scale: 0.72 }, FAR_MOUNTAIN),
    drawMountain({ x: 372, y: 306, scale: 1.2 }, FAR_MOUNTAIN),
    drawMountain({ x: 50, y: 306, scale: 1.25 }, NEAR_MOUNTAIN),
    drawFlatGlow(210, 432, 170, '#FFFFFF', 0.9),
    drawPineForest(MEADOW, 36, '#6F7CB8'),
    drawGround(MEADOW, '#FFFFFF', '#DDE3FA'),
    drawFarmhouse(
      { x: 84, y: 456, scale: 0.9 },
      { wall: '#A8664E', roof: STEEL, window: LAMP_COLOR },
    ),
    fillPath(tracePine(20, 468, 60) + tracePine(44, 466, 38) + tracePine(372, 474, 48), '#4A5596'),
    strokePath('M0 398Q200 382 390 330', STEEL, 1.1),
    drawCableCar({ x: 132, y: 383.5, scale: 0.42 }),
    drawCableCar({ x: 316, y: 349, scale: 1.2 }),
  ],
};
