import { iso } from '@jodi/railway/test';
import { expect, test } from 'vitest';
import { startTerminals } from './test/terminals';

const { server, rowsOf, update } = await startTerminals();

const add = (overrides: object = {}) =>
  server.operator('POST', '/terminal/specials', {
    terminalCode: 'sc',
    trainNo: '07001',
    trainName: { en: 'Sankranti Special', te: 'సంక్రాంతి స్పెషల్' },
    origin: { en: 'Secunderabad' },
    destination: { en: 'Kakinada' },
    departure: iso('21:30'),
    ...overrides,
  });

const remove = (trainNo: string) =>
  server.operator(
    'DELETE',
    `/terminal/specials?terminalCode=SC&trainNo=${trainNo}`,
  );

test('a special is listed, updated like any train, and removed', async () => {
  await add();
  await update('SC 07001', { platform: '9', expectedDeparture: iso('21:45') });

  expect(await rowsOf('SC 07001')).toMatchObject([
    {
      kind: 'DEP',
      trainName: { te: 'సంక్రాంతి స్పెషల్' },
      platform: '9',
      status: 'LATE',
    },
  ]);

  await remove('07001');
  expect(await rowsOf('SC 07001')).toEqual([]);
});

test('a special added weeks ahead appears a day before it leaves', async () => {
  await add({ departure: iso('2027-02-20 21:30') });
  expect(await rowsOf('SC 07001')).toEqual([]);

  await server.setTime('2027-02-19 21:30');
  expect(await rowsOf('SC 07001')).toHaveLength(1);
});

test.each([
  [{ departure: null }, 'A special needs an arrival, a departure or both'],
  [
    { arrival: iso('21:40') },
    'The departure must be within a day after the arrival',
  ],
  [{ trainNo: '12760' }, 'Train 12760 already calls at SC on 2027-01-13'],
  [{ origin: { te: 'కాకినాడ' } }, 'origin.en is missing'],
  [{ origin: { en: 'A\nB' } }, 'origin.en must be one line of plain text'],
  [
    { trainName: { en: 'x'.repeat(81) } },
    'trainName.en must have at most 80 characters',
  ],
])('a special with %j is refused: %s', async (overrides, message) => {
  expect((await add(overrides)).body).toEqual({ message });
});

test('a terminal takes 50 specials a day', async () => {
  for (let count = 0; count < 50; count++) await add({ trainNo: `0${count}` });

  expect((await add()).body).toEqual({
    message: 'SC already has 50 specials on 2027-01-13',
  });
});

test('a regular train cannot be removed', async () => {
  expect(await remove('12760')).toEqual({
    status: 409,
    body: { message: 'Train 12760 is in the timetable. Cancel it instead.' },
  });
});
