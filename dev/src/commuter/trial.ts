import { MINUTE, type Instant, type TimeWindow } from '@jodi/railway/time';
import type { LiveCommuterTrain } from '@jodi/railway/wire';
import { createOperatorClient, withDatabase } from '@jodi/server';
import { startTestServer } from '@jodi/server/test';
import { createFleet } from './fleet';
import { score, type Score, type Shown } from './score';
import { FIX_EVERY } from './tracker';
import type { Working } from './working';

export { workDay } from './rakes';

/**
 * Sends rakes' fixes to a real server, as fast as it takes them, and holds what
 * it reports against what the trains really did.
 */
export async function tryTrackers(
  rakes: Working[][],
  seed: string,
): Promise<Score & { fixes: number; sendingMs: number }> {
  const day: TimeWindow = {
    start: Math.min(...rakes.flat().map(({ start }) => start)) - 5 * MINUTE,
    end: Math.max(...rakes.flat().map(({ end }) => end)) + 10 * MINUTE,
  };
  let now: Instant = day.start - (day.start % FIX_EVERY);
  const server = await startTestServer({
    clock: () => now,
    limits: { requestsPerKeyPerMinute: 1e6 },
  });

  try {
    const operator = createOperatorClient(server.operatorUrl, server.key);
    const fleet = createFleet({ ...server, operator, seed });
    await fleet.enlist(rakes, now);

    const shown: Shown[] = [];
    let sendingMs = 0;
    for (; now <= day.end; now += FIX_EVERY) {
      const began = performance.now();
      await fleet.sendUntil(now);
      sendingMs += performance.now() - began;

      const rows = (await server.rows('/live/commuter')) as LiveCommuterTrain[];
      for (const { trainNo, state, lastStationId } of rows) {
        if (state === 'departed')
          shown.push({ trainNo, stationId: lastStationId, at: now });
      }
    }

    return await withDatabase(server.databaseUrl, async (db) => {
      const rows = await db.selectFrom('reports').selectAll().execute();
      const reports = rows.map((row) => ({ ...row, at: row.at.getTime() }));
      const fixes = await db.selectFrom('fixes').select('keyId').execute();
      return {
        ...score(rakes, reports, shown),
        fixes: fixes.length,
        sendingMs,
      };
    });
  } finally {
    await server.close();
  }
}
