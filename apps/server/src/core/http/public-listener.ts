import type { FastifyInstance } from 'fastify';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { liveDataUnavailable } from '../database/failures';
import { cacheAnswers, type CachedAnswer } from './answer-cache';
import { createListener, type ListenerOptions } from './listener';
import { encodingFor } from './prepared-answer';
import { publicHeaders } from './public-headers';
import type { PublicRoute } from './public-route';

/** Returns the current answer for one URL, or undefined if its views are stale. */
type AnswerGetter = () => CachedAnswer | undefined;

const PREFLIGHT_HEADERS = {
  'access-control-allow-headers': '*',
  'access-control-max-age': 86_400,
};

// The app requests six URLs. Unknown query parameters can produce any number.
const MAX_VALIDATED_URLS = 100;

function sendAnswer(
  { etag, headers, encodedIn }: CachedAnswer,
  request: IncomingMessage,
  response: ServerResponse,
): void {
  if (request.headers['if-none-match']?.includes(etag)) {
    response.writeHead(304, headers).end();
    return;
  }

  const encoded = encodedIn(encodingFor(request.headers['accept-encoding']));
  response.writeHead(200, headers.concat(encoded.headers)).end(encoded.body);
}

/** The riders' listener: no keys, no writes, and no query to the database. */
export function createPublicListener(
  routes: readonly PublicRoute[],
  options: ListenerOptions,
): FastifyInstance {
  const { context, isFresh } = options.store;
  const validatedUrls = new Map<string | undefined, AnswerGetter>();

  // A repeated GET skips Fastify's routing and validation.
  const app = createListener(options, (request, response) => {
    const answer =
      request.method === 'GET' && validatedUrls.get(request.url)?.();
    if (!answer) return false;
    sendAnswer(answer, request, response);
    return true;
  });

  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.headers(publicHeaders(context));
    done();
  });

  for (const route of routes) {
    const getCachedAnswer = cacheAnswers(route, context);
    const schema = { querystring: route.query };

    app.get(route.path, { schema }, ({ query, url, raw }, reply) => {
      const getAnswer: AnswerGetter = () =>
        route.isLive && !isFresh(route.views)
          ? undefined
          : getCachedAnswer(query);
      const answer = getAnswer();
      if (!answer) throw liveDataUnavailable();

      if (validatedUrls.size >= MAX_VALIDATED_URLS) validatedUrls.clear();
      validatedUrls.set(url, getAnswer);
      sendAnswer(answer, raw, reply.hijack().raw);
    });

    app.options(route.path, (_request, reply) =>
      reply.code(204).headers(PREFLIGHT_HEADERS).send(),
    );
  }

  return app;
}
