import { expect, type Browser, type Page } from '@playwright/test';
import { API_ORIGIN } from './environment';
import { getButton } from './locators';
import { getEmailCode } from './signIn';

const ADMIN_EMAIL = 'admin@sunplot.example';

export async function chooseFile(page: Page, buttonName: string, name: string, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

/** A browser page on a computer, which shares nothing with the phone. */
export async function openComputer(browser: Browser): Promise<Page> {
  const context = await browser.newContext({ viewport: { width: 1200, height: 800 }, hasTouch: false });
  return context.newPage();
}

export async function signInToBackOffice(page: Page) {
  await page.goto(`${API_ORIGIN}/admin`);
  await page.getByLabel('E-mail').fill(ADMIN_EMAIL);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByLabel('Code')).toBeVisible();
  await page.getByLabel('Code').fill(await getEmailCode(page.request, ADMIN_EMAIL));
  await page.getByRole('button', { name: 'Sign in' }).click();
}
