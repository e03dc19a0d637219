import type { Dependencies } from '../dependencies.ts';
import {
  hasAnyCompany,
  listReferencedImageIds,
  listReferencedSourceIds,
  listReferencedVersionIds,
} from '../repositories/cleanupRepository.ts';
import { idSchema } from '../schemas/commonSchemas.ts';
import { DAY_MS } from '../time.ts';
import type { Job } from './jobQueue.ts';

/** Files are stored before their row commits. No request or job lasts nearly this long. */
export const MIN_ORPHAN_AGE_MS = DAY_MS;
const BATCH_SIZE = 1000;

/** Keys have the form `<rootKey>/<id>/<file name>`. deleteAbandonedUploadJob covers the root `users`. */
const ROOTS = [
  { rootKey: 'images', listReferencedIds: listReferencedImageIds },
  { rootKey: 'sources', listReferencedIds: listReferencedSourceIds },
  { rootKey: 'versions', listReferencedIds: listReferencedVersionIds },
];

/** Returns the ids of the directories under `rootKey` in which every file is older than MIN_ORPHAN_AGE_MS. */
async function listOldDirectoryIds({ objectStore, clock }: Dependencies, rootKey: string): Promise<string[]> {
  const cutoffMs = clock.now().getTime() - MIN_ORPHAN_AGE_MS;
  const oldIds = new Set<string>();
  const recentIds = new Set<string>();
  for await (const { key, modifiedAt } of objectStore.listObjects(rootKey)) {
    (modifiedAt.getTime() < cutoffMs ? oldIds : recentIds).add(key.split('/')[1]);
  }
  return [...oldIds].filter((id) => !recentIds.has(id) && idSchema.safeParse(id).data === id);
}

/** Deletes the files of uploads and imports that crashed or rolled back before they wrote their row. */
export const deleteOrphanedFilesJob: Job = {
  name: 'delete-orphaned-files',
  schedule: '29 3 * * *',
  async handle(_payload, dependencies) {
    const { database, objectStore, logger } = dependencies;
    // To a database that is still waiting for its restore, every file would look orphaned.
    if (!(await hasAnyCompany(database))) return;

    for (const { rootKey, listReferencedIds } of ROOTS) {
      const oldIds = await listOldDirectoryIds(dependencies, rootKey);
      for (let start = 0; start < oldIds.length; start += BATCH_SIZE) {
        const orphanIds = new Set(oldIds.slice(start, start + BATCH_SIZE));
        for (const { id } of await listReferencedIds(database, [...orphanIds])) orphanIds.delete(id);
        for (const id of orphanIds) {
          await objectStore.deleteDirectory(`${rootKey}/${id}`);
          logger.info({ directoryKey: `${rootKey}/${id}` }, 'Orphaned files deleted');
        }
      }
    }
  },
};
