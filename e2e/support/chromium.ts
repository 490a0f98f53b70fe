import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
  process.env.CHROMIUM_PATH ??
  NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);

if (!executablePath) {
  throw new Error('Install Chromium, or set CHROMIUM_PATH to it or to Chrome.');
}

export const launchOptions = { executablePath };
