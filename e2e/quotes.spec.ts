import type { Page } from '@playwright/test';
import { CASA_LENGA_ID } from './support/catalog';
import { API_ORIGIN } from './support/environment';
import { getButton } from './support/locators';
import { fillQuoteForm, getConsentBox, getSendButton, openCompanyInbox } from './support/quotes';
import { seedProject } from './support/seedProject';
import { completeSignIn, createUniqueEmail, getSessionHeaders } from './support/signIn';
import { expect, test } from './support/test';

const QUOTE_PATH = `/models/${CASA_LENGA_ID}/quote`;
const QUOTES_URL = `${API_ORIGIN}/api/v1/quotes`;

const getRequestCard = (page: Page) => page.getByRole('article', { name: 'Casa Lenga' });

let email: string;
let inbox: Awaited<ReturnType<typeof openCompanyInbox>>;

test.beforeEach(async ({ request }) => {
  email = createUniqueEmail();
  inbox = await openCompanyInbox(request);
});

async function openFilledForm(page: Page, regionLabel?: string) {
  await page.goto(QUOTE_PATH);
  await completeSignIn(page, email);
  await fillQuoteForm(page, regionLabel);
  await getConsentBox(page).click();
}

async function sendAndOpenRequests(page: Page) {
  await getSendButton(page).click();
  await getButton(page, 'View my requests').click();
}

test('Acceptance check 8: quote consent', async ({ page }) => {
  await page.goto(`/models/${CASA_LENGA_ID}`);
  await getButton(page, 'Request quote').click();

  await expect(page.getByRole('heading', { name: 'Sign in for a free quote' })).toBeVisible();
  await expect(getSendButton(page)).toBeHidden();
  await completeSignIn(page, email);

  await fillQuoteForm(page);
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toHaveValue(email);
  await expect(getConsentBox(page)).toContainText('Bosque Lento will receive my name, e-mail, phone');
  await expect(getSendButton(page)).toBeDisabled();

  await getConsentBox(page).click();
  await getSendButton(page).click();
  await expect(page.getByRole('heading', { name: 'Request sent' })).toBeVisible();
  expect(await inbox.listQuotes(email)).toMatchObject([{ name: 'Ana Rojas', projectSummary: null }]);
});

test('Acceptance check 11: offline quote', async ({ page, context }) => {
  await openFilledForm(page);
  await context.setOffline(true);

  await sendAndOpenRequests(page);
  await expect(getRequestCard(page)).toContainText('Waiting to send');
  expect(await inbox.listQuotes(email)).toEqual([]);

  await context.setOffline(false);
  await expect(getRequestCard(page).getByText('Sent', { exact: true })).toBeVisible();
  expect(await inbox.listQuotes(email)).toHaveLength(1);
});

test('a lost response, two reconnections and a restart give one request', async ({ page, context }) => {
  await openFilledForm(page);
  await page.route(QUOTES_URL, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await getSendButton(page).click();
  await expect(page.getByRole('heading', { name: 'Waiting to send' })).toBeVisible();

  for (let reconnection = 0; reconnection < 2; reconnection += 1) {
    await context.setOffline(true);
    await Promise.all([
      page.waitForEvent('requestfailed', (request) => request.url() === QUOTES_URL),
      context.setOffline(false),
    ]);
  }
  await page.goto('about:blank');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await Promise.all([page.waitForResponse((response) => response.status() === 201), page.goto('/requests')]);

  await expect(getRequestCard(page)).toHaveCount(1);
  expect(await inbox.listQuotes(email)).toHaveLength(1);
});

test('when the server hangs, the cached model opens and the request is queued', async ({ page }) => {
  await openFilledForm(page);
  await page.route(`${API_ORIGIN}/**`, () => undefined);
  await page.reload({ waitUntil: 'domcontentloaded' });
  await fillQuoteForm(page);
  await getConsentBox(page).click();

  await sendAndOpenRequests(page);

  await expect(getRequestCard(page)).toContainText('Waiting to send');
  await expect(page.getByText('Offline', { exact: true }).last()).toBeVisible();
});

test('a request outlives an expired session', async ({ page, request }) => {
  await openFilledForm(page);
  await request.delete(`${API_ORIGIN}/api/v1/auth/session`, { headers: await getSessionHeaders(page) });

  await getSendButton(page).click();
  await expect(page.getByRole('heading', { name: 'Sign in again' })).toBeVisible();
  await completeSignIn(page, email);

  await expect(page.getByRole('heading', { name: 'Request sent' })).toBeVisible();
  await expect.poll(() => inbox.listQuotes(email)).toHaveLength(1);
});

test('signing out warns about a waiting request', async ({ page, context }) => {
  await openFilledForm(page);
  await context.setOffline(true);
  await sendAndOpenRequests(page);

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByText('Some of your work hasn’t been sent')).toBeVisible();
});

test('withdrawing removes the request from the inbox', async ({ page }) => {
  await openFilledForm(page);
  await sendAndOpenRequests(page);

  await getButton(page, 'Withdraw').click();
  await getButton(page, 'Withdraw request').click();

  await expect(getRequestCard(page)).toContainText('Withdrawn');
  expect(await inbox.listQuotes(email)).toEqual([]);
});

test('a withdrawal that comes after "contacted" is explained', async ({ page }) => {
  await openFilledForm(page);
  await sendAndOpenRequests(page);
  await getButton(page, 'Withdraw').click();
  await inbox.markContacted((await inbox.listQuotes(email))[0].id);

  await getButton(page, 'Withdraw request').click();

  await expect(page.getByText('The company has already answered this request.')).toBeVisible();
  await expect(getRequestCard(page)).toContainText('Contacted');
});

test('the buyer rereads the consent and their message as typed', async ({ page }) => {
  const message = '<script>alert(1)</script>\n=1+1 🏡';
  await openFilledForm(page);
  await page.getByRole('textbox', { name: 'Message (optional)' }).fill(message);
  await sendAndOpenRequests(page);

  await getButton(page, 'Details').click();

  await expect(page.getByRole('dialog')).toContainText(message);
  await expect(page.getByRole('dialog')).toContainText('I agree to share my details with Bosque Lento');
});

test('warns before an out-of-area request', async ({ page }) => {
  await openFilledForm(page, 'Segovia');
  await expect(page.getByText(/doesn’t list this area/)).toBeVisible();

  await getSendButton(page).click();

  await expect(page.getByText('Outside their service area')).toBeVisible();
});

test("shares a project's summary only under a consent that lists it", async ({ page }) => {
  await seedProject(page, { headingDeg: 45 });
  await openFilledForm(page);

  await page.getByRole('checkbox', { name: 'Add a summary of “Lake house”' }).click();
  await expect(getSendButton(page)).toBeDisabled();
  await expect(getConsentBox(page)).toContainText('my plot’s size');
  await getConsentBox(page).click();
  await sendAndOpenRequests(page);

  const [{ projectSummary }] = await inbox.listQuotes(email);
  expect(projectSummary).toEqual({ plotWidthM: 30, plotDepthM: 40, headingDeg: 45, pool: null });
});
