const { getDefaultConfig } = require('expo/metro-config');

const { NODE_ENV, EXPO_PUBLIC_API_URL: apiUrl = '' } = process.env;

// Every platform's release comes this way, even when all its code is cached.
if (NODE_ENV === 'production' && !/^(https?:\/)?\//.test(apiUrl)) {
  console.error(
    'EXPO_PUBLIC_API_URL must be set to the address at which riders reach the server, such as https://api.example.org',
  );
  process.exit(1);
}

const config = getDefaultConfig(__dirname);

config.resolver.assetExts.push('woff2');

// The address is written into the code, so another one must not hit the cache.
config.cacheVersion += apiUrl;

module.exports = config;
