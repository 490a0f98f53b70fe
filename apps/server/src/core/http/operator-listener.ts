import formBody from '@fastify/formbody';
import rateLimit from '@fastify/rate-limit';
import { MINUTE } from '@jodi/railway/time';
import type { FastifyInstance, FastifyRequest, RouteOptions } from 'fastify';
import { liveDataUnavailable } from '../database/failures';
import { Refusal } from '../refusal';
import { admit } from './admit';
import { healthOf } from './health';
import { createListener, type ListenerOptions } from './listener';
import { describeApi } from './open-api';
import type { Gatekeeper, Key, OperatorRoute } from './operator-route';

declare module 'fastify' {
  interface FastifyRequest {
    key: Key;
    /** The body as it was sent, before its schema transformed it. */
    sentBody: unknown;
  }
}

interface Options extends ListenerOptions {
  gatekeeper: Gatekeeper;
}

// curl sends a body as a form unless it is told otherwise.
function requireJson({ mediaType }: FastifyRequest): void {
  if (mediaType === 'application/json') return;
  throw new Refusal('Send a body with Content-Type: application/json', 415);
}

function toFastifyRoute(route: OperatorRoute, options: Options): RouteOptions {
  const { store, gatekeeper } = options;
  const { params, query, body } = route;

  async function checkKey(request: FastifyRequest): Promise<void> {
    request.key = await admit(request, route, options);
  }

  return {
    method: route.method,
    url: route.path,
    config: { route },
    schema: {
      ...(params && { params }),
      ...(query && { querystring: query }),
      ...(body && { body }),
    },
    // A stranger's body is read only where the key may be in it.
    onRequest: route.secretIn ? [] : checkKey,
    async preValidation(request) {
      if (route.secretIn) await checkKey(request);
      else if (body) requireJson(request);
      request.sentBody = request.body;
    },
    async handler(request, reply) {
      if (route.isLive && !store.isFresh()) throw liveDataUnavailable();

      const { key, method, url: path, sentBody } = request;
      const answer = await store.transact(async (transaction) => {
        const context = { ...transaction, key };
        const result = await route.handle(request, context);
        if (route.role === 'full' && route.method !== 'GET') {
          await gatekeeper.record(context, { method, path, body: sentBody });
        }
        return result;
      });

      if (route.contentType) reply.type(route.contentType);
      return reply.code(answer === undefined ? 204 : 200).send(answer);
    },
  };
}

/** The private listener, by which the server learns where the trains are. */
export async function createOperatorListener(
  routes: readonly OperatorRoute[],
  options: Options,
): Promise<FastifyInstance> {
  const { store, limits } = options;
  const app = createListener(options);
  app.decorateRequest('key');
  app.decorateRequest('sentBody');

  await app.register(formBody);
  await app.register(rateLimit, {
    hook: 'preValidation',
    max: limits.requestsPerKeyPerMinute,
    timeWindow: MINUTE,
    keyGenerator: (request) => request.key.id,
    errorResponseBuilder: (_request, { max, after }) =>
      new Refusal(
        `A key may make ${max} requests a minute. Try again in ${after}.`,
        429,
      ),
  });
  const descriptionRoute = await describeApi(app);

  app.get('/health', { config: { rateLimit: false } }, (_request, reply) => {
    const health = healthOf(store);
    return reply.code(health.status === 'ok' ? 200 : 503).send(health);
  });

  for (const route of [...routes, descriptionRoute]) {
    app.route(toFastifyRoute(route, options));
  }
  return app;
}
