import { expect, test } from './support/fixtures';

test.use({ locale: 'hi-IN' });

test.beforeEach(({ rider }) => rider.store('settings', { language: 'te' }));

test('the splash stays until the rider’s font has come, so no text jumps', async ({
  page,
  site,
}) => {
  let deliver = () => {};
  const delivered = new Promise<void>((resolve) => (deliver = resolve));
  await page.route(/telugu.*woff2/, (route) =>
    delivered.then(() => route.continue()),
  );

  await page.goto(site.url, { waitUntil: 'commit' });
  await expect(page.locator('main')).toBeAttached();
  await expect(page.locator('main')).toBeHidden();
  await expect(page.locator('body')).toHaveCSS('background-image', /mark\.svg/);

  deliver();
  await expect(page.locator('main')).toBeVisible();
  await expect(page.locator('body')).toHaveCSS('background-image', 'none');
});

test('neither English nor the phone’s language shows before the chosen one', async ({
  page,
  rider,
}) => {
  await page.addInitScript(`
    window.titles = new Set();
    new MutationObserver(() => {
      for (const title of document.querySelectorAll('h1')) titles.add(title.textContent);
    }).observe(document, { subtree: true, childList: true, characterData: true });`);

  await rider.open('/');

  expect(await page.evaluate('[...titles]')).toEqual(['జోడీ రైల్']);
});
