import { execSync, spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGES } from '@jodi/railway/language';
import { expect, test } from 'vitest';
import { common } from '@/core/i18n/strings/common';
import { palettes } from '@/core/theme/tokens';

const cwd = import.meta.dirname;
const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const ask = (command: string) =>
  JSON.parse(execSync(`npx ${command} --json`, { cwd, env, encoding: 'utf8' }));

const config = ask('expo config --type introspect');
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;

const { modules } = ask('expo-modules-autolinking resolve --platform android');
const { dependencies } = ask(
  'expo-modules-autolinking react-native-config --platform android',
);

/** What Gradle would merge in from each linked library's own manifest. */
const librariesPermissions = [
  ...modules.flatMap(({ projects }) => projects),
  ...Object.values(dependencies).map(({ platforms }) => platforms.android),
]
  .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
  .filter(existsSync)
  .flatMap((path) => [
    ...readFileSync(path, 'utf8').matchAll(
      /<uses-permission[^>]*?:name="(.+?)"/g,
    ),
  ])
  .map(([, name]) => name);

test('Android is asked only for the network, its state and the vibrator', () => {
  const asked = new Set(librariesPermissions);
  for (const { $ } of manifest['uses-permission']) {
    if ($['tools:node'] === 'remove') asked.delete($['android:name']);
    else asked.add($['android:name']);
  }

  expect([...asked].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
  ]);
});

test('iOS is asked for no permission, background time or entitlement', () => {
  const keys = Object.keys(ios.infoPlist).join();

  expect(keys).not.toMatch(/UsageDescription|UIBackgroundModes|SKAdNetwork/);
  expect(ios.entitlements).toEqual({});
});

test('the app calls no update service', () => {
  expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
  expect(application['meta-data']).toContainEqual({
    $: {
      'android:name': 'expo.modules.updates.ENABLED',
      'android:value': 'false',
    },
  });
});

// Before adding one, read what it sends, and keep docs/privacy.md true.
test('no native library joins the app unexamined', () => {
  const linked = new Set([
    ...modules.map(({ packageName }) => packageName),
    ...Object.keys(dependencies),
    ...Object.keys(ask('expo-modules-autolinking search --platform apple')),
    ...Object.keys(
      ask('expo-modules-autolinking react-native-config --platform ios')
        .dependencies,
    ),
  ]);

  expect([...linked].sort()).toEqual([
    '@expo/dom-webview',
    '@expo/log-box',
    '@expo/ui',
    '@react-native-async-storage/async-storage',
    '@react-native-community/datetimepicker',
    '@react-native-community/netinfo',
    '@react-native-masked-view/masked-view',
    'expo',
    'expo-asset',
    'expo-constants',
    'expo-file-system',
    'expo-font',
    'expo-glass-effect',
    'expo-haptics',
    'expo-keep-awake',
    'expo-linking',
    'expo-localization',
    'expo-modules-core',
    'expo-modules-jsi',
    'expo-router',
    'expo-splash-screen',
    'expo-status-bar',
    'expo-symbols',
    'expo-web-browser',
    'react-native-gesture-handler',
    'react-native-maps',
    'react-native-reanimated',
    'react-native-safe-area-context',
    'react-native-screens',
    'react-native-svg',
    'react-native-worklets',
  ]);
});

test('saved routes stay out of cloud backup on both platforms', () => {
  expect(application.$['android:allowBackup']).toBe('false');
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
});

test.each(LANGUAGES)(
  'the home screen names the app as it names itself: %s',
  (language) => {
    const name = common.appName[language];

    expect(ios.infoPlist.CFBundleLocalizations).toContain(language);
    expect(config.locales[language]).toEqual({
      ios: { CFBundleDisplayName: name },
      android: { app_name: name },
    });
  },
);

test('the splash has the ground of the screen that follows it', () => {
  const splash = ({ background }) => ({
    $: { name: 'splashscreen_background' },
    _: background,
  });

  expect(android.colors.resources.color).toContainEqual(splash(palettes.light));
  expect(android.colorsNight.resources.color).toContainEqual(
    splash(palettes.dark),
  );
});

test.each(['', 'api.example.org'])(
  'a release is refused when the server’s address is "%s"',
  (address) => {
    const { status, stderr } = spawnSync(
      'npm run build -- --output-dir .cache/refused',
      {
        cwd,
        shell: true,
        encoding: 'utf8',
        env: { ...env, NODE_ENV: undefined, EXPO_PUBLIC_API_URL: address },
      },
    );

    expect(status).toBe(1);
    expect(stderr).toContain('EXPO_PUBLIC_API_URL must be set');
  },
);
