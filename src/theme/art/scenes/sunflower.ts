import { drawFarmhouse } from '../elements/buildings';
import { traceLeaf } from '../elements/plants';
import { drawCloud, drawSun } from '../elements/sky';
import { drawGround } from '../elements/terrain';
import { listDiscPoints } from '../elements/trees';
import { getPolarPoint, listAngles, traceCircle, traceDots, traceSpokes } from '../paths';
import { scatterPoints } from '../random';
import type { SceneDefinition } from '../SceneDefinition';
import { fillPath, strokePath, transformShapes, type Shape, type Transform } from '../shapes';

/** The origin is the middle of the flower head. */
function drawSunflower(transform: Transform): Shape {
  const tracePetals = (length: number, angleOffset: number) =>
    listAngles(14)
      .map((angle) =>
        traceLeaf(getPolarPoint(9, angle + angleOffset), length, angle + angleOffset, 36),
      )
      .join('');
  return transformShapes(transform, [
    strokePath('M0 0Q7 60 2 150', '#5A8A36', 3.8),
    fillPath(traceLeaf([3, 58], 36, 62, 48) + traceLeaf([4, 76], 38, -66, 48), '#6B9E3E'),
    strokePath('M3 58L28 45M4 76L-23 64', '#A5CB6C', 0.9),
    fillPath(tracePetals(22, 13), '#E8961A'),
    fillPath(tracePetals(21, 0), '#FCC62E'),
    { path: traceCircle(0, 0, 12), fill: '#55300F', stroke: '#8A5216', strokeWidth: 2 },
    fillPath(traceDots(listDiscPoints([0, 0], 9.6, 42), 0.8), '#C98A34'),
  ]);
}

function drawFlowerRow(y: number, count: number, radius: number): Shape[] {
  const centers = scatterPoints({ x: 0, y, width: 390, height: radius * 2.4 }, count);
  return [
    strokePath(
      centers.map((center) => traceSpokes(center, radius * 0.4, radius * 0.85, 10)).join(''),
      '#FCC62E',
      radius * 0.42,
    ),
    fillPath(traceDots(centers, radius * 0.42), '#6E4014'),
  ];
}

export const sunflower: SceneDefinition = {
  skyColors: ['#F4EFCE', '#DDEEDC', '#C6E6E4'],
  drawLandscape: () => [
    ...drawSun(44, 142, 19, '#FFFDEB', '#FFFFFF'),
    strokePath(traceSpokes([44, 142], 25, 32, 14), '#FFFDEB', 2),
    drawCloud({ x: 366, y: 160, scale: 0.9 }),
    drawCloud({ x: 150, y: 384, scale: 0.9 }),
    drawGround([384, 392, 396, 386, 380, 388], '#B5D08A', '#D5DE96'),
    drawFarmhouse(
      { x: 214, y: 400, scale: 0.8 },
      { wall: '#C9573C', roof: '#7A4630', window: '#FFF6DC' },
    ),
    drawGround([402, 400, 402, 404, 400], '#EFC93E', '#86AE48'),
    drawGround([432, 430, 432, 430], '#86AE48', '#6B9E3E'),
    ...drawFlowerRow(407, 44, 2.6),
    ...drawFlowerRow(418, 30, 4.4),
    ...drawFlowerRow(436, 18, 7.4),
    drawSunflower({ x: 30, y: 364, scale: 0.92, rotation: 5 }),
    drawSunflower({ x: 78, y: 420, scale: 0.72, rotation: 10 }),
    drawSunflower({ x: 352, y: 338, scale: 1.15, rotation: -4 }),
    drawSunflower({ x: 298, y: 400, scale: 0.92, rotation: -12 }),
    drawSunflower({ x: 372, y: 432, scale: 0.72 }),
  ],
};
