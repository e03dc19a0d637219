import { readdir } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import type { Project } from '../frontend/types/project';
import { openModelInAr, placeHouse, saveProject } from './support/ar';
import { API_ORIGIN } from './support/environment';
import { getButton } from './support/locators';
import { listProjectFiles, seedProject } from './support/seedProject';
import { createUniqueEmail, getSessionHeaders, signIn } from './support/signIn';
import { expect, openAnotherPhone, test as baseTest } from './support/test';

const EMPTY_STATE = 'Place a house to start your first project';
const SYNCED_STATE = 'Saved to your account';

const test = baseTest.extend<{ secondPhone: Page }>({
  secondPhone: async ({ browser }, providePage) => {
    const page = await openAnotherPhone(browser);
    await providePage(page);
    await page.context().close();
  },
});

/** The dev server keeps its files under backend/storage, in a directory for each database. */
async function countServerFiles(projectId: string) {
  const paths = await readdir('backend/storage', { recursive: true });
  return paths.filter((path) => path.includes(projectId) && path.endsWith('/content')).length;
}

/** `toPass` also retries a listing that fails because the worker removes a directory during it. */
function waitUntilServerFilesAreDeleted(projectId: string) {
  return expect(async () => expect(await countServerFiles(projectId)).toBe(0)).toPass({ timeout: 60_000 });
}

function readStoredProject(page: Page, projectId: string): Promise<Project> {
  return page.evaluate(
    (id) => JSON.parse(localStorage.getItem(`sunplot.project:${id}`) ?? '{}').project,
    projectId,
  );
}

async function openSyncedProject(page: Page, email: string, projectId: string) {
  await signIn(page, email);
  await page.goto(`/projects/${projectId}`);
  await expect(page.getByText(SYNCED_STATE)).toBeVisible();
}

/** Takes the API away and leaves the app's own origin reachable, so that the page can still reload. */
function disconnectApi(page: Page) {
  return page.route(`${API_ORIGIN}/**`, (route) => route.abort());
}

async function renameProject(page: Page, name: string) {
  await page.getByRole('button', { name: /^Options for / }).click();
  await page.getByRole('button', { name: 'Rename' }).click();
  await page.getByRole('textbox', { name: 'Project name' }).fill(name);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('Changes saved')).toBeVisible();
}

async function deleteProject(page: Page) {
  await page.getByRole('button', { name: /^Options for / }).click();
  await page.getByRole('button', { name: 'Delete project' }).click();
  await page
    .getByRole('dialog', { name: /^Delete “/ })
    .getByRole('button', { name: 'Delete project' })
    .click();
}

test('Acceptance check 12: delete project', async ({ page }) => {
  const project = await seedProject(page, { photoCount: 2 });
  await openSyncedProject(page, createUniqueEmail(), project.id);
  expect(await listProjectFiles(page, project.id)).toHaveLength(2);
  expect(await countServerFiles(project.id)).toBe(2);
  await page.goto('/projects');

  await deleteProject(page);

  await expect(page.getByText(EMPTY_STATE)).toBeVisible();
  expect(await listProjectFiles(page, project.id)).toEqual([]);
  await waitUntilServerFilesAreDeleted(project.id);
  const response = await page.request.get(`${API_ORIGIN}/api/v1/projects`, {
    headers: await getSessionHeaders(page),
  });
  expect(await response.json()).toMatchObject({ items: [] });
});

test('a video recorded in AR plays on a second phone', async ({ page, secondPhone }) => {
  const email = createUniqueEmail();
  await signIn(page, email);
  await openModelInAr(page);
  await placeHouse(page);
  await saveProject(page, 'Lake house');
  await getButton(page, 'Photo/Video').click();
  await page.getByRole('radio', { name: 'Video' }).click();
  await getButton(page, 'Start recording').click();
  // Under software rendering, the encoder takes several seconds to start.
  await expect(page.getByText(/^[1-4]\d s left$/)).toBeVisible();
  await getButton(page, 'Stop recording').click();
  await getButton(page, 'Attach to project').click();
  await expect(getButton(page, 'Start recording')).toBeVisible();
  await page.goto('/projects');
  await page.getByRole('button', { name: /^Lake house, / }).click();
  await expect(page.getByText(SYNCED_STATE)).toBeVisible();

  await openSyncedProject(secondPhone, email, page.url().split('/').at(-1)!);
  await getButton(secondPhone, 'Video 1').click();

  const video = secondPhone.locator('video');
  await video.evaluate((element: HTMLVideoElement) => element.play());
  await expect
    .poll(() => video.evaluate((element: HTMLVideoElement) => element.currentTime))
    .toBeGreaterThan(1);
});

test('a second phone receives a project with its pool, anchor record and photos', async ({
  page,
  secondPhone,
}) => {
  const email = createUniqueEmail();
  const pool = { lengthM: 8, widthM: 4, depthM: 1.5, offsetX: 16, offsetZ: 0, rotationDeg: 30 };
  const anchor = {
    formatVersion: 1,
    cameraToPlot: { x: 1.25, y: 1.5, z: -14, yawDeg: 171.5 },
    photoLocation: { lat: -38.7001, lng: -72.6002 },
    imageTarget: null,
    referencePoints: null,
  } as const;
  const project = await seedProject(page, { photoCount: 2, pool, anchor, headingDeg: 42 });
  await openSyncedProject(page, email, project.id);

  await openSyncedProject(secondPhone, email, project.id);

  await expect(secondPhone.getByRole('button', { name: /^Photo \d$/ })).toHaveCount(2);
  expect(await readStoredProject(secondPhone, project.id)).toMatchObject({
    pool,
    anchor,
    headingDeg: 42,
    model: project.model,
  });
});

test('edits on two phones both survive, one as a named copy', async ({ page, secondPhone }) => {
  const email = createUniqueEmail();
  const project = await seedProject(page);
  await openSyncedProject(page, email, project.id);
  await openSyncedProject(secondPhone, email, project.id);

  await disconnectApi(secondPhone);
  await renameProject(secondPhone, 'Offline name');
  await expect(secondPhone.getByText('Waiting to sync')).toBeVisible();
  await renameProject(page, 'Online name');
  await expect(page.getByText(SYNCED_STATE)).toBeVisible();
  await secondPhone.unrouteAll();

  for (const phone of [secondPhone, page]) {
    await phone.goto('/projects');
    await expect(phone.getByRole('button', { name: /^Online name, / })).toBeVisible();
    await expect(phone.getByRole('button', { name: /^Offline name \(copy\), / })).toBeVisible();
    await expect(phone.getByText('Syncing…')).toHaveCount(0);
  }
});

test('a project deleted offline stays deleted, also on a phone that edited it', async ({
  page,
  secondPhone,
}) => {
  const email = createUniqueEmail();
  const project = await seedProject(page, { photoCount: 1 });
  await openSyncedProject(page, email, project.id);
  await openSyncedProject(secondPhone, email, project.id);
  await disconnectApi(secondPhone);
  await renameProject(secondPhone, 'Offline name');

  await disconnectApi(page);
  await deleteProject(page);
  await expect(page.getByText('Project deleted')).toBeVisible();
  await page.unrouteAll();
  await page.goto('/projects');
  await waitUntilServerFilesAreDeleted(project.id);
  await secondPhone.unrouteAll();
  await secondPhone.goto('/projects');

  await expect(secondPhone.getByText(EMPTY_STATE)).toBeVisible();
  await expect.poll(() => listProjectFiles(secondPhone, project.id)).toEqual([]);
});

test('signing out warns about an unsent edit, and then removes the project from the phone only', async ({
  page,
}) => {
  const project = await seedProject(page, { photoCount: 1 });
  await openSyncedProject(page, createUniqueEmail(), project.id);
  await disconnectApi(page);
  await renameProject(page, 'Unsent name');
  await page.goto('/profile');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('dialog')).toContainText('Some of your work hasn’t been sent');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out and discard' }).click();

  await expect.poll(() => listProjectFiles(page, project.id)).toEqual([]);
  expect(await countServerFiles(project.id)).toBe(1);
});
