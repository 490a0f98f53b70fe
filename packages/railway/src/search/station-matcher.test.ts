import fc from 'fast-check';
import { expect, test } from 'vitest';
import { network } from '../bundled/network';
import { createStationMatcher } from './station-matcher';

const match = createStationMatcher(network.stations);
const codesFor = (query: string) => match(query).map(({ code }) => code);

test.each([
  ['SC', 'SC'],
  ['htcy', 'HTCY'],
  ['kachiguda', 'KCG'],
  ['lingampally', 'LPI'],
  ['hi-tec', 'HTCY'],
  ['high tech city', 'HTCY'],
  ['nampally', 'HYB'],
  ['బేగంపేట', 'BMT'],
  ['బేగంపేట్', 'BMT'],
  ['सिकन्दराबाद', 'SC'],
  ['हफीजपेट', 'HFZ'],
  ['  begum   pet ', 'BMT'],
  ['lakdi ka pool', 'LKPL'],
  ['jamesstreet', 'JET'],
  ['seethaphalmandi', 'STPD'],
  ['secundrabad', 'SC'],
  ['secnder', 'SC'],
  ['begupmet', 'BMT'],
  ['falaknums', 'FM'],
  ['osmania', 'JOO'],
  ['Begumpet railway station', 'BMT'],
  ['hyderabad station', 'HYB'],
  ['s', 'SC'],
])('a rider who types "%s" is offered %s first', (query, code) => {
  expect(codesFor(query)[0]).toBe(code);
});

test('every station comes first for its code and each of its names', () => {
  for (const { code, names, aliases } of network.stations) {
    for (const query of [code, ...Object.values(names), ...aliases]) {
      expect(codesFor(query)[0], query).toBe(code);
    }
  }
});

test('a station stays on offer at every letter of its name', () => {
  for (const { code, names } of network.stations) {
    for (const name of Object.values(names)) {
      for (let length = 1; length <= name.length; length++) {
        expect(codesFor(name.slice(0, length)), name).toContain(code);
      }
    }
  }
});

test('a station comes first whichever letter of its name is left out', () => {
  for (const { code, names } of network.stations.filter((s) => s.isCore)) {
    for (let at = 1; at < names.en.length; at++) {
      const query = names.en.slice(0, at) + names.en.slice(at + 1);
      expect(codesFor(query)[0], query).toBe(code);
    }
  }
});

test.each(['', '   ', '?!', 'xqzv', 'asdfghjkl', 'mumbai', '్'])(
  'no station is offered for "%s"',
  (query) => {
    expect(match(query)).toEqual([]);
  },
);

test('any text at all gives each station at most once', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 200 }), (query) => {
      const codes = codesFor(query);
      expect(new Set(codes).size).toBe(codes.length);
    }),
    { seed: 1 },
  );
});
