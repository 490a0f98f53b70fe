import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildAssets } from './assets';
import { formatAsset } from './format-asset';
import { PATHS } from './paths';
import { DataError, folderOnDisk } from './table';

try {
  const assets = buildAssets(folderOnDisk(PATHS.tables), console.warn);
  for (const [name, asset] of Object.entries(assets)) {
    writeFileSync(join(PATHS.assets, name), formatAsset(asset));
  }
} catch (error) {
  if (!(error instanceof DataError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
