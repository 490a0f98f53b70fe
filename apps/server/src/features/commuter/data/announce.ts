import { dateAt, DAY } from '@jodi/railway/time';
import { sql } from 'kysely';
import { eachRow, type ChangeContext } from '../../../core';
import {
  disruptionsMade,
  disruptionsUndone,
  type Announcement,
  type Withdrawal,
} from '../domain/announcement';
import type { Disruption } from '../domain/disruption';
import { disruptionsView, listDisruptions } from './disruption-store';

// Two short runs, each sound alone, could leave a train no stops between them.
async function beginChange(context: ChangeContext): Promise<Disruption[]> {
  await sql`lock table disruptions in exclusive mode`.execute(context.db);
  context.changed(disruptionsView);
  return listDisruptions(context, dateAt(context.clock() - DAY));
}

/**
 * Keeps a batch of announcements, each in place of any earlier one of its kind.
 *
 * @throws Refusal that names the first row at fault.
 */
export async function announce(
  context: ChangeContext,
  announcements: readonly Announcement[],
): Promise<Disruption[]> {
  const { db, network, clock } = context;
  const known = await beginChange(context);

  const batches = eachRow(announcements, (announcement) => {
    const made = disruptionsMade(announcement, {
      network,
      now: clock(),
      disruptions: known.filter(
        (each) => each.trainNo === announcement.trainNo,
      ),
    });
    known.push(...made);
    return made;
  });

  for (const made of batches) {
    await db
      .insertInto('disruptions')
      .values(
        made.map((row) => ({ ...row, announcedAt: new Date(row.announcedAt) })),
      )
      .onConflict((conflict) =>
        conflict.columns(['serviceDate', 'trainNo', 'kind']).doUpdateSet({
          change: sql`excluded.change`,
          announcedAt: sql`excluded.announced_at`,
        }),
      )
      .execute();
  }
  return batches.flat();
}

/**
 * Deletes the disruptions that a batch names, and gives them.
 *
 * @throws Refusal that names the first row at fault.
 */
export async function withdraw(
  context: ChangeContext,
  withdrawals: readonly Withdrawal[],
): Promise<Disruption[]> {
  const { db, network, clock } = context;
  const known = await beginChange(context);

  const batches = eachRow(withdrawals, (withdrawal) =>
    disruptionsUndone(withdrawal, {
      network,
      now: clock(),
      disruptions: known.filter((each) => each.trainNo === withdrawal.trainNo),
    }),
  );

  for (const undone of batches) {
    await db
      .deleteFrom('disruptions')
      .where((where) =>
        where.or(
          undone.map(({ serviceDate, trainNo, change: { kind } }) =>
            where.and({ serviceDate, trainNo, kind }),
          ),
        ),
      )
      .execute();
  }
  return batches.flat();
}
