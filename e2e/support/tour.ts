import { expect, type Page } from '@playwright/test';
import { API_ORIGIN } from './environment';
import { getButton } from './locators';
import { seedProject } from './seedProject';

const THUMBNAIL_WIDTH_PX = 32;
const THUMBNAIL_HEIGHT_PX = 64;

export async function openTour(page: Page) {
  const pool = { lengthM: 8, widthM: 4, depthM: 1.5, offsetX: 11, offsetZ: -6, rotationDeg: 0 };
  const project = await seedProject(page, { pool });
  await page.goto(`/projects/${project.id}/tour`);
  await expect(page.getByRole('img', { name: '3D view of the house' })).toBeVisible();
  return project;
}

export async function pressRepeatedly(page: Page, buttonName: string, pressCount: number) {
  for (let index = 0; index < pressCount; index += 1) await getButton(page, buttonName).click();
}

/** Pushes the joystick fully forward until `page.mouse.up()`. */
export async function pushJoystick(page: Page) {
  const box = (await page.getByRole('img', { name: 'Joystick for walking' }).boundingBox())!;
  await page.mouse.move(box.x + box.width / 2, box.y + 10);
  await page.mouse.down();
}

/** Waits until the marker on the mini plan has not moved for ten frames. */
export async function waitUntilWalkerStops(page: Page) {
  await page.getByTestId('walker-marker').evaluate(async (marker) => {
    for (let stillFrameCount = 0; stillFrameCount < 10;) {
      const { x, y } = marker.getBoundingClientRect();
      await new Promise(requestAnimationFrame);
      const next = marker.getBoundingClientRect();
      stillFrameCount = Math.hypot(next.x - x, next.y - y) < 0.01 ? stillFrameCount + 1 : 0;
    }
  });
}

/** The colour values of a small copy of the 3D picture, without the controls over it. */
export async function capturePicture(page: Page) {
  const style = '* { visibility: hidden !important } canvas { visibility: visible !important }';
  const screenshot = await page.screenshot({ style });
  return page.evaluate(
    async ([base64, width, height]) => {
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      const size = { resizeWidth: width, resizeHeight: height, resizeQuality: 'high' } as const;
      const context = new OffscreenCanvas(width, height).getContext('2d')!;
      context.drawImage(await createImageBitmap(new Blob([bytes]), size), 0, 0);
      return [...context.getImageData(0, 0, width, height).data];
    },
    [screenshot.toString('base64'), THUMBNAIL_WIDTH_PX, THUMBNAIL_HEIGHT_PX] as const,
  );
}

/** The share of colour values that differ visibly, from 0 to 1. */
export function getPictureDifference(first: number[], second: number[]) {
  return first.filter((value, index) => Math.abs(value - second[index]) > 6).length / first.length;
}

/** Opens the TV page in `tv` and enters its code on `phone`. Returns the code. */
export async function pairTv(phone: Page, tv: Page) {
  await tv.goto(`${API_ORIGIN}/tv`);
  const code = await tv.getByText(/^\d{4} \d{4}$/).innerText();
  await getButton(phone, 'Cast').click();
  await phone.getByRole('button', { name: /Use the TV’s browser/ }).click();
  await phone.getByLabel('TV code').fill(code);
  await getButton(phone, 'Connect').click();
  await expect(getButton(phone, 'Casting')).toBeVisible();
  return code;
}
