import { describeChanges, type Replacement } from '../changes';
import { formatTable, type Folder, type TableFile } from '../table';
import { CALL_COLUMNS, callKey, readCallTable } from './call-table';

const TABLE = 'terminal-calls.csv';

/**
 * The table that puts a file's terminal calls in place of ours.
 *
 * @throws DataError at the first fault in the file.
 */
export function replaceCalls(tables: Folder, file: TableFile): Replacement {
  const old = readCallTable(tables(TABLE));
  const calls = readCallTable(file);

  return {
    tables: { [TABLE]: formatTable(calls, Object.keys(CALL_COLUMNS)) },
    summary: [
      `Terminal calls: ${calls.length}, were ${old.length}.`,
      ...describeChanges(old, calls, callKey, {
        Retimed: (call) => [call.arrives, call.departs],
        'On other days': (call) => [call.arrival_days, call.departure_days],
        'With other ends': (call) => [call.origin_code, call.destination_code],
        'Renamed, so check express-names.csv': (call) => call.name,
        'At another usual platform': (call) => call.usual_platform,
      }),
    ],
  };
}
