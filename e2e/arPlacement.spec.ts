import type { Page } from '@playwright/test';
import { getAngleDifference, toRadians } from '../frontend/geometry/angles';
import type { GroundPoint } from '../frontend/geometry/types';
import {
  aimAt,
  denyLocation,
  dragOnGround,
  getHousePose,
  openModelInAr,
  placeHouse,
  saveProject,
  setDevice,
} from './support/ar';
import { CASA_LENGA_ID } from './support/catalog';
import { API_ORIGIN } from './support/environment';
import { getButton } from './support/locators';
import { expect, test } from './support/test';

const OVERLAP_RED: [number, number, number] = [239, 45, 45];

async function twistClockwise(page: Page, totalDeg: number) {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (angleDeg: number) =>
    [-1, 1].map((side, id) => ({
      id,
      x: 195 + side * 80 * Math.cos(toRadians(angleDeg)),
      y: 430 + side * 80 * Math.sin(toRadians(angleDeg)),
    }));
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(0) });
  // The recognizer takes its first movement as the starting angle.
  for (const angleDeg of [0.5, 1, totalDeg / 3, (2 * totalDeg) / 3, totalDeg]) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(angleDeg),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** The length of the loaded walls along a world axis, 2 m above the ground. */
async function measureWalls(page: Page, axis: keyof GroundPoint) {
  const coordinates = (await page.evaluate(() => window.sceneProbe!.sliceHouse(2))).map(
    (point) => point[axis],
  );
  return Math.max(...coordinates) - Math.min(...coordinates);
}

async function getGroundBrightness(page: Page, point: GroundPoint, viewpoint: GroundPoint) {
  await aimAt(page, point, viewpoint);
  const [red, green, blue] = (await page.evaluate(
    ({ x, z }) => window.sceneProbe!.getPixelColor({ x, y: 0, z }),
    point,
  ))!;
  return red + green + blue;
}

test('Acceptance check 4: AR placement', async ({ page, request }) => {
  const { footprintWidthM } = await (
    await request.get(`${API_ORIGIN}/api/v1/models/${CASA_LENGA_ID}`)
  ).json();
  await openModelInAr(page, CASA_LENGA_ID, { sessionBearingDeg: 137, isGroundDetectable: false });
  await expect(page.getByText('Aim at the ground and move your phone')).toBeVisible();
  await setDevice(page, { isGroundDetectable: true });

  const placed = await placeHouse(page);

  expect(Math.abs(getAngleDifference(placed.headingDeg, 0))).toBeLessThan(1);
  expect(Math.abs((await measureWalls(page, 'x')) / footprintWidthM - 1)).toBeLessThan(0.05);

  await twistClockwise(page, 91);

  await expect.poll(async () => Math.round((await getHousePose(page)).headingDeg)).toBe(90);
  expect(Math.abs((await measureWalls(page, 'z')) / footprintWidthM - 1)).toBeLessThan(0.05);
});

test('Acceptance check 5: pool overlap', async ({ page }) => {
  const countRedPixels = () => page.evaluate((red) => window.sceneProbe!.countPixels(red, 12), OVERLAP_RED);
  await openModelInAr(page);
  await placeHouse(page);
  await getButton(page, 'Pool').click();
  await page.getByRole('radio', { name: /4\s×\s8/ }).click();
  await expect(getButton(page, 'Save project')).toBeEnabled();
  await aimAt(page, { x: 0, z: 6 });
  expect(await countRedPixels()).toBe(0);

  await dragOnGround(page, { x: 0, z: 9 }, { x: 0, z: 22 });

  await expect(page.getByText('The pool overlaps the house')).toBeVisible();
  expect(await countRedPixels()).toBeGreaterThan(100);
  await expect(getButton(page, 'Save project')).toBeDisabled();
  await getButton(page, 'Close').click();
  await expect(page.getByRole('toolbar').getByRole('button', { name: 'Save project' })).toBeDisabled();
});

test('Acceptance check 6: sun', async ({ page }) => {
  await page.clock.setFixedTime('2026-03-10T12:00:00-03:00');
  await openModelInAr(page);
  await placeHouse(page);

  await getButton(page, 'Sun').click();
  await page.getByRole('radio', { name: 'Winter solstice' }).click();

  await expect(getButton(page, 'Jun 21')).toBeVisible();
  await expect(page.getByText('12:00', { exact: true })).toBeVisible();
  await expect(page.getByText('Sun in the north, 27° high')).toBeVisible();
  // The walls span x from -6.5 to 6.5 and z from 16 to 24; +Z is south.
  const south = await getGroundBrightness(page, { x: -2, z: 27 }, { x: -2, z: 32 });
  const north = await getGroundBrightness(page, { x: 4, z: 11 }, { x: 4, z: 6 });
  const east = await getGroundBrightness(page, { x: 10, z: 20 }, { x: 15, z: 20 });
  const west = await getGroundBrightness(page, { x: -10, z: 18 }, { x: -15, z: 18 });
  expect(south).toBeLessThan(0.9 * Math.min(north, east, west));
});

test('a drag that starts on the roof moves the house, and undo returns it', async ({ page }) => {
  await openModelInAr(page);
  const placed = await placeHouse(page);

  await page.mouse.move(195, 300);
  await page.mouse.down();
  await page.mouse.move(330, 300, { steps: 4 });
  await page.mouse.up();

  await expect.poll(async () => (await getHousePose(page)).x).toBeLessThan(placed.x - 2);
  await getButton(page, 'Undo').click();
  expect((await getHousePose(page)).x).toBeCloseTo(placed.x);
});

test('a tap 2 m away leaves the user outside, and walking forward enters the house', async ({ page }) => {
  await openModelInAr(page, CASA_LENGA_ID, { pitchDeg: -25 });
  await placeHouse(page, { x: 0, z: 2 });
  await expect(page.getByText('Drag to move')).toBeVisible();

  await page.keyboard.press('Shift+KeyW');
  await page.keyboard.press('Shift+KeyW');

  await expect(page.getByText('You’re inside the house')).toBeVisible();
});

test('lost tracking is explained, and the house is in the same place afterwards', async ({ page }) => {
  await openModelInAr(page);
  const placed = await placeHouse(page);

  await setDevice(page, { tracking: 'insufficientFeatures' });
  await expect(page.getByText('Too dark or too plain')).toBeVisible();
  await setDevice(page, { tracking: 'normal' });

  await expect(page.getByText('Too dark or too plain')).toBeHidden();
  expect((await getHousePose(page)).z).toBeCloseTo(placed.z);
});

test('a failed download offers the floor plan, and Retry loads the house', async ({ page }) => {
  await page.route('**/*.glb', (route) => route.abort());
  await openModelInAr(page);

  await getButton(page, 'Floor plan').click();
  await expect(
    page
      .getByRole('dialog')
      .getByRole('img', { name: /Casa Lenga/ })
      .first(),
  ).toBeVisible();
  await getButton(page, 'Close').click();
  await page.unroute('**/*.glb');
  await getButton(page, 'Retry').click();

  expect((await placeHouse(page)).z).toBeGreaterThan(16);
});

test('another model takes the same spot', async ({ page }) => {
  await openModelInAr(page);
  await placeHouse(page);
  const widthM = await measureWalls(page, 'x');

  await page.getByRole('button', { name: 'Try another house' }).click();
  await page.getByRole('radio', { name: 'Refugio Coigüe' }).click();

  await expect(getButton(page, 'Refugio Coigüe. Try another house')).toBeVisible();
  expect(Math.abs((await getHousePose(page)).x)).toBeLessThan(0.1);
  expect(await measureWalls(page, 'x')).toBeLessThan(widthM - 1);
});

test('a project named after its model takes the name of a swapped model', async ({ page }) => {
  await openModelInAr(page);
  await placeHouse(page);
  await saveProject(page, 'Casa Lenga');

  await page.getByRole('button', { name: 'Try another house' }).click();
  await page.getByRole('radio', { name: 'Refugio Coigüe' }).click();
  await expect(getButton(page, 'Refugio Coigüe. Try another house')).toBeVisible();
  await getButton(page, 'Save project').click();

  await expect(page.getByLabel('Project name')).toHaveValue('Refugio Coigüe');
});

test('with location denied, picking the plot opens the sun panel and leaves the house in the same spot', async ({
  page,
}) => {
  await denyLocation(page);
  await openModelInAr(page);
  const placed = await placeHouse(page);

  await getButton(page, 'Sun').click();
  await getButton(page, 'Choose on the map').click();
  await page.getByLabel('Town, coordinates or map link').fill('40.4, -3.7');
  await page.getByText('Use these coordinates').click();
  await getButton(page, 'Use this location').click();

  await expect(page.getByRole('radio', { name: 'Winter solstice' })).toBeVisible();
  expect((await getHousePose(page)).z).toBeCloseTo(placed.z);
});
