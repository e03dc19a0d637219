import { aimAt, denyLocation, dragOnGround, openModelInAr, placeHouse, setDevice } from '../support/ar';
import { CASA_LENGA_ID } from '../support/catalog';
import { getButton } from '../support/locators';
import { expect, test } from '../support/test';
import { closeSheet, openScreen, waitForQueries } from './support/appStates';
import { captureBothEnds, captureState } from './support/capture';

test('AR access', async ({ page }) => {
  await denyLocation(page);
  await page.route('**/*.glb', (route) => route.abort());
  await openModelInAr(page, CASA_LENGA_ID, { cameraPermission: 'undetermined' });
  await expect(page.getByText('See it at full size', { exact: true })).toBeVisible();
  await captureState(page, 'ar-intro');

  for (const [name, device] of [
    ['ar-denied', { cameraPermission: 'denied' }],
    ['ar-unsupported', { isArSupported: false }],
    ['ar-download-error', { isArSupported: true, cameraPermission: 'granted' }],
  ] as const) {
    await openScreen(page, 'Tabs');
    await setDevice(page, device);
    await openScreen(page, 'ArPlacement', { modelId: CASA_LENGA_ID });
    await captureState(page, name);
  }

  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await placeHouse(page);
  await getButton(page, 'Sun').click();
  await captureState(page, 'ar-location-denied');
  await getButton(page, 'Choose on the map').click();
  await waitForQueries(page);
  await captureState(page, 'ar-plot-picker');
});

test('AR placement', async ({ page }) => {
  await page.clock.setFixedTime('2027-01-15T17:00:00-03:00');
  await openModelInAr(page, CASA_LENGA_ID, { isGroundDetectable: false });
  await expect(page.getByText('Aim at the ground and move your phone')).toBeVisible();
  await captureState(page, 'ar-scan');
  await setDevice(page, { isGroundDetectable: true });
  await expect(getButton(page, 'Place here')).toBeEnabled();
  await captureState(page, 'ar-place');
  await placeHouse(page);
  await captureState(page, 'ar');

  await getButton(page, 'Adjust').click();
  await captureState(page, 'ar-adjust');
  await getButton(page, 'Close').click();
  await page.getByRole('button', { name: 'Try another house' }).click();
  await waitForQueries(page);
  await captureState(page, 'ar-swap');
  await closeSheet(page);

  await getButton(page, 'Sun').click();
  await captureState(page, 'ar-sun');
  await getButton(page, 'Correct north').click();
  await captureState(page, 'ar-north-shadow');
  await page.getByRole('radio', { name: 'Dial' }).click();
  await captureState(page, 'ar-north-dial');
});

test('AR pool, capture and projects', async ({ page }) => {
  await openModelInAr(page);
  await placeHouse(page);
  await getButton(page, 'Pool').click();
  await captureState(page, 'ar-pool-empty');
  await page.getByRole('radio', { name: /4\s×\s8/ }).click();
  await captureState(page, 'ar-pool');
  await aimAt(page, { x: 0, z: 6 });
  await dragOnGround(page, { x: 0, z: 9 }, { x: 0, z: 22 });
  await captureState(page, 'ar-pool-overlap');
  await getButton(page, 'Close').click();
  await getButton(page, 'Undo').click();
  await aimAt(page, { x: 0, z: 16 });

  await getButton(page, 'Photo/Video').click();
  await captureState(page, 'ar-capture');
  await getButton(page, 'Take photo').click();
  await expect(getButton(page, 'Attach to project')).toBeVisible();
  await captureState(page, 'ar-capture-review');
  await getButton(page, 'Attach to project').click();
  await page.getByRole('radio', { name: 'Video' }).click();
  await getButton(page, 'Start recording').click();
  await expect(page.getByText(/^[1-5]\d s left$/)).toBeVisible();
  await getButton(page, 'Stop recording').click();
  await getButton(page, 'Attach to project').click();
  await expect(getButton(page, 'Start recording')).toBeVisible();
  await getButton(page, 'Close').click();

  await getButton(page, 'Save project').click();
  await captureState(page, 'ar-save-photo');
  await getButton(page, 'Take reference photo').click();
  await expect(getButton(page, 'Mark this point')).toBeVisible();
  await captureState(page, 'ar-save-points');
  await getButton(page, 'Skip').click();
  await page.getByLabel('Project name').fill('Lake house');
  await captureState(page, 'ar-save-form');
  await getButton(page, 'Save project').click();
  await getButton(page, 'Realign').click();
  await captureState(page, 'ar-relocalize');

  await openScreen(page, 'Tabs', { screen: 'Projects' });
  await captureState(page, 'projects');
  await page.getByRole('button', { name: /^Lake house, / }).click();
  await captureBothEnds(page, 'project');
  await getButton(page, 'Options for Lake house').click();
  await captureState(page, 'project-options');
  await closeSheet(page);
  await getButton(page, 'Photo 1').click();
  await captureState(page, 'project-photo');
});
