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

test('an expected time is the coming one, unless its day is given', async () => {
  await ops('expected hyb 12025 --arrival', 'tomorrow 14:40');
  await ops('expected sc 12738 --departure 00:10');

  expect(await rowsOf('HYB 12025')).toMatchObject([
    { expected: iso('2027-01-14 14:40') },
  ]);
  expect((await rowsOf('SC 12738'))[1]?.expected).toBe(iso('2027-01-14 00:10'));
});

test('an expected time may be over 12 hours ahead', async () => {
  await server.setTime('11:00');
  await ops('expected hyb 12760 --departure 23:45');

  expect(await rowsOf('HYB 12760')).toMatchObject([{ expected: iso('23:45') }]);
});

test("a delay to yesterday's train is not read as last night's time", async () => {
  await server.setTime('08:00');
  await ops('expected hyb 12760 --date yesterday --departure 21:00');

  expect(await rowsOf('HYB 12760')).toContainEqual(
    expect.objectContaining({ expected: iso('21:00') }),
  );
});

test('an expected time is on a future --date', async () => {
  expect(
    await ops('expected hyb 12760 --date friday --departure 19:30'),
  ).toContain('2027-01-15 18:00  19:30 (+90 min)');
});

test("a special's halt may cross midnight", async () => {
  await ops(
    'add sc 07002 --arrival 23:55 --departure 00:05 --name Special --from Bidar --to Kakinada',
  );

  expect(await rowsOf('SC 07002')).toMatchObject([
    { scheduled: iso('23:55') },
    { scheduled: iso('2027-01-14 00:05') },
  ]);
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

test('an undo without --date fails if it would change nothing', async () => {
  await ops('cancel kcg 12785 --date friday');

  await expect(ops('undo kcg 12785 cancel')).rejects.toThrow(
    'Train 12785 has nothing of that kind to undo on 2027-01-13',
  );
});

test('an undo with --date is idempotent', async () => {
  expect(await ops('undo kcg 12785 cancel --date today')).toContain(
    'Scheduled',
  );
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
  [
    'add sc 1 --arrival 21:30 --departure 21:20 --name A --from B --to C',
    'The departure must be within a day after the arrival',
  ],
  ['board bmt', 'code must be SC, HYB or KCG'],
  ['add sc 1 --name Holiday Special', 'in quotes: "Holiday Special"'],
])('"%s" fails with: %s', async (line, message) => {
  await expect(ops(line)).rejects.toThrow(message);
});
