import { aSavedRoute, TEN_ROUTES } from '@jodi/railway/test';
import { expect, test } from './support/fixtures';

const EMPTY = 'Save a route from Live Status to see it here';

test('acceptance 1: a fresh install says how to save a route', async ({
  page,
  rider,
}) => {
  await rider.open('/');
  await expect(page.getByText(EMPTY)).toBeVisible();
});

test('acceptance 4: a starred route is on Home, and gone after a restart once deleted', async ({
  page,
  site,
  rider,
}) => {
  await rider.open('/');
  await rider.button('Live Commuter Status').click();
  await rider.pick('From', 'Hitech City');
  await rider.pick('To', 'Secunderabad');
  await rider.button('Show').click();
  await rider.button('Save this route').click();
  await rider.button('Save this route, Saved to Home').click();
  await expect(page.getByText('Already saved')).toBeVisible();

  await page.goBack();
  await expect(
    rider.button(/^Hitech City → Secunderabad, .*18:12/),
  ).toBeVisible();
  await rider.button('Settings').click();
  await rider.button(/^Delete/).click();
  await expect(page.getByText('Route deleted')).toBeVisible();
  await page.goto(site.url);
  await expect(page.getByText(EMPTY)).toBeVisible();
});

test('acceptance 5: an eleventh route is refused', async ({ page, rider }) => {
  await rider.store('saved-routes', TEN_ROUTES);
  await rider.open('/live?from=SC&to=LPI');
  await rider.button('Save this route').click();
  await expect(page.getByText('You can save up to 10 routes')).toBeVisible();
});

test('a cancellation reaches a saved route on Home', async ({
  server,
  rider,
}) => {
  await server.ops('cancel', '47188');
  await rider.store('saved-routes', [aSavedRoute('HTCY-SC')]);
  await rider.open('/');
  await expect(
    rider.button(/18:42, .*47227, .*18:12, Cancelled/),
  ).toBeVisible();
});

test('a route is renamed by keyboard, to 30 characters at most', async ({
  page,
  rider,
}) => {
  await rider.store('saved-routes', [aSavedRoute('HTCY-SC')]);
  await rider.open('/settings');
  await rider.button(/^Rename/).press('Enter');
  await expect(page.getByRole('textbox')).toBeFocused();
  await page.keyboard.type('<b>Office</b> to home, the long way');
  await page.keyboard.press('Enter');
  await expect(
    page.getByText('<b>Office</b> to home, the lon', { exact: true }),
  ).toBeVisible();
  await expect(rider.button(/^Rename/)).toBeFocused();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a swipe deletes a route', async ({ context, page, rider }) => {
    await rider.store('saved-routes', [aSavedRoute('HTCY-SC')]);
    await rider.open('/settings');
    const { y } = (await page.getByText('Hitech City').boundingBox())!;
    const screen = await context.newCDPSession(page);
    for (let x = 340; x >= 40; x -= 20) {
      await screen.send('Input.dispatchTouchEvent', {
        type: x === 340 ? 'touchStart' : 'touchMove',
        touchPoints: [{ x, y }],
      });
    }
    await screen.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
    await expect(page.getByText(EMPTY)).toBeVisible();
  });
});
