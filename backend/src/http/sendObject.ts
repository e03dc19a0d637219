import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import type { Request, Response } from 'express';
import type { ByteRange, ObjectStore } from '../storage/objectStore.ts';
import { ApiError, createNotFoundError } from './apiError.ts';

export interface StoredFile {
  /** The content under a key never changes, so the key also serves as the entity tag. */
  key: string;
  /** A media type or a file extension. */
  type: string;
  cacheControl: string;
  isGzipped?: boolean;
}

/** Returns undefined, for the whole file, unless the request asks for one range of this same entity. */
function getRequestedRange(
  request: Request,
  response: Response,
  sizeBytes: number,
  entityTag: string,
): ByteRange | undefined {
  if ((request.get('If-Range') ?? entityTag) !== entityTag) return undefined;
  const ranges = request.range(sizeBytes, { combine: true });
  if (ranges === -1) {
    response.set('Content-Range', `bytes */${sizeBytes}`);
    throw new ApiError(416, 'rangeNotSatisfiable', `Range must lie within the file's ${sizeBytes} bytes`);
  }
  return Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
}

/** Streams a stored file, with conditional and range requests. */
export async function sendObject(
  request: Request,
  response: Response,
  objectStore: ObjectStore,
  { key, type, cacheControl, isGzipped = false }: StoredFile,
): Promise<void> {
  const sizeBytes = await objectStore.getSizeBytes(key);
  if (sizeBytes === null) throw createNotFoundError('File');

  const entityTag = isGzipped ? `W/"${key}"` : `"${key}"`;
  const range = isGzipped ? undefined : getRequestedRange(request, response, sizeBytes, entityTag);
  response.set({ ETag: entityTag, 'Cache-Control': cacheControl });
  if (isGzipped) response.vary('Accept-Encoding');
  if (request.fresh) return void response.status(304).end();

  const content = await objectStore.get(key, range);
  const mustDecompress = isGzipped && !request.acceptsEncodings('gzip');
  response.type(type);
  if (!isGzipped) response.set('Accept-Ranges', 'bytes');
  if (isGzipped && !mustDecompress) response.set('Content-Encoding', 'gzip');
  if (!mustDecompress)
    response.set('Content-Length', String(range ? range.end - range.start + 1 : sizeBytes));
  if (range) response.status(206).set('Content-Range', `bytes ${range.start}-${range.end}/${sizeBytes}`);

  await pipeline(mustDecompress ? [content, createGunzip(), response] : [content, response]).catch(
    (error: NodeJS.ErrnoException) => {
      // Video players close the connection whenever they have enough.
      if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
    },
  );
}
