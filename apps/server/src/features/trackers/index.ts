import type { Feature } from '../../core';
import { prune } from './data/prune';
import { migrations } from './data/tables';
import { fixRoutes } from './presentation/fix-routes';
import { addTrackerCommands } from './presentation/tracker-commands';
import { trackerRoutes } from './presentation/tracker-routes';

export { silentTrackers } from './data/fleet';

/** GPS trackers in the trains, whose fixes become reports. */
export const trackers: Feature = {
  migrations,
  operatorRoutes: [...fixRoutes, ...trackerRoutes],
  prune,
  commands: addTrackerCommands,
};
