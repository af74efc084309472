const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Metro caches files with EXPO_PUBLIC_ values inlined. Unless those values are part of the cache
// key, a build keeps the API address of an earlier build.
const publicVariables = Object.entries(process.env).filter(([name]) =>
  name.startsWith('EXPO_PUBLIC_'),
);
config.cacheVersion += publicVariables.sort().join();

module.exports = config;
