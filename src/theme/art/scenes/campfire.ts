import { drawSeatedCouple } from '../elements/couples';
import { LAMP_GLOW_COLOR } from '../elements/lights';
import { drawCrescentMoon, drawStars } from '../elements/sky';
import { drawGround } from '../elements/terrain';
import { drawPineForest, tracePine } from '../elements/trees';
import { drawFlatGlow, drawGlow } from '../glow';
import { createLinearGradient, createVerticalGradient } from '../gradients';
import { traceEllipse } from '../paths';
import type { SceneDefinition } from '../SceneDefinition';
import { fillPath, strokePath, transformShapes, type Shape } from '../shapes';

const SILHOUETTE = '#1C110D';
const FLAME = 'M0 0C-17 0-18-15-10-26Q-9-19-5-18Q-8-33 3-44Q2-32 9-25Q12-28 12-32C20-18 18 0 0 0Z';

function drawTent(): Shape[] {
  return [
    drawGlow(-8, -18, 80, LAMP_GLOW_COLOR, 0.36),
    strokePath('M-14-54L-64 2M34-49L76 0', '#C99A6A', 0.7, 0.7),
    fillPath(
      'M-14-54Q10-48 34-49Q44-22 62-3L26 1Z',
      createLinearGradient([0, 0], [60, -20], '#D9692E', '#8A3A1E'),
    ),
    fillPath('M-14-54Q2-22 26 1H-52Q-30-22-14-54Z', '#F59A48'),
    fillPath(
      'M-14-44Q-9-18 3 1H-31Q-19-18-14-44Z',
      createVerticalGradient(-44, 0, '#FFD27E', '#FFF3C8'),
    ),
    fillPath(
      'M-14-44Q-19-18-31 1L-36-11Q-22-22-14-44ZM-14-44Q-6-22 9-11L3 1Q-9-18-14-44Z',
      '#C25526',
    ),
    strokePath('M-14-53V-66', '#C99A6A', 1.3),
    fillPath('M-14-67L-2-63L-14-59Z', '#EEC96C'),
  ];
}

function drawFire(): Shape[] {
  return [
    drawGlow(0, -16, 84, '#FF8A3C', 0.6),
    fillPath(FLAME, createVerticalGradient(-44, 0, '#F2542A', '#FF9E3C')),
    transformShapes({ scale: 0.6, scaleX: -1 }, [
      fillPath(FLAME, createVerticalGradient(-44, 0, '#FFC94E', '#FFF6CE')),
    ]),
    strokePath('M-16 4L14-2M16 4L-14-2', '#552A16', 5),
    fillPath(
      [-21, -10, 2, 13, 22].map((x) => traceEllipse(x, 8 - Math.abs(x) / 7, 5.4, 3.2)).join(''),
      '#3E2A22',
    ),
  ];
}

export const campfire: SceneDefinition = {
  skyColors: ['#3E2318', '#70381F', '#B0602C'],
  drawLandscape: () => [
    ...drawStars(),
    drawCrescentMoon({ x: 344, y: 136, scale: 0.75 }, '#FBE2B0'),
    fillPath(
      'M0 372L44 340L84 372L104 364L160 402L226 374L252 386L322 338L390 384V450H0Z',
      createVerticalGradient(338, 420, '#45241A', '#72391F'),
    ),
    drawPineForest([408, 422, 430, 426, 412], 44, '#341C14'),
    drawGround([408, 422, 428, 424, 410], '#341C14', '#24150F'),
    fillPath(
      tracePine(14, 452, 176) + tracePine(56, 444, 100) + tracePine(380, 440, 150),
      SILHOUETTE,
    ),
    drawFlatGlow(178, 456, 150, '#FF8A3C', 0.6),
    transformShapes({ x: 306, y: 454, scale: 1.15 }, drawTent()),
    transformShapes({ x: 180, y: 454, scale: 1.05 }, drawFire()),
    drawGlow(126, 436, 50, '#FF8A3C', 0.4),
    drawSeatedCouple({ x: 118, y: 458, scale: 1.35 }, [SILHOUETTE, '#A8402A', '#C98A3A']),
    strokePath('M88 461H146', '#3E2216', 9),
  ],
};
