import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express, { Router } from 'express';
import { createLocalJWKSet, exportJWK, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { z } from 'zod';
import { APPLE_ORIGIN, type AppleProvider } from '../src/services/identity/apple.ts';
import type { GoogleProvider } from '../src/services/identity/google.ts';

const GOOGLE_CLIENT_ID = 'dev.apps.googleusercontent.com';
const APPLE_CLIENT = { clientId: 'app.sunplot.dev', teamId: 'DEVTEAM000', keyId: 'DEVKEY0000' };

export interface IdentityProviderStandIn {
  providers: { google: GoogleProvider; apple: AppleProvider };
  /** `claims` override the defaults, which form a valid token. */
  createGoogleIdToken(claims: JWTPayload): Promise<string>;
  createAppleCredential(claims: JWTPayload): Promise<{ identityToken: string; authorizationCode: string }>;
  /** The Apple refresh tokens that were issued and not revoked. */
  activeRefreshTokens: Set<string>;
  /** Serves POST /dev/identity/google and /dev/identity/apple to the app's sign-in stand-ins. */
  router: Router;
  close(): Promise<void>;
}

const accountSchema = z.object({
  email: z.string(),
  name: z.string().optional(),
  nonce: z.string().optional(),
});

/** Signs Google and Apple tokens with a local key, and serves Apple's token and revoke endpoints on loopback. */
export async function startIdentityProvider(): Promise<IdentityProviderStandIn> {
  const signingKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const clientSecretKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const keySet = createLocalJWKSet({ keys: [await exportJWK(signingKeys.publicKey)] });
  const idTokensByCode = new Map<string, string>();
  const activeRefreshTokens = new Set<string>();

  function signIdToken(claims: JWTPayload): Promise<string> {
    const iat = Math.floor(Date.now() / 1000);
    return new SignJWT({ sub: `sub-${String(claims.email)}`, iat, exp: iat + 600, ...claims })
      .setProtectedHeader({ alg: 'RS256' })
      .sign(signingKeys.privateKey);
  }

  const createGoogleIdToken: IdentityProviderStandIn['createGoogleIdToken'] = (claims) =>
    signIdToken({
      iss: 'https://accounts.google.com',
      aud: GOOGLE_CLIENT_ID,
      email_verified: true,
      ...claims,
    });

  const createAppleCredential: IdentityProviderStandIn['createAppleCredential'] = async (claims) => {
    const defaults = { iss: APPLE_ORIGIN, aud: APPLE_CLIENT.clientId, email_verified: 'true' };
    const identityToken = await signIdToken({ ...defaults, ...claims });
    const authorizationCode = randomUUID();
    idTokensByCode.set(authorizationCode, identityToken);
    return { identityToken, authorizationCode };
  };

  const appleApi = express()
    .use(express.urlencoded())
    .use((request, response, next) => {
      const rules = { issuer: APPLE_CLIENT.teamId, subject: request.body.client_id, audience: APPLE_ORIGIN };
      jwtVerify(request.body.client_secret, clientSecretKeys.publicKey, rules).then(
        () => next(),
        () => response.status(400).json({ error: 'invalid_client' }),
      );
    })
    .post('/auth/token', (request, response) => {
      const idToken = idTokensByCode.get(request.body.code);
      if (!idTokensByCode.delete(request.body.code)) {
        response.status(400).json({ error: 'invalid_grant' });
        return;
      }
      const refreshToken = randomUUID();
      activeRefreshTokens.add(refreshToken);
      response.json({ refresh_token: refreshToken, id_token: idToken });
    })
    .post('/auth/revoke', (request, response) => {
      activeRefreshTokens.delete(request.body.token);
      response.end();
    });
  const appleServer = appleApi.listen(0, '127.0.0.1');
  await once(appleServer, 'listening');
  const apiOrigin = `http://127.0.0.1:${(appleServer.address() as AddressInfo).port}`;

  const router = Router()
    .post('/dev/identity/google', express.json(), async (request, response) => {
      response.json({ idToken: await createGoogleIdToken(accountSchema.parse(request.body)) });
    })
    .post('/dev/identity/apple', express.json(), async (request, response) => {
      response.json(await createAppleCredential(accountSchema.parse(request.body)));
    });

  return {
    providers: {
      google: { keySet, clientIds: [GOOGLE_CLIENT_ID] },
      apple: { ...APPLE_CLIENT, keySet, apiOrigin, privateKey: clientSecretKeys.privateKey },
    },
    createGoogleIdToken,
    createAppleCredential,
    activeRefreshTokens,
    router,
    close: () => new Promise((resolve) => appleServer.close(() => resolve())),
  };
}
