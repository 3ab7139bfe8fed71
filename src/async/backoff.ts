import { MINUTE_MS, SECOND_MS } from '../domain/durations';
import type { RandomSource } from '../services/RandomSource';

const FIRST_RETRY_DELAY_MS = SECOND_MS;
export const MAX_RETRY_DELAY_MS = MINUTE_MS;

/** Doubles with each consecutive failure up to the cap. Jitter shortens it by up to a half. */
export function getRetryDelayMs(failureCount: number, random: RandomSource): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  const [randomByte = 0] = random.getRandomBytes(1);
  return Math.round(delayMs * (1 - randomByte / 255 / 2));
}
