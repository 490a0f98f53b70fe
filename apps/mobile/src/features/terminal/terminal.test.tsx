import { aMovement, iso } from '@jodi/railway/test';
import { MINUTE, SECOND } from '@jodi/railway/time';
import { fireEvent, screen } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';
import {
  aPhone,
  press,
  selectTab,
  sentences,
  TAB_ROLE,
  wait,
} from '@/test/phone';

const SC = '/live/terminal?code=SC';
const KCG = '/live/terminal?code=KCG';

const charminar = aMovement('12760', '18:25', {
  trainName: { en: 'Charminar Express', te: 'చార్మినార్ ఎక్స్‌ప్రెస్' },
  destination: { en: 'Tambaram' },
  expected: iso('18:50'),
  status: 'LATE',
  platform: '7',
  previousPlatform: '4',
});
const venkatadri = aMovement('12797', '20:05', { terminalCode: 'KCG' });

function aPhoneAtTheTerminals() {
  const phone = aPhone();
  phone.rows = { [SC]: [charminar], [KCG]: [venkatadri] };
  return phone;
}

const rows = () => sentences(/\d{5}/);

test('acceptance 10: a row with no platform says that none is assigned', async () => {
  await aPhoneAtTheTerminals().open('/terminal');
  await selectTab('Kacheguda');

  expect(screen.getByText('Platform not yet assigned')).toBeVisible();
  expect(rows()).toEqual([
    'Express, 12797, 20:05, Scheduled, Platform not yet assigned',
  ]);
});

test('a row is one sentence with every field, in the chosen language', async () => {
  await aPhoneAtTheTerminals().open('/terminal');
  expect(rows()).toEqual([
    'Charminar Express, 12760, To Tambaram, 18:50, Late 25 min, Timetabled 18:25, Platform 7, Changed from platform 4',
  ]);

  await selectTab(/తెలుగు/);
  expect(rows()[0]).toMatch(/^చార్మినార్.*Tambaram వరకు.*25 ని\. ఆలస్యం/);
});

test('a delay is counted across midnight, and past a day', async () => {
  const phone = aPhone();
  phone.rows[SC] = [
    aMovement('11111', '23:55', { expected: iso('2027-01-14 00:08') }),
    aMovement('22222', '2027-01-12 18:25', { expected: iso('19:25') }),
    aMovement('22222', '18:25'),
  ];
  await phone.open('/terminal');

  expect(rows()).toEqual([
    expect.stringContaining('22222, 18:25, Scheduled'),
    expect.stringContaining('19:25, Late 25 h, Timetabled Tue 12 Jan 18:25'),
    expect.stringContaining('Tomorrow 00:08, Late 13 min'),
  ]);
});

test('it opens at the default terminal, and keeps arrivals apart', async () => {
  const phone = aPhone();
  phone.store('settings', { defaultTerminal: 'HYB' });
  phone.rows['/live/terminal?code=HYB'] = [
    aMovement('17648', '19:10', { kind: 'ARR', status: 'CANCELLED' }),
  ];
  await phone.open('/terminal?code=nowhere');
  expect(screen.getByText(/^No trains are listed/)).toBeVisible();

  await selectTab('Arrivals');
  expect(rows()).toEqual(['Express, 17648, 19:10, Cancelled']);
});

test('it asks every 60 s, and marks a train that has fallen silent', async () => {
  const phone = aPhone({ time: '18:55' });
  phone.rows[SC] = [charminar];
  await phone.open('/terminal');

  await wait(59 * SECOND);
  expect(phone.requests).toEqual([SC]);
  await wait(SECOND);
  expect(phone.requests).toEqual([SC, SC]);
  expect(screen.getByText('No recent report')).toBeVisible();
});

test('offline, a board is greyed after 5 minutes and not live after 30', async () => {
  const phone = aPhoneAtTheTerminals();
  await phone.open('/terminal');
  await phone.setOnline(false);

  await wait(5 * MINUTE);
  expect(screen.getByText('Updated 18:00, offline')).toBeVisible();
  expect(screen.queryByText('may be outdated')).toBeNull();
  await wait(SECOND);
  expect(screen.getByText('may be outdated')).toBeVisible();

  await wait(25 * MINUTE);
  await phone.open('/terminal');
  expect(rows()).toEqual([
    'Charminar Express, 12760, To Tambaram, 18:25, Scheduled, Was last expected at 18:50',
  ]);
});

test("Secunderabad's slow answer does not land on Kacheguda's board", async () => {
  const phone = aPhoneAtTheTerminals();
  const { fetch } = phone;
  phone.fetch = async (path, init) => {
    if (path === SC) await new Promise((done) => setTimeout(done, 8 * SECOND));
    return fetch(path, init);
  };
  await phone.open('/terminal');
  await selectTab('Kacheguda');
  await wait(12 * SECOND);

  expect(rows()).toEqual([expect.stringContaining('12797')]);
  expect(screen.queryByText('Live data unavailable')).toBeNull();
  expect(phone.stored.get(`jodi-rail/cache${KCG}`)).not.toContain('12760');
});

async function searchOpenBoard(query: string) {
  fireEvent.changeText(
    screen.getByLabelText('Train number, name or place'),
    query,
  );
  await wait();
}

/** Their feeds answer in one step, and their index is built in the next. */
async function waitForOtherBoards() {
  await wait();
  await wait();
}

test('a search leads to the terminal at which the train calls', async () => {
  await aPhoneAtTheTerminals().open('/terminal?kind=arr');
  await searchOpenBoard('12797');
  await waitForOtherBoards();
  await press('Express, 12797, Leaves from Kacheguda');

  expect(screen.getByRole(TAB_ROLE, { name: 'Kacheguda' })).toBeSelected();
  expect(rows()).toEqual([expect.stringContaining('12797, 20:05')]);
});

test('a search does not report "no match" while the other boards are unavailable', async () => {
  const phone = aPhoneAtTheTerminals();
  await phone.open('/terminal');
  await phone.setOnline(false);

  await searchOpenBoard('12797');
  await waitForOtherBoards();

  expect(screen.getByText(/^The board could not be loaded/)).toBeVisible();
});

describe('on a short screen', () => {
  const defaultWindow = Dimensions.get('window');

  beforeEach(async () => {
    Dimensions.set({ window: { ...defaultWindow, height: 400 } });
    const phone = aPhone();
    phone.rows[SC] = [aMovement('17012', '17:45'), charminar];
    await phone.open('/terminal');
  });
  afterAll(() => Dimensions.set({ window: defaultWindow }));

  test('the board opens at the next train', () => {
    expect(rows()).toEqual([expect.stringContaining('12760')]);
  });

  test('a button adds the earlier trains', async () => {
    await press('Show earlier trains');

    expect(rows()[0]).toContain('17012');
  });
});
