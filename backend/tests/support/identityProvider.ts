import { createHash, randomUUID } from 'node:crypto';
import type { JWTPayload } from 'jose';
import { afterAll } from 'vitest';
import { startIdentityProvider } from '../../dev/identityProvider.ts';

/** One stand-in for each test file that imports it. */
export const identityProvider = await startIdentityProvider();
afterAll(() => identityProvider.close());

/** A valid body for POST /auth/apple, unless `claims` override the token's defaults. */
export async function createAppleSignInBody(claims: JWTPayload) {
  const nonce = randomUUID();
  const nonceHash = createHash('sha256').update(nonce).digest('hex');
  return { ...(await identityProvider.createAppleCredential({ nonce: nonceHash, ...claims })), nonce };
}
