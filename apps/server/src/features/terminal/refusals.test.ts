import { iso } from '@jodi/railway/test';
import { expect, test } from 'vitest';
import { startTerminals } from './test/terminals';

const { server, board, update } = await startTerminals();

const refusal = (status: number, words: string) => ({
  status,
  body: { message: expect.stringContaining(words) },
});

test.each([
  ['BMT 12760', {}, 400, 'terminalCode must be SC, HYB or KCG'],
  ['SC 99999', {}, 404, 'Train 99999 is not due at SC in the next 24 hours'],
  ['SC 12785', {}, 404, 'It calls at KCG.'],
  ['SC 12720', { date: '2027-01-14' }, 404, 'not due at SC on 2027-01-14'],
  ['SC 12760', { date: '2026-01-13' }, 400, 'is not between 2027-01-10 and'],
  ['SC 12760', { platform: 'seven' }, 400, 'platform must be a platform'],
  ['SC 12760', { platfrom: '7' }, 400, 'platfrom is not a known field'],
  ['SC 12760', { expectedArrival: '18:45' }, 400, 'must be a time with'],
  ['SC 12760', { arrivedAt: iso('18:20') }, 400, 'is in the future'],
  ['SC 12760', { expectedDeparture: iso('18:10') }, 400, 'too long before'],
  ['SC 12760', { expectedArrival: iso('2027-01-17 18:00') }, 400, '72 hours'],
  ['HYB 12760', { arrivedAt: iso('18:00') }, 400, 'starts at HYB'],
  ['HYB 17648', { expectedDeparture: iso('20:00') }, 400, 'ends at HYB'],
  [
    'SC 12760',
    { expectedArrival: iso('19:00'), expectedDeparture: iso('18:50') },
    400,
    'before it arrives',
  ],
])('%s %j is refused with %i: %s', async (visit, changes, status, words) => {
  expect(await update(visit, changes)).toEqual(refusal(status, words));
});

test.each([
  [{ cancelled: true }, { platform: '4' }, 'is cancelled'],
  [{ departedAt: iso('18:00') }, { cancelled: true }, 'has departed'],
  [
    { arrivedAt: iso('17:55') },
    { expectedArrival: iso('18:30') },
    'has arrived',
  ],
])('after %j, %j is refused: the train %s', async (said, changes, state) => {
  await update('KCG 12862', said);

  expect(await update('KCG 12862', changes)).toEqual(
    refusal(409, `Train 12862 ${state}. Undo that first.`),
  );
});

test('a batch with one bad row changes nothing, and names the row', async () => {
  const before = await board('SC');
  const good = { terminalCode: 'SC', trainNo: '12760', platform: '4' };

  expect(
    await server.operator('POST', '/terminal/updates', [
      good,
      { ...good, trainNo: '99999' },
    ]),
  ).toEqual(refusal(404, 'Row 2: Train 99999'));
  expect(
    await server.operator('POST', '/terminal/updates', Array(501).fill(good)),
  ).toEqual(refusal(400, 'at most 500 rows'));
  expect(await board('SC')).toEqual(before);
});
