export { withDatabase } from './core/database/with-database';
export { reasonOf } from './core/log';
export {
  createOperatorClient,
  type OperatorClient,
} from './core/ops/operator-client';
export { readTime } from './core/ops/typed-time';
export { loadEnvFile, setting } from './core/settings';
export { Refusal } from './core/refusal';
export { planRun, type Disruption } from './features/commuter';
export { createKey } from './features/keys';
export { startServer, type RunningServer } from './server';
