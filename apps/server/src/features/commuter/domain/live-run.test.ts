import { network } from '@jodi/railway/bundled/network';
import { WEDNESDAY } from '@jodi/railway/test';
import { HOUR } from '@jodi/railway/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { liveRun } from './live-run';
import { planRun } from './plan';
import { EVENTS } from './report';

const delay = fc.integer({ min: -HOUR, max: 3 * HOUR });

const situation = fc.record({
  trainNo: fc.constantFrom(...network.trips.map(({ trainNo }) => trainNo)),
  place: fc.nat(),
  event: fc.constantFrom(...EVENTS),
  late: delay,
  silence: fc.nat(HOUR),
  predictions: fc.array(fc.option(delay, { nil: undefined })),
});

test('expected times never run backwards or lie in the past', () => {
  fc.assert(
    fc.property(
      situation,
      ({ trainNo, place, event, late, silence, predictions }) => {
        const id = { trainNo, serviceDate: WEDNESDAY };
        const plan = planRun(id, network);
        const { stationId, arrival } = plan.calls[place % plan.calls.length];
        const at = arrival + late;
        const now = at + silence;
        const position = { ...id, stationId, event, at, heardAt: at };

        let asked = 0;
        const { ahead } = liveRun(
          plan,
          position,
          now,
          () => predictions[asked++],
        );
        const times = [
          now,
          ...ahead.flatMap((call) => [call.arrival, call.departure]),
        ];
        expect(times).toEqual(times.toSorted((a, b) => a - b));
      },
    ),
    { seed: 3, numRuns: 500 },
  );
});
