import { startDevServer } from '@jodi/dev';
import { aSavedRoute, india } from '@jodi/railway/test';
import { chromium } from '@playwright/test';
import { launchOptions } from './chromium';
import { aRider } from './rider';
import { startSite } from './site';

const TIME = '18:04';

const PICTURES = [
  { name: 'home', link: '/' },
  { name: 'live', link: '/live?from=BMT&to=SC' },
  { name: 'terminal', link: '/terminal?code=SC&kind=DEP', locale: 'te-IN' },
  { name: 'map', link: '/map?station=BMT' },
];

const railway = await startDevServer({ at: india(TIME) });
const site = await startSite();
const browser = await chromium.launch(launchOptions);
site.forwardTo(railway.publicUrl);

try {
  for (const { name, link, locale } of PICTURES) {
    const page = await browser.newPage({
      locale,
      viewport: { width: 390, height: 844 },
      deviceScaleFactor: 2,
      serviceWorkers: 'block',
    });
    const rider = aRider(page, site.url);
    await rider.store('saved-routes', [
      { ...aSavedRoute('HTCY-SC'), label: 'Office to home' },
      aSavedRoute('BMT-LPI', 1),
    ]);
    await rider.open(link, TIME);
    await page.waitForLoadState('networkidle');
    // A sheet is still sliding in.
    await page.waitForTimeout(1500);
    await page.screenshot({ path: `docs/screenshots/${name}.png` });
  }
} finally {
  site.close();
  await Promise.all([browser.close(), railway.close()]);
}
