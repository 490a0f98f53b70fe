import {
  aCancellation,
  aLiveTrain,
  aTrip,
  india,
  iso,
  WEDNESDAY,
} from '@jodi/railway/test';
import { describe, expect, test } from 'vitest';
import {
  aPair,
  describeJourney,
  describeRide,
  runsAt,
  type Railway,
} from '@/test/runs';
import { nextJourneys, outlookFor } from './outlook';

function look(codes: string, time: string, railway?: Railway) {
  const outlook = outlookFor(runsAt(time, railway), aPair(codes), india(time));
  return {
    atPlatform: outlook.atPlatform.map(describeRide),
    running: outlook.running.map(describeRide),
    later: outlook.later.map(describeRide),
    connections: outlook.connections.map(describeJourney),
    next: nextJourneys(outlook, india(time)).map(describeJourney)[0],
  };
}

describe('around midnight', () => {
  test("yesterday's last train is still listed", () => {
    expect(look('HTCY-LPI', '2027-01-14 00:10').next).toBe('47220 00:21');
  });

  test('ten minutes late, with no expected time, it arrives today', () => {
    const rows = [
      aLiveTrain('47220', 'SJVP 2027-01-14 00:10', { delayMin: 10 }),
    ];
    expect(look('HTCY-LPI', '2027-01-14 00:10', { rows }).running).toEqual([
      '47220 00:30',
    ]);
  });

  test('a Monday-to-Saturday train calls early on Sunday, not early on Monday', () => {
    const trips = [
      aTrip('night', 'A 23:40, B 24:05, C 24:15', { daysMask: 0b011_1111 }),
      aTrip('dawn', 'A 05:00, B 05:10, C 05:20'),
    ];
    expect(look('B-C', '2027-01-17 00:01', { trips }).next).toBe('night 00:05');
    expect(look('B-C', '2027-01-18 00:01', { trips }).next).toBe('dawn 05:10');
  });
});

describe('running now', () => {
  test('is in order of expected arrival, not of the timetable', () => {
    const rows = [
      aLiveTrain('47227', 'LPI 18:45', { delayMin: 20 }),
      aLiveTrain('47190', 'CDNR 18:44'),
    ];
    expect(look('HTCY-SC', '18:45', { rows }).running).toEqual([
      '47190 18:51',
      '47227 19:01',
    ]);
  });

  test('keeps an overdue train that is still before From', () => {
    const rows = [aLiveTrain('47188', 'HFZ 18:35', { delayMin: 25 })];
    expect(look('HTCY-SC', '18:38', { rows }).running).toEqual(['47188 18:36']);
  });

  test('drops a train that left early, and it does not come back as scheduled', () => {
    const rows = [aLiveTrain('47188', 'HTCY 18:10', { delayMin: -2 })];
    expect(look('HTCY-SC', '18:10', { rows })).toMatchObject({
      running: [],
      next: '47227 18:42',
    });
  });

  test('leaves out a train that is going the other way', () => {
    const rows = [aLiveTrain('47188', 'CDNR 18:00')];
    expect(look('SC-HTCY', '18:01', { rows }).running).toEqual([]);
  });

  test('lists an unknown train by its expected times, and skips one that has none', () => {
    const rows = [
      aLiveTrain('99001', 'LPI 18:00', {
        expectedAt: { SC: iso('18:58'), HTCY: iso('18:20') },
      }),
      aLiveTrain('99002', 'LPI 18:00'),
      aLiveTrain('47188', 'CDNR 18:00'),
    ];
    expect(look('HTCY-SC', '18:01', { rows }).running).toEqual([
      '47188 18:11',
      '99001 18:20',
    ]);
  });
});

test('a train standing at From is at the platform, with its departure', () => {
  const rows = [aLiveTrain('47187', 'SC 18:22', { state: 'standing' })];
  expect(look('SC-KCG', '18:23', { rows })).toMatchObject({
    atPlatform: ['47187 18:37'],
    running: [],
  });
});

describe('later, from the timetable', () => {
  test('names the next train across the midday gap', () => {
    expect(look('HTCY-SC', '11:00').later[0]).toMatch(/16:27$/);
  });

  test('looks past a weekend on which nothing runs', () => {
    const trips = [
      aTrip('weekday', 'A 08:00, B 08:10', { daysMask: 0b001_1111 }),
    ];
    expect(look('A-B', '2027-01-15 09:00', { trips }).next).toBe(
      'weekday 08:00',
    );
  });

  test('has a train that starts at From until it is due to leave', () => {
    expect(look('LPI-SC', '17:55:40').next).toBe('47188 17:55');
    expect(look('LPI-SC', '17:56').next).toBe('47227 18:25');
  });

  test('never offers a train from or to a station that it runs through', () => {
    expect(look('HTCY-SC', '03:30').next).toBe('47213 04:12');
    expect(
      [look('BRBD-SC', '03:30'), look('HTCY-BRBD', '03:30')]
        .flatMap(({ later }) => later)
        .join(),
    ).not.toContain('47213');
  });

  test('keeps a silent train that was due, but does not call it the next', () => {
    const rows = [aLiveTrain('47188', 'CDNR 18:00')];
    const { running, later, next } = look('HTCY-SC', '18:31', { rows });
    expect([running, later[0], next]).toEqual([
      [],
      '47188 18:12',
      '47227 18:42',
    ]);
  });

  test('moves a train whose start is announced as late', () => {
    const rows = [
      aLiveTrain('47227', 'TLPR 09:00', {
        state: 'not-started',
        serviceDate: WEDNESDAY,
        delayMin: 30,
      }),
    ];
    expect(look('HTCY-SC', '18:45', { rows }).later.slice(0, 2)).toEqual([
      '47190 18:52',
      '47227 19:12',
    ]);
  });

  test('shows a cancelled train to whoever may still be waiting for it', () => {
    const rows = [aCancellation('47227')];
    const { later, next } = look('HTCY-SC', '18:45', { rows });
    expect([later[0], next]).toEqual(['47227 18:42 cancelled', '47190 18:52']);
    expect(look('HTCY-SC', '19:00', { rows }).later.join()).not.toContain(
      'cancelled',
    );
  });

  test('strikes out a short run only for the trips that it no longer makes', () => {
    const rows = [
      aLiveTrain('47188', 'CDNR 18:00', { cancelledStationIds: ['HPG', 'FM'] }),
    ];
    expect(look('HTCY-FM', '18:01', { rows }).later).toContain(
      '47188 18:11 cancelled',
    );
    expect(look('HTCY-SC', '18:01', { rows }).running).toEqual(['47188 18:11']);
  });
});

describe('a change of trains', () => {
  const trips = [
    aTrip('first', 'Z 07:50, A 08:00, B 08:10'),
    aTrip('onward', 'B 08:15, C 08:25'),
    aTrip('after', 'B 08:35, C 08:45'),
  ];

  test('is timed where no train runs From → To', () => {
    expect(look('HYB-KCG', '18:30').next).toBe('47121 19:00 + 47217 19:49');
  });

  test('takes the next onward train when the first is too late for its own', () => {
    const rows = [aLiveTrain('first', 'Z 07:57', { delayMin: 7 })];
    expect(look('A-C', '07:58', { trips }).next).toBe(
      'first 08:00 + onward 08:15',
    );
    expect(look('A-C', '07:58', { trips, rows }).next).toBe(
      'first 08:07 + after 08:35',
    );
  });

  test('never uses a cancelled train', () => {
    const rows = [aCancellation('47217')];
    expect(look('HYB-KCG', '18:30', { rows }).connections.join()).not.toContain(
      '47217',
    );
  });

  test('is offered only if it arrives before the next direct train', () => {
    const withDirect = (calls: string) =>
      look('A-C', '07:58', { trips: [...trips, aTrip('direct', calls)] })
        .connections;
    expect(withDirect('A 08:20, C 08:40')).toEqual([
      'first 08:00 + onward 08:15',
    ]);
    expect(withDirect('A 08:05, C 08:25')).toEqual([]);
  });

  test('may start on a late train whose scheduled end has passed', () => {
    const { connections } = look('A-C', '07:58', {
      trips: [
        aTrip('late', 'Z 07:30, A 07:40, B 07:50'),
        aTrip('onward', 'B 08:15, C 08:25'),
        aTrip('direct', 'A 08:20, C 08:40'),
      ],
      rows: [aLiveTrain('late', 'Z 07:57', { delayMin: 20 })],
    });
    expect(connections).toEqual(['late 08:00 + onward 08:15']);
  });

  test('is not a night on the platform, where the morning has a way', () => {
    const overnight = [
      aTrip('last', 'A 23:00, B 23:10'),
      aTrip('dawn', 'B 05:00, C 05:10'),
      ...trips,
    ];
    expect(look('A-C', '22:00', { trips: overnight }).next).toBe(
      'first 08:00 + onward 08:15',
    );
  });
});

describe('with an old report', () => {
  test('a train that is past its time is not the next one', () => {
    const rows = [aLiveTrain('47188', 'CDNR 18:05')];

    expect(look('HTCY-SC', '18:30', { rows }).next).toBe('47227 18:42');
  });

  test('a late train stays listed after its scheduled end', () => {
    const rows = [aLiveTrain('47188', 'SC 19:15', { delayMin: 20 })];

    expect(look('KCG-FM', '19:46', { rows }).later[0]).toBe('47188 19:11');
  });
});
