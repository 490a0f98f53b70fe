import { readdirSync, truncateSync } from 'node:fs';
import { join } from 'node:path';
import { aLiveTrain, aSavedRoute } from '@jodi/railway/test';
import { chromium, type Page } from '@playwright/test';
import { launchOptions } from './support/chromium';
import { expect, test } from './support/fixtures';
import { SCRIPTS, writeNextRelease } from './support/next-release';

test.use({ serviceWorkers: 'allow' });

const BEGUMPET = { en: 'Begumpet', hi: 'बेगमपेट', te: 'బేగంపేట' };

const untilKept = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller);

/** Does now what a browser does after each visit. Gives the new worker's state. */
const lookForRelease = (page: Page) =>
  page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    await registration.update();
    const worker = registration.installing ?? registration.waiting;
    if (worker?.state === 'installing') {
      await new Promise((resolve) => (worker.onstatechange = resolve));
    }
    return worker?.state;
  });

test('Chromium offers to install the app', async ({ site }) => {
  // It never does in a private window, which other tests use.
  const profile = await chromium.launchPersistentContext('', launchOptions);
  const page = await profile.newPage();
  await page.goto(site.url);
  const session = await profile.newCDPSession(page);
  const answer = await session.send('Page.getInstallabilityErrors');
  await profile.close();

  expect(answer.installabilityErrors).toEqual([]);
});

for (const [language, begumpet] of Object.entries(BEGUMPET)) {
  test(`after one visit to Home, every offline feature opens offline: ${language}`, async ({
    context,
    page,
    rider,
    site,
  }) => {
    await rider.open('/');
    await untilKept(page);
    site.close();
    await context.setOffline(true);
    await rider.store('settings', { language });
    await rider.store('saved-routes', ['BMT-SC'].map(aSavedRoute));

    for (const [link, text] of Object.entries({
      '/': begumpet,
      '/live?from=BMT&to=SC': '47188',
      '/train/47188': begumpet,
      '/timetable?from=BMT&to=SC': '47188',
      '/fares?from=BMT&to=SC': '₹25',
      '/routes': 'km|किमी|కి.మీ.',
      '/map?station=BMT': begumpet,
      '/nearest?q=ameerpet': begumpet,
      '/settings': begumpet,
      '/about': 'OpenStreetMap',
    })) {
      await page.goto(site.url + link);
      await expect(
        page.getByText(new RegExp(text)).first(),
        link,
      ).toBeVisible();
      // A font that is missing fails the test, by the error that it logs.
      await page.evaluate(() => document.fonts.ready);
    }
  });
}

test('a live answer is never replayed as if it were fresh', async ({
  page,
  rider,
  site,
}) => {
  site.rows['/live/commuter'] = [aLiveTrain('47188', 'CDNR 18:00')];
  await rider.open('/live?from=HTCY&to=SC');
  await untilKept(page);
  await page.reload();
  await expect(rider.button(/47188, Left Chandanagar/)).toBeVisible();
  await expect.poll(() => site.requests.length).toBeGreaterThan(1);

  site.close();
  await page.reload();

  await expect(page.getByText('Live data unavailable')).toBeVisible();
});

test.describe('a new release', () => {
  let release: string;

  test.beforeEach(async ({ page, rider }, { outputDir }) => {
    release = writeNextRelease(outputDir);
    await rider.open('/');
    await untilKept(page);
  });

  test('replaces the old one at the next start', async ({ page, site }) => {
    site.publish(release);
    expect(await lookForRelease(page)).toBe('installed');
    await page.reload();

    await expect(page.getByText('Next release')).toBeVisible();
    const kept = await page.evaluate(async () => {
      const [name] = await caches.keys();
      return (await (await caches.open(name)).keys()).map(({ url }) => url);
    });
    expect(kept.filter((url) => url.includes('/entry-'))).toEqual([
      expect.stringContaining('/entry-next'),
    ]);
  });

  test('waits for a tab on the old one, which can still open every screen', async ({
    context,
    page,
    rider,
    site,
  }) => {
    site.publish(release);
    await lookForRelease(page);
    const newTab = await context.newPage();
    await newTab.goto(site.url);
    await expect(newTab.getByText('Plan and learn')).toBeVisible();

    await rider.button('Fares & Passes').click();
    await expect(page.getByText('Pick your stations')).toBeVisible();

    await page.close();
    await newTab.reload();
    await expect(newTab.getByText('Next release')).toBeVisible();
  });

  test('is not taken while it is half uploaded', async ({ page, site }) => {
    const [script] = readdirSync(join(release, SCRIPTS));
    truncateSync(join(release, SCRIPTS, script), 10);
    site.publish(release);

    expect(await lookForRelease(page)).toBe('redundant');
    await page.reload();
    await expect(page.getByText('Plan and learn')).toBeVisible();
  });
});
