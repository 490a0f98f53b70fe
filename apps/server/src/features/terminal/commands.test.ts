import { iso } from '@jodi/railway/test';
import { expect, test } from 'vitest';
import { startTerminals } from './test/terminals';

const { server, rowsOf } = await startTerminals();

const ops = (line: string, ...rest: string[]) =>
  server.ops('terminal', ...line.split(' '), ...rest);

test('staff see a train through, and are shown what riders see', async () => {
  await ops('expected sc 12760 --arrival 18:45');
  await ops('platform Sc 12760 4');
  await ops('platform SC 12760 7');
  await server.setTime('18:52');
  await ops('arrived sc 12760 18:46');

  expect(await ops('departed sc 12760')).toBe(
    [
      'Train  Name               Kind  Scheduled         Expected         Platform   Status',
      '12760  Charminar Express  ARR   2027-01-13 18:20  18:46 (+26 min)  7 (was 4)  Arrived',
      '12760  Charminar Express  DEP   2027-01-13 18:25  18:52 (+27 min)  7 (was 4)  Departed',
    ].join('\n'),
  );
  expect(await ops('board sc')).toContain('18:52 (+27 min)');
});

test('a time is the one nearest to now, unless its day is given', async () => {
  await ops('expected hyb 12025 --arrival', 'tomorrow 14:40');
  await ops('expected sc 12738 --departure 00:10');

  expect(await rowsOf('HYB 12025')).toMatchObject([
    { expected: iso('2027-01-14 14:40') },
  ]);
  expect((await rowsOf('SC 12738'))[1]?.expected).toBe(iso('2027-01-14 00:10'));
});

test.each([
  ['expected', ['--departure', '18:30']],
  ['platform', ['4']],
  ['arrived', []],
  ['departed', []],
  ['cancel', []],
])('undo takes back %s', async (command, rest) => {
  const before = await rowsOf('KCG 12862');

  await ops(`${command} kcg 12862 --date today`, ...rest);
  expect(await rowsOf('KCG 12862')).not.toEqual(before);
  await ops(`undo kcg 12862 ${command}`);
  expect(await rowsOf('KCG 12862')).toEqual(before);
});

test('cancelling says where else the train is still listed', async () => {
  expect(await ops('cancel hyb 12760')).toContain(
    'It also calls at SC, which is cancelled separately.',
  );
});

test("a special's names are filed by script, and its times by its date", async () => {
  await ops(
    'add sc 07001 --date tomorrow --arrival 9:05 --departure 09:15 --from Bidar --to काकीनाडा Kakinada --name',
    'Sankranti Special',
    'సంక్రాంతి స్పెషల్',
  );

  expect(await rowsOf('SC 07001')).toMatchObject([
    {
      scheduled: iso('2027-01-14 09:05'),
      trainName: { en: 'Sankranti Special', te: 'సంక్రాంతి స్పెషల్' },
      destination: { en: 'Kakinada', hi: 'काकीनाडा' },
    },
    { scheduled: iso('2027-01-14 09:15') },
  ]);
  expect(await ops('remove sc 07001')).toBe('Removed 07001.');
});

test.each([
  ['expected sc 12760', 'Give --arrival, --departure or both'],
  ['expected sc 12760 --arrival soon', '"soon" is not a time'],
  ['board bmt', 'code must be SC, HYB or KCG'],
  ['add sc 1 --name Holiday Special', 'in quotes: "Holiday Special"'],
])('"%s" fails with: %s', async (line, message) => {
  await expect(ops(line)).rejects.toThrow(message);
});
