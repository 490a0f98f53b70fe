import { india } from '@jodi/railway/test';
import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

export type Rider = ReturnType<typeof aRider>;

/** What a person does with the app. */
export function aRider(page: Page, siteUrl: string) {
  const button = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true });

  return {
    button,

    /** Puts something in the device's storage, unless the app has. */
    store: (name: string, data: unknown) =>
      page.addInitScript(
        ([key, text]) =>
          localStorage.getItem(key) ?? localStorage.setItem(key, text),
        [`jodi-rail/${name}`, JSON.stringify({ version: 1, data })],
      ),

    /** Doubles the browser's text size. Call it before `open`. */
    async enlargeType() {
      const session = await page.context().newCDPSession(page);
      await session.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
    },

    /** Starts the app at an India time, from which its clock runs on. */
    async open(link: string, time = '18:00') {
      await page.clock.install({ time: india(time) });
      await page.goto(siteUrl + link);
      await expect(page.getByRole('main')).toBeVisible();
    },

    async pick(field: 'From' | 'To', station: string) {
      await button(new RegExp(`^${field},`)).click();
      await page
        .getByRole('dialog')
        .getByRole('button', { name: station })
        .click();
    },

    /** What a screen reader says of each row that matches, from the top. */
    sentences: (pattern: RegExp) =>
      expect.poll(() =>
        page
          .getByLabel(pattern)
          .filter({ visible: true })
          .evaluateAll((rows) => rows.map((row) => row.ariaLabel)),
      ),

    /** What axe finds against WCAG AA on the screen as it stands. */
    async barriers() {
      await page.evaluate(axe.source);
      const { violations } = await page.evaluate<axe.AxeResults>(
        `axe.run({ runOnly: ${JSON.stringify(WCAG_AA)} })`,
      );
      return violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
      );
    },
  };
}
