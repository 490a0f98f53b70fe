import { aLiveTrain } from '@jodi/railway/test';
import { screen } from 'expo-router/testing-library';
import { aPhone, press, sentences } from '@/test/phone';

test('picking the same station twice disables Show and says why', async () => {
  await aPhone().open('/live?from=BMT');
  await press(/^To,/);
  await press('Begumpet, BMT');

  expect(screen.getByRole('button', { name: 'Show' })).toBeDisabled();
  expect(screen.getByText('Choose two different stations')).toBeVisible();
});

test('a row reads as one sentence with every field', async () => {
  const phone = aPhone({ time: '18:06' });
  phone.rows['/live/commuter'] = [
    aLiveTrain('47188', 'CDNR 18:05', { delayMin: 4 }),
  ];
  await phone.open('/live?from=HTCY&to=SC');

  expect(sentences(/47188/)).toEqual([
    'To Falaknuma, 18:15, In 9 min, 4 min late, 47188, Left Chandanagar, Arrives 18:54',
  ]);
});
