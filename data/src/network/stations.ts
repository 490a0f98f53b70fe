import type { Station } from '@jodi/railway/network';
import { cell, follow, indexRows, readTable, type Folder } from '../table';
import type { Translate } from './names';

/** The stations, those of the twin cities first. */
export function readStations(tables: Folder, translate: Translate): Station[] {
  const stops = indexRows(
    readTable(tables('gtfs/stops.txt'), {
      stop_id: cell.code,
      stop_name: cell.text,
      stop_lat: cell.latitude,
      stop_lon: cell.longitude,
    }),
    (stop) => stop.stop_id,
  );
  const details = indexRows(
    readTable(tables('station-details.csv'), {
      code: cell.code,
      core: cell.flag,
      terminal: cell.flag,
      ticket_machine: cell.flag,
      aliases: cell.list,
    }),
    (row) => row.code,
  );
  for (const row of details.values()) follow(row, 'code', stops, 'stops.txt');

  return [...stops.values()]
    .map((stop): Station => {
      const detail = follow(stop, 'stop_id', details, 'station-details.csv');
      return {
        id: stop.stop_id,
        code: stop.stop_id,
        names: translate('stops', stop.stop_id, stop.stop_name),
        aliases: detail.aliases,
        lat: stop.stop_lat,
        lon: stop.stop_lon,
        isCore: detail.core,
        isCommuter: true,
        isTerminal: detail.terminal,
        hasTicketMachine: detail.ticket_machine,
      };
    })
    .sort((a, b) => Number(b.isCore) - Number(a.isCore));
}
