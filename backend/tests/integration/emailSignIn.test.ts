import { once } from 'node:events';
import supertest from 'supertest';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createApp } from '../../src/app.ts';
import { createDependencies } from '../../src/dependencies.ts';
import { verifyEmailCode } from '../../src/services/emailCodes.ts';
import { MINUTE_MS } from '../../src/time.ts';
import { createUser, getEmailCode } from '../support/accountBuilders.ts';
import { useTestServer } from '../support/testServer.ts';

const EMAIL = 'name@example.com';
const IP_LIMIT = 8;

const server = useTestServer({ environment: { EMAIL_CODES_PER_IP_PER_HOUR: String(IP_LIMIT) } });

const startSignIn = (email = EMAIL, api = server.api) => api.post('/api/v1/auth/email/start').send({ email });
const verifyCode = (code: string, email = EMAIL, api = server.api) =>
  api.post('/api/v1/auth/email/verify').send({ email, code });

async function requestCode() {
  await startSignIn().expect(200);
  return getEmailCode(server, EMAIL);
}

function getWrongCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

/** A second app with its own connection pool, as another API process would have. */
async function startSecondApi() {
  const dependencies = { ...createDependencies(server.config), mailer: server.mailer };
  const httpServer = createApp(dependencies).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  onTestFinished(async () => {
    httpServer.close().closeAllConnections();
    await dependencies.pool.end();
  });
  return supertest(httpServer);
}

describe('verifying a code', () => {
  test('creates the account and a session', async () => {
    const { body } = await verifyCode(await requestCode()).expect(200);

    const account = await server.api.get('/api/v1/me').auth(body.token, { type: 'bearer' });
    expect(account.body).toMatchObject({ email: EMAIL, role: 'dreamer' });
  });

  test('opens the existing account of the address', async () => {
    const user = await createUser(server, { email: EMAIL });

    const { body } = await verifyCode(await requestCode());

    expect(body.user).toMatchObject({ id: user.id, displayName: user.displayName });
  });

  test('accepts " Name@Example.COM " and a code pasted as "123 456"', async () => {
    await startSignIn(' Name@Example.COM ').expect(200);
    const code = getEmailCode(server, EMAIL);

    const { body } = await verifyCode(`${code.slice(0, 3)} ${code.slice(3)}`, 'NAME@example.com ');

    expect(body.user.email).toBe(EMAIL);
  });

  test('counts down the attempts that are left', async () => {
    const wrongCode = getWrongCode(await requestCode());
    await verifyCode(wrongCode);

    const { body } = await verifyCode(wrongCode).expect(422);

    expect(body).toMatchObject({ code: 'codeIncorrect', details: { attemptsLeft: 3 } });
  });

  test.each([
    [4, 200],
    [5, 422],
  ])('after %i wrong attempts the right code gets status %i', async (attemptCount, expectedStatus) => {
    const code = await requestCode();
    for (let index = 0; index < attemptCount; index += 1) await verifyCode(getWrongCode(code));

    expect((await verifyCode(code)).status).toBe(expectedStatus);
  });

  test('evaluates five of 50 concurrent wrong codes across two processes', async () => {
    const apis = [server.api, await startSecondApi()];
    const wrongCode = getWrongCode(await requestCode());

    const responses = await Promise.all(
      Array.from({ length: 50 }, (_item, index) => verifyCode(wrongCode, EMAIL, apis[index % 2])),
    );

    expect(responses.filter(({ body }) => body.code === 'codeIncorrect')).toHaveLength(5);
  });

  test('accepts a code once, also when it arrives concurrently', async () => {
    const code = await requestCode();

    const responses = await Promise.all([verifyCode(code), verifyCode(code), verifyCode(code)]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
  });

  test.each([
    [9, 200],
    [10, 422],
  ])('after %i minutes the code gets status %i', async (minutes, expectedStatus) => {
    const code = await requestCode();
    server.advanceClock(minutes * MINUTE_MS);

    expect((await verifyCode(code)).status).toBe(expectedStatus);
  });

  test('refuses the earlier code after a resend', async () => {
    const earlierCode = await requestCode();
    server.advanceClock(MINUTE_MS);
    await requestCode();

    expect((await verifyCode(earlierCode)).body.code).toBe('codeIncorrect');
  });

  test('refuses an app code in the back office', async () => {
    const code = await requestCode();

    const verification = verifyEmailCode(server, { purpose: 'admin', email: EMAIL, code });

    await expect(verification).rejects.toMatchObject({ code: 'codeExpired' });
  });
});

describe('sending a code', () => {
  test("prints the response's reference in the subject, to tell two messages apart", async () => {
    const { body } = await startSignIn();

    expect(server.sentMail[0].subject).toContain(`ref. ${body.reference}`);
  });

  test('writes in the language of the request', async () => {
    await startSignIn().set('Accept-Language', 'es-CL');

    expect(server.sentMail[0].subject).toContain('es tu código');
  });

  test('stores neither the code nor the IP address', async () => {
    const code = await requestCode();

    const row = await server.database.selectFrom('emailCodes').selectAll().executeTakeFirstOrThrow();

    expect(JSON.stringify(row)).not.toMatch(new RegExp(`\\b${code}\\b|127\\.0\\.0\\.1`));
  });

  test('answers alike for a known and an unknown address', async () => {
    const { email } = await createUser(server);

    const [known, unknown] = [await startSignIn(email), await startSignIn()];

    expect([known.status, known.body]).toEqual([
      unknown.status,
      { ...unknown.body, reference: expect.any(String) },
    ]);
  });

  test('refuses a resend within 60 s and says how long to wait', async () => {
    await startSignIn();
    server.advanceClock(30_000);

    const { body } = await startSignIn().expect(429);

    expect(body.code).toBe('resendTooSoon');
    expect(body.details.retryAfterS).toBeLessThanOrEqual(30);
  });

  test('sends one message for concurrent requests across two processes', async () => {
    const apis = [server.api, await startSecondApi()];

    await Promise.all(Array.from({ length: 20 }, (_item, index) => startSignIn(EMAIL, apis[index % 2])));

    expect(server.sentMail).toHaveLength(1);
  });

  test('sends at most five unused codes to an address in an hour', async () => {
    for (let index = 0; index < 5; index += 1) {
      await startSignIn().expect(200);
      server.advanceClock(MINUTE_MS);
    }

    expect((await startSignIn()).body.code).toBe('tooManyCodes');
    server.advanceClock(55 * MINUTE_MS);
    expect((await startSignIn()).status).toBe(200);
  });

  test('holds the hourly limit of an IP address under concurrency', async () => {
    await Promise.all(Array.from({ length: 20 }, (_item, index) => startSignIn(`user${index}@example.com`)));

    expect(server.sentMail).toHaveLength(IP_LIMIT);
  });

  test('allows an immediate retry after the mail server fails', async () => {
    vi.spyOn(server.logger, 'error').mockReturnValue();
    vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(new Error('ECONNREFUSED'));

    expect((await startSignIn()).body.code).toBe('mailUnavailable');
    expect((await startSignIn()).status).toBe(200);
  });

  test.each(['name', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
    'refuses the address %j',
    async (email) => {
      expect((await startSignIn(email)).body.fields).toEqual({ email: 'invalid' });
    },
  );
});
