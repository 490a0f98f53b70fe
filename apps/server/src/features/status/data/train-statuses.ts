import { runKey, serviceDatesIn } from '@jodi/railway/runs';
import type { Context } from '../../../core';
import { liveRun, liveRuns, planFinder } from '../../commuter';
import { trainStatus, type TrainStatus } from '../domain/train-status';

/** Every train that is under way or should be, by number. */
export function trainStatuses(context: Context): TrainStatus[] {
  const now = context.clock();
  const findPlan = planFinder(context);
  const timetabled = serviceDatesIn({ start: now, end: now })
    .flatMap((serviceDate) =>
      context.network.trips.flatMap(
        ({ trainNo }) => findPlan({ trainNo, serviceDate }) ?? [],
      ),
    )
    .map((plan) => liveRun(plan, undefined, now));

  const runs = [...timetabled, ...liveRuns(context)];
  return [...new Map(runs.map((run) => [runKey(run.plan), run])).values()]
    .flatMap((run) => trainStatus(run, now) ?? [])
    .sort((a, b) => (a.trainNo < b.trainNo ? -1 : 1));
}
