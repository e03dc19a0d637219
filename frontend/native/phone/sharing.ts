import { shareAsync } from 'expo-sharing';
import type { SharingAdapter } from '../adapters/sharing';

export const phoneSharing: SharingAdapter = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
};
