import type { Page } from '@playwright/test';
import type { SimulatedDevice } from '../frontend/dev/standIns/ar/simulatedDevice';
import { getAngleDifference } from '../frontend/geometry/angles';
import { getDistance } from '../frontend/geometry/vectors';
import {
  aimAt,
  configureDevice,
  getHousePose,
  openModelInAr,
  placeHouse,
  saveProject,
  setDevice,
  tapGround,
} from './support/ar';
import { getButton } from './support/locators';
import { expect, test } from './support/test';

type HousePose = Awaited<ReturnType<typeof getHousePose>>;

const STAKES = [
  { x: -5, z: 12 },
  { x: 5, z: 12 },
];

/** Restarts the app, and opens the only project in a session with another yaw. */
async function reopenProject(page: Page, device: Partial<SimulatedDevice>) {
  await configureDevice(page, { sessionBearingDeg: 290, ...device });
  await page.goto('/projects');
  await page.getByRole('button', { name: 'Open in AR' }).click();
  await expect(page.getByText('Find the same spot')).toBeVisible();
}

async function expectSameSpot(page: Page, expected: HousePose) {
  const actual = await getHousePose(page);
  expect(getDistance(actual, expected)).toBeLessThan(0.4);
  expect(Math.abs(getAngleDifference(actual.headingDeg, expected.headingDeg))).toBeLessThan(2);
}

test('Acceptance check 7: save and reopen', async ({ page }) => {
  await openModelInAr(page);
  const saved = await placeHouse(page, { x: 2, z: 16 });
  await setDevice(page, { pitchDeg: -90 });
  await saveProject(page, 'Lake house');

  await test.step('with a match, the house relocalizes to the same spot', async () => {
    await reopenProject(page, { position: { x: 6, z: -4 }, compassErrorDeg: 20 });
    await aimAt(page, { x: 0, z: 0 }, { x: 1, z: -1 });

    await expectSameSpot(page, saved);
  });

  await test.step('without a match, manual placement is offered after 30 s', async () => {
    const startMs = Date.now();
    await reopenProject(page, { position: { x: 9, z: 3 } });
    await expect(page.getByRole('img', { name: 'Reference photo' })).toBeVisible();

    await getButton(page, 'Place manually').click();
    expect(Date.now() - startMs).toBeGreaterThanOrEqual(30_000);
    await aimAt(page, { x: 2, z: 16 }, { x: 9, z: 3 });
    await tapGround(page, { x: 2, z: 16 });

    await expectSameSpot(page, saved);
  });
});

test('reference points restore the house despite 20° of compass error', async ({ page }) => {
  await openModelInAr(page);
  const saved = await placeHouse(page);
  await saveProject(page, 'Lake house', STAKES);

  await reopenProject(page, { position: { x: -3, z: 5 }, compassErrorDeg: 20 });
  await getButton(page, 'Tap my reference points').click();
  for (const stake of STAKES.toReversed()) {
    await aimAt(page, stake, { x: -3, z: 5 });
    await getButton(page, 'Mark this point').click();
  }

  await expectSameSpot(page, saved);
});

test('Realign restores the position after 3 m of drift', async ({ page }) => {
  await openModelInAr(page);
  const saved = await placeHouse(page);
  await saveProject(page, 'Lake house');
  await setDevice(page, { drift: { x: 3, z: 0 } });
  expect(getDistance(await getHousePose(page), saved)).toBeCloseTo(3);

  await getButton(page, 'Realign').click();
  await getButton(page, 'The photo lines up').click();

  await expectSameSpot(page, saved);
});
