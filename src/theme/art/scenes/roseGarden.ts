import { drawStandingCouple } from '../elements/couples';
import { drawBlossoms, traceLeaf } from '../elements/plants';
import { drawCloudBank, drawStars } from '../elements/sky';
import { drawGround } from '../elements/terrain';
import {
  BRANCH_NODES,
  BRANCH_PATH,
  drawFoliage,
  listDiscPoints,
  traceCypress,
} from '../elements/trees';
import { drawGlow } from '../glow';
import { createVerticalGradient } from '../gradients';
import { formatPath, getPolarPoint, listSteps } from '../paths';
import type { SceneDefinition } from '../SceneDefinition';
import {
  fillPath,
  strokePath,
  transformShapes,
  type Point,
  type Shape,
  type Transform,
} from '../shapes';

const HEDGE_COLORS = ['#1C2A22', '#273C2C', '#365238'] as const;

function drawRoses(centers: readonly Point[], radius: number, color: string): Shape[] {
  const unit = radius / 5;
  const swirls = centers.map(
    ([x, y]) =>
      formatPath`M${x} ${y}a${unit} ${unit} 0 0 1 ${unit * 1.6} ${unit}a${unit * 2} ${unit * 2} 0 0 1 ${-unit * 3.8} ${-unit}a${unit * 3} ${unit * 3} 0 0 1 ${unit * 5} ${-unit * 2}`,
  );
  const leaves = centers.map(
    (center, index) =>
      traceLeaf(center, radius * 2.3, index * 97) +
      traceLeaf(center, radius * 2.1, index * 97 + 150),
  );
  return [
    fillPath(leaves.join(''), '#4F7E4E'),
    ...drawBlossoms(centers, radius * 1.1, color, color),
    strokePath(swirls.join(''), '#8E1C40', unit * 0.7, 0.75),
  ];
}

function drawRoseArch(): Shape[] {
  const roses = [
    ...listSteps(-8, -52, 4).map((y, index): Point => [-36 + (index % 2) * 5, y]),
    ...listSteps(-78, 78, 8).map((angle, index) =>
      getPolarPoint(33 + (index % 2) * 4, angle, [0, -58]),
    ),
    ...listSteps(-52, -8, 4).map((y, index): Point => [36 - (index % 2) * 5, y]),
  ];
  return [
    drawGlow(0, -36, 66, '#FFC08E', 0.65),
    strokePath('M-39 0V-58a39 39 0 0 1 78 0V0M-29 0V-58a29 29 0 0 1 58 0V0', '#EBD2CE', 1.5),
    ...drawRoses(
      roses.filter((_, index) => index % 2 === 0),
      6.4,
      '#EE4F7A',
    ),
    ...drawRoses(
      roses.filter((_, index) => index % 2 === 1),
      5.4,
      '#FFA9BE',
    ),
    drawStandingCouple({ scale: 1.05 }, ['#24101A']),
  ];
}

function drawRoseBush(transform: Transform, color: string): Shape {
  return transformShapes(transform, [
    drawFoliage({}, HEDGE_COLORS),
    ...drawRoses(
      listDiscPoints([0, -4], 25, 8).map(([x, y]) => [x, y * 0.72]),
      4.8,
      color,
    ),
  ]);
}

function drawFountain(): Shape[] {
  return [
    strokePath('M0-28Q-9-48-15-20M0-28Q9-48 15-20M0-28V-42', '#FFD9DE', 1, 0.8),
    fillPath('M-24 0V-6H-3V-14Q-13-15-15-20H-2V-29H2V-20H15Q13-15 3-14V-6H24V0Z', '#4A2234'),
  ];
}

export const roseGarden: SceneDefinition = {
  skyColors: ['#521A2E', '#93324E', '#E8808A'],
  drawLandscape: () => [
    ...drawStars(),
    drawCloudBank([388, 410, 424, 424, 412, 392], '#64243E', '#7A3048'),
    fillPath(
      traceCypress(22, 430, 92) + traceCypress(54, 430, 66) + traceCypress(376, 430, 84),
      '#3A1A2A',
    ),
    drawGround([426, 426], '#4E3238', '#1F221C'),
    transformShapes({ x: 158, y: 428 }, drawFountain()),
    fillPath('M280 426H318L350 550H170Z', createVerticalGradient(426, 490, '#C4787A', '#4A2A32')),
    transformShapes({ x: 296, y: 456, scale: 1.12 }, drawRoseArch()),
    drawRoseBush({ x: 112, y: 454, scale: 0.85 }, '#FFA9BE'),
    drawRoseBush({ x: 38, y: 444, scale: 1.3 }, '#EE4F7A'),
    drawRoseBush({ x: 206, y: 456, scale: 0.7 }, '#EE4F7A'),
    drawRoseBush({ x: 380, y: 452, scale: 0.9 }, '#FFA9BE'),
    transformShapes({ x: 0, y: 126, scale: 0.9, scaleX: -1 }, [
      fillPath(BRANCH_PATH, '#365238'),
      ...drawRoses(
        BRANCH_NODES.filter((_, index) => index % 2 === 1),
        7,
        '#EE4F7A',
      ),
    ]),
  ],
};
