import type { ChartRow } from '@jodi/railway/fares';
import type { Station } from '@jodi/railway/network';
import * as v from 'valibot';
import {
  cell,
  follow,
  indexRows,
  readTable,
  type Folder,
  type Warn,
} from '../table';

const pairKey = (a: string, b: string): string => [a, b].sort().join('–');

/** The km to charge between every two stations. */
export function readChart(
  tables: Folder,
  stations: readonly Station[],
  warn: Warn,
): ChartRow[] {
  const rows = readTable(tables('fare-km.csv'), {
    from: cell.code,
    to: cell.code,
    km: v.pipe(cell.whole, v.minValue(1, 'is less than 1')),
    basis: cell.oneOf(['railway', 'track']),
  });
  const stationsById = new Map(stations.map((each) => [each.id, each]));
  for (const row of rows) {
    follow(row, 'from', stationsById, 'stops.txt');
    follow(row, 'to', stationsById, 'stops.txt');
  }

  const distances = indexRows(rows, ({ from, to }) => pairKey(from, to));
  const ids = [...stationsById.keys()];
  return ids.map((id, place) => {
    const above = ids.slice(0, place);
    const km = above.map((other) => {
      const row = distances.get(pairKey(id, other));
      return row?.basis === 'track' ? -row.km : (row?.km ?? 0);
    });

    const unknown = above.filter((_, index) => km[index] === 0);
    if (unknown.length > 0) {
      warn(
        `fare-km.csv has no km, and so no fare, from ${id} to ${unknown.join(', ')}.`,
      );
    }
    return { id, km };
  });
}
