import { TERMINAL_CODES } from '@jodi/railway/network';
import { MINUTE, type Instant } from '@jodi/railway/time';
import type { Express, Fate } from './expresses';

const UNEVENTFUL = {
  delay: 0,
  isCancelled: false,
  changesPlatform: false,
  fallsSilent: false,
};

// A quiet terminal's last trains are held up until just before the start.
const JUST_BEFORE = [
  { time: 'departure', ago: 4 * MINUTE, fallsSilent: false },
  { time: 'arrival', ago: 2 * MINUTE, fallsSilent: false },
  { time: 'arrival', ago: 20 * MINUTE, fallsSilent: true },
] as const;

const JUST_AFTER: Partial<Fate>[] = [
  {},
  { delay: 25 * MINUTE, changesPlatform: true },
  { isCancelled: true },
];

function stageTerminal(expresses: Express[], start: Instant): Express[] {
  const free = new Set(expresses.toSorted((a, b) => a.due - b.due));
  const cast = (express: Express, fate: Partial<Fate>): Express => {
    free.delete(express);
    return { ...express, ...UNEVENTFUL, ...fate, announcedBy: start };
  };

  const before = JUST_BEFORE.flatMap(({ time, ago, fallsSilent }) => {
    const at = start - ago;
    const last = [...free].findLast((each) => (each[time] ?? Infinity) <= at);
    const scheduled = last?.[time];
    return scheduled ? cast(last, { delay: at - scheduled, fallsSilent }) : [];
  });
  const after = JUST_AFTER.flatMap((fate) => {
    const next = [...free].find(
      ({ due, departure }) => departure && due > start + 15 * MINUTE,
    );
    return next ? cast(next, fate) : [];
  });
  return [...before, ...after];
}

/**
 * New fates for a few trains around the start, so that every terminal shows
 * every status at once, whatever the hour.
 */
export function stageOpening(expresses: Express[], start: Instant): Express[] {
  return TERMINAL_CODES.flatMap((code) =>
    stageTerminal(
      expresses.filter(({ terminalCode }) => terminalCode === code),
      start,
    ),
  );
}
