import { generateKeyPairSync } from 'node:crypto';
import { decodeJwt, errors, SignJWT, UnsecuredJWT, type JWTPayload } from 'jose';
import { describe, expect, test, vi } from 'vitest';
import { createUser, getEmailCode } from '../support/accountBuilders.ts';
import { createAppleSignInBody, identityProvider } from '../support/identityProvider.ts';
import { runQueuedJobs, useTestServer } from '../support/testServer.ts';

const server = useTestServer({ override: () => ({ identityProviders: { ...identityProvider.providers } }) });

const postGoogle = (body: object) => server.api.post('/api/v1/auth/google').send(body);
const postApple = (body: object) => server.api.post('/api/v1/auth/apple').send(body);
const createGoogleIdToken = (claims: JWTPayload = {}) =>
  identityProvider.createGoogleIdToken({ email: 'ana@gmail.com', ...claims });

const INVALID_CLAIMS: [string, JWTPayload][] = [
  ['another issuer', { iss: 'https://issuer.example' }],
  ['another audience', { aud: 'another-app' }],
  ['a past expiry', { exp: 1_700_000_000 }],
  ['no expiry', { exp: undefined }],
  ['no subject', { sub: undefined }],
];

test('lists only the configured providers', async () => {
  server.identityProviders.apple = null;

  expect((await server.api.get('/api/v1/auth/providers')).body).toEqual({ google: true, apple: false });
});

describe('Google', () => {
  test.each(['https://accounts.google.com', 'accounts.google.com'])('accepts the issuer %s', async (iss) => {
    const { body } = await postGoogle({ idToken: await createGoogleIdToken({ iss, name: 'Ana Rojas' }) });

    expect(body.user).toMatchObject({ email: 'ana@gmail.com', displayName: 'Ana Rojas' });
  });

  test.each(INVALID_CLAIMS)('refuses a token with %s', async (_description, claims) => {
    const { body } = await postGoogle({ idToken: await createGoogleIdToken(claims) });

    expect(body.code).toBe('credentialInvalid');
  });

  test('refuses a token signed with another key', async () => {
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
    const claims = decodeJwt(await createGoogleIdToken());
    const idToken = await new SignJWT(claims).setProtectedHeader({ alg: 'RS256' }).sign(privateKey);

    expect((await postGoogle({ idToken })).body.code).toBe('credentialInvalid');
  });

  test('refuses an unsigned token', async () => {
    const idToken = new UnsecuredJWT(decodeJwt(await createGoogleIdToken())).encode();

    expect((await postGoogle({ idToken })).body.code).toBe('credentialInvalid');
  });

  test('reports a failed key download as an outage', async () => {
    vi.spyOn(server.logger, 'error').mockReturnValue();
    const keySet = () => Promise.reject(new errors.JWKSTimeout());
    server.identityProviders.google = { ...identityProvider.providers.google, keySet };

    expect((await postGoogle({ idToken: await createGoogleIdToken() })).status).toBe(503);
  });

  test('finds the account by subject after the address changes', async () => {
    const first = await postGoogle({ idToken: await createGoogleIdToken({ sub: '42' }) });

    const second = await postGoogle({
      idToken: await createGoogleIdToken({ sub: '42', email: 'new@gmail.com' }),
    });

    expect(second.body.user.id).toBe(first.body.user.id);
  });

  test.each([
    ['Gmail', { email: 'ana@gmail.com' }],
    ['Workspace', { email: 'ana@studio.example', hd: 'studio.example' }],
  ])('joins the existing account of a %s address', async (_kind, claims) => {
    const user = await createUser(server, { email: claims.email });

    expect((await postGoogle({ idToken: await createGoogleIdToken(claims) })).body.user.id).toBe(user.id);
  });

  test.each([
    ['that Google does not host', { email: 'ana@example.com' }],
    ['that is not verified', { email: 'ana@studio.example', hd: 'studio.example', email_verified: false }],
  ])('asks to confirm an address %s', async (_description, claims) => {
    const { body } = await postGoogle({ idToken: await createGoogleIdToken(claims) }).expect(409);

    expect(body).toMatchObject({ code: 'emailConfirmationRequired', details: { email: claims.email } });
  });

  test('needs the confirmation code only once', async () => {
    const { id, email } = await createUser(server);
    const idToken = await createGoogleIdToken({ email });
    await server.api.post('/api/v1/auth/email/start').send({ email });

    await postGoogle({ idToken, emailCode: getEmailCode(server, email) }).expect(200);

    expect((await postGoogle({ idToken })).body.user.id).toBe(id);
  });

  test('refuses a confirmation code that was never sent', async () => {
    const idToken = await createGoogleIdToken({ email: 'ana@example.com' });

    expect((await postGoogle({ idToken, emailCode: '123456' })).body.code).toBe('codeExpired');
  });
});

describe('Apple', () => {
  const email = 'ben@privaterelay.appleid.com';

  test('keeps the name that only the first sign-in carries', async () => {
    await postApple({ ...(await createAppleSignInBody({ email })), displayName: 'Ben Soto' });

    const { body } = await postApple(await createAppleSignInBody({ email }));

    expect(body.user).toMatchObject({ email, displayName: 'Ben Soto' });
  });

  test.each<[string, JWTPayload]>([
    ...INVALID_CLAIMS,
    ['another nonce', { nonce: 'another' }],
    ['no nonce', { nonce: undefined }],
  ])('refuses a token with %s', async (_description, claims) => {
    const { body } = await postApple(await createAppleSignInBody({ email, ...claims }));

    expect(body.code).toBe('credentialInvalid');
  });

  test('refuses a replayed credential', async () => {
    const body = await createAppleSignInBody({ email });
    await postApple(body).expect(200);

    expect((await postApple(body)).body.code).toBe('credentialInvalid');
  });

  test("refuses a token with another user's authorization code", async () => {
    const { authorizationCode } = await createAppleSignInBody({ email: 'other@icloud.com' });

    const { body } = await postApple({ ...(await createAppleSignInBody({ email })), authorizationCode });

    expect(body.code).toBe('credentialInvalid');
  });

  test('does not join an account on an address whose email_verified is "false"', async () => {
    await createUser(server, { email });

    const { body } = await postApple(await createAppleSignInBody({ email, email_verified: 'false' }));

    expect(body.code).toBe('providerEmailMissing');
  });

  test('stores the refresh token encrypted', async () => {
    identityProvider.activeRefreshTokens.clear();
    await postApple(await createAppleSignInBody({ email }));
    const [refreshToken] = identityProvider.activeRefreshTokens;

    const row = await server.database.selectFrom('providerIdentities').selectAll().executeTakeFirstOrThrow();

    expect(row.encryptedRefreshToken).not.toContain(refreshToken);
  });

  test('revokes the refresh token when the account is deleted', async () => {
    identityProvider.activeRefreshTokens.clear();
    const { body } = await postApple(await createAppleSignInBody({ email })).expect(200);

    await server.api.delete('/api/v1/me').auth(body.token, { type: 'bearer' }).expect(204);
    await runQueuedJobs(server);

    expect(identityProvider.activeRefreshTokens.size).toBe(0);
  });
});
