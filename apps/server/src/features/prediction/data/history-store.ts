import {
  dateAt,
  DAY,
  type Instant,
  type ServiceDate,
} from '@jodi/railway/time';
import { sql } from 'kysely';
import type { ChangeContext, Database, View } from '../../../core';
import { createDay, type Day } from '../domain/history';
import { COUNTS_AFTER, COUNTS_FOR } from '../domain/predict';
import { reportedRuns, type TimedReport } from '../domain/reported-runs';

async function loadDay(db: Database, date: ServiceDate): Promise<Day> {
  // One JSON value allocates far less in the driver than thousands of rows.
  const { rows } = await sql<{ reports: TimedReport[] | null }>`
    select json_agg(report) as reports from (
      select distinct on (train_no, call_index, event)
        train_no as "trainNo", station_id as "stationId", event,
        round(date_part('epoch', scheduled_at) * 1000) as "scheduledAt",
        round(date_part('epoch', at) * 1000) as at
      from reports
      where service_date = ${date} and retracted_at is null
      order by train_no, call_index, event, at desc
    ) as report
  `.execute(db);
  return createDay(reportedRuns(rows[0]?.reports ?? []));
}

const namesOf = (days: Map<string, Day>): string => [...days.keys()].join();

/**
 * The days that predictions rest on, newest first, each under a name for its
 * date and revision. Adding, retracting or retiming a report changes the
 * revision, which shows the days that have to be read again.
 */
export const historyView: View<Map<string, Day>> = {
  name: 'history',
  async load({ db, clock }, previous) {
    // A run can be reported up to two days after its service date.
    const first = dateAt(clock() - COUNTS_FOR - 2 * DAY);
    const { rows } = await sql<{ date: ServiceDate; revision: string }>`
      select service_date as date,
        concat_ws(' ', count(*), sum(at - scheduled_at), max(received_at)) as revision
      from reports
      where service_date >= ${first} and retracted_at is null
      group by service_date
      order by service_date desc
    `.execute(db);

    const days = new Map<string, Day>();
    for (const { date, revision } of rows) {
      const name = `${date} ${revision}`;
      days.set(name, previous?.get(name) ?? (await loadDay(db, date)));
    }
    // Predictions are kept for as long as the state is the same object.
    const isSame = previous && namesOf(previous) === namesOf(days);
    return isSame ? previous : days;
  },
};

/**
 * Has every process learn at once from reports that come late. The regular
 * reload finds a prompt one before it counts, which keeps reporting quick.
 */
export function learnFrom(
  { clock, changed }: ChangeContext,
  reports: readonly { at: Instant }[],
): void {
  const promptSince = clock() - COUNTS_AFTER / 2;
  if (reports.some(({ at }) => at < promptSince)) changed(historyView);
}
