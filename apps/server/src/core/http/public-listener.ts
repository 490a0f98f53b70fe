import type { FastifyInstance } from 'fastify';
import { liveDataUnavailable } from '../database/failures';
import { cacheAnswers } from './answer-cache';
import { createListener, type ListenerOptions } from './listener';
import { encodingFor } from './prepared-answer';
import { publicHeaders } from './public-headers';
import type { PublicRoute } from './public-route';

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

  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.headers(publicHeaders(context));
    done();
  });

  for (const route of routes) {
    const answerTo = cacheAnswers(route, context);
    const schema = { querystring: route.query };

    app.get(route.path, { schema }, (request, reply) => {
      if (route.isLive && !isFresh(route.views)) throw liveDataUnavailable();

      const { etag, headers, encodedIn } = answerTo(request.query);
      // The answer is ready to the byte, so Fastify has nothing to add.
      const response = reply.hijack().raw;
      if (request.headers['if-none-match']?.includes(etag)) {
        response.writeHead(304, headers).end();
        return;
      }

      const encoded = encodedIn(
        encodingFor(request.headers['accept-encoding']),
      );
      response
        .writeHead(200, headers.concat(encoded.headers))
        .end(encoded.body);
    });

    app.options(route.path, (_request, reply) =>
      reply.code(204).headers(PREFLIGHT_HEADERS).send(),
    );
  }

  return app;
}
