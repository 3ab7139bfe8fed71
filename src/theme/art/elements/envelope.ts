import { drawHeart } from '../heart';
import { traceRect } from '../paths';
import { fillPath, strokePath, type Shape } from '../shapes';

/** Draws a sealed envelope, 20 units wide, around the origin. */
export function drawEnvelope(sealColor: string): Shape[] {
  return [
    fillPath(traceRect(-10, -7, 20, 14), '#FFFDF7'),
    strokePath('M-10-7H10V7H-10V-7L0 1.5L10-7', '#C4A583', 0.8),
    drawHeart(0, 1.5, 6, sealColor),
  ];
}
