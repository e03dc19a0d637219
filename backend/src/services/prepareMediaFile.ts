import { createReadStream } from 'node:fs';
import type { Readable } from 'node:stream';
import { ApiError } from '../http/apiError.ts';
import { createTooLargeError, type UploadedFile } from '../http/upload.ts';
import type { MediaInput } from '../schemas/projectSchemas.ts';
import { decodeImage, MAX_IMAGE_SIZE_BYTES } from './decodeImage.ts';
import { stripVideoMetadata } from './stripVideoMetadata.ts';

export const MAX_VIDEO_SIZE_BYTES = 200 * 1024 * 1024;
/** The app stops at 60 s, and an encoder needs a moment to finish. */
const MAX_VIDEO_DURATION_S = 65;
const MAX_PHOTO_SIDE_PX = 4096;

interface MediaFile {
  content: Buffer | Readable;
  mimeType: string;
  sizeBytes: number;
  durationS: number | null;
}

async function preparePhoto(file: UploadedFile): Promise<MediaFile> {
  if (file.sizeBytes > MAX_IMAGE_SIZE_BYTES) throw createTooLargeError(MAX_IMAGE_SIZE_BYTES);
  const image = await decodeImage(file.path, MAX_PHOTO_SIDE_PX);
  const content = await image.jpeg({ quality: 90 }).toBuffer();
  return { content, mimeType: 'image/jpeg', sizeBytes: content.length, durationS: null };
}

async function prepareVideo(file: UploadedFile, declaredDurationS: number | undefined): Promise<MediaFile> {
  const video = await stripVideoMetadata(file.path);
  const durationS = video.durationS ?? declaredDurationS ?? null;
  if (durationS !== null && durationS > MAX_VIDEO_DURATION_S) {
    throw new ApiError(
      422,
      'videoTooLong',
      `durationS must be at most ${MAX_VIDEO_DURATION_S}; received ${durationS}`,
    );
  }
  return {
    content: createReadStream(file.path),
    mimeType: video.mimeType,
    sizeBytes: file.sizeBytes,
    durationS,
  };
}

/** Checks an upload by its content, and returns it without location or other metadata. */
export function prepareMediaFile(file: UploadedFile, { type, durationS }: MediaInput): Promise<MediaFile> {
  return type === 'video' ? prepareVideo(file, durationS) : preparePhoto(file);
}
