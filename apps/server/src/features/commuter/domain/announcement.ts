import type { Network, ScheduledStop } from '@jodi/railway/network';
import type { Instant } from '@jodi/railway/time';
import { Refusal } from '../../../core/refusal';
import type { Change, Disruption } from './disruption';
import { SILENT_RUNS_STAY } from './live-run';
import { planRun, scheduledEndOf, type FindPlan } from './plan';
import { datesIn, describeDates, type RunRange } from './run-range';
import { checkShortRun } from './short-run';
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

/**
 * One disruption for each date on which the train has yet to finish its run.
 *
 * @throws Refusal if there is no such date, or the change cannot be made.
 */
export function disruptionsMade(
  announcement: Announcement,
  situation: Situation,
): Disruption[] {
  const { trainNo, change: wanted } = announcement;
  const { network, now } = situation;
  const dates = datesIn(announcement, finderIn(situation), now);
  // A cancellation may be undone, so the run has to make sense without it.
  const others = situation.disruptions.filter(
    ({ change }) => change.kind !== 'cancelled',
  );

  const runs = dates.flatMap((serviceDate) => {
    const id = { trainNo, serviceDate };
    const change =
      wanted.kind === 'special' ? special(id, wanted.stops, network) : wanted;
    const made = { ...id, change, announcedAt: now };
    const plan = finderIn({ ...situation, disruptions: [...others, made] })(id);
    if (!plan) return [];

    if ('stationId' in change) checkShortRun(plan, change);
    return { made, isOver: now > scheduledEndOf(plan) + SILENT_RUNS_STAY };
  });
  const ahead = runs.filter(({ isOver }) => !isOver);
  if (ahead.length > 0) return ahead.map(({ made }) => made);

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
