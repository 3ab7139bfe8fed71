import { DEFAULT_THEME } from '../themes';
import { drawRing, RING_RADIUS } from './ring';
import { isGroup } from './shapes';

it.each([
  [0, 0, -RING_RADIUS],
  [0.25, RING_RADIUS, 0],
  [0.5, 0, RING_RADIUS],
  [1, 0, -RING_RADIUS],
])('at progress %d draws the heart at (%d, %d)', (progress, x, y) => {
  const heart = drawRing(DEFAULT_THEME, progress).find(isGroup);

  expect(heart?.matrix.slice(4)).toEqual([expect.closeTo(x), expect.closeTo(y)]);
});

it.each([
  [-0.5, 0],
  [1.5, 1],
])('clamps progress %d to %d', (progress, clampedProgress) => {
  expect(drawRing(DEFAULT_THEME, progress)).toEqual(drawRing(DEFAULT_THEME, clampedProgress));
});
