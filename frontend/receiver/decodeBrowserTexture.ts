import { Texture } from 'three';
import type { DecodeTexture } from '../scene/loadHouse';

export const decodeBrowserTexture: DecodeTexture = async (bytes, mimeType) =>
  new Texture(await createImageBitmap(new Blob([bytes], { type: mimeType })));
