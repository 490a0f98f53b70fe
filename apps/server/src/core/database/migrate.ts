import { Migrator } from 'kysely';
import type { Feature } from '../feature';
import { reasonOf } from '../log';
import type { Database } from './database';

/** Brings the tables up to date. Processes that start together take turns. */
export async function migrate(
  db: Database,
  features: readonly Feature[],
): Promise<void> {
  const migrations = Object.fromEntries(
    features.flatMap((feature) => Object.entries(feature.migrations ?? {})),
  );
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(migrations) },
  }).migrateToLatest();

  if (error) {
    throw new Error(`Cannot migrate the database: ${reasonOf(error)}`, {
      cause: error,
    });
  }
}
