import type { Theme } from '../themeTypes';
import { drawHeart } from './heart';
import { PARTICLE_STYLES, type ParticleStyle } from './particleStyles';
import { listSteps } from './paths';
import { createSeededRandom } from './random';
import { RING_RADIUS } from './ring';
import { RING_CENTER, SCENE_WIDTH } from './sceneLayout';
import type { Sprite } from './sprites';

const DEFAULT_Y_RANGE = [116, 332] as const;
/** The minimum distance from a sprite's centre to the ring and to the scene's edge. */
const MARGIN = 17;
/** Two steps make the golden ratio, so that the sprites of one side never form a column. */
const HORIZONTAL_STEP = 0.809;

const HEART_STYLE: ParticleStyle = {
  count: 10,
  sizeRange: [12, 27],
  yRange: [150, 336],
  motion: { durationMs: 8000, travelY: -170, swayX: 7, swayDegrees: 14, endScale: 0.5 },
  drawParticle: (color) => [drawHeart(0, 0, 20, color)],
};

const CELEBRATION_STYLE: ParticleStyle = {
  ...PARTICLE_STYLES.confetti,
  count: 22,
  sizeRange: [11, 18],
  motion: { durationMs: 5200, travelY: 280, swayX: 16, spinDegrees: 720 },
};

/** Distributes sprites from top to bottom, alternately left and right of the ring. */
function scatterSprites(
  { count, sizeRange, yRange, motion, drawParticle }: ParticleStyle,
  theme: Theme,
): Sprite[] {
  const getRandom = createSeededRandom(theme.id + motion.durationMs);
  const { accent, accentSecondary } = theme.colors;
  const [topY, bottomY] = yRange ?? DEFAULT_Y_RANGE;
  return listSteps(topY, bottomY, count).map((y, index) => {
    // The sprite stays outside the ring for the visible two thirds of its travel.
    const nearestOffsetY = Math.max(
      0,
      Math.abs(y - RING_CENTER.y) - Math.abs(motion.travelY ?? 0) / 3,
    );
    const ringHalfWidth = Math.sqrt((RING_RADIUS + MARGIN) ** 2 - nearestOffsetY ** 2);
    const horizontalFraction = ((index + theme.id) * HORIZONTAL_STEP) % 1;
    const edgeDistance = MARGIN + (RING_CENTER.x - ringHalfWidth - MARGIN) * horizontalFraction;
    return {
      shapes: drawParticle(index % 3 === 0 ? accentSecondary : accent, theme),
      x: index % 2 === 0 ? edgeDistance : SCENE_WIDTH - edgeDistance,
      y,
      size: getRandom(...sizeRange),
      motion: { ...motion, durationMs: Math.round(motion.durationMs * getRandom(0.8, 1.25)) },
      phase: getRandom(0, 1),
    };
  });
}

export function listParticles(theme: Theme): Sprite[] {
  return scatterSprites(PARTICLE_STYLES[theme.particleId], theme);
}

export function listFloatingHearts(theme: Theme): Sprite[] {
  return scatterSprites(HEART_STYLE, theme);
}

export function listCelebrationConfetti(theme: Theme): Sprite[] {
  return scatterSprites(CELEBRATION_STYLE, theme);
}
