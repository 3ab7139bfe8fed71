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
import { traceCircle, traceRect } from '../paths';
import type { SceneDefinition } from '../SceneDefinition';
import { fillPath, strokePath, transformShapes, type Gradient, type Shape } from '../shapes';

const MOUNTAIN_COLORS = { rock: '#1B4A58', base: '#1B5A5C', snow: '#A8DCD6', shadow: '#06182C' };
const SHORE = [414, 416, 418, 416, 412];

const RAY_HEIGHT = 100;
const RAY_GRADIENT: Gradient = {
  type: 'linear',
  start: [0, 0],
  end: [0, -RAY_HEIGHT],
  stops: [
    [0, '#3DF5A6', 0],
    [0.14, '#3DF5A6', 1],
    [0.45, '#3FC8C8', 0.45],
    [0.75, '#A47CFF', 0.25],
    [1, '#A47CFF', 0],
  ],
};

/** Draws overlapping rays of light that rise from `contour`. */
function drawCurtain(contour: Contour, height: number): Shape[] {
  return listContourPoints(contour, 44).map(([x, y]) => {
    const scaleY = (height / RAY_HEIGHT) * (1 + 0.2 * Math.sin(x / 4.3) + 0.25 * Math.sin(x / 23));
    const slope = (getContourY(contour, x + 5) - getContourY(contour, x - 5)) / 10;
    const ray = fillPath(
      traceRect(-14, -RAY_HEIGHT, 28, RAY_HEIGHT),
      RAY_GRADIENT,
      0.15 + 0.06 * Math.sin(x / 7),
    );
    // The shear aligns the ray's lower edge with the contour.
    return { matrix: [1, slope, -0.1, scaleY, x, y], children: [ray] };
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
    ...drawCurtain([240, 196, 142, 132, 148, 182, 164], 88),
    ...drawCurtain([318, 350, 386, 392, 372, 326, 280], 66),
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
