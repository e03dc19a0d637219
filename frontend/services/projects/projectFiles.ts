import { randomUUID } from 'expo-crypto';
import type { FilesAdapter, StoragePath } from '../../native/adapters/files';
import type { Project, ProjectMedia } from '../../types/project';

const PROJECTS_DIRECTORY = 'document/projects';
export const IMAGE_NAMES = ['thumbnail', 'referencePhoto'] as const;

const MIME_TYPE_BY_EXTENSION: Record<string, string> = {
  jpg: 'image/jpeg',
  jpeg: 'image/jpeg',
  png: 'image/png',
  webp: 'image/webp',
  mp4: 'video/mp4',
  mov: 'video/quicktime',
};
const DEFAULT_EXTENSIONS = { photo: 'jpg', video: 'mp4' };

/** Copies to a new name, so that an interrupted save never overwrites a file that a stored record refers to. */
export async function copyProjectFile(
  files: FilesAdapter,
  projectId: string,
  sourceUri: string,
  type: ProjectMedia['type'],
  fileId: string = randomUUID(),
): Promise<StoragePath> {
  const path: StoragePath = `${PROJECTS_DIRECTORY}/${projectId}/${fileId}.${getExtension(sourceUri, type)}`;
  await files.copyFile(sourceUri, path);
  return path;
}

/** The file name without its extension, which identifies an image on every phone of an account. */
export function getProjectFileId(path: StoragePath): string {
  return path.slice(path.lastIndexOf('/') + 1, path.lastIndexOf('.'));
}

export function getMediaMimeType({ path, type }: Pick<ProjectMedia, 'path' | 'type'>): string {
  return MIME_TYPE_BY_EXTENSION[getExtension(path, type)];
}

export function listProjectDirectoryIds(files: FilesAdapter): Promise<string[]> {
  return files.listDirectory(PROJECTS_DIRECTORY);
}

/** Deletes the files of `projectId` that `project` does not refer to, which is all of them if it is undefined. */
export async function deleteUnreferencedFiles(
  files: FilesAdapter,
  projectId: string,
  project: Project | undefined,
): Promise<void> {
  const directory: StoragePath = `${PROJECTS_DIRECTORY}/${projectId}`;
  if (!project) return files.deletePath(directory);
  const referencedPaths = new Set([
    ...Object.values(project.imagePaths),
    ...project.media.map(({ path }) => path),
  ]);
  for (const name of await files.listDirectory(directory)) {
    const path: StoragePath = `${directory}/${name}`;
    if (!referencedPaths.has(path)) await files.deletePath(path);
  }
}

/** iOS selects a video's decoder and a shared file's type by extension. */
function getExtension(uri: string, type: ProjectMedia['type']): string {
  const extension = uri.slice(uri.lastIndexOf('.') + 1).toLowerCase();
  return Object.hasOwn(MIME_TYPE_BY_EXTENSION, extension) ? extension : DEFAULT_EXTENSIONS[type];
}
