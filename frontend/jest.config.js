// These packages publish ES modules or untranspiled React Native source.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'three/examples',
  'suncalc',
];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  testMatch: ['**/*.test.ts?(x)'],
  testTimeout: 60_000,
};
