import { create } from 'zustand';
import type { Project } from '../types/project';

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

export function useProjects(): Project[] {
  return useProjectStore((state) => state.projects);
}

export function useProject(projectId: string | undefined): Project | undefined {
  return useProjectStore((state) => state.projects.find(({ id }) => id === projectId));
}

export function getProject(projectId: string): Project | undefined {
  return useProjectStore.getState().projects.find(({ id }) => id === projectId);
}
