import { scaleBrightness } from '../brightness';
import type { Theme } from '../themeTypes';
import { drawGlow } from './glow';
import { HEART_PATH } from './heart';
import {
  getPolarPoint,
  listAngles,
  listSteps,
  traceCircle,
  traceDots,
  tracePolyline,
} from './paths';
import {
  fillPath,
  strokePath,
  transformShapes,
  type Bounds,
  type Gradient,
  type GradientStop,
  type Shape,
} from './shapes';

export const RING_RADIUS = 116;
const HALO_RADIUS = 150;

/** Contains the ring and its glow. */
export const RING_BOUNDS: Bounds = {
  x: -HALO_RADIUS,
  y: -HALO_RADIUS,
  width: HALO_RADIUS * 2,
  height: HALO_RADIUS * 2,
};

/** A whole number, so that each strand meets its own start when the ring is full. */
const WAVE_COUNT = 3;
/** The first strand is nearly circular, so that the ring does not look like a polygon. */
const FIRST_STRAND_AMPLITUDE = 1.6;
const SECOND_STRAND_AMPLITUDE = -5;
const DEGREES_PER_SEGMENT = 2;
const GLOW_STROKE_WIDTHS = [30, 25, 20, 16, 12];
/** From the halo's inner edge to its outer edge. */
const HALO_OPACITIES = [0, 0.06, 0.24, 0.62, 1, 0.62, 0.24, 0.06, 0];

function traceStrand(endAngle: number, amplitude: number): string {
  const angles = listSteps(0, endAngle, Math.ceil(endAngle / DEGREES_PER_SEGMENT) + 2);
  return tracePolyline(
    angles.map((angle) => {
      const offset = amplitude * Math.cos((angle * WAVE_COUNT * Math.PI) / 180);
      return getPolarPoint(RING_RADIUS + offset, angle);
    }),
  );
}

function drawHalo(color: string, haloOpacity: number): Shape {
  const innerOffset = (2 * RING_RADIUS - HALO_RADIUS) / HALO_RADIUS;
  const offsetStep = (1 - innerOffset) / (HALO_OPACITIES.length - 1);
  const stops = HALO_OPACITIES.map((opacity, index): GradientStop => [
    innerOffset + index * offsetStep,
    color,
    opacity,
  ]);
  const gradient: Gradient = { type: 'radial', center: [0, 0], radius: HALO_RADIUS, stops };
  return fillPath(traceCircle(0, 0, HALO_RADIUS), gradient, haloOpacity);
}

type RingTheme = Pick<Theme, 'colors' | 'mode'>;

function getRingColors({ colors, mode }: RingTheme) {
  if (mode === 'dark') return { strandColor: colors.accent, glowColor: colors.accent };
  // A light theme's accent is dark enough for text, which is too dull for a strand of light.
  return { strandColor: scaleBrightness(colors.accent, 1.32), glowColor: '#FFFFFF' };
}

/** Draws the part of the ring that does not depend on its progress. */
export function drawRingTrack(theme: RingTheme): Shape[] {
  const { strandColor, glowColor } = getRingColors(theme);
  const monthMarks = listAngles(12).map((angle) => getPolarPoint(RING_RADIUS, angle));
  return [
    drawHalo(glowColor, theme.mode === 'dark' ? 0.19 : 0.3),
    strokePath(traceCircle(0, 0, RING_RADIUS), strandColor, 1.2, 0.36),
    fillPath(traceDots(monthMarks, 1.8), strandColor, 0.7),
  ];
}

export function drawRingStrands(theme: RingTheme, progress: number): Shape[] {
  const isDark = theme.mode === 'dark';
  const { strandColor, glowColor } = getRingColors(theme);
  const endAngle = Math.min(1, Math.max(0, progress)) * 360;
  const [x, y] = getPolarPoint(RING_RADIUS, endAngle);
  const centerLine = traceStrand(endAngle, 0);
  return [
    ...GLOW_STROKE_WIDTHS.map((width) =>
      strokePath(centerLine, glowColor, width, isDark ? 0.035 : 0.11),
    ),
    strokePath(traceStrand(endAngle, SECOND_STRAND_AMPLITUDE), theme.colors.accentSecondary, 2.6),
    strokePath(traceStrand(endAngle, FIRST_STRAND_AMPLITUDE), strandColor, 4),
    transformShapes({ x, y }, [
      drawGlow(0, 0, 32, glowColor, 0.8),
      { path: HEART_PATH, fill: '#FFFFFF', stroke: strandColor, strokeWidth: isDark ? 1 : 2 },
    ]),
  ];
}

/** Draws the ring around the origin. `progress`, from 0 to 1, runs clockwise from the top. */
export function drawRing(theme: RingTheme, progress: number): Shape[] {
  return [...drawRingTrack(theme), ...drawRingStrands(theme, progress)];
}
