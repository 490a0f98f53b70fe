import type { Network } from '@jodi/railway/network';
import {
  mapCalls,
  runKey,
  scheduledRun,
  type Run,
  type RunId,
} from '@jodi/railway/runs';
import { runsOn, type Instant } from '@jodi/railway/time';
import type { Change, Disruption } from './disruption';

/** A run as it is meant to go, after any disruptions. */
export interface Plan extends Run {
  lateStartMin: number;
  isSpecial: boolean;
  /** Absent when it keeps to the timetable. */
  announcedAt?: Instant;
}

/** Gives nothing for a train that does not run on the date. */
export type FindPlan = (id: RunId) => Plan | undefined;

/** Lays a run's own disruptions over the timetable, the last of each kind. */
export function planRun(
  { trainNo, serviceDate }: RunId,
  network: Network,
  disruptions: readonly Disruption[] = [],
): Plan | undefined {
  const changeOf = <Kind extends Change['kind']>(
    kind: Kind,
  ): (Change & { kind: Kind }) | undefined =>
    disruptions
      .map(({ change }) => change)
      .findLast(
        (change): change is Change & { kind: Kind } => change.kind === kind,
      );

  const special = changeOf('special');
  const regular = network.trip(trainNo);
  const trip =
    special ?? (regular && runsOn(regular.daysMask, serviceDate) && regular);
  if (!trip) return undefined;

  const run = scheduledRun({ ...trip, trainNo }, serviceDate);
  const isCancelled = changeOf('cancelled') !== undefined;
  const first = callIndexOf(run, changeOf('starts-at')?.stationId) ?? 0;
  const last = callIndexOf(run, changeOf('ends-at')?.stationId) ?? Infinity;
  const times = disruptions.map(({ announcedAt }) => announcedAt);

  return {
    ...run,
    status: { kind: isCancelled ? 'cancelled' : 'scheduled' },
    calls: mapCalls(run, (call, index) =>
      isCancelled || index < first || index > last
        ? { ...call, isCancelled: true }
        : call,
    ),
    lateStartMin: changeOf('late-start')?.delayMin ?? 0,
    isSpecial: special !== undefined,
    announcedAt: times.length > 0 ? Math.max(...times) : undefined,
  };
}

/** The plan of each run that has a disruption, by `runKey`. */
export function disruptedPlans(
  disruptions: readonly Disruption[],
  network: Network,
): Map<string, Plan> {
  const byRun = new Map<string, [Disruption, ...Disruption[]]>();
  for (const disruption of disruptions) {
    const key = runKey(disruption);
    byRun.set(key, [disruption, ...(byRun.get(key) ?? [])]);
  }
  return new Map(
    [...byRun].flatMap(([key, own]) => {
      const plan = planRun(own[0], network, own);
      return plan ? [[key, plan]] : [];
    }),
  );
}

/** A station's place among a run's calls, if it is one of them. */
export function callIndexOf(
  { calls }: Run,
  stationId: string | undefined,
): number | undefined {
  const index = calls.findIndex((call) => call.stationId === stationId);
  return index < 0 ? undefined : index;
}

/** When the timetable has a run reach its last stop, served or not. */
export function scheduledEndOf({ calls }: Run): Instant {
  return (calls.at(-1) ?? calls[0]).scheduledArrival;
}
