import type { FilesAdapter } from '../../native/adapters/files';
import { getProject, useProjectStore } from '../../stores/projectStore';
import { useSessionStore } from '../../stores/sessionStore';
import { showToast } from '../../stores/toastStore';
import type { ApiSchemas } from '../../types/apiOperations';
import { requestApi } from '../apiClient';
import { i18n } from '../i18n';
import type { ProjectChange } from '../projects/projectActions';
import { runProjectTransaction } from '../projects/projectTransaction';
import { jobQueue } from '../queue/appQueue';
import type { JobKind } from '../queue/JobQueue';
import { reconcileProject } from './reconcileProject';
import {
  createSyncState,
  hasChangesToSend,
  isAccountProject,
  listFileRejectionCodes,
  matchesRevision,
  withSyncState,
  type AccountProject,
} from './syncState';

export const SYNC_JOB_KIND = 'syncProject';

interface ProjectPayload {
  projectId: string;
}

function listAccountProjects(accountId: string): AccountProject[] {
  return useProjectStore.getState().projects.filter((project) => isAccountProject(project, accountId));
}

async function fetchRevisions(token: string): Promise<ApiSchemas['ProjectRevision'][]> {
  const revisions: ApiSchemas['ProjectRevision'][] = [];
  let cursor: string | undefined;
  do {
    const page = await requestApi('get', '/projects', { token, query: { limit: 100, cursor } });
    revisions.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return revisions;
}

/** Decides which projects need a job. The queue runs one job of a project at a time, in order. */
export class ProjectSync {
  private readonly syncJobs: JobKind<ProjectPayload>;
  private readonly deleteJobs: JobKind<ProjectPayload>;

  constructor(private readonly files: FilesAdapter) {
    this.syncJobs = jobQueue.registerKind<ProjectPayload>(SYNC_JOB_KIND, ({ projectId }, context) =>
      reconcileProject({ ...context, files, projectId }, async (copyId) => {
        showToast(i18n.t('sync.conflict', { name: getProject(copyId)?.name }), 'info');
        await this.enqueueSync(context.accountId, copyId);
      }),
    );
    this.deleteJobs = jobQueue.registerKind<ProjectPayload>(
      'deleteProject',
      ({ projectId }, { requestOptions }) =>
        requestApi('delete', '/projects/{id}', { ...requestOptions, path: { id: projectId } }),
    );
  }

  async handleChange({ type, project: { id: projectId, sync } }: ProjectChange): Promise<void> {
    if (type === 'saved')
      return sync ? this.enqueueSync(sync.accountId, projectId) : this.claimProject(projectId);
    if (!sync) return;
    await this.deleteJobs.enqueueJob(sync.accountId, {
      key: projectId,
      orderingKey: projectId,
      payload: { projectId },
    });
    await jobQueue.removeJobs(({ kind, key }) => kind === SYNC_JOB_KIND && key === projectId);
  }

  /** Queues every project that has unsent changes, or that differs from the server's list. */
  async refreshProjects(): Promise<void> {
    const { user, token } = useSessionStore.getState();
    if (!user || !token) return;
    for (const { id, sync } of useProjectStore.getState().projects) if (!sync) await this.claimProject(id);
    for (const { id } of listAccountProjects(user.id).filter(hasChangesToSend))
      await this.enqueueSync(user.id, id);

    const revisions = await fetchRevisions(token);
    const projects = listAccountProjects(user.id);
    const changedRevisions = revisions.filter(
      (revision) =>
        !projects.some((project) => project.id === revision.id && matchesRevision(project, revision)),
    );
    const unlistedProjects = projects.filter(
      (project) => project.sync.base && !revisions.some(({ id }) => id === project.id),
    );
    for (const { id } of [...changedRevisions, ...unlistedProjects]) {
      const isUnreadable = useProjectStore.getState().unreadableIds.includes(id);
      if (useSessionStore.getState().token === token && !isUnreadable) await this.enqueueSync(user.id, id);
    }
  }

  /** Also sends the files that the server refused before. */
  async retryProject(accountId: string, projectId: string): Promise<void> {
    await runProjectTransaction(this.files, projectId, (current) => {
      if (!isAccountProject(current, accountId)) return current;
      const keptStates = Object.entries(current.sync.fileStates).filter(
        ([, state]) => state?.status !== 'rejected',
      );
      return withSyncState(current, { fileStates: Object.fromEntries(keptStates) });
    });
    await this.enqueueSync(accountId, projectId);
  }

  hasUnsentWork(accountId: string): boolean {
    return listAccountProjects(accountId).some(
      (project) => hasChangesToSend(project) || listFileRejectionCodes(project).length > 0,
    );
  }

  async removeAccountData(accountId: string): Promise<void> {
    for (const { id } of listAccountProjects(accountId))
      await runProjectTransaction(this.files, id, () => undefined);
  }

  /** Gives a project that has no account to the phone's user, also while their session is expired. */
  private async claimProject(projectId: string): Promise<void> {
    const { user } = useSessionStore.getState();
    if (!user) return;
    await runProjectTransaction(
      this.files,
      projectId,
      (current) => current && { ...current, sync: current.sync ?? createSyncState(user.id) },
    );
    await this.enqueueSync(user.id, projectId);
  }

  private async enqueueSync(accountId: string, projectId: string): Promise<void> {
    await this.syncJobs.enqueueJob(accountId, {
      key: projectId,
      orderingKey: projectId,
      payload: { projectId },
    });
  }
}
