import type { Box, Spot } from './plane';

/** Binary search. `sortedPoints` must be in ascending order of `y`. */
function countPointsAbove(sortedPoints: readonly Spot[], y: number): number {
  let low = 0;
  let high = sortedPoints.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((sortedPoints[middle]?.y ?? Infinity) < y) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Returns a range query: the `points` that lie inside a box. */
export function createPointIndex<Point extends Spot>(
  points: readonly Point[],
): (box: Box) => Point[] {
  const sortedPoints = [...points].sort((a, b) => a.y - b.y);

  return ({ x, y, width, height }) =>
    sortedPoints
      .slice(
        countPointsAbove(sortedPoints, y - height / 2),
        countPointsAbove(sortedPoints, y + height / 2),
      )
      .filter((point) => Math.abs(point.x - x) <= width / 2);
}
