import type { Leg } from './fewest-trains';
import type { Hop } from './hops';
import type { Journey } from './journey';

/** The rides on a chain of trains, each change made at its best station. */
export function ridesOn({ first, last, onward }: Leg): Journey['rides'] {
  const { run, fromCall: board } = first;
  if (!onward) return [{ run, board, alight: last.toCall }];

  const { off, on } = roomiestChange(first, last, onward);
  return [
    { run, board, alight: off.toCall },
    ...ridesOn({ ...onward, first: on }),
  ];
}

/**
 * Where two trains leave the most time to change. That is the safest place, and
 * never one past the junction: riding on and doubling back only uses time up.
 */
function roomiestChange(
  first: Hop,
  last: Hop,
  onward: Leg,
): { off: Hop; on: Hop } {
  let best = { off: last, on: onward.first };
  for (let off: Hop | undefined = first; off; off = off.next) {
    if (off.arrival > onward.last.departure) break;
    const on = hopLeaving(off.to, onward);
    if (on && on.boardBy - off.arrival > best.on.boardBy - best.off.arrival) {
      best = { off, on };
    }
  }
  return best;
}

function hopLeaving(station: number, { first, last }: Leg): Hop | undefined {
  let hop: Hop | undefined = first;
  while (hop && hop.from !== station) hop = hop === last ? undefined : hop.next;
  return hop;
}
