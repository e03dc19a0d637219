import { fetchModelByName, getModelCard, searchCatalog } from './support/catalog';
import { expect, test } from './support/test';

test('Acceptance check 2: dated price', async ({ page }) => {
  const { priceDate } = await fetchModelByName(page, 'Refugio Coigüe');
  const expectedDate = new Date(priceDate).toLocaleDateString('en-US', {
    dateStyle: 'medium',
    timeZone: 'UTC',
  });
  await page.goto('/');
  await searchCatalog(page, 'Refugio');
  await getModelCard(page, 'Refugio Coigüe').click();
  await expect(page.getByRole('button', { name: 'Place on my plot' })).toBeVisible();

  for (const text of [
    `Reference price as of ${expectedDate}`,
    'May be outdated',
    'Prices are only a reference',
  ]) {
    await expect(page.getByText(text).filter({ visible: true })).toHaveCount(1);
  }
});

test('each floor has its own plan', async ({ page }) => {
  await page.goto(`/models/${(await fetchModelByName(page, 'Mirador Peumo')).id}`);
  await page.getByRole('radio', { name: 'Plan' }).click();
  await page.getByRole('radio', { name: 'Floor 2' }).click();
  await expect(page.getByRole('img', { name: 'Floor plan of Mirador Peumo' })).toHaveAttribute(
    'src',
    /plan-1/,
  );
});

test('a pinch zooms the plan', async ({ page, context }) => {
  await page.goto(`/models/${(await fetchModelByName(page, 'Casa Lenga')).id}`);
  await page.getByRole('radio', { name: 'Plan' }).click();
  const plan = page.getByRole('img', { name: 'Floor plan of Casa Lenga' });
  await expect(plan).toBeVisible();
  const session = await context.newCDPSession(page);

  for (let halfSpan = 30; halfSpan <= 120; halfSpan += 10) {
    const touchPoints = [-1, 1].map((side, id) => ({ id, x: 195 + side * halfSpan, y: 200 }));
    await session.send('Input.dispatchTouchEvent', {
      type: halfSpan === 30 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect.poll(async () => (await plan.boundingBox())?.width).toBeGreaterThan(1.5 * 390);
});

test('a failed 3D download offers Retry', async ({ page }) => {
  await page.route('**/*.glb', (route) => route.abort());
  await page.goto(`/models/${(await fetchModelByName(page, 'Juniper Cabin')).id}`);
  await page.getByRole('radio', { name: '3D' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.locator('canvas').last()).toBeVisible();
});

test('a draft model is reported as not in the catalog', async ({ page }) => {
  await page.goto('/models/d0000000-0000-4000-8000-000000000013');
  await expect(page.getByText('This home is no longer in the catalog')).toBeVisible();
});

test("the builder's profile lists its other models", async ({ page }) => {
  await page.goto(`/models/${(await fetchModelByName(page, 'Casa Lenga')).id}`);
  await page.getByRole('button', { name: /See profile/ }).click();
  await expect(getModelCard(page, 'Refugio Coigüe')).toBeVisible();
});
