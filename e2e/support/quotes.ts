import { randomUUID } from 'node:crypto';
import type { APIRequestContext, Page } from '@playwright/test';
import type { ApiSchemas } from '../../frontend/types/apiOperations';
import { CASA_LENGA_ID } from './catalog';
import { API_ORIGIN } from './environment';
import { createApiSession, createUniqueEmail } from './signIn';

const MEMBER_EMAIL = 'member@bosque-lento.example';

export const getSendButton = (page: Page) => page.getByRole('button', { name: 'Send request' });
export const getConsentBox = (page: Page) =>
  page.getByRole('checkbox', { name: /^I agree to share my details/ });

/** Fills the required fields of Request quote, which must be open. It does not tick the consent. */
export async function fillQuoteForm(page: Page, regionLabel = 'Pucón, La Araucanía') {
  await page.getByRole('textbox', { name: 'Name' }).fill('Ana Rojas');
  await page.getByRole('textbox', { name: 'Plot region' }).fill(regionLabel);
}

/** The inbox of Casa Lenga's company, through the API. */
export async function openCompanyInbox(request: APIRequestContext) {
  const headers = await createApiSession(request, MEMBER_EMAIL);
  return {
    async listQuotes(buyerEmail: string) {
      const response = await request.get(`${API_ORIGIN}/api/v1/company/quotes?limit=100`, { headers });
      const { items }: ApiSchemas['CompanyQuotePage'] = await response.json();
      return items.filter(({ email }) => email === buyerEmail);
    },
    markContacted: (id: string) =>
      request.patch(`${API_ORIGIN}/api/v1/quotes/${id}`, {
        headers,
        data: { status: 'contacted' },
        failOnStatusCode: true,
      }),
  };
}

/** Sends a request for Casa Lenga through the API. */
export async function sendQuote(request: APIRequestContext, fields: { name: string; message?: string }) {
  const email = createUniqueEmail();
  const headers = await createApiSession(request, email);
  const id = randomUUID();
  const data = {
    id,
    email,
    modelId: CASA_LENGA_ID,
    regionLabel: 'Pucón',
    startMonth: '2030-03',
    consentAt: new Date().toISOString(),
    consentTextVersion: 'v1',
    ...fields,
  };
  await request.post(`${API_ORIGIN}/api/v1/quotes`, { headers, data, failOnStatusCode: true });
  return {
    withdraw: () =>
      request.patch(`${API_ORIGIN}/api/v1/quotes/${id}`, {
        headers,
        data: { status: 'withdrawn' },
        failOnStatusCode: true,
      }),
  };
}
