import type { Page } from '@playwright/test';
import { denyLocation } from './support/ar';
import { expect, test } from './support/test';

function getCompanyRow(page: Page, name: string) {
  return page.getByRole('button', { name: new RegExp(`^${name}.*, \\d+ homes?$`) });
}

async function listCompaniesNearTemuco(page: Page) {
  await page.goto('/companies');
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(getCompanyRow(page, 'Bosque Lento')).toBeVisible();
}

async function selectPlace(page: Page, text: string, resultName: RegExp) {
  await page.getByRole('searchbox').fill(text);
  await page.getByRole('button', { name: resultName }).first().click();
}

test('lists only the active companies that serve the position', async ({ page }) => {
  await listCompaniesNearTemuco(page);
  await expect(getCompanyRow(page, 'Cal y Sombra')).toBeHidden();
  await expect(getCompanyRow(page, 'Módulos Prado Alto')).toBeHidden();
});

test('a company opens its profile with its models', async ({ page }) => {
  await listCompaniesNearTemuco(page);
  await getCompanyRow(page, 'Bosque Lento').click();
  await expect(page.getByRole('button', { name: /^Casa Lenga/ })).toBeVisible();
});

test('selecting a marker highlights every region of the company', async ({ page }) => {
  await listCompaniesNearTemuco(page);
  await page.getByRole('button', { name: /^Bosque Lento.* on the map$/ }).click();
  await expect.poll(() => page.locator('[data-highlighted=true]').count()).toBeGreaterThan(1);
});

test('a searched place replaces the position', async ({ page }) => {
  await listCompaniesNearTemuco(page);
  await selectPlace(page, 'madrid', /^Madrid/);
  await expect(getCompanyRow(page, 'Cal y Sombra')).toBeVisible();
  await expect(getCompanyRow(page, 'Bosque Lento')).toBeHidden();
});

test('with location denied, a search without accents finds companies', async ({ page }) => {
  await denyLocation(page);
  await page.goto('/companies');
  await expect(page.getByText('Location is off for Sunplot')).toBeVisible();
  await selectPlace(page, 'pucon', /^Pucón/);
  await expect(page.getByRole('heading', { name: 'Companies in Pucón' })).toBeVisible();
  await expect(getCompanyRow(page, 'Bosque Lento')).toBeVisible();
});

test('a place that no company serves shows the empty state', async ({ page }) => {
  await page.goto('/companies');
  await selectPlace(page, 'nairobi', /^Nairobi/);
  await expect(page.getByText('No company builds here yet')).toBeVisible();
});

test('the list stays usable when the map fails', async ({ page }) => {
  await page.route('**/api/v1/regions?*', (route) => route.fulfill({ status: 500 }));
  await listCompaniesNearTemuco(page);
  await expect(page.getByText('The map is unavailable')).toBeVisible();
});
