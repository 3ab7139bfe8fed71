import { fillPath, strokePath, type Shape } from '../shapes';

/** Draws a hot-air balloon, 23 units tall, around the origin. */
export function drawBalloon(color: string, stripeColor: string): Shape[] {
  return [
    strokePath('M-2 6L-1.3 9M2 6L1.3 9', '#7A5236', 0.3),
    fillPath('M-1.8 8.8H1.8L1.4 11.4H-1.4Z', '#9A6840'),
    fillPath('M-2.2 6.4C-5 3-8.5 0-8.5-3.8C-8.5-14 8.5-14 8.5-3.8C8.5 0 5 3 2.2 6.4Z', color),
    fillPath('M-1.4 6.4C-7-2-7.4-11 0-11.4C7.4-11 7-2 1.4 6.4Z', stripeColor),
    fillPath('M-.5 6.4C-2.6-2-2.8-10 0-11.4C2.8-10 2.6-2 .5 6.4Z', color),
    fillPath('M1 6.4C6-1 8-8 2-11.3C6-10.5 8.5-8 8.5-3.8C8.5 0 5 3 2.2 6.4Z', '#401820', 0.12),
  ];
}
