import { chromium } from '@playwright/test';
import { browserLaunchOptions, PREVIEW_ORIGIN } from './environment';

/** Metro bundles on the first request; this keeps that time out of the first test's timeout. */
export default async function buildPreview() {
  const browser = await chromium.launch(browserLaunchOptions);
  const page = await browser.newPage();
  await page.goto(PREVIEW_ORIGIN, { timeout: 600_000 });
  await browser.close();
}
