import { randomUUID } from 'expo-crypto';
import { PROJECT_NAME_MAX_LENGTH } from '../../../backend/src/rules/project';
import { i18n } from '../i18n';
import { IMAGE_NAMES } from '../projects/projectFiles';
import { updateLocalProject, writeLocalProject, type SyncContext } from './syncContext';
import { createSyncState, getSyncedFields, withBase, withSyncState, type AccountProject } from './syncState';

export function getCopyName(name: string): string {
  const suffix = ` ${i18n.t('sync.copySuffix')}`;
  // Cutting an emoji in half would leave its first UTF-16 code unit.
  return name.slice(0, PROJECT_NAME_MAX_LENGTH - suffix.length).replace(/[\uD800-\uDBFF]$/, '') + suffix;
}

/**
 * Moves this phone's conflicting edit into a new project, and leaves the original ready to take the
 * server's revision. Photos and videos stay with the original. Returns the new project's id.
 */
export async function createConflictCopy(context: SyncContext, project: AccountProject): Promise<string> {
  const { files, accountId } = context;
  // An id that is already stored, so that a kill between the two writes cannot make a second copy.
  const copyId = project.sync.writerId;

  await writeLocalProject({ ...context, projectId: copyId }, async (earlierCopy, importFile) => {
    const imagePaths = { ...project.imagePaths };
    for (const name of IMAGE_NAMES) {
      const path = imagePaths[name];
      if (path) imagePaths[name] = await importFile(await files.getUri(path), 'photo');
    }
    const sync = earlierCopy?.sync ?? createSyncState(accountId);
    return {
      ...project,
      id: copyId,
      name: getCopyName(project.name),
      imagePaths,
      media: earlierCopy?.media ?? [],
      sync,
    };
  });

  const base = { revision: project.sync.base?.revision ?? 0, fields: getSyncedFields(project) };
  await updateLocalProject(context, (current) =>
    withSyncState(withBase(current, base), { writerId: randomUUID() }),
  );
  return copyId;
}
