import type { Page } from '@playwright/test';

/** Notes each address that the app opens in a new tab, in place of going there. */
export async function watchOpenedTabs(page: Page) {
  const addresses: string[] = [];
  await page.exposeFunction('open', (url: string) => void addresses.push(url));
  return addresses;
}
