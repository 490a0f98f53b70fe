import { SECOND } from '@jodi/railway/time';
import type { Context } from '../feature';
import { prepareAnswer, type PreparedAnswer } from './prepared-answer';
import { publicHeaders } from './public-headers';
import type { PublicRoute } from './public-route';

export interface CachedAnswer extends PreparedAnswer {
  /** Those that do not depend on the encoding. */
  headers: string[];
  states: unknown[];
  second: number;
}

/**
 * Keeps a route's answers until a view changes or the clock moves on. One
 * that comes out the same keeps its tag and its compressed bodies.
 */
export function cacheAnswers(
  route: PublicRoute,
  context: Context,
): (query: unknown) => CachedAnswer {
  const entries = new Map<string, CachedAnswer>();

  return (query) => {
    const key = JSON.stringify(query);
    const states = route.views.map(context.read);
    const second = Math.floor(context.clock() / SECOND);
    const kept = entries.get(key);
    const isCurrent =
      kept?.second === second &&
      kept.states.every((state, index) => state === states[index]);
    if (isCurrent) return kept;

    const json = JSON.stringify(route.answer(query, context));
    const answer = kept?.json === json ? kept : prepareAnswer(json);
    const headers = Object.entries({
      ...publicHeaders(context),
      'cache-control': `public, max-age=${route.maxAgeSeconds}`,
      etag: `W/${answer.etag}`,
      vary: 'Accept-Encoding',
    }).flat();
    const entry = { ...answer, headers, states, second };
    entries.set(key, entry);
    return entry;
  };
}
