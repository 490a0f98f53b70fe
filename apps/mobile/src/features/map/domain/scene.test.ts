import { network } from '@jodi/railway/bundled/network';
import { trackSections } from '@jodi/railway/bundled/track';
import { pathBetween, projectOnto } from '@jodi/railway/track';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { lookingAt } from './camera';
import { placeLabels } from './labels';
import { linesApart } from './lines';
import { distance, overlap, positionOf } from './plane';
import { layOut, markAt } from './scene';

function sceneAt(
  scale: number,
  { letterWidth = 7, width = 1e5, selectedId = '' } = {},
) {
  const sizes = new Map(
    network.stations.map(({ id, names }) => [
      id,
      { width: names.en.length * letterWidth, height: letterWidth * 2 },
    ]),
  );
  const layout = layOut(scale);
  const camera = lookingAt({ x: 0, y: 0 }, scale);
  const labels = placeLabels(layout, { camera, width, sizes, selectedId });
  const boxes = layout.stations.flatMap(({ stationId, x, y }) => {
    const label = labels.get(stationId);
    return label
      ? { ...label, x: x * scale + label.x, y: y * scale + label.y }
      : [];
  });
  return { layout, labels, boxes, trains: [], highlight: {} };
}

describe('lines', () => {
  test('keep within 100 m of the real track', () => {
    for (const { routeId, spots } of linesApart(0)) {
      const route = network.route(routeId)!;
      const ends = {
        fromId: route.stationIds[0]!,
        toId: route.stationIds.at(-1)!,
      };
      const track = pathBetween(trackSections, route, ends)!;
      const offKm = spots.map(
        (spot) => projectOnto(track, positionOf(spot)).offKm,
      );
      expect(Math.max(...offKm)).toBeLessThan(0.1);
    }
  });

  test('run side by side at every station, none hiding another', () => {
    const lines = linesApart(0.2);
    for (const { id } of network.stations) {
      const calls = lines.flatMap(
        ({ spots, stationIndex }) => spots[stationIndex.get(id) ?? -1] ?? [],
      );
      const gaps = calls.flatMap((a, place) =>
        calls.slice(place + 1).map((b) => distance(a, b)),
      );
      expect(Math.min(...gaps), id).toBeGreaterThan(0.1);
    }
  });

  test('keep to the side on which they branch off', () => {
    const northToSouth = linesApart(0.1)
      .flatMap(({ routeId, spots, stationIndex }) => {
        const spot = spots[stationIndex.get('HTCY') ?? -1];
        return spot ? { routeId, y: spot.y } : [];
      })
      .sort((a, b) => a.y - b.y)
      .map(({ routeId }) => routeId);
    expect(northToSouth).toEqual(['GT-LPI', 'LPI-MED', 'FM-LPI', 'HYB-LPI']);
  });
});

describe('labels', () => {
  test('never overlap or run off the side, at any zoom or type size', () => {
    const anyView = fc.record({
      scale: fc.integer({ min: 5, max: 200 }),
      letterWidth: fc.integer({ min: 5, max: 16 }),
      width: fc.integer({ min: 320, max: 1280 }),
      selectedId: fc.constantFrom(...network.stations.map(({ id }) => id)),
    });
    const property = fc.property(anyView, ({ scale, ...view }) => {
      const { boxes } = sceneAt(scale, view);
      const spoilt = boxes.filter(
        (box) =>
          boxes.some((other) => other !== box && overlap(box, other)) ||
          Math.abs(Math.abs(box.x) - view.width / 2) < box.width / 2,
      );
      expect(spoilt).toEqual([]);
    });
    fc.assert(property, { seed: 47188, numRuns: 50 });
  });

  test('thin out from afar, but the terminals keep theirs', () => {
    const far = [...sceneAt(10).labels.keys()];
    expect(far).toEqual(expect.arrayContaining(['SC', 'HYB', 'KCG']));
    expect(far.length).toBeLessThan(35);
    expect(sceneAt(200).labels.size).toBe(53);
  });

  test('always name the selected station', () => {
    expect(sceneAt(10).labels.has('JET')).toBe(false);
    expect(sceneAt(10, { selectedId: 'JET' }).labels.has('JET')).toBe(true);
  });
});

test('a tap near a station or on its name picks it, and one afar nothing', () => {
  const scene = sceneAt(100);
  const begumpet = scene.layout.stations.find(
    ({ stationId }) => stationId === 'BMT',
  )!;
  const tap = ({ x, y }: { x: number; y: number }) =>
    markAt(scene, { x: begumpet.x + x / 100, y: begumpet.y + y / 100 }, 100);

  expect(tap({ x: 0, y: 22 })).toBe(begumpet);
  expect(tap(scene.labels.get('BMT')!)).toBe(begumpet);
  expect(tap({ x: -150, y: 150 })).toBeUndefined();
});
