import { beforeEach, describe, expect, test } from 'vitest';
import { DAY_MS, toIsoDate } from '../../../src/time.ts';
import { createMember, createUser, type TestUser } from '../../support/accountBuilders.ts';
import { signInAdmin } from '../../support/adminBrowser.ts';
import { createCompany } from '../../support/builders.ts';
import { callApi } from '../../support/callApi.ts';
import { COMPANY_PROFILE, createPublishedEditor, listCatalogNames } from '../../support/consoleBuilders.ts';
import { sendQuote } from '../../support/quoteBuilders.ts';
import { runQueuedJobs, useTestServer } from '../../support/testServer.ts';

const server = useTestServer();
let admin: Awaited<ReturnType<typeof signInAdmin>>;

beforeEach(async () => {
  admin = await signInAdmin(server);
});

const getCompany = async (member: TestUser) =>
  (await callApi(server, member, 'get', '/membership')).body.company;
const submitAction = (member: TestUser, action: string, form?: object) =>
  admin.submitForm(`/companies/${member.companyId}/${action}`, form);

async function createApplicant() {
  const company = await createCompany(server, { publishStatus: 'pending', paidUntil: null });
  return createMember(server, { companyId: company.id });
}

describe('an application', () => {
  test.each([
    ['2100-01-01', 'listed'],
    ['', 'lapsed'],
  ])('approved with paidUntil "%s" makes the company %s', async (paidUntil, standing) => {
    const member = await createApplicant();
    await submitAction(member, 'approve', { name: 'Casas del Sur', paidUntil });

    expect((await getCompany(member)).standing).toBe(standing);
  });

  test('is not approved under a name that the admin has not seen', async () => {
    const member = await createApplicant();
    await callApi(server, member, 'put', '/company').send(COMPANY_PROFILE);

    expect((await submitAction(member, 'approve', { name: 'Casas del Sur', paidUntil: '' })).status).toBe(
      409,
    );
  });

  test('is rejected with a reason that the member sees in the app and by e-mail', async () => {
    const member = await createApplicant();
    await submitAction(member, 'reject', { reason: 'Add a website' });
    await runQueuedJobs(server);

    expect(await getCompany(member)).toMatchObject({ standing: 'rejected', statusNote: 'Add a website' });
    expect(server.sentMail.at(-1)).toMatchObject({
      to: member.email,
      text: expect.stringContaining('Add a website'),
    });
  });

  test('is listed for review, and an active company is not', async () => {
    await createApplicant();
    await createCompany(server, { name: 'Active Builder' });

    const { text } = await admin.openPage('/companies');

    expect(text).toContain('Casas del Sur');
    expect(text).not.toContain('Active Builder');
  });
});

test.each([
  ['approve', 'Casas Ñirre'],
  ['decline', 'Casas del Sur'],
])('the decision "%s" on a rename leaves the name %s', async (decision, name) => {
  const member = await createMember(server);
  await callApi(server, member, 'put', '/company').send(COMPANY_PROFILE);
  await submitAction(member, 'rename', { name: 'Casas Ñirre', decision });

  expect(await getCompany(member)).toMatchObject({ name, pendingName: null });
});

describe('a suspended company', () => {
  test('leaves the catalog at once and returns when it is reactivated', async () => {
    const { member } = await createPublishedEditor(server);
    await submitAction(member, 'suspend', { reason: 'Unanswered requests' });
    expect(await listCatalogNames(server)).toEqual([]);

    await submitAction(member, 'reactivate');

    expect(await listCatalogNames(server)).toEqual(['Lenga']);
  });

  test('keeps its drafts and requests, and cannot publish', async () => {
    const editor = await createPublishedEditor(server);
    await sendQuote(server, await createUser(server), editor.modelId);
    await editor.call('patch').send({ name: 'Raulí' });
    await submitAction(editor.member, 'suspend', { reason: 'Unanswered requests' });

    expect(await editor.getModel()).toMatchObject({
      specs: { name: 'Raulí' },
      problems: ['companyNotListed'],
    });
    expect((await callApi(server, editor.member, 'get', '/company/quotes')).body.items).toHaveLength(1);
  });
});

test('a company leaves the catalog the day after its paid-until date', async () => {
  const { member } = await createPublishedEditor(server);
  await submitAction(member, 'payment', { paidUntil: toIsoDate(new Date(Date.now() + DAY_MS)) });
  expect(await listCatalogNames(server)).toEqual(['Lenga']);

  server.advanceClock(2 * DAY_MS);

  expect(await listCatalogNames(server)).toEqual([]);
});

test('a model that was taken down can be published only after an admin allows it', async () => {
  const editor = await createPublishedEditor(server);
  await submitAction(editor.member, `models/${editor.modelId}/take-down`, { reason: 'Misleading price' });
  await editor.call('post', '/publication').expect(422);
  expect(await listCatalogNames(server)).toEqual([]);

  await submitAction(editor.member, `models/${editor.modelId}/restore`);

  await editor.call('post', '/publication').expect(200);
});

test("a company's page shows nothing of its quote requests", async () => {
  const editor = await createPublishedEditor(server);
  await sendQuote(server, await createUser(server), editor.modelId, {
    name: 'Private Buyer',
    message: 'Private note',
  });

  const { text } = await admin.openPage(`/companies/${editor.member.companyId}`);

  expect(text).toContain('Lenga');
  expect(text).not.toContain('Private');
});

test('the search summary counts searches with no result', async () => {
  await createPublishedEditor(server);
  for (const bedrooms of [3, 6, 6]) await server.api.get('/api/v1/models').query({ bedrooms });

  const [, emptySearches] = (await admin.openPage('/searches')).text.split('With no result');

  expect(emptySearches).toMatch(/Bedrooms: 6.*?>2</s);
  expect(emptySearches).not.toContain('Bedrooms: 3');
});

describe('text from users', () => {
  const TEXT = '<script>alert(1)</script>\r\nBcc: x@example.com =1+1 🏡';
  const ESCAPED_TEXT = '&lt;script&gt;alert(1)&lt;/script&gt;';

  async function applyWithText() {
    const user = await createUser(server, { displayName: TEXT });
    const { body } = await callApi(server, user, 'post', '/company').send({
      ...COMPANY_PROFILE,
      name: TEXT,
      description: TEXT,
    });
    return body.id;
  }

  test('stays text on every page', async () => {
    const companyId = await applyWithText();
    await server.api.get('/api/v1/models').query({ q: TEXT });

    for (const path of [
      '/companies',
      `/companies?q=${encodeURIComponent(TEXT)}`,
      `/companies/${companyId}`,
      '/searches',
    ]) {
      const { text } = await admin.openPage(path);
      expect(text).toContain(ESCAPED_TEXT);
      expect(text).toContain('=1+1 🏡');
      expect(text).not.toContain('<script>');
    }
  });

  test('stays on one line in a mail subject', async () => {
    await applyWithText();
    await runQueuedJobs(server);

    expect(server.sentMail.at(-1)?.subject).toBe(
      '<script>alert(1)</script> Bcc: x@example.com =1+1 🏡 is waiting for review',
    );
  });
});
