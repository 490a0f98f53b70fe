const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.resolver.assetExts.push('woff2');

// The address is written into the code, so another one must not hit the cache.
config.cacheVersion += process.env.EXPO_PUBLIC_API_URL;

module.exports = config;
