import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  hasLeft,
  isRideCancelled,
  mapCalls,
  ridesBetween,
  scheduledRun,
  type Ride,
  type Run,
} from '../runs';
import { india } from '../test';
import { formatServiceTime, HOUR, MINUTE, runsOn } from '../time';
import { changesOf, createPlanner, MIN_CHANGE_MIN } from '.';

const STATIONS = ['A', 'B', 'C', 'D', 'E', 'F'];
const FRIDAY_TO_MONDAY = ['15', '16', '17', '18'].map((d) => `2027-01-${d}`);

const upTo = (max: number) => fc.noBias(fc.nat(max));
const seldom = upTo(9).map((value) => value === 0);

/** A train's runs over a weekend, just before midnight or just after. */
const anyTrain = fc
  .record({
    stationIds: fc.shuffledSubarray(STATIONS, { minLength: 2, maxLength: 4 }),
    startMin: upTo(70).map((minutes) => (minutes + 1400) % 1440),
    hopMin: upTo(9),
    haltMin: upTo(4),
    daysMask: upTo(127),
    reports: fc.array(
      fc.record({
        delayMin: upTo(20),
        cancelled: fc.array(seldom, { minLength: 4, maxLength: 4 }),
        hasStarted: seldom,
      }),
      { maxLength: 4 },
    ),
  })
  .map(({ stationIds, startMin, hopMin, haltMin, daysMask, reports }) => {
    const stops = stationIds.map((stationId, index) => {
      const arrival = startMin + index * (hopMin + haltMin);
      const dep = formatServiceTime(arrival + haltMin);
      return { stationId, arr: formatServiceTime(arrival), dep };
    });
    const dates = FRIDAY_TO_MONDAY.filter((date) => runsOn(daysMask, date));
    return dates.map((date, day): Run => {
      const run = scheduledRun({ trainNo: '1', routeId: 'R', stops }, date);
      const report = reports[day];
      if (!report) return run;
      const { stationId, departure: at } = run.calls[0];
      const seen = { callIndex: 0, stationId, isStanding: false, at };
      return {
        ...run,
        status: report.hasStarted ? { kind: 'silent', seen } : run.status,
        calls: mapCalls(run, (call, index) => ({
          ...call,
          arrival: call.arrival + report.delayMin * MINUTE,
          departure: call.departure + report.delayMin * MINUTE,
          isCancelled: report.cancelled[index]!,
        })),
      };
    });
  });

const anyRuns = fc
  .array(anyTrain, { minLength: 6, maxLength: 14 })
  .map((trains) => trains.flat());

const anyLeaveAt = fc
  .tuple(fc.constantFrom(...FRIDAY_TO_MONDAY.slice(0, 3)), upTo(60))
  .map(([date, minutes]) => india(`${date} 23:15`) + minutes * MINUTE);

/** Every chain of rides from A that changes at no station twice. */
function everyWay(runs: Run[], readyAt: number, visited = ['A']): Ride[][] {
  return STATIONS.filter((toId) => !visited.includes(toId))
    .flatMap((toId) => ridesBetween(runs, { fromId: visited.at(-1)!, toId }))
    .filter((ride) => isUsable(ride) && ride.board.departure >= readyAt)
    .flatMap((ride) => {
      const { arrival, stationId } = ride.alight;
      const next = arrival + MIN_CHANGE_MIN * MINUTE;
      const onward = everyWay(runs, next, [...visited, stationId]);
      return [[ride], ...onward.map((rides) => [ride, ...rides])];
    });
}

const isUsable = (ride: Ride) =>
  !isRideCancelled(ride) &&
  !hasLeft(ride.run, ride.run.calls.indexOf(ride.board));

const summary = (rides: readonly Ride[]) => ({
  fromId: rides[0]!.board.stationId,
  toId: rides.at(-1)!.alight.stationId,
  departure: rides[0]!.board.departure,
  arrival: rides.at(-1)!.alight.arrival,
  trains: rides.length,
});

test('no other way arrives sooner, changes less or leaves later', () => {
  const trainCounts = new Set<number>();

  const property = fc.property(anyRuns, anyLeaveAt, (allRuns, leaveAt) => {
    const runs = allRuns.filter(
      ({ calls }) => calls[0].departure < leaveAt + 27 * HOUR,
    );
    const planner = createPlanner(runs);
    const arrivals = planner.arrivals('A', leaveAt);
    const ways = everyWay(runs, leaveAt)
      .map(summary)
      .sort(
        (a, b) =>
          a.arrival - b.arrival ||
          a.trains - b.trains ||
          b.departure - a.departure,
      );

    for (const toId of STATIONS) {
      const best = ways.find((way) => way.toId === toId);
      const journey = planner.journey({ fromId: 'A', toId }, leaveAt);
      expect(journey && summary(journey.rides)).toEqual(best);
      expect(arrivals.get(toId)).toBe(best?.arrival);
      if (!journey) continue;

      trainCounts.add(journey.rides.length);
      for (const ride of journey.rides) {
        const { run, board, alight } = ride;
        const pair = { fromId: board.stationId, toId: alight.stationId };
        expect(ridesBetween([run], pair).filter(isUsable)).toEqual([ride]);
      }
      changesOf(journey).forEach(({ stationId, waitMin }, index) => {
        expect(journey.rides[index + 1]!.board.stationId).toBe(stationId);
        expect(waitMin).toBeGreaterThanOrEqual(MIN_CHANGE_MIN);
      });
    }
  });

  fc.assert(property, { seed: 47188, numRuns: 500 });
  expect(Math.max(...trainCounts)).toBeGreaterThanOrEqual(4);
});
