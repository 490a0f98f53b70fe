import { aLiveTrain, TEN_ROUTES } from '@jodi/railway/test';
import { fireEvent, screen } from 'expo-router/testing-library';
import { SwipeRow } from 'react-native-swipe-list-view';
import { aPhone, press, selectTab, sentences, wait } from '@/test/phone';
import { getCardTitles, openWithSavedRoutes } from '@/test/saved-routes';

describe('Settings', () => {
  test('reorders and renames routes for good', async () => {
    const phone = await openWithSavedRoutes(
      TEN_ROUTES.slice(0, 3),
      '/settings',
    );
    await press('Move up, Hafeezpet to Secunderabad');
    await press('Move down, Lingampalli to Secunderabad');
    await press('Rename, Chandanagar to Secunderabad');
    fireEvent.changeText(
      screen.getByPlaceholderText('Route name'),
      ` <b>{{office}}</b> ${'x'.repeat(30)}`,
    );
    await press('Save');
    await phone.open('/');

    expect(getCardTitles()).toEqual([
      'Hafeezpet → Secunderabad',
      'Lingampalli → Secunderabad',
      `<b>{{office}}</b> ${'x'.repeat(12)}`,
    ]);
  });

  test('deletes a route at a swipe, and Undo puts it back in its place', async () => {
    await openWithSavedRoutes(TEN_ROUTES.slice(0, 3), '/settings');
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
    const phone = await openWithSavedRoutes([], '/settings');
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
