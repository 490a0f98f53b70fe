import { runKey, type RunId } from '@jodi/railway/runs';
import type { Context } from '../../../core';
import { predictorOf } from '../../prediction';
import { isListed, liveRun, type LiveRun } from '../domain/live-run';
import { disruptionsView, planFinder } from './disruption-store';
import { positionsView } from './position-store';

/** Every run that is reported or disrupted, by train number and then date. */
export function liveRuns(context: Context): LiveRun[] {
  const now = context.clock();
  const findPlan = planFinder(context);
  const predict = predictorOf(context);
  const positions = new Map(
    context.read(positionsView).map((position) => [runKey(position), position]),
  );
  const ids = new Map<string, RunId>([
    ...context.read(disruptionsView),
    ...positions,
  ]);

  return [...ids]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .flatMap(([key, id]) => {
      const plan = findPlan(id);
      return plan ? liveRun(plan, positions.get(key), now, predict) : [];
    })
    .filter((run) => isListed(run, now));
}
