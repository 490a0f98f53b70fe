import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

if (process.env.NODE_ENV === 'production' && !process.env.EXPO_PUBLIC_API_URL) {
  throw new Error(
    'Set EXPO_PUBLIC_API_URL to the address at which riders reach the server.',
  );
}

const config: ExpoConfig = {
  name: 'Jodi Rail',
  slug: 'jodi-rail',
  scheme: 'jodirail',
  version,
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.jodirail', supportsTablet: true },
  android: { package: 'app.jodirail' },
  web: { output: 'single' },
  plugins: [
    ['expo-router', { asyncRoutes: { web: 'production' }, sitemap: false }],
  ],
};

export default config;
