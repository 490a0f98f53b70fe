import fc from 'fast-check';
import { expect, test } from './support/fixtures';

test('Back from any section of the drawer leads to Home', async ({
  page,
  rider,
}) => {
  const title = page.getByRole('heading', { level: 1 });
  await rider.open('/');
  for (const section of ['Timetable', 'Routes', 'Settings']) {
    await rider.button('Open menu').click();
    await page
      .getByRole('navigation')
      .getByRole('button', { name: section, exact: true })
      .click();
    await expect(title).toHaveText(section);
  }

  await page.goBack();
  await expect(title).toHaveText('Jodi Rail');
});

test('the drawer works by keyboard, and is out of the way when closed', async ({
  page,
  rider,
}) => {
  await rider.open('/routes');
  const menu = page.getByRole('navigation');
  await expect(menu).toHaveCount(0);

  await rider.button('Open menu').press('Enter');
  await expect(menu.getByRole('button', { name: 'Home' })).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(menu).toHaveCount(0);
  await expect(rider.button('Open menu')).toBeFocused();

  await page.keyboard.press('Enter');
  await menu.getByRole('button', { name: 'Home' }).press('Enter');
  await expect(page).toHaveTitle('Jodi Rail');
});

test('Back from a train that a link opened leads to Home', async ({
  page,
  rider,
}) => {
  await rider.open('/train/47188');
  await rider.button('Back').click();
  await expect(page).toHaveTitle('Jodi Rail');
});

test('a link to nowhere says so, and leads to Home', async ({
  page,
  rider,
}) => {
  await rider.open('/no/such/page');
  await expect(
    page.getByText('This link leads nowhere in the app.'),
  ).toBeVisible();
  await rider.button('Home').click();
  await expect(rider.button('Live Commuter Status')).toBeVisible();
});

const oddValue = fc.oneof(
  fc.constantFrom(
    '',
    'sc',
    'SC&from=SC&to=SC',
    '__proto__',
    'constructor',
    '%',
    '%E0%A4',
    '9999-12-31',
    'x'.repeat(1000),
  ),
  fc.string({ unit: 'grapheme' }).map(encodeURIComponent),
);

for (const [seed, path] of [
  '/live',
  '/timetable',
  '/fares',
  '/train/47188',
  '/train/%7B%7Bx%7D%7D',
  '/terminal',
  '/map',
  '/nearest',
].entries()) {
  test(`no malformed link to ${path} breaks the screen`, async ({
    page,
    site,
    rider,
  }) => {
    const names = ['from', 'to', 'date', 'code', 'kind', 'station', 'q'];
    await rider.open(path);
    for (const values of fc.sample(fc.tuple(...names.map(() => oddValue)), {
      seed,
      numRuns: 4,
    })) {
      await page.goto(
        `${site.url}${path}?${names.map((name, i) => `${name}=${values[i]}`).join('&')}`,
      );
      await expect(page).toHaveTitle(/ · Jodi Rail$/);
    }
  });
}
