import type { JWTVerifyGetKey } from 'jose';
import { normalizeEmail } from '../../rules/account.ts';
import { getStringClaim, isTrueClaim, verifyIdToken, type ProviderIdentity } from './providerIdentity.ts';

export const GOOGLE_KEYS_URL = 'https://www.googleapis.com/oauth2/v3/certs';
const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

export interface GoogleProvider {
  keySet: JWTVerifyGetKey;
  clientIds: string[];
}

/** No nonce is checked, because the app's Google sign-in library cannot send one. */
export async function verifyGoogleIdToken(
  { keySet, clientIds }: GoogleProvider,
  idToken: string,
  currentDate: Date,
): Promise<ProviderIdentity> {
  const claims = await verifyIdToken(idToken, {
    keySet,
    issuer: GOOGLE_ISSUERS,
    audience: clientIds,
    currentDate,
  });
  const emailClaim = getStringClaim(claims.email);
  const email = emailClaim && normalizeEmail(emailClaim);
  // Any other address was verified once, when the Google account was created, and may have changed owner.
  const isHostedByGoogle = email?.endsWith('@gmail.com') === true || getStringClaim(claims.hd) !== null;
  return {
    provider: 'google',
    subject: claims.sub,
    email,
    isEmailAuthoritative: isHostedByGoogle && isTrueClaim(claims.email_verified),
    displayName: getStringClaim(claims.name),
  };
}
