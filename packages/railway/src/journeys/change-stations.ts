import type { Leg } from './fewest-trains';
import type { Hop } from './hops';
import type { Journey } from './journey';

/** The rides on a chain of trains, each change made at its best station. */
export function ridesOn(leg: Leg): Journey['rides'] {
  const { first, last, onward } = leg;
  const { run, fromCall: board } = first;
  if (!onward) return [{ run, board, alight: last.toCall }];

  const { off, on } = roomiestChange(leg, onward);
  return [
    { run, board, alight: off.toCall },
    ...ridesOn({ ...onward, first: on }),
  ];
}

/**
 * Where two trains leave the most time to change. That is the safest place, and
 * never one past the junction: riding on and doubling back only uses time up.
 */
function roomiestChange(leg: Leg, onward: Leg): { off: Hop; on: Hop } {
  let best = { off: leg.last, on: onward.first };
  for (let off: Hop | undefined = leg.first; off; off = off.next) {
    const toBeat = off.arrival + best.on.departure - best.off.arrival;
    let on: Hop | undefined = onward.last;
    while (on && on.departure > toBeat && on.from !== off.to) on = on.previous;
    if (on && on.departure > toBeat) best = { off, on };
  }
  return best;
}
