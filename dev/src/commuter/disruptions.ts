import { network } from '@jodi/railway/bundled/network';
import {
  originOf,
  scheduledRunsOn,
  serviceDatesIn,
  type Run,
} from '@jodi/railway/runs';
import { DAY, MINUTE, type Instant } from '@jodi/railway/time';
import type { Disruption } from '@jodi/server';

const NOTICE = 15 * MINUTE;

const CHANGES: Disruption['change'][] = [
  { kind: 'late-start', delayMin: 20 },
  { kind: 'cancelled' },
  { kind: 'ends-at', stationId: 'BMT' },
];

/** The ride that the README has a newcomer try. */
function runsFromHitechCityToSecunderabad({ calls }: Run): boolean {
  return /HTCY .*BMT .*SC\b/.test(
    calls.map((call) => call.stationId).join(' '),
  );
}

/** One disruption of each kind, among the next trains to start. */
export function disruptionsAfter(now: Instant): Disruption[] {
  const startOf = (run: Run): Instant => originOf(run).scheduledDeparture;
  return serviceDatesIn({ start: now, end: now + DAY })
    .flatMap((date) => scheduledRunsOn(network.trips, date))
    .filter(runsFromHitechCityToSecunderabad)
    .filter((run) => startOf(run) >= now + NOTICE)
    .sort((a, b) => startOf(a) - startOf(b))
    .flatMap(({ trainNo, serviceDate }, index) => {
      const change = CHANGES[index];
      return change ? { trainNo, serviceDate, change, announcedAt: now } : [];
    });
}
