import type {
  AppleSignInAdapter,
  GoogleSignInAdapter,
  TokenStorageAdapter,
} from '../../native/adapters/signIn';
import { httpClient } from '../../services/apiClient';

const STORAGE_KEY = 'sunplot.dev.token';

export const tokenStorageStandIn: TokenStorageAdapter = {
  readValue: async () => localStorage.getItem(STORAGE_KEY),
  writeValue: async (value) => localStorage.setItem(STORAGE_KEY, value),
  removeValue: async () => localStorage.removeItem(STORAGE_KEY),
};

// A browser prompt stands in for each provider's account chooser. The dev server signs the token.

export const googleSignInStandIn: GoogleSignInAdapter = {
  isAvailable: async () => true,
  async requestIdToken() {
    const email = prompt('Simulated Google account', 'ana.rojas@gmail.com');
    if (!email) return null;
    return (await httpClient.post('/dev/identity/google', { email, name: 'Ana Rojas' })).data.idToken;
  },
};

export const appleSignInStandIn: AppleSignInAdapter = {
  isAvailable: async () => true,
  async requestCredential(nonce) {
    const email = prompt('Simulated Apple account', 'ben.soto@icloud.com');
    if (!email) return null;
    const { data } = await httpClient.post('/dev/identity/apple', { email, nonce });
    return { ...data, displayName: 'Ben Soto' };
  },
};
