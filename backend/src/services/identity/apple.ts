import { createHash, type KeyObject } from 'node:crypto';
import { decodeJwt, SignJWT, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { normalizeEmail } from '../../rules/account.ts';
import {
  getStringClaim,
  InvalidCredentialError,
  isTrueClaim,
  verifyIdToken,
  type ProviderIdentity,
} from './providerIdentity.ts';

/** The issuer of identity tokens, the audience of client secrets and the origin of the REST API. */
export const APPLE_ORIGIN = 'https://appleid.apple.com';
export const APPLE_KEYS_URL = `${APPLE_ORIGIN}/auth/keys`;
const REQUEST_TIMEOUT_MS = 8_000;

export interface AppleProvider {
  keySet: JWTVerifyGetKey;
  apiOrigin: string;
  /** The app's bundle identifier. */
  clientId: string;
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  /** The random value whose SHA-256 hash the app gave to Apple. */
  nonce: string;
}

const tokenResponseSchema = z.object({ refresh_token: z.string(), id_token: z.string() });

/**
 * Verifies the identity token and redeems the authorization code. Apple accepts a code once, so a
 * captured credential cannot be replayed. The refresh token is needed only for revocation.
 */
export async function verifyAppleCredential(
  apple: AppleProvider,
  { identityToken, authorizationCode, nonce }: AppleCredential,
  currentDate: Date,
): Promise<{ identity: ProviderIdentity; refreshToken: string }> {
  const claims = await verifyIdToken(identityToken, {
    keySet: apple.keySet,
    issuer: APPLE_ORIGIN,
    audience: apple.clientId,
    currentDate,
  });
  if (claims.nonce !== createHash('sha256').update(nonce).digest('hex')) {
    throw new InvalidCredentialError('The nonce claim of identityToken is not the SHA-256 hash of nonce');
  }

  const response = await postAppleForm(apple, '/auth/token', {
    grant_type: 'authorization_code',
    code: authorizationCode,
  });
  const tokens = tokenResponseSchema.parse(await response.json());
  if (decodeJwt(tokens.id_token).sub !== claims.sub) {
    throw new InvalidCredentialError('authorizationCode and identityToken belong to different users');
  }

  const email = getStringClaim(claims.email);
  const identity: ProviderIdentity = {
    provider: 'apple',
    subject: claims.sub,
    email: email && normalizeEmail(email),
    isEmailAuthoritative: isTrueClaim(claims.email_verified),
    displayName: null,
  };
  return { identity, refreshToken: tokens.refresh_token };
}

export async function revokeAppleToken(apple: AppleProvider, refreshToken: string): Promise<void> {
  await postAppleForm(apple, '/auth/revoke', { token: refreshToken, token_type_hint: 'refresh_token' });
}

async function postAppleForm(
  apple: AppleProvider,
  path: string,
  fields: Record<string, string>,
): Promise<Response> {
  const clientSecret = await createClientSecret(apple);
  const response = await fetch(apple.apiOrigin + path, {
    method: 'POST',
    body: new URLSearchParams({ ...fields, client_id: apple.clientId, client_secret: clientSecret }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (response.ok) return response;

  const body = await response.text();
  const message = `Apple answered POST ${path} with status ${response.status}: ${body}`;
  throw body.includes('invalid_grant') ? new InvalidCredentialError(message) : new Error(message);
}

function createClientSecret({ clientId, teamId, keyId, privateKey }: AppleProvider): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: keyId })
    .setIssuer(teamId)
    .setSubject(clientId)
    .setAudience(APPLE_ORIGIN)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(privateKey);
}
