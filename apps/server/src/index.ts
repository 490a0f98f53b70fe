export { withDatabase } from './core/database/with-database';
export {
  createOperatorClient,
  type OperatorClient,
} from './core/ops/operator-client';
export { setting } from './core/settings';
export { createKey } from './features/keys';
export { startServer, type RunningServer } from './server';
