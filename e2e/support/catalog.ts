import type { Page } from '@playwright/test';
import { API_ORIGIN } from './environment';

/** By Bosque Lento, which builds in La Araucanía. */
export const CASA_LENGA_ID = 'd0000000-0000-4000-8000-000000000001';

async function fetchModels(page: Page, query = '') {
  const response = await page.request.get(`${API_ORIGIN}/api/v1/models?limit=100&${query}`);
  return (await response.json()).items as {
    id: string;
    name: string;
    bedrooms: number;
    price: number;
    areaM2: number;
    priceDate: string;
  }[];
}

export async function fetchModelByName(page: Page, name: string) {
  const [model] = await fetchModels(page, `q=${encodeURIComponent(name)}`);
  return model;
}

export function getModelCard(page: Page, name: string) {
  return page.getByRole('button', { name: new RegExp(`^${name},`) });
}

export async function searchCatalog(page: Page, text: string) {
  await page.getByRole('searchbox', { name: 'Search homes or companies' }).fill(text);
}

export async function selectForComparison(page: Page, names: string[]) {
  for (const name of names) {
    await searchCatalog(page, name);
    // The search replaces the cards, which cancels a press that began on the unfiltered list.
    await page.getByText('1 home', { exact: true }).waitFor();
    await page.getByRole('checkbox', { name: `Compare ${name}` }).click();
  }
  await page.getByRole('button', { name: 'Compare', exact: true }).click();
}
