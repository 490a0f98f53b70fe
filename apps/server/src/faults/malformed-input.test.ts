import {
  articleSchema,
  liveCommuterTrainSchema,
  terminalMovementSchema,
} from '@jodi/railway/wire';
import fc from 'fast-check';
import { sql } from 'kysely';
import * as v from 'valibot';
import { afterAll, expect, test } from 'vitest';
import { openDatabase } from '../core/database/database';
import { jsonSchemaOf } from '../core/http/open-api';
import { aSharedServer } from '../test/builders';
import { nearMiss } from '../test/near-misses';
import { features } from '../wiring';

fc.configureGlobal({ seed: 7, numRuns: 100 });

const server = await aSharedServer();
const trackerKey = await server.createKey('tracker');
const db = openDatabase(server.databaseUrl, { connect: 60_000 });
afterAll(() => db.destroy());

const tables = (await db.introspection.getTables()).map(
  ({ name }) => sql`select xmin, ctid from ${sql.table(name)}`,
);
/** Differs after any insert, update or delete. */
async function fingerprint() {
  const { rows } = await sql`
    select md5(string_agg(version::text, '' order by version::text))
    from (${sql.join(tables, sql` union all `)}) as version
  `.execute(db);
  return rows;
}

const inputFor = (schema) =>
  schema ? nearMiss(jsonSchemaOf(schema)) : fc.constant(undefined);

const asText = (value) =>
  typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value);

function urlOf(origin, path, params, query) {
  const url = new URL(
    path.replaceAll(/:(\w+)/g, (_, name) =>
      encodeURIComponent(asText(params?.[name])),
    ),
    origin,
  );
  for (const [name, values] of Object.entries(query ?? {}).slice(0, 20)) {
    for (const value of [values].flat()) {
      url.searchParams.append(name, asText(value));
    }
  }
  return url;
}

async function expectTakenOrRefused(url, init?) {
  const before = await fingerprint();
  const response = await fetch(url, init);
  const text = await response.text();
  if (response.ok) return;

  expect(response.status, text).toBeLessThan(500);
  expect(JSON.parse(text).message).toMatch(/\w/);
  expect(await fingerprint()).toEqual(before);
}

function send({ method, secretIn }, url, body) {
  if (secretIn) url.searchParams.set('id', trackerKey);
  const headers = new Headers({ authorization: `Bearer ${server.key}` });
  if (body) headers.set('content-type', 'application/json');
  return expectTakenOrRefused(url, { method, headers, body });
}

const routes = features
  .flatMap(({ operatorRoutes = [] }) => operatorRoutes)
  .filter(({ params, query, body }) => params ?? query ?? body);

test.each(routes)('$method $path takes input or refuses it whole', (route) =>
  fc.assert(
    fc.asyncProperty(
      ...[route.params, route.query, route.body].map(inputFor),
      (params, query, body) =>
        send(
          route,
          urlOf(server.operatorUrl, route.path, params, query),
          JSON.stringify(body),
        ),
    ),
  ),
);

test('bytes that are not JSON are refused', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...routes.filter(({ body }) => body)),
      fc.uint8Array({ minLength: 1 }),
      (route, bytes) =>
        send(route, urlOf(server.operatorUrl, route.path), bytes),
    ),
  ));

test.each(features.flatMap(({ publicRoutes = [] }) => publicRoutes))(
  "a rider's query cannot break $path",
  ({ path, query: schema }) =>
    fc.assert(
      fc.asyncProperty(inputFor(schema), (query) =>
        expectTakenOrRefused(urlOf(server.publicUrl, path, {}, query)),
      ),
    ),
);

test.each([
  ['/live/commuter', liveCommuterTrainSchema],
  ['/live/terminal?code=SC', terminalMovementSchema],
  ['/articles?kind=info', articleSchema],
])('after all that was taken, the app can read %s', async (path, row) => {
  expect(v.parse(v.array(row), await server.rows(path))).not.toEqual([]);
});
