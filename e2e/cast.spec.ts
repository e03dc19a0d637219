import type { Page, WebSocketRoute } from '@playwright/test';
import { openModelInAr, placeHouse, setDevice } from './support/ar';
import { getButton } from './support/locators';
import { expect, test } from './support/test';
import { capturePicture, getPictureDifference, openTour, pairTv, pressRepeatedly } from './support/tour';

/** Both pages have the same viewport, so an equal camera, stage, pool and sun give an equal picture. */
async function expectSamePicture(phone: Page, tv: Page) {
  await expect
    .poll(async () => getPictureDifference(await capturePicture(phone), await capturePicture(tv)), {
      timeout: 60_000,
    })
    .toBeLessThan(0.002);
}

/** Returns a function that drops the page's cast connection and keeps it down, or lets it reconnect. */
async function interceptConnection(page: Page) {
  let isOnline = true;
  const sockets: WebSocketRoute[] = [];
  await page.routeWebSocket(/\/cast\/socket/, async (socket) => {
    if (isOnline) sockets.push(socket, socket.connectToServer());
    else await socket.close();
  });
  return async (nextIsOnline: boolean) => {
    isOnline = nextIsOnline;
    if (!isOnline) await Promise.all(sockets.splice(0).map((socket) => socket.close()));
  };
}

test('a paired TV shows the same camera and stage, and no personal data reaches it', async ({
  page,
  context,
}) => {
  const tv = await context.newPage();
  const messages: string[] = [];
  tv.on('websocket', (socket) => socket.on('framereceived', ({ payload }) => messages.push(String(payload))));
  const project = await openTour(page);
  await pairTv(page, tv);

  await page.getByRole('radio', { name: 'Walk' }).click();
  await expectSamePicture(page, tv);
  const finishedHouse = await capturePicture(tv);

  await getButton(page, 'Movement buttons').click();
  await getButton(page, 'Turn left').click();
  await getButton(page, 'Construction').click();
  await pressRepeatedly(page, 'Previous stage', 2);
  await expect(tv.getByText('Estructura')).toBeVisible();
  await expectSamePicture(page, tv);
  expect(getPictureDifference(finishedHouse, await capturePicture(tv))).toBeGreaterThan(0.05);

  expect(messages.join()).toContain('Casa Lenga');
  for (const text of [project.name, project.plotLabel, project.id, project.timeZone, '"lat"', '"lng"']) {
    expect(messages.join()).not.toContain(text);
  }
});

for (const side of ['phone', 'TV']) {
  test(`casting resumes after the ${side} loses its connection`, async ({ page, context }) => {
    const tv = await context.newPage();
    const setOnline = await interceptConnection(side === 'phone' ? page : tv);
    await openTour(page);
    await pairTv(page, tv);

    await setOnline(false);
    await getButton(page, 'Construction').click();
    await getButton(page, 'Previous stage').click();
    await expect(getButton(page, 'Reconnecting…')).toBeVisible();
    await expect(tv.getByText('Cubierta')).toBeHidden();

    await setOnline(true);
    await expect(tv.getByText('Cubierta')).toBeVisible();
    await expect(getButton(page, 'Casting')).toBeVisible();
  });
}

test('stopping returns the TV to a new code', async ({ page, context }) => {
  const tv = await context.newPage();
  await openTour(page);
  const usedCode = await pairTv(page, tv);

  await getButton(page, 'Casting').click();
  await getButton(page, 'Stop casting').click();

  await expect(getButton(page, 'Casting')).toBeHidden();
  await expect(tv.getByText(/^\d{4} \d{4}$/).filter({ hasNotText: usedCode })).toBeVisible();
});

test('from AR the TV follows the phone around the house', async ({ page, context }) => {
  const tv = await context.newPage();
  await openModelInAr(page);
  await placeHouse(page);
  await pairTv(page, tv);
  await expect(tv.getByRole('heading', { name: 'Casa Lenga' })).toBeVisible();
  await expect(tv.getByRole('status')).toBeHidden();
  const frontView = await capturePicture(tv);

  await setDevice(page, { position: { x: 12, z: 20 }, bearingDeg: 270, pitchDeg: 0 });

  await expect
    .poll(async () => getPictureDifference(frontView, await capturePicture(tv)))
    .toBeGreaterThan(0.05);
});
