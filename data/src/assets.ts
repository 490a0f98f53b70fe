import { readChart } from './fares/chart';
import { readFareSlabs, readPassSlabs } from './fares/slabs';
import { readLocalities } from './localities/localities';
import { readTranslations } from './network/names';
import { readRoutes } from './network/routes';
import { readStations } from './network/stations';
import { readLake, readTrack } from './network/track';
import { subfolder, type Folder, type Warn } from './table';
import { readTerminalCalls } from './terminal/terminal-calls';
import { readSchedule } from './timetable/schedule';

/**
 * Checks the tables and gives every asset, by its file's name.
 *
 * @throws DataError at the first fault in a table.
 */
export function buildAssets(
  tables: Folder,
  warn: Warn,
): Record<string, object> {
  const translate = readTranslations(tables, warn);
  const stations = readStations(tables, translate);
  const routes = readRoutes(tables, stations, translate);
  const terminals = readTerminalCalls(tables, warn);

  return {
    'stations.json': stations,
    'routes.json': routes,
    'schedule.json': readSchedule(subfolder(tables, 'gtfs')),
    'track.json': {
      trackSections: readTrack(tables, routes),
      lake: readLake(tables),
    },
    'fares.json': {
      fareSlabs: readFareSlabs(tables),
      passSlabs: readPassSlabs(tables),
      chart: readChart(tables, stations, warn),
    },
    'localities.json': readLocalities(tables, stations, warn),
    'terminal-calls.json': terminals.calls,
    'usual-platforms.json': terminals.usualPlatforms,
  };
}
