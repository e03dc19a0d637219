import { selectForComparison } from './support/catalog';
import { getButton } from './support/locators';
import { seedProject } from './support/seedProject';
import { expect, test } from './support/test';

test('turning the terrace towards the winter sun changes the Sun panel and Compare', async ({ page }) => {
  // Near Temuco the winter sun is in the north, so the house shades a terrace that faces south.
  const project = await seedProject(page, { headingDeg: 180, pool: null });
  await page.goto(`/projects/${project.id}/tour`);
  await getButton(page, 'Sun').click();
  await page.getByRole('radio', { name: 'Winter solstice' }).click();
  await expect(page.getByText('Terrace: no direct sun')).toBeVisible();

  await page.getByRole('radio', { name: 'Best orientation' }).click();
  const ring = page.getByRole('img', { name: /^Terrace sun for 24 orientations/ });
  const { width } = (await ring.boundingBox())!;
  await ring.click({ position: { x: width / 2, y: width / 5 } });
  await expect(page.getByText('Front: north, 0°')).toBeVisible();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Orientation saved')).toBeVisible();

  await page.getByRole('radio', { name: 'Day', exact: true }).click();
  await expect(page.getByText(/^Terrace: [89]\sh.* of sun, from 0\d:\d\d to 17:\d\d$/)).toBeVisible();

  await page.goto('/');
  await selectForComparison(page, ['Casa Lenga', 'Casa Olivar']);
  const winterRow = page.getByRole('group', { name: 'Terrace sun in winter (Jun 21)' });
  await expect(winterRow.getByTestId('compare-cell').first()).toContainText(/^[89]\sh/);
});
