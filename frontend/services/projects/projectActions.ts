import { randomUUID } from 'expo-crypto';
import { doesPoolOverlapHouse } from '../../../backend/src/rules/pool';
import type { FilesAdapter } from '../../native/adapters/files';
import { getProject } from '../../stores/projectStore';
import type { Project, ProjectFields, ProjectImageName, ProjectMedia } from '../../types/project';
import { IMAGE_NAMES } from './projectFiles';
import { type ImportFile, runProjectTransaction } from './projectTransaction';

export interface SaveProjectInput extends ProjectFields {
  /** Omitted for a new project. */
  id?: string;
  /** Temporary files to copy. An omitted image is kept; null removes it. */
  imageUris?: Partial<Record<ProjectImageName, string | null>>;
}

export interface MediaInput {
  type: ProjectMedia['type'];
  uri: string;
  durationS?: number | null;
}

/** The user's changes. Each one is stored when its promise resolves, and changes nothing if it rejects. */
export interface ProjectActions {
  /** If the project was deleted in the meantime, the result is a new project with another id. */
  saveProject(input: SaveProjectInput): Promise<Project>;
  updateProject(projectId: string, fields: Partial<ProjectFields>): Promise<Project>;
  addMedia(projectId: string, media: MediaInput): Promise<Project>;
  deleteMedia(projectId: string, mediaId: string): Promise<Project>;
  deleteProject(projectId: string): Promise<void>;
}

export type ProjectChange = { type: 'saved' | 'deleting'; project: Project };
type ProjectChangeListener = (change: ProjectChange) => void | Promise<void>;

const listeners = new Set<ProjectChangeListener>();

/**
 * Reports the user's changes, but not direct transactions. `saved` follows the write. `deleting` precedes the
 * deletion, which waits for the listener and is abandoned if it rejects, so that sync can record it first.
 */
export function subscribeToProjectChanges(listener: ProjectChangeListener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function createProjectActions(files: FilesAdapter): ProjectActions {
  async function writeProject(
    projectId: string,
    change: (current: Project | undefined, importFile: ImportFile) => Promise<Project>,
  ): Promise<Project> {
    const project = await runProjectTransaction(files, projectId, async (current, importFile) => {
      const changedProject = await change(current, importFile);
      assertPoolIsClear(changedProject);
      return { ...changedProject, updatedAt: getNextTimestamp(current) };
    });
    await Promise.allSettled(notifyListeners({ type: 'saved', project }));
    return project;
  }

  function editProject(
    projectId: string,
    getChanges: (current: Project, importFile: ImportFile) => Promise<Partial<Project>>,
  ): Promise<Project> {
    return writeProject(projectId, async (current, importFile) => {
      if (!current) throw new Error(`No project has the id ${projectId}`);
      return { ...current, ...(await getChanges(current, importFile)) };
    });
  }

  return {
    saveProject({ id: requestedId, imageUris = {}, ...fields }) {
      const id = requestedId !== undefined && getProject(requestedId) ? requestedId : randomUUID();
      return writeProject(id, async (current, importFile) => {
        const imagePaths = { thumbnail: null, referencePhoto: null, ...current?.imagePaths };
        for (const name of IMAGE_NAMES) {
          const uri = imageUris[name];
          if (uri !== undefined) imagePaths[name] = uri === null ? null : await importFile(uri, 'photo');
        }
        const now = new Date().toISOString();
        const { media = [], sync = null, createdAt = now } = current ?? {};
        return { ...fields, id, imagePaths, media, sync, createdAt, updatedAt: now };
      });
    },

    updateProject: (projectId, fields) => editProject(projectId, async () => fields),

    addMedia: (projectId, { type, uri, durationS = null }) =>
      editProject(projectId, async ({ media }, importFile) => {
        const path = await importFile(uri, type);
        return {
          media: [...media, { id: randomUUID(), type, path, durationS, createdAt: new Date().toISOString() }],
        };
      }),

    deleteMedia: (projectId, mediaId) =>
      editProject(projectId, async ({ media }) => ({ media: media.filter(({ id }) => id !== mediaId) })),

    async deleteProject(projectId) {
      const project = getProject(projectId);
      if (project) await Promise.all(notifyListeners({ type: 'deleting', project }));
      await runProjectTransaction(files, projectId, () => undefined);
    },
  };
}

function notifyListeners(change: ProjectChange): Promise<void>[] {
  return [...listeners].map(async (listener) => listener(change));
}

function assertPoolIsClear(project: Project): void {
  const { pool, model } = project;
  if (pool && doesPoolOverlapHouse(pool, model.version.manifest.footprintPolygon, project)) {
    throw new Error(`pool at offsetX ${pool.offsetX}, offsetZ ${pool.offsetZ} overlaps the house`);
  }
}

function getNextTimestamp(current: Project | undefined): string {
  return new Date(Math.max(Date.now(), current ? Date.parse(current.updatedAt) + 1 : 0)).toISOString();
}
