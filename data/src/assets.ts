import { readChart } from './fares/chart';
import { readFareSlabs, readPassSlabs } from './fares/slabs';
import { formatAsset } from './format-asset';
import { readLocalities } from './localities/localities';
import { readNetwork } from './network/network';
import { readLake, readTrack } from './network/track';
import type { Files, Folder, Warn } from './table';
import { readTerminalCalls } from './terminal/terminal-calls';

/**
 * Checks the tables and gives every asset.
 *
 * @throws DataError at the first fault in a table.
 */
export function buildAssets(tables: Folder, warn: Warn): Files {
  const { meta, stations, routes, trips } = readNetwork(tables, warn);
  const terminals = readTerminalCalls(tables, warn);

  return {
    'stations.json': formatAsset(stations),
    'routes.json': formatAsset(routes),
    'schedule.json': formatAsset({ meta, trips }),
    'track.json': formatAsset({
      trackSections: readTrack(tables, routes),
      lake: readLake(tables),
    }),
    'fares.json': formatAsset({
      fareSlabs: readFareSlabs(tables),
      passSlabs: readPassSlabs(tables),
      chart: readChart(tables, stations, warn),
    }),
    'localities.json': formatAsset(readLocalities(tables, stations, warn)),
    'terminal-calls.json': formatAsset(terminals.calls),
    'usual-platforms.json': formatAsset(terminals.usualPlatforms),
  };
}
