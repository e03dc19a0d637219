import { CASA_LENGA_ID } from '../support/catalog';
import { getButton, getField } from '../support/locators';
import { fillQuoteForm, getConsentBox, getSendButton, openCompanyInbox } from '../support/quotes';
import { completeSignIn, createUniqueEmail, requestEmailCode } from '../support/signIn';
import { expect, test } from '../support/test';
import { captureNetworkStates, closeSheet, openApp, openScreen } from './support/appStates';
import { captureBothEnds, captureState } from './support/capture';

const REFUGIO_COIGUE_ID = 'd0000000-0000-4000-8000-000000000005';

test('profile and sign-in', async ({ page }) => {
  await openApp(page, '/profile');
  await captureState(page, 'profile-signed-out');
  await getButton(page, /^Appearance/).click();
  await captureState(page, 'profile-appearance');
  await closeSheet(page);
  await openScreen(page, 'Downloads');
  await captureState(page, 'downloads');
  for (const topic of ['help', 'legal', 'credits'] as const) {
    await openScreen(page, 'Article', { topic });
    await captureState(page, `article-${topic}`);
  }

  await openScreen(page, 'Tabs', { screen: 'Profile' });
  await openScreen(page, 'SignIn');
  await captureState(page, 'sign-in');
  await page.context().setOffline(true);
  await getField(page, 'E-mail').fill(createUniqueEmail());
  await getButton(page, 'Send me a code').click();
  await captureState(page, 'sign-in-offline');
  await page.context().setOffline(false);
  await requestEmailCode(page, createUniqueEmail());
  await page.getByLabel('6-digit code').fill('000000');
  await expect(page.getByText('That code isn’t right')).toBeVisible();
  await captureState(page, 'sign-in-code-error');
  await getButton(page, 'Use another e-mail').click();
  await completeSignIn(page, createUniqueEmail());

  await captureBothEnds(page, 'profile');
  await getButton(page, /Edit profile/).click();
  await captureState(page, 'profile-edit');
  await closeSheet(page);
  await getButton(page, 'Delete my account').click();
  await captureState(page, 'profile-delete');
});

test('quotes and requests', async ({ page, request }) => {
  const email = createUniqueEmail();
  await openApp(page, '/requests');
  await captureState(page, 'requests-signed-out');
  await openScreen(page, 'RequestQuote', { modelId: CASA_LENGA_ID });
  await captureState(page, 'quote-sign-in');
  await completeSignIn(page, email);
  await openScreen(page, 'Tabs', { screen: 'Requests' });
  await captureState(page, 'requests-empty');

  await openScreen(page, 'RequestQuote', { modelId: CASA_LENGA_ID });
  await captureBothEnds(page, 'quote');
  await getConsentBox(page).click();
  await getSendButton(page).click();
  await captureState(page, 'quote-invalid');
  await fillQuoteForm(page);
  await getField(page, 'Message (optional)').fill('The plot slopes gently towards the lake.');
  await getSendButton(page).click();
  await expect(page.getByRole('heading', { name: 'Request sent' })).toBeVisible();
  await captureState(page, 'quote-sent');

  const inbox = await openCompanyInbox(request);
  await inbox.markContacted((await inbox.listQuotes(email))[0].id);
  await getButton(page, 'View my requests').click();
  await captureNetworkStates(page, 'requests');
  await captureState(page, 'requests');
  await getButton(page, 'Details').click();
  await captureState(page, 'requests-details');
  await closeSheet(page);

  await openScreen(page, 'RequestQuote', { modelId: REFUGIO_COIGUE_ID });
  await fillQuoteForm(page);
  await getConsentBox(page).click();
  await page.context().setOffline(true);
  await getSendButton(page).click();
  await captureState(page, 'quote-waiting');
  await getButton(page, 'View my requests').click();
  await captureState(page, 'requests-waiting');
});
