import type { FileSyncState } from '../../types/project';
import { requestApi } from '../apiClient';
import { hasErrorCode } from '../ApiError';
import { uploadFile } from '../fileTransfer';
import { getRejection } from '../queue/appQueue';
import { getLocalProject, updateLocalProject, type SyncContext } from './syncContext';
import {
  getSyncedFields,
  listDeletedFileIds,
  listFilesToUpload,
  withFileState,
  withBase,
  type AccountProject,
  type ProjectFile,
} from './syncState';

/** Rejects with the code `projectConflict` when another phone saved the project first. */
export async function pushFields(context: SyncContext, project: AccountProject): Promise<void> {
  const fields = getSyncedFields(project);
  const { version: _version, ...model } = project.model;
  const { id, createdAt, updatedAt, sync } = project;
  const { revision } = await requestApi('put', '/projects/{id}', {
    ...context.requestOptions,
    path: { id },
    body: {
      ...fields,
      model,
      createdAt,
      updatedAt,
      writerId: sync.writerId,
      baseRevision: sync.base?.revision ?? 0,
    },
  });
  await updateLocalProject(context, (current) => withBase(current, { revision, fields }));
}

function setFileState(context: SyncContext, fileId: string, state: FileSyncState | undefined): Promise<void> {
  return updateLocalProject(context, (current) => withFileState(current, fileId, state));
}

/** A file that the server refuses is marked with the reason, and does not block the others. */
async function pushFile(
  context: SyncContext,
  { id, type, path, durationS, createdAt }: ProjectFile,
): Promise<void> {
  const { files, projectId, requestOptions } = context;
  await setFileState(context, id, { status: 'sending' });
  try {
    await uploadFile(files, 'post', '/media', {
      ...requestOptions,
      sourceUri: await files.getUri(path),
      fields: { id, projectId, type, createdAt, ...(durationS !== null && { durationS: String(durationS) }) },
    });
  } catch (error) {
    const rejection = getRejection(error);
    if (!rejection || hasErrorCode(error, 'projectDeleted')) throw error;
    // A file that was deleted elsewhere counts as stored; the next pull finds it gone and removes it.
    if (rejection.code !== 'mediaDeleted')
      return setFileState(context, id, { status: 'rejected', code: rejection.code });
  }
  await setFileState(context, id, { status: 'stored' });
}

/** Sends the deletions, then the uploads. Returns whether there were any. */
export async function pushFiles(context: SyncContext): Promise<boolean> {
  const project = getLocalProject(context);
  if (!project) return false;

  const deletedIds = listDeletedFileIds(project);
  for (const id of deletedIds) {
    await requestApi('delete', '/media/{id}', { ...context.requestOptions, path: { id } });
    await setFileState(context, id, undefined);
  }
  const unsentFiles = listFilesToUpload(project);
  for (const file of unsentFiles) await pushFile(context, file);
  return deletedIds.length + unsentFiles.length > 0;
}
