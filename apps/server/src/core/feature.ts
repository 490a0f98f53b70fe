import type { Network } from '@jodi/railway/network';
import type { Clock } from '@jodi/railway/time';
import type { Command } from 'commander';
import type { Migration } from 'kysely';
import type { Database } from './database/database';
import type { Key, OperatorRoute } from './http/operator-route';
import type { PublicRoute } from './http/public-route';
import type { Ops } from './ops/ops';

/** State that every process keeps in memory and reloads from the database. */
export interface View<State = unknown> {
  /** Names it in notifications. */
  name: string;
  /** A view that is costly to load may return `previous` while that will do. */
  load(context: Omit<Context, 'read'>, previous?: State): Promise<State>;
}

/** What a feature works with. */
export interface Context {
  db: Database;
  clock: Clock;
  network: Network;
  /** A view's state as it was last loaded. */
  read: <State>(view: View<State>) => State;
}

/** The context of an operator's request. Its `db` is one transaction. */
export interface ChangeContext extends Context {
  key: Key;
  /** Has every process reload a view once the transaction commits. */
  changed: (view: View) => void;
}

/** All that a feature adds to the server and to `ops`. */
export interface Feature {
  /** Run in the order of their names, across all features. */
  migrations?: Record<string, Migration>;
  views?: View[];
  publicRoutes?: PublicRoute[];
  operatorRoutes?: OperatorRoute[];
  /** Deletes what is too old to keep. Runs at start-up and every hour. */
  prune?: (context: Context) => Promise<void>;
  commands?: (program: Command, ops: Ops) => void;
}
