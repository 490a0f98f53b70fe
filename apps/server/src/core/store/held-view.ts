import type { Context, View } from '../feature';
import { reasonOf, type Log } from '../log';
import { coalesce } from './coalesce';

/** One process's copy of a view. */
export interface HeldView {
  state: unknown;
  /** By the monotonic clock, which no change of the time of day can move. */
  loadedAt: number;
  /** Never fails: the old state stays, and grows stale. */
  reload: () => Promise<void>;
}

/** Loads a view for the first time. */
export async function holdView(
  view: View,
  context: Omit<Context, 'read'>,
  log: Log,
): Promise<HeldView> {
  let isFailing = false;

  const held: HeldView = {
    state: await view.load(context),
    loadedAt: performance.now(),
    reload: coalesce(async () => {
      try {
        held.state = await view.load(context, held.state);
        held.loadedAt = performance.now();
        if (isFailing) log(`Reloaded ${view.name} again`);
        isFailing = false;
      } catch (error) {
        if (!isFailing) log(`Cannot reload ${view.name}: ${reasonOf(error)}`);
        isFailing = true;
      }
    }),
  };
  return held;
}
