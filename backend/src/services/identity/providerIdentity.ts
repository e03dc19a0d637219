import { errors, jwtVerify, type JWTPayload, type JWTVerifyGetKey } from 'jose';

const CLOCK_TOLERANCE_S = 30;

export type IdentityProviderName = 'google' | 'apple';

export interface ProviderIdentity {
  provider: IdentityProviderName;
  /** The token's `sub` claim: the only stable identifier, since the address can change. */
  subject: string;
  email: string | null;
  /** True when the token proves that the user controls `email` today. */
  isEmailAuthoritative: boolean;
  displayName: string | null;
}

/** The provider's answer proves that the credential is invalid. Any other error is an outage. */
export class InvalidCredentialError extends Error {}

interface IdTokenRules {
  keySet: JWTVerifyGetKey;
  issuer: string | string[];
  audience: string | string[];
  currentDate: Date;
}

export async function verifyIdToken(
  idToken: string,
  { keySet, ...claimRules }: IdTokenRules,
): Promise<JWTPayload & { sub: string }> {
  try {
    const { payload } = await jwtVerify<{ sub: string }>(idToken, keySet, {
      ...claimRules,
      algorithms: ['RS256'],
      requiredClaims: ['sub', 'exp'],
      clockTolerance: CLOCK_TOLERANCE_S,
    });
    return payload;
  } catch (error) {
    if (isTokenError(error)) throw new InvalidCredentialError(`idToken is invalid: ${error.message}`);
    throw error;
  }
}

/** Apple sends boolean claims either as booleans or as strings. */
export function isTrueClaim(claim: unknown): boolean {
  return claim === true || claim === 'true';
}

export function getStringClaim(claim: unknown): string | null {
  return typeof claim === 'string' && claim !== '' ? claim : null;
}

/** jose reports a failed key download as JWKSTimeout, JWKSInvalid or the generic JOSEError. */
function isTokenError(error: unknown): error is errors.JOSEError {
  const outageCodes = [errors.JOSEError.code, errors.JWKSTimeout.code, errors.JWKSInvalid.code];
  return error instanceof errors.JOSEError && !outageCodes.includes(error.code);
}
