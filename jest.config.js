const reactNativePreset = require('@react-native/jest-preset/jest-preset');

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@dr.pogodin',
  '@firebase',
  'firebase',
  'expo',
  'immer',
  'react-redux',
  'standard-navigation',
];

function createNodeProject(name, options) {
  return {
    displayName: name,
    testEnvironment: 'node',
    testMatch: [`<rootDir>/__tests__/${name}/**/*.test.ts`],
    ...options,
  };
}

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: {...reactNativePreset.haste, defaultPlatform: platform},
    testMatch: ['<rootDir>/__tests__/{screens,device}/**/*.test.{ts,tsx}'],
    transform: {'\\.mjs$': 'babel-jest'},
    transformIgnorePatterns: [
      `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setupScreenTests.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject('unit'),
    createPlatformProject('ios'),
    createPlatformProject('android'),
    createNodeProject('backend'),
  ],
};
