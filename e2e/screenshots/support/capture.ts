import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import type {} from '../../../frontend/dev/previewControls';
import { DEFAULT_VARIANT, getSelectedVariants, type Variant } from './variants';

/** Sheets, image transitions and 3D cameras finish moving within this time. */
const SETTLE_TIME_MS = 500;
const COMPUTER_VIEWPORT = { width: 1280, height: 720 };
const namePattern = new RegExp(process.env.SCREENSHOT_NAMES ?? '');

interface CaptureOptions {
  /** Runs before each picture, to renew a state that expires or to scroll. */
  prepare?: () => Promise<unknown>;
}

async function applyVariant(page: Page, { colorScheme, language, viewport, textScalePercent }: Variant) {
  await page.setViewportSize(viewport);
  await page.evaluate((settings) => window.previewControls.updateSettings(settings), {
    language,
    appearance: colorScheme,
  });
  // Icons are glyphs, but a phone's text size does not scale them.
  await page.addStyleTag({
    content: `html { text-size-adjust: ${textScalePercent}% } [style*=ionicons] { text-size-adjust: 100% }`,
  });
}

export async function waitUntilSettled(page: Page) {
  await page.waitForTimeout(SETTLE_TIME_MS);
  await page.waitForFunction(() =>
    [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
}

async function saveAndCheck(page: Page, path: string, isFullPage = false) {
  await waitUntilSettled(page);
  await page.screenshot({ path: `screenshots/${path}.png`, fullPage: isFullPage });
  // Legacy mode runs in the page itself, where the default opens another page for each check.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(seriousViolations, `axe violations in ${path}`).toEqual([]);
}

/** Saves the app's current state in each variant, and leaves the app in the default variant. */
export async function captureState(page: Page, name: string, { prepare }: CaptureOptions = {}) {
  if (!namePattern.test(name)) return;
  for (const [variantName, variant] of getSelectedVariants()) {
    await applyVariant(page, variant);
    await prepare?.();
    await saveAndCheck(page, `${variantName}/${name}`);
  }
  await applyVariant(page, DEFAULT_VARIANT);
  await page.waitForTimeout(SETTLE_TIME_MS);
}

/** Captures the top of the screen as `name` and its end as `name-end`. */
export async function captureBothEnds(page: Page, name: string) {
  await captureState(page, name);
  await captureState(page, `${name}-end`, { prepare: () => scrollTo(page, 'end') });
  await scrollTo(page, 'start');
}

async function scrollTo(page: Page, edge: 'start' | 'end') {
  await page.waitForTimeout(SETTLE_TIME_MS);
  await page.evaluate((edge) => {
    for (const element of document.querySelectorAll('div')) {
      if (getComputedStyle(element).overflowY === 'auto')
        element.scrollTop = edge === 'end' ? element.scrollHeight : 0;
    }
  }, edge);
}

/** Captures a page that the server renders. Its language is fixed when it loads, so no variant changes it. */
export async function captureWebPage(page: Page, name: string) {
  if (!namePattern.test(name)) return;
  for (const [variantName, { colorScheme, viewport }] of getSelectedVariants()) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport === DEFAULT_VARIANT.viewport ? COMPUTER_VIEWPORT : viewport);
    await saveAndCheck(page, `${variantName}/${name}`, true);
  }
  await page.setViewportSize(COMPUTER_VIEWPORT);
}
