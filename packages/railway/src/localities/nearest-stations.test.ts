import { expect, test } from 'vitest';
import { localities } from '../bundled/localities';
import { network } from '../bundled/network';
import { createNetwork } from '../network';
import { aTrip } from '../test';
import { nearestStations } from './nearest-stations';

const place = (name: string) => localities.find((it) => it.name === name)!;

test('Ameerpet has three stations, the nearest first', () => {
  const { nearest, wellServed } = nearestStations(network, place('Ameerpet'));

  expect(nearest.map(({ station, km }) => [station.id, km.toFixed(1)])).toEqual(
    [
      ['BMT', '1.3'],
      ['NCHS', '1.6'],
      ['NLRD', '1.8'],
    ],
  );
  expect(wellServed).toBeUndefined();
});

test('where all three have few trains, the nearest well-served one is named', () => {
  const { nearest, wellServed } = nearestStations(network, place('Ghatkesar'));

  expect(nearest.map(({ trainsPerDay }) => trainsPerDay)).toEqual([4, 4, 4]);
  expect(wellServed).toMatchObject({
    station: { id: 'SFX' },
    trainsPerDay: 20,
  });
});

test('trains a day leaves out those that pass through or run on other days', () => {
  const trips = [
    aTrip('47001', 'BMT 08:00, SC 08:10'),
    aTrip('47002', 'BMT 09:00, SC 09:10', { daysMask: 0b001_1111 }),
    aTrip('47003', 'BMT 10:00, SC 10:10', { daysMask: 0b110_0000 }),
    aTrip('47004', 'FNB 11:00, SC 11:15'),
  ];
  const thin = createNetwork({ ...network, trips });

  const [begumpet] = nearestStations(thin, place('Ameerpet')).nearest;

  expect(begumpet?.trainsPerDay).toBe(2);
});
