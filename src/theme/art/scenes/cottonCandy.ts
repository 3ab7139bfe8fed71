import { drawCloud, drawCloudBank } from '../elements/sky';
import { drawFoliage, type FoliageColors } from '../elements/trees';
import { createVerticalGradient } from '../gradients';
import { formatPath, listSteps, traceDots, traceRect } from '../paths';
import type { SceneDefinition } from '../SceneDefinition';
import { fillPath, strokePath, transformShapes, type Shape, type Transform } from '../shapes';

const PINK = '#F27DBA';
const BLUE = '#6CC6F2';
const GOLD = '#E9B44C';

function drawHorse(transform: Transform, saddleColor: string): Shape {
  return transformShapes(transform, [
    strokePath('M-9-2Q-15-3-14 5M4-6Q5-12 9-13', saddleColor, 2.6),
    strokePath('M-7 2L-10 7L-13 10M-5 3L-5 10M5 3L10 5L9 9M4 3L5 10', '#FFFFFF', 2),
    fillPath(
      'M-10 0Q-10-5-4-4H3L8-13L10-15L11-12L16-7Q15-4 10-7L8 1Q6 5 0 4Q-10 6-10 0Z',
      '#FFFFFF',
    ),
    fillPath('M-4-4.5H3Q3 1-.5 1T-4-4.5Z', saddleColor),
  ]);
}

function drawCarousel(): Shape[] {
  const panels = listSteps(-49, 35, 7).map((x, index) =>
    fillPath(
      formatPath`M0 -86Q${(x + 14) * 0.4} -68 ${x + 14} -58v4a7 6 0 0 1 -14 0v-4Q${x * 0.4} -68 0 -86Z`,
      index % 2 ? '#FFFFFF' : PINK,
    ),
  );
  return [
    fillPath(traceRect(-44, -56, 88, 50), createVerticalGradient(-56, -6, '#A982D6', '#D9B8EE')),
    fillPath(traceRect(-9, -56, 18, 50), '#9670C8'),
    strokePath('M-44-56V-6M-27-56V-6M0-56V-6M27-56V-6M44-56V-6M0-86V-99', GOLD, 1.5),
    drawHorse({ x: -27, y: -22 }, PINK),
    drawHorse({ y: -29 }, BLUE),
    drawHorse({ x: 27, y: -21 }, GOLD),
    ...panels,
    strokePath('M-49-57H49', GOLD, 2.4),
    fillPath(
      traceDots(
        listSteps(-42, 42, 7).map((x) => [x, -57]),
        1.7,
      ),
      '#FFF8D8',
    ),
    fillPath('M0-100L13-96L0-92Z', BLUE),
    strokePath('M-47-6H47', PINK, 5),
    strokePath('M-52-1H52', '#C25AA0', 5),
  ];
}

function drawCandyFloss(transform: Transform, colors: FoliageColors): Shape {
  return transformShapes(transform, [
    { path: 'M0 0L-6-52H6Z', fill: '#FFF6E4', stroke: '#E2B8CE', strokeWidth: 0.7 },
    strokePath('M-4-38L4-43M-3-26L3-31M-1.5-15L2-19', PINK, 1.8),
    drawFoliage({ y: -68, scale: 0.72, scaleY: 1.4 }, colors),
  ]);
}

export const cottonCandy: SceneDefinition = {
  skyColors: ['#DDE9FC', '#C9E8FD', '#C4E2FC'],
  drawLandscape: () => [
    drawCloud({ x: 32, y: 152, scale: 1.15 }, '#FFFFFF', '#BFE4FB'),
    drawCloud({ x: 364, y: 170 }, '#FFF0F9', '#F9B8E0'),
    drawCloudBank([396, 412, 420, 414, 404, 394], '#F9BCE2', '#FCDDF0'),
    drawCloudBank([428, 434, 440, 440, 436, 430], '#FFFFFF', '#AFDDF9'),
    drawCandyFloss({ x: 56, y: 462, scale: 1.35, rotation: -10 }, [
      '#F28CC6',
      '#F9AED9',
      '#FFD6EE',
    ]),
    drawCandyFloss({ x: 72, y: 464, scale: 1.08, rotation: 22 }, ['#72C4F0', '#9CD9F9', '#CDEEFF']),
    drawCloudBank([466, 470, 474, 468, 464, 464], '#FFE6F5', '#F2EEFB'),
    transformShapes({ x: 306, y: 456, scale: 1.22 }, drawCarousel()),
  ],
};
