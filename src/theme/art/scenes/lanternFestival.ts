import { drawPavilion } from '../elements/buildings';
import { LAMP_COLOR, LAMP_GLOW_COLOR } from '../elements/lights';
import { drawBlossoms } from '../elements/plants';
import { drawGround } from '../elements/terrain';
import { drawLightReflection, drawWater } from '../elements/water';
import { drawGlow } from '../glow';
import { createLinearGradient } from '../gradients';
import {
  getPolarPoint,
  listSteps,
  traceCircle,
  traceEllipse,
  tracePolyline,
  traceRect,
} from '../paths';
import { scatterPoints } from '../random';
import type { SceneDefinition } from '../SceneDefinition';
import { fillPath, strokePath, transformShapes, type Shape, type Transform } from '../shapes';

const FRAME = '#4A1614';
const ROOF = '#260D10';
const GOLD = '#F2C86C';

function drawPaperFan(): Shape[] {
  const pleats = listSteps(-70, 60, 14).map((angle, index) => {
    const corners = [
      getPolarPoint(17, angle),
      getPolarPoint(52, angle),
      getPolarPoint(52, angle + 10.5),
      getPolarPoint(17, angle + 10.5),
    ];
    return fillPath(tracePolyline(corners), index % 2 ? '#FFE9C4' : '#F3CF9C');
  });
  const ribAngles = listSteps(-70, 70, 15);
  return [
    drawGlow(0, -26, 76, LAMP_GLOW_COLOR, 0.3),
    strokePath(
      ribAngles
        .map((angle) => tracePolyline([getPolarPoint(-4, angle), getPolarPoint(20, angle)]))
        .join(''),
      '#C58A44',
      1.1,
    ),
    ...pleats,
    strokePath(
      `${tracePolyline([[0, 0], ...ribAngles.map((angle) => getPolarPoint(52, angle))])}Z`,
      '#C9352B',
      2.2,
    ),
    strokePath('M-36-20Q-20-34-2-32T32-32M-14-31L-10-43M12-31L17-41', '#6A2A1E', 1.1),
    ...drawBlossoms(
      [
        [-28, -28],
        [-10, -42],
        [1, -30],
        [17, -40],
        [32, -29],
      ],
      4.6,
      '#DB3A32',
      GOLD,
    ),
    fillPath(traceCircle(0, 0, 2.4), GOLD),
  ];
}

function drawPaperLantern(transform: Transform): Shape {
  return transformShapes(transform, [
    drawGlow(0, 18, 42, '#FF7A3C', 0.5),
    strokePath('M0 0V34M-1.5 35v8M0 34v10M1.5 35v8', GOLD, 0.8),
    fillPath(traceRect(-5, 5, 10, 26), GOLD),
    fillPath(
      traceEllipse(0, 18, 14, 11.5),
      createLinearGradient([-14, 0], [14, 0], '#D42F24', '#FF9C52', '#D42F24'),
    ),
    strokePath(
      traceEllipse(0, 18, 9.5, 11.5) + traceEllipse(0, 18, 3.5, 11.5),
      '#B0241C',
      0.6,
      0.7,
    ),
  ]);
}

function drawPagoda(transform: Transform, storeyCount: number): Shape {
  const storeys = listSteps(storeyCount - 1, 0, storeyCount).map((level) =>
    drawPavilion({ y: -level * (38 - level * 2.4), scale: 1 - level * 0.15 }, FRAME, ROOF),
  );
  return transformShapes(transform, storeys);
}

/** Draws a railed deck with the fan's stand. */
function drawTerrace(): Shape[] {
  return [
    strokePath(
      'M244 464V438M280 464V444M352 464V444M386 464V438M244 444H390M244 454H390',
      '#8E241C',
      2.6,
    ),
    fillPath('M240 462H390V550H200Z', ROOF),
    strokePath('M240 463H390', '#B8402A', 2),
    strokePath('M298 462Q312 460 316 448Q320 460 334 462', GOLD, 2.4),
  ];
}

export const lanternFestival: SceneDefinition = {
  skyColors: ['#591A18', '#A03524', '#E8763A'],
  drawLandscape: () => [
    ...scatterPoints({ x: 90, y: 356, width: 290, height: 32 }, 14).map(([x, y]) =>
      drawGlow(x, y, 4.5, LAMP_COLOR, 1),
    ),
    drawGround([392, 402, 408, 398, 404, 388], '#7E281F', '#A13D24'),
    drawPagoda({ x: 168, y: 430, scale: 0.62 }, 1),
    drawPagoda({ x: 222, y: 430, scale: 0.66 }, 2),
    drawPagoda({ x: 114, y: 430, scale: 0.85 }, 1),
    drawPagoda({ x: 46, y: 430, scale: 0.92 }, 4),
    ...drawWater(431, '#6E2019', '#2A1011', '#E8763A'),
    ...[46, 114, 168, 222].flatMap((x) => drawLightReflection(x, 433, 24, LAMP_GLOW_COLOR)),
    ...drawTerrace(),
    transformShapes({ x: 316, y: 448, scale: 1.2 }, drawPaperFan()),
    strokePath(
      'M0 108Q40 136 104 104M390 108Q350 136 286 104',
      {
        type: 'radial',
        center: [195, 108],
        radius: 195,
        stops: [
          [0.5, GOLD, 0],
          [0.7, GOLD, 0.6],
        ],
      },
      0.8,
    ),
    drawPaperLantern({ x: 26, y: 119, scale: 1.15 }),
    drawPaperLantern({ x: 68, y: 118, scale: 0.8 }),
    drawPaperLantern({ x: 364, y: 119, scale: 1.15 }),
    drawPaperLantern({ x: 322, y: 118, scale: 0.8 }),
  ],
};
