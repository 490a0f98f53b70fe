import { seededRandom } from '@jodi/dev/random';
import { network } from '@jodi/railway/bundled/network';
import { trackSections } from '@jodi/railway/bundled/track';
import { india } from '@jodi/railway/test';
import { SECOND } from '@jodi/railway/time';
import { pathBetween, placeAt } from '@jodi/railway/track';
import { withDatabase } from '../../../core/database/with-database';
import type { TestServer } from '../../../test';
import type { Fix } from '../domain/fix';

/**
 * The fixes of a rake that moves evenly between halts on a route, each a
 * station or so many km past one: `LPI 17:50-17:55, CDNR+1 18:00-18:20`.
 */
export function drive(
  routeId: string,
  text: string,
  { everySeconds = 10, noiseMetres = 50 } = {},
): Fix[] {
  const route = network.route(routeId);
  const path = pathBetween(trackSections, route, {
    fromId: route.stationIds[0],
    toId: route.stationIds.at(-1),
  });
  const halts = text.split(', ').map((halt) => {
    const [place, times] = halt.split(' ');
    const [stationId, past = 0] = place.split('+');
    return { km: path.stationKm.get(stationId), past: Number(past), times };
  });
  const way = Math.sign(halts.at(-1).km - halts[0].km);
  const points = halts.flatMap(({ km, past, times }) =>
    times.split('-').map((time) => ({ km: km + way * past, at: india(time) })),
  );

  const random = seededRandom(text);
  const noise = () => random.normal(noiseMetres / 111_000);
  const fixes = [];
  for (
    let { at } = points[0];
    at < points.at(-1).at;
    at += everySeconds * SECOND
  ) {
    const next = points.findIndex((point) => point.at > at);
    const [from, to] = points.slice(next - 1);
    const share = (at - from.at) / (to.at - from.at);
    const { lat, lon } = placeAt(path, from.km + (to.km - from.km) * share);
    fixes.push({ at, lat: lat + noise(), lon: lon + noise() });
  }
  return fixes;
}

/** Makes a tracker, gives it some of today's trains, and gives its id. */
export async function aTracker(
  server: TestServer,
  name: string,
  ...trainNos: string[]
) {
  const id = await server.createKey('tracker', name);
  if (trainNos.length > 0) await server.ops('assign', name, ...trainNos);
  return id;
}

/** Calls the tracker endpoint as a device does, with no key in a header. */
export async function osmand(
  server: TestServer,
  query: string,
  init?: RequestInit,
) {
  const response = await fetch(`${server.operatorUrl}/osmand?${query}`, init);
  return { status: response.status, body: await response.json() };
}

export async function sendFixes(server: TestServer, id: string, fixes: Fix[]) {
  for (const { lat, lon, at } of fixes) {
    const { body } = await osmand(
      server,
      `id=${id}&lat=${lat}&lon=${lon}&timestamp=${at}`,
    );
    if (!body.isKept) throw new Error(JSON.stringify(body));
  }
}

export const rowsOf = (server: TestServer, table: 'fixes' | 'reports') =>
  withDatabase(server.databaseUrl, (db) =>
    db
      .selectFrom(table)
      .selectAll()
      .orderBy(table === 'fixes' ? 'at' : 'scheduledAt')
      .orderBy('at')
      .execute(),
  );
