import type { ApiSchemas } from '../../types/apiOperations';
import { requestApi } from '../apiClient';
import { hasErrorCode, isNotFoundError } from '../ApiError';
import { createConflictCopy } from './conflictCopy';
import { pullFields, pullFiles } from './pullProject';
import { pushFields, pushFiles } from './pushProject';
import { getLocalProject, updateLocalProject, writeLocalProject, type SyncContext } from './syncContext';
import { hasChangedFields, withSyncState } from './syncState';

type ConflictListener = (copyId: string) => Promise<void>;

function fetchProject({ projectId, requestOptions }: SyncContext): Promise<ApiSchemas['Project']> {
  return requestApi('get', '/projects/{id}', { ...requestOptions, path: { id: projectId } });
}

async function sendFields(context: SyncContext, onConflict: ConflictListener): Promise<void> {
  const project = getLocalProject(context);
  if (!project || !hasChangedFields(project)) return;
  try {
    await pushFields(context, project);
  } catch (error) {
    if (!hasErrorCode(error, 'projectConflict')) throw error;
    const latestProject = getLocalProject(context);
    if (latestProject) await onConflict(await createConflictCopy(context, latestProject));
  }
}

async function exchangeChanges(context: SyncContext, onConflict: ConflictListener): Promise<void> {
  await sendFields(context, onConflict);
  const remote = await fetchProject(context);
  await pullFields(context, remote);
  const hasPushedFiles = await pushFiles(context);
  await pullFiles(context, (hasPushedFiles ? await fetchProject(context) : remote).media);
}

/** Makes the phone's and the server's copy of a project agree. Every step is safe to repeat. */
export async function reconcileProject(context: SyncContext, onConflict: ConflictListener): Promise<void> {
  try {
    await exchangeChanges(context, onConflict);
  } catch (error) {
    if (hasErrorCode(error, 'projectDeleted')) return writeLocalProject(context, async () => undefined);
    if (!isNotFoundError(error) || !getLocalProject(context)) throw error;

    // Unknown is not deleted: the server has lost the project, as after restoring a backup. Send it again.
    await updateLocalProject(context, (current) => withSyncState(current, { base: null, fileStates: {} }));
    await exchangeChanges(context, onConflict);
  }
}
