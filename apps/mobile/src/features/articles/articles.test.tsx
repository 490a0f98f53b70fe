import { anArticle } from '@jodi/railway/test';
import { fireEvent, screen } from 'expo-router/testing-library';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import { aPhone, press } from '@/test/phone';

const INFO = '/articles?kind=info';

test('acceptance 6: in Telugu, an untranslated article shows in English', async () => {
  const phone = aPhone({ language: 'te' });
  phone.rows[INFO] = [
    {
      ...anArticle('Luggage', ''),
      title: { en: 'Luggage', te: 'లగేజీ' },
      bodyMd: { en: '35 kg is free.', te: '35 కిలోలు ఉచితం.' },
    },
    anArticle('Refunds', 'Hand it in.\n\n## Where\n\nAt the counter.'),
  ];
  await phone.open('/info');
  expect(
    screen.getByRole('button', { name: 'లగేజీ, 35 కిలోలు ఉచితం.' }),
  ).toBeVisible();

  await press('Refunds, Hand it in.');
  expect(screen.getByRole('heading', { name: 'Where' })).toBeVisible();
  expect(screen.getByText('At the counter.')).toBeVisible();
});

test('with no network and no cache, the helplines are one tap away', async () => {
  const dial = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const phone = aPhone();
  await phone.setOnline(false);
  await phone.open('/info');
  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();

  await press('Call 139, Railway help');
  expect(dial).toHaveBeenLastCalledWith('tel:139');

  dial.mockRejectedValueOnce(new Error('No dialler'));
  await press('Call 112, Emergency');
  expect(screen.getByText('This device could not open 112')).toBeVisible();
});

test('when the server fails, the saved copy shows until Retry works', async () => {
  const phone = aPhone();
  const { fetch } = phone;
  const path = '/articles?kind=ticket-machines';
  phone.rows[path] = [anArticle('Machines', 'Pay by UPI.')];
  await phone.open('/ticket-machines');

  phone.fetch = async () => new Response('', { status: 500 });
  await phone.open('/ticket-machines');
  expect(screen.getByText('Saved copy from 18:00')).toBeVisible();
  expect(screen.getByText('Pay by UPI.')).toBeVisible();

  phone.fetch = fetch;
  phone.rows[path] = [anArticle('Machines', 'Pay by card.')];
  await press('Retry');
  expect(screen.getByText('Pay by card.')).toBeVisible();
});

test('HTML stays text, an image is described, and only safe links open', async () => {
  const phone = aPhone();
  phone.rows[INFO] = [
    anArticle(
      'Notice',
      '<b>Loud</b>\n\n![A map](https://example.org/map.png)\n\n[Old](http://example.org) [New](https://example.org)',
    ),
  ];
  await phone.open('/info/notice');

  expect(screen.getByText('<b>Loud</b>')).toBeVisible();
  expect(screen.getByText('A map')).toBeVisible();
  expect(screen.root.findAll(({ props }) => props.source?.uri)).toEqual([]);
  expect(screen.queryByRole('link', { name: 'Old' })).toBeNull();

  fireEvent.press(
    screen.getByRole('link', { name: 'New' }),
    new Event('press', { cancelable: true }),
  );
  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.org');
});

test('a link to a withdrawn article says so, and leads to the rest', async () => {
  await aPhone().open('/info/strike');
  expect(
    screen.getByText('This article is no longer published.'),
  ).toBeVisible();

  await press('See all articles');
  expect(screen.getByText(/^Nothing is published here yet/)).toBeVisible();
});
