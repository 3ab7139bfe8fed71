import { drawLitWindow, LAMP_COLOR, LAMP_GLOW_COLOR } from '../elements/lights';
import { drawStars } from '../elements/sky';
import {
  drawGround,
  drawMountain,
  getContourY,
  listContourPoints,
  type Contour,
} from '../elements/terrain';
import { drawPineForest, tracePine } from '../elements/trees';
import { drawWater } from '../elements/water';
import { drawFlatGlow } from '../glow';
import { createFadeGradient, createVerticalGradient } from '../gradients';
import { listSteps, traceCircle, tracePolyline, traceRect } from '../paths';
import type { SceneDefinition } from '../SceneDefinition';
import { fillPath, strokePath, transformShapes, type Point, type Shape } from '../shapes';

const MOUNTAIN_COLORS = { rock: '#1B4A58', base: '#1B5A5C', snow: '#A8DCD6', shadow: '#06182C' };
const SHORE = [414, 416, 418, 416, 412];

/** Stacks translucent bands on one lower edge, so that the light fades upwards in rays. */
function drawCurtain(
  contour: Contour,
  height: number,
  lowerColor: string,
  upperColor: string,
): Shape[] {
  const lowerEdge = listContourPoints(contour, 80);
  return listSteps(0.06, 1, 14).map((level) => {
    const upperEdge = lowerEdge.map(([x, y]): Point => {
      const rayLength = 1 + 0.16 * Math.sin(x / 3.1 + level * 3) + 0.22 * Math.sin(x / 17);
      return [x + level * 12, y - height * level ** 1.5 * rayLength];
    });
    const softEdge = lowerEdge.map(([x, y]): Point => [x, y + level * 9]).reverse();
    const outline = tracePolyline([
      [-20, getContourY(contour, 0) - height * level],
      ...upperEdge,
      ...softEdge,
    ]);
    return fillPath(outline, level > 0.75 ? upperColor : lowerColor, 0.045);
  });
}

function drawCabin(): Shape[] {
  return [
    drawFlatGlow(-4, 7, 64, LAMP_GLOW_COLOR, 0.55),
    strokePath(
      'M23-54C16-64 32-68 25-78S30-90 34-96',
      createFadeGradient([0, -50], [0, -104], '#DDF3EE'),
      4.5,
      0.6,
    ),
    fillPath('M-32 0V-24L-11-44L10-24V0Z', '#6A3B2A'),
    fillPath(traceRect(10, -25, 30, 25), '#43261F'),
    strokePath('M-33-5H41M-33-10H41M-33-15H41M-33-20H41M-29-26H7M-23-32H1', '#2A1715', 0.8, 0.7),
    fillPath(traceRect(19, -54, 8, 14), '#3B4650'),
    fillPath('M-11-47H24L46-22H13Z', createVerticalGradient(-47, -22, '#E2F7F1', '#9CCBCB')),
    strokePath('M-36-22L-11-46L13-22M18.5-54h9', '#EAFBF6', 3.4),
    ...drawLitWindow({ x: -26, y: -19, width: 11, height: 11 }, '#43261F'),
    ...drawLitWindow({ x: 20, y: -17, width: 11, height: 9 }, '#43261F'),
    fillPath(traceRect(-8, -19, 10, 19), '#2A1715'),
    fillPath(traceCircle(-11, -31, 2.8) + traceCircle(0, -9, 0.8), LAMP_COLOR),
  ];
}

export const aurora: SceneDefinition = {
  skyColors: ['#0C2F3A', '#12585A', '#2A9478'],
  drawLandscape: () => [
    ...drawStars(),
    ...drawCurtain([226, 186, 132, 138, 146, 122, 150], 84, '#3DF5A6', '#B48CFF'),
    ...drawCurtain([300, 330, 372, 376, 350, 300, 256], 62, '#5CE8C8', '#C79BFF'),
    drawMountain({ x: 190, y: 372, scale: 0.6 }, MOUNTAIN_COLORS),
    drawMountain({ x: 344, y: 326, scale: 0.9 }, MOUNTAIN_COLORS),
    drawMountain({ x: 62, y: 330 }, MOUNTAIN_COLORS),
    drawPineForest(SHORE, 24, '#0C3038'),
    ...drawWater(417, '#1F8570', '#0D2C38', '#8CF5CC'),
    drawFlatGlow(120, 434, 110, '#4DF5B0', 0.35),
    drawGround([474, 476, 470, 450, 440, 438], '#5E9BA0', '#1B3E4C'),
    fillPath(tracePine(362, 446, 84) + tracePine(386, 452, 66) + tracePine(14, 482, 74), '#08222A'),
    transformShapes({ x: 296, y: 450, scale: 1.08 }, drawCabin()),
  ],
};
