import type { Feature } from '../../core';
import { disruptionsView } from './data/disruption-store';
import { positionsView } from './data/position-store';
import { prune } from './data/prune';
import { migrations } from './data/tables';
import { addDisruptionCommands } from './presentation/disruption-commands';
import { disruptionRoutes } from './presentation/disruption-routes';
import { feedRoute } from './presentation/feed-route';
import { addReportCommands } from './presentation/report-commands';
import { reportRoutes } from './presentation/report-routes';
import { runsRoute } from './presentation/runs-route';

export { planFinder } from './data/disruption-store';
export { liveRuns } from './data/live-runs';
export { markHeard } from './data/position-store';
export { recordReports } from './data/report-store';
export type { Disruption } from './domain/disruption';
export { liveRun, type LiveRun } from './domain/live-run';
export { planRun, type FindPlan, type Plan } from './domain/plan';
export type { Report } from './domain/report';
export { datesIn, describeDates, type RunRange } from './domain/run-range';
export { describeDelay } from './presentation/feed-summary';
export {
  rangeCommand,
  readRanges,
  runRangeFields,
  type RangeOptions,
} from './presentation/run-ranges';

/** MMTS trains: reports, disruptions and the live feed. */
export const commuter: Feature = {
  migrations,
  views: [positionsView, disruptionsView],
  publicRoutes: [feedRoute],
  operatorRoutes: [...reportRoutes, runsRoute, ...disruptionRoutes],
  prune,
  commands(program, ops) {
    addReportCommands(program, ops);
    addDisruptionCommands(program, ops);
  },
};
