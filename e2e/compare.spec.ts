import { fetchModelByName, selectForComparison } from './support/catalog';
import { expect, test } from './support/test';

test.beforeEach(({ page }) => page.goto('/'));

test('Acceptance check 3: compare', async ({ page }) => {
  const names = ['Casa Lenga', 'Casa Araucaria'];
  const models = await Promise.all(names.map((name) => fetchModelByName(page, name)));

  await selectForComparison(page, names);

  const [leftBox, rightBox] = await Promise.all(
    names.map((name) => page.getByRole('button', { name: `Open ${name}` }).boundingBox()),
  );
  expect(rightBox!.y).toBe(leftBox!.y);
  expect(rightBox!.x).toBeGreaterThanOrEqual(leftBox!.x + leftBox!.width);
  await expect(page.getByRole('group', { name: 'Price per m²' }).getByTestId('compare-cell')).toContainText(
    models.map(({ price, areaM2 }) => `CLP ${Math.round(price / areaM2).toLocaleString('en-US')}`),
  );
});

test('prices in different currencies are not ranked', async ({ page }) => {
  await selectForComparison(page, ['Casa Lenga', 'Casa Olivar']);
  await expect(page.getByText('These prices are in different currencies')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Price per m²' }).getByRole('img')).toHaveCount(0);
});

test('a column header opens its model', async ({ page }) => {
  await selectForComparison(page, ['Casa Lenga', 'Casa Olivar']);
  await page.getByRole('button', { name: 'Open Casa Olivar' }).click();
  await expect(page.getByRole('heading', { name: 'Casa Olivar' }).first()).toBeVisible();
});
