import { network } from '@jodi/railway/bundled/network';
import type { StationPair } from '@jodi/railway/network';

/** What the two pickers hold, which may not yet be a trip. */
export type Draft = Partial<StationPair>;

/**
 * The link's stations, with the last trip's for any that it leaves out. A code
 * that names no station leaves its picker empty.
 */
export function draftFrom(linked: Draft, last: Draft): Draft {
  const fromId =
    linked.fromId ?? (last.fromId === linked.toId ? '' : last.fromId);
  const toId = linked.toId ?? (last.toId === linked.fromId ? '' : last.toId);
  return {
    fromId: network.station(fromId ?? '')?.id,
    toId: network.station(toId ?? '')?.id,
  };
}

/** The trip in a draft, once it has two different stations. */
export function pairIn({ fromId, toId }: Draft): StationPair | undefined {
  return fromId && toId && fromId !== toId ? { fromId, toId } : undefined;
}
