import { execSync } from 'node:child_process';
import { API_PATH } from './site';

/** Builds the web app into a folder, for `startSite` to serve. */
export function exportApp(folder: string, settings = {}) {
  execSync(`npm run build -w @jodi/mobile -- --output-dir "${folder}"`, {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      ...settings,
      EXPO_PUBLIC_API_URL: API_PATH,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
}
