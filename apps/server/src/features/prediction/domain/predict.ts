import { DAY, HOUR, MINUTE, type Instant } from '@jodi/railway/time';
import {
  listPassages,
  type Day,
  type Passage,
  type Stretch,
  type StretchTiming,
} from './history';
import { outcomeOf } from './vote';

/** By this age a report has reached every process, so they all agree. */
export const COUNTS_AFTER = 2 * MINUTE;
export const COUNTS_FOR = 28 * DAY;

// With this many, older days are left out, so a lasting change soon shows.
const ENOUGH_PASSAGES = 100;
// A train with other padding says nothing about this one.
const MOST_ALLOWANCE_GAP = 3 * MINUTE;

// docs/prediction.md says how these were chosen.
const DELAY_FALLOFF = 4;
const ALLOWANCE_FALLOFF = 2;
const JUST_AHEAD = { within: HOUR, weight: 5 };

/** On this scale, 1 minute late is about as far from 0 as 24 is from 10. */
const lateness = ({ delay }: StretchTiming): number =>
  Math.asinh(delay / MINUTE);

const allowanceGap = (a: StretchTiming, b: StretchTiming): number =>
  Math.abs(a.allowed - b.allowed);

function counts(passage: Passage, stretch: Stretch, now: Instant): boolean {
  const age = now - passage.endedAt;
  return (
    age > COUNTS_AFTER &&
    age <= COUNTS_FOR &&
    allowanceGap(passage, stretch) <= MOST_ALLOWANCE_GAP
  );
}

function weightOf(passage: Passage, stretch: Stretch, now: Instant): number {
  const unlikeness =
    DELAY_FALLOFF * Math.abs(lateness(passage) - lateness(stretch)) +
    ALLOWANCE_FALLOFF * (allowanceGap(passage, stretch) / MINUTE);
  const isJustAhead = now - passage.endedAt < JUST_AHEAD.within;
  return Math.exp(-unlikeness) * (isJustAhead ? JUST_AHEAD.weight : 1);
}

/** What a late train made up does not show that a punctual one will be early. */
function lossLike({ delay, lost }: Passage, stretch: Stretch): number {
  const earliest = Math.min(0, delay + lost, stretch.delay);
  return Math.max(lost, earliest - stretch.delay);
}

/**
 * How late a train will be at the end of a stretch, going by what earlier
 * trains lost or made up on it. Gives nothing where history is too thin.
 *
 * @param history The newest day first. What it holds after `now` is ignored.
 */
export function predictDelay(
  history: readonly Day[],
  stretch: Stretch,
  now: Instant,
): number | undefined {
  const passages: Passage[] = [];
  for (const day of history) {
    if (passages.length >= ENOUGH_PASSAGES) break;
    for (const passage of listPassages(day, stretch)) {
      if (counts(passage, stretch, now)) passages.push(passage);
    }
  }

  const lost = outcomeOf(
    passages.map((passage) => ({
      value: lossLike(passage, stretch),
      weight: weightOf(passage, stretch, now),
    })),
  );
  return lost === undefined ? undefined : stretch.delay + lost;
}
