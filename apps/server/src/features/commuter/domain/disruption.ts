import type { ScheduledStop, StationId } from '@jodi/railway/network';
import type { RunId } from '@jodi/railway/runs';
import type { Instant } from '@jodi/railway/time';

/** A change to the timetable. A run has at most one of each kind. */
export type Change =
  | { kind: 'cancelled' }
  | { kind: 'ends-at' | 'starts-at'; stationId: StationId }
  | { kind: 'late-start'; delayMin: number }
  | { kind: 'special'; routeId: string; stops: ScheduledStop[] };

export const KINDS = [
  'cancelled',
  'ends-at',
  'starts-at',
  'late-start',
  'special',
] as const satisfies Change['kind'][];

export interface Disruption extends RunId {
  change: Change;
  announcedAt: Instant;
}

/** A change in a few words, for operators. */
export function describeChange(change: Change): string {
  switch (change.kind) {
    case 'cancelled':
      return 'cancelled';
    case 'ends-at':
      return `ends at ${change.stationId}`;
    case 'starts-at':
      return `starts at ${change.stationId}`;
    case 'late-start':
      return `starts ${change.delayMin} min late`;
    case 'special': {
      const ends = change.stops.toSpliced(1, change.stops.length - 2);
      return `special, ${ends.map((stop) => `${stop.stationId} ${stop.dep}`).join(' to ')}`;
    }
  }
}
