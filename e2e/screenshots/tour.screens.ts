import { CASA_LENGA_ID } from '../support/catalog';
import { API_ORIGIN } from '../support/environment';
import { getButton } from '../support/locators';
import { expect, test } from '../support/test';
import { openTour, pairTv, pressRepeatedly } from '../support/tour';
import { closeSheet, openApp, openScreen } from './support/appStates';
import { captureState, captureWebPage } from './support/capture';

test('remote tour', async ({ page }) => {
  await page.clock.setFixedTime('2027-01-15T17:00:00-03:00');
  await openTour(page);
  await captureState(page, 'tour');
  await getButton(page, 'Sun').click();
  await captureState(page, 'tour-sun');
  await page.getByRole('radio', { name: 'Year' }).click();
  await captureState(page, 'tour-sun-year');
  await page.getByRole('radio', { name: 'Best orientation' }).click();
  await captureState(page, 'tour-sun-orientation');
  await getButton(page, 'Close Sun').click();
  await getButton(page, 'Construction').click();
  await pressRepeatedly(page, 'Previous stage', 3);
  await captureState(page, 'tour-foundation');
  await pressRepeatedly(page, 'Next stage', 3);
  await getButton(page, 'Close Construction').click();
  await page.getByRole('radio', { name: 'Roof off' }).click();
  await captureState(page, 'tour-roof-off');
  await page.mouse.click(215, 430);
  await captureState(page, 'tour-walk');
  await getButton(page, 'Movement buttons').click();
  await captureState(page, 'tour-movement');
});

test('3D preview and missing projects', async ({ page }) => {
  await openApp(page, '/projects');
  await captureState(page, 'projects-empty');
  await openScreen(page, 'Project', { projectId: 'deleted' });
  await captureState(page, 'project-missing');

  await page.route('**/model.glb', (route) => route.abort());
  await openScreen(page, 'ModelPreview', { modelId: CASA_LENGA_ID });
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureState(page, 'preview-error');
  await page.route('**/model.glb', () => undefined);
  await getButton(page, 'Retry').click();
  await captureState(page, 'preview-loading');
});

test('casting and the TV page', async ({ page, context }) => {
  const tv = await context.newPage();
  await tv.goto(`${API_ORIGIN}/tv`);
  await expect(tv.getByText(/^\d{4} \d{4}$/)).toBeVisible();
  await captureWebPage(tv, 'tv-code');

  await openTour(page);
  await getButton(page, 'Cast').click();
  await captureState(page, 'cast');
  await page.getByRole('button', { name: /Use the TV’s browser/ }).click();
  await captureState(page, 'cast-code');
  await closeSheet(page);
  await pairTv(page, tv);
  await expect(tv.getByRole('heading', { name: 'Casa Lenga' })).toBeVisible();
  await expect(tv.getByRole('status')).toBeHidden();
  await captureWebPage(tv, 'tv');
  await getButton(page, 'Casting').click();
  await captureState(page, 'cast-connected');
});
