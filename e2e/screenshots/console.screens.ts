import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { CASA_LENGA_ID } from '../support/catalog';
import { chooseFile, openComputer, signInToBackOffice } from '../support/console';
import { API_ORIGIN } from '../support/environment';
import { getButton, getField, getText } from '../support/locators';
import { sendQuote } from '../support/quotes';
import { completeSignIn, createUniqueEmail } from '../support/signIn';
import { expect, test } from '../support/test';
import { captureNetworkStates, openApp, openScreen, waitForQueries } from './support/appStates';
import { captureBothEnds, captureState, captureWebPage } from './support/capture';

async function signInToConsole(page: Page, email: string) {
  await getButton(page, 'Sign in to continue').click();
  await completeSignIn(page, email);
  await waitForQueries(page);
}

async function openEditorStep(page: Page, name: string) {
  await page.getByRole('tab', { name: new RegExp(`^${name}`) }).click();
}

test('console of a new company, and the upload page', async ({ page, browser }) => {
  await openApp(page, '/console');
  await captureState(page, 'console-intro');
  await signInToConsole(page, createUniqueEmail());
  await getButton(page, 'Apply to publish').click();
  await captureState(page, 'console-application');
  await getField(page, 'Company name').fill(`Casas del Este ${randomUUID().slice(0, 4)}`);
  await getButton(page, 'Send application').click();
  await expect(getText(page, 'Waiting for approval')).toBeVisible();
  await captureState(page, 'console-pending');
  await openScreen(page, 'ConsoleInbox');
  await captureState(page, 'inbox-empty');
  await openScreen(page, 'ConsoleRegions');
  await captureState(page, 'regions-empty');
  await openScreen(page, 'RegionDrawing');
  await captureState(page, 'region-drawing');
  await openScreen(page, 'ConsoleModels');
  await captureState(page, 'models-empty');

  await getButton(page, 'Add a model').click();
  await getField(page, 'Model name').fill('Casa Ceibo');
  await captureState(page, 'editor-new');
  await getButton(page, /^Upload from a computer/).click();
  const uploadCode = await getText(page, /^\w{4}-\w{4}-\w{4}$/).innerText();
  await captureState(page, 'editor-upload-link');

  const computer = await openComputer(browser);
  await computer.goto(`${API_ORIGIN}/upload`);
  await captureWebPage(computer, 'upload-code');
  await computer.getByLabel('Upload code').fill(uploadCode);
  await computer.getByRole('button', { name: 'Continue' }).click();
  await captureWebPage(computer, 'upload-file');
  await computer.getByLabel('Drop the file here').setInputFiles({
    name: 'ceibo.glb',
    mimeType: 'model/gltf-binary',
    buffer: Buffer.from('glTF, cut short'),
  });
  await captureWebPage(computer, 'upload-result');
  await computer.context().close();

  await expect(getText(page, 'We couldn’t use ceibo.glb')).toBeVisible({ timeout: 120_000 });
  await captureBothEnds(page, 'editor-import-error');
  await openEditorStep(page, 'Publish');
  await captureState(page, 'editor-incomplete');

  const { createHouseFile } = await import('../../backend/tests/support/createHouseFile');
  await openEditorStep(page, '3D file');
  await chooseFile(
    page,
    'Choose a file on this phone',
    'ceibo.glb',
    await createHouseFile({ unitsPerMetre: 1 }),
  );
  await getButton(page, /^Adjust unit/).click({ timeout: 180_000 });
  await captureState(page, 'editor-adjust');
});

test('console of a listed company', async ({ page, request }) => {
  await sendQuote(request, { name: 'Ana Rojas', message: 'The plot slopes gently towards the lake.' });
  await openApp(page, '/console');
  await signInToConsole(page, 'member@bosque-lento.example');
  await captureState(page, 'console');
  await captureNetworkStates(page, 'console');
  for (const [screen, name] of [
    ['ConsoleProfile', 'console-profile'],
    ['ConsoleTeam', 'console-team'],
    ['ConsoleRegions', 'regions'],
    ['ConsoleModels', 'models'],
    ['ConsoleInbox', 'inbox'],
  ] as const) {
    await openScreen(page, screen);
    await captureState(page, name);
  }
  await captureNetworkStates(page, 'inbox');
  await page
    .getByRole('button', { name: /^Unread request from Ana Rojas/ })
    .first()
    .click();
  await waitForQueries(page);
  await captureBothEnds(page, 'inbox-request');
});

test('model editor', async ({ page }) => {
  await openApp(page, '/console');
  await signInToConsole(page, 'member@bosque-lento.example');
  await openScreen(page, 'ModelEditor', { modelId: CASA_LENGA_ID });
  await openEditorStep(page, '3D file');
  await expect(getButton(page, 'Turn the house')).toBeAttached();
  await captureBothEnds(page, 'editor-file');
  for (const step of ['Specs', 'Images', 'Plan', 'Price', 'Stages', 'Publish']) {
    await openEditorStep(page, step);
    await captureState(page, `editor-${step.toLowerCase()}`);
  }
  await openScreen(page, 'TerraceEditor', { modelId: CASA_LENGA_ID });
  await captureState(page, 'editor-terrace');
});

test('back office', async ({ browser }) => {
  const page = await openComputer(browser);
  await page.goto(`${API_ORIGIN}/admin`);
  await captureWebPage(page, 'admin-sign-in');
  await signInToBackOffice(page);
  await captureWebPage(page, 'admin-pending');
  await page.goto(`${API_ORIGIN}/admin/companies?filter=all`);
  await captureWebPage(page, 'admin-companies');
  await page.getByRole('link', { name: 'Bosque Lento' }).click();
  await captureWebPage(page, 'admin-company');
  await page.getByRole('link', { name: 'Searches' }).click();
  await captureWebPage(page, 'admin-searches');
  await page.goto(`${API_ORIGIN}/admin/missing`);
  await captureWebPage(page, 'admin-error');
  await page.context().close();
});
