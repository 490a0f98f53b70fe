import { dateAt } from '@jodi/railway/time';
import { program } from 'commander';
import { resolve } from 'node:path';
import { PATHS } from './paths';
import { DataError } from './table';
import { updateData, type Request } from './update';

// npm runs a script from the project's root, wherever the command was typed.
const asTyped = (path: string): string =>
  resolve(process.env.INIT_CWD ?? '', path);

const request = program
  .name('npm run data --')
  .description('Checks the tables in data/tables and writes the JSON assets.')
  .option(
    '--gtfs <feed>',
    'replace the timetable from a GTFS zip or folder',
    asTyped,
  )
  .option(
    '--terminal-calls <file>',
    'replace the terminal calls from a CSV file',
    asTyped,
  )
  .option('--dry-run', 'say what would change, and write nothing')
  .showHelpAfterError()
  .parse()
  .opts<Request>();

const warned = new Set<string>();

function warn(message: string): void {
  if (!warned.has(message)) console.warn(`Warning: ${message}`);
  warned.add(message);
}

try {
  const today = dateAt(Date.now());
  console.log(updateData(request, { paths: PATHS, today, warn }).join('\n'));
} catch (error) {
  if (!(error instanceof DataError)) throw error;
  console.error(`${error.message}\nNothing was changed.`);
  process.exitCode = 1;
}
