import { terminalCalls } from '@jodi/railway/bundled/terminal-calls';
import { dateAt, type ServiceDate } from '@jodi/railway/time';
import { sql } from 'kysely';
import type { Context, Database } from '../../../core';
import { TERMINAL_LIMITS } from '../domain/limits';
import {
  regularVisit,
  visitKey,
  type Visit,
  type VisitId,
} from '../domain/visit';

/** The regular and special visits of some dates, by `visitKey`. */
export async function loadVisits(
  db: Database,
  dates: readonly ServiceDate[],
): Promise<Map<string, Visit>> {
  const visits = new Map<string, Visit>();
  for (const date of new Set(dates)) {
    for (const call of terminalCalls) {
      const visit = regularVisit(call, date);
      if (visit) visits.set(visitKey(visit), visit);
    }
  }

  const rows = await db
    .selectFrom('terminalVisits')
    .selectAll()
    .where('date', 'in', dates)
    .execute();
  for (const { specialPlan, report, ...id } of rows) {
    const plan = specialPlan ?? visits.get(visitKey(id))?.plan;
    const isSpecial = specialPlan !== null;
    if (plan) visits.set(visitKey(id), { ...id, plan, isSpecial, report });
  }
  return visits;
}

/** Makes other writers wait for this transaction. Readers carry on. */
export async function lockVisits(db: Database): Promise<void> {
  await sql`lock table terminal_visits in exclusive mode`.execute(db);
}

export async function saveVisits(
  db: Database,
  visits: readonly Visit[],
): Promise<void> {
  await db
    .insertInto('terminalVisits')
    .values(
      visits.map(({ plan, isSpecial, ...row }) => ({
        ...row,
        specialPlan: isSpecial ? plan : null,
      })),
    )
    .onConflict((conflict) =>
      conflict
        .columns(['date', 'terminalCode', 'trainNo'])
        .doUpdateSet({ report: (row) => row.ref('excluded.report') }),
    )
    .execute();
}

export async function deleteVisit(
  db: Database,
  { terminalCode, trainNo, date }: VisitId,
): Promise<void> {
  await db
    .deleteFrom('terminalVisits')
    .where((where) => where.and({ terminalCode, trainNo, date }))
    .execute();
}

export async function pruneVisits({ db, clock }: Context): Promise<void> {
  await db
    .deleteFrom('terminalVisits')
    .where('date', '<', dateAt(clock() - TERMINAL_LIMITS.keptFor))
    .execute();
}
