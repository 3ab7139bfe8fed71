import { drawCirrus, drawSun } from '../elements/sky';
import { drawDune } from '../elements/terrain';
import { drawPalm } from '../elements/trees';
import { drawFlatGlow } from '../glow';
import { createVerticalGradient } from '../gradients';
import { traceCircle, traceEllipse } from '../paths';
import type { SceneDefinition } from '../SceneDefinition';
import { fillPath, strokePath, transformShapes, type Shape, type Transform } from '../shapes';

const TURQUOISE = '#14A9B4';

/** Faces left. */
function drawCamelBody(transform: Transform, color: string): Shape {
  return transformShapes(transform, [
    strokePath(
      'M-12-34L-17-17L-20 0h-2M-8-34L-7-17L-4 0h-2M17-36L16-18L12 0h-2M21-38L26-18L27 0h-2',
      color,
      3.4,
    ),
    strokePath('M25-46Q31-42 30-30', color, 1.6),
    fillPath(
      'M-50-63Q-48-68-41-68L-37-69L-34-73L-33-67C-29-60-31-48-22-48Q-15-49-10-56C-4-70 10-70 16-56Q28-52 26-38L24-26L16-28L12-32Q2-28-6-31L-14-26L-17-35C-34-34-38-46-40-59Q-50-57-50-63Z',
      color,
    ),
  ]);
}

function drawCamel(): Shape[] {
  return [
    drawFlatGlow(10, 1, 52, '#8A4A1E', 0.5),
    drawCamelBody({}, '#A5622E'),
    fillPath('M-11-56C-4-71 10-71 17-56L15-41H-9Z', TURQUOISE),
    strokePath('M-9-42H15M-10-56H16', '#C2382C', 2.6),
    strokePath(
      'M-8-47l3.7-4l3.7 4l3.7-4l3.7 4l3.7-4l3.7 4M-8-40v4M-2-40v4M3-40v4M9-40v4M14-40v4',
      '#FFE9B8',
      1,
    ),
    strokePath('M-45-67V-59Q-30-40-10-52', '#C2382C', 0.9),
    fillPath(traceCircle(-40, -65, 1), '#3A200E'),
  ];
}

export const sandDunes: SceneDefinition = {
  skyColors: ['#F9E6D0', '#FDE6C2', '#FFF3D2'],
  drawLandscape: () => [
    ...drawSun(48, 142, 22, '#FFFCEE', '#FFFFFF'),
    drawCirrus(352, 150, 90, '#FFFFFF', 0.6),
    drawDune({ x: 330, y: 368, scale: 0.8 }, '#F7D29C', '#F9E0B6', '#E9B27C'),
    drawDune({ x: 70, y: 378, scale: 0.9 }, '#F5C482', '#F7D6A2', '#DC975A'),
    ...[0, 1, 2].map((index) =>
      drawCamelBody({ x: 128 + index * 22, y: 395 + index * 6.4, scale: 0.22 }, '#A8683A'),
    ),
    drawDune({ x: 250, y: 420 }, '#F0B268', '#F7D9AA', '#D98E4C'),
    fillPath(traceEllipse(78, 458, 58, 9), '#B5C47E'),
    fillPath(traceEllipse(82, 458, 46, 6), createVerticalGradient(452, 464, TURQUOISE, '#8CE4DC')),
    drawPalm({ x: 30, y: 458, scale: 0.7 }, '#96643A', '#4E9462'),
    drawPalm({ x: 22, y: 458, scale: 0.46, scaleX: -1 }, '#96643A', '#6FAA6A'),
    transformShapes({ x: 314, y: 462, scale: 1.35 }, drawCamel()),
  ],
};
