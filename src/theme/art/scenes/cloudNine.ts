import { drawSeatedCouple } from '../elements/couples';
import { drawBlossoms, traceLeaf } from '../elements/plants';
import { drawCloud, drawCloudBank, drawSun } from '../elements/sky';
import { listSteps, traceCircle } from '../paths';
import type { SceneDefinition } from '../SceneDefinition';
import { fillPath, strokePath, transformShapes, type Point, type Shape } from '../shapes';

const RAINBOW = ['#F9A3BC', '#FFC9A0', '#FFEFAE', '#B9EBCB', '#A9CCFF', '#CDB6F5'];
const ROPE = '#B98A78';

/** The origin is the middle of the seat. */
function drawSwing(): Shape[] {
  const garland = listSteps(-124, -44, 5).flatMap((y, index): Point[] => [
    [-25 + (index % 2) * 2, y],
    [25 - (index % 2) * 2, y + 8],
  ]);
  return [
    strokePath('M-24 0V-170M24 0V-170', ROPE, 1.4),
    fillPath(
      garland.map((point, index) => traceLeaf(point, 10, index % 4 < 2 ? 125 : -125)).join(''),
      '#8CC7A2',
    ),
    ...drawBlossoms(garland, 4, '#F58BB8', '#FFF3C4'),
    strokePath('M-11 0L-12 14M-4 0L-3 16M5 0L4 14M11 0L13 12', '#55406A', 3.6),
    drawSeatedCouple({ y: -1 }, ['#55406A', '#78ABFF', '#EE7FB2']),
    strokePath('M-28 1H28', '#A66E58', 4),
  ];
}

export const cloudNine: SceneDefinition = {
  skyColors: ['#EBE0F8', '#FAD6EC', '#FFD9D9'],
  drawLandscape: () => [
    drawCloud({ x: 34, y: 156, scale: 1.15 }, '#FFFFFF', '#F7ECFB'),
    drawCloud({ x: 16, y: 274, scale: 0.7 }, '#FFFFFF', '#FBEAF6'),
    ...RAINBOW.map((color, index) => strokePath(traceCircle(96, 462, 112 - index * 7), color, 7.2)),
    ...drawSun(252, 402, 22, '#FFFBE8', '#FFF0C4'),
    drawCloudBank([402, 424, 424, 418, 412, 392], '#D5C4F3', '#F3D3EE'),
    drawCloudBank([422, 436, 444, 440, 436, 424], '#FFEAF4', '#F3C6E4'),
    drawCloud({ x: 196, y: 440, scale: 1.3 }, '#FFFFFF', '#FBE0F0'),
    drawCloudBank([452, 464, 472, 470, 462, 450], '#FFFFFF', '#FCEAF5'),
    transformShapes({ x: 350, y: 366, scale: 1.12, rotation: 1 }, drawSwing()),
    drawCloud({ x: 372, y: 170, scale: 1.5 }, '#FFFFFF', '#EFE2FA'),
    drawCloud({ x: 356, y: 182, scale: 1.1, scaleX: -1 }, '#FFFFFF', '#FBEFFA'),
  ],
};
