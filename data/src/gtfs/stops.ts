import * as v from 'valibot';
import { cell, follow, indexRows, readTable, type Folder } from '../table';

export interface FeedStop {
  /** Our code for the station, or the feed's if the network lacks it. */
  code: string;
  name: string;
  isOurs: boolean;
}

/**
 * A feed's stops by id. One is ours if its code or id is one of our codes, or
 * if it is a platform of such a stop.
 */
export function readStops(
  feed: Folder,
  ourCodes: ReadonlySet<string>,
): Map<string, FeedStop> {
  const rows = indexRows(
    readTable(feed('stops.txt'), {
      stop_id: cell.id,
      stop_code: v.optional(cell.id),
      stop_name: v.optional(cell.text, ''),
      parent_station: v.optional(cell.id, ''),
    }),
    (row) => row.stop_id,
  );

  const stops = new Map<string, FeedStop>();
  for (const [id, row] of rows) {
    const station = row.parent_station
      ? follow(row, 'parent_station', rows, 'stops.txt')
      : row;
    const ourCode = [
      row.stop_code,
      id,
      station.stop_code,
      station.stop_id,
    ].find((code) => code && ourCodes.has(code));
    stops.set(id, {
      code: ourCode ?? station.stop_code ?? station.stop_id,
      name: station.stop_name,
      isOurs: ourCode !== undefined,
    });
  }
  return stops;
}
