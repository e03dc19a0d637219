import { findMedia } from '../repositories/mediaRepository.ts';
import type { Job } from './jobQueue.ts';

/** Enqueued with a delay before a file is stored, in case the server dies or refuses before it writes the row. */
export const deleteAbandonedUploadJob: Job<{ mediaId: string; directoryKey: string }> = {
  name: 'delete-abandoned-upload',
  async handle({ mediaId, directoryKey }, { database, objectStore }) {
    const media = await findMedia(database, mediaId);
    if (media?.directoryKey !== directoryKey) await objectStore.deleteDirectory(directoryKey);
  },
};
