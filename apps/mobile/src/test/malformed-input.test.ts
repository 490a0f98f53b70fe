import { network } from '@jodi/railway/bundled/network';
import {
  aLiveTrain,
  aSavedRoute,
  aTrip,
  india,
  iso,
  WEDNESDAY,
} from '@jodi/railway/test';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { nextJourneys, outlookFor } from '@/features/journeys/domain/outlook';
import { storedRoutes } from '@/features/saved-routes/data/stored-routes';
import { add } from '@/features/saved-routes/domain/edits';
import { commuterFeed } from '@/features/trains/data/commuter-feed';
import { knownRuns } from '@/features/trains/domain/known-runs';
import { aPair, describeJourney } from './runs';
import { aDevice } from './device';

fc.configureGlobal({ seed: 47188, numRuns: 100 });

const stationId = fc.constantFrom(
  'LPI',
  'HTCY',
  'SC',
  'XX',
  '',
  'constructor',
  '__proto__',
);
const moment = fc.constantFrom(
  iso('18:00'),
  iso('03:00'),
  '1000-01-01T00:00+23:59',
  '9999-12-31T23:59-23:59',
  'soon',
);
const clock = fc.constantFrom('00:00', '18:05', '49:59', '7pm');
const orJunk = (value: fc.Arbitrary<unknown>) =>
  fc.oneof(
    { arbitrary: value, weight: 20 },
    { arbitrary: fc.jsonValue(), weight: 1 },
  );

const oddFields = fc.record(
  {
    trainNo: orJunk(fc.constantFrom('47227', '99001', '')),
    lastStationId: orJunk(stationId),
    lastReportedAt: orJunk(moment),
    delayMin: orJunk(fc.double({ min: -11_000, max: 11_000 })),
    expectedAt: orJunk(fc.dictionary(stationId, moment, { maxKeys: 3 })),
    serviceDate: orJunk(fc.constantFrom(WEDNESDAY, '9999-12-31', '1000-01-01')),
    state: orJunk(
      fc.constantFrom('not-started', 'standing', 'finished', 'cancelled'),
    ),
    cancelledStationIds: orJunk(fc.array(stationId)),
    stops: orJunk(
      fc.array(fc.record({ stationId, arr: clock, dep: clock }), {
        maxLength: 3,
      }),
    ),
  },
  { requiredKeys: [] },
);

test('no odd row in a feed answer hides a sound one', async () => {
  const now = india('18:01');
  vi.setSystemTime(now);
  const { stops } = aTrip('99001', 'LPI 18:00, HTCY 18:10, SC 18:40');

  await fc.assert(
    fc.asyncProperty(fc.array(oddFields), async (oddities) => {
      const device = aDevice();
      device.rows['/live/commuter'] = [
        aLiveTrain('47188', 'CDNR 18:00'),
        ...oddities.map((fields) => ({
          ...aLiveTrain('99001', 'LPI 18:00', { stops }),
          ...fields,
        })),
      ];
      const store = commuterFeed.storeFor(device.start());
      await store.getState().refresh();

      const outlook = outlookFor(
        knownRuns(network, store.getState().snapshot, now),
        aPair('HTCY-SC'),
        now,
      );
      expect(nextJourneys(outlook, now).map(describeJourney)).toContain(
        '47188 18:11',
      );
    }),
  );
});

test('whatever the storage holds, a route can be saved and what was unreadable is kept', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(fc.string(), fc.json(), fc.constant('{"version":2,"data":[]}')),
      async (text) => {
        const device = aDevice();
        device.stored.set('jodi-rail/saved-routes', text);
        const { store, update } = storedRoutes(device.start());
        await update(add(aSavedRoute('HTCY-SC')));

        expect(store.getState()).toEqual([aSavedRoute('HTCY-SC')]);
        expect([...device.stored.values()]).toContain(text);
      },
    ),
  );
});

test('damaged routes do not spoil those around them', async () => {
  const sound = ['HTCY-SC', 'BMT-LPI'].map(aSavedRoute);
  await fc.assert(
    fc.asyncProperty(fc.array(fc.jsonValue()), async (damaged) => {
      const device = aDevice();
      device.store('saved-routes', [sound[1], ...damaged, sound[0]]);
      const { store, update } = storedRoutes(device.start());
      await update((routes) => routes);
      expect(store.getState()).toEqual(sound);
    }),
  );
});
