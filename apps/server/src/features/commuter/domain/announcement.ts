import type { Network, ScheduledStop } from '@jodi/railway/network';
import type { RunId } from '@jodi/railway/runs';
import type { Instant } from '@jodi/railway/time';
import { Refusal } from '../../../core/refusal';
import type { Change, Disruption } from './disruption';
import { SILENT_RUNS_STAY } from './live-run';
import {
  callIndexOf,
  planRun,
  scheduledEndOf,
  type FindPlan,
  type Plan,
} from './plan';
import { datesIn, describeDates, type RunRange } from './run-range';
import { special } from './special';

/** What an operator says of a train. */
export type Announcement = RunRange & {
  change:
    | Exclude<Change, { kind: 'special' }>
    | { kind: 'special'; stops: ScheduledStop[] };
};

/** Takes back one kind of disruption, or all of them. */
export type Withdrawal = RunRange & { kind?: Change['kind'] };

interface Situation {
  network: Network;
  now: Instant;
  /** The train's own disruptions so far, oldest first. */
  disruptions: readonly Disruption[];
}

function finderIn({ network, disruptions }: Situation): FindPlan {
  return (id) =>
    planRun(
      id,
      network,
      disruptions.filter(({ serviceDate }) => serviceDate === id.serviceDate),
    );
}

function checkShortRun(made: Disruption, situation: Situation): void {
  const { trainNo, serviceDate, change } = made;
  if (!('stationId' in change)) return;

  const disruptions = [...situation.disruptions, made].filter(
    (each) => each.change.kind !== 'cancelled',
  );
  const plan = finderIn({ ...situation, disruptions })(made);
  const index = plan && callIndexOf(plan, change.stationId);
  if (!plan || index === undefined) {
    throw new Refusal(`Train ${trainNo} does not stop at ${change.stationId}`);
  }

  const [verb, usualIndex] =
    change.kind === 'ends-at' ? ['ends', plan.calls.length - 1] : ['starts', 0];
  if (index === usualIndex) {
    throw new Refusal(
      `Train ${trainNo} ${verb} at ${change.stationId} by the timetable. To restore that, undo its short run.`,
    );
  }
  if (plan.calls.filter((call) => !call.isCancelled).length < 2) {
    throw new Refusal(
      `Train ${trainNo} would serve fewer than two stations on ${serviceDate}. Cancel it instead.`,
    );
  }
}

/**
 * One disruption for each date on which the train has yet to finish its run.
 *
 * @throws Refusal if there is no such date, or the change cannot be made.
 */
export function disruptionsMade(
  announcement: Announcement,
  situation: Situation,
): Disruption[] {
  const { trainNo, change } = announcement;
  const { network, now } = situation;
  const findPlan = finderIn(situation);
  const dates = datesIn(announcement, findPlan, now);

  const disruptionOf = (id: RunId): Disruption => ({
    ...id,
    change:
      change.kind === 'special' ? special(id, change.stops, network) : change,
    announcedAt: now,
  });
  const planOf = (made: Disruption): Plan | undefined =>
    change.kind === 'special' ? planRun(made, network, [made]) : findPlan(made);

  const runs = dates
    .map((serviceDate) => disruptionOf({ trainNo, serviceDate }))
    .flatMap((made) => {
      const plan = planOf(made);
      return plan ? { made, end: scheduledEndOf(plan) } : [];
    });
  const ahead = runs
    .filter(({ end }) => now <= end + SILENT_RUNS_STAY)
    .map(({ made }) => made);
  for (const made of ahead) checkShortRun(made, situation);
  if (ahead.length > 0) return ahead;

  if (runs.length === 0 && !network.trip(trainNo)) {
    throw new Refusal(`Train ${trainNo} is unknown`);
  }
  const fault = runs.length > 0 ? 'has already run' : 'does not run';
  throw new Refusal(`Train ${trainNo} ${fault} ${describeDates(dates)}`);
}

/**
 * The disruptions that a withdrawal names. A special takes the others of its
 * run with it.
 *
 * @throws Refusal if there are none.
 */
export function disruptionsUndone(
  withdrawal: Withdrawal,
  situation: Situation,
): Disruption[] {
  const { trainNo, kind } = withdrawal;
  const findPlan = finderIn(situation);
  const dates = datesIn(withdrawal, findPlan, situation.now);

  const isNamed = (disruption: Disruption): boolean =>
    kind === 'special'
      ? (findPlan(disruption)?.isSpecial ?? false)
      : !kind || kind === disruption.change.kind;
  const undone = situation.disruptions.filter(
    (each) => dates.includes(each.serviceDate) && isNamed(each),
  );
  if (undone.length > 0) return undone;

  const what = kind ? `no "${kind}" disruption` : 'no disruption';
  throw new Refusal(
    `Train ${trainNo} has ${what} ${describeDates(dates)}`,
    404,
  );
}
