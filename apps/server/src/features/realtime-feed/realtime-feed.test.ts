import { india } from '@jodi/railway/test';
import bindings from 'gtfs-realtime-bindings';
import { expect, test } from 'vitest';
import { aServer, report } from '../../test/builders';

const { FeedMessage } = bindings.transit_realtime;

const seconds = (time) => india(time) / 1000;

async function readFeed(server) {
  const response = await fetch(
    `${server.operatorUrl}/gtfs-realtime/trip-updates`,
    {
      headers: {
        authorization: `Bearer ${await server.createKey('read-only')}`,
      },
    },
  );
  expect(response.headers.get('content-type')).toBe('application/x-protobuf');
  const feed = FeedMessage.decode(new Uint8Array(await response.arrayBuffer()));
  const { header, entity = [] } = FeedMessage.toObject(feed, {
    longs: Number,
    enums: String,
  });
  return { header, updates: entity.map(({ tripUpdate }) => tripUpdate) };
}

test('a planner gets the times and delays of a running train', async () => {
  const server = await aServer();
  await report(server, '47188 arrived YKA 19:20');

  const { header, updates } = await readFeed(server);
  expect(header).toEqual({
    gtfsRealtimeVersion: '2.0',
    incrementality: 'FULL_DATASET',
    timestamp: seconds('19:20'),
  });
  const late = (time) => ({ time: seconds(time), delay: 180 });
  expect(updates).toEqual([
    {
      trip: {
        tripId: '47188',
        routeId: 'FM-LPI',
        startDate: '20270113',
        scheduleRelationship: 'SCHEDULED',
      },
      timestamp: seconds('19:20'),
      stopTimeUpdate: [
        { stopId: 'YKA', arrival: late('19:20'), departure: late('19:21') },
        { stopId: 'HPG', arrival: late('19:24'), departure: late('19:25') },
        { stopId: 'FM', arrival: late('19:43'), departure: late('19:43') },
      ],
    },
  ]);
});

test('a planner learns of cancellations, short runs and specials', async () => {
  const server = await aServer();
  await server.ops('special', '07001', 'lpi=21:00', 'sc=21:50');
  await server.ops('cancel', '47187', '--date', 'tomorrow');
  await server.ops('end', '47188', 'hpg');

  const [special, cancelled, short] = (await readFeed(server)).updates;
  expect(special.trip.scheduleRelationship).toBe('ADDED');
  expect(special.stopTimeUpdate[1].arrival).toEqual({ time: seconds('21:50') });
  expect(cancelled).toEqual({
    trip: expect.objectContaining({
      startDate: '20270114',
      scheduleRelationship: 'CANCELED',
    }),
    timestamp: seconds('18:00'),
  });
  expect(short.stopTimeUpdate).toEqual([
    { stopId: 'FM', scheduleRelationship: 'SKIPPED' },
  ]);
});

test('a late start gives the departure from the origin', async () => {
  const server = await aServer();
  await server.ops('late', '47190', '25');
  expect((await readFeed(server)).updates[0].stopTimeUpdate[0]).toEqual({
    stopId: 'LPI',
    departure: { time: seconds('19:00'), delay: 1500 },
  });
});

test('a train silent for over 30 min is given no times', async () => {
  const server = await aServer();
  await report(server, '47188 departed CDNR 18:00');
  await server.setTime('18:30');
  expect((await readFeed(server)).updates).toHaveLength(1);
  await server.setTime('18:30:01');
  expect((await readFeed(server)).updates).toEqual([]);
});
