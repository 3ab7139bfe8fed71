import { drawBalloon } from '../elements/balloon';
import { drawCloud } from '../elements/sky';
import { drawGround, listContourPoints } from '../elements/terrain';
import { traceCypress } from '../elements/trees';
import { createLinearGradient } from '../gradients';
import { formatPath, listAngles, listSteps, traceCircle, traceRect } from '../paths';
import type { SceneDefinition } from '../SceneDefinition';
import { fillPath, strokePath, transformShapes, type Shape } from '../shapes';

const CREAM = '#FFF6E8';
const TIMBER = '#6E4630';
const TULIP_COLORS = ['#E8564E', '#FBCB4A', '#F79AB8'];

function drawWindmill(): Shape[] {
  const sails = listAngles(4).map((angle) =>
    transformShapes({ y: -60, rotation: angle + 32 }, [
      fillPath(traceRect(0, -48, 12, 37), CREAM, 0.95),
      strokePath('M0-48H12V-11H0M6-48V-11M0-39H12M0-30H12M0-21H12', TIMBER, 0.7),
      strokePath('M0 0V-50', TIMBER, 2),
    ]),
  );
  return [
    fillPath(
      'M-21 2L-12-56H12L21 2Z',
      createLinearGradient([-20, 0], [20, 0], '#DE6E54', '#A63E30'),
    ),
    fillPath('M-15-55Q-13-72 0-74Q13-72 15-55Z', '#4F6472'),
    fillPath('M-5 2V-8a5 5 0 0 1 10 0V2ZM-3-38h6v8h-6Z', CREAM),
    strokePath('M-25-18H25M-25-24H25M-24-24v6M-12-24v6M0-24v6M12-24v6M24-24v6', TIMBER, 1.1),
    ...sails,
    fillPath(traceCircle(0, -60, 3.2), TIMBER),
  ];
}

function drawTulipRow(color: string, rowIndex: number): Shape[] {
  const contour = [432, 428, 432, 440, 446].map((y) => y + rowIndex * 14);
  const size = 3 + rowIndex * 0.9;
  const tulips = listContourPoints(contour, 50 - rowIndex * 10).map(
    ([x, y], index) =>
      formatPath`M${x - size} ${y - size * 2 - (index % 2) * 2}l${size} ${size * 0.7}l${size} ${-size * 0.7}c1 ${size * 3} ${-size * 2 - 1} ${size * 3} ${-size * 2} 0Z`,
  );
  return [drawGround(contour, '#6FA85E', '#B5D28A'), fillPath(tulips.join(''), color)];
}

export const balloonRide: SceneDefinition = {
  skyColors: ['#E9EDEA', '#FCE9D6', '#FFE0BE'],
  drawLandscape: () => [
    drawCloud({ x: 366, y: 186, scale: 0.9 }),
    drawCloud({ x: 20, y: 186, scale: 0.8 }),
    drawCloud({ x: 128, y: 390, scale: 1.1 }),
    drawGround([396, 388, 398, 402, 390, 394], '#B4D4C4', '#DCE8C8'),
    drawGround([408, 414, 418, 414, 416, 420], '#B9D68C', '#D9E4A0'),
    fillPath(
      listSteps(168, 224, 5)
        .map((x) => traceCypress(x, 419, 20))
        .join(''),
      '#6FA070',
    ),
    transformShapes({ x: 322, y: 438, scale: 1.12 }, drawWindmill()),
    ...TULIP_COLORS.flatMap(drawTulipRow),
    transformShapes({ x: 54, y: 352, scale: 4.2 }, drawBalloon('#E2503F', CREAM)),
    transformShapes({ x: 342, y: 140, scale: 2.3 }, drawBalloon('#47A5EA', CREAM)),
    transformShapes({ x: 222, y: 376, scale: 1.2 }, drawBalloon('#F2AE34', CREAM)),
  ],
};
