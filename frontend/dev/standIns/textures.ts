import type { TexturesAdapter } from '../../native/adapters/textures';

export const browserTextures: TexturesAdapter = {
  loadDecoder: async () => (await import('../../receiver/decodeBrowserTexture')).decodeBrowserTexture,
};
