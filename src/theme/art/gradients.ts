import type { Gradient, GradientStop, Point } from './shapes';

/** Spaces `colors` evenly from `start` to `end`. */
export function createLinearGradient(start: Point, end: Point, ...colors: string[]): Gradient {
  const stops = colors.map((color, index): GradientStop => [index / (colors.length - 1), color, 1]);
  return { type: 'linear', start, end, stops };
}

export function createVerticalGradient(
  topY: number,
  bottomY: number,
  ...colors: string[]
): Gradient {
  return createLinearGradient([0, topY], [0, bottomY], ...colors);
}

/** Runs from opaque `color` at `start` to transparent at `end`. */
export function createFadeGradient(start: Point, end: Point, color: string): Gradient {
  return {
    type: 'linear',
    start,
    end,
    stops: [
      [0, color, 1],
      [0.5, color, 0.36],
      [1, color, 0],
    ],
  };
}

/** Approximates a Gaussian blur, since SVG filters are slow or missing on devices. */
export function createGlowGradient(center: Point, radius: number, color: string): Gradient {
  const stops = [1, 0.74, 0.4, 0.16, 0.04, 0].map((opacity, index): GradientStop => [
    index / 5,
    color,
    opacity,
  ]);
  return { type: 'radial', center, radius, stops };
}
