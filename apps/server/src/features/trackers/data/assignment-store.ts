import { dateAt, shiftDate, type ServiceDate } from '@jodi/railway/time';
import { sql } from 'kysely';
import {
  eachRow,
  Refusal,
  type ChangeContext,
  type Context,
} from '../../../core';
import {
  datesIn,
  describeDates,
  planFinder,
  type Plan,
  type RunRange,
} from '../../commuter';
import { checkWorkable, runsIn, type Assignment } from '../domain/assignment';
import { currentTrackers } from './tracker-keys';

/** The runs that a tracker was given, from the night before one date to another. */
export async function plansOf(
  context: Context,
  tracker: string,
  first: ServiceDate,
  last: ServiceDate = 'infinity',
): Promise<Plan[]> {
  const findPlan = planFinder(context);
  const runs = await context.db
    .selectFrom('assignments')
    .select(['trainNo', 'serviceDate'])
    .where('tracker', '=', tracker.toLowerCase())
    .where((where) => where.between('serviceDate', shiftDate(first, -1), last))
    .execute();
  return runs.flatMap((run) => findPlan(run) ?? []);
}

/**
 * Gives runs to trackers, taking each from any tracker that had it.
 *
 * @throws Refusal that names the row at fault, or two trains that clash.
 */
export async function assign(
  context: ChangeContext,
  assignments: readonly Assignment[],
): Promise<void> {
  const { db, network, clock } = context;
  // Writers take turns, or two could each add half of a clash.
  await sql`lock table assignments in exclusive mode`.execute(db);

  const known = (await currentTrackers(db)).map(({ name }) =>
    name.toLowerCase(),
  );
  const batches = eachRow(assignments, ({ tracker: name, ...range }) => {
    const tracker = name.toLowerCase();
    if (!known.includes(tracker)) {
      throw new Refusal(
        'No tracker has that name. Make one with: ops key create NAME --role tracker',
      );
    }
    return runsIn(range, network, planFinder(context), clock()).map(
      ({ trainNo, serviceDate }) => ({ trainNo, serviceDate, tracker }),
    );
  });

  for (const rows of batches) {
    await db
      .insertInto('assignments')
      .values(rows)
      .onConflict((conflict) =>
        conflict
          .columns(['serviceDate', 'trainNo'])
          .doUpdateSet({ tracker: sql`excluded.tracker` }),
      )
      .execute();
  }
  for (const tracker of new Set(assignments.map((each) => each.tracker))) {
    checkWorkable(tracker, await plansOf(context, tracker, dateAt(clock())));
  }
}

/** @throws Refusal if a range holds no run that has a tracker. */
export async function unassign(
  context: ChangeContext,
  ranges: readonly RunRange[],
): Promise<void> {
  const named = eachRow(ranges, (range) => ({
    trainNo: range.trainNo,
    dates: datesIn(range, planFinder(context), context.clock()),
  }));

  for (const { trainNo, dates } of named) {
    const { numDeletedRows } = await context.db
      .deleteFrom('assignments')
      .where('trainNo', '=', trainNo)
      .where('serviceDate', 'in', dates)
      .executeTakeFirstOrThrow();
    if (numDeletedRows > 0) continue;
    throw new Refusal(
      `Train ${trainNo} has no tracker ${describeDates(dates)}`,
      404,
    );
  }
}
