import { getRandomValues } from 'expo-crypto';
import type { RandomSource } from '../services/RandomSource';

export const random: RandomSource = {
  // Unlike expo-crypto's `getRandomBytes`, this never uses `Math.random`, even under a debugger.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};
