import { drawStandingCouple } from '../elements/couples';
import { drawGrass, drawWildflowers, traceLeaf } from '../elements/plants';
import { drawCirrus, drawSun } from '../elements/sky';
import { drawGround } from '../elements/terrain';
import { drawTree } from '../elements/trees';
import { listSteps, traceCircle } from '../paths';
import type { SceneDefinition } from '../SceneDefinition';
import {
  fillPath,
  strokePath,
  transformShapes,
  type Point,
  type Shape,
  type Transform,
} from '../shapes';

const FOREGROUND = [452, 448, 452, 456, 464, 460];

function drawKite(): Shape[] {
  const bows: Point[] = [
    [-4, 42],
    [3, 58],
    [9, 74],
    [3, 90],
  ];
  return [
    strokePath('M0 28C-12 48 10 58 9 74S-4 92 2 104', '#9E4A22', 0.9),
    fillPath(bows.map(([x, y]) => `M${x - 5} ${y - 3}l10 6v-6l-10 6Z`).join(''), '#D9482B'),
    fillPath('M0-26L20-6L0 30L-20-6Z', '#FFF6E2'),
    fillPath('M0-26L20-6H0ZM0-6V30L-20-6Z', '#D9482B'),
    fillPath('M0-6H20L0 30Z', '#F2A33A'),
    strokePath('M0-26V30M-20-6H20', '#7A3414', 0.8),
  ];
}

function drawWheat(transform: Transform): Shape {
  const grains = listSteps(-48, -70, 5).map(
    (y) => traceLeaf([0, y], 10, -30) + traceLeaf([0, y], 10, 30),
  );
  return transformShapes(transform, [
    strokePath('M0 0V-72', '#B5621F', 1.2),
    fillPath(
      grains.join('') + traceLeaf([0, -73], 11, 0) + traceLeaf([0, -14], 26, 24, 12),
      '#B5621F',
    ),
  ]);
}

export const goldenHour: SceneDefinition = {
  skyColors: ['#FFE0BC', '#FFC98A', '#FFAE62'],
  drawLandscape: () => [
    ...[104, 80, 60].map((radius) => fillPath(traceCircle(96, 398, radius), '#FFF3CE', 0.2)),
    ...drawSun(96, 398, 42, '#FFF8DC', '#FFF0B8'),
    drawCirrus(40, 150, 110, '#FFFFFF', 0.55),
    drawCirrus(48, 372, 90, '#FFB678', 0.7),
    drawCirrus(290, 366, 120, '#FFF1DA', 0.7),
    drawGround([408, 412, 408, 394, 386, 396], '#F2A160', '#F9C07E'),
    drawTree({ x: 292, y: 416, scale: 0.46 }, '#B8622E', ['#CE7638', '#DD8843', '#EBA053']),
    drawTree({ x: 320, y: 413, scale: 0.32 }, '#B8622E', ['#CE7638', '#DD8843', '#EBA053']),
    drawGround([418, 428, 432, 424, 412, 410], '#E38E42', '#F4B866'),
    drawGround(FOREGROUND, '#CF7A2E', '#F0BC74'),
    ...drawWildflowers({ x: 0, y: 454, width: 390, height: 16 }, 18, '#FFF6E2'),
    ...[8, 24, 40, 356, 372, 386].map((x, index) =>
      drawWheat({ x, y: 466 + (index % 2) * 12, rotation: (index % 3) * 9 - 8 }),
    ),
    drawGrass(FOREGROUND, '#CF7A2E', 17),
    strokePath('M231 396Q318 350 348 168', '#9E4A22', 0.7, 0.7),
    transformShapes({ x: 348, y: 160, rotation: -8 }, drawKite()),
    drawStandingCouple({ x: 198, y: 455, scale: 1.4 }, ['#5E2A14', '#9E2F00', '#FFF6E2'], 'raised'),
  ],
};
