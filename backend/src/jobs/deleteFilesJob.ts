import type { Job } from './jobQueue.ts';

/** Enqueue it in the transaction that deletes the rows, so that a crash cannot leave their files behind. */
export const deleteFilesJob: Job<{ directoryKeys: string[] }> = {
  name: 'delete-files',
  async handle({ directoryKeys }, { objectStore }) {
    for (const directoryKey of directoryKeys) await objectStore.deleteDirectory(directoryKey);
  },
};
