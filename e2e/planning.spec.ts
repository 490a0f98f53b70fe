import { expect, test } from './support/fixtures';

// Nothing here may need the backend.
test.beforeEach(({ site }) => {
  site.answer = (_, response) => response.destroy();
});

test('acceptance 7: a timetable that ends before it starts is an error, and lists nothing', async ({
  page,
  rider,
}) => {
  await rider.open('/timetable?from=HTCY&to=SC');
  await expect(rider.button(/18:12, .*47188/)).toBeVisible();

  await page.getByLabel('End time').fill('17:00');
  await expect(page.getByRole('alert')).toHaveText(
    'The end time must be after the start time.',
  );
  await expect(rider.button(/, To \w/)).toHaveCount(0);
});

test('at 23:10 in India the timetable runs on past midnight, wherever the browser is', async ({
  page,
  rider,
}) => {
  await rider.open('/timetable?from=HTCY&to=LPI', '23:10');

  await expect(page.getByLabel('End time')).toHaveValue(/^01:1/);
  await expect(page.getByRole('switch', { name: 'Next day' })).toBeChecked();
  await expect(rider.button(/, To \w/).last()).toHaveAccessibleName(
    /00:21, Tomorrow, To Lingampalli, 47220/,
  );
});

test('an empty window names the next train', async ({ page, rider }) => {
  await rider.open('/timetable?from=HTCY&to=SC', '01:00');
  await expect(page.getByText('No trains between these times')).toBeVisible();
  await expect(rider.button(/04:12, .*47213/)).toBeVisible();
});

test('Hyderabad to Kacheguda is a timed journey, whose trains open to their stops', async ({
  page,
  rider,
}) => {
  await rider.open('/timetable?from=HYB&to=KCG', '18:30');
  await expect(
    page.getByText('No direct train. Change at Begumpet.'),
  ).toBeVisible();
  await expect(
    page.getByText('Change at Begumpet · 38 min wait'),
  ).toBeVisible();

  await rider.button(/19:49, .*47217/).click();
  await rider
    .sentences(/here$/)
    .toEqual([
      'Begumpet, 19:49, You board here',
      'Kacheguda, 20:22, You get off here',
    ]);
});

test('a browser with no share sheet copies the train instead', async ({
  context,
  page,
  rider,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.addInitScript('delete Navigator.prototype.share');
  await rider.open('/train/47188');
  await rider.button('Share this train').click();

  await expect(page.getByText('Copied, ready to paste')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'MMTS 47188 · Falaknuma 19:40 · Scheduled',
  );
});

test('a route opens to its stations and trains, and closes again', async ({
  page,
  rider,
}) => {
  await rider.open('/routes');
  const route = rider.button(/^Hyderabad – Lingampalli/);
  await route.click();
  await expect(
    page.getByLabel(/^Begumpet, .* km, Change-over station$/),
  ).toBeVisible();

  await rider.button(/^Train 47121/).click();
  await expect(page).toHaveURL(/\/train\/47121$/);
  await rider.button('Back').click();
  await route.click();
  await expect(rider.button(/^Train 47121/)).toBeHidden();
});

test('acceptance 8: a pair shows both fares, and the pass tab its slab', async ({
  page,
  rider,
}) => {
  await rider.open('/fares?from=HTCY&to=SC');
  await expect(page.getByText('15 km')).toBeVisible();
  await rider.sentences(/₹/).toEqual(['Second class, ₹5', 'First class, ₹35']);

  await page.getByRole('tab', { name: 'Monthly pass' }).click();
  await rider
    .sentences(/Your trip/)
    .toEqual(['11–15 km, Your trip, Second class ₹100, First class ₹430']);
});
