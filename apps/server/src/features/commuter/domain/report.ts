import type { Network, StationId } from '@jodi/railway/network';
import type { Run } from '@jodi/railway/runs';
import {
  dateAt,
  DAY,
  formatIso,
  HOUR,
  MINUTE,
  type Instant,
  type ServiceDate,
} from '@jodi/railway/time';
import { Refusal } from '../../../core/refusal';
import type { FindPlan } from './plan';

export const EVENTS = ['arrived', 'departed'] as const;

export type ReportEvent = (typeof EVENTS)[number];

/** Word that a train has reached or left a station. */
export interface Report {
  trainNo: string;
  /** Absent: the run whose scheduled call is nearest to `at`. */
  serviceDate?: ServiceDate;
  stationId: StationId;
  event: ReportEvent;
  at: Instant;
  /** Without a `serviceDate`, rejects a delay that suggests a typing error. */
  checkDelay?: boolean;
}

/** A report, with the call that it speaks of. */
export interface PlacedReport extends Report {
  run: Run;
  callIndex: number;
  scheduledAt: Instant;
}

// A reporter's clock may run a little fast.
const MOST_AHEAD = 2 * MINUTE;

const MIN_PLAUSIBLE_DELAY = -HOUR;
const MAX_PLAUSIBLE_DELAY = 6 * HOUR;

function placeOn(run: Run, report: Report): PlacedReport[] {
  return run.calls.flatMap((call, callIndex) => {
    if (call.stationId !== report.stationId) return [];
    const scheduledAt =
      report.event === 'arrived'
        ? call.scheduledArrival
        : call.scheduledDeparture;
    return { ...report, run, callIndex, scheduledAt };
  });
}

/** @throws Refusal if the delay suggests a mistyped `trainNo` or `at`. */
function checkDelay(report: PlacedReport): void {
  const { trainNo, stationId, at, scheduledAt } = report;
  const delay = at - scheduledAt;
  if (delay >= MIN_PLAUSIBLE_DELAY && delay <= MAX_PLAUSIBLE_DELAY) return;

  const minutes = Math.round(Math.abs(delay) / MINUTE);
  const direction = delay < 0 ? 'early' : 'late';
  throw new Refusal(
    `Train ${trainNo} would be ${minutes} min ${direction}: it is due at ${stationId} at ${formatIso(scheduledAt)}. If its number and the time are right, give the run's date.`,
  );
}

/**
 * Finds the call that a report speaks of.
 *
 * @throws Refusal if there is none, the report is from the future, or it fails
 * `checkDelay`.
 */
export function placeReport(
  report: Report,
  network: Network,
  findPlan: FindPlan,
  now: Instant,
): PlacedReport {
  const { trainNo, serviceDate, stationId, at } = report;
  if (at > now + MOST_AHEAD) {
    throw new Refusal(
      `${formatIso(at)} is in the future: it is now ${formatIso(now)}`,
    );
  }

  const dates = serviceDate
    ? [serviceDate]
    : [at - DAY, at, at + DAY].map(dateAt);
  const runs = dates.flatMap(
    (date) => findPlan({ trainNo, serviceDate: date }) ?? [],
  );
  if (runs.length === 0 && !network.trip(trainNo)) {
    throw new Refusal(`Train ${trainNo} is unknown`);
  }

  const gapOf = ({ scheduledAt }: PlacedReport): number =>
    Math.abs(at - scheduledAt);
  const [nearest] = runs
    .flatMap((run) => placeOn(run, report))
    .sort((a, b) => gapOf(a) - gapOf(b));
  if (runs.length > 0 && !nearest) {
    throw new Refusal(`Train ${trainNo} does not stop at ${stationId}`);
  }
  if (nearest && gapOf(nearest) <= (serviceDate ? DAY : DAY / 2)) {
    if (report.checkDelay && !serviceDate) checkDelay(nearest);
    return nearest;
  }

  throw new Refusal(
    nearest && serviceDate
      ? `${formatIso(at)} is over a day from the run of ${serviceDate}`
      : `Train ${trainNo} does not run on ${serviceDate ?? dateAt(at)}`,
  );
}
