import {
  aCancellation,
  aLiveTrain,
  aSavedRoute,
  TEN_ROUTES,
} from '@jodi/railway/test';
import { SECOND } from '@jodi/railway/time';
import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';
import { aPhone, press, sentences, TAB_ROLE, wait } from '@/test/phone';
import { getCardTitles, openWithSavedRoutes } from '@/test/saved-routes';

const EMPTY = 'Save a route from Live Status to see it here';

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
    await openWithSavedRoutes([{ ...aSavedRoute('HTCY-SC'), label: null }]);

    expect(getCardTitles()).toEqual(['Hitech City → Secunderabad']);
  });

  test('offers Retry when the saved routes cannot be read', async () => {
    const phone = aPhone();
    const getItem = jest
      .spyOn(phone.storage, 'getItem')
      .mockRejectedValue(new Error('I/O error'));
    await openWithSavedRoutes([aSavedRoute('HTCY-SC')], '/', phone);
    getItem.mockRestore();

    await press('Retry');

    expect(getCardTitles()).toEqual(['Hitech City → Secunderabad']);
  });

  test('shows a delay that changed while Live Status was open', async () => {
    const phone = await openWithSavedRoutes([aSavedRoute('HTCY-SC')]);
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
    await openWithSavedRoutes(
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
    await openWithSavedRoutes(TEN_ROUTES, '/', phone);
    await wait(30 * SECOND);

    expect(sentences(/→ Secunderabad, .*(In|Due).*Scheduled/)).toHaveLength(10);
    expect(phone.requests).toHaveLength(2);
  });

  test('keeps eight of ten routes in order when one is damaged and one has lost its station', async () => {
    const [first, , third, ...rest] = TEN_ROUTES;
    await openWithSavedRoutes([
      ...rest,
      first,
      { id: 7 },
      { ...third, fromId: 'GONE' },
    ]);

    expect(getCardTitles()).toHaveLength(8);
    expect(getCardTitles().slice(0, 2)).toEqual([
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
    const phone = await openWithSavedRoutes([]);
    act(() => router.push('/live?from=HTCY&to=SC'));
    await press('Save this route');
    act(() => router.back());
    expect(getCardTitles()).toEqual(['Hitech City → Secunderabad']);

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
    const phone = await openWithSavedRoutes(
      TEN_ROUTES,
      `/live?from=${stations}`,
    );
    await press(/^Save this route/);
    expect(screen.getByText(message)).toBeVisible();

    await phone.open('/');
    expect(getCardTitles()).toHaveLength(10);
  });

  test('before storage has loaded erases nothing', async () => {
    const phone = aPhone();
    const { getItem } = phone.storage;
    phone.storage.getItem = async (key) => {
      if (key.endsWith('saved-routes'))
        await new Promise((resolve) => setTimeout(resolve, SECOND));
      return getItem(key);
    };
    await openWithSavedRoutes(
      [aSavedRoute('BMT-LPI')],
      '/live?from=HTCY&to=SC',
      phone,
    );
    await press('Save this route');
    await wait(3 * SECOND);
    act(() => router.push('/'));
    await wait();

    expect(getCardTitles()).toEqual([
      'Begumpet → Lingampalli',
      'Hitech City → Secunderabad',
    ]);
  });

  test('on a full phone says that it was not saved', async () => {
    const phone = await openWithSavedRoutes([], '/live?from=HTCY&to=SC');
    phone.storage.setItem = () => Promise.reject(new Error('SQLITE_FULL'));
    await press('Save this route');

    expect(screen.getByText(/^Not saved/)).toBeVisible();
    expect(sentences(/^Save this route/)).toEqual(['Save this route']);
  });
});
