import { drawFarmhouse } from '../elements/buildings';
import { drawCropRows } from '../elements/cropRows';
import { LAMP_COLOR } from '../elements/lights';
import { traceLobedLeaf } from '../elements/plants';
import { drawSun } from '../elements/sky';
import { drawGround } from '../elements/terrain';
import { traceCypress } from '../elements/trees';
import { drawGlow } from '../glow';
import { createLinearGradient } from '../gradients';
import { traceDots } from '../paths';
import type { SceneDefinition } from '../SceneDefinition';
import {
  fillPath,
  strokePath,
  transformShapes,
  type Point,
  type Shape,
  type Transform,
} from '../shapes';

const WOOD = '#2E1620';
const GRAPES: Point[] = [
  [0, 36],
  [-4, 29],
  [4, 28],
  [-8, 21],
  [8, 20],
  [0, 22],
  [-11, 12],
  [11, 12],
  [-4, 14],
  [4, 13],
  [-7, 6],
  [7, 5],
  [0, 5],
];

function drawGrapeBunch(transform: Transform): Shape {
  return transformShapes(transform, [
    drawGlow(0, 18, 36, '#FB80AA', 0.2),
    {
      path: traceDots(GRAPES, 4.4),
      fill: createLinearGradient([-12, 0], [12, 36], '#CB6CC0', '#7A2E86'),
      stroke: '#4A1A52',
      strokeWidth: 0.6,
    },
    fillPath(
      traceDots(
        GRAPES.map(([x, y]) => [x - 1.4, y - 1.4]),
        1,
      ),
      '#FBD0EE',
      0.75,
    ),
    fillPath(traceLobedLeaf([-3, -2], 21, -76, 50), '#6E8E42'),
    fillPath(traceLobedLeaf([4, -3], 18, 70, 50), '#9AB458'),
    strokePath('M-3-2L-19-6M-3-2L-13 5M-3-2L-10-13M4-3L17-8M4-3L14 2', '#3F5A2A', 0.6),
    strokePath('M14 4q10 4 7 11t-4-1t7 10', '#9AB458', 0.8),
  ]);
}

function drawGrapevine(): Shape[] {
  return [
    strokePath('M372 480V356M390 362H268', WOOD, 5),
    strokePath('M364 480C390 450 354 436 374 410S366 366 344 360S300 368 276 358', '#5A3226', 3.6),
    fillPath(
      traceLobedLeaf([374, 418], 18, 60, 50) +
        traceLobedLeaf([368, 444], 17, -80, 50) +
        traceLobedLeaf([374, 358], 20, 20, 50),
      '#587638',
    ),
    drawGrapeBunch({ x: 290, y: 364, scale: 0.95 }),
    drawGrapeBunch({ x: 340, y: 364, scale: 1.3 }),
  ];
}

function drawWineBarrel(): Shape[] {
  const drawGlass = (x: number) =>
    transformShapes({ x, y: -34 }, [
      fillPath('M-4-12H4Q4-7 0-7T-4-12Z', '#D42F62'),
      strokePath('M-3-17Q-6-7 0-7T3-17M0-7V0M-3 0H3', '#FFE9E0', 0.8),
    ]);
  return [
    fillPath(
      'M-14 0Q-20-17-14-34H14Q20-17 14 0Z',
      createLinearGradient([-17, 0], [17, 0], '#4A2620', '#9A5A38'),
    ),
    strokePath('M-6 0Q-9-17-6-34M6 0Q9-17 6-34', WOOD, 0.7),
    strokePath('M-16-8H16M-16-26H16', WOOD, 2.2),
    drawGlass(-6),
    drawGlass(6),
  ];
}

export const vineyard: SceneDefinition = {
  skyColors: ['#521C3A', '#9C3A58', '#F59A7E'],
  drawLandscape: () => [
    ...drawSun(186, 392, 17, '#FFE0B0', '#FFA07E'),
    drawGround([376, 384, 400, 398, 388, 392], '#8A3556', '#B85466'),
    drawFarmhouse(
      { x: 78, y: 402, scale: 1.1 },
      { wall: '#55203C', roof: '#38152A', window: LAMP_COLOR },
    ),
    fillPath(
      traceCypress(42, 406, 52) + traceCypress(27, 406, 38) + traceCypress(114, 406, 36),
      '#38152A',
    ),
    drawGround([404, 404], '#A8505A', '#58253A'),
    ...drawCropRows(186, 406, ['#5E4A3C', '#27301F'], ['#A08A4E', '#4E6030']),
    ...drawGrapevine(),
    drawGround([458, 462, 474, 478, 470, 464], '#2E1620', '#1F1118'),
    transformShapes({ x: 52, y: 468, scale: 1.1 }, drawWineBarrel()),
    strokePath('M0 118Q20 130 40 124T78 116', '#5A3226', 2.4),
    fillPath(
      traceLobedLeaf([70, 117], 15, 100, 50) + traceLobedLeaf([6, 124], 17, 170, 50),
      '#587638',
    ),
    drawGrapeBunch({ x: 38, y: 127, scale: 0.9 }),
  ],
};
