import type { TerminalMovement } from '@jodi/railway/wire';
import { beforeEach } from 'vitest';
import { withDatabase } from '../../../core/database/with-database';
import { aSharedServer } from '../../../test/builders';

/** A server that each test finds at Wednesday 18:00, with nothing reported. */
export async function startTerminals() {
  const server = await aSharedServer();
  beforeEach(async () => {
    await withDatabase(server.databaseUrl, (db) =>
      db.deleteFrom('terminalVisits').execute(),
    );
    await server.setTime('18:00');
  });

  const board = async (code: string) =>
    (await server.rows(`/live/terminal?code=${code}`)) as TerminalMovement[];

  return {
    server,
    board,

    /** What riders get for a train at a terminal: `SC 12760`. */
    async rowsOf(visit: string) {
      const [code = '', trainNo] = visit.split(' ');
      return (await board(code)).filter((row) => row.trainNo === trainNo);
    },

    update(visit: string, changes: object) {
      const [terminalCode, trainNo] = visit.split(' ');
      return server.operator('POST', '/terminal/updates', [
        { terminalCode, trainNo, ...changes },
      ]);
    },
  };
}
