import {
  cpSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { writeServiceWorker } from '../../apps/mobile/web/write-service-worker';
import { WEB_APP } from './site';

export const SCRIPTS = '_expo/static/js/web';

const edited = (text: string) =>
  text
    .replaceAll(/[\da-f]{32}(?=\.js)/g, 'next$&')
    .replaceAll('Plan and learn', 'Next release');

/** The built app with every script renamed, and "Next release" on Home. */
export function writeNextRelease(folder: string) {
  cpSync(WEB_APP, folder, { recursive: true });
  const scripts = readdirSync(join(folder, SCRIPTS)).map((name) =>
    join(SCRIPTS, name),
  );
  for (const path of ['index.html', ...scripts]) {
    const text = readFileSync(join(folder, path), 'utf8');
    rmSync(join(folder, path));
    writeFileSync(join(folder, edited(path)), edited(text));
  }
  writeServiceWorker(folder);
  return folder;
}
