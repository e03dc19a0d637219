import { Asset, requestPermissionsAsync } from 'expo-media-library';
import type { MediaLibraryAdapter } from '../adapters/mediaLibrary';

const IS_WRITE_ONLY = true;

export const phoneMediaLibrary: MediaLibraryAdapter = {
  async saveFile(uri) {
    if (!(await requestPermissionsAsync(IS_WRITE_ONLY)).granted) return 'denied';
    await Asset.create(uri);
    return 'saved';
  },
};
