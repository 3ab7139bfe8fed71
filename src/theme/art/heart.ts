import { fillPath, transformShapes, type Paint, type Shape } from './shapes';

export const HEART_WIDTH = 20;

/** Centred on the origin. */
export const HEART_PATH =
  'M0 9.2C-2.4 7-10 2.4-10-3.4C-10-6.8-7.5-8.8-4.9-8.8C-2.7-8.8-.9-7.5 0-5.5C.9-7.5 2.7-8.8 4.9-8.8C7.5-8.8 10-6.8 10-3.4C10 2.4 2.4 7 0 9.2Z';

export function drawHeart(x: number, y: number, width: number, fill: Paint): Shape {
  return transformShapes({ x, y, scale: width / HEART_WIDTH }, [fillPath(HEART_PATH, fill)]);
}
