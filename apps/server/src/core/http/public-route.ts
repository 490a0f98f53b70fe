import type * as v from 'valibot';
import type { Context, View } from '../feature';

/** A read-only endpoint for riders, answered from memory. */
export interface PublicRoute<Query = unknown> {
  path: string;
  /** Each output has its answer kept, so `answer` must accept only a few. */
  query: v.GenericSchema<unknown, Query>;
  /** The views whose changes renew the answers. */
  views: View[];
  /** A live route answers 503 rather than from a stale view. */
  isLive: boolean;
  maxAgeSeconds: number;
  /**
   * Called once for each change, and each second that it is asked for.
   *
   * @throws Refusal for a parameter that names nothing.
   */
  answer(query: Query, context: Context): readonly unknown[];
}

/** Declares a public route, typing its query from its schema. */
export function publicRoute<Query>(route: PublicRoute<Query>): PublicRoute {
  return route;
}
