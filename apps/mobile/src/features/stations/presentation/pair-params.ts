import type { StationPair } from '@jodi/railway/network';

/** A pair of stations as links spell it. */
export function pairParams({
  fromId = '',
  toId = '',
}: Partial<StationPair>): Record<'from' | 'to', string> {
  return { from: fromId, to: toId };
}
