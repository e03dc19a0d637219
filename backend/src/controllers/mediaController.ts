import { randomUUID } from 'node:crypto';
import type { Request, Response } from 'express';
import type { Database } from '../db/database.ts';
import type { Dependencies } from '../dependencies.ts';
import { ApiError, createNotFoundError } from '../http/apiError.ts';
import { sendObject } from '../http/sendObject.ts';
import type { UploadedFile } from '../http/upload.ts';
import { deleteAbandonedUploadJob } from '../jobs/deleteAbandonedUploadJob.ts';
import { deleteFilesJob } from '../jobs/deleteFilesJob.ts';
import {
  deleteMediaRow,
  findMedia,
  getMediaUsage,
  insertMedia,
  type MediaRow,
} from '../repositories/mediaRepository.ts';
import { hasTombstone, insertTombstone } from '../repositories/tombstoneRepository.ts';
import type { User } from '../schemas/accountSchemas.ts';
import type { IdParams } from '../schemas/commonSchemas.ts';
import type { Media, MediaInput } from '../schemas/projectSchemas.ts';
import { prepareMediaFile } from '../services/prepareMediaFile.ts';
import { getOwnProject, getProjectDirectoryKey, isMediaCurrent } from '../services/projectAccess.ts';
import { toMediaView } from '../services/projectViews.ts';
import { runWithUserLock } from '../services/runWithUserLock.ts';

const MEDIA_QUOTA = { fileCount: 5000, sizeBytes: 5_000_000_000 };
const ABANDONED_UPLOAD_DELAY_S = 3600;

function getContentKey(directoryKey: string): string {
  return `${directoryKey}/content`;
}

/** Throws 404 for another user's media. Returns undefined for an id that is free. */
async function findOwnMedia(database: Database, ownerId: string, id: string): Promise<MediaRow | undefined> {
  const media = await findMedia(database, id);
  if (media && media.ownerId !== ownerId) throw createNotFoundError('Media');
  return media;
}

/** Throws unless the upload is acceptable. Returns the stored media when the upload is a repeat. */
async function checkUpload(
  database: Database,
  ownerId: string,
  input: MediaInput,
  sizeBytes: number,
): Promise<MediaRow | undefined> {
  const project = await getOwnProject(database, ownerId, input.projectId);
  const storedMedia = await findOwnMedia(database, ownerId, input.id);
  if (storedMedia) return storedMedia;

  if (!isMediaCurrent(project, input) || (await hasTombstone(database, ownerId, input.id))) {
    throw new ApiError(410, 'mediaDeleted', `Media ${input.id} was deleted or replaced`);
  }
  const usage = await getMediaUsage(database, ownerId);
  if (usage.fileCount >= MEDIA_QUOTA.fileCount || usage.sizeBytes + sizeBytes > MEDIA_QUOTA.sizeBytes) {
    const message = `An account holds at most ${MEDIA_QUOTA.fileCount} files and ${MEDIA_QUOTA.sizeBytes} bytes`;
    throw new ApiError(422, 'mediaQuotaExceeded', message);
  }
  return undefined;
}

export async function uploadMedia(
  { caller, body, file }: { caller: User; body: MediaInput; file: UploadedFile },
  { database, objectStore, jobQueue }: Dependencies,
): Promise<Media> {
  const repeatedMedia = await checkUpload(database, caller.id, body, file.sizeBytes);
  if (repeatedMedia) return toMediaView(repeatedMedia);
  const { content, ...properties } = await prepareMediaFile(file, body);

  // Each attempt has its own directory, so that cleaning up after one never touches another.
  const directoryKey = `${getProjectDirectoryKey(caller.id, body.projectId)}/${randomUUID()}`;
  await jobQueue.enqueue(
    database,
    deleteAbandonedUploadJob,
    { mediaId: body.id, directoryKey },
    { startAfter: ABANDONED_UPLOAD_DELAY_S },
  );
  await objectStore.put(getContentKey(directoryKey), content);

  const media = await runWithUserLock(database, caller.id, async (transaction) => {
    // The project may have been deleted while the file was being stored.
    return (
      (await checkUpload(transaction, caller.id, body, properties.sizeBytes)) ??
      insertMedia(transaction, { ...body, ...properties, ownerId: caller.id, directoryKey })
    );
  });
  return toMediaView(media);
}

export async function downloadMedia(
  {
    caller,
    params,
    request,
    response,
  }: { caller: User; params: IdParams; request: Request; response: Response },
  { database, objectStore }: Dependencies,
): Promise<void> {
  const media = await findOwnMedia(database, caller.id, params.id);
  if (!media) throw createNotFoundError('Media');
  await sendObject(request, response, objectStore, {
    key: getContentKey(media.directoryKey),
    type: media.mimeType,
    // A copy in the phone's HTTP cache would outlast sign-out.
    cacheControl: 'no-store',
  });
}

export function deleteMedia(
  { caller, params: { id } }: { caller: User; params: IdParams },
  { database, jobQueue }: Dependencies,
): Promise<void> {
  return runWithUserLock(database, caller.id, async (transaction) => {
    const media = await findOwnMedia(transaction, caller.id, id);
    await insertTombstone(transaction, caller.id, id);
    if (!media) return;
    await deleteMediaRow(transaction, id);
    await jobQueue.enqueue(transaction, deleteFilesJob, { directoryKeys: [media.directoryKey] });
  });
}
