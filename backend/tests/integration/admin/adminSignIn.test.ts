import { expect, test, vi } from 'vitest';
import { HOUR_MS } from '../../../src/time.ts';
import { createUser, getEmailCode } from '../../support/accountBuilders.ts';
import { ADMIN_EMAIL, createAdminBrowser, signInAdmin } from '../../support/adminBrowser.ts';
import { createCompany } from '../../support/builders.ts';
import { useTestServer } from '../../support/testServer.ts';

const server = useTestServer({ environment: { PUBLIC_URL: 'https://sunplot.example' } });

const expectSignedOut = async (browser: ReturnType<typeof createAdminBrowser>) =>
  expect((await browser.openPage('/companies')).headers.location).toBe('/admin/sign-in');

test('an admin signs in with an e-mail code', async () => {
  expect((await (await signInAdmin(server)).openPage('/companies')).text).toContain(ADMIN_EMAIL);
});

test('the session cookie is Secure, HttpOnly and SameSite', async () => {
  const { signInResponse } = await signInAdmin(server);

  expect(signInResponse.get('Set-Cookie')).toContainEqual(
    expect.stringMatching(/^__Host-adminSession=.*HttpOnly; Secure; SameSite=Lax/),
  );
});

test('another address gets the code page and no code', async () => {
  const { text } = await createAdminBrowser(server).submitForm('/sign-in', { email: 'someone@example.com' });

  expect(text).toContain('Check your e-mail');
  expect(server.sentMail).toEqual([]);
});

test("a mail failure does not reveal an admin's address", async () => {
  server.logger.level = 'silent';
  vi.spyOn(server.mailer, 'sendMail').mockRejectedValue(new Error('ECONNREFUSED'));

  const { text } = await createAdminBrowser(server).submitForm('/sign-in', { email: ADMIN_EMAIL });

  expect(text).toContain('Check your e-mail');
});

test("a code for the app's sign-in does not open the back office", async () => {
  const browser = createAdminBrowser(server);
  await server.api.post('/api/v1/auth/email/start').send({ email: ADMIN_EMAIL });
  await browser.submitForm('/sign-in/code', { email: ADMIN_EMAIL, code: getEmailCode(server, ADMIN_EMAIL) });

  await expectSignedOut(browser);
});

test("an app session of an admin's address does not open the back office", async () => {
  const user = await createUser(server, { email: ADMIN_EMAIL });

  expect((await server.api.get('/admin/companies').set(user.headers)).status).toBe(303);
});

test('signing out revokes the session', async () => {
  await (await signInAdmin(server)).submitForm('/sign-out');

  expect(await server.database.selectFrom('adminSessions').selectAll().execute()).toEqual([]);
});

test('a session ends after 12 hours', async () => {
  const browser = await signInAdmin(server);
  server.advanceClock(12 * HOUR_MS);

  await expectSignedOut(browser);
});

test('a session ends when its address is no longer configured', async () => {
  const browser = await signInAdmin(server);
  server.config.ADMIN_EMAILS.length = 0;

  await expectSignedOut(browser);
});

test('an action needs a session', async () => {
  const company = await createCompany(server);
  const response = await createAdminBrowser(server).submitForm(`/companies/${company.id}/suspend`, {
    reason: 'Test',
  });

  expect(response.headers.location).toBe('/admin/sign-in');
});

test("an action is refused without the session's own CSRF token", async () => {
  const company = await createCompany(server);
  const browser = await signInAdmin(server);

  for (const csrfToken of [undefined, await createAdminBrowser(server).getCsrfToken()]) {
    const response = await browser.submitForm(`/companies/${company.id}/suspend`, {
      reason: 'Test',
      csrfToken,
    });
    expect(response.status).toBe(403);
  }
});
