import type { ServiceDate } from '@jodi/railway/time';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildAssets } from './assets';
import { openFeed } from './gtfs/open-feed';
import type { Period } from './gtfs/services';
import type { PATHS } from './paths';
import {
  fileOnDisk,
  folderOnDisk,
  withFiles,
  type Files,
  type Warn,
} from './table';
import { replaceCalls } from './terminal/replace-calls';
import { replaceTimetable } from './timetable/replace-timetable';
import { readEdition } from './timetable/schedule';

/** The options of `npm run data`. */
export interface Request {
  gtfs?: string;
  terminalCalls?: string;
  dryRun?: boolean;
}

interface Setting {
  paths: typeof PATHS;
  today: ServiceDate;
  warn: Warn;
}

function checkInForce(
  { start, end }: Period,
  today: ServiceDate,
  warn: Warn,
): void {
  if (end < today) {
    warn(`This timetable expired on ${end}. Do not release it.`);
  } else if (start > today) {
    warn(`This timetable begins on ${start}. Do not release it before then.`);
  }
}

function write(folder: string, files: Files): void {
  for (const [name, text] of Object.entries(files)) {
    writeFileSync(join(folder, name), text);
  }
}

/**
 * Takes in any new tables, checks them all and writes the assets. Gives the
 * lines that say what changed.
 *
 * @throws DataError at the first fault, before anything is written.
 */
export function updateData(
  { gtfs, terminalCalls, dryRun }: Request,
  { paths, today, warn }: Setting,
): string[] {
  const present = folderOnDisk(paths.tables);
  const timetable = gtfs
    ? replaceTimetable(present, openFeed(gtfs), today, warn)
    : undefined;
  const calls = terminalCalls
    ? replaceCalls(present, fileOnDisk(terminalCalls))
    : undefined;

  const replaced = { ...timetable?.tables, ...calls?.tables };
  const tables = withFiles(present, replaced);
  const assets = buildAssets(tables, warn);
  checkInForce(readEdition(tables), today, warn);

  const summary = [timetable, calls].flatMap((each) => each?.summary ?? []);
  if (dryRun) return [...summary, 'The tables are sound. Nothing was written.'];
  write(paths.tables, replaced);
  write(paths.assets, assets);
  return [...summary, 'The tables are sound, and the assets are up to date.'];
}
