import { openDatabase } from '../database/database';
import { notify, subscribe } from '../database/notifications';
import type { ChangeContext, Context, View } from '../feature';
import type { Limits } from '../limits';
import type { Log } from '../log';
import { holdView, type HeldView } from './held-view';

/** The database, and the views of it that this process keeps current. */
export interface Store {
  context: Context;
  isConnected: () => boolean;
  /** Whether some views, by default all, were reloaded lately. */
  isFresh: (views?: readonly View[]) => boolean;
  /** Commits work, and resolves once this process serves what it changed. */
  transact: <Result>(
    work: (context: Omit<ChangeContext, 'key'>) => Promise<Result>,
  ) => Promise<Result>;
  reload: () => Promise<void>;
  close: () => Promise<void>;
}

interface StoreOptions extends Pick<Context, 'clock' | 'network'> {
  databaseUrl: string;
  limits: Limits;
  log: Log;
}

export async function openStore(
  views: readonly View[],
  { databaseUrl, clock, network, limits, log }: StoreOptions,
): Promise<Store> {
  const { databaseTimeout: timeout, reloadEvery, staleAfter } = limits;
  const timeouts = { connect: timeout, hold: timeout };
  const db = openDatabase(databaseUrl, timeouts, 5);
  // Views load apart, so that no queue of writers can leave riders stale.
  const viewsDb = openDatabase(databaseUrl, timeouts, 3);
  const held = new Map<string, HeldView>();

  const context: Context = {
    db,
    clock,
    network,
    read: <State>({ name }: View<State>) => held.get(name)?.state as State,
  };

  function isFresh(checkedViews = views): boolean {
    const oldestAllowed = performance.now() - staleAfter;
    return checkedViews.every(
      ({ name }) => (held.get(name)?.loadedAt ?? -Infinity) >= oldestAllowed,
    );
  }

  async function reload(names: Iterable<string> = held.keys()): Promise<void> {
    await Promise.all(
      [...names].flatMap((name) => held.get(name)?.reload() ?? []),
    );
  }

  const subscription = await subscribe(databaseUrl, limits, {
    onNotified: (name) => void reload([name]),
    onReconnected: () => void reload(),
  });
  const timer = setInterval(() => void reload(), reloadEvery);

  async function close(): Promise<void> {
    clearInterval(timer);
    await subscription.close();
    await Promise.all([db.destroy(), viewsDb.destroy()]);
  }

  try {
    for (const view of views) {
      held.set(
        view.name,
        await holdView(view, { ...context, db: viewsDb }, log),
      );
    }
  } catch (error) {
    await close();
    throw error;
  }

  return {
    context,
    isConnected: subscription.isConnected,
    isFresh,
    async transact(work) {
      const names = new Set<string>();
      const changed = ({ name }: View): void => void names.add(name);
      const result = await db.transaction().execute(async (transaction) => {
        const outcome = await work({ ...context, db: transaction, changed });
        for (const name of names) await notify(transaction, name);
        return outcome;
      });
      await reload(names);
      return result;
    },
    reload,
    close,
  };
}
