import type { ParticleId, Theme } from '../themeTypes';
import { drawBalloon } from './elements/balloon';
import { drawEnvelope } from './elements/envelope';
import { drawGlow } from './glow';
import { createFadeGradient, createVerticalGradient } from './gradients';
import { traceCircle, traceSparkle, traceSpokes } from './paths';
import { fillPath, strokePath, type Shape } from './shapes';
import type { SpriteMotion } from './sprites';

export interface ParticleStyle {
  count: number;
  sizeRange: [min: number, max: number];
  /** Narrows the default range, to keep clear of a scene's moon and decoration. */
  yRange?: [top: number, bottom: number];
  motion: SpriteMotion;
  /** `color` alternates between the theme's two accents. */
  drawParticle: (color: string, theme: Theme) => Shape[];
}

export const PARTICLE_STYLES: Record<ParticleId, ParticleStyle> = {
  balloons: {
    count: 4,
    sizeRange: [16, 28],
    yRange: [196, 280],
    motion: { durationMs: 34_000, travelY: -90, swayX: 5, swayDegrees: 3 },
    drawParticle: (color) => drawBalloon(color, '#FFF6E8'),
  },
  birds: {
    count: 5,
    sizeRange: [13, 22],
    yRange: [186, 284],
    motion: { durationMs: 20_000, travelX: 60, travelY: -26, swayDegrees: 12 },
    drawParticle: (_, { colors }) => [
      fillPath('M-11-2Q-4-7 0 0Q4-7 11-3Q4-3.5 0 3Q-4-3.5-11-2Z', colors.mutedForeground, 0.65),
    ],
  },
  bubbles: {
    count: 12,
    sizeRange: [7, 19],
    motion: { durationMs: 13_000, travelY: -150, swayX: 6, endScale: 0.6 },
    drawParticle: () => [
      fillPath(traceCircle(0, 0, 10), '#FFFFFF', 0.14),
      strokePath(traceCircle(0, 0, 10), '#FFFFFF', 1.2, 0.55),
      strokePath('M-6-2Q-5.5-5.5-2-6', '#FFFFFF', 1.8, 0.9),
    ],
  },
  butterflies: {
    count: 6,
    sizeRange: [14, 22],
    motion: { durationMs: 15_000, travelY: -70, swayX: 14, swayDegrees: 32 },
    drawParticle: (color, { colors }) => [
      fillPath('M0 0C3-11 13-11 10-3Q8 1 0 0C-3-11-13-11-10-3Q-8 1 0 0Z', color, 0.8),
      fillPath('M0 0C10 0 9 9 4 8Q1 7 0 0C-10 0-9 9-4 8Q-1 7 0 0Z', color, 0.5),
      strokePath('M0 5V-3L-2-8M0-3L2-8', colors.mutedForeground, 0.9),
    ],
  },
  confetti: {
    count: 14,
    sizeRange: [8, 14],
    motion: { durationMs: 12_000, travelY: 150, swayX: 8, spinDegrees: 420 },
    drawParticle: (color) => [fillPath('M-8-5Q0-1 8-5L9 2Q0 7-9 2Z', color, 0.75)],
  },
  embers: {
    count: 14,
    sizeRange: [8, 17],
    motion: { durationMs: 9000, travelY: -150, swayX: 9, endScale: 0.4 },
    drawParticle: (color) => [
      drawGlow(0, 0, 12, color, 0.5),
      strokePath('M-.5 1.5L.5-1.5', color, 3),
    ],
  },
  envelopes: {
    count: 6,
    sizeRange: [17, 27],
    yRange: [196, 316],
    motion: { durationMs: 19_000, travelY: -100, swayX: 10, swayDegrees: 24 },
    drawParticle: (_, { colors }) => drawEnvelope(colors.accent),
  },
  fireflies: {
    count: 16,
    sizeRange: [14, 28],
    motion: { durationMs: 7000, travelY: -28, swayX: 10, endScale: 0.4 },
    drawParticle: () => [
      drawGlow(0, 0, 12, '#E4F26A', 0.65),
      fillPath(traceCircle(0, 0, 1.6), '#FBFFD0'),
    ],
  },
  lanterns: {
    count: 8,
    sizeRange: [18, 40],
    yRange: [190, 340],
    motion: { durationMs: 26_000, travelY: -130, swayX: 5, swayDegrees: 5 },
    drawParticle: () => [
      drawGlow(0, 0, 12, '#FF9A45', 0.6),
      fillPath(
        'M-4.5-3Q-4.5-6.5 0-6.5T4.5-3L3 5Q0 6.4-3 5Z',
        createVerticalGradient(-6, 5, '#F0703C', '#FFDF94'),
      ),
      strokePath('M-2 4.8H2', '#FFF8DC', 1.2),
    ],
  },
  leaves: {
    count: 10,
    sizeRange: [11, 18],
    motion: { durationMs: 15_000, travelY: 160, swayX: 14, spinDegrees: 260 },
    drawParticle: (color) => [
      fillPath('M0-11C7-5 7 4 0 8C-7 4-7-5 0-11Z', color, 0.62),
      strokePath('M0-5V11M0 3L3 0M0 0L-3-3', color, 0.9, 0.8),
    ],
  },
  petals: {
    count: 14,
    sizeRange: [8, 15],
    motion: { durationMs: 15_000, travelX: -24, travelY: 150, swayX: 12, spinDegrees: 300 },
    drawParticle: (_, { decorationId }) => [
      fillPath(
        'M0 10C-9 3-7-8-2-10L0-7L2-10C7-8 9 3 0 10Z',
        decorationId === 'sunflowers' ? '#F0AE1C' : '#F58BA8',
        0.75,
      ),
    ],
  },
  rain: {
    count: 18,
    sizeRange: [20, 36],
    motion: { durationMs: 2600, travelX: -18, travelY: 190 },
    drawParticle: () => [
      strokePath('M1-11L-1 11', createFadeGradient([0, 11], [0, -11], '#BFE2FA'), 0.9, 0.7),
    ],
  },
  snow: {
    count: 18,
    sizeRange: [6, 15],
    motion: { durationMs: 17_000, travelY: 160, swayX: 9, spinDegrees: 140 },
    drawParticle: () => [
      drawGlow(0, 0, 12, '#FFFFFF', 0.6),
      strokePath(traceSpokes([0, 0], 0, 8, 6), '#FFFFFF', 2),
    ],
  },
  sparks: {
    count: 12,
    sizeRange: [9, 19],
    motion: { durationMs: 4200, travelY: 16, endScale: 0.2 },
    drawParticle: (color) => [
      drawGlow(0, 0, 8, color, 0.7),
      strokePath(traceSpokes([0, 0], 5, 10, 8), color, 1.1),
    ],
  },
  stars: {
    count: 7,
    sizeRange: [8, 17],
    yRange: [182, 296],
    motion: { durationMs: 6000, endScale: 0.4 },
    drawParticle: (_, { colors }) => [
      drawGlow(0, 0, 12, colors.accentSecondary, 0.3),
      fillPath(traceSparkle(0, 0, 8), colors.accentSecondary),
    ],
  },
};
