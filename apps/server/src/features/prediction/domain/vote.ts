interface Vote {
  value: number;
  weight: number;
}

/**
 * The weighted median of some votes, or nothing if there are fewer than two.
 * So that no single odd one decides, none weighs more than the runner-up, and
 * zero gets a vote of that weight too.
 */
export function outcomeOf(votes: readonly Vote[]): number | undefined {
  const [, most] = votes.map(({ weight }) => weight).sort((a, b) => b - a);
  if (most === undefined) return undefined;

  const ballot = votes
    .map(({ value, weight }) => ({ value, weight: Math.min(weight, most) }))
    .concat({ value: 0, weight: most })
    .sort((a, b) => a.value - b.value);
  let toHalf = ballot.reduce((sum, { weight }) => sum + weight, 0) / 2;
  return ballot.find(({ weight }) => (toHalf -= weight) <= 0)?.value;
}
