import { Refusal } from '../../../core/refusal';
import type { Change } from './disruption';
import { callIndexOf, type Plan } from './plan';

/**
 * @param plan The run with the change made, and not cancelled.
 * @throws Refusal unless the change shortens the run and leaves some of it.
 */
export function checkShortRun(
  plan: Plan,
  { kind, stationId }: Extract<Change, { stationId: unknown }>,
): void {
  const { trainNo, serviceDate, calls } = plan;
  const index = callIndexOf(plan, stationId);
  if (index === undefined) {
    throw new Refusal(`Train ${trainNo} does not stop at ${stationId}`);
  }

  const [verb, usualIndex] =
    kind === 'ends-at' ? ['ends', calls.length - 1] : ['starts', 0];
  if (index === usualIndex) {
    throw new Refusal(
      `Train ${trainNo} ${verb} at ${stationId} by the timetable. To restore that, undo its short run.`,
    );
  }
  if (calls.filter((call) => !call.isCancelled).length < 2) {
    throw new Refusal(
      `Train ${trainNo} would serve fewer than two stations on ${serviceDate}. Cancel it instead.`,
    );
  }
}
