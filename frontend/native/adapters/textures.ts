import type { DecodeTexture } from '../../scene/loadHouse';

export interface TexturesAdapter {
  /** Prepares the runtime for `GLTFLoader` and returns the decoder for the images inside a model file. */
  loadDecoder(): Promise<DecodeTexture>;
}
