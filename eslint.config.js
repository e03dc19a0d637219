const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', 'frontend/testing/**', 'e2e/**'];

const DEV_CODE = { regex: '(^|/)(dev|testing)/', message: 'App code must not import dev or test code.' };
const SERVER_CODE = {
  regex: '/backend/(?!src/rules/)',
  message: 'The app shares only backend/src/rules with the server.',
};
const PHONE_CODE = {
  group: [
    '**/native/phone/**',
    '**/native/phoneAdapters',
    '@reactvision/react-viro',
    '@rnmapbox/maps',
    '@react-native-google-signin/*',
    'react-native-google-cast',
    'react-native-encrypted-storage',
    'expo-apple-authentication',
    'expo-camera',
    'expo-document-picker',
    'expo-file-system',
    'expo-image-picker',
    'expo-location',
    'expo-media-library',
    'expo-sharing',
  ],
  message: 'Phone-only code is reached through DeviceAdapters.',
};
const REACT_NATIVE = {
  regex: '^(@?react|@?expo)',
  message: 'This directory also runs outside React Native.',
};

// tsc and Chromium accept these.
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

function forbidLayers(...layers) {
  return {
    regex: `^(\\.\\./)+(${layers.join('|')})(/|$)`,
    allowTypeImports: true,
    message: 'Imports point one way: screens, components and hooks, stores and services, geometry.',
  };
}

function restrictImports(directories, ...patterns) {
  return {
    files: directories.map((directory) => `frontend/${directory}`),
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [DEV_CODE, SERVER_CODE, ...patterns] },
      ],
    },
  };
}

const UI_LAYERS = ['screens', 'components', 'hooks'];
const APP_LAYERS = [...UI_LAYERS, 'stores', 'services', 'native', 'navigation'];

module.exports = defineConfig(
  {
    ignores: [
      'backend',
      '**/dist',
      '**/.expo',
      '**/*.generated.ts',
      'frontend/android',
      'frontend/ios',
      'test-results',
    ],
  },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    // tsc already checks that imports resolve, and far faster.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['/HouseViewer$'] }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/explicit-function-return-type': 'off' } },
  {
    files: ['frontend/**/*.ts?(x)'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-properties': ['error', ...MISSING_IN_HERMES] },
  },
  // `require` defers the evaluation of a screen or a native library until its first use.
  {
    files: ['frontend/navigation/**', 'frontend/native/**', ...TEST_FILES],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictImports(['App.tsx', 'navigation/**/*.ts?(x)', 'screens/**/*.ts?(x)'], PHONE_CODE),
  restrictImports(['{components,hooks,contexts}/**/*.ts?(x)'], PHONE_CODE, forbidLayers('screens')),
  restrictImports(['{stores,services,utils,config,types}/**/*.ts'], PHONE_CODE, forbidLayers(...UI_LAYERS)),
  restrictImports(['index.ts', 'native/**/*.ts?(x)'], forbidLayers('screens')),
  restrictImports(['{scene,receiver}/**/*.ts'], REACT_NATIVE, forbidLayers(...APP_LAYERS)),
  restrictImports(['geometry/**/*.ts'], REACT_NATIVE, forbidLayers(...APP_LAYERS, 'scene')),
);
