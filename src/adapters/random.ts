import { getRandomValues } from 'expo-crypto';
import type { RandomSource } from '../services/RandomSource';

export const random: RandomSource = {
  // expo-crypto's own `getRandomBytes` can fall back to `Math.random` in development.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};
