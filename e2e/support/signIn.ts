import { randomUUID } from 'node:crypto';
import { expect, type APIRequestContext, type Page } from '@playwright/test';
import { API_ORIGIN } from './environment';

export function createUniqueEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** The code in the newest sign-in message to `email`. */
export async function getEmailCode(request: APIRequestContext, email: string): Promise<string> {
  const response = await request.get(`${API_ORIGIN}/dev/mailbox`, { params: { to: email } });
  const { items }: { items: { subject: string }[] } = await response.json();
  const code = items.map(({ subject }) => /^\d{6}/.exec(subject)?.[0]).find(Boolean);
  if (!code) throw new Error(`The mailbox of ${email} holds no code`);
  return code;
}

/** Goes from the first step of Sign in, which must be open, to the code step. */
export async function requestEmailCode(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByLabel('6-digit code')).toBeVisible();
}

/** Completes Sign in, which must be open. */
export async function completeSignIn(page: Page, email: string) {
  await requestEmailCode(page, email);
  await page.getByLabel('6-digit code').fill(await getEmailCode(page.request, email));
  await expect(page.getByLabel('6-digit code')).toBeHidden();
}

/** Opens Sign in and completes it, which leaves the app on the catalog. */
export async function signIn(page: Page, email: string) {
  await page.goto('/sign-in');
  await completeSignIn(page, email);
}

/** Signs in without the app, and returns the headers for API calls. */
export async function createApiSession(request: APIRequestContext, email: string) {
  await request.post(`${API_ORIGIN}/api/v1/auth/email/start`, { data: { email }, failOnStatusCode: true });
  const response = await request.post(`${API_ORIGIN}/api/v1/auth/email/verify`, {
    data: { email, code: await getEmailCode(request, email) },
    failOnStatusCode: true,
  });
  return { Authorization: `Bearer ${(await response.json()).token}` };
}

/** The headers of the app's own session, read from the token storage stand-in. */
export async function getSessionHeaders(page: Page) {
  const storedToken = await page.evaluate(() => localStorage.getItem('sunplot.dev.token'));
  return { Authorization: `Bearer ${JSON.parse(storedToken ?? '').token}` };
}
