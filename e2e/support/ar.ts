import { expect, type Page } from '@playwright/test';
import type {} from '../../frontend/dev/standIns/ar/SimulatedSession';
import type { SimulatedDevice } from '../../frontend/dev/standIns/ar/simulatedDevice';
import type {} from '../../frontend/dev/standIns/location';
import { getBearing, toDegrees } from '../../frontend/geometry/angles';
import type { GroundPoint } from '../../frontend/geometry/types';
import { getDistance, subtractPoints } from '../../frontend/geometry/vectors';
import { CASA_LENGA_ID } from './catalog';
import { getButton } from './locators';

// Positions are in the simulator's world: the phone starts at the origin, facing south (+Z), at latitude -38.7.

const EYE_HEIGHT_M = 1.6;

/** Applies from the next page load. Camera and location are allowed unless overridden. */
export async function configureDevice(page: Page, overrides: Partial<SimulatedDevice> = {}) {
  await page.addInitScript((device) => {
    window.simulatedDeviceOverrides = { sessionBearingDeg: 137, cameraPermission: 'granted', ...device };
    window.simulatedLocationOverrides ??= { permission: 'granted' };
  }, overrides);
}

/** Applies from the next page load. Call it before `configureDevice`. */
export async function denyLocation(page: Page) {
  await page.addInitScript(() => (window.simulatedLocationOverrides = { permission: 'denied' }));
}

/** Moves the phone, or injects a fault, in the running app. */
export async function setDevice(page: Page, change: Partial<SimulatedDevice>) {
  await page.evaluate((device) => window.simulatedDevice.setState(device), change);
}

/** Stands at `position` with the centre of the screen on the ground point `target`. */
export async function aimAt(page: Page, target: GroundPoint, position: GroundPoint = { x: 0, z: 0 }) {
  const pitchDeg = -toDegrees(Math.atan2(EYE_HEIGHT_M, getDistance(position, target)));
  await setDevice(page, { position, pitchDeg, bearingDeg: getBearing(subtractPoints(target, position)) });
}

export async function openModelInAr(
  page: Page,
  modelId = CASA_LENGA_ID,
  overrides?: Partial<SimulatedDevice>,
) {
  await configureDevice(page, overrides);
  await page.goto(`/place?modelId=${modelId}`);
}

async function projectGroundPoint(page: Page, point: GroundPoint) {
  const screenPoint = await page.evaluate(
    ({ x, z }) => window.sceneProbe!.projectPoint({ x, y: 0, z }),
    point,
  );
  expect(screenPoint, `ground point ${point.x}, ${point.z} must be in view`).not.toBeNull();
  return screenPoint!;
}

export async function tapGround(page: Page, point: GroundPoint) {
  const { x, y } = await projectGroundPoint(page, point);
  await page.mouse.click(x, y);
}

export async function dragOnGround(page: Page, from: GroundPoint, to: GroundPoint) {
  const start = await projectGroundPoint(page, from);
  const end = await projectGroundPoint(page, to);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(end.x, end.y, { steps: 4 });
  await page.mouse.up();
}

/** Waits until the house is drawn. */
export async function getHousePose(page: Page) {
  return (await (await page.waitForFunction(() => window.sceneProbe?.getHousePose())).jsonValue())!;
}

/** Waits for the ground, then taps where the middle of the front façade goes. */
export async function placeHouse(page: Page, facadePoint: GroundPoint = { x: 0, z: 16 }) {
  await expect(getButton(page, 'Place here')).toBeEnabled();
  await tapGround(page, facadePoint);
  return getHousePose(page);
}

/** Saves with a reference photo of the current view, and returns to the toolbar. */
export async function saveProject(page: Page, name: string, referencePoints: GroundPoint[] = []) {
  await getButton(page, 'Save project').click();
  await getButton(page, 'Take reference photo').click();
  await expect(getButton(page, 'Mark this point')).toBeVisible();
  for (const point of referencePoints) {
    await aimAt(page, point);
    await getButton(page, 'Mark this point').click();
  }
  await getButton(page, referencePoints.length > 0 ? 'Continue' : 'Skip').click();
  await page.getByLabel('Project name').fill(name);
  await getButton(page, 'Save project').click();
  await expect(page.getByRole('toolbar')).toBeVisible();
}

/** Takes a photo from the toolbar, attaches it to the project and returns to the toolbar. */
export async function attachPhoto(page: Page) {
  await getButton(page, 'Photo/Video').click();
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Attach to project').click();
  await expect(getButton(page, 'Take photo')).toBeVisible();
  await getButton(page, 'Close').click();
}
