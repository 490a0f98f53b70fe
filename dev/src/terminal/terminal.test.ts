import { standingOf } from '@jodi/railway/board';
import { TERMINAL_CODES } from '@jodi/railway/network';
import { india } from '@jodi/railway/test';
import { dateAt, formatClock, HOUR } from '@jodi/railway/time';
import type { TerminalMovement } from '@jodi/railway/wire';
import { createOperatorClient } from '@jodi/server';
import { startTestServer } from '@jodi/server/test';
import { expect, onTestFinished, test } from 'vitest';
import { simulateTerminals } from '.';

async function simulate(start: string, seed = 'jodi') {
  const server = await startTestServer();
  onTestFinished(server.close);
  const call = createOperatorClient(server.operatorUrl, server.key);
  const refusals: string[] = [];
  const step = simulateTerminals({
    ...server,
    seed,
    clock: () => india(start),
    operator: (...request) =>
      call(...request).catch((error: Error) => {
        refusals.push(error.message);
        throw error;
      }),
  });

  async function stepTo(time: string) {
    await server.setTime(time);
    await step(india(time));
  }
  const board = async (code: string) =>
    (await server.rows(`/live/terminal?code=${code}`)) as TerminalMovement[];

  await stepTo(start);
  return { server, board, stepTo, refusals };
}

test.each(['18:00', '02:30', '07:15', '13:30', '2027-01-17 23:58'])(
  'started at %s, every terminal shows every status at once',
  async (start) => {
    const { board, refusals } = await simulate(start);

    expect(refusals).toEqual([]);
    for (const code of TERMINAL_CODES) {
      const rows = await board(code);
      expect(new Set(rows.map((row) => standingOf(row, india(start))))).toEqual(
        new Set([
          'scheduled',
          'onTime',
          'late',
          'overdue',
          'arrived',
          'departed',
          'cancelled',
        ]),
      );
      expect(rows.some((row) => row.previousPlatform)).toBe(true);
    }
  },
);

test('the server accepts a whole day of what it says', async () => {
  const { board, stepTo, refusals } = await simulate('18:00');

  for (let hours = 1; hours <= 24; hours++) {
    const now = india('18:00') + hours * HOUR;
    await stepTo(`${dateAt(now)} ${formatClock(now)}`);
  }

  expect(refusals).toEqual([]);
  expect((await board('SC')).map((row) => row.status)).toContain('DEPARTED');
});

test('the seed decides the delays', async () => {
  const boardOf = async (seed: string) =>
    (await simulate('18:00', seed)).board('SC');
  const board = await boardOf('one');

  expect(await boardOf('one')).toEqual(board);
  expect(await boardOf('two')).not.toEqual(board);
});

test('a train that a developer cancels stays so, and the rest run on', async () => {
  const { server, board, stepTo } = await simulate('18:00');

  await server.ops('terminal', 'cancel', 'sc', '12760');
  await stepTo('18:30');
  expect(await board('SC')).toContainEqual(
    expect.objectContaining({ trainNo: '12760', status: 'CANCELLED' }),
  );

  await stepTo('20:40');
  expect((await board('SC')).map((row) => row.status)).toContain('DEPARTED');
});
