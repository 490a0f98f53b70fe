import { aLiveTrain } from '@jodi/railway/test';
import { expect, test } from './support/fixtures';
import { aMap } from './support/map';

const PURPLE = 'rgb(142, 36, 170)';
const GREY = 'rgb(142, 142, 150)';

test.beforeEach(({ site }) => {
  site.rows['/live/commuter'] = [aLiveTrain('47187', 'FNB 18:05')];
});

test("a station's sheet has its routes and trains, a train's stops, and the way to Live Status", async ({
  page,
  rider,
}) => {
  const map = aMap(page);
  const sheet = page.getByRole('dialog');
  await rider.open('/map', '18:05');
  await map.tap(map.station('KCG'));
  await map.waitForOpenSheet();

  await expect(sheet.getByRole('heading')).toHaveText([
    'Kacheguda',
    'Via Malakpet',
    'Via Vidyanagar',
  ]);
  await expect(sheet.getByRole('listitem')).toHaveText([
    'Falaknuma – Lingampalli',
    'Falaknuma – Hyderabad',
    'Falaknuma – Medchal',
  ]);
  await expect(sheet).toContainText('Ticket machine');

  await rider.button(/47187/).click();
  await expect(sheet.getByLabel(/^Kacheguda.*You board here/)).toBeVisible();
  await rider.button('Back').click();
  await rider.button('Set as From').click();

  await expect(rider.button('From, Kacheguda')).toBeVisible();
  await expect(sheet).toBeHidden();
  await page.goBack();
  await expect(sheet).toContainText('Kacheguda');
});

test('a link centres its station, whose reach stays to explore once the sheet is closed', async ({
  page,
  rider,
}) => {
  const map = aMap(page);
  const legend = page.getByRole('img', { name: /^The colours show/ });
  await rider.open('/map?station=BMT', '18:05');
  await expect(page.getByRole('heading', { name: 'Begumpet' })).toBeVisible();
  await map.expectAt('BMT', { x: 195, y: 215 });
  await expect(legend).toBeVisible();
  await map.waitForOpenSheet();

  await page.mouse.click(40, 120);
  await expect(page.getByRole('dialog')).toBeHidden();
  const bands = {
    SJVP: '15 min',
    BTNR: '30 min',
    KCG: '1 h',
    HYB: '2 h',
    GT: 'Later',
  };
  for (const [id, band] of Object.entries(bands)) {
    const color = await legend
      .getByText(band)
      .evaluate((tag) => getComputedStyle(tag).backgroundColor);
    await expect(map.station(id)).toHaveCSS('background-color', color);
  }
  await expect(page.getByTestId('label-KCG')).toHaveText(/^Kacheguda4\d min$/);

  await rider.button('Hide travel times').click();
  await expect(legend).toBeHidden();
  await expect(page).toHaveURL(/\/map$/);
});

test('a link to an unknown station opens the plain map', async ({
  page,
  rider,
}) => {
  await rider.open('/map?station=NOWHERE');
  await expect(aMap(page).station('LPI')).toBeInViewport();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a train moves, waits short of its next station, greys and goes', async ({
  page,
  rider,
}) => {
  const map = aMap(page);
  const train = map.train('47187');
  const badge = train.locator('path').first();
  await rider.open('/map', '18:04');
  await expect(badge).toHaveCSS('fill', PURPLE);
  const atFirst = await map.middleOf(train);

  await page.clock.fastForward('06:01');
  await expect(badge).toHaveCSS('fill', GREY);
  const southOf = async () => (await map.middleOf(train)).y;
  await expect.poll(southOf).toBeGreaterThan(atFirst.y + 10);
  expect(await southOf()).toBeLessThan(
    (await map.middleOf(map.station('NCHS'))).y,
  );

  await map.tap(train);
  await expect(page.getByRole('dialog')).toContainText('may be outdated');
  await expect(page.getByLabel(/^Nature Cure Hospital, 18:/)).toBeVisible();

  await page.clock.fastForward('25:00');
  await expect(train).toHaveCount(0);
});

test('offline, the routes are listed, and the switch goes either way', async ({
  context,
  page,
  rider,
}) => {
  const map = aMap(page);
  await rider.open('/map', '18:05');
  await expect(map.train('47187')).toBeAttached();
  await page.waitForLoadState('networkidle');

  await context.setOffline(true);
  await rider.sentences(/ stations, /).toHaveLength(7);
  await expect(page.getByText('You are offline')).toBeVisible();

  await rider.button('Show the map').click();
  await expect(map.station('BMT')).toBeInViewport();
  await rider.button('Show the list of routes').click();
  await map.waitForExpandedRoute();
  await rider.button('Begumpet').click();
  await expect(rider.button('Set as From')).toBeVisible();
});

for (const [width, colorScheme] of [
  [390, 'light'],
  [1280, 'dark'],
] as const) {
  test.describe(`${width} px wide, ${colorScheme}`, () => {
    test.use({ viewport: { width, height: 844 }, colorScheme });

    test('a keyboard finds a station, opens a train and gets back, past no barrier', async ({
      page,
      rider,
    }) => {
      const search = page.getByRole('textbox', { name: 'Find a station' });
      await rider.open('/map', '18:05');
      await expect(page.getByTestId('label-SC')).toBeVisible();
      await search.fill('begumpt');
      await expect(rider.button('Begumpet, BMT')).toBeVisible();
      expect(await rider.barriers()).toEqual([]);

      await search.press('Enter');
      await expect(rider.button('Set as From')).toBeVisible();
      await expect(page.getByRole('dialog')).toHaveCount(width < 900 ? 1 : 0);
      // axe ignores text that is still off screen while the sheet slides in.
      if (width < 900) await aMap(page).waitForOpenSheet();
      expect(await rider.barriers()).toEqual([]);

      await rider.button(/47187/).press('Enter');
      await expect(rider.button('Back')).toBeVisible();
      await page.keyboard.press('Tab');
      await expect(rider.button('Back')).toBeFocused();
      expect(await rider.barriers()).toEqual([]);

      await rider.button('Close').press('Enter');
      await expect(rider.button('Close')).toBeHidden();
      await rider.button('Show the list of routes').press('Enter');
      const hitechCity = rider.button(/^Hitech City(, \d+ min away)?$/);
      await expect(hitechCity).toHaveAccessibleName(/ away/);
      await aMap(page).waitForExpandedRoute();
      expect(await rider.barriers()).toEqual([]);

      await hitechCity.press('Enter');
      await rider.button('Close').press('Enter');
      await expect(hitechCity).toBeFocused();
    });
  });
}
