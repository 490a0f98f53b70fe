import { network } from '@jodi/railway/bundled/network';
import { india, iso } from '@jodi/railway/test';
import { expect, test } from 'vitest';
import { aServer } from '../../test/builders';
import { drive, rowsOf, sendFixes } from './test/builders';
import { aRake } from './test/following';

const JOURNEY =
  'LPI 17:53-17:55, CDNR 17:58-18:00, HFZ 18:05-18:07, HFZ+1 18:08';
const FIXES = drive('FM-LPI', JOURNEY);
const REPORTS = [
  '47188 arrived LPI',
  '47188 departed LPI 17:55',
  '47188 arrived CDNR 17:58',
  '47188 departed CDNR 18:00',
  '47188 arrived HFZ 18:05',
  '47188 departed HFZ 18:07',
];

const between = (start, end, fixes = FIXES) =>
  fixes.filter(({ at }) => at >= india(start) && at < india(end));

test.each([
  [10, 50],
  [5, 50],
  [45, 10],
])(
  'a fix every %i s with %i m of noise gives each call once',
  async (everySeconds, noiseMetres) => {
    const rake = await aRake('47188');
    await rake.send(
      '18:08',
      drive('FM-LPI', JOURNEY, { everySeconds, noiseMetres }),
    );

    await rake.expectReports(...REPORTS);
  },
);

test('riders see a train at the platform until it has really left', async () => {
  const rake = await aRake('47188');
  await rake.send('17:58', between('17:53', '17:58'));

  for (const fix of between('17:58', '18:00')) {
    await rake.send('18:00', [fix]);
    expect(await rake.feed()).toEqual(['47188 standing CDNR']);
  }
  await rake.send('18:01', between('18:00', '18:01'));
  expect(await rake.feed()).toEqual(['47188 departed CDNR']);
});

test('a train held 40 min at a signal stays live, and grows later', async () => {
  const rake = await aRake('47188');
  await rake.send(
    '18:42',
    drive('FM-LPI', 'LPI 17:55, CDNR 17:58-18:00, CDNR+1.5 18:02-18:42:01', {
      everySeconds: 30,
    }),
  );

  expect(await rake.server.rows('/live/commuter')).toMatchObject([
    {
      state: 'departed',
      lastStationId: 'CDNR',
      lastReportedAt: iso('18:42'),
      delayMin: 36,
    },
  ]);
});

test('a tracker that wakes between stations is placed after the last one', async () => {
  const rake = await aRake('47188');
  await rake.send('18:04', between('18:02', '18:04'));

  await rake.expectReports('47188 departed CDNR 18:00');
});

test('a station passed in a gap is reported, and timed once the fixes come', async () => {
  const rake = await aRake('47188');
  await rake.send('18:04', [
    ...between('17:53', '17:57'),
    ...between('18:03', '18:04'),
  ]);
  expect(await rake.feed()).toEqual(['47188 departed CDNR']);

  for (const late of between('17:57', '18:03')) {
    await rake.send('18:04', [late]);
    expect(await rake.feed()).toEqual(['47188 departed CDNR']);
  }
  await rake.expectReports(...REPORTS.slice(0, 4));
});

test('fixes that come newest first, and then again, give the same calls', async () => {
  const rake = await aRake('47188');
  await rake.send('18:08', FIXES.toReversed());
  await rake.expectReports(...REPORTS);

  const before = await rowsOf(rake.server, 'reports');
  await rake.send('18:08', FIXES);
  expect(await rowsOf(rake.server, 'reports')).toEqual(before);
});

test('two server processes can take a tracker’s fixes between them', async () => {
  const rake = await aRake('47188');
  const { databaseUrl } = rake.server;
  const servers = [rake.server, await aServer({ databaseUrl })];
  for (const server of servers) await server.setTime('18:08');

  await Promise.all(
    servers.map((server, turn) =>
      sendFixes(
        server,
        rake.id,
        FIXES.filter((_fix, index) => index % 2 === turn),
      ),
    ),
  );
  await rake.expectReports(...REPORTS);
});

test.each([
  ['off the line', { lat: 17.52, lon: 78.4 }],
  ['to the next station', network.station('HFZ')],
  ['back to the last station', network.station('LPI')],
  ['to the end of the run', network.station('FM')],
])('half a minute’s jump %s moves no train', async (_where, { lat, lon }) => {
  const rake = await aRake('47188');
  const jumps = between('17:59', '17:59:30').map(({ at }) => ({
    at,
    lat,
    lon,
  }));

  await rake.send('18:00', [...between('17:53', '17:59'), ...jumps]);
  expect(await rake.feed()).toEqual(['47188 standing CDNR']);
  await rake.send('18:08', between('17:59:30', '18:08'));
  await rake.expectReports(...REPORTS);
});

test('a station that a train runs through is not a call', async () => {
  const rake = await aRake('47213');
  await rake.send(
    '04:23',
    drive('FM-LPI', 'HTCY 04:11-04:12, BMT 04:22-04:23'),
  );

  await rake.expectReports(
    '47213 arrived HTCY',
    '47213 departed HTCY 04:12',
    '47213 arrived BMT 04:22',
  );
});

test('a report that the operator has retracted is not made again', async () => {
  const rake = await aRake('47188');
  await rake.send('18:01', between('17:53', '18:01'));
  await rake.server.ops('retract', '47188', 'departed', 'cdnr');
  await rake.send('18:03', between('18:01', '18:03'));

  await rake.expectReports(...REPORTS.slice(0, 3));
});

test('a rake at the platform does not undo an announced late start', async () => {
  const rake = await aRake('47190');
  await rake.server.ops('late', '47190', '25');
  await rake.send('18:30', drive('FM-LPI', 'LPI 18:29-18:30'));

  expect(await rake.server.rows('/live/commuter')).toMatchObject([
    { state: 'standing', lastStationId: 'LPI', delayMin: 25 },
  ]);
});

test('an outlier behind the terminus does not retime the last calls', async () => {
  const rake = await aRake('47188');
  const options = { everySeconds: 30, noiseMetres: 0 };
  const fixes = drive('FM-LPI', 'HPG 19:20-19:22, FM 19:25-19:37', options);
  const [outlier] = drive('FM-LPI', 'FM+0.3 19:37, HPG 19:40', options);
  await rake.send('19:37', [...fixes, outlier]);

  await rake.expectReports(
    '47188 arrived HPG',
    '47188 departed HPG 19:22',
    '47188 arrived FM 19:25',
  );
});
