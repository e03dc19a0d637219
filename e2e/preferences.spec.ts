import { getModelCard } from './support/catalog';
import { expect, test } from './support/test';

test.describe('on first launch', () => {
  test.use({ hasSeenOnboarding: false });

  test('three onboarding pages lead to the catalog', async ({ page }) => {
    await page.goto('/');
    for (const pageNumber of [2, 3]) {
      await page.getByRole('button', { name: 'Continue' }).click();
      await expect(page.getByRole('img', { name: `Page ${pageNumber} of 3` })).toBeVisible();
    }
    await page.getByRole('button', { name: 'Explore homes' }).click();
    await expect(getModelCard(page, 'Casa Lenga')).toBeVisible();
  });

  test('skipped onboarding does not return', async ({ page }) => {
    await page.goto('/');
    await page.getByRole('button', { name: 'Skip' }).click();
    await page.reload();
    await expect(getModelCard(page, 'Casa Lenga')).toBeVisible();
  });
});

test('the chosen language survives a restart', async ({ page }) => {
  await page.goto('/profile');
  await page.getByRole('button', { name: /^Language/ }).click();
  await page.getByRole('radio', { name: 'Español' }).click();
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Elige tu casa' })).toBeVisible();
});

test('the dark appearance overrides a light system setting', async ({ page }) => {
  await page.goto('/profile');
  await page.getByRole('button', { name: /^Appearance/ }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await expect(page.getByRole('heading', { name: 'Profile' })).toHaveCSS('color', 'rgb(255, 255, 255)');
});
