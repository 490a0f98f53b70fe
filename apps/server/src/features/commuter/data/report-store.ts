import { dateAt, DAY, HOUR } from '@jodi/railway/time';
import { eachRow, Refusal, type ChangeContext } from '../../../core';
import { historyView, learnFrom } from '../../prediction';
import { placeReport, type Report } from '../domain/report';
import { planFinder } from './disruption-store';
import { markHeard, positionsView } from './position-store';

// Under a day, so that retracting twice cannot reach yesterday's run.
const RECENT_HOURS = 12;

/**
 * Keeps a batch of reports. One that is already kept, even if it has since
 * been retracted, is left as it is.
 *
 * @throws Refusal that names the first row at fault.
 */
export async function recordReports(
  context: ChangeContext,
  reports: readonly Report[],
): Promise<void> {
  if (reports.length === 0) return;

  const { db, key, network, clock } = context;
  const now = clock();
  const placed = eachRow(reports, (report) =>
    placeReport(report, network, planFinder(context), now),
  );

  await markHeard(context, placed);
  await db
    .insertInto('reports')
    .values(
      placed.map(({ run, callIndex, stationId, event, at, scheduledAt }) => ({
        serviceDate: run.serviceDate,
        trainNo: run.trainNo,
        callIndex,
        stationId,
        event,
        at: new Date(at),
        scheduledAt: new Date(scheduledAt),
        keyId: key.id,
        receivedAt: new Date(now),
      })),
    )
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  learnFrom(context, placed);
}

/**
 * Takes back the latest report of a call, so that the train returns to where
 * it was before. The report stays on record, and repeating it changes nothing.
 *
 * @throws Refusal if there is no such report.
 */
export async function retractReport(
  { db, clock, changed }: ChangeContext,
  call: Omit<Report, 'at'>,
): Promise<Report> {
  const { trainNo, serviceDate, stationId, event } = call;
  const now = clock();
  const standing = db.selectFrom('reports').where('retractedAt', 'is', null);
  const found = await standing
    .select(['serviceDate', 'trainNo', 'callIndex', 'event', 'at'])
    .where((where) => where.and(call))
    .$if(!serviceDate, (query) =>
      query
        .where('serviceDate', '>=', dateAt(now - 2 * DAY))
        .where('at', '>=', new Date(now - RECENT_HOURS * HOUR)),
    )
    .orderBy('at', 'desc')
    .executeTakeFirst();
  if (!found) {
    const when = serviceDate
      ? `on ${serviceDate}`
      : `in the last ${RECENT_HOURS} hours`;
    throw new Refusal(
      `Train ${trainNo} has no "${event}" report at ${stationId} ${when}`,
      404,
    );
  }

  const run = { serviceDate: found.serviceDate, trainNo };
  await db
    .updateTable('reports')
    .set({ retractedAt: new Date(now) })
    .where((where) => where.and(found))
    .execute();
  await db
    .updateTable('heardRuns')
    .set({
      heardAt: standing
        .select(({ fn }) => fn.max('at').as('at'))
        .where((where) => where.and(run)),
    })
    .where((where) => where.and(run))
    .execute();
  changed(positionsView);
  changed(historyView);
  return { ...call, ...run, at: found.at.getTime() };
}
