import { decryptSecret } from '../services/authSecret.ts';
import { revokeAppleToken } from '../services/identity/apple.ts';
import type { Job } from './jobQueue.ts';

/** A job, so that an outage at Apple neither blocks an account deletion nor skips the revocation. */
export const revokeAppleTokenJob: Job<{ encryptedRefreshToken: string }> = {
  name: 'revoke-apple-token',
  async handle({ encryptedRefreshToken }, { config, identityProviders }) {
    if (!identityProviders.apple) throw new Error('Revoking an Apple token needs the APPLE_* variables');
    await revokeAppleToken(identityProviders.apple, await decryptSecret(config, encryptedRefreshToken));
  },
};
