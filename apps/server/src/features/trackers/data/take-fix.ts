import { trackSections } from '@jodi/railway/bundled/track';
import { dateAt, HOUR, type Instant } from '@jodi/railway/time';
import { sql } from 'kysely';
import type { ChangeContext } from '../../../core';
import { markHeard, recordReports } from '../../commuter';
import { learnFrom } from '../../prediction';
import { dutyOf } from '../domain/duty';
import type { Fix } from '../domain/fix';
import { matchFix, type Match } from '../domain/match';
import { revise } from '../domain/revision';
import { plansOf } from './assignment-store';
import { fixesAround, keepFix } from './fix-store';

/** Brings the calling tracker's own reports of a train in line with a match. */
async function report(
  context: ChangeContext,
  { leg: { plan }, reports }: Match,
  at: Instant,
): Promise<void> {
  const { db, key } = context;
  const { trainNo, serviceDate } = plan;
  const own = { trainNo, serviceDate, keyId: key.id };
  await markHeard(context, [{ run: plan, at }]);

  const rows = await db
    .selectFrom('reports')
    .select(['stationId', 'event', 'at', 'retractedAt'])
    .where((where) => where.and(own))
    .execute();
  const made = rows.map(({ retractedAt, ...row }) => ({
    ...row,
    at: row.at.getTime(),
    isRetracted: retractedAt !== null,
  }));

  const { outdated, fresh } = revise(made, reports, at);
  for (const { stationId, event } of outdated) {
    await db
      .deleteFrom('reports')
      .where((where) => where.and({ ...own, stationId, event }))
      .where('retractedAt', 'is', null)
      .execute();
  }
  learnFrom(context, outdated);
  await recordReports(context, fresh);
}

/**
 * Keeps a fix from the calling tracker, and reports what it shows of a train.
 * A second fix for the same second changes nothing.
 */
export async function takeFix(context: ChangeContext, fix: Fix): Promise<void> {
  const { db, key, network } = context;
  // A tracker's fixes take turns, whichever processes they come to.
  await sql`select pg_advisory_xact_lock('fixes'::regclass::int, ${key.id})`.execute(
    db,
  );

  const stored = await fixesAround(context, fix.at);
  if (stored.some(({ at }) => at === fix.at)) return;

  // A rake may be waiting for a train that leaves just after midnight.
  const days = [dateAt(fix.at), dateAt(fix.at + HOUR)] as const;
  const match = matchFix(
    fix.at,
    [...stored, fix].sort((a, b) => a.at - b.at),
    dutyOf(await plansOf(context, key.name, ...days), network, trackSections),
  );

  await keepFix(context, {
    ...fix,
    run: match?.isUnderWay ? match.leg.key : null,
  });
  if (match) await report(context, match, fix.at);
}
