import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { aPhone, press, sentences, wait } from '@/test/phone';

const NEAR_AMEERPET = [
  'Begumpet, 1.3 km, 60 trains a day',
  'Nature Cure Hospital, 1.6 km, 59 trains a day',
  'Necklace Road, 1.8 km, 22 trains a day',
];

const box = () => screen.getByLabelText('Locality or landmark');
const stations = () => sentences(/trains a day/);
const places = () => sentences(/ station$/);

async function type(text: string) {
  fireEvent.changeText(box(), text);
  await wait(1000);
}

test('acceptance 9: two letters start no search, and a known locality gives three stations, the nearest first', async () => {
  const phone = aPhone();
  await phone.open('/nearest');

  await type(' ab ');
  expect(screen.getByText(/Type at least 3 letters/)).toBeVisible();
  expect([...places(), ...stations()]).toEqual([]);

  await type('ameerpet');
  expect(stations()).toEqual(NEAR_AMEERPET);
  expect(phone.requests).toEqual([]);
});

test('a visitor can start from a well-known place', async () => {
  await aPhone().open('/nearest');
  expect(places()).toHaveLength(5);

  await press(/^Charminar/);
  await wait(1000);

  expect(box()).toHaveDisplayValue('Charminar');
  expect(stations()[0]).toMatch(/^Yakutpura/);
});

test('of two places with one name, the rider chooses which', async () => {
  await aPhone().open('/nearest');

  await type('care hospital');
  expect(places()).toEqual([
    'Care Hospital (Banjara Hills), 1.1 km from Khairatabad station',
    'Care Hospital (Gachibowli), 4.5 km from Hitech City station',
  ]);
  expect(stations()).toEqual([]);

  await press(/Gachibowli/);
  expect(
    screen.getByText('Nearest to Care Hospital (Gachibowli)'),
  ).toBeVisible();
});

test('the search key takes the first suggestion, and keeps the others on offer', async () => {
  await aPhone().open('/nearest');
  await type('amerpet');

  fireEvent(box(), 'submitEditing', { nativeEvent: { text: 'amerpet' } });
  await wait();

  expect(stations()).toEqual(NEAR_AMEERPET);
  expect(screen.getByRole('button', { name: /^Amberpet/ })).toBeVisible();
});

test.each(['qwerty', 'Mumbai'])('"%s" is not found', async (text) => {
  await aPhone().open('/nearest?q=ameerpet');

  await type(text);

  expect(
    screen.getByText('Locality not found. Try a nearby landmark'),
  ).toBeVisible();
  expect(stations()).toEqual([]);
});

test('where all three have few trains, the nearest well-served one follows', async () => {
  await aPhone().open('/nearest?q=ghatkesar');

  expect(screen.getByText('Nearest with more trains')).toBeVisible();
  expect(stations()).toEqual([
    'Ghatkesar, 0.4 km, Only 4 trains a day',
    'Charlapalli, 8.1 km, Only 4 trains a day',
    'Neredmet, 15.7 km, Only 4 trains a day',
    'Safilguda, 15.9 km, 20 trains a day',
  ]);
});

test('Set as From opens Live Status from that station', async () => {
  await aPhone().open('/nearest?q=ameerpet');

  await press('Set as From, Necklace Road');

  expect(screen).toHavePathnameWithParams('/live?from=NLRD');
});

test('Show on map opens the map at that station', async () => {
  await aPhone().open('/nearest?q=ameerpet');

  await press('Show on map, Begumpet');

  expect(screen).toHavePathnameWithParams('/map?station=BMT');
});

test('a link replaces what the rider had typed', async () => {
  await aPhone().open('/nearest');
  await type('koti');

  act(() => router.navigate('/nearest?q=ameerpet'));
  await wait();

  expect(box()).toHaveDisplayValue('ameerpet');
  expect(stations()).toEqual(NEAR_AMEERPET);
});

test('a Telugu rider who types in English reads the answer in Telugu', async () => {
  await aPhone({ language: 'te' }).open('/nearest?q=ameerpet');

  expect(screen.getByText('అమీర్‌పేట దగ్గరి స్టేషన్లు')).toBeVisible();
  expect(sentences(/రోజుకు/)[0]).toBe('బేగంపేట, 1.3 కి.మీ., రోజుకు 60 రైళ్లు');
});
