import { SECOND } from '@jodi/railway/time';
import type { Context } from '../feature';
import { prepareAnswer, type PreparedAnswer } from './prepared-answer';
import type { PublicRoute } from './public-route';

interface Entry {
  states: unknown[];
  second: number;
  answer: PreparedAnswer;
}

/**
 * Keeps a route's answers until a view changes or the clock moves on. One
 * that comes out the same keeps its tag and its compressed bodies.
 */
export function cacheAnswers(
  route: PublicRoute,
  context: Context,
): (query: unknown) => PreparedAnswer {
  const entries = new Map<string, Entry>();

  return (query) => {
    const key = JSON.stringify(query);
    const states = route.views.map(context.read);
    const second = Math.floor(context.clock() / SECOND);
    const kept = entries.get(key);
    if (
      kept?.second === second &&
      kept.states.every((state, index) => state === states[index])
    )
      return kept.answer;

    const json = JSON.stringify(route.answer(query, context));
    const answer =
      kept?.answer.json === json ? kept.answer : prepareAnswer(json);
    entries.set(key, { states, second, answer });
    return answer;
  };
}
