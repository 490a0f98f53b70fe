import type { StationId } from '@jodi/railway/network';
import {
  boardingTime,
  destinationOf,
  hasLeft,
  type Call,
  type Run,
} from '@jodi/railway/runs';
import type { Instant } from '@jodi/railway/time';

/** One line of a train's timeline. */
export interface Stop {
  call: Call;
  progress: 'cancelled' | 'passed' | 'just-left' | 'standing' | 'ahead';
  scheduled: Instant;
  /** Only where a report says something about the time. */
  expected?: Instant;
}

function progressAt(run: Run, index: number): Stop['progress'] {
  const { status, calls } = run;
  if (calls[index]?.isCancelled) return 'cancelled';
  if ('seen' in status && status.seen.callIndex === index) {
    return status.seen.isStanding ? 'standing' : 'just-left';
  }
  return hasLeft(run, index) ? 'passed' : 'ahead';
}

/** A run's stops, with the same times as the row that the rider came from. */
export function stopsOf(run: Run, alightId?: StationId): Stop[] {
  const destination = destinationOf(run);
  return run.calls.map((call, index) => {
    const progress = progressAt(run, index);
    const isEnd = call === destination || call.stationId === alightId;
    const time = isEnd ? call.arrival : boardingTime({ run, board: call });
    const isForecast =
      'delayMin' in run.status &&
      (progress === 'ahead' || progress === 'standing');
    return {
      call,
      progress,
      scheduled:
        time === call.arrival ? call.scheduledArrival : call.scheduledDeparture,
      expected: isForecast ? time : undefined,
    };
  });
}
