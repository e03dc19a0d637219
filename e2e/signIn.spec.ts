import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { API_ORIGIN } from './support/environment';
import {
  createUniqueEmail,
  getEmailCode,
  getSessionHeaders,
  requestEmailCode,
  signIn,
} from './support/signIn';
import { expect, test } from './support/test';

const getButtonContaining = (page: Page, name: string) => page.getByRole('button', { name }).last();

async function signInWithProvider(page: Page, provider: 'Google' | 'Apple', email: string) {
  await page.goto('/profile');
  await getButtonContaining(page, 'Sign in').click();
  page.once('dialog', (dialog) => dialog.accept(email));
  await getButtonContaining(page, `Continue with ${provider}`).click();
}

test('Acceptance check 10: e-mail code', async ({ page, request }) => {
  const email = createUniqueEmail();
  const codeInput = page.getByLabel('6-digit code');
  await page.goto('/sign-in');
  await requestEmailCode(page, email);
  const code = await getEmailCode(request, email);
  const wrongCode = code === '000000' ? '000001' : '000000';

  for (const expectedText of [
    '4 attempts left',
    '3 attempts left',
    '2 attempts left',
    '1 attempt left',
    'ask for a new one',
  ]) {
    await codeInput.fill(wrongCode);
    await expect(page.getByRole('alert')).toContainText(expectedText);
  }

  await expect(codeInput).not.toBeEditable();
  const response = await request.post(`${API_ORIGIN}/api/v1/auth/email/verify`, { data: { email, code } });
  expect(await response.json()).toMatchObject({ code: 'codeExpired' });

  // The button appears once the 60 s resend gap has passed.
  await getButtonContaining(page, 'Send a new code').click({ timeout: 90_000 });
  await expect(codeInput).toBeEditable();
  await codeInput.fill(await getEmailCode(request, email));
  await expect(codeInput).toBeHidden();
});

test('accepts an address with spaces and capitals, and a code pasted with a space', async ({
  page,
  request,
}) => {
  const email = createUniqueEmail();
  await page.goto('/profile');
  await getButtonContaining(page, 'Sign in').click();
  await requestEmailCode(page, ` ${email.toUpperCase()} `);

  await page.getByLabel('6-digit code').fill((await getEmailCode(request, email)).replace(/^.../, '$& '));

  await expect(getButtonContaining(page, 'Edit profile')).toBeVisible();
  await expect(page.getByText(email, { exact: true })).toBeVisible();
});

test('shows the reference that the current code mail carries', async ({ page, request }) => {
  const email = createUniqueEmail();
  await page.goto('/sign-in');

  await requestEmailCode(page, email);

  const { items } = await (await request.get(`${API_ORIGIN}/dev/mailbox`, { params: { to: email } })).json();
  await expect(page.getByText(items[0].subject.match(/ref\. \w+/)[0])).toBeVisible();
});

test('signs in with Apple and returns to Profile', async ({ page }) => {
  await signInWithProvider(page, 'Apple', createUniqueEmail());

  await expect(page.getByText('Ben Soto')).toBeVisible();
});

test('confirms by code a Google account whose address Google does not host', async ({ page, request }) => {
  const email = createUniqueEmail();
  await signInWithProvider(page, 'Google', email);

  await expect(page.getByRole('heading', { name: 'Confirm your e-mail' })).toBeVisible();
  await page.getByLabel('6-digit code').fill(await getEmailCode(request, email));

  await expect(page.getByText('Ana Rojas')).toBeVisible();
});

test.describe('a signed-in user on Profile', () => {
  let email: string;

  test.beforeEach(async ({ page }) => {
    email = createUniqueEmail();
    await signIn(page, email);
    await page.goto('/profile');
  });

  test('edits their name', async ({ page }) => {
    await getButtonContaining(page, 'Edit profile').click();
    await page.getByRole('textbox', { name: 'Name' }).fill('Ana <b>Rojas</b> 🏡');
    await page.getByRole('button', { name: 'Save', exact: true }).click();
    await expect(page.getByText('Profile saved')).toBeVisible();

    await page.reload();

    await expect(page.getByText('Ana <b>Rojas</b> 🏡')).toBeVisible();
  });

  test('exports their data', async ({ page }) => {
    const download = page.waitForEvent('download');

    await getButtonContaining(page, 'Export my data').click();

    expect(JSON.parse(await readFile(await (await download).path(), 'utf8'))).toMatchObject({
      user: { email },
    });
  });

  test('is sent to Sign in when the app starts with a revoked session', async ({ page, request }) => {
    const headers = await getSessionHeaders(page);
    await page.goto('about:blank');
    await request.delete(`${API_ORIGIN}/api/v1/auth/session`, { headers });

    await page.goto('/requests');

    await expect(page.getByRole('heading', { name: 'Sign in again' })).toBeVisible();
  });

  test('deletes their account', async ({ page, request }) => {
    const headers = await getSessionHeaders(page);

    await getButtonContaining(page, 'Delete my account').click();
    await getButtonContaining(page, 'Delete account').click();

    await expect(page.getByText('Your account was deleted')).toBeVisible();
    expect((await request.get(`${API_ORIGIN}/api/v1/me`, { headers })).status()).toBe(401);
  });
});
