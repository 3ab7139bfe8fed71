import { drawGlow } from './art/glow';
import { createVerticalGradient } from './art/gradients';
import { HEART_PATH } from './art/heart';
import { traceDots, traceSparkle } from './art/paths';
import { fillPath, strokePath, transformShapes, type Bounds, type Shape } from './art/shapes';
import { mixColors } from './color';
import type { ThemeColors } from './themes';

export const HEART_BOUNDS: Bounds = { x: -12, y: -12, width: 24, height: 24 };

/** The side of the square, centred on the heart, that shows the liquid. Also the wavelength. */
export const LIQUID_SIZE = 22;

/** Two wavelengths wide, so that a shift by one loops seamlessly. The surface is near y = 1. */
export const WAVE_BOUNDS: Bounds = { x: 0, y: 0, width: 2 * LIQUID_SIZE, height: LIQUID_SIZE };

/** The distance from the top of the liquid's square to the top of the wave, indexed by level. */
export const WAVE_OFFSETS = [22, 14, 11, 8.2, 5.4, 0];

const WAVE_PATH = 'M0 1q5.5 -1.7 11 0t11 0t11 0t11 0V22H0Z';
/** Counter-clockwise, so that the clockwise heart is a hole in it. */
const FRAME_PATH = 'M-12 -12V12H12V-12Z';
const WHITE = '#FFFFFF';

export function drawWave(color: string): Shape[] {
  const airBubbles = [0, LIQUID_SIZE].flatMap((x) => [
    [x + 4, 5] as const,
    [x + 11, 9] as const,
    [x + 17, 4] as const,
  ]);
  return [
    fillPath(WAVE_PATH, createVerticalGradient(0, 12, mixColors(color, WHITE, 0.22), color)),
    fillPath(traceDots(airBubbles, 0.35), WHITE, 0.4),
  ];
}

export function drawHeartOutline(color: string): Shape[] {
  return [strokePath(HEART_PATH, color, 0.4)];
}

/** Covers the liquid with the card's colour, except inside the heart. */
export function drawHeartMask(colors: ThemeColors, isFull: boolean): Shape[] {
  const sparkles =
    traceSparkle(8.6, 6, 1.4) + traceSparkle(-9, 5, 0.9) + traceSparkle(0, -9.6, 1.1);
  return [
    fillPath(FRAME_PATH + HEART_PATH, colors.container),
    drawGlow(0, 0, 12, colors.accent, isFull ? 0.6 : 0.16),
    transformShapes({ scale: 1.06, rotation: 3 }, [
      strokePath(HEART_PATH, colors.accentSecondary, 0.16, 0.8),
    ]),
    ...drawHeartOutline(colors.accent),
    strokePath(
      'M-8 -3.6C-8 -5.5 -6.8 -6.8 -5 -6.9',
      mixColors(colors.accent, WHITE, 0.7),
      0.5,
      0.85,
    ),
    ...(isFull ? [fillPath(sparkles, colors.accentSecondary)] : []),
  ];
}
