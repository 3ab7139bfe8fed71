import { drawGrass, traceLeaf } from '../elements/plants';
import { drawGround } from '../elements/terrain';
import { drawFoliage, drawPineForest, tracePine } from '../elements/trees';
import { drawFlatGlow, drawGlow } from '../glow';
import { traceCircle, traceDots, traceEllipse } from '../paths';
import { scatterPoints } from '../random';
import type { SceneDefinition } from '../SceneDefinition';
import {
  fillPath,
  strokePath,
  transformShapes,
  type Point,
  type Shape,
  type Transform,
} from '../shapes';

const SILHOUETTE = '#0A1811';
const FOREGROUND = [452, 458, 464, 462, 456, 450];

function drawOwl(): Shape[] {
  const eyes: Point[] = [
    [-6.5, -31],
    [6.5, -31],
  ];
  return [
    fillPath('M-5-3L-4 11H4L5-3Z', '#4E3A26'),
    fillPath(
      'M-15-46L-7-41Q0-43 7-41L15-46Q17-38 15-30C21-14 12 0 0 0S-21-14-15-30Q-17-38-15-46Z',
      '#80603C',
    ),
    fillPath(traceEllipse(0, -13, 9.5, 12), '#D9C08E'),
    fillPath('M-15-27Q-5-16-11-2Q-21-12-15-27ZM15-27Q21-12 11-2Q5-16 15-27Z', '#5A422A'),
    strokePath(
      'M-5-17l1.5 2l1.5-2M2-17l1.5 2l1.5-2M-1.5-12l1.5 2l1.5-2M-5-8l1.5 2l1.5-2M2-8l1.5 2l1.5-2',
      '#80603C',
      0.8,
    ),
    fillPath(traceDots(eyes, 7.4), '#EBDBB2'),
    fillPath(traceDots(eyes, 4.6), '#F7BE3A'),
    fillPath(traceDots(eyes, 2.8), SILHOUETTE),
    fillPath(traceCircle(-5.5, -32, 0.9) + traceCircle(7.5, -32, 0.9), '#FFFFFF'),
    fillPath('M-2.2-27L0-29L2.2-27L0-22Z', '#D98A2B'),
    strokePath('M-6-1v3M-3.5-1v3M3.5-1v3M6-1v3', '#D98A2B', 1.5),
  ];
}

function drawMushroom(transform: Transform): Shape {
  return transformShapes(transform, [
    drawGlow(0, -10, 26, '#F2C86C', 0.45),
    fillPath('M-2.6 1L-1.6-10H1.6L2.6 1Z', '#EFE6C0'),
    fillPath('M-10-9C-9-20 9-20 10-9Q0-6.5-10-9Z', '#EFA347'),
    fillPath(
      traceDots(
        [
          [-5, -11.5],
          [0, -14.5],
          [4.5, -11],
        ],
        1.2,
      ),
      '#FFF6D6',
    ),
  ]);
}

export const fireflyWoods: SceneDefinition = {
  skyColors: ['#1A3826', '#38653A', '#93AE54'],
  drawLandscape: () => [
    drawPineForest([350, 392, 420, 420, 392, 350], 52, '#37633C'),
    drawGround([348, 390, 418, 418, 390, 348], '#37633C', '#5B8444'),
    drawPineForest([396, 426, 456, 456, 428, 396], 68, '#1F4029'),
    drawGround([394, 424, 452, 452, 426, 394], '#1F4029', '#27492B'),
    drawFlatGlow(195, 446, 150, '#C5DC6A', 0.3),
    fillPath(tracePine(6, 462, 210) + tracePine(54, 464, 112), '#0F2318'),
    fillPath(
      'M356 470Q372 440 371 404Q330 408 276 397L277 394Q330 400 371 391Q376 260 368 190L338 150L342 147L370 172L374 120H390V470Z',
      SILHOUETTE,
    ),
    drawFoliage({ x: 372, y: 134, scale: 1.1 }, ['#0F2318', '#16301F', '#21422A']),
    fillPath(
      traceLeaf([284, 397], 16, -60) +
        traceLeaf([288, 398], 15, -130) +
        traceLeaf([352, 402], 15, 200),
      '#4F7D3A',
    ),
    drawGlow(322, 368, 62, '#D6E67A', 0.3),
    transformShapes({ x: 322, y: 397, scale: 1.25 }, drawOwl()),
    drawGround(FOREGROUND, '#0F2318', SILHOUETTE),
    drawGrass(FOREGROUND, '#0F2318', 18),
    drawMushroom({ x: 96, y: 461, scale: 1.2 }),
    drawMushroom({ x: 114, y: 463, scale: 0.75, rotation: 12 }),
    drawMushroom({ x: 286, y: 460, scale: 0.8 }),
    ...scatterPoints({ x: 30, y: 372, width: 250, height: 76 }, 16).map(([x, y]) =>
      drawGlow(x, y, 4.5, '#F4FF9A', 1),
    ),
  ],
};
