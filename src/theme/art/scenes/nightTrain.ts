import { LAMP_COLOR, LAMP_GLOW_COLOR } from '../elements/lights';
import { drawFullMoon, drawStars } from '../elements/sky';
import { drawGround, drawMountain } from '../elements/terrain';
import { drawPineForest } from '../elements/trees';
import { drawWater } from '../elements/water';
import { drawGlow } from '../glow';
import { createFadeGradient, createVerticalGradient } from '../gradients';
import { listSteps, traceDots, traceEllipse, traceRect } from '../paths';
import type { SceneDefinition } from '../SceneDefinition';
import { fillPath, strokePath, transformShapes, type Shape } from '../shapes';

const IRON = '#0A181C';
const BRASS = '#E1A102';
const MOUNTAIN_COLORS = { rock: '#1C4A4E', base: '#2E7470', snow: '#5E9E98', shadow: '#0A2228' };

function drawCarriage(x: number): Shape {
  return transformShapes({ x }, [
    drawGlow(0, -15, 40, LAMP_GLOW_COLOR, 0.25),
    fillPath(traceRect(-26, -23, 52, 19), '#7A2A26'),
    fillPath(
      `M-28-22Q-27-27-20-27H20Q27-27 28-22ZM-31-7H31v2H-31Z${traceDots(
        [
          [-19, -3],
          [-12, -3],
          [12, -3],
          [19, -3],
        ],
        3,
      )}`,
      IRON,
    ),
    fillPath(
      listSteps(-22, 15.5, 5)
        .map((left) => traceRect(left, -19.5, 6.5, 7.5))
        .join(''),
      LAMP_COLOR,
    ),
    strokePath('M-25-9H25', BRASS, 0.7),
  ]);
}

function drawTrain(): Shape[] {
  const steam = listSteps(0, 1, 9).map((age) =>
    fillPath(
      traceEllipse(
        19 - age * 96,
        -39 - Math.sqrt(age) * 12 + Math.sin(age * 19) * 2,
        5 + age * 11,
        4 + age * 4,
      ),
      '#D5F2EC',
      0.5 - age * 0.44,
    ),
  );
  return [
    ...steam,
    fillPath('M30-18L120-36V2Z', createFadeGradient([30, 0], [120, 0], LAMP_COLOR), 0.8),
    ...[-56, -114, -172].map(drawCarriage),
    fillPath(
      'M-25-5V-28H-28V-31H-5V-22H3Q3-28 7-28T11-22H17L15-33H25L23-22Q30-22 30-14V-8L37 0H26V-5Z',
      IRON,
    ),
    fillPath(traceRect(-20, -26, 10, 8), LAMP_COLOR),
    strokePath('M0-21V-11M13-21V-11M15.5-31H24.5', BRASS, 1),
    {
      path: `${traceDots(
        [
          [-15, -6],
          [-1, -6],
          [13, -6],
        ],
        5.6,
      )}M-15-5H13`,
      fill: IRON,
      stroke: BRASS,
      strokeWidth: 0.9,
    },
    drawGlow(31, -18, 11, '#FFF6D6', 1),
  ];
}

function drawViaduct(): Shape[] {
  const arches = listSteps(-18, 374, 8).map(
    (x) => `M${x} 414h56.5V500h-7V446a21 21 0 0 0-42 0V500h-7.5Z`,
  );
  return [
    fillPath(arches.join(''), createVerticalGradient(414, 480, '#16343A', '#0B1A1E')),
    strokePath(
      listSteps(-18, 374, 8)
        .map((x) => `M${x + 5.5} 446a23 23 0 0 1 46 0`)
        .join(''),
      '#3A7470',
      1,
      0.6,
    ),
    strokePath('M0 415H390', IRON, 3),
  ];
}

export const nightTrain: SceneDefinition = {
  skyColors: ['#14383C', '#24625F', '#4A9C8C'],
  drawLandscape: () => [
    ...drawStars(),
    drawFullMoon({ x: 344, y: 140, scale: 0.9 }, '#E6F7E4'),
    drawMountain({ x: 30, y: 318, scale: 1.05 }, MOUNTAIN_COLORS),
    drawMountain({ x: 366, y: 330 }, MOUNTAIN_COLORS),
    drawGround([424, 432, 428, 434, 424], '#3A8A80', '#4A9C8C'),
    drawPineForest([452, 458, 460, 452], 24, '#1C4E4E'),
    ...drawWater(458, '#3A8A80', '#102A2E', '#9CF0E4'),
    ...drawViaduct(),
    transformShapes({ x: 284, y: 413.5, scale: 1.22 }, drawTrain()),
  ],
};
