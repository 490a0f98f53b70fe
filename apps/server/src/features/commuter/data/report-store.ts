import { eachRow, type ChangeContext } from '../../../core';
import { placeReport, type Report } from '../domain/report';
import { planFinder } from './disruption-store';
import { markHeard } from './position-store';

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
  await markHeard(context, placed);
}
