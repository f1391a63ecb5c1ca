const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// Metro caches files with the build settings inlined. Without this, simulated billing could reach a later build.
const cacheVersion = JSON.stringify([process.env.EXPO_PUBLIC_BILLING, process.env.EXPO_PUBLIC_CATALOGUE_URL]);
const config = { ...getDefaultConfig(__dirname), cacheVersion };

// @ts-expect-error -- Expo and NativeWind each type Metro from their own copy of it.
module.exports = withNativeWind(config, {
  input: './global.css',
  configPath: './tailwind.config.ts',
  inlineRem: 16,
});
