import { runKey, type Run } from '@jodi/railway/runs';
import type { Instant } from '@jodi/railway/time';
import { sql } from 'kysely';
import type { ChangeContext, View } from '../../../core';
import { SILENT_RUNS_STAY, type Position } from '../domain/live-run';
import { scheduledEndOf } from '../domain/plan';

/**
 * Where each run has got to: its furthest report and, of several for one call,
 * the latest. So neither their order nor a repeat can change the result.
 */
export const positionsView: View<Position[]> = {
  name: 'positions',
  async load({ db, clock }) {
    const { rows } = await sql<Position>`
      select
        service_date, train_no, station_id, event,
        round(date_part('epoch', at) * 1000) as at,
        round(date_part('epoch', greatest(at, heard_at)) * 1000) as heard_at
      from heard_runs as run, lateral (
        select station_id, event, at from reports
        where (service_date, train_no) = (run.service_date, run.train_no)
          and retracted_at is null
        order by call_index desc, event desc, at desc
        limit 1
      ) as furthest
      where greatest(heard_at, scheduled_end) >= ${new Date(clock() - SILENT_RUNS_STAY)}
    `.execute(db);
    return rows;
  },
};

/** Notes when trains were heard from, which keeps `lastReportedAt` fresh. */
export async function markHeard(
  { db, changed }: ChangeContext,
  heard: readonly { run: Run; at: Instant }[],
): Promise<void> {
  if (heard.length === 0) return;

  const latest = new Map(
    heard
      .toSorted((a, b) => a.at - b.at)
      .map(({ run, at }) => [
        runKey(run),
        {
          serviceDate: run.serviceDate,
          trainNo: run.trainNo,
          scheduledEnd: new Date(scheduledEndOf(run)),
          heardAt: new Date(at),
        },
      ]),
  );
  // Every transaction locks its runs in one order, so that none can deadlock.
  const rows = [...latest].sort(([a], [b]) => (a < b ? -1 : 1));
  await db
    .insertInto('heardRuns')
    .values(rows.map(([, row]) => row))
    .onConflict((conflict) =>
      conflict.columns(['serviceDate', 'trainNo']).doUpdateSet({
        scheduledEnd: sql`excluded.scheduled_end`,
        heardAt: sql`greatest(heard_runs.heard_at, excluded.heard_at)`,
      }),
    )
    .execute();
  changed(positionsView);
}
