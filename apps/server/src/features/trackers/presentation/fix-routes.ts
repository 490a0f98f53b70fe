import * as v from 'valibot';
import { operatorRoute } from '../../../core';
import { takeFix } from '../data/take-fix';
import { fixIn } from '../domain/fix';
import { bodySchema, deviceIdIn, querySchema, readingIn } from './osmand';

export const fixRoutes = (['GET', 'POST'] as const).map((method) =>
  operatorRoute({
    method,
    path: '/osmand',
    summary: "Send a tracker's position, in the OsmAnd protocol",
    role: 'tracker',
    secretIn: deviceIdIn,
    query: querySchema,
    body: method === 'POST' ? bodySchema : undefined,
    response: v.object({ isKept: v.boolean(), reason: v.optional(v.string()) }),
    async handle({ query, body }, context) {
      const found = fixIn(readingIn(query, body), context.clock());
      // Not a refusal: Traccar Client would send it for ever, and nothing newer.
      if ('flaw' in found) return { isKept: false, reason: found.flaw };

      await takeFix(context, found.fix);
      return { isKept: true };
    },
  }),
);
