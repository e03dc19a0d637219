import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { Image } from 'react-native';
import { DataTexture } from 'three';
import type { DecodeTexture } from '../../scene/loadHouse';

/** The name is a hash of the content, so a house that is opened again adds no file. */
async function writeImageFile(bytes: Uint8Array<ArrayBuffer>, mimeType: string): Promise<string> {
  const hash = new Uint32Array(await digest(CryptoDigestAlgorithm.SHA1, bytes)).join('-');
  const file = new File(Paths.cache, 'textures', `${hash}.${mimeType === 'image/png' ? 'png' : 'jpg'}`);
  if (!file.exists || file.size !== bytes.length) {
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    file.write(bytes);
  }
  return file.uri;
}

/** Hermes cannot decode images. expo-gl does, when `texSubImage2D` receives a `localUri` in place of pixels. */
export const decodeTexture: DecodeTexture = async (bytes, mimeType) => {
  const localUri = await writeImageFile(bytes, mimeType);
  const { width, height } = await Image.getSize(localUri);
  const texture = new DataTexture();
  texture.source.data = { data: { localUri }, width, height };
  return texture;
};
