const TRANSFORMED = [
  '.pnpm',
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@gorhom',
  '@shopify',
  '@lucide',
  'lucide-react-native',
];

/** @param {string} platform */
const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/test/native/*.test.tsx'],
  resolver: 'react-native-reanimated/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/native/setup.tsx'],
  modulePathIgnorePatterns: ['<rootDir>/dist'],
  transform: { '\\.mjs$': 'babel-jest' },
  moduleNameMapper: { '\\.css$': '<rootDir>/test/native/no-styles.ts', '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED.join('|')}))`],
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120_000 };
