import androidPreset from 'jest-expo/android/jest-preset.js';
import iosPreset from 'jest-expo/ios/jest-preset.js';

const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'color',
];

export default {
  globalSetup: './test/native/start-server.js',
  globalTeardown: './test/native/stop-server.js',
  testTimeout: 120_000,
  maxWorkers: 2,
  // Idle HTTP connections and the cache writer take a few seconds to finish.
  workerGracefulExitTimeout: 10_000,
  projects: Object.entries({ ios: iosPreset, android: androidPreset }).map(
    ([platform, preset]) => ({
      preset: `jest-expo/${platform}`,
      roots: ['<rootDir>/test/native'],
      testMatch: ['**/*.test.tsx'],
      // The icons are .mjs files, which the preset's own pattern omits.
      transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
      transformIgnorePatterns: [
        `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
        '/@react-native/babel-preset/',
      ],
    }),
  ),
};
