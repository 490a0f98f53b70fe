import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { description, name, name_localized } from './public/manifest.json';

const ENV_FILE = join(__dirname, '../../.env');
if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);

/** The stores want a higher one with each upload. */
const BUILD = 1;

const names = { en: name, ...name_localized };

// Without one, Android draws the app's own map in place of Google's.
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

const config: ExpoConfig = {
  name,
  description,
  version,
  slug: 'jodi-rail',
  scheme: 'jodirail',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  updates: { enabled: false },
  locales: Object.fromEntries(
    Object.entries(names).map(([language, label]) => [
      language,
      { ios: { CFBundleDisplayName: label }, android: { app_name: label } },
    ]),
  ),
  ios: {
    bundleIdentifier: 'app.jodirail',
    buildNumber: String(BUILD),
    supportsTablet: true,
    infoPlist: {
      ITSAppUsesNonExemptEncryption: false,
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: 'app.jodirail',
    versionCode: BUILD,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#00754F',
    },
    allowBackup: false,
    // Expo's template and libraries ask for these, and the app uses none.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  extra: { hasGoogleMapsKey: Boolean(androidGoogleMapsApiKey) },
  plugins: [
    ['react-native-maps', { androidGoogleMapsApiKey }],
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: Object.keys(names) }],
    [
      'expo-splash-screen',
      {
        imageWidth: 200,
        image: './assets/splash-light.png',
        backgroundColor: '#FFFFFF',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#0F1012' },
      },
    ],
  ],
};

export default config;
