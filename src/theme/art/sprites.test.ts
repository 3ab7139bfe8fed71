import { fillPath } from './shapes';
import { drawSprites, getSpritePose, STATIC_PROGRESS, type Sprite } from './sprites';

const sprite: Sprite = {
  shapes: [fillPath('M0 0H1V1Z', '#FFFFFF')],
  x: 40,
  y: 200,
  size: 12,
  phase: 0.25,
  motion: { durationMs: 8000, travelY: -100 },
};

it.each([0, 1])(
  'is transparent at progress %d, which hides the restart of its cycle',
  (progress) => {
    expect(getSpritePose(sprite, progress).opacity).toBeCloseTo(0);
  },
);

it('is opaque and at its own position in the static pose', () => {
  expect(getSpritePose(sprite, STATIC_PROGRESS)).toMatchObject({
    opacity: 1,
    offsetY: expect.closeTo(0),
  });
});

it('moves between frames', () => {
  expect(drawSprites([sprite], 1000)).not.toEqual(drawSprites([sprite], 0));
});

it('repeats after durationMs', () => {
  expect(drawSprites([sprite], 9000)).toEqual(drawSprites([sprite], 1000));
});
