import { drawPavilion } from '../elements/buildings';
import { listCordPoints } from '../elements/lights';
import { drawBlossoms, traceLeaf, traceLobedLeaf } from '../elements/plants';
import { drawGround } from '../elements/terrain';
import { drawFoliage, drawTree } from '../elements/trees';
import { addMirrorImage, drawWater } from '../elements/water';
import { createFadeGradient, createLinearGradient } from '../gradients';
import { formatPath, listSteps, traceCircle, traceEllipse } from '../paths';
import type { SceneDefinition } from '../SceneDefinition';
import { fillPath, strokePath, transformShapes, type Shape, type Transform } from '../shapes';

const GLAZE = '#3F6B58';
const SHRUB_COLORS = ['#7FAE6C', '#9AC27E', '#BBD796'] as const;

function drawTeapot(): Shape[] {
  return [
    strokePath('M-34-33q-5-7 0-13t-1-15', createFadeGradient([0, -32], [0, -72], '#FFFFFF'), 2.6),
    strokePath('M-15-29C-22-60 22-60 15-29', '#A9773C', 2.8),
    fillPath('M-18-8Q-31-11-35-29L-29-29Q-26-21-19-21Z', GLAZE),
    fillPath(
      'M-12 0C-29-6-26-32-9-32H9C26-32 29-6 12 0Z',
      createLinearGradient([-20, -30], [20, 0], '#6E9C82', GLAZE, '#2C4F42'),
    ),
    fillPath(`M-11-31Q0-39 11-31Z${traceCircle(0, -37, 2.8)}`, '#2C4F42'),
    strokePath('M-14-9Q-2-12 12-22', '#DCEBC8', 0.8),
    ...drawBlossoms(
      [
        [-7, -13],
        [3, -14],
        [11, -22],
      ],
      4,
      '#FBF6E2',
      '#DE9C31',
    ),
  ];
}

function drawTeaBowl(transform: Transform): Shape {
  return transformShapes(transform, [
    fillPath('M-10-13Q-10-2-4 0H4Q10-2 10-13Z', '#F1E2C2'),
    { path: traceEllipse(0, -13, 9.4, 2.6), fill: '#7DB53E', stroke: '#FFFBEE', strokeWidth: 1.2 },
  ]);
}

function drawArchedBridge(): Shape[] {
  const posts = listCordPoints([-54, -2], [54, -2], -23, 9).map(
    ([x, y]) => formatPath`M${x} ${y}v-16`,
  );
  return addMirrorImage([
    strokePath(`${posts.join('')}M-56-14Q0-62 56-14`, '#CF4F38', 2.2),
    strokePath('M-55-8Q0-55 55-8', '#CF4F38', 1),
    fillPath('M-60 0Q0-53 60 0H46Q0-38-46 0Z', '#963628'),
  ]);
}

function drawBamboo(transform: Transform, color: string): Shape {
  const joints = listSteps(-32, -288, 9);
  const leaves = joints
    .slice(3)
    .flatMap((y, index) =>
      [56, 88, 122].map((angle) =>
        traceLeaf([0, y], 34 - (index % 3) * 4, index % 2 ? angle : -angle, 13),
      ),
    );
  return transformShapes(transform, [
    fillPath(
      joints.map((y) => `M-3.4 ${y}h6.8q-1.6 15 0 30.5h-6.8q1.6-15 0-30.5Z`).join(''),
      color,
    ),
    fillPath(leaves.join(''), color),
  ]);
}

export const matchaGarden: SceneDefinition = {
  skyColors: ['#E9EFD4', '#F5F2D4', '#FCF5DA'],
  drawLandscape: () => [
    drawGround([372, 366, 388, 378, 356, 368], '#C9DDB2', '#E6ECC8'),
    drawPavilion({ x: 236, y: 404, scale: 0.7 }, '#A08A66', '#6F8A78'),
    drawGround([398, 404, 408, 402, 396, 392], '#AECC90', '#C6DBA4'),
    drawTree({ x: 352, y: 410, scale: 1.05 }, '#7A6244', SHRUB_COLORS),
    ...drawWater(420, '#A9D4BE', '#D3E8D0', '#FFFFFF'),
    transformShapes({ x: 126, y: 430, scale: 1.1 }, drawArchedBridge()),
    drawFoliage({ x: 42, y: 420, scale: 0.8 }, SHRUB_COLORS),
    drawFoliage({ x: 206, y: 422, scale: 0.55 }, SHRUB_COLORS),
    fillPath(
      traceEllipse(84, 462, 13, 3.4) +
        traceEllipse(176, 458, 10, 2.8) +
        traceEllipse(194, 464, 7, 2),
      '#7FAE6C',
    ),
    fillPath(traceLobedLeaf([84, 461], 11, 0), '#F7A8BE'),
    drawBamboo({ x: 24, y: 470, scale: 0.82, rotation: 4 }, '#93BC78'),
    drawBamboo({ x: 8, y: 480, scale: 1.15, rotation: 2 }, '#5F9A56'),
    drawBamboo({ x: 388, y: 470, scale: 1.1, rotation: -2 }, '#7AAC68'),
    drawGround([462, 478, 484, 462, 446, 442], '#A3C47E', '#DDE7C2'),
    strokePath('M264 458v8M362 458v8M252 456H374', '#8A5E38', 5),
    transformShapes({ x: 338, y: 454, scale: 1.2 }, drawTeapot()),
    drawTeaBowl({ x: 292, y: 454 }),
    drawTeaBowl({ x: 268, y: 454 }),
  ],
};
