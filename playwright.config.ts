import { defineConfig } from '@playwright/test';
import {
  API_ORIGIN,
  API_PORT,
  browserLaunchOptions,
  getDatabaseUrl,
  PREVIEW_ORIGIN,
  PREVIEW_PORT,
} from './e2e/support/environment';

const SERVER_START_TIMEOUT_MS = 600_000;
// With E2E_PORT set to the port of a running `npm run dev`, the tests use its servers and its data.
const reuseExistingServer = process.env.E2E_PORT !== undefined;

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  globalSetup: './e2e/support/buildPreview.ts',
  forbidOnly: true,
  workers: 1,
  // Software WebGL makes frame timing vary on a shared machine. A test that needs the retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_ORIGIN,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    reducedMotion: 'reduce',
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
    launchOptions: browserLaunchOptions,
  },
  webServer: [
    {
      command: 'npm run --silent dev:reset && npm run --silent dev',
      cwd: 'backend',
      url: `${API_ORIGIN}/health`,
      env: { HOST: '127.0.0.1', PORT: String(API_PORT), DATABASE_URL: getDatabaseUrl() },
      timeout: SERVER_START_TIMEOUT_MS,
      reuseExistingServer,
    },
    {
      command: `npm run --silent preview --workspace frontend -- --no-dev --port ${PREVIEW_PORT}`,
      url: PREVIEW_ORIGIN,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      timeout: SERVER_START_TIMEOUT_MS,
      reuseExistingServer,
    },
  ],
});
