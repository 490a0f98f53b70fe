import type { FastifyInstance } from 'fastify';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { liveDataUnavailable } from '../database/failures';
import { cacheAnswers, type Answer } from './answer-cache';
import { chooseEncoding } from './encoding';
import { createListener, type ListenerOptions } from './listener';
import { publicHeaders } from './public-headers';
import type { PublicRoute } from './public-route';

/** Returns the current answer for one URL, or undefined if its views are stale. */
type AnswerGetter = () => Answer | undefined;

const PREFLIGHT_HEADERS = {
  'access-control-allow-headers': '*',
  'access-control-max-age': 86_400,
};

// The app requests six URLs. Unknown query parameters can produce any number.
const MAX_VALIDATED_URLS = 100;

function sendAnswer(
  { content, notModifiedHeaders, getResponse }: Answer,
  request: IncomingMessage,
  response: ServerResponse,
): void {
  if (request.headers['if-none-match']?.includes(content.etag)) {
    response.writeHead(304, notModifiedHeaders).end();
    return;
  }

  const encoding = chooseEncoding(request.headers['accept-encoding']);
  const { headers, body } = getResponse(encoding);
  response.writeHead(200, headers).end(body);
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
    const createAnswerGetter = cacheAnswers(route, context);
    const schema = { querystring: route.query };

    app.get(route.path, { schema }, ({ query, url, raw }, reply) => {
      const getCachedAnswer = createAnswerGetter(query);
      const getAnswer: AnswerGetter = () =>
        route.isLive && !isFresh(route.views) ? undefined : getCachedAnswer();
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
