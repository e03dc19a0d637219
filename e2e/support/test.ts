import { expect, test as baseTest, type Browser, type BrowserContext, type Page } from '@playwright/test';

/** Makes a browser context behave as a phone on which onboarding is complete. */
async function skipOnboarding(context: BrowserContext) {
  await context.addInitScript(() => {
    // The script also runs on about:blank, which has no storage.
    if (location.protocol !== 'http:' || localStorage.getItem('sunplot.settings')) return;
    localStorage.setItem(
      'sunplot.settings',
      JSON.stringify({ state: { hasSeenOnboarding: true }, version: 1 }),
    );
  });
}

/** Shares nothing with the first phone. The caller closes its context. */
export async function openAnotherPhone(browser: Browser): Promise<Page> {
  const context = await browser.newContext();
  await skipOnboarding(context);
  return context.newPage();
}

/** A test starts past onboarding, and fails on any uncaught error in the app. */
export const test = baseTest.extend<{ hasSeenOnboarding: boolean }>({
  hasSeenOnboarding: [true, { option: true }],
  context: async ({ context, hasSeenOnboarding }, provideContext) => {
    if (hasSeenOnboarding) await skipOnboarding(context);
    const uncaughtErrors: string[] = [];
    context.on('weberror', (webError) => uncaughtErrors.push(String(webError.error().stack)));
    await provideContext(context);
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
