import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      { extends: true, test: { name: 'unit', include: ['tests/unit/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'integration',
          include: ['tests/integration/**/*.test.ts'],
          globalSetup: 'tests/support/globalSetup.ts',
          // Lets the migrator import the TypeScript migrations through Vitest.
          server: { deps: { inline: [/file-migration-provider/, /kysely\/dist\/esm\/index/] } },
        },
      },
    ],
  },
});
