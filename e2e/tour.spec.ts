import { CASA_LENGA_ID } from './support/catalog';
import { API_ORIGIN } from './support/environment';
import { getButton } from './support/locators';
import { expect, test } from './support/test';
import {
  capturePicture,
  getPictureDifference,
  openTour,
  pressRepeatedly,
  pushJoystick,
  waitUntilWalkerStops,
} from './support/tour';

test('walks from outside through the front door into a bedroom, and is stopped by walls', async ({
  page,
}) => {
  await openTour(page);
  const roomName = page.getByRole('status').filter({ visible: true });
  await page.getByRole('radio', { name: 'Walk' }).click();
  await expect(roomName).toHaveText('Outside');

  // The front door of Casa Lenga is in line with the kitchen's back wall.
  await pushJoystick(page);
  await expect(roomName).toHaveText('Cocina', { timeout: 120_000 });
  await waitUntilWalkerStops(page);
  await expect(roomName).toHaveText('Cocina');
  await page.mouse.up();

  await getButton(page, 'Movement buttons').click();
  await pressRepeatedly(page, 'Step back', 7);
  await pressRepeatedly(page, 'Turn left', 3);
  await pressRepeatedly(page, 'Step forward', 15);
  // Halls have no room name.
  await expect(roomName).toHaveText('Indoors');
  await pressRepeatedly(page, 'Turn right', 3);
  await getButton(page, 'Close Movement buttons').click();

  await pushJoystick(page);
  await expect(roomName).toHaveText('Dormitorio 2');
  await waitUntilWalkerStops(page);
  await expect(roomName).toHaveText('Dormitorio 2');
});

test("steps through the four stages under the company's names", async ({ page }) => {
  await page.goto(`/models/${CASA_LENGA_ID}/preview`);
  await getButton(page, 'Construction').click();
  await expect(page.getByRole('heading', { name: 'Acabados' })).toBeVisible();

  for (const stageName of ['Cubierta', 'Estructura', 'Cimientos']) {
    const laterStage = await capturePicture(page);
    await getButton(page, 'Previous stage').click();
    await expect(page.getByRole('heading', { name: stageName })).toBeVisible();
    await expect
      .poll(async () => getPictureDifference(laterStage, await capturePicture(page)))
      .toBeGreaterThan(0.005);
  }
});

test('redraws the preview on Model detail after the full-screen preview closes', async ({ page }) => {
  await page.goto(`/models/${CASA_LENGA_ID}`);
  await page.getByRole('radio', { name: '3D' }).click();
  await expect(getButton(page, 'Open full screen')).toBeVisible();
  await expect.poll(async () => new Set(await capturePicture(page)).size).toBeGreaterThan(100);

  await getButton(page, 'Open full screen').click();
  await expect(getButton(page, 'Construction')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Open full screen')).toBeVisible();
  await expect.poll(async () => new Set(await capturePicture(page)).size).toBeGreaterThan(100);
});

test('stands in a room that is tapped with the roof off', async ({ page }) => {
  await openTour(page);
  await page.getByRole('radio', { name: 'Roof off' }).click();
  await capturePicture(page);
  await page.mouse.click(215, 430);
  await expect(page.getByRole('status').filter({ visible: true })).toHaveText('Estar');
});

test('opens a viewed project again without the server', async ({ page }) => {
  await openTour(page);
  await page.route(`${API_ORIGIN}/**`, (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('img', { name: '3D view of the house' })).toBeVisible();
});

test('offers the floor plan when the 3D file does not download', async ({ page }) => {
  await page.route('**/model.glb', (route) => route.abort());
  await page.goto(`/models/${CASA_LENGA_ID}/preview`);
  await getButton(page, 'Floor plan').click();
  await expect(page.getByRole('img', { name: 'Floor plan of Casa Lenga' }).first()).toBeVisible();
});

test('offers Retry when the 3D file does not download', async ({ page }) => {
  await page.route('**/model.glb', (route) => route.abort());
  await page.goto(`/models/${CASA_LENGA_ID}/preview`);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await page.unroute('**/model.glb');
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('img', { name: '3D view of the house' })).toBeVisible();
});
