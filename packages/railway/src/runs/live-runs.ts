import type { Network } from '../network';
import { MINUTE, type Instant } from '../time';
import type { LiveCommuterTrain } from '../wire';
import { freshnessAt } from './freshness';
import { plannedRun } from './planned-run';
import { mapCalls, runKey, type Call, type Run, type RunStatus } from './run';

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
      return { ...run, status, calls: expectedCalls(train, run, status) };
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
    const freshness = freshnessAt(now, fetchedAt);
    return freshness === 'expired' || delayMin <= 0
      ? { kind: 'scheduled' }
      : { kind: 'late-start', delayMin, isOutdated: freshness === 'outdated' };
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

function expectedCalls(
  train: LiveCommuterTrain,
  run: Run,
  status: RunStatus,
): Run['calls'] {
  const seenIndex = 'seen' in status ? status.seen.callIndex : 0;
  const arrivalAt = ({ stationId, scheduledArrival }: Call): Instant => {
    const expected = train.expectedAt[stationId];
    return typeof expected === 'string'
      ? Date.parse(expected)
      : scheduledArrival + train.delayMin * MINUTE;
  };

  return mapCalls(run, (call, index) => {
    const isCancelled =
      status.kind === 'cancelled' ||
      (train.cancelledStationIds?.includes(call.stationId) ?? false);
    if (isCancelled || index < seenIndex || !('delayMin' in status)) {
      return { ...call, isCancelled };
    }

    // An early train waits for its time; a late one may cut its halt short.
    const arrival = arrivalAt(call);
    const next = run.calls[index + 1];
    const lateness = Math.min(
      arrival - call.scheduledArrival,
      next ? arrivalAt(next) - next.scheduledArrival : Infinity,
    );
    const departure = Math.min(
      call.scheduledDeparture + Math.max(0, lateness),
      next ? arrivalAt(next) : Infinity,
    );
    return { ...call, arrival, departure: Math.max(arrival, departure) };
  });
}
