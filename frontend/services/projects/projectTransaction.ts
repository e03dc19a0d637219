import type { FilesAdapter, StoragePath } from '../../native/adapters/files';
import { getProject, useProjectStore } from '../../stores/projectStore';
import type { Project, ProjectMedia } from '../../types/project';
import { createMutex } from '../../utils/createMutex';
import { pinModelVersion, unpinOtherModelVersions } from '../modelCache';
import { copyProjectFile, deleteUnreferencedFiles, listProjectDirectoryIds } from './projectFiles';
import { deleteProjectRecord, readProjectRecords, writeProjectRecord } from './projectRecords';

/** Copies a file into the project's directory and returns the path to store. */
export type ImportFile = (
  sourceUri: string,
  type: ProjectMedia['type'],
  fileId?: string,
) => Promise<StoragePath>;

const runExclusively = createMutex();

/**
 * Reads the stored projects once, then deletes in the background what an interrupted change left behind.
 * A failure shows as the store's `status`.
 */
export async function loadProjects(files: FilesAdapter): Promise<void> {
  await Promise.allSettled([runExclusively(readStoredProjects)]);
  if (useProjectStore.getState().status === 'ready') void runExclusively(() => deleteUnusedFiles(files));
}

/**
 * Stores the project that `change` returns, or deletes the project if it returns undefined.
 * Transactions run one at a time, so `change` must not start another or wait for the network.
 *
 * New files are written first, then the record, and replaced files are deleted last. A kill at any
 * step therefore leaves a complete project, in either its previous state or its new one.
 */
export function runProjectTransaction<Result extends Project | undefined>(
  files: FilesAdapter,
  projectId: string,
  change: (current: Project | undefined, importFile: ImportFile) => Result | Promise<Result>,
): Promise<Result> {
  return runExclusively(async () => {
    await readStoredProjects();
    if (useProjectStore.getState().unreadableIds.includes(projectId)) {
      throw new Error(`Project ${projectId} has an unreadable record, which must not be replaced`);
    }
    const current = getProject(projectId);
    try {
      const project = await change(current, (sourceUri, type, fileId) =>
        copyProjectFile(files, projectId, sourceUri, type, fileId),
      );
      if (project && project.model.version.id !== current?.model.version.id) {
        await pinModelVersion(files, project.model.version);
      }
      await (project ? writeProjectRecord(project) : deleteProjectRecord(projectId));
      const otherProjects = useProjectStore.getState().projects.filter(({ id }) => id !== projectId);
      useProjectStore.setState({
        projects: sortProjects(project ? [project, ...otherProjects] : otherProjects),
      });
      return project;
    } finally {
      await deleteUnusedFiles(files, projectId);
    }
  });
}

async function readStoredProjects(): Promise<void> {
  if (useProjectStore.getState().status === 'ready') return;
  try {
    const { projects, unreadableIds } = await readProjectRecords();
    useProjectStore.setState({ status: 'ready', projects: sortProjects(projects), unreadableIds });
  } catch (error) {
    useProjectStore.setState({ status: 'failed' });
    throw error;
  }
}

/** Covers one project or all of them. It never rejects: the records are correct, and the next start retries. */
async function deleteUnusedFiles(files: FilesAdapter, projectId?: string): Promise<void> {
  const { projects, unreadableIds } = useProjectStore.getState();
  try {
    for (const id of projectId === undefined ? await listProjectDirectoryIds(files) : [projectId]) {
      if (!unreadableIds.includes(id)) await deleteUnreferencedFiles(files, id, getProject(id));
    }
    // An unreadable record may refer to any pinned version.
    if (unreadableIds.length > 0) return;
    await unpinOtherModelVersions(
      files,
      projects.map(({ model }) => model.version.id),
    );
  } catch (error) {
    console.warn('Deleting unused project files failed', error);
  }
}

function sortProjects(projects: Project[]): Project[] {
  return [...projects].sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
}
