import { runKey } from '@jodi/railway/runs';
import { dateAt, MINUTE, type ServiceDate } from '@jodi/railway/time';
import type { Context } from '../../../core';
import { liveRuns, type Plan } from '../../commuter';
import { inWorkingOrder, plannedTimes } from '../domain/duty';
import { plansOf } from './assignment-store';
import { currentTrackers, type Tracker } from './tracker-keys';

interface WorkingTracker extends Tracker {
  trainNos: string[];
}

const SILENT_AFTER = 5 * MINUTE;

async function withTrains(
  context: Context,
  date: ServiceDate,
  isWanted: (plan: Plan) => boolean,
): Promise<WorkingTracker[]> {
  const listed: WorkingTracker[] = [];
  for (const tracker of await currentTrackers(context.db)) {
    const plans = await plansOf(context, tracker.name, date, date);
    const wanted = inWorkingOrder(plans).filter(isWanted);
    listed.push({ ...tracker, trainNos: wanted.map((plan) => plan.trainNo) });
  }
  return listed;
}

/** Every tracker, with the trains that it works on a date. */
export function listTrackers(
  context: Context,
  date: ServiceDate,
): Promise<WorkingTracker[]> {
  return withTrains(context, date, ({ serviceDate }) => serviceDate === date);
}

/** The trackers that should be on a train now, but have sent no fix lately. */
export async function silentTrackers(
  context: Context,
): Promise<WorkingTracker[]> {
  const now = context.clock();
  const states = new Map(
    liveRuns(context).map(({ plan, state }) => [runKey(plan), state]),
  );
  const trackers = await withTrains(context, dateAt(now), (plan) => {
    const { start, end } = plannedTimes(plan);
    const state = states.get(runKey(plan)) ?? 'not-started';
    return state === 'not-started'
      ? start <= now && now <= end
      : state !== 'finished';
  });
  return trackers.filter(
    ({ trainNos, lastFixAt = -Infinity }) =>
      trainNos.length > 0 && now - lastFixAt > SILENT_AFTER,
  );
}
