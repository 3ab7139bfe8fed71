import { drawSeatedCouple } from '../elements/couples';
import { drawLantern, LAMP_COLOR } from '../elements/lights';
import { drawGrass } from '../elements/plants';
import { drawCrescentMoon, drawShootingStar, drawStars } from '../elements/sky';
import { drawGround } from '../elements/terrain';
import { tracePine } from '../elements/trees';
import { drawGlow } from '../glow';
import { createLinearGradient, createVerticalGradient } from '../gradients';
import { traceCircle, traceDots, traceEllipse, tracePolyline } from '../paths';
import type { SceneDefinition } from '../SceneDefinition';
import { fillPath, strokePath, transformShapes, type Point, type Shape } from '../shapes';

const SILHOUETTE = '#0F1630';
const FOREGROUND = [446, 440, 446, 458, 466, 462];
const CONSTELLATION: Point[] = [
  [16, 176],
  [30, 156],
  [46, 150],
  [62, 138],
  [68, 118],
  [92, 112],
  [88, 134],
  [62, 138],
];

function drawTelescope(): Shape[] {
  const brass = createVerticalGradient(-7, 7, '#FBE7AE', '#D9A94E', '#8A6230');
  return [
    strokePath('M0-42L-19 1M0-42L19 1M0-42L2 3M-11-17H11', SILHOUETTE, 2.8),
    transformShapes({ y: -48, rotation: -30 }, [
      fillPath('M-38-2H-28V-3.6H-16V3.6H-28V2H-38Z', brass),
      fillPath(
        'M-18-5L30-7V7L-18 5Z',
        createVerticalGradient(-7, 7, '#F4F7FF', '#B4C4EC', '#5E72AC'),
      ),
      fillPath('M28-8.4H41V8.4H28ZM-3-6.2H2V6.2H-3ZM-14-11H0V-8H-14Z', brass),
      strokePath('M-10-8V-5', '#D9A94E', 1.4),
      fillPath(traceEllipse(41, 0, 2, 8), '#CFE2FF'),
    ]),
    fillPath(traceCircle(0, -42, 4), SILHOUETTE),
    fillPath(traceCircle(0, -42, 1.6), '#ECCA6C'),
  ];
}

function drawObservatory(): Shape[] {
  return [
    fillPath(
      'M-17-14A17 17 0 0 1 17-14Z',
      createLinearGradient([-17, 0], [17, 0], '#4D64A6', '#A9BCEE'),
    ),
    fillPath('M-19 6V-15H19V-6H32V6Z', '#1E2C5C'),
    fillPath(
      'M-8-15Q-8-26-3-30.5L2-31Q-3-25-3-15ZM-11-9h3v5h-3ZM-1-9h3v5h-3ZM9-9h3v5h-3Z',
      LAMP_COLOR,
    ),
  ];
}

export const midnight: SceneDefinition = {
  skyColors: ['#1E2B5A', '#34498C', '#6F88CC'],
  drawLandscape: () => [
    ...drawStars(),
    strokePath(tracePolyline(CONSTELLATION), '#A9C2FF', 0.6, 0.45),
    fillPath(traceDots(CONSTELLATION, 1.6), '#E6EEFF'),
    drawCrescentMoon({ x: 338, y: 138, scale: 1.15 }, '#F8E3A0'),
    drawShootingStar({ x: 322, y: 326 }),
    drawGround([404, 410, 402, 408, 396, 400, 388], '#3A4F92', '#526AB0'),
    transformShapes({ x: 316, y: 404 }, drawObservatory()),
    drawGround([428, 432, 434, 428, 414, 406, 414], '#1E2C5C', '#2B3D78'),
    fillPath(
      tracePine(364, 412, 28) + tracePine(378, 416, 36) + tracePine(268, 416, 20),
      '#1E2C5C',
    ),
    drawGround(FOREGROUND, '#131C3C', SILHOUETTE),
    drawGrass(FOREGROUND, '#131C3C'),
    transformShapes({ x: 68, y: 442, scale: 1.15 }, drawTelescope()),
    drawGlow(146, 424, 56, '#A9C2FF', 0.4),
    drawSeatedCouple({ x: 136, y: 446, scale: 1.25 }, [SILHOUETTE]),
    drawLantern({ x: 174, y: 450, scale: 0.9 }, SILHOUETTE),
  ],
};
