import { defineConfig } from '@playwright/test';
import testConfig from '../../playwright.config';

const ROOT_DIRECTORY = '../..';

export default defineConfig({
  ...testConfig,
  testDir: '.',
  projects: [
    { name: 'screens', testMatch: '*.screens.ts' },
    { name: 'readme', testMatch: 'readmeImage.ts', use: { deviceScaleFactor: 2 } },
  ],
  globalSetup: '../support/buildPreview.ts',
  outputDir: `${ROOT_DIRECTORY}/test-results/screenshots`,
  timeout: 900_000,
  use: {
    ...testConfig.use,
    // Chromium applies `text-size-adjust`, which the large-text variant needs, only when it emulates a phone.
    isMobile: true,
    timezoneId: 'America/Santiago',
  },
  webServer: [testConfig.webServer ?? []]
    .flat()
    .map((server) => ({ ...server, cwd: `${ROOT_DIRECTORY}/${server.cwd ?? ''}` })),
});
