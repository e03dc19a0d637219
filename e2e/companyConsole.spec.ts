import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { chooseFile, openComputer, signInToBackOffice } from './support/console';
import { API_ORIGIN } from './support/environment';
import { getButton, getField, getText } from './support/locators';
import { fillQuoteForm, getConsentBox, getSendButton, sendQuote } from './support/quotes';
import { completeSignIn, createUniqueEmail, signIn } from './support/signIn';
import { expect, openAnotherPhone, test } from './support/test';

async function openInbox(page: Page, memberEmail: string) {
  await page.goto('/console');
  await getButton(page, 'Sign in to continue').click();
  await completeSignIn(page, memberEmail);
  await getButton(page, /^Inbox/).click();
}

const createUniqueName = (prefix: string) => `${prefix} ${randomUUID().slice(0, 6)}`;

test('a builder goes from application to first lead', async ({ page, browser }) => {
  test.slow();
  const { createHouseFile } = await import('../backend/tests/support/createHouseFile');
  const companyName = createUniqueName('Casas del Este');
  const computer = await openComputer(browser);
  const buyer = await openAnotherPhone(browser);

  await test.step('apply', async () => {
    await signIn(page, createUniqueEmail());
    await page.getByRole('tab', { name: /Profile/ }).click();
    await getButton(page, /^Company console/).click();
    await getButton(page, 'Apply to publish').click();
    await getField(page, 'Company name').fill(companyName);
    await getButton(page, 'Send application').click();
    await expect(getText(page, 'Waiting for approval')).toBeVisible();
  });

  await test.step('an admin approves', async () => {
    await signInToBackOffice(computer);
    await computer.getByRole('link', { name: companyName }).click();
    await computer.getByLabel('Paid until').fill('2099-12-31');
    await computer.getByRole('button', { name: 'Approve company' }).click();
    await expect(computer.getByRole('status')).toContainText('Company approved');
  });

  await test.step('draw a region', async () => {
    await getButton(page, 'Choose where you build').click();
    await getButton(page, 'Draw an area').click();
    await page.getByRole('searchbox').fill('Durazno');
    await getButton(page, /^Durazno.*, UY$/).click();
    const tapMap = (x: number, y: number) =>
      page.getByLabel('Map for drawing your area').click({ position: { x, y } });
    await tapMap(80, 140);
    await tapMap(310, 140);
    await tapMap(310, 420);
    await tapMap(360, 280);
    await tapMap(200, 90);
    await expect(page.getByRole('alert')).toContainText('The outline crosses itself');
    await expect(getButton(page, 'Save area')).toBeDisabled();

    await getButton(page, 'Undo').click();
    await getButton(page, 'Undo').click();
    await tapMap(80, 420);
    await getButton(page, 'Save area').click();
    await expect(getText(page, 'Drawn area · UY')).toBeVisible();
    await getButton(page, 'Back').click();
  });

  await test.step('upload a house in millimetres from a computer', async () => {
    await getButton(page, 'Publish your first model').click();
    await getButton(page, 'Add a model').click();
    await getField(page, 'Model name').fill('Casa Ceibo');
    await getField(page, 'Width').fill('12');
    await getField(page, 'Depth').fill('8');
    await getButton(page, /^Upload from a computer/).click();

    const uploadPage = await computer.context().newPage();
    await uploadPage.goto(`${API_ORIGIN}/upload`);
    await uploadPage.getByLabel('Upload code').fill(await getText(page, /^\w{4}-\w{4}-\w{4}$/).innerText());
    await uploadPage.getByRole('button', { name: 'Continue' }).click();
    const buffer = await createHouseFile({ unitsPerMetre: 1000 });
    await uploadPage
      .getByLabel('Drop the file here')
      .setInputFiles({ name: 'ceibo.glb', mimeType: 'model/gltf-binary', buffer });
    await expect(uploadPage.getByText('File received')).toBeVisible();

    await expect(getText(page, 'Scale checked')).toBeVisible({ timeout: 180_000 });
    await expect(getText(page, 'The file was in millimetres. We converted it to metres.')).toBeVisible();
  });

  await test.step('publish', async () => {
    await page.getByRole('tab', { name: 'Publish' }).click();
    await expect(getButton(page, 'Publish')).toBeDisabled();
    await getButton(page, 'Enter floors, bedrooms and bathrooms').click();
    await expect(getField(page, 'Built area')).toHaveValue('96');
    await getField(page, 'Bedrooms').fill('3');
    await getField(page, 'Bathrooms').fill('2');
    await getButton(page, 'Next').click();
    await chooseFile(page, 'Add images', 'front.jpg', await readFile('frontend/assets/onboarding-1.jpg'));
    await expect(getText(page, 'Cover')).toBeVisible();
    await page.getByRole('tab', { name: 'Price' }).click();
    await page.getByRole('combobox', { name: 'Currency' }).selectOption('USD');
    await getField(page, 'Price').fill('$98,500');
    await page.getByRole('radio', { name: /^Turnkey/ }).click();
    await page.getByRole('tab', { name: 'Publish' }).click();
    await getButton(page, 'Publish').click();
    await expect(getButton(page, 'See in catalog')).toBeVisible();
  });

  try {
    await test.step('a buyer finds it near their plot and requests a quote', async () => {
      await buyer.goto('/companies');
      await buyer.getByRole('searchbox').fill('Durazno');
      await getButton(buyer, /^Durazno.*, UY$/).click();
      await getButton(buyer, `${companyName}, 1 home`).click();
      await getButton(buyer, /^Casa Ceibo/).click();
      await expect(getText(buyer, 'Scale checked')).toBeVisible();
      await getButton(buyer, 'Request quote').click();
      await completeSignIn(buyer, createUniqueEmail());
      await fillQuoteForm(buyer, 'Durazno');
      await getConsentBox(buyer).click();
      await getSendButton(buyer).click();
      await expect(buyer.getByRole('heading', { name: 'Request sent' })).toBeVisible();
    });

    await test.step('the member marks it contacted', async () => {
      await page.goto('/console');
      await getButton(page, 'Inbox, 1 unread').click();
      await getButton(page, 'Unread request from Ana Rojas for Casa Ceibo').click();
      await getButton(page, 'Mark as contacted').click();
      await expect(getButton(page, 'Mark as contacted')).toBeHidden();
    });

    await test.step('the buyer sees that', async () => {
      await buyer.goto('/requests');
      await expect(
        buyer.getByRole('article', { name: 'Casa Ceibo' }).getByText('Contacted', { exact: true }).first(),
      ).toBeVisible();
    });
  } finally {
    // Other specs count the models in the catalog.
    await computer.getByText('Suspend…').click();
    await computer.getByLabel('Reason').last().fill('End of the test');
    await computer.getByRole('button', { name: 'Suspend company' }).click();
    await Promise.all([computer.context().close(), buyer.context().close()]);
  }
});

test('Acceptance check 9: quote delivery', async ({ page, browser, request }) => {
  const buyerName = createUniqueName('Ana');
  await sendQuote(request, { name: buyerName });

  await openInbox(page, 'member@bosque-lento.example');
  await getButton(page, `Unread request from ${buyerName} for Casa Lenga`).click();
  await expect(page.getByRole('heading', { name: buyerName })).toBeVisible();

  const otherPhone = await openAnotherPhone(browser);
  await openInbox(otherPhone, 'member@cal-y-sombra.example');
  await expect(otherPhone.getByRole('heading', { name: 'No requests yet' })).toBeVisible();
  await otherPhone.goto(page.url());
  await expect(otherPhone.getByRole('heading', { name: 'No longer available' })).toBeVisible();
  await expect(otherPhone.getByText(buyerName)).toBeHidden();
  await otherPhone.context().close();
});

test('a request withdrawn while it is open leaves the screen and the inbox', async ({ page, request }) => {
  const buyerName = createUniqueName('Ana');
  const quote = await sendQuote(request, { name: buyerName });
  await openInbox(page, 'member@bosque-lento.example');
  await getButton(page, new RegExp(buyerName)).click();
  await expect(page.getByRole('heading', { name: buyerName })).toBeVisible();

  await quote.withdraw();
  await getButton(page, 'Mark as contacted').click();

  await expect(page.getByRole('heading', { name: 'No longer available' })).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(page.getByText(buyerName)).toHaveCount(0);
});

test("markup, a formula, a line break and emoji in a buyer's message stay text", async ({
  page,
  request,
}) => {
  const buyerName = createUniqueName('<b>Ana</b>');
  const message = '<script>alert(1)</script>\n=1+1 🏡';
  await sendQuote(request, { name: buyerName, message });

  await openInbox(page, 'member@bosque-lento.example');
  await getButton(page, `Unread request from ${buyerName} for Casa Lenga`).click();

  await expect(page.getByRole('heading', { name: buyerName })).toBeVisible();
  expect(await getText(page, /=1\+1/).innerText()).toBe(message);
});
