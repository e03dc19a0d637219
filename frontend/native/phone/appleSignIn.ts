import {
  AppleAuthenticationScope,
  formatFullName,
  isAvailableAsync,
  signInAsync,
} from 'expo-apple-authentication';
import type { AppleSignInAdapter } from '../adapters/signIn';

export const phoneAppleSignIn: AppleSignInAdapter = {
  isAvailable: isAvailableAsync,

  async requestCredential(nonce) {
    try {
      const { identityToken, authorizationCode, fullName } = await signInAsync({
        nonce,
        requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
      });
      return {
        // signInAsync rejects when either is missing.
        identityToken: identityToken!,
        authorizationCode: authorizationCode!,
        displayName: fullName ? formatFullName(fullName) : undefined,
      };
    } catch (error) {
      if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
      throw error;
    }
  },
};
