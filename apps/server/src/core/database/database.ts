import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';

/** Each feature adds its tables here, by declaration merging. */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type -- see above
export interface Tables {}

/** Names are camelCase here and snake_case in PostgreSQL. */
export type Database = Kysely<Tables>;

// A `date` stays `YYYY-MM-DD`. The driver would read it in the machine's zone.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.DATE, String);

/** A broken connection also fails its query, which is where it is handled. */
export function ignoreError(): void {
  return;
}

/** Drops a connection that is held too long, which fails its query. */
function limitHolding(pool: pg.Pool, timeout: number): void {
  const timers = new WeakMap<pg.PoolClient, NodeJS.Timeout>();
  pool.on('acquire', (client) => {
    timers.set(
      client,
      setTimeout(() => void client.end(), timeout),
    );
  });
  pool.on('release', (_error, client) => clearTimeout(timers.get(client)));
}

/** A pool of connections, made as they are needed. */
export function openDatabase(
  url: string,
  timeouts: { connect: number; hold?: number },
  mostConnections = 1,
): Database {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: timeouts.connect,
    // A process that is cut off must not keep its locks from the others.
    idle_in_transaction_session_timeout: timeouts.hold,
    types,
    max: mostConnections,
    idleTimeoutMillis: 30_000,
  });
  pool.on('error', ignoreError);
  pool.on('connect', (client) => client.on('error', ignoreError));
  if (timeouts.hold) limitHolding(pool, timeouts.hold);

  return new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
