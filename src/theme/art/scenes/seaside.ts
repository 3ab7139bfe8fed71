import { LAMP_COLOR } from '../elements/lights';
import { drawCloud, drawSun } from '../elements/sky';
import { drawGround } from '../elements/terrain';
import { drawWater } from '../elements/water';
import { drawFlatGlow, drawGlow } from '../glow';
import { createFadeGradient } from '../gradients';
import { traceEllipse, traceRect, traceSpokes } from '../paths';
import type { SceneDefinition } from '../SceneDefinition';
import { fillPath, strokePath, transformShapes, type Shape } from '../shapes';

const RED = '#DE5A48';
const NAVY = '#27495C';

function drawLighthouse(): Shape[] {
  return [
    fillPath('M0-83L70-100V-66Z', createFadeGradient([0, 0], [70, 0], '#FFD876'), 0.8),
    fillPath('M8 0V-15H34V0Z', '#FFF8EC'),
    fillPath('M8-14V-24H30L37-14Z', RED),
    fillPath('M-15 0L-9-72H9L15 0Z', '#FFFFFF'),
    fillPath('M-13.8-15L-12.6-29H12.6L13.8-15ZM-11.4-43L-10.2-57H10.2L11.4-43Z', RED),
    fillPath('M6 0L3.5-72H9L15 0Z', NAVY, 0.13),
    drawGlow(0, -83, 26, '#FFD876', 0.9),
    fillPath(traceRect(-6.5, -90, 13, 16), LAMP_COLOR),
    strokePath('M-6.5-90V-74M6.5-90V-74M0-80V-74M-12-73V-80H12V-73M0-99V-104', NAVY, 1),
    fillPath('M-10-89Q-7-98 0-100Q7-98 10-89Z', RED),
    fillPath(
      'M-13-74H13L10-70H-10ZM-3.5 0V-8a3.5 3.5 0 0 1 7 0V0ZM-2-39h4v6h-4ZM-2-66h4v5h-4ZM21-10h6v5h-6Z',
      NAVY,
    ),
  ];
}

function drawParasol(): Shape[] {
  return [
    strokePath('M0 0V-45', '#8A6444', 1.6),
    fillPath(
      'M-27-29Q-20-45 0-45T27-29Q20-32 14-28Q7-32 0-28Q-7-32-14-28Q-20-32-27-29Z',
      '#FFFFFF',
    ),
    fillPath(
      'M-27-29Q-20-45 0-45Q-11-41-14-28Q-20-32-27-29ZM0-45Q11-41 14-28Q7-32 0-28Z',
      '#F28C5C',
    ),
  ];
}

export const seaside: SceneDefinition = {
  skyColors: ['#E4F0EA', '#FBF0DA', '#FFE6C4'],
  drawLandscape: () => [
    ...drawSun(46, 140, 17, '#FFF7D6', '#FFF4C8'),
    drawCloud({ x: 30, y: 166, scale: 0.8 }),
    drawCloud({ x: 362, y: 148, scale: 0.9 }),
    drawCloud({ x: 70, y: 386, scale: 1.3 }),
    drawCloud({ x: 232, y: 386, scale: 0.7 }),
    ...drawWater(386, '#3FA5C4', '#93E0DA', '#FFFFFF'),
    fillPath('M160 394V374L172 394ZM158 394V379L150 394Z', '#FFFFFF'),
    fillPath('M149 396H173L169 400H153Z', RED),
    fillPath(traceEllipse(330, 434, 92, 6), '#FFFFFF', 0.75),
    fillPath('M252 434L262 419L274 416L284 402L330 396L390 398V436Z', '#9A8C86'),
    fillPath(
      'M274 416L284 402L300 404L292 420L298 435H268ZM322 404L346 402L356 420L344 436H328L332 420Z',
      '#7A706F',
    ),
    fillPath('M280 405Q296 391 334 391T390 394V406Q366 411 344 405Q312 412 280 405Z', '#8DBB78'),
    transformShapes({ x: 330, y: 400, scale: 1.04 }, drawLighthouse()),
    drawGround([420, 428, 430, 446, 448, 462, 460, 470], '#C8F1EA', '#C8F1EA'),
    drawGround([428, 432, 442, 448, 460, 464, 472, 474], '#FFFFFF', '#FFFFFF'),
    drawGround([432, 437, 445, 454, 463, 470, 476, 480], '#F2D9A8', '#F8E9C8'),
    drawFlatGlow(66, 460, 38, '#B98E54', 0.5),
    fillPath('M54 456H88L98 465H60Z', '#3FA5C4'),
    transformShapes({ x: 50, y: 460, scale: 1.15, rotation: 10 }, drawParasol()),
    strokePath(traceSpokes([132, 462], 0, 4.5, 5), RED, 2.4),
  ],
};
