import { formatPath, listSteps, traceRect } from '../paths';
import { createSeededRandom } from '../random';
import { SCENE_BOTTOM_Y, SCENE_WIDTH } from '../sceneLayout';
import {
  fillPath,
  strokePath,
  transformShapes,
  type Point,
  type Shape,
  type Transform,
} from '../shapes';
import { LAMP_COLOR } from './lights';
import { listContourPoints, type Contour } from './terrain';

interface SkylineOptions {
  /** The average height of the roofs. */
  contour: Contour;
  /** The y of the lowest windows. */
  streetY: number;
  towerCount: number;
  wallColor: string;
  windowColor: string;
}

export interface HouseColors {
  wall: string;
  roof: string;
  window: string;
}

const LIT_WINDOW_RATIO = 0.36;
const FLOOR_HEIGHT = 7;

function listGridPoints(columns: number[], rows: number[]): Point[] {
  return columns.flatMap((x) => rows.map((y): Point => [x, y]));
}

export function drawSkyline({
  contour,
  streetY,
  towerCount,
  wallColor,
  windowColor,
}: SkylineOptions): Shape[] {
  const getRandom = createSeededRandom(Math.min(...contour));
  const towers = listContourPoints(contour, towerCount).map(([x, averageY], index) => {
    const width = (SCENE_WIDTH / towerCount) * getRandom(0.85, 1.2);
    const roofY = averageY + getRandom(-15, 15);
    const floorCount = Math.max(0, Math.floor((streetY - roofY) / FLOOR_HEIGHT));
    const windows = listGridPoints(
      listSteps(x - width / 2 + 3, x + width / 2 - 5, Math.round(width / 6)),
      listSteps(roofY + 5, streetY - 5, floorCount),
    ).filter(() => getRandom(0, 1) < LIT_WINDOW_RATIO);
    const penthouse = index % 2 === 0 ? traceRect(x - width / 4, roofY - 5, width / 2, 6) : '';
    const spire = index % 4 === 2 ? formatPath`M${x - 2} ${roofY}l2 -20l2 20Z` : '';
    return {
      outline: traceRect(x - width / 2, roofY, width, SCENE_BOTTOM_Y - roofY) + penthouse + spire,
      windows,
    };
  });
  const windows = towers.flatMap((tower) => tower.windows).map(([x, y]) => traceRect(x, y, 2.2, 3));
  return [
    fillPath(towers.map(({ outline }) => outline).join(''), wallColor),
    fillPath(windows.join(''), windowColor),
  ];
}

/** The origin is the middle of the eaves. The unscaled width is 36. */
function drawTownhouse(transform: Transform, colors: HouseColors, hasGable: boolean): Shape {
  const windows = listGridPoints([-12, -2.5, 7], [6, 21, 36]).map(
    ([x, y]) => `M${x} ${y + 9}v-6.5a2.5 2.5 0 0 1 5 0v6.5Z`,
  );
  const roof = hasGable
    ? 'M-20 1L0-21L20 1ZM8-19h4.5v12H8Z'
    : 'M-20 1L-14-14H14L20 1ZM-11-20h5v7h-5Z';
  return transformShapes(transform, [
    fillPath(traceRect(-18, 0, 36, 130), colors.wall),
    fillPath(traceRect(15, 0, 3, 130) + traceRect(-18, 0, 36, 3), '#000000', 0.08),
    fillPath(roof, colors.roof),
    fillPath(`${windows.join('')}M-2-4v-4a2 2 0 0 1 4 0v4Z`, colors.window),
  ]);
}

/** Draws adjoining houses whose eaves follow `contour`, cycling through `palette`. */
export function drawTownhouses(
  contour: Contour,
  scale: number,
  palette: readonly [HouseColors, ...HouseColors[]],
): Shape[] {
  const getRandom = createSeededRandom(Math.min(...contour));
  return listContourPoints(contour, Math.ceil(SCENE_WIDTH / (36 * scale)) + 1).map(
    ([x, y], index) =>
      drawTownhouse(
        { x, y: y + getRandom(-7, 7), scale },
        palette[index % palette.length] ?? palette[0],
        getRandom(0, 1) < 0.6,
      ),
  );
}

/** The origin is the ground. The unscaled width is 44. */
export function drawFarmhouse(transform: Transform, colors: HouseColors): Shape {
  return transformShapes(transform, [
    fillPath('M-20 3V-13H6V-25H20V3Z', colors.wall),
    fillPath('M-23-12L-17-20H6V-12ZM3-24L13-32L23-24Z', colors.roof),
    fillPath(
      'M-15-8h4v5h-4ZM-5-8h4v5h-4ZM11-20h4v5h-4ZM10.5 2V-7a2.5 2.5 0 0 1 5 0V2Z',
      colors.window,
    ),
  ]);
}

/** Draws one storey with lit paper screens under upturned eaves. The origin is its floor. */
export function drawPavilion(transform: Transform, frameColor: string, roofColor: string): Shape {
  return transformShapes(transform, [
    fillPath(traceRect(-25, -24, 50, 24), frameColor),
    fillPath([-22, -6.5, 9].map((x) => traceRect(x, -20, 13, 16)).join(''), LAMP_COLOR),
    strokePath('M-23-14.5H23M-23-9H23M-15.5-20V-4M0-20V-4M15.5-20V-4', frameColor, 0.6),
    fillPath('M-41-29Q-24-26-15-40H15Q24-26 41-29Q37-21 28-21H-28Q-37-21-41-29Z', roofColor),
    strokePath('M-18-42Q-16-40-12-40H12Q16-40 18-42M-29 0H29', roofColor, 2.4),
    strokePath(
      'M-10-38Q-13-28-21-23M-3.5-38L-7-23M3.5-38L7-23M10-38Q13-28 21-23',
      '#FFFFFF',
      0.6,
      0.16,
    ),
  ]);
}
