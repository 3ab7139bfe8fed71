import { limitPhotoSize } from './photoSize';

it.each([
  ['a 48-megapixel landscape photo', [8000, 6000], [1600, 1200]],
  ['a portrait photo', [3024, 4032], [1200, 1600]],
  ['a photo within the limit', [640, 480], [640, 480]],
  ['an extreme panorama', [20_000, 4], [1600, 1]],
])('limits the size of %s', (_, [width, height], [expectedWidth, expectedHeight]) => {
  const size = limitPhotoSize({ width, height });

  expect(size).toEqual({ width: expectedWidth, height: expectedHeight });
});
