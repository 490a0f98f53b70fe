import { india } from '@jodi/railway/test';
import { expect, test } from 'vitest';
import { joinVisits, packVisits } from './packed-visits';

/** A visit whose four times differ from each other and from other visits'. */
function aVisit(runIndex: number, visitIndex: number) {
  const time = india('18:00') + runIndex * 100 + visitIndex * 10;
  return {
    runIndex,
    visitIndex,
    arrival: { scheduledAt: time, at: time + 1 },
    departure: { scheduledAt: time + 2, at: time + 3 },
  };
}

test('a join pairs the departure and arrival of each run in both lists', () => {
  const starts = [aVisit(0, 0), aVisit(2, 1), aVisit(5, 0), aVisit(7, 0)];
  const ends = [aVisit(1, 4), aVisit(2, 3), aVisit(3, 4), aVisit(5, 2)];

  expect(joinVisits(packVisits(starts), packVisits(ends))).toEqual([
    { departure: starts[1].departure, arrival: ends[1].arrival },
    { departure: starts[2].departure, arrival: ends[3].arrival },
  ]);
});

test('a join omits a run in the opposite direction', () => {
  const starts = packVisits([aVisit(0, 3)]);
  const ends = packVisits([aVisit(0, 1)]);

  expect(joinVisits(starts, ends)).toEqual([]);
});
