import { getPolarPoint } from '../art/paths';
import type { Bounds, Point } from '../art/shapes';

export const BOUQUET_BOUNDS: Bounds = { x: 0, y: 0, width: 200, height: 200 };
export const VASE_NECK: Point = [100, 136];

/** The distance between neighbouring heads, as a fraction of their size. */
const HEAD_SPACING = 0.88;

interface Arrangement {
  headSize: number;
  /** From the front row to the back row: the head count and the distance from the neck. */
  rows: readonly (readonly [headCount: number, radius: number])[];
}

/** Indexed by the number of flowers. */
// prettier-ignore
const ARRANGEMENTS: readonly Arrangement[] = [
  { headSize: 0, rows: [] },
  { headSize: 78, rows: [[1, 82]] },
  { headSize: 70, rows: [[2, 84]] },
  { headSize: 64, rows: [[1, 52], [2, 98]] },
  { headSize: 60, rows: [[1, 52], [3, 98]] },
  { headSize: 58, rows: [[2, 58], [3, 102]] },
  { headSize: 55, rows: [[2, 58], [4, 102]] },
  { headSize: 53, rows: [[3, 62], [4, 104]] },
  { headSize: 50, rows: [[1, 36], [3, 72], [4, 109]] },
  { headSize: 49, rows: [[2, 42], [3, 75], [4, 110]] },
  { headSize: 48, rows: [[2, 42], [4, 77], [4, 111]] },
  { headSize: 46, rows: [[2, 42], [4, 77], [5, 110]] },
  { headSize: 46, rows: [[3, 45], [4, 78], [5, 110]] },
];

export const MAX_BOUQUET_FLOWER_COUNT = ARRANGEMENTS.length - 1;

export interface HeadPosition {
  x: number;
  y: number;
  size: number;
  degrees: number;
}

/** Lists at most `MAX_BOUQUET_FLOWER_COUNT` positions, from the front to the back. */
export function listHeadPositions(flowerCount: number): HeadPosition[] {
  const arrangement = ARRANGEMENTS[Math.min(flowerCount, MAX_BOUQUET_FLOWER_COUNT)];
  if (!arrangement) return [];
  const size = arrangement.headSize;
  return arrangement.rows.flatMap(([headCount, radius]) => {
    const stepDegrees = (size * HEAD_SPACING * 180) / (radius * Math.PI);
    return Array.from({ length: headCount }, (_, index) => {
      const degrees = (index - (headCount - 1) / 2) * stepDegrees;
      const [x, y] = getPolarPoint(radius, degrees, VASE_NECK);
      return { x, y, size, degrees };
    });
  });
}
