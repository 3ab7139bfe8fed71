import { drawFarmhouse } from '../elements/buildings';
import { LAMP_COLOR } from '../elements/lights';
import { drawSun } from '../elements/sky';
import { drawGround } from '../elements/terrain';
import { drawPineForest } from '../elements/trees';
import { drawFlatGlow } from '../glow';
import { createLinearGradient } from '../gradients';
import { listSteps, traceCircle, traceDots, traceEllipse, traceRect } from '../paths';
import type { SceneDefinition } from '../SceneDefinition';
import { fillPath, strokePath, transformShapes, type Shape, type Transform } from '../shapes';

const COAL = '#2B3647';
const SCARF = '#E4566F';

function drawSnowball(y: number, radius: number): Shape {
  return fillPath(
    traceCircle(0, y, radius),
    createLinearGradient(
      [-radius, y - radius],
      [radius, y + radius],
      '#FFFFFF',
      '#FFFFFF',
      '#B9D1EC',
    ),
  );
}

function drawSnowman(): Shape[] {
  return [
    drawFlatGlow(6, 0, 42, '#7FA3CF', 0.7),
    strokePath(
      'M-13-44L-33-56M-27-52.5L-29-61M-27-52.5L-35-50M13-44L32-50M26-48L30-56',
      '#7A5540',
      1.7,
    ),
    drawSnowball(-18, 21),
    drawSnowball(-42, 15.5),
    drawSnowball(-63, 11.5),
    strokePath('M-10-54Q0-49 10-54M6-51Q11-45 9-37', SCARF, 5),
    fillPath(
      traceDots(
        [
          [-5.5, -66],
          [2.5, -66],
          [-2, -43],
          [-2, -36],
          [-2, -22],
        ],
        1.4,
      ),
      COAL,
    ),
    strokePath('M-5-58.5Q-1-56 3-59', COAL, 0.9),
    fillPath('M-1-64V-60.5L-14-61Z', '#F58A3C'),
    transformShapes({ x: 2, y: -72, rotation: 10 }, [
      fillPath('M-8 0L-9-15H9L8 0Z', COAL),
      fillPath(traceRect(-8.2, -5, 16.4, 3.5), SCARF),
      strokePath('M-13 0H13', COAL, 2.6),
    ]),
  ];
}

function drawSnowyPine(transform: Transform): Shape {
  const tiers = [
    { y: -8, scale: 1 },
    { y: -30, scale: 0.78 },
    { y: -50, scale: 0.56 },
  ].map((tier) =>
    transformShapes(tier, [
      fillPath('M0-44Q12-16 29-2Q0 6-29-2Q-12-16 0-44Z', '#3F7482'),
      fillPath(
        'M0-45Q9-23 21-10Q15-6 10-11Q5-4-1-10Q-7-4-12-11Q-17-7-21-10Q-9-23 0-45Z',
        createLinearGradient([-10, 0], [20, 0], '#FFFFFF', '#D5E5F6'),
      ),
    ]),
  );
  return transformShapes(transform, [fillPath(traceRect(-3, -8, 6, 10), '#6B5348'), ...tiers]);
}

export const firstSnow: SceneDefinition = {
  skyColors: ['#D3E3F6', '#DCDFF5', '#FBE0E6'],
  drawLandscape: () => [
    ...drawSun(140, 388, 16, '#FFFFFF', '#FFF4EA'),
    drawPineForest([384, 398, 412, 410, 396, 380], 34, '#A9C3E0'),
    drawGround([384, 398, 412, 410, 396, 380], '#EDF4FD', '#BFD5EE'),
    drawFarmhouse(
      { x: 196, y: 420, scale: 0.85 },
      { wall: '#C8626C', roof: '#FFFFFF', window: LAMP_COLOR },
    ),
    drawGround([414, 416, 422, 422, 430, 428], '#FFFFFF', '#BDD4EE'),
    drawGround([446, 452, 458, 450, 442, 444], '#FFFFFF', '#E0ECFA'),
    drawSnowyPine({ x: 28, y: 452, scale: 1.6 }),
    drawSnowyPine({ x: 84, y: 456, scale: 0.95 }),
    drawSnowyPine({ x: 378, y: 440, scale: 1.05 }),
    fillPath(
      listSteps(0, 1, 9)
        .map((step, index) =>
          traceEllipse(160 + step * 108, 470 - step * 12 + (index % 2) * 4, 3, 1.2),
        )
        .join(''),
      '#B4CCE8',
    ),
    transformShapes({ x: 310, y: 458, scale: 1.15 }, drawSnowman()),
  ],
};
