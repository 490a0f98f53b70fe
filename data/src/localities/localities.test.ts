import { network } from '@jodi/railway/bundled/network';
import { expect, test, vi } from 'vitest';
import { readLocalities } from './localities';

const HEADER = 'name,kind,aliases,hi,te,lat,lon,source';
const ABIDS = 'Abids,area,Abid Road; GPO,आबिड्स,అబిడ్స్,17.38878,78.4764,tgsrtc';
const stations = network.stations.filter(({ id }) => id === 'HYB');

function read(rows: string[], warn = vi.fn()) {
  const content = Buffer.from([HEADER, ...rows].join('\n'));
  return readLocalities((path) => ({ path, content }), stations, warn);
}

test('a rider can search for each place in the table and each station', () => {
  expect(read([ABIDS])).toMatchObject([
    {
      name: 'Hyderabad Railway Station',
      aliases: expect.arrayContaining(['Nampally Railway Station']),
      hi: 'हैदराबाद रेलवे स्टेशन',
    },
    { name: 'Abids', aliases: ['Abid Road', 'GPO'], te: 'అబిడ్స్' },
  ]);
});

test.each([
  ['ABIDS,stop,,,,17.39,78.48,tgsrtc', 'abids is already on line 2'],
  ['Koti,shop,,,,17.38,78.48,tgsrtc', 'kind "shop" is not one of area'],
  ['Koti,area,,కోఠి,,17.38,78.48,tgsrtc', 'hi "కోఠి" is not in Devanagari'],
  ['Koti,area,,,????,17.38,78.48,tgsrtc', 'te "????" is not in Telugu'],
  ['Koti,area,,,,78.48,17.38,tgsrtc', 'lat "78.48" is not near Hyderabad'],
  ['Koti,area,,,,17.38,78.48,', 'source is empty'],
  [
    'Hyderabad Railway Station,stop,,,,17.39,78.47,tgsrtc',
    'Hyderabad Railway Station is already in stops.txt',
  ],
])('the row "%s" is refused, with its line and cause', (row, cause) => {
  expect(() => read([ABIDS, row])).toThrow(`localities.csv, line 3: ${cause}`);
});

test('a place far from every station draws a warning', () => {
  const warn = vi.fn();

  read([ABIDS, 'Koti,area,,,,18.38,78.48,tgsrtc'], warn);

  expect(warn).toHaveBeenCalledExactlyOnceWith(
    'localities.csv puts Koti 110 km from a station.',
  );
});
