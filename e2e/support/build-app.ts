import { execSync } from 'node:child_process';
import { API_PATH, WEB_APP } from './site';

execSync(`npm run build -w @jodi/mobile -- --output-dir "${WEB_APP}"`, {
  stdio: 'inherit',
  env: {
    ...process.env,
    EXPO_PUBLIC_API_URL: API_PATH,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  },
});
