import { createGlowGradient } from './gradients';
import { traceCircle } from './paths';
import { fillPath, transformShapes, type Shape } from './shapes';

export function drawGlow(
  x: number,
  y: number,
  radius: number,
  color: string,
  opacity: number,
): Shape {
  return fillPath(traceCircle(x, y, radius), createGlowGradient([x, y], radius, color), opacity);
}

/** Draws a glow a quarter as tall as it is wide: light on the ground, a shadow, or mist. */
export function drawFlatGlow(
  x: number,
  y: number,
  radius: number,
  color: string,
  opacity: number,
): Shape {
  return transformShapes({ x, y, scaleY: 0.25 }, [drawGlow(0, 0, radius, color, opacity)]);
}
