import { randomUUID } from 'expo-crypto';
import type { StoragePath } from '../../native/adapters/files';
import type { ApiSchemas } from '../../types/apiOperations';
import type {
  FileSyncState,
  Project,
  ProjectImageName,
  ProjectSyncState,
  SyncedFields,
} from '../../types/project';
import { getProjectFileId, IMAGE_NAMES } from '../projects/projectFiles';

/** A project that belongs to an account. */
export type AccountProject = Project & { sync: ProjectSyncState };

export interface ProjectFile {
  id: string;
  type: ApiSchemas['MediaType'];
  path: StoragePath;
  durationS: number | null;
  createdAt: string;
}

export function createSyncState(accountId: string): ProjectSyncState {
  return { accountId, writerId: randomUUID(), base: null, fileStates: {} };
}

export function isAccountProject(project: Project | undefined, accountId: string): project is AccountProject {
  return project?.sync?.accountId === accountId;
}

export function withSyncState(project: AccountProject, changes: Partial<ProjectSyncState>): AccountProject {
  return { ...project, sync: { ...project.sync, ...changes } };
}

/** An undefined `state` removes the entry. */
export function withFileState(
  project: AccountProject,
  fileId: string,
  state: FileSyncState | undefined,
): AccountProject {
  const { [fileId]: _previousState, ...otherStates } = project.sync.fileStates;
  return withSyncState(project, { fileStates: state ? { ...otherStates, [fileId]: state } : otherStates });
}

function listImageIds(base: ProjectSyncState['base']): string[] {
  return IMAGE_NAMES.flatMap((name) => base?.fields[`${name}Id`] ?? []);
}

/** The server deletes an image when a revision stops naming it, so its state is dropped here. */
export function withBase(project: AccountProject, base: ProjectSyncState['base']): AccountProject {
  const replacedIds = listImageIds(project.sync.base).filter((id) => !listImageIds(base).includes(id));
  const keptStates = Object.entries(project.sync.fileStates).filter(([id]) => !replacedIds.includes(id));
  return withSyncState(project, { base, fileStates: Object.fromEntries(keptStates) });
}

function getImageId({ imagePaths, sync }: AccountProject, name: ProjectImageName): string | null {
  const path = imagePaths[name];
  if (path) return getProjectFileId(path);
  // An image that another phone has yet to upload is missing here, but was not removed here.
  const baseId = sync.base?.fields[`${name}Id`] ?? null;
  return baseId !== null && sync.fileStates[baseId] ? null : baseId;
}

function getEditableFields(project: Project): Omit<SyncedFields, 'thumbnailId' | 'referencePhotoId'> {
  const { name, plotLabel, lat, lng, timeZone, plotWidthM, plotDepthM, plotHeadingDeg } = project;
  const { headingDeg, offsetX, offsetZ, elevationM, pool, anchor, model } = project;
  return {
    ...{ name, plotLabel, lat, lng, timeZone, plotWidthM, plotDepthM, plotHeadingDeg },
    ...{ headingDeg, offsetX, offsetZ, elevationM, pool },
    anchor: anchor && { ...anchor },
    modelVersionId: model.version.id,
  };
}

export function getSyncedFields(project: AccountProject): SyncedFields {
  return {
    ...getEditableFields(project),
    thumbnailId: getImageId(project, 'thumbnail'),
    referencePhotoId: getImageId(project, 'referencePhoto'),
  };
}

/** Ignores images, photos and videos, which arrive separately from an edit. */
export function haveSameFields(first: Project, second: Project): boolean {
  return JSON.stringify(getEditableFields(first)) === JSON.stringify(getEditableFields(second));
}

export function hasChangedFields(project: AccountProject): boolean {
  return JSON.stringify(getSyncedFields(project)) !== JSON.stringify(project.sync.base?.fields);
}

/** Images first, because they are small and a project's card shows them. */
function listProjectFiles({ imagePaths, media, createdAt }: Project): ProjectFile[] {
  const images = IMAGE_NAMES.flatMap((type) => {
    const path = imagePaths[type];
    return path ? [{ id: getProjectFileId(path), type, path, durationS: null, createdAt }] : [];
  });
  return [...images, ...media];
}

/** The server accepts an image only after a revision names it. */
export function listFilesToUpload(project: AccountProject): ProjectFile[] {
  const { base, fileStates } = project.sync;
  return listProjectFiles(project)
    .filter(({ id, type }) => type === 'photo' || type === 'video' || listImageIds(base).includes(id))
    .filter(({ id }) => (fileStates[id]?.status ?? 'sending') === 'sending');
}

/** Photos and videos that the server may hold and that the project no longer has. */
export function listDeletedFileIds({ media, sync }: AccountProject): string[] {
  const keptIds = [...media.map(({ id }) => id), ...listImageIds(sync.base)];
  return Object.keys(sync.fileStates).filter((id) => !keptIds.includes(id));
}

export function listFileRejectionCodes(project: AccountProject): string[] {
  return listProjectFiles(project).flatMap(({ id }) => {
    const state = project.sync.fileStates[id];
    return state?.status === 'rejected' ? [state.code] : [];
  });
}

export function hasChangesToSend(project: AccountProject): boolean {
  return (
    hasChangedFields(project) ||
    listFilesToUpload(project).length > 0 ||
    listDeletedFileIds(project).length > 0
  );
}

export function matchesRevision(
  { sync }: AccountProject,
  { revision, mediaIds }: ApiSchemas['ProjectRevision'],
): boolean {
  const storedIds = Object.keys(sync.fileStates).filter((id) => sync.fileStates[id]?.status === 'stored');
  return (
    sync.base?.revision === revision &&
    storedIds.length === mediaIds.length &&
    mediaIds.every((id) => storedIds.includes(id))
  );
}
