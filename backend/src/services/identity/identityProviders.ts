import { createPrivateKey } from 'node:crypto';
import { createRemoteJWKSet } from 'jose';
import type { Config } from '../../config.ts';
import { APPLE_KEYS_URL, APPLE_ORIGIN, type AppleProvider } from './apple.ts';
import { GOOGLE_KEYS_URL, type GoogleProvider } from './google.ts';

/** A provider is null when it is not configured. */
export interface IdentityProviders {
  google: GoogleProvider | null;
  apple: AppleProvider | null;
}

export function createIdentityProviders(config: Config): IdentityProviders {
  return { google: createGoogleProvider(config), apple: createAppleProvider(config) };
}

function createGoogleProvider({ GOOGLE_CLIENT_IDS }: Config): GoogleProvider | null {
  if (GOOGLE_CLIENT_IDS.length === 0) return null;
  return { keySet: createRemoteJWKSet(new URL(GOOGLE_KEYS_URL)), clientIds: GOOGLE_CLIENT_IDS };
}

function createAppleProvider(config: Config): AppleProvider | null {
  const { APPLE_CLIENT_ID, APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_PRIVATE_KEY } = config;
  if (!APPLE_CLIENT_ID) return null;
  if (!APPLE_TEAM_ID || !APPLE_KEY_ID || !APPLE_PRIVATE_KEY) {
    throw new Error('APPLE_CLIENT_ID needs APPLE_TEAM_ID, APPLE_KEY_ID and APPLE_PRIVATE_KEY');
  }
  return {
    keySet: createRemoteJWKSet(new URL(APPLE_KEYS_URL)),
    apiOrigin: APPLE_ORIGIN,
    clientId: APPLE_CLIENT_ID,
    teamId: APPLE_TEAM_ID,
    keyId: APPLE_KEY_ID,
    privateKey: createPrivateKey(APPLE_PRIVATE_KEY),
  };
}
