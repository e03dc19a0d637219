import { createPrivateKey } from 'node:crypto';
import { createRemoteJWKSet } from 'jose';
import { APPLE_KEYS_URL, APPLE_ORIGIN, type AppleProvider } from './apple.ts';
import { GOOGLE_KEYS_URL, type GoogleProvider } from './google.ts';

/** A provider is null when it is not configured. */
export interface IdentityProviders {
  google: GoogleProvider | null;
  apple: AppleProvider | null;
}

export interface IdentityConfig {
  googleClientIds: string[];
  apple: { clientId: string; teamId: string; keyId: string; privateKeyPem: string } | null;
}

export function createIdentityProviders({ googleClientIds, apple }: IdentityConfig): IdentityProviders {
  return {
    google:
      googleClientIds.length > 0
        ? { keySet: createRemoteJWKSet(new URL(GOOGLE_KEYS_URL)), clientIds: googleClientIds }
        : null,
    apple: apple && {
      keySet: createRemoteJWKSet(new URL(APPLE_KEYS_URL)),
      apiOrigin: APPLE_ORIGIN,
      clientId: apple.clientId,
      teamId: apple.teamId,
      keyId: apple.keyId,
      privateKey: createPrivateKey(apple.privateKeyPem),
    },
  };
}
