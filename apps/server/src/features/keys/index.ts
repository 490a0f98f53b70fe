import type { Feature, Gatekeeper } from '../../core';
import { pruneChanges, recordChange } from './data/change-store';
import { findKey } from './data/key-store';
import { migrations } from './data/tables';
import { addChangesCommand, changesRoute } from './presentation/change-log';
import { addKeyCommands } from './presentation/key-commands';

export { createKey } from './data/key-store';

export const gatekeeper: Gatekeeper = {
  identify: findKey,
  record: recordChange,
};

/** Who may call the operator API, and what each of them has changed. */
export const keys: Feature = {
  migrations,
  operatorRoutes: [changesRoute],
  prune: pruneChanges,
  commands(program, ops) {
    addKeyCommands(program, ops);
    addChangesCommand(program, ops);
  },
};
