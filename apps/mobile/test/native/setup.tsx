import 'react-native-gesture-handler/jestSetup';
import '@shopify/flash-list/jestSetup';

import { createHash } from 'node:crypto';

import { File } from 'expo-file-system';

process.env.EXPO_PUBLIC_BILLING = 'simulated';
process.env.EXPO_PUBLIC_CATALOGUE_URL = 'https://catalogue.example';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@gorhom/bottom-sheet', () => ({ ...require('@gorhom/bottom-sheet/mock'), __esModule: true }));
jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn(async () => undefined) } }));
jest.mock('react-native-pdf', () => (props) => require('react').createElement('Pdf', { testID: 'pdf', ...props }));
jest.mock('expo-task-manager', () => ({
  defineTask: jest.fn(),
  isTaskDefined: () => true,
  isTaskRegisteredAsync: async () => true,
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digest: async (algorithm, bytes) => new Uint8Array(crypto.createHash(algorithm).update(bytes).digest()).buffer,
    randomUUID: crypto.randomUUID,
  };
});

// As on Android 13, it reports "denied" until someone has been asked.
jest.mock('@notifee/react-native', () => {
  const settings = { authorizationStatus: 0 };
  return {
    __esModule: true,
    AuthorizationStatus: { DENIED: 0, AUTHORIZED: 1 },
    EventType: { PRESS: 1 },
    default: {
      getNotificationSettings: async () => settings,
      requestPermission: jest.fn(async () => Object.assign(settings, { authorizationStatus: 1 })),
      createChannel: async ({ id }) => id,
      displayNotification: jest.fn(),
      cancelNotification: jest.fn(async () => undefined),
      getInitialNotification: async () => null,
      onForegroundEvent: jest.fn(),
      onBackgroundEvent: jest.fn(),
    },
  };
});

// Expo's own in-memory file system does everything else, but makes up its hashes.
File.prototype.digest = async function () {
  return createHash('sha256')
    .update(await this.bytes())
    .digest('hex');
};
