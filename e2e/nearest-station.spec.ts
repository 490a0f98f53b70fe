import { expect, test } from './support/fixtures';

const STATION_ROWS = /trains a day/;
const PLACE_ROWS = / station$/;
const NEAR_AMEERPET = [
  'Begumpet, 1.3 km, 60 trains a day',
  'Nature Cure Hospital, 1.6 km, 59 trains a day',
  'Necklace Road, 1.8 km, 22 trains a day',
];

test('acceptance 9: two letters start no search, and a known locality gives three stations, the nearest first', async ({
  page,
  rider,
}) => {
  await rider.open('/nearest');
  const box = page.getByRole('textbox', { name: 'Locality or landmark' });

  await box.fill('ab');
  await expect(page.getByText('Type at least 3 letters')).toBeVisible();
  await rider.sentences(PLACE_ROWS).toEqual([]);
  await rider.sentences(STATION_ROWS).toEqual([]);

  await box.fill('Ameerpet');
  await rider.sentences(STATION_ROWS).toEqual(NEAR_AMEERPET);
});

test('a rider gets from a locality to Live Status by keyboard, and back', async ({
  page,
  rider,
}) => {
  await rider.open('/nearest');
  const tabTo = (name: string | RegExp) =>
    expect(async () => {
      await page.keyboard.press('Tab');
      await expect(rider.button(name)).toBeFocused({ timeout: 1 });
    }).toPass({ intervals: [0] });

  await page.getByRole('textbox').pressSequentially('amee');
  await tabTo(/^Ameerpet,/);
  await page.keyboard.press('Enter');
  await tabTo('Set as From, Begumpet');
  await page.keyboard.press('Enter');
  await expect(rider.button('From, Begumpet')).toBeVisible();

  await page.goBack();
  await expect(page).toHaveURL(/\/nearest\?q=Ameerpet$/);
  await rider.sentences(STATION_ROWS).toEqual(NEAR_AMEERPET);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`no state of Nearest Station has a barrier in ${colorScheme} mode`, async ({
    page,
    rider,
  }) => {
    await page.emulateMedia({ colorScheme });
    await rider.open('/nearest');

    for (const [text, shown] of [
      ['', 'Well-known places'],
      ['sec', 'Choose a place'],
      ['qwerty', 'Locality not found. Try a nearby landmark'],
      ['ghatkesar', 'Nearest with more trains'],
    ]) {
      await page.getByRole('textbox').fill(text);
      await expect(page.getByText(shown)).toBeVisible();
      expect(await rider.barriers()).toEqual([]);
    }
  });
}
