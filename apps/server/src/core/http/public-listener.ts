import { SCHEDULE_VERSION_HEADER } from '@jodi/railway/wire';
import type { FastifyInstance } from 'fastify';
import { liveDataUnavailable } from '../database/failures';
import { cacheAnswers } from './answer-cache';
import { createListener, type ListenerOptions } from './listener';
import { encodingFor } from './prepared-answer';
import type { PublicRoute } from './public-route';

const EXPOSED_HEADERS = `Age, Date, ETag, ${SCHEDULE_VERSION_HEADER}`;

const PREFLIGHT_HEADERS = {
  'access-control-allow-headers': '*',
  'access-control-max-age': 86_400,
};

/** The riders' listener: no keys, no writes, and no query to the database. */
export function createPublicListener(
  routes: readonly PublicRoute[],
  options: ListenerOptions,
): FastifyInstance {
  const { context, isFresh } = options.store;
  const app = createListener(options);

  app.addHook('onRequest', (_request, reply, done) => {
    reply
      .header('access-control-allow-origin', '*')
      .header('access-control-expose-headers', EXPOSED_HEADERS)
      .header('date', new Date(context.clock()).toUTCString())
      .header(SCHEDULE_VERSION_HEADER, context.network.meta.version);
    done();
  });

  for (const route of routes) {
    const answerTo = cacheAnswers(route, context);
    const cacheControl = `public, max-age=${route.maxAgeSeconds}`;
    const schema = { querystring: route.query };

    app.get(route.path, { schema }, ({ query, headers }, reply) => {
      if (route.isLive && !isFresh(route.views)) throw liveDataUnavailable();

      const { etag, bodyIn } = answerTo(query);
      reply
        .header('cache-control', cacheControl)
        .header('etag', `W/${etag}`)
        .header('vary', 'Accept-Encoding');
      if (headers['if-none-match']?.includes(etag)) {
        reply.code(304).send();
        return;
      }

      const encoding = encodingFor(headers['accept-encoding']);
      if (encoding !== 'identity') reply.header('content-encoding', encoding);
      reply.type('application/json; charset=utf-8').send(bodyIn(encoding));
    });

    app.options(route.path, (_request, reply) =>
      reply.code(204).headers(PREFLIGHT_HEADERS).send(),
    );
  }

  return app;
}
