const { getDefaultConfig } = require('expo/metro-config');

const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';

// Validated here because every production build loads this file, cached or not.
if (process.env.NODE_ENV === 'production' && !/^(https?:\/)?\//.test(apiUrl)) {
  console.error(
    'EXPO_PUBLIC_API_URL must be set to the address at which riders reach the server, such as https://api.example.org',
  );
  process.exit(1);
}

const config = getDefaultConfig(__dirname);

config.resolver.assetExts.push('woff2');

// Babel inlines `apiUrl`, so a different value must invalidate the cache.
config.cacheVersion += apiUrl;

module.exports = config;
