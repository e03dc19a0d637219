import { expect, type Page } from '@playwright/test';
import type { RootStackParamList } from '../../../frontend/navigation/routes';
import { API_ORIGIN } from '../../support/environment';
import { captureState } from './capture';

const API_PATTERN = `${API_ORIGIN}/api/**`;

export async function openApp(page: Page, path = '/') {
  await page.goto(path);
  await page.waitForFunction(() => window.previewControls.navigationRef.isReady());
  await waitForQueries(page);
}

/** Opens a screen without loading the app again. */
export async function openScreen<Name extends keyof RootStackParamList>(
  page: Page,
  name: Name,
  params?: RootStackParamList[Name],
) {
  await page.evaluate(
    (payload) => window.previewControls.navigationRef.dispatch({ type: 'NAVIGATE', payload }),
    { name, params: params as object | undefined, pop: true },
  );
  await waitForQueries(page);
}

export async function waitForQueries(page: Page) {
  await page.evaluate(() => new Promise(requestAnimationFrame));
  await page.waitForFunction(() => window.previewControls.queryClient.isFetching() === 0);
}

function resetQueries(page: Page) {
  return page.evaluate(() => void window.previewControls.queryClient.resetQueries());
}

/** Captures the current screen while offline with its cached data, while loading, and after a server error. */
export async function captureNetworkStates(page: Page, name: string) {
  await page.route(`${API_ORIGIN}/{health,api/**}`, (route) => route.abort());
  await page.evaluate(() => window.previewControls.queryClient.invalidateQueries());
  await captureState(page, `${name}-offline`);
  await page.unrouteAll();
  await page.evaluate(() => window.previewControls.queryClient.invalidateQueries());

  await page.route(API_PATTERN, () => undefined);
  // Each picture starts new requests, because the app's timeout would end the loading state.
  await captureState(page, `${name}-loading`, { prepare: () => resetQueries(page) });

  await page.route(API_PATTERN, (route) => route.fulfill({ status: 500 }));
  await resetQueries(page);
  await waitForQueries(page);
  await captureState(page, `${name}-error`);

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await resetQueries(page);
  await waitForQueries(page);
}

export async function closeSheet(page: Page) {
  await page.getByRole('dialog').getByRole('button', { name: 'Close', exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
