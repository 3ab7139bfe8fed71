import { LAMP_COLOR, LAMP_GLOW_COLOR } from '../elements/lights';
import { drawCirrus, drawFullMoon, drawStars } from '../elements/sky';
import { addMirrorImage, drawLightReflection, drawWater } from '../elements/water';
import { drawGlow } from '../glow';
import { createLinearGradient } from '../gradients';
import { traceDots } from '../paths';
import { scatterPoints } from '../random';
import type { SceneDefinition } from '../SceneDefinition';
import { fillPath, strokePath, transformShapes, type Shape } from '../shapes';

const MOONLIGHT = '#FBF0C4';

function drawSailboat(): Shape[] {
  return addMirrorImage([
    strokePath('M0-8V-98M0-17H38', '#C9B08A', 1.6),
    fillPath('M2-92Q30-60 38-20H2Z', createLinearGradient([0, 0], [38, 0], '#F4F6F0', '#8FB4D6')),
    fillPath(
      'M-3-84Q-30-52-39-15Q-20-21-4-18Q-9-50-3-84Z',
      createLinearGradient([-38, 0], [0, 0], '#FFF6D6', '#BCD4E6'),
    ),
    strokePath('M3-38H32M3-44H30', '#2E8FC4', 2.2),
    fillPath('M0-99L14-95.5L0-92Z', '#E6CD6D'),
    fillPath('M-46-13Q0-8 42-11Q39-3 32 1H-30Q-40-4-46-13ZM4-9V-15H24L28-9Z', '#0A1626'),
    strokePath('M-44-12Q0-7 41-10', '#C9B08A', 1.1),
    drawGlow(10, -5, 24, LAMP_GLOW_COLOR, 0.4),
    fillPath(
      traceDots(
        [
          [0, -4],
          [10, -4],
          [20, -4],
        ],
        1.7,
      ),
      LAMP_COLOR,
    ),
  ]);
}

export const moonlitBay: SceneDefinition = {
  skyColors: ['#133252', '#1F527C', '#4A88AE'],
  drawLandscape: () => [
    ...drawStars(),
    drawFullMoon({ x: 92, y: 366, scale: 1.3 }, MOONLIGHT),
    drawCirrus(58, 378, 96, '#5F93B8', 0.75),
    drawCirrus(350, 146, 100, '#5F93B8', 0.25),
    fillPath('M196 406Q240 388 280 390Q330 358 390 362V406Z', '#173C5E'),
    fillPath('M0 384Q26 384 52 406H0ZM290 406Q344 380 390 384V406Z', '#0E2842'),
    ...scatterPoints({ x: 236, y: 395, width: 154, height: 8 }, 13).map(([x, y]) =>
      drawGlow(x, y, 3.4, LAMP_COLOR, 1),
    ),
    ...drawWater(405, '#1F5A86', '#0D2138', '#6FB4DC'),
    ...drawLightReflection(92, 406, 58, MOONLIGHT),
    transformShapes({ x: 298, y: 446, scale: 1.08 }, drawSailboat()),
  ],
};
