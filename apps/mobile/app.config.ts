import type { ExpoConfig } from 'expo/config';

import { appName, localNetworkReason } from './src/messages/app-name.ts';
import { PALETTE } from './src/ui/theme/palette.ts';

const IDENTIFIER = 'es.vademecumvet.app';

const config: ExpoConfig = {
  name: appName,
  slug: 'vet-drug-reference',
  scheme: 'vademecumvet',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: IDENTIFIER,
    supportsTablet: true,
    infoPlist: {
      CFBundleDevelopmentRegion: 'es',
      CFBundleLocalizations: ['es'],
      NSLocalNetworkUsageDescription: localNetworkReason,
      ITSAppUsesNonExemptEncryption: false,
    },
  },
  android: {
    package: IDENTIFIER,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: PALETTE.light.bar },
    permissions: ['android.permission.POST_NOTIFICATIONS'],
    // Libraries ask for these on behalf of features that this app does not use.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.SCHEDULE_EXACT_ALARM',
    ],
  },
  web: { output: 'single', lang: 'es', favicon: './assets/icon.png' },
  plugins: [
    // Routes that load on demand would need a connection on the web.
    ['expo-router', { asyncRoutes: false }],
    'expo-background-task',
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: PALETTE.light.bar }],
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
    './plugins/with-android-setup.js',
  ],
};

export default config;
