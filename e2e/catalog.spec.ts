import type { Page } from '@playwright/test';
import { getModelCard, searchCatalog } from './support/catalog';
import { API_ORIGIN } from './support/environment';
import { expect, test } from './support/test';

async function applyFilters(page: Page, bedrooms: string, maxAreaM2 = '') {
  await page.getByRole('button', { name: 'Filters', exact: true }).click();
  await page.getByRole('combobox', { name: 'Bedrooms' }).selectOption({ label: bedrooms });
  await page.getByRole('textbox', { name: 'Maximum area' }).fill(maxAreaM2);
  await page.getByRole('button', { name: /^Show \d+ home/ }).click();
}

test.describe('in a viewport that fits every card', () => {
  test.use({ viewport: { width: 390, height: 7000 } });

  test('Acceptance check 1: catalog filter', async ({ page }) => {
    // The seed also has a 3-bedroom draft, Casa Lenga Lago.
    const expectedNames = ['Casa Lenga', 'Casa Boldo', 'Casa Olivar', 'Alder Farmhouse'];
    await page.goto('/');

    await applyFilters(page, '3 bedrooms');
    await expect(page.getByTestId('model-card').filter({ visible: true })).toHaveCount(expectedNames.length);
    for (const name of expectedNames) await expect(getModelCard(page, name)).toBeVisible();

    await applyFilters(page, '3 bedrooms', '20');
    await expect(page.getByText('No models match these filters')).toBeVisible();
    await page.getByRole('button', { name: 'Reset filters' }).click();
    await expect(getModelCard(page, 'Hawthorn House')).toBeVisible();
  });
});

test('search ignores accents and case', async ({ page }) => {
  await page.goto('/');
  await searchCatalog(page, 'COIGUE');
  await expect(getModelCard(page, 'Refugio Coigüe')).toBeInViewport();
});

test('sorting by area puts the largest model first', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Newest' }).click();
  await page.getByRole('radio', { name: 'Largest' }).click();
  await expect(getModelCard(page, 'Hawthorn House')).toBeInViewport();
});

test('a searched place keeps only the builders that work there', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Near me' }).click();
  await page.getByRole('dialog').getByRole('searchbox').fill('malaga');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Málaga/ })
    .first()
    .click();
  await expect(getModelCard(page, 'Casa Olivar')).toBeInViewport();
  await expect(getModelCard(page, 'Casa Lenga')).toBeHidden();
});

test('a saved home survives a restart without an account', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Save Casa Lenga' }).click();
  await page.goto('/saved');
  await expect(page.getByRole('button', { name: 'Remove Casa Lenga from saved homes' })).toBeVisible();
});

test('an unreachable server leaves the cached catalog under an Offline banner', async ({ page }) => {
  await page.goto('/');
  await page.waitForFunction(() => localStorage.getItem('sunplot.queries')?.includes('Casa Lenga'));
  await page.route(`${API_ORIGIN}/**`, (route) => route.abort());
  await page.clock.install({ time: Date.now() + 3_600_000 });
  await page.reload();
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(getModelCard(page, 'Casa Lenga')).toBeVisible();
});

test('a new search while offline filters the cached models', async ({ page, context }) => {
  await page.goto('/');
  await expect(getModelCard(page, 'Casa Lenga')).toBeVisible();
  await context.setOffline(true);

  await searchCatalog(page, 'coigue');

  await expect(page.getByText('1 home', { exact: true })).toBeVisible();
  await expect(getModelCard(page, 'Refugio Coigüe')).toBeVisible();
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
});

test('the catalog loads by itself when the server returns', async ({ page }) => {
  await page.route(`${API_ORIGIN}/**`, (route) => route.abort());
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await page.unrouteAll();
  await expect(getModelCard(page, 'Casa Lenga')).toBeVisible();
});
