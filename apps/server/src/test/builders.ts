import { network } from '@jodi/railway/bundled/network';
import { scheduledRunsOn, withLiveReports } from '@jodi/railway/runs';
import { iso, WEDNESDAY } from '@jodi/railway/test';
import { liveCommuterTrainSchema } from '@jodi/railway/wire';
import * as v from 'valibot';
import { afterAll, onTestFinished } from 'vitest';
import { createOwnDatabase } from './own-database';
import { startTestServer, type TestServer } from './test-server';

/** The address of an empty database that is dropped when the test ends. */
export async function aDatabase() {
  const { url, drop } = await createOwnDatabase();
  onTestFinished(drop);
  return url;
}

/** A test server that is closed when the test ends. */
export const aServer: typeof startTestServer = async (options) => {
  const server = await startTestServer(options);
  onTestFinished(server.close);
  return server;
};

/** A test server for all the tests of a file or group. */
export const aSharedServer: typeof startTestServer = async (options) => {
  const server = await startTestServer(options);
  afterAll(server.close);
  return server;
};

/** A report from its words: `47188 departed HTCY 18:16`. */
export function aReport(words: string) {
  const [trainNo, event, stationId, ...time] = words.split(' ');
  return { trainNo, event, stationId, at: iso(time.join(' ')) };
}

/** Moves the clock to each report's time, and sends it. */
export async function report(server: TestServer, ...reports: string[]) {
  for (const words of reports) {
    await server.setTime(words.split(' ').slice(3).join(' '));
    const { body } = await server.operator('POST', '/reports', [
      aReport(words),
    ]);
    if (body) throw new Error(JSON.stringify(body));
  }
}

/** A run as the app makes it out, from its timetable and the server's feed. */
export async function asRidersSee(
  server: TestServer,
  trainNo: string,
  serviceDate = WEDNESDAY,
) {
  const response = await fetch(`${server.publicUrl}/live/commuter`);
  const now = Date.parse(response.headers.get('date') ?? '');
  const rows = v.parse(v.array(liveCommuterTrainSchema), await response.json());
  return withLiveReports(
    scheduledRunsOn(network.trips, serviceDate),
    { rows, fetchedAt: now },
    network,
    now,
  ).find((run) => run.trainNo === trainNo && run.serviceDate === serviceDate);
}
