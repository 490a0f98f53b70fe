import { runKey } from '@jodi/railway/runs';
import { dateAt, DAY, type ServiceDate } from '@jodi/railway/time';
import type { Context, View } from '../../../core';
import type { Disruption } from '../domain/disruption';
import {
  disruptedPlans,
  planRun,
  type FindPlan,
  type Plan,
} from '../domain/plan';

const SHOWN_AHEAD = 7 * DAY;

/** The disruptions of the runs that start on or after a date. */
export async function listDisruptions(
  { db }: Pick<Context, 'db'>,
  first: ServiceDate,
  last: ServiceDate = 'infinity',
): Promise<Disruption[]> {
  const rows = await db
    .selectFrom('disruptions')
    .select(['trainNo', 'serviceDate', 'change', 'announcedAt'])
    .where((where) => where.between('serviceDate', first, last))
    .orderBy('serviceDate')
    .orderBy('trainNo')
    .orderBy('kind')
    .execute();
  return rows.map((row) => ({
    ...row,
    announcedAt: row.announcedAt.getTime(),
  }));
}

/** The disrupted runs of the coming week, by `runKey`. */
export const disruptionsView: View<Map<string, Plan>> = {
  name: 'disruptions',
  async load(context) {
    const now = context.clock();
    const first = dateAt(now - 2 * DAY);
    const last = dateAt(now + SHOWN_AHEAD);
    const disruptions = await listDisruptions(context, first, last);
    return disruptedPlans(disruptions, context.network);
  },
};

/** Finds runs as they are now meant to go, specials and disruptions included. */
export function planFinder({ read, network }: Context): FindPlan {
  return (id) => read(disruptionsView).get(runKey(id)) ?? planRun(id, network);
}
