import sharp from 'sharp';
import { MAX_IMAGE_PIXEL_COUNT } from '../../rules/modelImport.ts';
import { ModelImportError } from '../ModelImportError.ts';
import type { SourceTexture } from '../sourceModel.ts';

const DECODED_FORMATS = ['jpeg', 'png', 'webp', 'heif'];

/** Reads only the image's header. Returns null for a missing image or a format that is not decoded. */
export async function readTexture(name: string, bytes: Uint8Array | null): Promise<SourceTexture | null> {
  if (!bytes?.length) return null;
  const metadata = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(() => null);
  if (!metadata || !DECODED_FORMATS.includes(metadata.format)) return null;
  const { width, height } = metadata;
  if (width * height > MAX_IMAGE_PIXEL_COUNT) {
    throw new ModelImportError(
      'imageTooLarge',
      `Texture ${name} is ${width}x${height} px; the limit is ${MAX_IMAGE_PIXEL_COUNT} pixels`,
      { textureName: name, limitMegapixels: Math.floor(MAX_IMAGE_PIXEL_COUNT / 1e6) },
    );
  }
  return { name, bytes, widthPx: width, heightPx: height };
}
