import { statSync } from 'node:fs';
import { attachPhoto, openModelInAr, placeHouse, saveProject } from './support/ar';
import { CASA_LENGA_ID } from './support/catalog';
import { getButton } from './support/locators';
import { expect, test } from './support/test';

test('a photo and a video attached before the first save end up in the project', async ({ page }) => {
  await openModelInAr(page);
  await placeHouse(page);
  await attachPhoto(page);
  await getButton(page, 'Photo/Video').click();
  await page.getByRole('radio', { name: 'Video' }).click();
  await getButton(page, 'Start recording').click();
  await expect(page.getByText(/^[1-5]\d s left$/)).toBeVisible();
  await getButton(page, 'Stop recording').click();
  const download = page.waitForEvent('download');
  await getButton(page, 'Share').click();
  expect(statSync(await (await download).path()).size).toBeGreaterThan(0);
  await getButton(page, 'Attach to project').click();
  await expect(getButton(page, 'Start recording')).toBeVisible();
  await getButton(page, 'Close').click();

  await saveProject(page, 'Lake house');

  await page.goto('/projects');
  await page.getByText('Lake house').click();
  await expect(page.getByRole('button', { name: /^(Photo|Video) \d/ })).toHaveCount(2);
});

test('sharing works when the gallery is denied', async ({ page }) => {
  await openModelInAr(page, CASA_LENGA_ID, { mediaLibraryPermission: 'denied' });
  await placeHouse(page);
  await getButton(page, 'Photo/Video').click();
  await getButton(page, 'Take photo').click();

  await getButton(page, 'Save to gallery').click();
  await expect(page.getByText('isn’t allowed to add to your gallery')).toBeVisible();
  const download = page.waitForEvent('download');
  await getButton(page, 'Share').click();

  expect((await download).suggestedFilename()).toMatch(/^sunplot-shared/);
});
