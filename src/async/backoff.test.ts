import { getRetryDelayMs } from './backoff';

function createConstantRandom(byte: number) {
  return { getRandomBytes: () => Uint8Array.of(byte) };
}

it('doubles with each failure up to one minute', () => {
  const delays = [1, 2, 3, 7, 2000].map((count) => getRetryDelayMs(count, createConstantRandom(0)));

  expect(delays).toEqual([1000, 2000, 4000, 60_000, 60_000]);
});

it('halves the delay at the largest jitter', () => {
  expect(getRetryDelayMs(3, createConstantRandom(255))).toBe(2000);
});
