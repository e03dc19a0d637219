import type { FilesAdapter } from '../../native/adapters/files';
import { getProject } from '../../stores/projectStore';
import { runProjectTransaction, type ImportFile } from '../projects/projectTransaction';
import type { JobContext } from '../queue/types';
import { isAccountProject, type AccountProject } from './syncState';

/** One run of the job that syncs one project. */
export interface SyncContext extends JobContext {
  files: FilesAdapter;
  projectId: string;
}

export function getLocalProject({ projectId, accountId }: SyncContext): AccountProject | undefined {
  const project = getProject(projectId);
  return isAccountProject(project, accountId) ? project : undefined;
}

/**
 * Runs a project transaction, unless the job was aborted. Sign-out and deletion abort it,
 * and a response that arrives after either must not bring the project back.
 */
export async function writeLocalProject(
  context: SyncContext,
  change: (
    current: AccountProject | undefined,
    importFile: ImportFile,
  ) => Promise<AccountProject | undefined>,
): Promise<void> {
  const { files, projectId, accountId, requestOptions } = context;
  await runProjectTransaction(files, projectId, (current, importFile) => {
    if (requestOptions.signal.aborted) throw new Error(`Sync of project ${projectId} was aborted`);
    return current && !isAccountProject(current, accountId) ? current : change(current, importFile);
  });
}

/** Does nothing when the project no longer exists on this phone. */
export function updateLocalProject(
  context: SyncContext,
  change: (current: AccountProject, importFile: ImportFile) => AccountProject | Promise<AccountProject>,
): Promise<void> {
  return writeLocalProject(context, async (current, importFile) => current && change(current, importFile));
}
