import type { TexturesAdapter } from '../adapters/textures';

export const phoneTextures: TexturesAdapter = {
  async loadDecoder() {
    // GLTFLoader 0.166 calls string methods on `navigator.userAgent`, which React Native leaves undefined.
    Object.assign(navigator, { userAgent: 'ReactNative' });
    // Keeps three.js out of start-up. `require('three')` would bundle its CommonJS build as a second copy.
    return (require('./decodeTexture') as typeof import('./decodeTexture')).decodeTexture;
  },
};
