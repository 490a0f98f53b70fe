/** How many of `sortedValues` are less than `limit`, in O(log n). */
export function countBelow(
  sortedValues: readonly number[],
  limit: number,
): number {
  let low = 0;
  let high = sortedValues.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((sortedValues[middle] ?? limit) < limit) low = middle + 1;
    else high = middle;
  }
  return low;
}
