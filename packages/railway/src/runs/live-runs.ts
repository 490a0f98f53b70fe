import type { Network } from '../network';
import type { Instant } from '../time';
import type { LiveCommuterTrain } from '../wire';
import { addCallDelays, addExpectedTimes } from './expected-times';
import { freshnessAt } from './freshness';
import { plannedRun } from './planned-run';
import { runKey, type Run, type RunStatus } from './run';

/** An answer of the commuter feed, and when it was fetched. */
export interface CommuterSnapshot {
  rows: readonly LiveCommuterTrain[];
  fetchedAt: Instant;
}

/**
 * The timetable's runs with what the feed says laid over them, and the runs
 * that only the feed knows. Each run comes once, from its newest report.
 */
export function withLiveReports(
  scheduled: readonly Run[],
  snapshot: CommuterSnapshot,
  network: Network,
  now: Instant,
): Run[] {
  const reported = [...snapshot.rows]
    .sort((a, b) => Date.parse(a.lastReportedAt) - Date.parse(b.lastReportedAt))
    .flatMap((train) => {
      const run = plannedRun(train, network);
      if (!run) return [];
      const status = statusOf(train, run, snapshot.fetchedAt, now);
      const liveRun = addExpectedTimes({ ...run, status }, train);
      // Without `stops`, the scheduled times may be from an older timetable.
      return train.stops ? addCallDelays(liveRun) : liveRun;
    });

  const runs = [...scheduled, ...reported];
  return [...new Map(runs.map((run) => [runKey(run), run])).values()];
}

function statusOf(
  train: LiveCommuterTrain,
  run: Run,
  fetchedAt: Instant,
  now: Instant,
): RunStatus {
  const { state, lastStationId: stationId } = train;
  if (state === 'cancelled' || state === 'finished') return { kind: state };

  const delayMin = Math.round(train.delayMin);
  if (state === 'not-started') {
    // An announcement may be days old and still hold: only the answer ages.
    const isOutdated = freshnessAt(now, fetchedAt) !== 'live';
    return delayMin > 0
      ? { kind: 'late-start', delayMin, isOutdated }
      : { kind: 'scheduled' };
  }

  const seen = {
    callIndex: run.calls.findIndex((call) => call.stationId === stationId),
    stationId,
    isStanding: state === 'standing',
    at: Date.parse(train.lastReportedAt),
  };
  const freshness = freshnessAt(now, fetchedAt, seen.at);
  return freshness === 'expired'
    ? { kind: 'silent', seen }
    : { kind: 'running', delayMin, isOutdated: freshness === 'outdated', seen };
}
