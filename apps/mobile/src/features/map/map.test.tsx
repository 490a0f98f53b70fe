import { network } from '@jodi/railway/bundled/network';
import { haversineKm } from '@jodi/railway/geo';
import { aLiveTrain } from '@jodi/railway/test';
import { MINUTE, SECOND } from '@jodi/railway/time';
import Constants from 'expo-constants';
import { fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';
import MapView, { Marker, Polyline } from 'react-native-maps';
import { palettes } from '@/core/theme/tokens';
import { aPhone, press, sentences, wait } from '@/test/phone';
import { LabelRuler } from './presentation/marks/label-ruler';

// The real `expoConfig` is a read-only getter.
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: {} },
}));

const colors = palettes.light;
const isAndroid = Platform.OS === 'android';

const streetMap = () => screen.UNSAFE_queryByType(MapView);
const vectorMap = () => screen.queryByLabelText(/^Map of the MMTS routes/);
const listedRoutes = () => sentences(/ stations, /);
const markers = () => screen.UNSAFE_getAllByType(Marker);
const marker = (id: string) =>
  markers().find(({ props }) => props.identifier === id);

const colorsOf = (id: string) =>
  marker(id)!
    .findAll(() => true)
    .flatMap(({ props }) => [
      props.fill,
      ...Object.values(StyleSheet.flatten(props.style) ?? {}),
    ]);

const kmFrom = (stationId: string, { latitude, longitude }) =>
  haversineKm(network.station(stationId)!, { lat: latitude, lon: longitude });

function setBuildConfig(extra: { hasGoogleMapsKey: boolean }) {
  Object.assign(Constants, { expoConfig: { extra } });
}

async function openMap(link = '/map') {
  const phone = aPhone({ time: '18:05' });
  phone.rows['/live/commuter'] = [aLiveTrain('47187', 'FNB 18:05')];
  await phone.open(link);
  return phone;
}

beforeEach(() => setBuildConfig({ hasGoogleMapsKey: true }));

test('the street map gets every route along its track and every station, in their colours', async () => {
  await openMap();

  const lines = screen.UNSAFE_getAllByType(Polyline).map(({ props }) => props);
  expect(new Set(lines.map(({ strokeColor }) => strokeColor)).size).toBe(7);
  expect(lines[0].strokeColor).toBe(colors.blue);
  expect(kmFrom('HYB', lines[0].coordinates[0])).toBeLessThan(0.2);
  expect(lines[0].coordinates.length).toBeGreaterThan(200);

  for (const { id } of network.stations) {
    expect(kmFrom(id, marker(id)!.props.coordinate)).toBeLessThan(0.15);
  }
  expect(colorsOf('GT')).toContain(colors.slate);
  expect(colorsOf('BMT')).toEqual(
    expect.arrayContaining([colors.blue, colors.purple, colors.indigo]),
  );
  expect(streetMap()!.props.showsUserLocation).toBeUndefined();
});

test('more stations are named as the rider zooms in, each beside its marker', async () => {
  await openMap();
  const names = () => markers().filter(({ props }) => !props.identifier);
  const ruler = screen.UNSAFE_getByType(LabelRuler.type);
  for (const label of ruler.findAll(({ props }) => props.onLayout)) {
    label.props.onLayout({
      nativeEvent: { layout: { width: 99, height: 30 } },
    });
  }
  await wait(SECOND);
  const fromAfar = names().length;

  const { initialRegion } = streetMap()!.props;
  fireEvent(streetMap()!, 'regionChangeComplete', {
    ...initialRegion,
    longitudeDelta: 0.03,
  });
  await wait();

  expect(names().length).toBeGreaterThan(fromAfar);
  const { anchor, centerOffset } = names()[0].props;
  expect((0.5 - anchor.x) * 100).toBeCloseTo(centerOffset.x);
  expect((0.5 - anchor.y) * 30).toBeCloseTo(centerOffset.y);
});

test('a marker opens its sheet, and "Set as From" opens Live Status without it', async () => {
  await openMap();
  fireEvent.press(marker('BMT')!);
  await wait(SECOND);

  expect(screen.getByText('BMT · Ticket machine')).toBeVisible();
  expect(screen.getByText('Falaknuma – Lingampalli')).toBeVisible();
  expect(colorsOf('SJVP')).toContain(colors.within15);
  expect(colorsOf('GT')).toContain(colors.beyondReach);
  const [region] = streetMap()!.instance.animateToRegion.mock.lastCall;
  expect(region.longitude).toBeCloseTo(network.station('BMT')!.lon, 4);

  await press('Set as From');
  expect(screen).toHavePathnameWithParams('/live?from=BMT');
  expect(screen.queryByText('Set as From', { hidden: true })).toBeNull();
});

test('a link starts the map at its station, above the sheet', async () => {
  await openMap('/map?station=med');
  const { lat, lon } = network.station('MED')!;
  const { latitude, latitudeDelta, longitude } =
    streetMap()!.props.initialRegion;

  expect(longitude).toBeCloseTo(lon, 4);
  expect((lat - latitude) / latitudeDelta).toBeCloseTo(0.25, 1);
  expect(screen.getByRole('heading', { name: 'Medchal' })).toBeVisible();
});

test('a train moves, opens its stops, greys after 5 minutes and goes after 30', async () => {
  await openMap();
  fireEvent(streetMap()!, 'mapLoaded');
  const kmToGo = () => kmFrom('NCHS', marker('47187')!.props.coordinate);
  const skip = (duration: number) => {
    jest.setSystemTime(Date.now() + duration - SECOND);
    return wait(SECOND);
  };

  const atFirst = kmToGo();
  await skip(5 * MINUTE);
  expect(kmToGo()).toBeLessThan(atFirst / 2);
  expect(colorsOf('47187')).toContain(colors.purple);

  await skip(SECOND);
  expect(colorsOf('47187')).not.toContain(colors.purple);
  fireEvent.press(marker('47187')!);
  await wait();
  expect(screen.getByText(/^47187 .* may be outdated/)).toBeVisible();
  expect(sentences(/^Begumpet, 18:/)).toHaveLength(1);

  await skip(25 * MINUTE);
  expect(marker('47187')).toBeUndefined();
});

test("without a Google key, Android draws the app's own map and never Google's", async () => {
  setBuildConfig({ hasGoogleMapsKey: false });
  await openMap();

  expect(streetMap() === null).toBe(isAndroid);
  expect(screen.queryAllByTestId(/^station-/, { hidden: true })).toHaveLength(
    isAndroid ? 53 : 0,
  );
});

test("when Google's tiles never come the routes are listed, while Apple's silence means nothing", async () => {
  await openMap();
  await wait(15 * SECOND);

  expect(listedRoutes()).toHaveLength(isAndroid ? 7 : 0);
  expect(screen.queryByText(/did not load/) !== null).toBe(isAndroid);
});

test('offline, the routes are listed and the switch leads to a map that needs no tiles', async () => {
  const phone = await openMap();
  await phone.setOnline(false);
  expect(listedRoutes()).toHaveLength(7);
  expect(screen.getByText(/^You are offline/)).toBeVisible();

  await press('Show the map');
  expect(vectorMap()).toBeVisible();
  expect(streetMap()).toBeNull();

  await phone.setOnline(true);
  expect(streetMap()).not.toBeNull();
});

test('a screen reader starts in the list, which has the trains too', async () => {
  jest
    .mocked(AccessibilityInfo.isScreenReaderEnabled)
    .mockResolvedValueOnce(true);
  await openMap();

  await press(/^Falaknuma – Lingampalli, 28/);
  expect(sentences(/^47187/)).toEqual([
    '47187, To Falaknuma, Left Fateh Nagar, Live, On time',
  ]);
});
