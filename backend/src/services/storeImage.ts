import { randomUUID } from 'node:crypto';
import { encode } from 'blurhash';
import type { Sharp } from 'sharp';
import type { Dependencies } from '../dependencies.ts';
import { insertImage } from '../repositories/imageRepository.ts';
import type { ModelImage } from '../schemas/modelSchemas.ts';
import { getImageDirectoryKey, toModelImage } from './catalogFiles.ts';
import { decodeImage } from './decodeImage.ts';

const FULL_SIDE_PX = 2048;
const THUMBNAIL_SIDE_PX = 900;
/** Five cards and the list itself fit in the 300 kB budget of the first catalog screen. */
export const MAX_THUMBNAIL_SIZE_BYTES = 55_000;

export interface ImageInput {
  /** The image's bytes or its file path. */
  source: Buffer | string;
  companyId: string;
}

async function encodeThumbnail(image: Sharp): Promise<Buffer> {
  for (let sidePx = THUMBNAIL_SIDE_PX; ; sidePx = Math.round(sidePx * 0.85)) {
    const thumbnail = await image
      .clone()
      .resize(sidePx, sidePx, { fit: 'inside', withoutEnlargement: true })
      .webp({ quality: 68 })
      .toBuffer();
    if (thumbnail.length <= MAX_THUMBNAIL_SIZE_BYTES) return thumbnail;
  }
}

async function encodeBlurhash(image: Sharp): Promise<string> {
  const sidePx = 32;
  const pixels = await image
    .clone()
    .resize(sidePx, sidePx, { fit: 'fill' })
    .flatten({ background: 'white' })
    .ensureAlpha()
    .raw()
    .toBuffer();
  return encode(new Uint8ClampedArray(pixels), sidePx, sidePx, 4, 3);
}

/** Re-encodes and stores an image with its thumbnail. Throws a 422 for anything but a raster image. */
export async function storeImage(
  { database, objectStore }: Pick<Dependencies, 'database' | 'objectStore'>,
  { source, companyId }: ImageInput,
): Promise<ModelImage & { id: string }> {
  const id = randomUUID();
  const image = await decodeImage(source, FULL_SIDE_PX);
  const [full, thumbnail, blurhash] = await Promise.all([
    image.clone().webp({ quality: 82 }).toBuffer(),
    encodeThumbnail(image),
    encodeBlurhash(image),
  ]);

  await objectStore.put(`${getImageDirectoryKey(id)}/full.webp`, full);
  await objectStore.put(`${getImageDirectoryKey(id)}/thumbnail.webp`, thumbnail);
  await insertImage(database, { id, companyId, blurhash });
  return { id, ...toModelImage({ id, blurhash }) };
}
