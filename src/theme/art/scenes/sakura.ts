import { drawPavilion } from '../elements/buildings';
import { drawBlossoms } from '../elements/plants';
import { drawCirrus, drawSun } from '../elements/sky';
import { drawGround } from '../elements/terrain';
import { BRANCH_NODES, BRANCH_PATH, drawTree } from '../elements/trees';
import { addMirrorImage, drawWater } from '../elements/water';
import { createVerticalGradient } from '../gradients';
import { getPolarPoint, traceEllipse } from '../paths';
import { scatterPoints } from '../random';
import type { SceneDefinition } from '../SceneDefinition';
import { fillPath, strokePath, transformShapes, type Shape } from '../shapes';

const BLOSSOM_COLORS = ['#EE8FB0', '#F8B2C9', '#FFD9E4'] as const;
const BARK = '#6B4048';

function drawVolcano(): Shape[] {
  return [
    fillPath(
      'M-130 76Q-46 48-13 0H13Q46 48 130 76Z',
      createVerticalGradient(0, 70, '#B79AC8', '#EFC3D6'),
    ),
    fillPath(
      'M-13 0L-4 2L3 0H13Q22 13 35 24L21 20L17 29L7 21L-1 31L-8 21L-19 28L-21 20L-35 24Q-22 13-13 0Z',
      '#FFFAFC',
    ),
  ];
}

function drawTeahouse(): Shape[] {
  return addMirrorImage([
    strokePath('M-28 0V-8M-10 0V-8M10 0V-8M28 0V-8', BARK, 2.4),
    drawPavilion({ y: -8 }, '#8A4B45', '#56415C'),
    strokePath(
      'M-34-8H34M-34-15H-12M12-15H34M-33-8V-17M-23-8V-15M-13-8V-17M13-8V-17M23-8V-15M33-8V-17',
      '#C8434F',
      1.4,
    ),
    strokePath('M-35-32V-27M35-32V-27', BARK, 0.6),
    fillPath(traceEllipse(-35, -24.5, 2.7, 3.4) + traceEllipse(35, -24.5, 2.7, 3.4), '#EE6A56'),
  ]);
}

function drawBlossomBranch(): Shape[] {
  const rearCenters = BRANCH_NODES.map(([x, y], index) => getPolarPoint(10, index * 140, [x, y]));
  return [
    ...drawBlossoms(rearCenters, 6, '#F59DBB', '#D9588A'),
    fillPath(BRANCH_PATH, BARK),
    ...drawBlossoms(BRANCH_NODES, 7.5, '#FFF3F7', '#EE7FA4'),
  ];
}

export const sakura: SceneDefinition = {
  skyColors: ['#FDE6E8', '#FFE7DC', '#FFF1E2'],
  drawLandscape: () => [
    ...drawSun(96, 372, 17, '#F9A08E', '#FFC7B4'),
    transformShapes({ x: 160, y: 360, scale: 0.9 }, drawVolcano()),
    drawCirrus(214, 396, 90, '#FFFFFF', 0.8),
    drawGround([404, 412, 420, 420, 410, 398], '#E3A9C2', '#F2C6D6'),
    drawTree({ x: 362, y: 426, scale: 1.25 }, BARK, BLOSSOM_COLORS),
    drawTree({ x: 238, y: 425, scale: 0.5 }, BARK, BLOSSOM_COLORS),
    ...drawWater(424, '#D9CDEC', '#F6D5E2', '#FFFFFF'),
    transformShapes({ x: 298, y: 444, scale: 1.4 }, drawTeahouse()),
    drawGround([440, 452, 482, 500, 500, 496], '#B9C99A', '#E6DCC4'),
    drawTree({ x: 36, y: 452, scale: 1.2 }, BARK, BLOSSOM_COLORS),
    ...drawBlossoms(
      scatterPoints({ x: 90, y: 438, width: 150, height: 26 }, 6),
      3.2,
      '#FFFFFF',
      '#EE7FA4',
    ),
    transformShapes({ x: 390, y: 126 }, drawBlossomBranch()),
    transformShapes({ x: 0, y: 140, scale: 0.72, scaleX: -1, rotation: -8 }, drawBlossomBranch()),
  ],
};
