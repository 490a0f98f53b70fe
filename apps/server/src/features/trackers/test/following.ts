import { india } from '@jodi/railway/test';
import { SECOND } from '@jodi/railway/time';
import { expect } from 'vitest';
import { aServer } from '../../../test/builders';
import type { Fix } from '../domain/fix';
import { aTracker, rowsOf, sendFixes } from './builders';

/** A server, and one tracked rake that works some of Wednesday's trains. */
export async function aRake(...trainNos: string[]) {
  const server = await aServer();
  const id = await aTracker(server, 'rake', ...trainNos);

  const reports = async () =>
    (await rowsOf(server, 'reports'))
      .filter(({ retractedAt }) => !retractedAt)
      .map(({ trainNo, event, stationId, at }) => ({
        words: `${trainNo} ${event} ${stationId}`,
        at: at.getTime(),
      }));

  return {
    server,
    id,

    /** Sends fixes with the server's clock at a time. */
    async send(time: string, fixes: Fix[]) {
      await server.setTime(time);
      await sendFixes(server, id, fixes);
    },

    /** What riders are told: `47188 departed CDNR`. */
    feed: async () =>
      (await server.rows('/live/commuter')).map(
        (row) => `${row.trainNo} ${row.state} ${row.lastStationId}`,
      ),

    /** Expects just these reports, and any time given to within 30 s. */
    async expectReports(...expected: string[]) {
      const made = await reports();
      expect(made.map(({ words }) => words)).toEqual(
        expected.map((text) => text.split(' ', 3).join(' ')),
      );
      made.forEach(({ words, at }, index) => {
        const time = expected[index].split(' ')[3];
        const error = time ? Math.abs(at - india(time)) : 0;
        expect(error, words).toBeLessThanOrEqual(30 * SECOND);
      });
    },
  };
}
