import { denyLocation } from '../support/ar';
import { CASA_LENGA_ID, getModelCard, searchCatalog } from '../support/catalog';
import { API_ORIGIN } from '../support/environment';
import { getButton } from '../support/locators';
import { seedProject } from '../support/seedProject';
import { expect, test } from '../support/test';
import { captureNetworkStates, closeSheet, openApp, openScreen, waitForQueries } from './support/appStates';
import { captureBothEnds, captureState } from './support/capture';

const BOSQUE_LENTO_ID = 'c0000000-0000-4000-8000-000000000001';
const TWO_FLOOR_MODEL_ID = 'd0000000-0000-4000-8000-000000000006';
const DRAFT_MODEL_ID = 'd0000000-0000-4000-8000-000000000013';

test.describe('first launch', () => {
  test.use({ hasSeenOnboarding: false });

  test('onboarding', async ({ page }) => {
    await page.goto('/');
    await expect(getButton(page, 'Continue')).toBeVisible();
    await captureState(page, 'onboarding-1');
    for (const pageNumber of [2, 3]) {
      await getButton(page, 'Continue').click();
      await captureState(page, `onboarding-${pageNumber}`);
    }
  });
});

test('catalog', async ({ page }) => {
  await openApp(page);
  await expect(getModelCard(page, 'Casa Lenga')).toBeVisible();
  await captureState(page, 'catalog');
  await captureNetworkStates(page, 'catalog');
  for (const [buttonName, name] of [
    ['Filters', 'catalog-filters'],
    ['Newest', 'catalog-sort'],
    ['Near me', 'catalog-near'],
  ]) {
    await getButton(page, buttonName).click();
    await captureState(page, name);
    await closeSheet(page);
  }
  await page.route(`${API_ORIGIN}/{health,api/**}`, (route) => route.abort());
  await page.evaluate(() => window.previewControls.queryClient.resetQueries());
  await captureState(page, 'catalog-no-connection');
  await page.unrouteAll();
  await searchCatalog(page, 'castle');
  await expect(getButton(page, 'Reset filters')).toBeVisible();
  await captureState(page, 'catalog-empty');
});

test('saved homes and compare', async ({ page }) => {
  await seedProject(page);
  await openApp(page, '/saved');
  await captureState(page, 'saved-empty');
  await openScreen(page, 'Compare');
  await captureState(page, 'compare-empty');

  await openScreen(page, 'Tabs', { screen: 'Catalog' });
  for (const name of ['Casa Lenga', 'Refugio Coigüe', 'Casa Araucaria']) {
    await searchCatalog(page, name);
    await page.getByRole('checkbox', { name: `Compare ${name}` }).click();
    await getButton(page, `Save ${name}`).click();
  }
  await captureState(page, 'catalog-compare-bar');
  await openScreen(page, 'Compare');
  await captureBothEnds(page, 'compare');
  await openScreen(page, 'SavedHomes');
  await captureState(page, 'saved');
});

test('model detail and company profile', async ({ page }) => {
  await openApp(page, `/models/${CASA_LENGA_ID}`);
  await expect(getButton(page, 'Place on my plot')).toBeVisible();
  await captureBothEnds(page, 'model');
  await captureNetworkStates(page, 'model');
  await page.getByRole('radio', { name: '3D' }).click();
  await expect(getButton(page, 'Turn the house')).toBeVisible();
  await captureState(page, 'model-3d');

  await openScreen(page, 'ModelDetail', { modelId: TWO_FLOOR_MODEL_ID });
  await page.getByRole('radio', { name: 'Plan' }).click();
  await captureState(page, 'model-plan');
  await openScreen(page, 'FloorPlan', { modelId: TWO_FLOOR_MODEL_ID });
  await captureState(page, 'floor-plan');
  await openScreen(page, 'ModelDetail', { modelId: DRAFT_MODEL_ID });
  await captureState(page, 'model-withdrawn');

  await openScreen(page, 'CompanyProfile', { companyId: BOSQUE_LENTO_ID });
  await captureState(page, 'company');
  await captureNetworkStates(page, 'company');
});

test('companies near me', async ({ page }) => {
  await openApp(page, '/companies');
  await captureState(page, 'companies-intro');
  await getButton(page, 'Use my location').click();
  await getButton(page, /^Show the service area of Bosque Lento/).click();
  await waitForQueries(page);
  await captureState(page, 'companies');
  await captureNetworkStates(page, 'companies');
  await page.getByRole('searchbox').fill('nairobi');
  await expect(getButton(page, /^Nairobi/)).toBeVisible();
  await captureState(page, 'companies-search');
  await getButton(page, /^Nairobi/).click();
  await waitForQueries(page);
  await captureState(page, 'companies-empty');

  await denyLocation(page);
  await openApp(page, '/companies');
  await captureState(page, 'companies-denied');
});
