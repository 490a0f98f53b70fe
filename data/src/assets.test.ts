import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { buildAssets } from './assets';
import { PATHS } from './paths';
import { folderOnDisk } from './table';

const assets = buildAssets(folderOnDisk(PATHS.tables), () => {});

test.each(Object.keys(assets))('%s is up to date with the tables', (name) => {
  const shipped = readFileSync(join(PATHS.assets, name), 'utf8');

  expect(shipped, 'Run `npm run data`').toBe(assets[name]);
});
