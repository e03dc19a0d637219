import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Project } from '../../types/project';

/** Increment on an incompatible change to `Project`, and convert the older records in `readProjectRecord`. */
export const PROJECT_SCHEMA_VERSION = 1;
/** One entry per project: a write replaces it atomically and cannot damage another project. */
export const PROJECT_KEY_PREFIX = 'sunplot.project:';

interface ProjectRecord {
  schemaVersion: number;
  project: Project;
}

export async function readProjectRecords(): Promise<{ projects: Project[]; unreadableIds: string[] }> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PROJECT_KEY_PREFIX));
  const ids = keys.map((key) => key.slice(PROJECT_KEY_PREFIX.length));
  const results = await Promise.allSettled(ids.map(readProjectRecord));
  return {
    projects: results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : [])),
    unreadableIds: ids.filter((_, index) => results[index].status === 'rejected'),
  };
}

export function writeProjectRecord(project: Project): Promise<void> {
  const record: ProjectRecord = { schemaVersion: PROJECT_SCHEMA_VERSION, project };
  return AsyncStorage.setItem(PROJECT_KEY_PREFIX + project.id, JSON.stringify(record));
}

export function deleteProjectRecord(projectId: string): Promise<void> {
  return AsyncStorage.removeItem(PROJECT_KEY_PREFIX + projectId);
}

async function readProjectRecord(projectId: string): Promise<Project> {
  const json = await AsyncStorage.getItem(PROJECT_KEY_PREFIX + projectId);
  const { schemaVersion, project } = JSON.parse(json ?? '{}') as Partial<ProjectRecord>;
  if (schemaVersion !== PROJECT_SCHEMA_VERSION || project?.id !== projectId) {
    throw new Error(`Record of project ${projectId} is unreadable; schemaVersion is ${schemaVersion}`);
  }
  return project;
}
