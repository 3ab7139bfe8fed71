import { drawFarmhouse } from '../elements/buildings';
import { drawCropRows } from '../elements/cropRows';
import { traceLeaf } from '../elements/plants';
import { drawCloud, drawSun } from '../elements/sky';
import { drawGround } from '../elements/terrain';
import { traceCypress } from '../elements/trees';
import { createLinearGradient } from '../gradients';
import { getPolarPoint, listSteps, traceEllipse, tracePolyline } from '../paths';
import type { SceneDefinition } from '../SceneDefinition';
import { fillPath, strokePath, transformShapes, type Shape, type Transform } from '../shapes';

function drawBee(transform: Transform): Shape {
  return transformShapes(transform, [
    fillPath(traceEllipse(-1.5, -4.5, 2, 3) + traceEllipse(1.8, -4.5, 2, 3), '#FFFFFF'),
    fillPath(traceEllipse(0, 0, 5, 3.4), '#F7C23C'),
    strokePath('M-.5-2.7V2.7M2.4-2.3V2.3M-3.4-.6v.1', '#4A3320', 1.3),
  ]);
}

function drawBeehive(): Shape[] {
  const straw = createLinearGradient([-24, 0], [24, 0], '#FAD987', '#EDB550', '#CC8E36');
  return [
    strokePath('M-17-14L-21 2M17-14L21 2M-19-5H19', '#7A5236', 3),
    strokePath('M-27-15H27', '#96683F', 4.5),
    strokePath('M-3-62a3.5 4 0 1 1 6 0', '#B97F34', 1.6),
    strokePath('M-20-21.5H20M-20-29H20M-18-36.5H18M-15-44H15M-10.5-51H10.5M-3.5-57H3.5', straw, 9),
    strokePath('M-22-25.3H22M-21-32.8H21M-18-40.3H18M-14-47.6H14M-8-54.4H8', '#B97F34', 0.9),
    fillPath('M-5.5-17V-22a5.5 5.5 0 0 1 11 0V-17Z', '#5E3C20'),
  ];
}

function drawLavenderBush(transform: Transform): Shape {
  const angles = listSteps(-34, 34, 7);
  const traceBuds = (side: number) =>
    angles
      .flatMap((angle, index) =>
        listSteps(26, 44, 5).map((radius) =>
          traceLeaf(getPolarPoint(radius + (index % 2) * 9, angle), 7, angle + side * 30, 44),
        ),
      )
      .join('');
  return transformShapes(transform, [
    strokePath(
      angles.map((angle) => tracePolyline([[0, 0], getPolarPoint(42, angle)])).join(''),
      '#6F9468',
      1.1,
    ),
    fillPath(traceBuds(-1), '#6A3EA5'),
    fillPath(traceBuds(1), '#8B5FCB'),
  ]);
}

export const lavenderField: SceneDefinition = {
  skyColors: ['#F3E6FA', '#FCE2EE', '#FFEBD9'],
  drawLandscape: () => [
    drawCloud({ x: 28, y: 150, scale: 0.9 }),
    drawCloud({ x: 372, y: 300, scale: 0.75 }),
    ...drawSun(172, 390, 17, '#FFFBEA', '#FFF3D0'),
    drawGround([372, 380, 394, 392, 376, 382], '#D2BFEE', '#EBD9F2'),
    drawFarmhouse({ x: 78, y: 400 }, { wall: '#FFF4E0', roof: '#D9856A', window: '#7B68AE' }),
    fillPath(
      traceCypress(46, 404, 42) + traceCypress(34, 404, 30) + traceCypress(110, 404, 28),
      '#6C9075',
    ),
    drawGround([402, 402], '#C8CFAE', '#DCE0BC'),
    ...drawCropRows(170, 404, ['#B79CE6', '#9470D6'], ['#CDB8F2', '#B99BEE']),
    drawGround([500, 496, 486, 464, 450, 448], '#B1C78F', '#DDE3C8'),
    transformShapes({ x: 312, y: 456, scale: 1.22 }, drawBeehive()),
    drawLavenderBush({ x: 370, y: 468, scale: 1.15 }),
    drawLavenderBush({ x: 16, y: 488, scale: 1.2 }),
    drawBee({ x: 266, y: 384, scaleX: -1, rotation: 14 }),
    drawBee({ x: 352, y: 364, rotation: -14 }),
  ],
};
