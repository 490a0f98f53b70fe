import { SECOND } from '@jodi/railway/time';
import { hash } from 'node:crypto';
import type { Context } from '../feature';
import { encodeJson, memoizeResponses, type ResponseGetter } from './encoding';
import { publicHeaders } from './public-headers';
import type { PublicRoute } from './public-route';

interface Content {
  json: string;
  /** From `json` alone, so that every process gives the same. */
  etag: string;
  encode: ResponseGetter;
}

/** A route's responses for one query, valid for one second. */
export interface Answer {
  content: Content;
  notModifiedHeaders: string[];
  getResponse: ResponseGetter;
}

interface CacheEntry {
  answer: Answer;
  viewStates: unknown[];
  second: number;
}

function createContent(json: string): Content {
  return {
    json,
    etag: `"${hash('sha1', json, 'base64url')}"`,
    encode: memoizeResponses((encoding) => encodeJson(json, encoding)),
  };
}

function createAnswer(
  content: Content,
  route: PublicRoute,
  context: Context,
): Answer {
  const commonHeaders = Object.entries({
    ...publicHeaders(context),
    'cache-control': `public, max-age=${route.maxAgeSeconds}`,
    etag: `W/${content.etag}`,
    vary: 'Accept-Encoding',
  }).flat();

  return {
    content,
    notModifiedHeaders: commonHeaders,
    getResponse: memoizeResponses((encoding) => {
      const { body, headers } = content.encode(encoding);
      return { body, headers: [...commonHeaders, ...headers] };
    }),
  };
}

/**
 * Caches a route's answers until a view changes or the second ends. Unchanged
 * JSON keeps its ETag and its compressed bodies.
 *
 * @returns A function that creates the getter for one query's current answer.
 */
export function cacheAnswers(
  route: PublicRoute,
  context: Context,
): (query: unknown) => () => Answer {
  const entries = new Map<string, CacheEntry>();

  const hasCurrentViews = ({ viewStates }: CacheEntry): boolean =>
    route.views.every(
      (view, index) => context.read(view) === viewStates[index],
    );

  function getAnswer(query: unknown, key: string): Answer {
    const second = Math.floor(context.clock() / SECOND);
    const entry = entries.get(key);
    if (entry?.second === second && hasCurrentViews(entry)) return entry.answer;

    const json = JSON.stringify(route.answer(query, context));
    const previous = entry?.answer.content;
    const content = previous?.json === json ? previous : createContent(json);
    const answer = createAnswer(content, route, context);
    const viewStates = route.views.map(context.read);
    entries.set(key, { answer, viewStates, second });
    return answer;
  }

  return (query) => {
    const key = JSON.stringify(query);
    return () => getAnswer(query, key);
  };
}
