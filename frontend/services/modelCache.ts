import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { SHADE_FILE_NAME } from '../../backend/src/rules/houseShade';
import type { FilesAdapter, StoragePath } from '../native/adapters/files';
import type { ModelVersion } from '../types/catalog';
import { DeviceStorageError } from './DeviceStorageError';
import { downloadFile } from './fileTransfer';

/** Viewed models. The oldest are evicted past `MAX_CACHE_BYTES`. */
const CACHE_DIRECTORY: StoragePath = 'cache/models';
/** Saved projects' models, which are never evicted. */
const PINNED_DIRECTORY: StoragePath = 'document/models';
const RECENT_VERSIONS_KEY = 'sunplot.recentModelVersions';
export const MAX_CACHE_BYTES = 200_000_000;
/** A download never takes the last space, which projects and queued requests need. */
const RESERVED_SPACE_BYTES = 10_000_000;

export interface ModelFiles {
  modelUri: string;
  glassUri: string | null;
}

/** Download progress from 0 to 1, by version id. */
export const useDownloadProgressStore = create<Record<string, number | undefined>>(() => ({}));

const pendingLoads = new Map<string, Promise<StoragePath>>();

function listVersionFiles(version: ModelVersion): { name: string; url: string }[] {
  const glassFiles = version.glassFileUrl === null ? [] : [{ name: 'glass.glb', url: version.glassFileUrl }];
  return [
    { name: 'model.glb', url: version.modelFileUrl },
    ...glassFiles,
    { name: SHADE_FILE_NAME, url: version.shadeFileUrl },
  ];
}

async function getDirectorySize(files: FilesAdapter, directory: StoragePath): Promise<number> {
  const names = await files.listDirectory(directory);
  const sizes = await Promise.all(names.map((name) => files.getSizeBytes(`${directory}/${name}`)));
  return sizes.reduce<number>((total, size) => total + (size ?? 0), 0);
}

async function isVersionComplete(
  files: FilesAdapter,
  version: ModelVersion,
  directory: StoragePath,
): Promise<boolean> {
  return (await getDirectorySize(files, directory)) === version.fileSizeBytes;
}

/** Without this check, a download that fills the phone would be reported as a lost connection. */
async function assertFreeSpace(files: FilesAdapter, { fileSizeBytes }: ModelVersion): Promise<void> {
  const freeBytes = await files.getFreeSpaceBytes();
  if (freeBytes < fileSizeBytes + RESERVED_SPACE_BYTES) {
    throw new DeviceStorageError(`fileSizeBytes ${fileSizeBytes} does not fit in freeBytes ${freeBytes}`);
  }
}

async function downloadVersion(
  files: FilesAdapter,
  version: ModelVersion,
  directory: StoragePath,
): Promise<void> {
  await files.deletePath(directory);
  await assertFreeSpace(files, version);
  useDownloadProgressStore.setState({ [version.id]: 0 });
  for (const { name, url } of listVersionFiles(version)) {
    const completedBytes = await getDirectorySize(files, directory);
    await downloadFile(files, url, `${directory}/${name}`, {
      onProgress: (bytes) =>
        useDownloadProgressStore.setState({
          [version.id]: Math.min(1, (completedBytes + bytes) / version.fileSizeBytes),
        }),
    });
  }
  if (!(await isVersionComplete(files, version, directory))) {
    throw new Error(
      `Downloaded files of model version ${version.id} do not total fileSizeBytes ${version.fileSizeBytes}`,
    );
  }
}

/** Marks `versionId` as the most recently used, and evicts the least recently used past the size limit. */
async function recordCacheUse(files: FilesAdapter, versionId: string): Promise<void> {
  const previousIds = JSON.parse((await AsyncStorage.getItem(RECENT_VERSIONS_KEY)) ?? '[]') as string[];
  const cachedIds = await files.listDirectory(CACHE_DIRECTORY);
  const keptIds: string[] = [];
  let totalBytes = 0;
  for (const id of new Set([
    versionId,
    ...previousIds.filter((id) => cachedIds.includes(id)),
    ...cachedIds,
  ])) {
    totalBytes += await getDirectorySize(files, `${CACHE_DIRECTORY}/${id}`);
    if (totalBytes <= MAX_CACHE_BYTES || pendingLoads.has(id)) keptIds.push(id);
    else await files.deletePath(`${CACHE_DIRECTORY}/${id}`);
  }
  await AsyncStorage.setItem(RECENT_VERSIONS_KEY, JSON.stringify(keptIds));
}

/** The directory that holds all of a version's files, or null. It downloads nothing. */
export async function findStoredVersionDirectory(
  files: FilesAdapter,
  version: ModelVersion,
): Promise<StoragePath | null> {
  for (const parentDirectory of [PINNED_DIRECTORY, CACHE_DIRECTORY]) {
    const directory: StoragePath = `${parentDirectory}/${version.id}`;
    if (await isVersionComplete(files, version, directory)) return directory;
  }
  return null;
}

async function findOrDownloadVersion(files: FilesAdapter, version: ModelVersion): Promise<StoragePath> {
  const storedDirectory = await findStoredVersionDirectory(files, version);
  if (storedDirectory?.startsWith(PINNED_DIRECTORY)) return storedDirectory;
  const cacheDirectory: StoragePath = `${CACHE_DIRECTORY}/${version.id}`;
  if (!storedDirectory) await downloadVersion(files, version, cacheDirectory);
  // A cached model must open on a phone that is too full to record its use.
  await recordCacheUse(files, version.id).catch(() => undefined);
  return cacheDirectory;
}

/** Concurrent callers, such as a prefetch and the AR screen, share one download. */
function loadVersionDirectory(files: FilesAdapter, version: ModelVersion): Promise<StoragePath> {
  const load =
    pendingLoads.get(version.id) ??
    findOrDownloadVersion(files, version).finally(() => pendingLoads.delete(version.id));
  pendingLoads.set(version.id, load);
  return load;
}

export async function loadModelFiles(files: FilesAdapter, version: ModelVersion): Promise<ModelFiles> {
  const directory = await loadVersionDirectory(files, version);
  return {
    modelUri: await files.getUri(`${directory}/model.glb`),
    glassUri: version.glassFileUrl === null ? null : await files.getUri(`${directory}/glass.glb`),
  };
}

/** Copies a version out of the cache, downloading it first if needed. */
export async function pinModelVersion(files: FilesAdapter, version: ModelVersion): Promise<void> {
  const pinnedDirectory: StoragePath = `${PINNED_DIRECTORY}/${version.id}`;
  const sourceDirectory = await loadVersionDirectory(files, version);
  if (sourceDirectory === pinnedDirectory) return;
  for (const { name } of listVersionFiles(version)) {
    await files.copyFile(await files.getUri(`${sourceDirectory}/${name}`), `${pinnedDirectory}/${name}`);
  }
}

export async function unpinOtherModelVersions(files: FilesAdapter, keptVersionIds: string[]): Promise<void> {
  for (const id of await files.listDirectory(PINNED_DIRECTORY)) {
    if (!keptVersionIds.includes(id)) await files.deletePath(`${PINNED_DIRECTORY}/${id}`);
  }
}

/** Replaces stored files that a renderer could not parse. A pinned copy is kept until the download succeeds. */
export async function replaceModelFiles(files: FilesAdapter, version: ModelVersion): Promise<void> {
  await downloadVersion(files, version, `${CACHE_DIRECTORY}/${version.id}`);
  const pinnedDirectory: StoragePath = `${PINNED_DIRECTORY}/${version.id}`;
  if ((await files.listDirectory(pinnedDirectory)).length === 0) return;
  await files.deletePath(pinnedDirectory);
  await pinModelVersion(files, version);
}

export async function getModelStorageUsage(
  files: FilesAdapter,
): Promise<{ cachedBytes: number; pinnedBytes: number }> {
  const [cachedBytes, pinnedBytes] = await Promise.all(
    [CACHE_DIRECTORY, PINNED_DIRECTORY].map(async (directory) => {
      const ids = await files.listDirectory(directory);
      const sizes = await Promise.all(ids.map((id) => getDirectorySize(files, `${directory}/${id}`)));
      return sizes.reduce((total, size) => total + size, 0);
    }),
  );
  return { cachedBytes, pinnedBytes };
}

export function clearModelCache(files: FilesAdapter): Promise<void> {
  return files.deletePath(CACHE_DIRECTORY);
}
