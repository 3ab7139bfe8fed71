import {
  drawBranchCoral,
  drawFishSchool,
  drawKelp,
  drawSunbeams,
  drawTubeCoral,
} from '../elements/reef';
import { drawGround } from '../elements/terrain';
import { drawGlow } from '../glow';
import { createFadeGradient, createVerticalGradient } from '../gradients';
import { traceCircle, traceDots } from '../paths';
import type { SceneDefinition } from '../SceneDefinition';
import { fillPath, strokePath, transformShapes, type Shape, type Transform } from '../shapes';

function drawWhale(): Shape[] {
  const skin = createVerticalGradient(-30, 24, '#58A9D2', '#24608F');
  return [
    fillPath(
      'M-74-4C-72-24-40-30-12-24C16-19 38-2 56-12Q62-16 63-23Q52-27 51-39Q63-37 68-29Q75-36 88-33Q83-23 71-21C70 6 36 26-8 26C-44 26-72 16-74-4Z',
      skin,
    ),
    fillPath('M-73.5 0Q-54 7-36 3C-20 16 12 22 36 18Q16 26-8 26C-42 26-69 17-73.5 0Z', '#C4E8F0'),
    strokePath('M-66 8Q-48 15-28 13M-58 15Q-38 21-14 20', '#6FAFCB', 0.8),
    fillPath('M-22 10Q-16 34 10 40Q4 24-4 10Z', '#1E5480'),
    strokePath('M-73 0Q-54 7-37 3l2-2', '#143C60', 1.1),
    fillPath(traceCircle(-32, -4, 2), '#0A2238'),
    fillPath(
      traceDots(
        [
          [-50, -17],
          [-42, -20],
          [-41, -14],
          [-10, -16],
          [0, -12],
          [-3, -18],
          [10, -11],
        ],
        1.1,
      ),
      '#C4F6FA',
      0.7,
    ),
  ];
}

function drawJellyfish(transform: Transform): Shape {
  return transformShapes(transform, [
    drawGlow(0, 0, 36, '#FAB1F3', 0.35),
    strokePath(
      'M-8 3q-3 9 0 16t-1 16M-3 3q3 10 0 20t1 20M3 3q-3 9 0 18t0 17M8 3q3 8 0 15t2 14',
      createFadeGradient([0, 4], [0, 52], '#FAB1F3'),
      1.2,
    ),
    fillPath(
      'M-13 2C-14-16 14-16 13 2Q10 6 6.5 3Q3 6 0 3Q-3 6-6.5 3Q-10 6-13 2Z',
      createVerticalGradient(-12, 5, '#FFDDFB', '#C877D6'),
      0.9,
    ),
  ]);
}

export const deepSea: SceneDefinition = {
  skyColors: ['#082C45', '#0A4262', '#0E6280'],
  drawLandscape: () => [
    drawSunbeams('#6FE6F0', 0.07),
    drawJellyfish({ x: 40, y: 150, rotation: 12 }),
    drawJellyfish({ x: 356, y: 250, scale: 0.7, rotation: -12 }),
    drawFishSchool({ x: 318, y: 122, width: 66, height: 40 }, 8, '#3FA9C0'),
    drawFishSchool({ x: 60, y: 350, width: 70, height: 40 }, 9, '#5CCAD6'),
    drawGround([410, 428, 422, 440, 436, 420, 404], '#0A4462', '#0A3650'),
    drawKelp({ x: 48, y: 450, scale: 0.9 }, '#0E6470'),
    drawKelp({ x: 374, y: 450, scale: 1.1 }, '#0E6470'),
    drawGlow(250, 400, 100, '#3FD0E6', 0.2),
    transformShapes({ x: 262, y: 398, scale: 1.05, rotation: 3 }, drawWhale()),
    transformShapes({ x: 146, y: 418, scale: 0.42, rotation: 8 }, drawWhale()),
    drawKelp({ x: 16, y: 462, scale: 1.45 }, '#0F8082'),
    drawGlow(82, 440, 40, '#FAB1F3', 0.3),
    drawBranchCoral({ x: 82, y: 462, scale: 0.85 }, '#C877D6'),
    drawTubeCoral({ x: 338, y: 460 }, '#1690A0', '#A5FAF6'),
    drawGround([450, 458, 466, 468, 462, 456, 450], '#082438', '#0A1A28'),
  ],
};
