import { useStore } from 'zustand';
import { jobQueue } from '../../services/queue/appQueue';
import { SYNC_JOB_KIND } from '../../services/sync/ProjectSync';
import { hasChangesToSend, isAccountProject, listFileRejectionCodes } from '../../services/sync/syncState';
import { useIsOffline } from '../../stores/connectionStore';
import { useProjects } from '../../stores/projectStore';
import { useSessionStore } from '../../stores/sessionStore';
import type { Project } from '../../types/project';

type SyncStatus =
  | { state: 'localOnly' | 'needsSignIn' | 'waiting' | 'syncing' | 'synced' }
  | { state: 'rejected'; code: string; accountId: string };

export function useSyncStatus(project: Project): SyncStatus {
  const { user, token } = useSessionStore();
  const isOffline = useIsOffline();
  const job = useStore(jobQueue.store.state, ({ jobs }) =>
    jobs.find(({ kind, key }) => kind === SYNC_JOB_KIND && key === project.id),
  );
  if (!user || !isAccountProject(project, user.id)) return { state: 'localOnly' };

  const code = job?.rejection?.code ?? listFileRejectionCodes(project)[0];
  if (code) return { state: 'rejected', code, accountId: user.id };
  if (!job && !hasChangesToSend(project)) return { state: 'synced' };
  if (!token) return { state: 'needsSignIn' };
  return { state: isOffline ? 'waiting' : 'syncing' };
}

/** The number of the account's projects that have yet to reach this phone. */
export function useIncomingProjectCount(): number {
  const accountId = useSessionStore(({ user }) => user?.id);
  const projects = useProjects();
  const jobs = useStore(jobQueue.store.state, (state) => state.jobs);
  return jobs
    .filter((job) => job.kind === SYNC_JOB_KIND && job.accountId === accountId && !job.rejection)
    .filter(({ key }) => !projects.some(({ id }) => id === key)).length;
}
