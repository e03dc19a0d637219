import { expect, test } from 'vitest';
import { devEnvironment } from '../../dev/devEnvironment.ts';
import { loadConfig } from '../../src/config.ts';

test('names every missing variable at once', () => {
  expect(() => loadConfig({})).toThrow(/DATABASE_URL.*STORAGE_DIRECTORY/s);
});

test('names an invalid variable without quoting its value', () => {
  const environment = {
    ...devEnvironment,
    STORAGE_DIRECTORY: 'storage',
    DATABASE_URL: 'mysql://user:secret@host/db',
  };

  expect(() => loadConfig(environment)).toThrow(/^(?!.*secret).*DATABASE_URL/s);
});

test('allows no browser origin and trusts no proxy by default', () => {
  const config = loadConfig({ ...devEnvironment, STORAGE_DIRECTORY: 'storage', CORS_ORIGINS: undefined });

  expect(config).toMatchObject({ CORS_ORIGINS: [], TRUSTED_PROXY_COUNT: 0 });
});
