import app from '../apps/mobile/package.json' with { type: 'json' };
import { expect, test } from './support/fixtures';

test('About says what this is, what it knows of the rider, and whose data it uses', async ({
  page,
  rider,
}) => {
  await rider.open('/');
  await rider.button('Open menu').click();
  await rider.button('About').click();

  await expect(page).toHaveTitle('About · Jodi Rail');
  for (const text of [
    `Version ${app.version}`,
    'Timetable as of 9 Nov 2025',
    'not made or endorsed by Indian Railways',
    'from Apple (iPhone) or Google (Android)',
    '© OpenStreetMap contributors (ODbL)',
    'Contains data provided by Hyderabad Metro Rail Ltd.',
    'GeoNames (CC BY 4.0)',
    'No native reader has reviewed',
  ]) {
    await expect(page.getByText(text)).toBeVisible();
  }
});

test('About meets WCAG AA, light and dark', async ({ page, rider }) => {
  await rider.open('/about');
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await expect.poll(rider.barriers).toEqual([]);
  }
});
