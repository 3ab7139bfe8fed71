import { drawSeatedCouple } from '../elements/couples';
import { drawStringLights, listCordPoints } from '../elements/lights';
import { drawCirrus, drawStars, drawSun } from '../elements/sky';
import { drawGround } from '../elements/terrain';
import { drawPalm } from '../elements/trees';
import { drawLightReflection, drawWater } from '../elements/water';
import { formatPath } from '../paths';
import type { SceneDefinition } from '../SceneDefinition';
import { fillPath, strokePath, transformShapes, type Shape } from '../shapes';

const SILHOUETTE = '#1E0F28';

function drawHammock(): Shape[] {
  const fringe = listCordPoints([-40, 12], [40, 12], 12, 15).map(
    ([x, y]) => formatPath`M${x} ${y}v6`,
  );
  return [
    strokePath('M-76-14L-56-2M76-14L56-2', '#F7C9A8', 1.2),
    drawSeatedCouple({ y: 14, scale: 1.15 }, [SILHOUETTE]),
    strokePath(fringe.join(''), '#F7C9A8', 0.9),
    fillPath('M-58-3Q0 20 58-3Q34 25 0 25T-58-3Z', '#E8566A'),
    strokePath('M-54 0Q0 28 54 0', '#FFD9A8', 2),
    strokePath('M-48 5Q0 35 48 5', '#7A2A6A', 2),
  ];
}

export const tropicalDusk: SceneDefinition = {
  skyColors: ['#521A58', '#B83C72', '#FF9C62'],
  drawLandscape: () => [
    ...drawStars(),
    ...drawSun(104, 398, 30, '#FFDC9A', '#FF8A62'),
    drawCirrus(62, 376, 110, '#C2467A', 0.8),
    drawCirrus(40, 322, 90, '#FF8AA0', 0.3),
    drawCirrus(250, 368, 100, '#FFB190', 0.4),
    fillPath('M0 392Q16 384 30 394Q44 398 56 406H0Z', '#5E2260'),
    ...drawWater(405, '#C04A78', '#3A1A52', '#FFB1A0'),
    ...drawLightReflection(104, 406, 56, '#FFD08E'),
    drawGround([474, 470, 456, 448, 446, 444], '#2E1636', SILHOUETTE),
    drawPalm({ x: 212, y: 456, scale: 0.74, scaleX: -1, rotation: -6 }, SILHOUETTE, SILHOUETTE),
    drawPalm({ x: 362, y: 452, scale: 1.3, rotation: -8 }, SILHOUETTE, SILHOUETTE),
    ...drawStringLights(listCordPoints([196, 392], [357, 358], 10, 12), SILHOUETTE),
    transformShapes({ x: 282, y: 424, rotation: -2 }, drawHammock()),
    drawPalm({ x: -34, y: 290, scale: 1.45 }, SILHOUETTE, '#260F30'),
  ],
};
