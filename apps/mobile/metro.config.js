const { getDefaultConfig } = require('expo/metro-config');

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';

// Validated here because every production build loads this file, cached or not.
if (process.env.NODE_ENV === 'production' && !/^(https?:\/)?\//.test(apiUrl)) {
  console.error(
    'EXPO_PUBLIC_API_URL must be set to the address at which riders reach the server, such as https://api.example.org',
  );
  process.exit(1);
}

// Otherwise expo-router adds a 1 MB icon font on Android, for tabs the app lacks.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = '1';

const config = getDefaultConfig(__dirname);

config.resolver.assetExts.push('woff2');

// `inlineRequires` evaluates a module at its first use. That reorders side
// effects, so it is limited to the platform whose bundle the tests run.
config.transformer.getTransformOptions = async (_entries, { platform }) => ({
  transform: {
    experimentalImportSupport: true,
    inlineRequires: platform === 'web',
  },
});

// Babel inlines `apiUrl`, so a different value must invalidate the cache.
config.cacheVersion += apiUrl;

module.exports = config;
