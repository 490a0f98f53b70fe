import { network } from '@jodi/railway/bundled/network';
import { aCancellation, aLiveTrain, india, iso } from '@jodi/railway/test';
import { MINUTE, SECOND } from '@jodi/railway/time';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState, RefreshControl } from 'react-native';
import { aPhone, press, sentences, skipTo, wait } from '@/test/phone';
import { fixturesFor } from '../../../../../dev/src/fixtures';
import { STAND_INS } from '../../../../../dev/app/stand-ins';

const FEED = '/live/commuter';
const LINK = '/live?from=HTCY&to=SC';
const LIVE_ROW =
  '18:15, In 11 min, 4 min late, To Falaknuma, 47188, Left Chandanagar, Arrives 18:54';

async function watching47188() {
  const phone = aPhone({ time: '18:04' });
  phone.rows[FEED] = [aLiveTrain('47188', 'CDNR 18:04', { delayMin: 4 })];
  await phone.open(LINK);
  return phone;
}

describe('the list', () => {
  test('acceptance 3: two trains are listed with their expected times, soonest first', async () => {
    const phone = aPhone();
    phone.rows[FEED] = fixturesFor(FEED, india('18:00'));
    await phone.open(LINK);

    expect(sentences(/9000\d/)).toEqual([
      '18:04, In 4 min, On time, To Secunderabad, 90001, Left Hafeezpet, Arrives 18:34',
      '18:12, In 12 min, On time, To Secunderabad, 90002, Left Lingampalli, Arrives 18:42',
    ]);
  });

  test('tells early, overdue, standing, cancelled and unreported trains apart', async () => {
    const phone = aPhone({ time: '18:40' });
    phone.rows[FEED] = [
      aLiveTrain('47187', 'HTCY 18:40', { state: 'standing', delayMin: 49 }),
      aLiveTrain('47188', 'HFZ 18:36', { delayMin: 25 }),
      aLiveTrain('47190', 'CDNR 18:38', { delayMin: -2 }),
      aCancellation('47227'),
    ];
    await phone.open(LINK);

    expect(
      screen.getByRole('heading', { name: 'At the platform' }),
    ).toBeVisible();
    expect(sentences(/, To \w/).slice(0, 5)).toEqual([
      '18:41, In 1 min, 49 min late, To Falaknuma, 47187, At Hitech City, Arrives 19:24',
      '18:36, Due, 25 min late, To Falaknuma, 47188, Left Hafeezpet, Arrives 19:15',
      '18:49, In 9 min, 2 min early, To Falaknuma, 47190, Left Chandanagar, Leaves 18:52, Arrives 19:23',
      '18:42, Cancelled, To Medchal, 47227',
      '19:32, Scheduled, To Falaknuma, 47217, Arrives 20:05',
    ]);
  });

  test('says when no train is running, and names the next', async () => {
    await aPhone({ time: '11:00' }).open(LINK);
    expect(
      screen.getByText('No trains currently running on this route'),
    ).toBeVisible();
    expect(sentences(/16:27, Scheduled/)).toHaveLength(1);
  });

  test('names the change-over station, and marks a tight change', async () => {
    const phone = aPhone({ time: '18:14' });
    phone.rows[FEED] = [aLiveTrain('47119', 'HYB 18:14', { delayMin: 9 })];
    await phone.open('/live?from=KQD&to=KCG');

    expect(
      screen.getByText('No direct train. Change at Begumpet.'),
    ).toBeVisible();
    expect(
      screen.getByText('Change at Begumpet · 4 min wait · Tight change'),
    ).toBeVisible();
  });

  test('the change-over banner names the station of the first connection', async () => {
    await aPhone({ time: '2027-01-16 10:00' }).open('/live?from=NLRD&to=STPD');

    expect(screen.getByText(/^No direct train.*Secunderabad/)).toBeVisible();
  });

  test('shows the delay at From, where the train will have recovered time', async () => {
    const phone = aPhone({ time: '18:37' });
    phone.rows[FEED] = [
      aLiveTrain('47188', 'BMT 18:37', {
        delayMin: 8,
        expectedAt: { KCG: iso('19:10') },
        stops: network.trip('47188')!.stops,
      }),
    ];

    await phone.open('/live?from=KCG&to=FM');

    expect(sentences(/47188/)[0]).toMatch(/^19:10, In 33 min, On time/);
  });

  test("says that the timetable is out of date when the server's is newer", async () => {
    const phone = aPhone();
    phone.fetch = async () =>
      Response.json([], { headers: { 'Schedule-Version': '999' } });
    await phone.open(LINK);
    expect(screen.getByText(/timetable is out of date/)).toBeVisible();
  });

  test('is the same on a phone whose clock is 40 minutes fast', async () => {
    const phone = aPhone({ time: '18:44' });
    phone.fetch = async () =>
      Response.json([aLiveTrain('47188', 'CDNR 18:04', { delayMin: 4 })], {
        headers: { Date: new Date(india('18:04')).toUTCString() },
      });
    await phone.open(LINK);
    expect(sentences(/47188/)).toEqual([LIVE_ROW]);
  });
});

describe('stale data', () => {
  test('a frozen report is normal at 5:00, grey at 5:01 and not live at 30:01', async () => {
    await watching47188();
    await skipTo('18:09:00');
    expect(sentences(/47188/)[0]).toContain('In 6 min');

    await skipTo('18:09:01');
    const grey = [
      '18:15, 4 min late, To Falaknuma, 47188, Last seen at Chandanagar, 18:04, Arrives 18:54, may be outdated',
    ];
    expect(sentences(/47188/)).toEqual(grey);
    expect(screen.getByText('18:15')).toHaveStyle({ color: '#62626A' });

    await skipTo('18:34:00');
    expect(sentences(/47188/)).toEqual(grey);
    await skipTo('18:34:01');
    expect(sentences(/47188/)).toEqual([
      '18:12, Scheduled, To Falaknuma, 47188, Last seen at Chandanagar, 18:04, Arrives 18:50',
    ]);
  });

  test.each([
    ['18:10', '4 min late, .*may be outdated'],
    ['18:35', 'Scheduled, .*Last seen at Chandanagar'],
    ['17:40', 'Scheduled, .*Last seen at Chandanagar'],
  ])(
    'a cache from 18:04 is not live after an offline restart at %s',
    async (time, expected) => {
      const phone = await watching47188();
      await phone.setOnline(false);
      await skipTo(time);

      await phone.open(LINK);

      expect(sentences(/47188/)[0]).toMatch(new RegExp(expected));
    },
  );

  test('acceptance 11: offline, the cached list stays under a banner and counts down', async () => {
    const phone = await watching47188();
    phone.rows[FEED].push(aCancellation('47227'));
    await press('Refresh');
    await phone.setOnline(false);
    await skipTo('18:07');
    await phone.open(LINK);

    expect(screen.getByText('Updated 18:04, offline')).toBeVisible();
    expect(sentences(/47188|47227/)).toEqual([
      LIVE_ROW.replace('11 min', '8 min'),
      '18:42, Cancelled, as of 18:04, To Medchal, 47227',
    ]);
  });

  test('acceptance 11: a first start offline offers Retry and the timetable', async () => {
    const phone = aPhone();
    await phone.setOnline(false);
    await phone.open(LINK);

    expect(screen.getByText('Live data unavailable')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
    expect(screen.queryByText(/No trains currently running/)).toBeNull();
    expect(sentences(/47188/)).toEqual([
      '18:12, Scheduled, To Falaknuma, 47188, Arrives 18:50',
    ]);
  });

  test.each([...STAND_INS])(
    'a feed that is %s is unavailable, not offline, until Retry works',
    async (_, standIn) => {
      const phone = await watching47188();
      const working = phone.fetch;
      phone.fetch = standIn;
      await wait(42 * SECOND);

      expect(screen.getByText('Live data unavailable')).toBeVisible();
      expect(screen.queryByText(/offline/)).toBeNull();
      expect(sentences(/47188|9000\d/)).toEqual([LIVE_ROW]);

      phone.fetch = working;
      await press('Retry');
      expect(screen.queryByText('Live data unavailable')).toBeNull();
    },
  );
});

describe('polling', () => {
  test('asks every 30 s and at a pull, and never names the route', async () => {
    const phone = await watching47188();
    await wait(MINUTE);
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await wait();
    expect(phone.requests).toEqual([FEED, FEED, FEED, FEED]);
  });

  const setAppState = (state: 'active' | 'background') => () => {
    AppState.currentState = state;
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.forEach(([, listener]) => listener(state));
  };

  test.each([
    [
      'another screen is open',
      () => router.push('/settings'),
      () => router.back(),
    ],
    [
      'the app is in the background',
      setAppState('background'),
      setAppState('active'),
    ],
  ])(
    'stops while %s, and asks at once on return',
    async (_, leave, comeBack) => {
      const phone = await watching47188();
      act(leave);
      await wait(2 * MINUTE);
      expect(phone.requests).toHaveLength(1);

      act(comeBack);
      await wait();
      expect(phone.requests).toHaveLength(2);
    },
  );
});
