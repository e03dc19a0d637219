// These packages publish ES modules or untranspiled React Native source.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@reactvision',
  '@rnmapbox',
  '@shopify/flash-list',
  'three/examples',
  'suncalc',
];

const sharedOptions = {
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

module.exports = {
  projects: [
    { ...sharedOptions, displayName: 'ios', preset: 'jest-expo', testMatch: ['**/*.test.ts?(x)'] },
    {
      ...sharedOptions,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['**/*.phone.test.ts?(x)'],
    },
  ],
  testTimeout: 60_000,
};
