import { haversineKm } from '@jodi/railway/geo';
import type { Locality } from '@jodi/railway/localities';
import type { Station } from '@jodi/railway/network';
import * as v from 'valibot';
import {
  cell,
  DataError,
  indexRows,
  readTable,
  type Folder,
  type Warn,
} from '../table';

const MAX_KM_FROM_A_STATION = 15;

const COLUMNS = {
  name: cell.text,
  kind: cell.oneOf(['area', 'landmark', 'metro', 'stop']),
  aliases: cell.list,
  hi: v.optional(
    v.pipe(cell.text, v.regex(/\p{sc=Devanagari}/u, 'is not in Devanagari')),
  ),
  te: v.optional(
    v.pipe(cell.text, v.regex(/\p{sc=Telugu}/u, 'is not in Telugu script')),
  ),
  lat: cell.latitude,
  lon: cell.longitude,
  source: cell.text,
};

function stationAsLocality({ names, aliases, lat, lon }: Station): Locality {
  return {
    name: `${names.en} Railway Station`,
    kind: 'station',
    aliases: aliases.map((alias) => `${alias} Railway Station`),
    hi: names.hi && `${names.hi} रेलवे स्टेशन`,
    te: names.te && `${names.te} రైల్వే స్టేషన్`,
    lat,
    lon,
  };
}

/**
 * The table's places and the stations. The nearest to the railway come first,
 * which is how search orders two that match equally well.
 */
export function readLocalities(
  tables: Folder,
  stations: readonly Station[],
  warn: Warn,
): Locality[] {
  const rows = indexRows(readTable(tables('localities.csv'), COLUMNS), (row) =>
    row.name.toLowerCase(),
  );
  const railwayStations = stations.map(stationAsLocality);

  for (const { name } of railwayStations) {
    const row = rows.get(name.toLowerCase());
    if (row) throw new DataError(row.at, `${name} is already in stops.txt`);
  }

  const places = [...rows.values(), ...railwayStations].map(
    ({ name, kind, aliases, hi, te, lat, lon }) => ({
      locality: { name, kind, aliases, hi, te, lat, lon },
      km: Math.min(...stations.map((to) => haversineKm({ lat, lon }, to))),
    }),
  );
  for (const { locality, km } of places) {
    if (km > MAX_KM_FROM_A_STATION) {
      warn(
        `localities.csv puts ${locality.name} ${km.toFixed()} km from a station.`,
      );
    }
  }
  return places.sort((a, b) => a.km - b.km).map(({ locality }) => locality);
}
