import { drawBlossoms } from '../elements/plants';
import { drawFullMoon, drawShootingStar, drawStars } from '../elements/sky';
import { drawDune, drawGround } from '../elements/terrain';
import { createVerticalGradient } from '../gradients';
import { traceEllipse } from '../paths';
import type { SceneDefinition } from '../SceneDefinition';
import { fillPath, strokePath, transformShapes, type Shape, type Transform } from '../shapes';

const CACTUS_ARMS = 'M0-34H-12Q-21-34-21-44V-62M0-46H11Q20-46 20-56V-76';

function drawCactusSilhouette(transform: Transform, color: string): Shape {
  return transformShapes(transform, [
    strokePath(CACTUS_ARMS, color, 11),
    strokePath('M0 0V-92', color, 15),
  ]);
}

function drawCactus(): Shape[] {
  return [
    drawCactusSilhouette({ x: -1.3, y: -0.4 }, '#F5A070'),
    drawCactusSilhouette({}, '#25423E'),
    strokePath('M-3.5 0V-92M3 0V-93M-9-34Q-21-33-21-44V-63M9-46Q20-45 20-56V-77', '#4C7461', 1),
    ...drawBlossoms(
      [
        [3, -99],
        [22, -81],
        [-23, -67],
      ],
      5,
      '#FF9DA8',
      '#FFE3A3',
    ),
  ];
}

function drawPricklyPear(): Shape[] {
  const pads = [
    { rotation: 0 },
    { x: -4, y: -14, rotation: -38, scale: 0.8 },
    { x: 4, y: -15, rotation: 30, scale: 0.9 },
  ];
  return [
    ...pads.map((pad) =>
      transformShapes(pad, [
        { path: traceEllipse(0, -9, 7, 10), fill: '#25423E', stroke: '#4C7461', strokeWidth: 0.8 },
      ]),
    ),
    ...drawBlossoms(
      [
        [13, -31],
        [-14, -27],
      ],
      3.2,
      '#FF9DA8',
      '#FFE3A3',
    ),
  ];
}

export const desertNight: SceneDefinition = {
  skyColors: ['#3E2036', '#8E3D3E', '#F08A4E'],
  drawLandscape: () => [
    ...drawStars(),
    drawFullMoon({ x: 46, y: 140, scale: 0.85 }, '#FFDDBE'),
    drawShootingStar({ x: 322, y: 138, scale: 0.9 }),
    fillPath(
      'M150 420L172 402L175 386H196L199 398L204 398L205 382H210L213 402L240 420Z',
      '#96444A',
    ),
    fillPath(
      'M-10 430L14 388L18 352L26 348H62L68 354L71 384L78 386L80 360H87L90 390L134 430Z',
      createVerticalGradient(348, 425, '#54253A', '#7E3840'),
    ),
    strokePath('M20 362H66M19 374H52M12 394H88', '#B85A4A', 0.8, 0.4),
    drawGround([416, 416], '#A44E46', '#7A3638'),
    drawDune({ x: 280, y: 404, scale: 0.8 }, '#C9663F', '#7A3638', '#6A2F3C'),
    drawCactusSilhouette({ x: 228, y: 420, scale: 0.26 }, '#4A2434'),
    drawDune({ x: 90, y: 420 }, '#A04C36', '#45222E', '#47213A'),
    transformShapes({ x: 328, y: 458, scale: 1.22 }, drawCactus()),
    transformShapes({ x: 52, y: 466, scale: 1.1 }, drawPricklyPear()),
    drawGround([462, 466, 472, 464, 455, 456], '#341B28', '#20141F'),
  ],
};
