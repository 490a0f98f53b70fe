import { MINUTE } from '@jodi/railway/time';
import { describe, expect, test } from 'vitest';
import { drive } from './test/builders';
import { aRake } from './test/following';

const SPARSE = { everySeconds: 30 };

describe('a rake that leaves LPI at 16:00, HYB at 17:20 and LPI at 18:50', () => {
  const aShuttle = () => aRake('47140', '47120', '47143');

  test('ends one train and begins the next as it turns round', async () => {
    const rake = await aShuttle();
    await rake.send(
      '17:25',
      drive('HYB-LPI', 'LKPL 17:13-17:14, HYB 17:17-17:21, LKPL 17:24-17:25'),
    );

    await rake.expectReports(
      '47140 arrived LKPL',
      '47140 departed LKPL 17:14',
      '47140 arrived HYB 17:17',
      '47120 arrived HYB',
      '47120 departed HYB 17:21',
      '47120 arrived LKPL 17:24',
    );
  });

  test('stays on the first train when it is held until the third is due', async () => {
    const rake = await aShuttle();
    await rake.send('19:03', [
      ...drive('HYB-LPI', 'LPI 15:59-16:00, CDNR+1 16:05'),
      ...drive('HYB-LPI', 'LPI 16:00, CDNR+1 16:05-18:57', {
        everySeconds: 900,
      }).slice(1),
      ...drive('HYB-LPI', 'CDNR+1 18:57, HFZ 19:01-19:02'),
    ]);

    expect(await rake.feed()).toEqual(['47140 standing HFZ']);
  });

  test('is on the third train if its tracker slept through the second', async () => {
    const rake = await aShuttle();
    await rake.send('19:03', [
      ...drive('HYB-LPI', 'LPI 15:59-16:00, CDNR 16:04-16:05'),
      ...drive('HYB-LPI', 'CDNR+1 18:57, HFZ 19:01-19:02'),
    ]);

    expect(await rake.feed()).toEqual([
      '47140 standing CDNR',
      '47143 standing HFZ',
    ]);
  });

  test('is on the third train if it sat out the first two unannounced', async () => {
    const rake = await aShuttle();
    await rake.send(
      '18:55',
      drive('HYB-LPI', 'LPI 18:20-18:50, CDNR 18:54-18:55', SPARSE),
    );

    expect(await rake.feed()).toEqual(['47143 standing CDNR']);
  });

  test('leaves its train where it turns back unannounced', async () => {
    const rake = await aShuttle();
    await rake.send(
      '17:40',
      drive('HYB-LPI', 'FNB 17:20, BMT 17:25-17:33, FNB 17:38-17:39'),
    );

    expect(await rake.feed()).toEqual([
      '47120 standing FNB',
      '47140 standing BMT',
    ]);
  });

  test('is on no train while it runs empty long before one is due', async () => {
    const rake = await aShuttle();
    await rake.send(
      '15:55',
      drive('HYB-LPI', 'LPI 15:28-15:30, BMT 15:55', SPARSE),
    );

    expect(await rake.feed()).toEqual([]);
  });

  test('is not taken for a cancelled train', async () => {
    const rake = await aShuttle();
    await rake.server.ops('cancel', '47143');
    await rake.send(
      '18:55',
      drive('HYB-LPI', 'CDNR 18:40, LPI 18:44-18:50, CDNR 18:54-18:55'),
    );

    await rake.expectReports(
      '47120 arrived CDNR',
      '47120 departed CDNR',
      '47120 arrived LPI 18:44',
    );
  });

  test('follows trains that are cut short to meet half way', async () => {
    const rake = await aShuttle();
    await rake.server.ops('end', '47120', 'hfz');
    await rake.server.ops('start', '47143', 'hfz');
    await rake.send(
      '19:07',
      drive('HYB-LPI', 'HTCY 18:50-18:51, HFZ 18:55-19:02, HTCY 19:06-19:07'),
    );

    expect(await rake.feed()).toEqual(['47143 standing HTCY']);
  });
});

test('a rake keeps to its own line where two cross at Ammuguda', async () => {
  const rake = await aRake('47254');
  await rake.server.ops(
    'special',
    '07001',
    'rko=19:00',
    'amq=19:02',
    'cvb=19:05',
  );
  await rake.server.ops('assign', 'rake', '07001');
  await rake.send(
    '19:10',
    drive('GT-LPI', 'BDNH 18:56-18:57, AMGU 19:01-19:03, NDMH 19:08-19:09'),
  );

  await rake.expectReports(
    '47254 arrived BDNH',
    '47254 departed BDNH 18:57',
    '47254 arrived AMGU 19:01',
    '47254 departed AMGU 19:03',
    '47254 arrived NDMH 19:08',
  );
});

test('after midnight a rake is still on last night’s train', async () => {
  const rake = await aRake('47220');
  const fixes = drive('FM-LPI', 'SJVP 22:59-23:00, BMT 23:04-23:05');
  await rake.send(
    '2027-01-14 00:05',
    fixes.map((fix) => ({ ...fix, at: fix.at + 60 * MINUTE })),
  );

  expect(await rake.server.rows('/live/commuter')).toMatchObject([
    { trainNo: '47220', serviceDate: '2027-01-13', lastStationId: 'BMT' },
  ]);
});

test('a tracker that is assigned late reports from its next fix', async () => {
  const rake = await aRake();
  const fixes = drive('FM-LPI', 'LPI 17:54-17:55, CDNR 17:58-18:00');
  await rake.send('18:00', fixes.slice(0, -1));
  expect(await rake.feed()).toEqual([]);

  await rake.server.ops('assign', 'rake', '47188');
  await rake.send('18:00', fixes.slice(-1));
  expect(await rake.feed()).toEqual(['47188 standing CDNR']);
});
