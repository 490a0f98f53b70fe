import { countBelow } from '@jodi/railway/binary-search';
import type { Box, Spot } from './plane';

/** Returns a range query: the `points` that lie inside a box. */
export function createPointIndex<Point extends Spot>(
  points: readonly Point[],
): (box: Box) => Point[] {
  const sortedPoints = [...points].sort((a, b) => a.y - b.y);
  const sortedYs = sortedPoints.map(({ y }) => y);

  return ({ x, y, width, height }) => {
    const start = countBelow(sortedYs, y - height / 2);
    const end = countBelow(sortedYs, y + height / 2);
    return sortedPoints
      .slice(start, end)
      .filter((point) => Math.abs(point.x - x) <= width / 2);
  };
}
