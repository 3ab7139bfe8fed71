import type { Bounds, Point } from './shapes';

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;
/** Spreads small seeds over the generator's range. */
const SEED_MULTIPLIER = 2_654_435_761;

/** Returns a number from `min` to `max`. */
export type GetRandom = (min: number, max: number) => number;

/** A Lehmer generator. Art is seeded, so every device and every export draws the same picture. */
export function createSeededRandom(seed: number): GetRandom {
  let state = ((Math.abs(Math.round(seed)) + 1) * SEED_MULTIPLIER) % MODULUS;
  return (min, max) => {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  };
}

/** Returns one point in each of `count` columns of `bounds`, so that the points do not cluster. */
export function scatterPoints({ x, y, width, height }: Bounds, count: number): Point[] {
  const getRandom = createSeededRandom(x + y + count);
  return Array.from({ length: count }, (_, index) => [
    x + (getRandom(index, index + 1) / count) * width,
    getRandom(y, y + height),
  ]);
}
