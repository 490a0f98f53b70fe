import { describe, expect, it } from 'vitest';
import { pathBetween, placeAt, projectOnto } from '.';
import { network } from '../bundled/network';
import { trackSections } from '../bundled/track';
import { haversineKm } from '../geo';

const path = (fromId, toId, sections = trackSections) =>
  pathBetween(sections, network.route('FM-LPI'), { fromId, toId });

describe('the path between two stations', () => {
  it('passes every stop of every train, in order', () => {
    for (const { routeId, stops } of network.trips) {
      const line = pathBetween(trackSections, network.route(routeId), {
        fromId: stops[0].stationId,
        toId: stops.at(-1).stationId,
      });
      const kms = stops.map((stop) => line.stationKm.get(stop.stationId));

      expect(kms).toEqual(kms.toSorted((a, b) => a - b));
      stops.forEach(({ stationId }, index) => {
        const place = placeAt(line, kms[index]);
        expect(haversineKm(place, network.station(stationId))).toBeLessThan(
          0.1,
        );
      });
    }
  });

  it('is the same track either way, facing about', () => {
    const [up, down] = [path('HTCY', 'SC'), path('SC', 'HTCY')];
    const [there, back] = [placeAt(up, 4), placeAt(down, down.lengthKm - 4)];

    expect(haversineKm(there, back)).toBeCloseTo(0);
    expect(Math.abs(there.bearing - back.bearing)).toBeCloseTo(180);
  });

  it('does not exist off the route, to the same station or over a gap', () => {
    expect(path('HTCY', 'MED')).toBeUndefined();
    expect(path('SC', 'SC')).toBeUndefined();
    expect(path('HTCY', 'SC', trackSections.slice(0, 10))).toBeUndefined();
  });
});

describe('along a line that runs north, then west', () => {
  const points = [
    [17, 78],
    [17.01, 78],
    [17.01, 77.99],
  ];
  const line = path('SC', 'JET', [{ fromId: 'SC', toId: 'JET', points }]);

  it('faces the way that the track runs', () => {
    expect(placeAt(line, 0.5).bearing).toBeCloseTo(0);
    expect(placeAt(line, 1.5).bearing).toBeCloseTo(270);
  });

  it('stops at the ends', () => {
    expect(placeAt(line, -1)).toMatchObject({ lat: 17, lon: 78 });
    expect(placeAt(line, 99)).toMatchObject({ lat: 17.01, lon: 77.99 });
  });

  it('says how far along and how far off a position is', () => {
    const { km, offKm } = projectOnto(line, { lat: 17.005, lon: 78.001 });

    expect(km).toBeCloseTo(0.556, 3);
    expect(offKm).toBeCloseTo(0.106, 3);
  });
});
