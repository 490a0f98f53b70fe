import type { Position } from '@jodi/railway/geo';
import { MINUTE, SECOND, type Instant } from '@jodi/railway/time';
import type { Random } from '../random';
import { positionOf } from './rakes';
import type { Working } from './working';

/** A fix, and when the tracker gets it through to the server. */
export interface SentFix extends Position {
  at: Instant;
  sentAt: Instant;
}

export const FIX_EVERY = 10 * SECOND;
/** The standard deviation, northward and eastward alike. */
const NOISE_KM = 0.05;
const KM_PER_DEGREE = { lat: 111.2, lon: 106.1 };

// For each fix: a wild position, the start of a blind spell, the start of one
// without mobile data.
const JUMP_CHANCE = 0.005;
const GAP_CHANCE = 0.002;
const OUTAGE_CHANCE = 0.001;

function blur({ lat, lon }: Position, random: Random): Position {
  const deviation = random.chance(JUMP_CHANCE) ? 1 : NOISE_KM;
  return {
    lat: lat + random.normal(deviation) / KM_PER_DEGREE.lat,
    lon: lon + random.normal(deviation) / KM_PER_DEGREE.lon,
  };
}

/**
 * What a poor tracker in a rake sends from a given time on, in the order in
 * which it arrives. After an outage, the fixes that it held back follow the
 * first live one.
 */
export function* track(
  rake: readonly Working[],
  from: Instant,
  random: Random,
): Generator<SentFix, undefined> {
  const until = (rake.at(-1)?.end ?? from) + 10 * MINUTE;
  const phase = Math.floor(random.between(0, FIX_EVERY) / SECOND) * SECOND;
  const held: Omit<SentFix, 'sentAt'>[] = [];
  let blindUntil = -Infinity;
  let offlineUntil = -Infinity;

  for (
    let at = from - (from % FIX_EVERY) + phase;
    at <= until;
    at += FIX_EVERY
  ) {
    const position = positionOf(rake, at);
    if (position && at >= blindUntil) {
      const fix = { ...blur(position, random), at };
      if (at < offlineUntil) held.push(fix);
      else yield { ...fix, sentAt: at };

      if (random.chance(GAP_CHANCE)) {
        blindUntil = at + random.between(30 * SECOND, 2 * MINUTE);
      }
      if (random.chance(OUTAGE_CHANCE)) {
        offlineUntil = at + random.between(MINUTE, 5 * MINUTE);
      }
    }
    if (at >= offlineUntil) {
      for (const fix of held.splice(0)) yield { ...fix, sentAt: at };
    }
  }
}
