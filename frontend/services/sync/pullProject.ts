import type { AnchorRecord } from '../../geometry/anchorRecord';
import type { StoragePath } from '../../native/adapters/files';
import type { ApiSchemas } from '../../types/apiOperations';
import type { ProjectImageName } from '../../types/project';
import { downloadFile } from '../fileTransfer';
import { loadModelFiles } from '../modelCache';
import { getProjectFileId } from '../projects/projectFiles';
import { getLocalProject, updateLocalProject, writeLocalProject, type SyncContext } from './syncContext';
import {
  createSyncState,
  getSyncedFields,
  hasChangedFields,
  withFileState,
  withBase,
  type AccountProject,
} from './syncState';

type RemoteProject = ApiSchemas['Project'];
type RemoteFile = ApiSchemas['Media'];

const EXTENSION_BY_MIME_TYPE: Record<string, string> = {
  'image/jpeg': 'jpg',
  'video/mp4': 'mp4',
  'video/quicktime': 'mov',
};

/** Takes the server's fields, and keeps the local media and any image that the server still names. */
function mergeFields(
  remote: RemoteProject,
  current: AccountProject | undefined,
  accountId: string,
): AccountProject {
  const {
    revision,
    media: _media,
    modelVersionId: _versionId,
    thumbnailId,
    referencePhotoId,
    anchor,
    ...fields
  } = remote;
  const getKeptImagePath = (name: ProjectImageName): StoragePath | null => {
    const path = current?.imagePaths[name];
    return path && getProjectFileId(path) === remote[`${name}Id`] ? path : null;
  };
  const project: AccountProject = {
    ...fields,
    // The server stores the record without reading it.
    anchor: anchor as AnchorRecord | null,
    imagePaths: {
      thumbnail: getKeptImagePath('thumbnail'),
      referencePhoto: getKeptImagePath('referencePhoto'),
    },
    media: current?.media ?? [],
    sync: current?.sync ?? createSyncState(accountId),
  };
  return withBase(project, {
    revision,
    fields: { ...getSyncedFields(project), thumbnailId, referencePhotoId },
  });
}

/** An edit made during the download is kept; sending it then resolves the conflict. */
export async function pullFields(context: SyncContext, remote: RemoteProject): Promise<void> {
  if (getLocalProject(context)?.sync.base?.revision === remote.revision) return;
  // A transaction copies the model out of the cache, and must not wait for the network.
  await loadModelFiles(context.files, remote.model.version);
  await writeLocalProject(context, async (current) =>
    current && hasChangedFields(current) ? current : mergeFields(remote, current, context.accountId),
  );
}

function addFile(
  project: AccountProject,
  { id, type, durationS, createdAt }: RemoteFile,
  path: StoragePath,
): AccountProject {
  if (type === 'photo' || type === 'video') {
    const media = [...project.media, { id, type, path, durationS, createdAt }];
    return {
      ...project,
      media: media.sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt)),
    };
  }
  return { ...project, imagePaths: { ...project.imagePaths, [type]: path } };
}

function isFileMissing(project: AccountProject, { id, type }: RemoteFile): boolean {
  if (project.sync.fileStates[id]) return false;
  return type === 'photo' || type === 'video' || getSyncedFields(project)[`${type}Id`] === id;
}

async function pullFile(context: SyncContext, file: RemoteFile): Promise<void> {
  const { files, requestOptions } = context;
  const downloadPath: StoragePath = `cache/project-downloads/${file.id}.${EXTENSION_BY_MIME_TYPE[file.mimeType]}`;
  try {
    await downloadFile(files, file.url, downloadPath, requestOptions);
    await updateLocalProject(context, async (current, importFile) => {
      if (!isFileMissing(current, file)) return current;
      const path = await importFile(
        await files.getUri(downloadPath),
        file.type === 'video' ? 'video' : 'photo',
        file.id,
      );
      return withFileState(addFile(current, file, path), file.id, { status: 'stored' });
    });
  } finally {
    await files.deletePath(downloadPath);
  }
}

/** Removes the photos and videos that were deleted elsewhere, and downloads new files one by one. */
export async function pullFiles(context: SyncContext, remoteFiles: RemoteFile[]): Promise<void> {
  const project = getLocalProject(context);
  if (!project) return;

  for (const { id } of project.media) {
    if (project.sync.fileStates[id]?.status !== 'stored' || remoteFiles.some((file) => file.id === id))
      continue;
    await updateLocalProject(context, (current) =>
      withFileState({ ...current, media: current.media.filter((item) => item.id !== id) }, id, undefined),
    );
  }
  const missingFiles = remoteFiles.filter((file) => isFileMissing(project, file));
  const videos = missingFiles.filter(({ type }) => type === 'video');
  const pictures = missingFiles.filter(({ type }) => type !== 'video');
  for (const file of [...pictures, ...videos]) await pullFile(context, file);
}
