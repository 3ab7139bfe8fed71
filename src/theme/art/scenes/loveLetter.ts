import { drawTownhouses } from '../elements/buildings';
import { drawEnvelope } from '../elements/envelope';
import { drawStreetLamp } from '../elements/lights';
import { drawBlossoms } from '../elements/plants';
import { drawGround } from '../elements/terrain';
import { drawFoliage, listDiscPoints } from '../elements/trees';
import { drawFlatGlow } from '../glow';
import { createVerticalGradient } from '../gradients';
import { drawHeart } from '../heart';
import { formatPath, traceCircle } from '../paths';
import { scatterPoints } from '../random';
import type { SceneDefinition } from '../SceneDefinition';
import { fillPath, strokePath, transformShapes, type Shape } from '../shapes';

const PAPER = '#FFFDF7';
const IRON = '#5E4636';
const DISTANT_HOUSE = { wall: '#EBD7BE', roof: '#DDBCA0', window: '#F7EAD6' };

function drawMailbox(): Shape[] {
  return [
    drawFlatGlow(0, 0, 40, IRON, 0.4),
    strokePath('M2 0V-44M2-24L18-42', '#8A6444', 5.5),
    fillPath(
      'M-20-78H18Q32-78 32-62V-43H-20Z',
      createVerticalGradient(-78, -43, '#DE4E50', '#A1252F'),
    ),
    fillPath('M-32-43V-64C-32-83-8-83-8-64V-43Z', '#E8686A'),
    fillPath('M-29.5-45V-64C-29.5-79-10.5-79-10.5-64V-45Z', '#5A161C'),
    fillPath('M-32-44H-8L-22-33Q-40-28-44-35Z', '#C2383E'),
    transformShapes({ x: -31, y: -57, rotation: -16, scale: 1.4 }, drawEnvelope('#A1252F')),
    strokePath('M22-58V-92', IRON, 1.8),
    fillPath('M22-93H38L34-88L38-83H22Z', '#EA9344'),
    drawHeart(6, -59, 13, PAPER),
  ];
}

function drawDove(): Shape[] {
  return [
    fillPath('M2-2Q10-16 4-27Q-5-18-6-2Z', '#E2D2BA'),
    {
      path: 'M20-6Q14-12 9-4Q0-22-20-22Q-17-8-6 1L-26 4L-20 12L-8 7Q14 14 20-6Z',
      fill: PAPER,
      stroke: '#CDB596',
      strokeWidth: 0.7,
    },
    fillPath('M19-7.5L25-5L19.5-3.5Z', '#EA9344'),
    fillPath(traceCircle(16, -6, 0.9), IRON),
    transformShapes({ x: 27, y: 1, rotation: 22, scale: 0.62 }, drawEnvelope('#A1252F')),
  ];
}

function drawPostmark(): Shape[] {
  return [
    strokePath(
      `${traceCircle(0, 0, 19)}${traceCircle(0, 0, 15)}M23-8q6-4 12 0t12 0t12 0M24 0q6-4 12 0t12 0t12 0M23 8q6-4 12 0t12 0t12 0`,
      '#C98A7E',
      1,
    ),
    drawHeart(0, 0.5, 16, '#D4948A'),
  ];
}

export const loveLetter: SceneDefinition = {
  skyColors: ['#F5E9D8', '#FBE2CC', '#FCD6BC'],
  drawLandscape: () => [
    transformShapes({ x: 338, y: 136, rotation: -14 }, drawPostmark()),
    transformShapes({ x: 42, y: 146 }, drawDove()),
    ...drawTownhouses([352, 378, 390, 390, 386], 0.7, [DISTANT_HOUSE]),
    ...drawTownhouses([378, 390, 400, 416, 424], 0.92, [
      { wall: '#FBF0DC', roof: '#C46E56', window: '#9CB2B4' },
      { wall: '#EDBDAE', roof: '#8E6A5E', window: PAPER },
      { wall: '#F2D39C', roof: '#CE8660', window: PAPER },
      { wall: '#C9D2BC', roof: '#A87A66', window: PAPER },
    ]),
    drawGround([442, 442], '#D9C2A0', '#EEE0C8'),
    strokePath(
      scatterPoints({ x: 0, y: 447, width: 390, height: 26 }, 40)
        .map(([x, y]) => formatPath`M${x} ${y}h7`)
        .join(''),
      '#C4A583',
      2.4,
      0.5,
    ),
    drawStreetLamp({ x: 88, y: 456, scale: 0.95 }, IRON),
    transformShapes({ x: 322, y: 464, scale: 1.25 }, drawMailbox()),
    drawFoliage({ x: 346, y: 457, scale: 0.52 }, ['#7C9468', '#94AA7A', '#AFC090']),
    ...drawBlossoms(listDiscPoints([346, 455], 12, 6), 3.4, '#DE4E50', PAPER),
  ],
};
