import { traceLeaf } from '../elements/plants';
import {
  drawBranchCoral,
  drawFishSchool,
  drawKelp,
  drawSunbeams,
  drawTubeCoral,
} from '../elements/reef';
import { drawGround } from '../elements/terrain';
import { createVerticalGradient } from '../gradients';
import { listSteps, traceCircle, traceDots, traceSpokes } from '../paths';
import type { SceneDefinition } from '../SceneDefinition';
import { fillPath, strokePath, transformShapes, type Shape, type Transform } from '../shapes';

const SKIN = '#6DBE96';

function drawSeaTurtle(): Shape[] {
  return [
    fillPath('M-20 4Q-34 16-30 32Q-16 22-10 6ZM24 2Q40 0 48 8Q36 12 22 8Z', '#479A7C'),
    fillPath('M-24-6Q-34-8-38-13C-48-20-60-12-58-5Q-54 2-42 1Q-32 6-22 7Z', SKIN),
    fillPath('M-28 2Q0 20 32 2Z', '#F7E9B8'),
    fillPath(
      'M-30 1C-24-32 22-34 35 1Q2 10-30 1Z',
      createVerticalGradient(-26, 6, '#C98E4A', '#8A5630'),
    ),
    strokePath(
      'M-12-20L-7-12H8L14-20M-7-12L-13-3L-24-8M8-12L15-3L28-8M-13-3L-11 4M15-3L13 4M-13-3H15',
      '#F2D39A',
      1.1,
    ),
    strokePath('M-30 1Q2 10 35 1', '#E5BC78', 3),
    fillPath('M-20 6Q-16 32 12 38Q4 20-7 7ZM20 7Q26 20 40 21Q37 10 29 5Z', SKIN),
    fillPath(
      traceDots(
        [
          [-11, 15],
          [-6, 23],
          [1, 29],
          [-39, -7],
          [-34, -2],
          [30, 13],
        ],
        1.6,
      ),
      '#3F8E70',
    ),
    fillPath(traceCircle(-49, -9, 1.8), '#12363A'),
    strokePath('M-57-4Q-52-2-48-4', '#2C6E5A', 0.8),
  ];
}

function drawClownfish(transform: Transform): Shape {
  return transformShapes(transform, [
    fillPath('M13 0C8-10-6-9-10-2L-17-6Q-15 0-17 6L-10 2C-6 9 8 10 13 0Z', '#F9803A'),
    strokePath('M5-5.4Q3 0 5 5.4M-3-5.6Q-1 0-3 5.6', '#FFFFFF', 2.6),
    fillPath(traceCircle(9, -1.4, 1), '#12363A'),
  ]);
}

function drawSeaFan(transform: Transform, color: string): Shape {
  const ribs = listSteps(-56, 56, 9).map((angle) => traceLeaf([0, 0], 40, angle, 13));
  return transformShapes(transform, [
    fillPath('M0 0L-32-22C-20-48 20-48 32-22Z', color, 0.45),
    fillPath(ribs.join(''), color),
  ]);
}

export const coralReef: SceneDefinition = {
  skyColors: ['#AEE9F0', '#82D8E6', '#5CC4DA'],
  drawLandscape: () => [
    drawSunbeams('#FFFFFF', 0.3),
    drawFishSchool({ x: 14, y: 122, width: 66, height: 44 }, 9, '#35AEC4'),
    drawFishSchool({ x: 334, y: 220, width: 54, height: 44 }, 6, '#F5A83A'),
    drawGround([404, 424, 418, 436, 428, 420, 408], '#4DB6D0', '#7AD4DC'),
    drawKelp({ x: 14, y: 450, scale: 1.3 }, '#3DB49C'),
    drawKelp({ x: 378, y: 450, scale: 1.05 }, '#3DB49C'),
    drawGround([444, 448, 456, 458, 450, 444], '#F7E6BE', '#F4F0DA'),
    drawSeaFan({ x: 96, y: 456, rotation: 10 }, '#B478D6'),
    drawBranchCoral({ x: 46, y: 460, scale: 1.55 }, '#F4687A'),
    drawTubeCoral({ x: 128, y: 464, scale: 0.9 }, '#F9B846', '#C97A1E'),
    drawSeaFan({ x: 352, y: 458, scale: 1.1, rotation: -8 }, '#F4789E'),
    drawBranchCoral({ x: 300, y: 464, scale: 0.85, scaleX: -1 }, '#FA935A'),
    drawTubeCoral({ x: 372, y: 470 }, '#9A7CDC', '#5E48A8'),
    strokePath(traceSpokes([216, 464], 0, 6, 5), '#F4687A', 3.2),
    drawClownfish({ x: 118, y: 384 }),
    drawClownfish({ x: 150, y: 386, scale: 0.9, scaleX: -1 }),
    transformShapes({ x: 282, y: 382, scale: 1.15, rotation: 8 }, drawSeaTurtle()),
  ],
};
