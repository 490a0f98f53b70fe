import { DAY, MINUTE, type Instant } from '@jodi/railway/time';
import { sql } from 'kysely';
import type { ChangeContext } from '../../../core';
import type { Fix } from '../domain/fix';

const EITHER_SIDE = 10 * MINUTE;

/**
 * The calling tracker's fixes around a moment, in order of time, after the last
 * earlier one that was matched to a train.
 */
export async function fixesAround(
  { db, key }: ChangeContext,
  moment: Instant,
): Promise<Fix[]> {
  const start = new Date(moment - EITHER_SIDE);
  const { rows } = await sql<Fix>`
    select date_part('epoch', at) * 1000 as at, lat, lon, run
    from (
      select * from fixes
      where key_id = ${key.id}
        and at between ${start} and ${new Date(moment + EITHER_SIDE)}
      union all (
        select * from fixes
        where key_id = ${key.id} and run is not null
          and at > ${new Date(moment - DAY / 4)} and at < ${start}
        order by at desc
        limit 1
      )
    ) as around
    order by 1
  `.execute(db);
  return rows;
}

export async function keepFix(
  { db, key }: ChangeContext,
  fix: Fix,
): Promise<void> {
  await db
    .insertInto('fixes')
    .values({ ...fix, keyId: key.id, at: new Date(fix.at) })
    .execute();
}
