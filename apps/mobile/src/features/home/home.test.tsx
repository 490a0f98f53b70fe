import {
  aCancellation,
  aLiveTrain,
  aSavedRoute,
  TEN_ROUTES,
} from '@jodi/railway/test';
import { SECOND } from '@jodi/railway/time';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';
import { SwipeRow } from 'react-native-swipe-list-view';
import {
  aPhone,
  press,
  selectTab,
  sentences,
  TAB_ROLE,
  wait,
} from '@/test/phone';

const EMPTY = 'Save a route from Live Status to see it here';

const cards = () => sentences(/→/).map((sentence) => sentence.split(',')[0]);

async function withRoutes(routes: unknown[], link = '/', phone = aPhone()) {
  phone.store('saved-routes', routes);
  await phone.open(link);
  return phone;
}

describe('Home', () => {
  test('acceptance 1: a fresh install says how to save a route, and asks the server nothing', async () => {
    const phone = aPhone();
    await phone.open('/');
    expect(screen.getByText(EMPTY)).toBeVisible();
    expect(phone.requests).toEqual([]);
  });

  test('the language toggle does not grow, which in Yoga would hide the title', async () => {
    await aPhone().open('/');

    const segment = screen.getByRole(TAB_ROLE, { name: /English/ });
    expect(StyleSheet.flatten(segment.props.style).flexGrow).toBeUndefined();
  });

  test('keeps a saved route whose label is damaged', async () => {
    await withRoutes([{ ...aSavedRoute('HTCY-SC'), label: null }]);

    expect(cards()).toEqual(['Hitech City → Secunderabad']);
  });

  test('offers Retry when the saved routes cannot be read', async () => {
    const phone = aPhone();
    const getItem = jest
      .spyOn(phone.storage, 'getItem')
      .mockRejectedValue(new Error('I/O error'));
    await withRoutes([aSavedRoute('HTCY-SC')], '/', phone);
    getItem.mockRestore();

    await press('Retry');

    expect(cards()).toEqual(['Hitech City → Secunderabad']);
  });

  test('shows a delay that changed while Live Status was open', async () => {
    const phone = await withRoutes([aSavedRoute('HTCY-SC')]);
    await press(/Hitech City → Secunderabad/);
    phone.rows['/live/commuter'] = [
      aLiveTrain('47188', 'CDNR 18:00', { delayMin: 9 }),
    ];
    await wait(30 * SECOND);
    await phone.setOnline(false);

    act(() => router.back());
    await wait();

    expect(sentences(/→/)[0]).toContain('18:20, Live, 9 min late');
  });

  test('gives each saved route its next train, live or marked as scheduled', async () => {
    const phone = aPhone({ time: '18:04' });
    phone.rows['/live/commuter'] = [
      aLiveTrain('47188', 'CDNR 18:04', { delayMin: 4 }),
      aCancellation('47119'),
    ];
    await withRoutes(
      ['HTCY-SC', 'HYB-KCG', 'HYB-BMT'].map(aSavedRoute),
      '/',
      phone,
    );

    expect(sentences(/→/)).toEqual([
      'Hitech City → Secunderabad, In 11 min, 18:15, Live, 4 min late, 47188, Left Chandanagar, Then 18:42, Scheduled',
      'Hyderabad → Kacheguda, 47121, Change at Begumpet, In 56 min, 19:00, Scheduled',
      'Hyderabad → Begumpet, 47121, In 56 min, 19:00, Scheduled, 18:05, Cancelled',
    ]);
  });

  test('costs one request a poll for ten routes, and answers offline', async () => {
    const phone = aPhone();
    await phone.setOnline(false);
    await withRoutes(TEN_ROUTES, '/', phone);
    await wait(30 * SECOND);

    expect(sentences(/→ Secunderabad, .*(In|Due).*Scheduled/)).toHaveLength(10);
    expect(phone.requests).toHaveLength(2);
  });

  test('keeps eight of ten routes in order when one is damaged and one has lost its station', async () => {
    const [first, , third, ...rest] = TEN_ROUTES;
    await withRoutes([...rest, first, { id: 7 }, { ...third, fromId: 'GONE' }]);

    expect(cards()).toHaveLength(8);
    expect(cards().slice(0, 2)).toEqual([
      'Lingampalli → Secunderabad',
      'Hitech City → Secunderabad',
    ]);
    expect(
      screen.getByText('A station on this route is no longer served'),
    ).toBeVisible();
  });
});

describe('saving a route', () => {
  test('acceptance 4: a starred route is on Home, and gone for good once deleted', async () => {
    const phone = await withRoutes([]);
    act(() => router.push('/live?from=HTCY&to=SC'));
    await press('Save this route');
    act(() => router.back());
    expect(cards()).toEqual(['Hitech City → Secunderabad']);

    await press('Settings');
    await press(/^Delete/);
    await phone.open('/');
    expect(screen.getByText(EMPTY)).toBeVisible();
  });

  test.each([
    [
      'acceptance 5: an eleventh route',
      'SC&to=LPI',
      'You can save up to 10 routes. Delete one in Settings first.',
    ],
    ['a route that is there already', 'LPI&to=SC', 'Already saved'],
  ])('%s is refused', async (_, stations, message) => {
    const phone = await withRoutes(TEN_ROUTES, `/live?from=${stations}`);
    await press(/^Save this route/);
    expect(screen.getByText(message)).toBeVisible();

    await phone.open('/');
    expect(cards()).toHaveLength(10);
  });

  test('before storage has loaded erases nothing', async () => {
    const phone = aPhone();
    const { getItem } = phone.storage;
    phone.storage.getItem = async (key) => {
      if (key.endsWith('saved-routes'))
        await new Promise((resolve) => setTimeout(resolve, SECOND));
      return getItem(key);
    };
    await withRoutes([aSavedRoute('BMT-LPI')], '/live?from=HTCY&to=SC', phone);
    await press('Save this route');
    await wait(3 * SECOND);
    act(() => router.push('/'));
    await wait();

    expect(cards()).toEqual([
      'Begumpet → Lingampalli',
      'Hitech City → Secunderabad',
    ]);
  });

  test('on a full phone says that it was not saved', async () => {
    const phone = await withRoutes([], '/live?from=HTCY&to=SC');
    phone.storage.setItem = () => Promise.reject(new Error('SQLITE_FULL'));
    await press('Save this route');

    expect(screen.getByText(/^Not saved/)).toBeVisible();
    expect(sentences(/^Save this route/)).toEqual(['Save this route']);
  });
});

describe('Settings', () => {
  test('reorders and renames routes for good', async () => {
    const phone = await withRoutes(TEN_ROUTES.slice(0, 3), '/settings');
    await press('Move up, Hafeezpet to Secunderabad');
    await press('Move down, Lingampalli to Secunderabad');
    await press('Rename, Chandanagar to Secunderabad');
    fireEvent.changeText(
      screen.getByPlaceholderText('Route name'),
      ` <b>{{office}}</b> ${'x'.repeat(30)}`,
    );
    await press('Save');
    await phone.open('/');

    expect(cards()).toEqual([
      'Hafeezpet → Secunderabad',
      'Lingampalli → Secunderabad',
      `<b>{{office}}</b> ${'x'.repeat(12)}`,
    ]);
  });

  test('deletes a route at a swipe, and Undo puts it back in its place', async () => {
    await withRoutes(TEN_ROUTES.slice(0, 3), '/settings');
    const before = sentences(/^Delete/);
    fireEvent(screen.UNSAFE_getAllByType(SwipeRow)[1], 'rowOpen');
    await wait();
    expect(sentences(/^Delete/)).toEqual([before[0], before[2]]);

    await press('Undo');
    expect(sentences(/^Delete/)).toEqual(before);
  });

  test.each([
    ['hi', 'सेटिंग'],
    ['ta', 'Settings'],
  ])(
    'starts in the language of a phone set to %s, or in English',
    async (language, title) => {
      await aPhone({ language }).open('/settings');
      expect(screen.getByRole('heading', { name: title })).toBeVisible();
    },
  );

  test('keeps a language that failed to save when another setting is saved', async () => {
    const phone = await withRoutes([], '/settings');
    jest
      .spyOn(phone.storage, 'setItem')
      .mockRejectedValueOnce(new Error('Disk full'));
    await selectTab('తెలుగు');

    await selectTab('కాచిగూడ');

    expect(screen.getByRole('heading', { name: 'సెట్టింగ్‌లు' })).toBeVisible();
  });

  test.each([
    ['picker', '/live', /^ఎక్కడి నుంచి/, 'లింగంపల్లి'],
    ['dialog', '/', 'ఎక్స్‌ప్రెస్ టైమ్ టేబుల్', /వెబ్‌సైట్/],
  ])(
    'Telugu on a Hindi phone reaches a %s',
    async (_name, link, button, expectedText) => {
      const phone = aPhone({ language: 'hi' });
      await phone.open(link);
      await selectTab(/తెలుగు/);

      await press(button);

      expect(screen.getByText(expectedText)).toBeVisible();
    },
  );

  test('acceptance 6: Telugu on a Hindi phone reaches stations, statuses and the drawer, and lasts', async () => {
    const phone = aPhone({ time: '18:04', language: 'hi' });
    phone.rows['/live/commuter'] = [
      aLiveTrain('47188', 'CDNR 18:04', { delayMin: 4 }),
    ];
    await phone.open('/live?from=HTCY&to=SC');
    await selectTab(/తెలుగు/);
    const row = sentences(/47188/);
    expect(row[0]).toMatch(/4 ని\. ఆలస్యం, .*47188, చందానగర్ దాటింది/);

    await phone.setOnline(false);
    await phone.open('/live');
    expect(sentences(/47188/)).toEqual(row);
    await press('మెనూ తెరవండి');
    expect(screen.getByRole('button', { name: 'సెట్టింగ్‌లు' })).toBeOnTheScreen();
  });
});
