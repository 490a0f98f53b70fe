import { expect, test } from './support/fixtures';
import { watchOpenedTabs } from './support/opened-tabs';

test('acceptance 12: a dialog names the site, then the browser opens', async ({
  rider,
  page,
  site,
}) => {
  const opened = await watchOpenedTabs(page);
  await rider.open('/');
  await rider.button('Express Timetable').click();

  await expect(page.getByRole('dialog')).toContainText(
    'enquiry.indianrail.gov.in',
  );
  expect(await rider.barriers()).toEqual([]);
  expect(opened).toEqual([]);

  await rider.button('Open').click();
  await expect
    .poll(() => opened)
    .toEqual(['https://enquiry.indianrail.gov.in/mntes/']);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page).toHaveURL(`${site.url}/`);
});

test('a dialog closed by Escape does not return with the drawer', async ({
  rider,
  page,
}) => {
  await rider.open('/info');
  await rider.button('Open menu').press('Enter');
  await rider.button('Express Timetable').press('Enter');
  await expect(page.getByRole('dialog')).toBeVisible();

  await rider.button('Cancel').press('Escape');
  await rider.button('Open menu').click();

  await expect(rider.button('Express Timetable')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('from the drawer, Cancel opens nothing and gives the focus back', async ({
  rider,
  page,
}) => {
  const opened = await watchOpenedTabs(page);
  await rider.open('/info');
  await rider.button('Open menu').press('Enter');
  await rider.button('Express Timetable').press('Enter');
  await expect(page.getByRole('dialog')).toBeVisible();

  await rider.button('Cancel').press('Enter');
  await expect(rider.button('Express Timetable')).toBeFocused();
  expect(opened).toEqual([]);
});
