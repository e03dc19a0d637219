import type { Page } from '@playwright/test';
import { getSunPositionAtInstant } from '../frontend/geometry/sunPosition';
import { denyLocation, getHousePose, openModelInAr, placeHouse, setDevice } from './support/ar';
import { CASA_LENGA_ID } from './support/catalog';
import { getButton } from './support/locators';
import { expect, test } from './support/test';

const TEMUCO = { lat: -38.7, lng: -72.6 };
const NOW = new Date('2026-06-21T12:00:00-04:00');

async function openSunPanel(page: Page, compassErrorDeg = 0) {
  await page.clock.setFixedTime(NOW);
  await openModelInAr(page, CASA_LENGA_ID, { compassErrorDeg });
  const housePose = await placeHouse(page);
  await getButton(page, 'Sun').click();
  return housePose;
}

test('aiming along a shadow removes 20° of compass error and leaves the house where it stands', async ({
  page,
}) => {
  // The house is placed due south of the user and faces them, so its true heading is 0°.
  const housePose = await openSunPanel(page, 20);
  await getButton(page, 'Correct north').click();
  await page.getByRole('radio', { name: 'Dial' }).click();
  await expect(page.getByText('20°', { exact: true })).toBeVisible();

  await setDevice(page, { bearingDeg: getSunPositionAtInstant(TEMUCO, NOW).azimuthDeg + 180 });
  await page.getByRole('radio', { name: 'Shadow' }).click();
  await getButton(page, 'The line follows the shadow').click();
  await page.getByRole('radio', { name: 'Dial' }).click();

  await expect(page.getByText('0°', { exact: true })).toBeVisible();
  expect(await getHousePose(page)).toMatchObject({
    x: expect.closeTo(housePose.x),
    z: expect.closeTo(housePose.z),
  });
});

test.describe('with the phone set to Madrid and location denied', () => {
  test.use({ timezoneId: 'Europe/Madrid' });

  test("pasted coordinates give the sun of the plot's local time", async ({ page }) => {
    await denyLocation(page);
    await openSunPanel(page);
    await getButton(page, 'Choose on the map').click();
    await page.getByRole('searchbox').fill(`38°42'S 72°36'W`);
    await page.getByRole('button', { name: 'Use these coordinates' }).click();
    await getButton(page, 'Use this location').click();

    await expect(page.getByText('12:00', { exact: true })).toBeVisible();
    await expect(page.getByText('Sun in the north, 27° high')).toBeVisible();
  });
});
