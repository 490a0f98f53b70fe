import { destinationOf, freshnessAt, type RunId } from '@jodi/railway/runs';
import type { StationId } from '@jodi/railway/network';
import type { Instant } from '@jodi/railway/time';
import type { LiveRun } from '../../commuter';

/** What a control room needs to know of a train that should be under way. */
export interface TrainStatus extends RunId {
  /** `unreported`: it should have left its origin, but nothing says so. */
  state: 'standing' | 'departed' | 'unreported';
  stationId: StationId;
  /** When it was last heard from or, if unreported, due to leave. */
  at: Instant;
  /** Unknown once it has gone silent. */
  delayMin?: number;
  /** Riders see it greyed, or not as live at all. */
  isSilent: boolean;
}

/** Gives nothing for a run that is over, cancelled or not yet missed. */
export function trainStatus(
  { plan, position, state, call, ahead, delayMin }: LiveRun,
  now: Instant,
): TrainStatus | undefined {
  if (state === 'cancelled' || state === 'finished') return undefined;

  const { trainNo, serviceDate } = plan;
  const train = { trainNo, serviceDate, stationId: call.stationId };
  const isOld = (time: Instant): boolean =>
    time < now && freshnessAt(now, time) !== 'live';

  if (state === 'not-started' || !position) {
    const { arrival: end } = ahead.at(-1) ?? destinationOf(plan);
    return isOld(call.departure) && now <= end
      ? { ...train, state: 'unreported', at: call.departure, isSilent: true }
      : undefined;
  }

  const at = position.heardAt;
  return isOld(at)
    ? { ...train, state, at, isSilent: true }
    : { ...train, state, at, delayMin, isSilent: false };
}
