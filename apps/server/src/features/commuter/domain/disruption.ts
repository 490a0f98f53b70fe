import type { ScheduledStop, StationId } from '@jodi/railway/network';
import type { RunId } from '@jodi/railway/runs';
import type { Instant } from '@jodi/railway/time';

/** A change to the timetable. A run has at most one of each kind. */
export type Change =
  | { kind: 'cancelled' }
  | { kind: 'ends-at'; stationId: StationId }
  | { kind: 'starts-at'; stationId: StationId }
  | { kind: 'late-start'; delayMin: number }
  | { kind: 'special'; routeId: string; stops: ScheduledStop[] };

export interface Disruption extends RunId {
  change: Change;
  announcedAt: Instant;
}
