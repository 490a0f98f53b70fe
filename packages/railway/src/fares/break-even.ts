/** The fewest single trips that cost at least as much as a monthly pass. */
export function tripsToBreakEven(
  monthlyPrice: number,
  singleFare: number,
): number {
  return Math.ceil(monthlyPrice / singleFare);
}
