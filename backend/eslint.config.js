import eslint from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const DEV_CODE = {
  group: ['**/dev/**', '**/tests/**'],
  message: 'Production code must not import dev or test code.',
};
const SQL = {
  group: ['kysely', 'kysely/*', 'pg'],
  allowTypeImports: true,
  message: 'SQL belongs in repositories/.',
};

function forbidLayers(...layers) {
  return {
    group: layers.map((layer) => `**/${layer}/**`),
    message: 'Imports point one way: routes, controllers, services, repositories.',
  };
}

function restrictImports(files, ...patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns: [DEV_CODE, ...patterns] }] } };
}

export default defineConfig(
  { ignores: ['dist', 'storage', '**/*.generated.ts'] },
  eslint.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['src/pages/static/**'],
    languageOptions: { globals: { document: 'readonly', FormData: 'readonly', XMLHttpRequest: 'readonly' } },
  },
  restrictImports(['src/**', 'migrations/**']),
  restrictImports(['src/routes/**', 'src/admin/**'], SQL),
  restrictImports(['src/controllers/**'], SQL, forbidLayers('routes')),
  restrictImports(['src/services/**', 'src/jobs/!(jobQueue).ts'], SQL, forbidLayers('routes', 'controllers')),
  restrictImports(['src/repositories/**'], forbidLayers('routes', 'controllers', 'services')),
  restrictImports(['src/rules/**'], {
    regex: '^(?!\\./)',
    message: 'The app bundles rules/, so it imports no package and nothing outside itself.',
  }),
);
