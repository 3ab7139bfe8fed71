import { drawWildflowers, traceLeaf } from '../elements/plants';
import { drawCloud } from '../elements/sky';
import { drawGround } from '../elements/terrain';
import { BRANCH_NODES, BRANCH_PATH, drawTree, listDiscPoints } from '../elements/trees';
import { drawFlatGlow } from '../glow';
import { createLinearGradient, createVerticalGradient } from '../gradients';
import { listSteps, traceDots } from '../paths';
import type { SceneDefinition } from '../SceneDefinition';
import {
  fillPath,
  strokePath,
  transformShapes,
  type Point,
  type Shape,
  type Transform,
} from '../shapes';

const BARK = '#86563A';
const LEAF_COLORS = ['#6FA257', '#8DBB68', '#B2D284'] as const;

function drawPeach(transform: Transform): Shape {
  return transformShapes(transform, [
    fillPath(
      'M0-8C12-14 16 6 0 11C-16 6-12-14 0-8Z',
      createLinearGradient([-9, -8], [9, 9], '#FFD49A', '#FC9E74', '#EE6660'),
    ),
    strokePath('M0-8Q5 0 1 9', '#D9584C', 0.7, 0.6),
    fillPath(traceLeaf([0, -8], 11, 52), '#5A9446'),
  ]);
}

function drawFruitBasket(): Shape[] {
  const peaches: Point[] = [
    [-9, -42],
    [10, -43],
    [-21, -32],
    [21, -32],
    [0, -32],
  ];
  return [
    drawFlatGlow(0, 0, 56, '#4E7A36', 0.55),
    strokePath('M-30-28C-34-82 34-82 30-28', '#A8703A', 3.6),
    ...peaches.map(([x, y]) => drawPeach({ x, y, rotation: x * 1.5 })),
    fillPath(
      'M-33-27H33Q31-4 23 0H-23Q-31-4-33-27Z',
      createVerticalGradient(-27, 0, '#DDA860', '#BC8244'),
    ),
    strokePath(
      'M-31-20H31M-29-13H29M-27-6H27M-22-27L-17 0M-11-27L-8 0M0-27V0M11-27L8 0M22-27L17 0',
      '#96622E',
      0.9,
      0.75,
    ),
    strokePath('M-33-27H33', '#A8703A', 4.4),
    fillPath('M-28-29.5H2L-14-9Z', '#FFF8EE'),
    strokePath('M-23-24H-3M-19-18H-8M-18-29V-16M-10-29V-16', '#EE7A72', 1.6, 0.7),
  ];
}

function drawPeachTree(transform: Transform): Shape {
  const fruit = listDiscPoints([0, 0], 27, 11).map(([x, y]): Point => [x, y * 0.76 - 53]);
  return transformShapes(transform, [
    drawTree({}, BARK, LEAF_COLORS),
    fillPath(traceDots(fruit, 3.6), '#F7836A'),
    fillPath(
      traceDots(
        fruit.map(([x, y]) => [x - 1, y - 0.9]),
        2.1,
      ),
      '#FFC08E',
    ),
  ]);
}

export const peachOrchard: SceneDefinition = {
  skyColors: ['#FEE4D6', '#FFE4CC', '#FFF2D6'],
  drawLandscape: () => [
    drawCloud({ x: 30, y: 158 }),
    drawGround([384, 378, 392, 388, 374, 380], '#F7C4AC', '#FBDDBE'),
    drawGround([410, 406, 404, 408, 404, 398], '#CBD896', '#E0E2AA'),
    ...listSteps(128, 368, 6).map((x) => drawPeachTree({ x, y: 412, scale: 0.42 })),
    drawGround([428, 430, 436, 434, 428, 426], '#A9CA7C', '#CBDDA0'),
    drawPeachTree({ x: 164, y: 442, scale: 0.78 }),
    drawPeachTree({ x: 46, y: 458, scale: 1.55 }),
    strokePath(
      'M92 462L72 398M104 460L82 396M89 451l11-2M85 440l11-2M82 429l10-2M78 418l11-2M75 407l10-2',
      '#C9965A',
      1.8,
    ),
    ...drawWildflowers({ x: 0, y: 446, width: 390, height: 24 }, 16, '#FFFFFF'),
    transformShapes({ x: 306, y: 464, scale: 1.2 }, drawFruitBasket()),
    drawPeach({ x: 250, y: 458, rotation: -30 }),
    transformShapes({ x: 392, y: 124, scale: 0.9 }, [
      fillPath(
        BRANCH_NODES.map(
          (node, index) =>
            traceLeaf(node, 20, 190 + index * 47, 24) + traceLeaf(node, 17, 120 + index * 47, 24),
        ).join(''),
        '#8DBB68',
      ),
      fillPath(BRANCH_PATH, BARK),
      drawPeach({ x: -60, y: 10, scale: 1.1 }),
      drawPeach({ x: -22, y: 64, scale: 1.2 }),
    ]),
  ],
};
