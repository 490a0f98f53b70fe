import { aLiveTrain, india, iso } from '@jodi/railway/test';
import { fixturesFor } from '../dev/src/fixtures';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

const FEED = '/live/commuter';
const LINK = '/live?from=HTCY&to=SC';
const LATE_47188 = aLiveTrain('47188', 'CDNR 18:04', { delayMin: 4 });

test('acceptance 2: the same station twice disables Show and says why', async ({
  page,
  rider,
}) => {
  await rider.open('/live');
  await rider.pick('From', 'Begumpet');
  await rider.pick('To', 'Begumpet');

  await expect(rider.button('Show')).toBeDisabled();
  await expect(page.getByRole('alert')).toHaveText(
    'Choose two different stations',
  );
});

test('acceptance 3: two trains are listed with their expected times, soonest first', async ({
  site,
  rider,
}) => {
  site.rows[FEED] = fixturesFor(FEED, india('18:00'));
  await rider.open('/live');
  await rider.pick('From', 'Hitech City');
  await rider.pick('To', 'Secunderabad');
  await rider.button('Show').click();

  await rider
    .sentences(/9000\d/)
    .toEqual([
      expect.stringMatching(/^18:04, .*90001/),
      expect.stringMatching(/^18:12, .*90002/),
    ]);
});

test('acceptance 6: in Telugu, station names and statuses are in Telugu', async ({
  page,
  site,
  rider,
}) => {
  site.rows[FEED] = [LATE_47188];
  await rider.open(LINK, '18:04');
  await page.getByRole('tab', { name: 'తెలుగు' }).click();

  const row = rider.button(/4 ని\. ఆలస్యం, .*47188, చందానగర్ దాటింది/);
  await expect(row).toBeVisible();
  await page.reload();
  await expect(row).toBeVisible();
  await expect(page).toHaveTitle('లైవ్ స్థితి · జోడీ రైల్');
  await expect(page.locator('html')).toHaveAttribute('lang', 'te');
});

/** The fare's ₹ is the last thing that the screen downloads a font for. */
async function waitForAssets(page: Page) {
  await expect(page.getByText('₹').first()).toBeVisible();
  await page.evaluate(() => document.fonts.ready);
  await page.waitForLoadState('networkidle');
}

test('acceptance 11: airplane mode keeps the cached list, under a banner, as it ages', async ({
  context,
  page,
  site,
  rider,
}) => {
  site.rows[FEED] = [LATE_47188];
  await rider.open(LINK, '18:04');
  await expect(rider.button(/4 min late, .*47188/)).toBeVisible();
  await waitForAssets(page);

  await context.setOffline(true);
  await expect(page.getByText(/^Updated 18:0\d, offline$/)).toBeVisible();
  await page.clock.setSystemTime(india('18:08'));
  await expect(rider.button(/In 7 min, 4 min late, .*47188/)).toBeVisible();
  await page.clock.setSystemTime(india('18:10'));
  await expect(
    rider.button(/18:15, 4 min late, .*47188.*may be outdated/),
  ).toBeVisible();
  await page.clock.setSystemTime(india('18:35'));
  await expect(
    rider.button(/Scheduled, .*47188, Last seen at Chandanagar, 18:04/),
  ).toBeVisible();

  await context.setOffline(false);
  await expect(page.getByText('Updated 18:35', { exact: true })).toBeVisible();
});

test('acceptance 11: a first load offline says that live data is unavailable, with Retry', async ({
  context,
  page,
  rider,
}) => {
  await page.route(`**${FEED}`, (route) => route.abort('internetdisconnected'));
  await rider.open(LINK);
  await waitForAssets(page);
  await context.setOffline(true);

  await expect(page.getByRole('alert')).toContainText('Live data unavailable');
  await expect(rider.button('Retry')).toBeVisible();
  await expect(rider.button(/18:12, Scheduled, .*47188/)).toBeVisible();
});

test('an answer that never ends fails at 10 s, and the next poll works', async ({
  page,
  site,
  rider,
}) => {
  const { answer } = site;
  site.rows[FEED] = [LATE_47188];
  site.answer = (_, response) => response.write('[');
  await rider.open(LINK, '18:04');
  await expect.poll(() => site.requests).toContain(FEED);

  await page.clock.fastForward('00:10');
  await expect(page.getByRole('alert')).toContainText('Live data unavailable');
  site.answer = answer;
  await page.clock.fastForward('00:20');
  await expect(rider.button(/4 min late, .*47188/)).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
});

test('a posted report reaches the row, whatever the phone takes the time to be, and keeps its focus', async ({
  page,
  server,
  rider,
}) => {
  const depart = async (stationId: string, time: string) => {
    await server.setTime(time);
    await server.operator('POST', '/reports', [
      { trainNo: '47188', stationId, event: 'departed', at: iso(time) },
    ]);
  };
  await depart('CDNR', '18:04');
  await rider.open(LINK, '18:44');
  await rider
    .sentences(/47188/)
    .toEqual([
      '18:15, In 11 min, 4 min late, To Falaknuma, 47188, Left Chandanagar, Arrives 18:54',
    ]);

  await rider.button(/47188/).focus();
  await depart('HFZ', '18:13');
  await page.clock.fastForward('00:30');
  await expect(
    rider.button(/18:17, In 4 min, 6 min late, .*47188, Left Hafeezpet/),
  ).toBeFocused();

  await page.keyboard.press('Enter');
  await rider
    .sentences(/You board here/)
    .toEqual(['Hitech City, 18:17, Scheduled 18:11, In 4 min, You board here']);
});

test("an operator's disruptions reach Live Status, the timetable and connections", async ({
  page,
  site,
  server,
  rider,
}) => {
  await server.operator('POST', '/disruptions', [
    { trainNo: '47227', kind: 'cancelled', until: '2027-01-19' },
    { trainNo: '47190', kind: 'late-start', delayMin: 20 },
    { trainNo: '47217', kind: 'ends-at', stationId: 'SC' },
    {
      trainNo: '07001',
      kind: 'special',
      stops: [
        { stationId: 'HTCY', arr: '18:30', dep: '18:30' },
        { stationId: 'SC', arr: '19:00', dep: '19:00' },
      ],
    },
  ]);
  await rider.open(LINK);
  await rider
    .sentences(/07001|47227|47190|47217/)
    .toEqual([
      '18:30, Scheduled, To Secunderabad, 07001, Arrives 19:00',
      '18:42, Cancelled, To Medchal, 47227',
      '19:12, 20 min late, To Falaknuma, 47190, Late start, Arrives 19:45',
      '19:32, Scheduled, To Secunderabad, 47217, Arrives 20:05',
    ]);

  await server.ops('undo', '47227');
  await rider.button('Refresh').click();
  await expect(rider.button(/18:42, Scheduled, .*47227/)).toBeVisible();

  await page.goto(`${site.url}/timetable?from=HTCY&to=SC`);
  await page.getByRole('tab', { name: 'Tue 19 Jan' }).click();
  await expect(rider.button(/18:42, Cancelled, .*47227/)).toBeVisible();

  await page.goto(`${site.url}/live?from=HYB&to=KCG`);
  await expect(rider.button(/19:29, 20 min late, .*47190/)).toBeVisible();
  await expect(rider.button(/47217/)).toBeHidden();
});

test('a station is found by keyboard alone, in any script', async ({
  page,
  rider,
}) => {
  await rider.open('/live');
  for (const [field, typed] of [
    [/^From,/, 'బేగంపేట'],
    [/^To,/, 'kachiguda '],
  ] as const) {
    await rider.button(field).press('Enter');
    await expect(page.getByRole('textbox')).toBeFocused();
    await page.keyboard.type(typed);
    await page.keyboard.press('Enter');
    await expect(rider.button(field)).toBeFocused();
  }
  await rider
    .sentences(/^(From|To),/)
    .toEqual(['From, Begumpet', 'To, Kacheguda']);
  await expect(page).toHaveURL(/\/live\?from=BMT&to=KCG$/);
});

test('a picker lists the twin cities, then the outer lines, and Escape closes it', async ({
  page,
  rider,
}) => {
  await rider.open('/live');
  await rider.button(/^From,/).click();
  const picker = page.getByRole('dialog');

  await expect(picker.getByRole('heading')).toHaveText([
    'From',
    'Twin cities',
    'Outer lines',
  ]);
  await expect(picker.getByRole('button', { name: /, [A-Z]+$/ })).toHaveCount(
    53,
  );
  await page.keyboard.press('Escape');
  await expect(picker).toBeHidden();
});
