import { v4 as createUuid } from 'uuid';
import type { RandomSource } from '../services/RandomSource';

export function createId(random: RandomSource): string {
  return createUuid({ random: random.getRandomBytes(16) });
}
