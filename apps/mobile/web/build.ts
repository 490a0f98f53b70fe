import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { parseArgs } from 'node:util';
import { writeServiceWorker } from './write-service-worker';

const folder = parseArgs({
  options: { 'output-dir': { type: 'string', default: 'dist' } },
}).values['output-dir'];

const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
const { status } = spawnSync(
  process.execPath,
  [expo, 'export', '--platform', 'web', '--output-dir', folder],
  { stdio: 'inherit' },
);
if (status !== 0) process.exit(1);

writeServiceWorker(folder);
