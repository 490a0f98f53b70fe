import type { Feature } from '../../core';
import { addStatusCommand } from './presentation/status-command';
import { statusRoute } from './presentation/status-route';

/** What is running, and which trains and trackers have gone silent. */
export const status: Feature = {
  operatorRoutes: [statusRoute],
  commands: addStatusCommand,
};
