import { network as bundledNetwork } from '@jodi/railway/bundled/network';
import type { Network } from '@jodi/railway/network';
import type { Clock } from '@jodi/railway/time';
import { migrate } from './core/database/migrate';
import { withDatabase } from './core/database/with-database';
import { listen } from './core/http/listener';
import { createOperatorListener } from './core/http/operator-listener';
import { createPublicListener } from './core/http/public-listener';
import { retainTickObject } from './core/http/retain-tick-object';
import { LIMITS, type Limits } from './core/limits';
import { reasonOf, type Log } from './core/log';
import { openStore } from './core/store/store';
import { gatekeeper } from './features/keys';
import { features } from './wiring';

export interface ServerOptions {
  databaseUrl: string;
  /** Of the public listener. Default: every IPv4 interface. */
  host?: string;
  port: number;
  operatorHost: string;
  operatorPort: number;
  clock: Clock;
  network?: Network;
  limits?: Partial<Limits>;
  log?: Log;
}

export interface RunningServer {
  publicUrl: string;
  operatorUrl: string;
  /** Prunes and reloads without waiting for the timers, as after a clock jump. */
  catchUp: () => Promise<void>;
  /** Answers the requests in hand, then lets go of the ports and database. */
  close: () => Promise<void>;
}

/**
 * Migrates the database and starts both listeners.
 *
 * @throws in one line, if the database cannot be used or a port is taken.
 */
export async function startServer({
  databaseUrl,
  host = '0.0.0.0',
  port,
  operatorHost,
  operatorPort,
  clock,
  network = bundledNetwork,
  limits: overrides,
  log = console.error,
}: ServerOptions): Promise<RunningServer> {
  retainTickObject();
  await withDatabase(databaseUrl, (db) => migrate(db, features));

  const limits = { ...LIMITS, ...overrides };
  const store = await openStore(
    features.flatMap(({ views = [] }) => views),
    { databaseUrl, clock, network, limits, log },
  );
  const riders = createPublicListener(
    features.flatMap(({ publicRoutes = [] }) => publicRoutes),
    { store, limits, log },
  );
  const operators = await createOperatorListener(
    features.flatMap(({ operatorRoutes = [] }) => operatorRoutes),
    { store, limits, log, gatekeeper },
  );

  const prune = (): Promise<void> =>
    withDatabase(databaseUrl, async (db) => {
      for (const feature of features) {
        await feature.prune?.({ ...store.context, db });
      }
    }).catch((error: unknown) => log(`Cannot prune: ${reasonOf(error)}`));
  const pruning = setInterval(() => void prune(), limits.pruneEvery);

  async function catchUp(): Promise<void> {
    await prune();
    await store.reload();
  }

  async function close(): Promise<void> {
    clearInterval(pruning);
    await Promise.all([riders.close(), operators.close()]);
    await store.close();
  }

  try {
    await catchUp();
    return {
      publicUrl: await listen(riders, { host, port }, 'PORT'),
      operatorUrl: await listen(
        operators,
        { host: operatorHost, port: operatorPort },
        'OPERATOR_PORT',
      ),
      catchUp,
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
}
