import { defineConfig } from '@playwright/test';
import { launchOptions } from './support/chromium';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Far from India, so that code which reads the browser's zone fails.
    timezoneId: 'America/Los_Angeles',
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
