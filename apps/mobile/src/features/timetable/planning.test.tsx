import { aCancellation, aLiveTrain } from '@jodi/railway/test';
import { SECOND } from '@jodi/railway/time';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform, Share } from 'react-native';
import {
  aPhone,
  press,
  selectTab,
  sentences,
  skipTo,
  wait,
} from '@/test/phone';

const TIMETABLE = '/timetable?from=HTCY&to=SC';

async function offline(link: string, time?: string) {
  const phone = aPhone({ time });
  await phone.setOnline(false);
  await phone.open(link);
}

/** Turns the system's picker to an hour. Gives the hour that it showed. */
async function pickHour(label: string, hour: number) {
  const open = jest.mocked(DateTimePickerAndroid.open);
  if (Platform.OS === 'android') await press(new RegExp(`^${label}`));
  const { value, onValueChange } =
    Platform.OS === 'android'
      ? open.mock.lastCall![0]
      : screen.UNSAFE_getAllByProps({ accessibilityLabel: label })[0].props;

  act(() => onValueChange({}, new Date(new Date(value).setHours(hour))));
  return value.getHours();
}

describe('the timetable', () => {
  test('lists the next two hours offline, with its date and the running days', async () => {
    await offline(TIMETABLE);
    expect(screen.getByText('Valid from 9 Nov 2025')).toBeVisible();
    expect(sentences(/, To \w/)).toEqual([
      '18:12, To Falaknuma, 47188, Daily, Arrives 18:50, 38 min',
      '18:42, To Medchal, 47227, Daily, Arrives 19:15, 33 min',
      '18:52, To Falaknuma, 47190, Mon–Fri, Arrives 19:25, 33 min',
      '19:32, To Falaknuma, 47217, Daily, Arrives 20:05, 33 min',
    ]);
  });

  test('acceptance 7: an end before the start is an error and lists nothing, unless it is the next day', async () => {
    await offline(TIMETABLE);
    expect(await pickHour('End time', 5)).toBe(20);
    expect(
      screen.getByText('The end time must be after the start time.'),
    ).toBeVisible();
    expect(sentences(/, To \w/)).toEqual([]);

    fireEvent(screen.getByLabelText('Next day'), 'valueChange', true);
    expect(sentences(/47213/)[0]).toContain('04:12, Tomorrow');
  });

  test('moves on with the clock while it is untouched', async () => {
    await offline(TIMETABLE, '15:00');
    expect(sentences(/47188/)).toEqual([]);
    await skipTo('18:00');
    expect(sentences(/47188/)).toHaveLength(1);
  });

  test("shows another day's trains and its known cancellations", async () => {
    const phone = aPhone();
    phone.rows['/live/commuter'] = [aCancellation('47227', '2027-01-16')];
    await phone.open(TIMETABLE);
    expect(sentences(/Cancelled/)).toEqual([]);

    await selectTab('Sat 16 Jan');
    expect(sentences(/47227|47190/)).toEqual([
      '18:42, Cancelled, To Medchal, 47227, Daily, Arrives 19:15, 33 min',
    ]);
  });
});

describe('a train, stop by stop', () => {
  test("opens from a row with the rider's stations marked, and Back returns", async () => {
    await offline(TIMETABLE);
    await press(/47188/);
    expect(sentences(/here$/)).toEqual([
      'Hitech City, 18:12, You board here',
      'Secunderabad, 18:50, You get off here',
    ]);
    expect(screen.getByText('Scheduled')).toBeVisible();

    await press('Back');
    expect(screen.getByRole('heading', { name: 'Timetable' })).toBeVisible();
  });

  test('shows where a live train is, with both times, and shares it as a line', async () => {
    const share = jest
      .spyOn(Share, 'share')
      .mockResolvedValue({ action: 'sharedAction' });
    const phone = aPhone({ time: '18:05' });
    phone.rows['/live/commuter'] = [
      aLiveTrain('47188', 'CDNR 18:04', { delayMin: 4 }),
    ];
    await phone.open('/train/47188?to=SC');

    expect(sentences(/\d\d:\d\d/).slice(0, 3)).toEqual([
      'Lingampalli, 17:55, Scheduled, Passed',
      'Chandanagar, 17:59, Scheduled, Last left from here',
      'Hafeezpet, 18:10, Scheduled 18:06, In 5 min',
    ]);
    await press('Share this train');
    expect(share).toHaveBeenCalledWith({
      message:
        'MMTS 47188 · Left Chandanagar · Secunderabad 18:54 · Live · 4 min late',
    });
  });

  test('that does not exist leads to the timetable', async () => {
    await offline('/train/12345');
    await press('Timetable');
    expect(screen.getByRole('heading', { name: 'Timetable' })).toBeVisible();
  });
});

test('a route opens to its stations and trains, and a train to its stops', async () => {
  await offline('/routes');
  expect(sentences(/^Begumpet/)).toEqual([]);

  await press(/^Hyderabad – Lingampalli/);
  await wait(SECOND);
  expect(sentences(/^(Hyderabad|Begumpet),/)).toEqual([
    'Hyderabad, 0.0 km',
    expect.stringMatching(/^Begumpet, \d\.\d km, Change-over station$/),
  ]);
  expect(screen.getByText('Trains towards Hyderabad')).toBeOnTheScreen();

  await press('Train 47121, 19:00 from Hyderabad');
  expect(screen.getByRole('heading', { name: 'Train 47121' })).toBeVisible();
});

describe('fares', () => {
  test('acceptance 8: the strip leads to both fares, and the pass tab marks the slab', async () => {
    await offline('/live?from=HTCY&to=SC');
    await press('15 km · ₹5 second class · ₹35 first class');
    expect(sentences(/₹/)).toEqual(['Second class, ₹5', 'First class, ₹35']);

    await selectTab('Monthly pass');
    expect(sentences(/Your trip|Pays/)).toEqual([
      'Second class, ₹100, Pays for itself after 20 trips',
      'First class, ₹430, Pays for itself after 13 trips',
      '11–15 km, Your trip, Second class ₹100, First class ₹430',
    ]);
    expect(screen.getByText(/indicative/)).toBeVisible();
  });

  test('past 45 km give the distance and "Fare unavailable"', async () => {
    await offline('/fares?from=UR&to=RCPT');
    expect(screen.getByText(/\b[56]\d km$/)).toBeVisible();
    expect(screen.getByText('Fare unavailable')).toBeVisible();
  });
});
