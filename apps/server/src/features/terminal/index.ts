import type { Feature } from '../../core';
import { movementsView } from './data/boards';
import { migrations } from './data/tables';
import { pruneVisits } from './data/visit-store';
import { addTerminalCommands } from './presentation/commands';
import { boardRoute, terminalRoutes } from './presentation/routes';

/** Express and passenger trains at the three terminals. */
export const terminal: Feature = {
  migrations,
  views: [movementsView],
  publicRoutes: [boardRoute],
  operatorRoutes: terminalRoutes,
  prune: pruneVisits,
  commands: addTerminalCommands,
};
