import { drawSeatedCouple } from '../elements/couples';
import { LAMP_GLOW_COLOR } from '../elements/lights';
import { drawFullMoon, drawStars } from '../elements/sky';
import { drawFlatGlow, drawGlow } from '../glow';
import { createFadeGradient, createLinearGradient, createVerticalGradient } from '../gradients';
import { drawHeart } from '../heart';
import { traceCircle, traceDots, traceEllipse } from '../paths';
import { scatterPoints } from '../random';
import type { SceneDefinition } from '../SceneDefinition';
import { fillPath, strokePath, transformShapes, type Shape } from '../shapes';

function drawRocket(): Shape[] {
  return [
    fillPath('M-6 24H6L20 130H-20Z', createFadeGradient([0, 24], [0, 130], '#F7C8FF'), 0.6),
    drawGlow(0, 36, 34, LAMP_GLOW_COLOR, 0.7),
    fillPath('M-7 24Q-10 38 0 58Q10 38 7 24Z', '#FF9A52'),
    fillPath('M-4 24Q-5 34 0 44Q5 34 4 24Z', '#FFF2BE'),
    fillPath('M-12 0Q-26 10-23 32Q-17 22-8 19ZM12 0Q26 10 23 32Q17 22 8 19Z', '#E8589E'),
    fillPath('M-7 19H7L8 25H-8Z', '#5C4A92'),
    fillPath(
      'M0-44C17-28 16 2 10 20H-10C-16 2-17-28 0-44Z',
      createLinearGradient([-14, 0], [14, 0], '#FFFFFF', '#F0E8FF', '#B0A0E0'),
    ),
    fillPath('M0-44Q8-36 11-25Q0-22-11-25Q-8-36 0-44Z', '#E8589E'),
    { path: traceCircle(0, -10, 6.4), fill: '#5FE2FF', stroke: '#5C4A92', strokeWidth: 2.2 },
    drawHeart(0, -9.8, 6, '#FFFFFF'),
    strokePath('M0 8V27', '#E8589E', 2.6),
  ];
}

function drawRingedPlanet(): Shape[] {
  return [
    drawGlow(0, 0, 54, '#FFB6D9', 0.3),
    strokePath(traceEllipse(0, 0, 36, 8), '#9FE9FF', 3.4, 0.6),
    fillPath(
      traceCircle(0, 0, 20),
      createVerticalGradient(-20, 20, '#FFE0C2', '#F9A8B8', '#FFC9B8', '#C672C4', '#7A46A8'),
    ),
    strokePath('M-36 0A36 8 0 0 0 36 0', '#B9F0FF', 3.4),
  ];
}

function drawCrater(x: number, y: number, radius: number): Shape[] {
  return [
    fillPath(traceEllipse(x, y + 1, radius + 1, radius * 0.26), '#A67CD8', 0.6),
    fillPath(traceEllipse(x, y, radius, radius * 0.22), '#38246A'),
  ];
}

export const nebula: SceneDefinition = {
  skyColors: ['#251A52', '#35226C', '#55308E'],
  drawLandscape: () => [
    drawGlow(10, 300, 130, '#E84FC0', 0.42),
    drawGlow(76, 376, 110, '#FF7AB8', 0.4),
    drawGlow(384, 170, 120, '#3FB8FF', 0.36),
    drawGlow(310, 104, 90, '#B45CFF', 0.3),
    ...drawStars(),
    fillPath(
      traceDots(scatterPoints({ x: 0, y: 346, width: 390, height: 70 }, 44), 0.7),
      '#FFFFFF',
      0.7,
    ),
    transformShapes({ x: 48, y: 142, scale: 0.92, rotation: -20 }, drawRingedPlanet()),
    fillPath(
      traceCircle(48, 368, 13),
      createLinearGradient([38, 358], [58, 380], '#B9F5FF', '#3F7ADB'),
    ),
    drawFullMoon({ x: 352, y: 140, scale: 0.36 }, '#F3DDFF'),
    drawFlatGlow(170, 430, 240, '#5FE2FF', 0.55),
    transformShapes({ x: 328, y: 356, rotation: 32 }, drawRocket()),
    fillPath(
      'M0 450Q170 396 390 462V550H0Z',
      createVerticalGradient(424, 490, '#8560C4', '#40297A', '#1F1742'),
    ),
    ...drawCrater(70, 452, 20),
    ...drawCrater(226, 446, 14),
    ...drawCrater(300, 464, 22),
    ...drawCrater(160, 466, 10),
    drawSeatedCouple({ x: 150, y: 429, scale: 0.95 }, ['#1A1238']),
  ],
};
