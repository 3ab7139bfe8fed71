import { BOUQUET_BOUNDS, listHeadPositions, MAX_BOUQUET_FLOWER_COUNT } from './bouquetLayout';

describe.each([0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 500])('%i flowers', (flowerCount) => {
  const positions = listHeadPositions(flowerCount);

  it('has one position for each flower, up to the maximum', () => {
    expect(positions).toHaveLength(Math.min(flowerCount, MAX_BOUQUET_FLOWER_COUNT));
  });

  it('keeps every head within the bounds', () => {
    const clippedHeads = positions.filter(
      ({ x, y, size }) => Math.min(x, y, BOUQUET_BOUNDS.width - x) < size / 2,
    );

    expect(clippedHeads).toEqual([]);
  });

  it('leaves the centre of every head uncovered', () => {
    const coveredHeads = positions.filter((head) =>
      positions.some(
        (other) =>
          other !== head && Math.hypot(other.x - head.x, other.y - head.y) < other.size / 2,
      ),
    );

    expect(coveredHeads).toEqual([]);
  });
});
