import sharp, { type Sharp } from 'sharp';
import { ApiError } from '../http/apiError.ts';

export const MAX_IMAGE_SIZE_BYTES = 25 * 1024 * 1024;
const MAX_PIXEL_COUNT = 64_000_000;
const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp', 'heif'];

/**
 * Decodes an untrusted image by its content, upright, in sRGB and at most `maxSidePx` on each side.
 * The result holds only pixels, so nothing encoded from it carries metadata.
 */
export async function decodeImage(source: Buffer | string, maxSidePx: number): Promise<Sharp> {
  try {
    const image = sharp(source, { limitInputPixels: MAX_PIXEL_COUNT, autoOrient: true, failOn: 'error' });
    const { format } = await image.metadata();
    if (!ACCEPTED_FORMATS.includes(format)) throw new Error(`received ${format}`);

    const { data, info } = await image
      .resize(maxSidePx, maxSidePx, { fit: 'inside', withoutEnlargement: true })
      .toColorspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true });
    return sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } });
  } catch {
    throw new ApiError(
      422,
      'unsupportedImage',
      `file must be an intact JPEG, PNG, WebP or AVIF image of at most ${MAX_PIXEL_COUNT} pixels`,
      { file: 'unsupportedImage' },
    );
  }
}
