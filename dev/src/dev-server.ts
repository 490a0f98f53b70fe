import type { Clock, Instant } from '@jodi/railway/time';
import {
  createKey,
  createOperatorClient,
  startServer,
  withDatabase,
  type OperatorClient,
} from '@jodi/server';
import { createOwnDatabase } from '@jodi/server/test';
import { databaseFix } from './database-fix';
import { startSimulators } from './simulators';

/** Opens the operator API of a development server, and of no other. */
export const DEV_KEY = 'dev-operator-key';

interface DevServerOptions {
  /** Where the simulated clock starts. */
  at: Instant;
  /** The same seed and date give the same delays. */
  seed?: string;
  /** By default both listeners are on free ports of the loopback interface. */
  host?: string;
  port?: number;
  operatorHost?: string;
  operatorPort?: number;
  /** Replaces any database of this name. Default: a name of its own. */
  databaseName?: string;
}

export interface DevServer {
  publicUrl: string;
  operatorUrl: string;
  databaseUrl: string;
  operator: OperatorClient;
  clock: Clock;
  /** Stops the simulators and the server, and drops the database. */
  close: () => Promise<void>;
}

/**
 * Starts the real server on a new database, with a simulated clock and trains.
 * Resolves once riders can see the trains that are already under way.
 *
 * @throws in one line, with its fix, if PostgreSQL cannot be used.
 */
export async function startDevServer({
  at,
  seed = 'jodi',
  host = '127.0.0.1',
  port = 0,
  operatorHost = '127.0.0.1',
  operatorPort = 0,
  databaseName,
}: DevServerOptions): Promise<DevServer> {
  const { url: databaseUrl, drop } = await createOwnDatabase(
    databaseName,
  ).catch((cause: unknown) => {
    const fix = databaseFix(cause as Error, process.env.DATABASE_URL);
    throw new Error(fix, { cause });
  });

  const offset = at - Date.now();
  const clock: Clock = () => Date.now() + offset;

  const started = [drop];
  async function close(): Promise<void> {
    for (const stop of started.toReversed()) await stop();
  }

  try {
    const listeners = { host, port, operatorHost, operatorPort };
    const server = await startServer({ ...listeners, databaseUrl, clock });
    started.push(server.close);

    const { publicUrl, operatorUrl } = server;
    await withDatabase(databaseUrl, (db) =>
      createKey(db, { name: 'dev', secret: DEV_KEY }),
    );
    const operator = createOperatorClient(operatorUrl, DEV_KEY);
    const railway = { operator, operatorUrl, databaseUrl, clock };
    started.push(await startSimulators({ ...railway, seed }));

    return { ...railway, publicUrl, close };
  } catch (error) {
    await close();
    throw error;
  }
}
