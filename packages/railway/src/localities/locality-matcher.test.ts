import { expect, test } from 'vitest';
import { localities } from '../bundled/localities';
import { createLocalityMatcher } from './locality-matcher';

const match = createLocalityMatcher(localities);
const namesFor = (query: string) => match(query).map(({ name }) => name);

test.each([
  ['ame', 'Ameerpet'],
  ['amirpet', 'Ameerpet'],
  ['kukatpalli', 'Kukatpally'],
  ['panjaguta', 'Punjagutta'],
  ['gachi bowli', 'Gachibowli'],
  ['jublee hils', 'Jubilee Hills'],
  ['hcu', 'University of Hyderabad'],
  ['airport', 'Rajiv Gandhi International Airport'],
  ['necklace road', 'Necklace Road Railway Station'],
  ['Road No 12, Banjara Hills, Hyderabad', 'Banjara Hills'],
  ['चार मीनार', 'Charminar'],
  ['लाल दरवाज़ा', 'Lal Darwaza'],
  ['बीएन रेड्डी नगर', 'BN Reddy Nagar'],
  ['హస్తినాపురం', 'Hastinapuram'],
  ['ఆల్విన్ కాలనీ', 'Allwyn Colony'],
])('a rider who types "%s" is offered %s first', (query, name) => {
  expect(namesFor(query)[0]).toBe(name);
});

test('every place comes first for each of its own names', () => {
  for (const { name, aliases, hi, te } of localities) {
    for (const query of new Set([name, ...aliases, hi ?? name, te ?? name])) {
      expect.soft(namesFor(query)[0], query).toBe(name);
    }
  }
});

test('a locality comes above its metro station and its bus stops', () => {
  expect(namesFor('miyap').slice(0, 3)).toEqual([
    'Miyapur',
    'Miyapur Metro Station',
    'Miyapur X Road',
  ]);
});

test('places of one name are all offered, each with its area', () => {
  expect(namesFor('care hospital')).toEqual([
    'Care Hospital (Banjara Hills)',
    'Care Hospital (Gachibowli)',
  ]);
  expect(namesFor('gachibowli care hospital')).toEqual([
    'Care Hospital (Gachibowli)',
  ]);
});

test.each([
  'qwerty',
  'aaaaaa',
  'lorem ipsum',
  '12345',
  'london',
  'koramangala',
  'patna',
  'mumbai airport',
  'కరీంనగర్',
])('"%s" is no locality', (query) => {
  expect(namesFor(query)).toEqual([]);
});
