import { aCancellation, aLiveTrain, aSavedRoute } from '@jodi/railway/test';
import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';

const tap = (name: RegExp) => (page: Page) =>
  page.getByRole('button', { name }).first().click();

// The boards, articles, map and Nearest Station are checked beside their tests.
const SCENES: Record<string, [string, ((page: Page) => Promise<void>)?]> = {
  Home: ['/'],
  'the drawer': ['/', tap(/Open menu/)],
  'Live Status': ['/live?from=BMT&to=SC', tap(/Save this route/)],
  'a station picker': ['/live?from=BMT', tap(/^From/)],
  'a connection': ['/live?from=KQD&to=KCG'],
  'a train': ['/train/47188?from=HTCY&to=SC'],
  Timetable: ['/timetable?from=HTCY&to=SC'],
  Routes: ['/routes', tap(/^Hyderabad – Lingampalli/)],
  Passes: [
    '/fares?from=HTCY&to=SC',
    (page) => page.getByRole('tab').last().click(),
  ],
  Settings: ['/settings'],
  'the rename dialog': ['/settings', tap(/^Rename/)],
};

test.beforeEach(async ({ site, rider }) => {
  site.rows['/live/commuter'] = [
    aLiveTrain('47187', 'HFZ 18:07', { delayMin: 20 }),
    aLiveTrain('47188', 'HFZ 18:11', { delayMin: 4 }),
    aLiveTrain('47119', 'HYB 18:14', { delayMin: 13 }),
    aCancellation('47227'),
  ];
  await rider.store('saved-routes', ['HTCY-SC', 'NCHS-RCPT'].map(aSavedRoute));
});

for (const [name, [link, arrange]] of Object.entries(SCENES)) {
  test(`${name} meets WCAG AA, light and dark`, async ({ page, rider }) => {
    await rider.open(link, '18:14');
    await arrange?.(page);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await expect.poll(rider.barriers).toEqual([]);
    }
  });
}

test.describe('at 320 px, in Telugu, with 200% type', () => {
  test.use({ viewport: { width: 320, height: 640 }, locale: 'te-IN' });

  for (const link of [
    '/',
    '/live?from=NCHS&to=SC',
    '/timetable?from=RCPT&to=NSVP',
    '/train/47188',
    '/settings',
  ]) {
    test(`no text on ${link} runs off the screen, and no time is broken`, async ({
      page,
      rider,
    }) => {
      await rider.enlargeType();
      await rider.open(link, '18:14');
      await expect(page.getByText(/సికింద్రాబాద్|శివరాంపల్లి/).first()).toBeVisible();

      const spoiled = await page
        .locator('main [dir]')
        .evaluateAll(async (texts) => {
          await document.fonts.ready;
          return texts
            .filter((text) => {
              const { left, right, height } = text.getBoundingClientRect();
              const isWrapped =
                height > parseFloat(getComputedStyle(text).lineHeight) * 1.5;
              return (
                left < 0 ||
                right > innerWidth ||
                (isWrapped && /^\d\d:\d\d$/.test(text.textContent))
              );
            })
            .map((text) => text.textContent);
        });
      expect(spoiled).toEqual([]);
    });
  }
});
