/** The length of the prefix of `sortedItems` that satisfies `predicate`, in O(log n). */
export function countWhile<Item extends object>(
  sortedItems: readonly Item[],
  predicate: (item: Item) => boolean,
): number {
  let low = 0;
  let high = sortedItems.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    const item = sortedItems[middle];
    if (item && predicate(item)) low = middle + 1;
    else high = middle;
  }
  return low;
}
