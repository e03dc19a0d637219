import EncryptedStorage from 'react-native-encrypted-storage';
import type { TokenStorageAdapter } from '../adapters/signIn';

const STORAGE_KEY = 'sunplot.token';

export const phoneTokenStorage: TokenStorageAdapter = {
  readValue: () => EncryptedStorage.getItem(STORAGE_KEY),
  writeValue: (value) => EncryptedStorage.setItem(STORAGE_KEY, value),
  async removeValue() {
    // iOS rejects the removal of a missing item.
    if (await EncryptedStorage.getItem(STORAGE_KEY)) await EncryptedStorage.removeItem(STORAGE_KEY);
  },
};
