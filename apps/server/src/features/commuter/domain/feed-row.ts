import type { ScheduledStop } from '@jodi/railway/network';
import type { Run } from '@jodi/railway/runs';
import {
  formatIso,
  formatServiceTime,
  MINUTE,
  minutesBetween,
  startOfDate,
} from '@jodi/railway/time';
import type { LiveCommuterTrain } from '@jodi/railway/wire';
import type { LiveRun } from './live-run';

function stopsOf({ calls, serviceDate }: Run): ScheduledStop[] {
  const midnight = startOfDate(serviceDate);
  return calls.map(({ stationId, scheduledArrival, scheduledDeparture }) => ({
    stationId,
    arr: formatServiceTime(minutesBetween(midnight, scheduledArrival)),
    dep: formatServiceTime(minutesBetween(midnight, scheduledDeparture)),
  }));
}

/** A run as `GET /live/commuter` gives it. */
export function feedRow(run: LiveRun): LiveCommuterTrain {
  const { plan, position, state, call, ahead, delayMin } = run;
  const isCancelled = state === 'cancelled';

  const expectedAt: Record<string, string> = {};
  if (state === 'not-started' && delayMin > 0) {
    expectedAt[call.stationId] = formatIso(
      call.scheduledArrival + delayMin * MINUTE,
    );
  }
  for (const { stationId, arrival } of ahead) {
    expectedAt[stationId] = formatIso(arrival);
  }

  const skipped = isCancelled
    ? []
    : plan.calls.filter((each) => each.isCancelled);
  const heardAt = isCancelled ? undefined : position?.heardAt;

  return {
    trainNo: plan.trainNo,
    routeId: plan.routeId,
    lastStationId: call.stationId,
    lastReportedAt: formatIso(heardAt ?? plan.announcedAt ?? call.departure),
    delayMin,
    expectedAt,
    state,
    serviceDate: plan.serviceDate,
    cancelledStationIds:
      skipped.length > 0
        ? skipped.map(({ stationId }) => stationId)
        : undefined,
    // An app's own timetable may be older than the one these times rest on.
    stops: ahead.length > 0 || plan.isSpecial ? stopsOf(plan) : undefined,
  };
}
