import { sql } from 'kysely';
import { LIMITS } from '../limits';
import { reasonOf } from '../log';
import { openDatabase, type Database } from './database';

/**
 * Connects for one piece of work, which may take as long as it needs.
 *
 * @throws with the driver's error as its cause, if it cannot connect.
 */
export async function withDatabase<Result>(
  url: string,
  work: (db: Database) => Promise<Result>,
): Promise<Result> {
  const db = openDatabase(url, { connect: LIMITS.databaseTimeout });
  try {
    await sql`select 1`.execute(db).catch((cause: unknown) => {
      throw new Error(
        `Cannot connect to PostgreSQL: ${reasonOf(cause)}. Check that it is running and that DATABASE_URL is right.`,
        { cause },
      );
    });
    return await work(db);
  } finally {
    await db.destroy();
  }
}
