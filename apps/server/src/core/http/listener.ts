import Fastify, { type FastifyError, type FastifyInstance } from 'fastify';
import type * as v from 'valibot';
import { databaseRefusal } from '../database/failures';
import type { Limits } from '../limits';
import type { Log } from '../log';
import { Refusal } from '../refusal';
import type { Store } from '../store/store';
import { validate } from '../validate';
import { createHttpServer, type FastPath } from './http-server';

export interface ListenerOptions {
  store: Store;
  limits: Limits;
  log: Log;
}

function refusalFor(error: FastifyError, limits: Limits): Refusal | undefined {
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new Refusal(`The body is over ${limits.bodyBytes / 1024} KB`, 413);
  }
  return error.statusCode
    ? new Refusal(error.message, error.statusCode)
    : databaseRefusal(error);
}

/**
 * What both listeners share: valibot schemas, and failures as `{ message }`.
 * Requests are never logged, since they hold riders' addresses and keys.
 */
export function createListener(
  { limits, log }: ListenerOptions,
  fastPath?: FastPath,
): FastifyInstance {
  const app = Fastify({
    bodyLimit: limits.bodyBytes,
    serverFactory: (handleRequest) => createHttpServer(handleRequest, fastPath),
  });

  app.setValidatorCompiler<v.GenericSchema>(
    ({ schema, httpPart = 'request' }) =>
      (input) =>
        validate(schema, input ?? undefined, `The ${httpPart}`),
  );

  app.setNotFoundHandler((_request, reply) =>
    reply.code(404).send({ message: 'There is no such route' }),
  );

  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const refusal = refusalFor(error, limits);
    if (!refusal) {
      const { url = '' } = request.routeOptions;
      log(`${request.method} ${url} failed: ${error.stack ?? error.message}`);
    }
    return reply
      .code(refusal?.statusCode ?? 500)
      .send({ message: refusal?.message ?? 'The server failed. See its log.' });
  });

  // Closing would otherwise wait for each busy connection to idle out.
  app.addHook('preClose', (done) => {
    app.server.keepAliveTimeout = 1;
    done();
  });

  return app;
}

/**
 * Starts listening, and gives the address to call from this machine.
 *
 * @param portSetting The setting to name if the port is taken.
 */
export async function listen(
  app: FastifyInstance,
  address: { host: string; port: number },
  portSetting: string,
): Promise<string> {
  try {
    return await app.listen(address);
  } catch (cause) {
    if ((cause as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw cause;
    throw new Error(
      `Port ${address.port} is taken. Stop what is using it, or set ${portSetting} to another.`,
      { cause },
    );
  }
}
