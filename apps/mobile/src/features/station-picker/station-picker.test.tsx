import { selectionAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, ActionSheetIOS } from 'react-native';
import { aPhone, press, sentences, wait } from '@/test/phone';

const LINK = '/live?from=HTCY&to=SC';

async function typeQuery(query: string) {
  fireEvent.changeText(
    screen.getByPlaceholderText('Station name or code'),
    query,
  );
  await wait();
}

describe('choosing stations', () => {
  test('acceptance 2: the same station twice disables Show and says why', async () => {
    await aPhone().open('/live?from=BMT');
    await press(/^To,/);
    await press('Begumpet, BMT');

    expect(screen.getByRole('button', { name: 'Show' })).toBeDisabled();
    expect(screen.getByText('Choose two different stations')).toBeVisible();
  });

  test('a search takes another name, and the trains wait for Show', async () => {
    await aPhone().open(LINK);
    await press(/^To,/);
    await typeQuery(' nampally');
    await press('Hyderabad, HYB');
    expect(sentences(/To Hyderabad/)).toEqual([]);

    await press('Show');
    expect(sentences(/To Hyderabad/)).toHaveLength(4);
  });

  test('a search hides the stations that do not match', async () => {
    await aPhone().open(LINK);
    await press(/^To,/);

    await typeQuery('nampally');

    expect(screen.queryByRole('button', { name: 'Begumpet, BMT' })).toBeNull();
  });

  test('clearing a search lists every station again', async () => {
    await aPhone().open(LINK);
    await press(/^To,/);
    await typeQuery('nampally');

    await press('Clear');

    expect(screen.getByRole('button', { name: 'Begumpet, BMT' })).toBeVisible();
  });

  test('a swap ticks, and the pair is there after a restart', async () => {
    const phone = aPhone();
    await phone.open(LINK);
    await press('Swap stations');
    await phone.open('/live');

    expect(selectionAsync).toHaveBeenCalled();
    expect(sentences(/^(From|To),/)).toEqual([
      'From, Secunderabad',
      'To, Hitech City',
    ]);
  });

  test('a pair chosen on another screen leaves the remembered pair on this one', async () => {
    const phone = aPhone();
    phone.store('last-pair', { fromId: 'HTCY', toId: 'SC' });
    await phone.open('/live');
    act(() => router.push('/fares?from=BMT&to=FM'));
    await wait();

    act(() => router.back());
    await wait();

    expect(screen.getByLabelText('From, Hitech City')).toBeVisible();
  });

  test('an unknown code in a link leaves its picker empty', async () => {
    await aPhone().open('/live?from=htcy&to=NOWHERE');
    expect(sentences(/^(From|To),/)).toEqual([
      'From, Hitech City',
      'To, Choose a station',
    ]);
  });

  test("VoiceOver gets the system's list, and TalkBack the dropdown", async () => {
    jest
      .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
      .mockImplementation(({ options }, choose) =>
        choose(options.indexOf('Hafeezpet')),
      );
    await aPhone().open('/live');
    jest
      .mocked(AccessibilityInfo.isScreenReaderEnabled)
      .mockResolvedValueOnce(true);
    await press(/^From,/);

    expect(sentences(/Hafeezpet/)).toEqual([
      process.env.EXPO_OS === 'ios' ? 'From, Hafeezpet' : 'Hafeezpet, HFZ',
    ]);
  });
});
