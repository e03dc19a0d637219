import { listProjectFiles, seedProject } from './support/seedProject';
import { expect, test } from './support/test';

const EMPTY_STATE = 'Place a house to start your first project';

test('without an account, deleting a project removes it and both photos from the phone', async ({ page }) => {
  const project = await seedProject(page, { photoCount: 2 });
  await page.goto('/projects');
  await page.getByRole('button', { name: /^Lake house, / }).click();
  await expect(page.getByRole('button', { name: /^Photo \d$/ })).toHaveCount(2);
  expect(await listProjectFiles(page, project.id)).toHaveLength(2);

  await page.getByRole('button', { name: 'Options for Lake house' }).click();
  await page.getByRole('button', { name: 'Delete project' }).click();
  const confirmation = page.getByRole('dialog', { name: 'Delete “Lake house”?' });
  await expect(confirmation).toContainText('2 photos and videos will be deleted');
  await confirmation.getByRole('button', { name: 'Delete project' }).click();

  await expect(page.getByText(EMPTY_STATE)).toBeVisible();
  expect(await listProjectFiles(page, project.id)).toEqual([]);
  await page.reload();
  await expect(page.getByText(EMPTY_STATE)).toBeVisible();
});

test('a new name survives a restart and stays text', async ({ page }) => {
  const name = '<b>Cabaña</b> 🌲';
  await seedProject(page);
  await page.goto('/projects');
  await page.getByRole('button', { name: 'Options for Lake house' }).click();
  await page.getByRole('button', { name: 'Rename' }).click();
  await page.getByRole('textbox', { name: 'Project name' }).fill(name);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('Changes saved')).toBeVisible();

  await page.reload();
  await expect(page.getByText(name)).toBeVisible();
});

test('closing the rename sheet asks before it loses typed text', async ({ page }) => {
  await seedProject(page);
  await page.goto('/projects');
  await page.getByRole('button', { name: 'Options for Lake house' }).click();
  await page.getByRole('button', { name: 'Rename' }).click();
  await page.getByRole('textbox', { name: 'Project name' }).fill('Unsaved name');
  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(page.getByRole('textbox', { name: 'Project name' })).toHaveValue('Unsaved name');
});

test('deleting one photo in the viewer keeps the other', async ({ page }) => {
  const project = await seedProject(page, { photoCount: 2 });
  await page.goto(`/projects/${project.id}`);
  await page.getByRole('button', { name: 'Photo 2' }).click();
  await expect(page.getByRole('img', { name: 'Photo 2' })).toBeInViewport({ ratio: 0.9 });
  await expect(page.getByText('2 of 2')).toBeVisible();
  await page.getByRole('button', { name: 'Delete' }).click();
  await page
    .getByRole('dialog', { name: 'Delete this photo?' })
    .getByRole('button', { name: 'Delete' })
    .click();

  await expect(page.getByText('1 of 1')).toBeVisible();
  await expect.poll(() => listProjectFiles(page, project.id)).toEqual([project.media[0].path]);
});
