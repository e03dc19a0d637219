import { findMedia } from '../repositories/mediaRepository.ts';
import type { Job } from './jobQueue.ts';

/** Enqueued with a delay before a file is stored, in case the server crashes or rejects the upload before its insert. */
export const deleteAbandonedUploadJob: Job<{ mediaId: string; directoryKey: string }> = {
  name: 'delete-abandoned-upload',
  async handle({ mediaId, directoryKey }, { database, objectStore }) {
    const media = await findMedia(database, mediaId);
    if (media?.directoryKey !== directoryKey) await objectStore.deleteDirectory(directoryKey);
  },
};
