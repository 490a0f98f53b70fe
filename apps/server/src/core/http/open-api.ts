import swagger from '@fastify/swagger';
import { toJsonSchema, type JsonSchema } from '@valibot/to-json-schema';
import type { FastifyInstance, FastifySchema } from 'fastify';
import * as v from 'valibot';
import manifest from '../../../package.json' with { type: 'json' };
import { refusalSchema } from './fields';
import { healthSchema } from './health';
import type { OperatorRoute } from './operator-route';

declare module 'fastify' {
  interface FastifyContextConfig {
    route?: OperatorRoute;
  }
}

/** A check written as code has no JSON Schema form, and is left out. */
export function jsonSchemaOf(schema: v.GenericSchema): JsonSchema {
  return toJsonSchema(schema, {
    target: 'openapi-3.0',
    typeMode: 'input',
    errorMode: 'ignore',
  });
}

function describeRoute(route: OperatorRoute): FastifySchema {
  const { params, query, body, response, contentType } = route;
  const answer = contentType
    ? { content: { [contentType]: { schema: { format: 'binary' } } } }
    : response
      ? jsonSchemaOf(response)
      : { type: 'null' };
  return {
    summary: route.summary,
    description: `Needs a ${route.role} key.`,
    security: route.secretIn ? [] : [{ key: [] }],
    params: params && jsonSchemaOf(params),
    querystring: query && jsonSchemaOf(query),
    body: body && jsonSchemaOf(body),
    response: {
      [(response ?? contentType) ? 200 : 204]: {
        description: 'Done. Any change is committed.',
        ...answer,
      },
      default: { description: 'Refused.', ...jsonSchemaOf(refusalSchema) },
    },
  };
}

function describeHealth(): FastifySchema {
  return {
    summary: 'Say whether this process can serve',
    response: {
      200: { description: 'It can.', ...jsonSchemaOf(healthSchema) },
      503: { description: 'It cannot.', ...jsonSchemaOf(healthSchema) },
    },
  };
}

/** Describes the routes added from now on, and gives the route that says so. */
export async function describeApi(
  app: FastifyInstance,
): Promise<OperatorRoute> {
  await app.register(swagger, {
    openapi: {
      info: { title: 'Jodi Rail operator API', version: manifest.version },
      components: {
        securitySchemes: { key: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: ({ url, route: { config } }) => ({
      url,
      schema: config?.route ? describeRoute(config.route) : describeHealth(),
    }),
  });

  return {
    method: 'GET',
    path: '/openapi.json',
    summary: 'This description',
    role: 'read-only',
    response: v.looseObject({ openapi: v.string() }),
    handle: () => app.swagger(),
  };
}
