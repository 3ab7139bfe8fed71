import { drawTownhouses } from '../elements/buildings';
import { drawStandingCouple } from '../elements/couples';
import { LAMP_GLOW_COLOR } from '../elements/lights';
import { drawGlow } from '../glow';
import { createFadeGradient } from '../gradients';
import {
  formatPath,
  getPolarPoint,
  listAngles,
  traceDots,
  traceSparkle,
  traceSpokes,
} from '../paths';
import type { SceneDefinition } from '../SceneDefinition';
import {
  fillPath,
  strokePath,
  transformShapes,
  type Paint,
  type Shape,
  type Transform,
} from '../shapes';

const SILHOUETTE = '#0F1024';
const GOLD = '#FFD066';

/** The unscaled radius is 40. */
function drawBurst(transform: Transform, color: string): Shape {
  const traceTrails = (radius: number, count: number, angleOffset: number) =>
    listAngles(count)
      .map((angle) => getPolarPoint(radius, angle + angleOffset))
      .map(([x, y]) => formatPath`M0 0Q${x * 0.6} ${y * 0.6 - 2} ${x} ${y + 3}`)
      .join('');
  const trail: Paint = {
    type: 'radial',
    center: [0, 0],
    radius: 36,
    stops: [
      [0.15, color, 0],
      [1, color, 1],
    ],
  };
  return transformShapes(transform, [
    drawGlow(0, 0, 60, color, 0.3),
    strokePath(traceTrails(35, 20, 0), trail, 1.3),
    strokePath(traceTrails(24, 20, 9), trail, 1.5),
    fillPath(
      traceDots(
        listAngles(20).map((angle) => getPolarPoint(40, angle, [0, 4.5])),
        1.1,
      ),
      '#FFF6E0',
    ),
    drawGlow(0, 0, 7, '#FFFFFF', 0.9),
  ]);
}

function drawSparkler(transform: Transform): Shape {
  return transformShapes(transform, [
    strokePath('M0 0V17', '#C9C4D6', 0.9),
    drawGlow(0, 0, 32, LAMP_GLOW_COLOR, 0.75),
    strokePath(traceSpokes([0, 0], 2, 9, 9) + traceSpokes([0, 0], 10, 14, 13), '#FFF0BE', 0.8),
    fillPath(
      traceSparkle(0, 0, 6) + traceSparkle(14, -11, 2.6) + traceSparkle(-16, 6, 2.2),
      '#FFFFFF',
    ),
  ]);
}

export const fireworks: SceneDefinition = {
  skyColors: ['#262856', '#484080', '#9A6498'],
  drawLandscape: () => [
    drawBurst({ x: 42, y: 148, scale: 0.92 }, '#FF8FBC'),
    drawBurst({ x: 350, y: 140, scale: 0.72 }, GOLD),
    drawBurst({ x: 362, y: 286, scale: 0.55 }, '#B89CFF'),
    strokePath(
      'M60 350Q62 390 68 420M158 384V420',
      createFadeGradient([0, 424], [0, 350], GOLD),
      1.2,
    ),
    drawBurst({ x: 56, y: 346, scale: 1.1 }, GOLD),
    drawBurst({ x: 158, y: 376, scale: 0.52 }, '#7FE0F5'),
    ...drawTownhouses([412, 420, 424, 426, 420], 0.55, [
      { wall: '#3A3468', roof: '#2E2A58', window: '#B98E7E' },
    ]),
    ...drawTownhouses([440, 446, 452, 470, 470], 0.9, [
      { wall: '#211F44', roof: '#171632', window: '#F5C46E' },
      { wall: '#29244E', roof: '#171632', window: '#4A4278' },
    ]),
    fillPath('M196 480L226 452H390V550H196ZM356 452V428h-2v-4h20v4h-2V452Z', SILHOUETTE),
    drawGlow(292, 412, 66, '#FFB58E', 0.4),
    drawStandingCouple({ x: 292, y: 453, scale: 1.35 }, [SILHOUETTE], 'raised'),
    drawSparkler({ x: 252, y: 378, rotation: -24 }),
    drawSparkler({ x: 331, y: 382, rotation: 24 }),
  ],
};
