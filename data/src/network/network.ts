import { createNetwork, type Network } from '@jodi/railway/network';
import type { Folder, Warn } from '../table';
import { readEdition, readTrips } from '../timetable/schedule';
import { readTranslations } from './names';
import { readRoutes } from './routes';
import { readStations } from './stations';

export function readNetwork(tables: Folder, warn: Warn): Network {
  const translate = readTranslations(tables, warn);
  const stations = readStations(tables, translate);
  const routes = readRoutes(tables, stations, translate);
  const { start, version } = readEdition(tables);

  return createNetwork({
    meta: { validFrom: start, version },
    stations,
    routes,
    trips: readTrips(tables, stations, routes),
  });
}
