import { statSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { configureDevice, placeHouse, setDevice } from '../support/ar';
import { CASA_LENGA_ID, getModelCard } from '../support/catalog';
import { getButton } from '../support/locators';
import { expect, test } from '../support/test';
import { openTour } from '../support/tour';
import { openApp, openScreen } from './support/appStates';
import { waitUntilSettled } from './support/capture';

const OUTPUT_PATH = 'docs/images/screens.jpg';
const MAX_SIZE_BYTES = 400_000;
const MIRADOR_PEUMO_ID = 'd0000000-0000-4000-8000-000000000006';
const ROW_STYLE = `
  body { margin: 0 }
  main { display: flex; gap: 28px; width: max-content; padding: 36px; background: #dbeafe }
  img { width: 390px; border: 6px solid #0f172a; border-radius: 32px }`;

async function captureImageTag(page: Page) {
  await waitUntilSettled(page);
  const screenshot = await page.screenshot({ style: '[data-testid=simulator-help] { display: none }' });
  return `<img src="data:image/png;base64,${screenshot.toString('base64')}">`;
}

test('the row of screens in the README', async ({ page, browser }) => {
  await page.clock.setFixedTime('2027-01-15T12:30:00-03:00');
  await configureDevice(page);
  await openApp(page);
  await expect(getModelCard(page, 'Casa Lenga')).toBeVisible();
  const catalog = await captureImageTag(page);

  await openScreen(page, 'ModelDetail', { modelId: MIRADOR_PEUMO_ID });
  const model = await captureImageTag(page);

  await openScreen(page, 'ArPlacement', { modelId: CASA_LENGA_ID });
  await placeHouse(page);
  await getButton(page, 'Pool').click();
  await page.getByRole('radio', { name: /4\s×\s8/ }).click();
  await getButton(page, 'Close').click();
  await getButton(page, 'Sun').click();
  await setDevice(page, { position: { x: 10, z: -7 }, bearingDeg: 202, pitchDeg: -14 });
  const ar = await captureImageTag(page);

  await openTour(page);
  await getButton(page, 'Sun').click();
  await page.getByRole('radio', { name: 'Best orientation' }).click();
  await expect(page.getByRole('img', { name: /^Terrace sun for 24 orientations/ })).toBeVisible();
  const sunHours = await captureImageTag(page);

  await getButton(page, 'Close Sun').click();
  await page.getByRole('radio', { name: 'Roof off' }).click();
  const tour = await captureImageTag(page);

  const rowPage = await browser.newPage({ deviceScaleFactor: 1, isMobile: false });
  await rowPage.setContent(
    `<style>${ROW_STYLE}</style><main>${catalog}${model}${ar}${tour}${sunHours}</main>`,
  );
  await rowPage.getByRole('main').screenshot({ path: OUTPUT_PATH, quality: 86 });
  await rowPage.close();
  expect(statSync(OUTPUT_PATH).size).toBeLessThan(MAX_SIZE_BYTES);
});
