import { AppState } from 'react-native';
import type { FilesAdapter } from '../../native/adapters/files';
import { isOffline, useConnectionStore } from '../../stores/connectionStore';
import { useSessionStore } from '../../stores/sessionStore';
import { registerSignOutHook } from '../account/accountData';
import { subscribeToProjectChanges } from '../projects/projectActions';
import { ProjectSync, SYNC_JOB_KIND } from './ProjectSync';

let projectSync: ProjectSync | undefined;

/** Looks for changes on both sides. A failure is dropped, because the next trigger repeats the check. */
export async function refreshProjects(): Promise<void> {
  await projectSync?.refreshProjects().catch(() => undefined);
}

export async function retryProjectSync(accountId: string, projectId: string): Promise<void> {
  await projectSync?.retryProject(accountId, projectId);
}

/** Syncs at start, on sign-in, on reconnection and on return to the app. Returns a function that stops it. */
export function startProjectSync(files: FilesAdapter): () => void {
  const sync = new ProjectSync(files);
  projectSync = sync;

  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') void refreshProjects();
  });
  const stopFunctions = [
    () => appStateSubscription.remove(),
    subscribeToProjectChanges((change) => sync.handleChange(change)),
    useSessionStore.subscribe(({ token }, previous) => {
      if (token !== previous.token) void refreshProjects();
    }),
    useConnectionStore.subscribe((connection, previous) => {
      if (isOffline(previous) && !isOffline(connection)) void refreshProjects();
    }),
    registerSignOutHook({
      coveredJobKinds: [SYNC_JOB_KIND],
      hasUnsentWork: (accountId) => sync.hasUnsentWork(accountId),
      removeAccountData: (accountId) => sync.removeAccountData(accountId),
    }),
  ];
  void refreshProjects();

  return () => {
    stopFunctions.forEach((stop) => stop());
    projectSync = undefined;
  };
}
