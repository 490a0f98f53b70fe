import { formatIso, minutesBetween, type Instant } from '@jodi/railway/time';
import type { TerminalMovement } from '@jodi/railway/wire';
import type { Visit } from './visit';

/** When a train came or should come, if anybody has said. */
function reportedArrival({ report }: Visit): Instant | null {
  const arrival = report.arrivedAt ?? report.expectedArrival;
  return arrival && Math.min(arrival, report.departedAt ?? Infinity);
}

/**
 * When a train left or should leave. One that comes in after that time keeps
 * its scheduled halt, so a late arrival pushes the departure.
 */
function reportedDeparture(visit: Visit): Instant | null {
  const { plan, report } = visit;
  const said = report.departedAt ?? report.expectedDeparture;
  const arrival = reportedArrival(visit);
  if (!arrival || !plan.arrival || !plan.departure) return said;
  if (said && said >= arrival) return said;
  return plan.departure + Math.max(0, arrival - plan.arrival);
}

/** When the terminal is done with a visit, as far as anybody knows. */
export function endOf(visit: Visit): Instant {
  const { arrival, departure } = visit.plan;
  return Math.max(
    reportedArrival(visit) ?? arrival ?? 0,
    reportedDeparture(visit) ?? departure ?? 0,
  );
}

/** A visit as riders see it: its arrival, its departure, or both. */
export function movementsOf(visit: Visit): TerminalMovement[] {
  const { terminalCode, trainNo, plan, report } = visit;

  function movement(
    kind: TerminalMovement['kind'],
    scheduled: Instant | null,
    expected: Instant | null,
    outcome: 'ARRIVED' | 'DEPARTED' | undefined,
  ): TerminalMovement[] {
    if (!scheduled) return [];

    const isLate = minutesBetween(scheduled, expected ?? scheduled) > 0;
    const outlook = isLate ? 'LATE' : 'ONTIME';
    const status = outcome ?? (report.cancelled ? 'CANCELLED' : outlook);
    const isOff = status === 'CANCELLED';
    return [
      {
        trainNo,
        trainName: plan.trainName,
        origin: plan.origin,
        destination: plan.destination,
        terminalCode,
        kind,
        scheduled: formatIso(scheduled),
        expected: expected ? formatIso(expected) : null,
        platform: isOff ? null : report.platform,
        previousPlatform: isOff ? null : report.previousPlatform,
        status,
      },
    ];
  }

  return [
    ...movement(
      'ARR',
      plan.arrival,
      reportedArrival(visit),
      (report.arrivedAt ?? report.departedAt) ? 'ARRIVED' : undefined,
    ),
    ...movement(
      'DEP',
      plan.departure,
      reportedDeparture(visit),
      report.departedAt ? 'DEPARTED' : undefined,
    ),
  ];
}
