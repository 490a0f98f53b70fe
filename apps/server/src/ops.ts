import { CommanderError } from 'commander';
import { reasonOf } from './core/log';
import { createOperatorClient } from './core/ops/operator-client';
import { createOps } from './core/ops/ops';
import { loadEnvFile, setting } from './core/settings';
import { features } from './wiring';

const operatorUrl = (): string =>
  setting('OPERATOR_URL') ??
  `http://${setting('OPERATOR_HOST')}:${setting('OPERATOR_PORT')}`;

try {
  loadEnvFile();
  // A setting is read only by a command that needs it.
  await createOps(features, {
    call: (...request) =>
      createOperatorClient(operatorUrl(), setting('OPERATOR_KEY'))(...request),
    databaseUrl: () => setting('DATABASE_URL'),
    print: console.log,
  }).parseAsync();
} catch (error) {
  const isPrinted = error instanceof CommanderError;
  if (!isPrinted) console.error(`error: ${reasonOf(error)}`);
  process.exitCode = isPrinted ? error.exitCode : 1;
}
