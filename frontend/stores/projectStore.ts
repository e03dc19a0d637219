import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Project } from '../types/project';
import { useUser } from './sessionStore';

interface ProjectState {
  status: 'loading' | 'ready' | 'failed';
  /** Most recently changed first. */
  projects: Project[];
  /** Stored projects that are corrupt or from a newer app version. Their records and files stay untouched. */
  unreadableIds: string[];
}

/** Mirrors what is stored on the phone. Only `services/projects/projectTransaction.ts` writes to it. */
export const useProjectStore = create<ProjectState>(() => ({
  status: 'loading',
  projects: [],
  unreadableIds: [],
}));

/** Omits another account's projects, which stay stored while they have unsent changes. */
export function useProjects(): Project[] {
  const userId = useUser()?.id;
  return useProjectStore(
    useShallow((state) => state.projects.filter(({ sync }) => sync === null || sync.accountId === userId)),
  );
}

export function useProject(projectId: string | undefined): Project | undefined {
  return useProjects().find(({ id }) => id === projectId);
}

/** Finds a stored project of any account. */
export function getProject(projectId: string): Project | undefined {
  return useProjectStore.getState().projects.find(({ id }) => id === projectId);
}
