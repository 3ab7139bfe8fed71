import { createSeededRandom } from './art/random';

const HEART_COUNT = 44;

export interface FallingHeartLayout {
  /** A fraction of the screen's width. */
  x: number;
  size: number;
  swayX: number;
  /** The range of the rain's progress, from 0 to 1, in which this heart crosses the screen. */
  startProgress: number;
  endProgress: number;
}

/** Larger hearts fall faster, which makes them appear nearer. */
export function listFallingHearts(): FallingHeartLayout[] {
  const getRandom = createSeededRandom(HEART_COUNT);
  return Array.from({ length: HEART_COUNT }, (_, index) => {
    const proximity = getRandom(0, 1) ** 2;
    const duration = 0.7 - 0.25 * proximity;
    const startProgress = getRandom(0, 1 - duration);
    return {
      x: index / HEART_COUNT,
      size: 20 + 42 * proximity,
      swayX: getRandom(-22, 22),
      startProgress,
      endProgress: startProgress + duration,
    };
  });
}
