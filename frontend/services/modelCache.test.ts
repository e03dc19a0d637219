import AsyncStorage from '@react-native-async-storage/async-storage';
import { createMemoryFiles, type MemoryFiles } from '../testing/createMemoryFiles';
import { createDownloadableModel } from '../testing/projectBuilders';
import { DeviceStorageError } from './DeviceStorageError';
import {
  clearModelCache,
  loadModelFiles,
  MAX_CACHE_BYTES,
  pinModelVersion,
  replaceModelFiles,
} from './modelCache';

const FILES_PER_VERSION = 2;

let files: MemoryFiles;

beforeEach(() => {
  files = createMemoryFiles();
});

function createVersion(versionId = 'a') {
  return createDownloadableModel(files, versionId).version;
}

/** A version of which two fit in the cache and three do not. */
function createLargeVersion(versionId: string) {
  const fileSizeBytes = MAX_CACHE_BYTES * 0.4;
  files.getSizeBytes = async (path) => (files.contents.has(path) ? fileSizeBytes / FILES_PER_VERSION : null);
  return { ...createVersion(versionId), fileSizeBytes };
}

describe('loadModelFiles', () => {
  it('downloads nothing on a second load', async () => {
    await loadModelFiles(files, createVersion());
    await loadModelFiles(files, createVersion());
    expect(files.download).toHaveBeenCalledTimes(FILES_PER_VERSION);
  });

  it('shares one download between concurrent callers', async () => {
    await Promise.all([loadModelFiles(files, createVersion()), loadModelFiles(files, createVersion())]);
    expect(files.download).toHaveBeenCalledTimes(FILES_PER_VERSION);
  });

  it('replaces a truncated file', async () => {
    files.contents.set('cache/models/a/model.glb', 'g');
    const { modelUri } = await loadModelFiles(files, createVersion());
    expect(files.contents.get(modelUri)).toBe('glb');
  });

  it("rejects a download of the wrong size, such as a Wi-Fi portal's page", async () => {
    const version = createVersion();
    files.sources.set(version.modelFileUrl, '<html></html>');
    await expect(loadModelFiles(files, version)).rejects.toThrow('fileSizeBytes');
  });

  it('refuses a download on a full phone', async () => {
    files.getFreeSpaceBytes = async () => 0;
    await expect(loadModelFiles(files, createVersion())).rejects.toThrow(DeviceStorageError);
  });

  it('opens a cached version on a full phone', async () => {
    const modelFiles = await loadModelFiles(files, createVersion());
    files.getFreeSpaceBytes = async () => 0;
    jest.spyOn(AsyncStorage, 'setItem').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    expect(await loadModelFiles(files, createVersion())).toEqual(modelFiles);
  });

  it('evicts the least recently used version past the size limit', async () => {
    for (const versionId of ['a', 'b', 'a', 'c']) await loadModelFiles(files, createLargeVersion(versionId));
    expect(await files.listDirectory('cache/models')).toEqual(['a', 'c']);
  });
});

describe('pinModelVersion', () => {
  it('keeps a version through eviction', async () => {
    const pinnedVersion = createLargeVersion('a');
    await pinModelVersion(files, pinnedVersion);
    for (const versionId of ['b', 'c', 'd']) await loadModelFiles(files, createLargeVersion(versionId));
    files.sources.clear();
    expect(await loadModelFiles(files, pinnedVersion)).toMatchObject({
      modelUri: 'document/models/a/model.glb',
    });
  });

  it('keeps a version when the user clears the cache', async () => {
    await pinModelVersion(files, createVersion());
    await clearModelCache(files);
    expect([...files.contents.keys()]).toEqual([
      'document/models/a/model.glb',
      'document/models/a/shade.json',
    ]);
  });
});

describe('replaceModelFiles', () => {
  it('replaces a corrupt pinned file of the right size', async () => {
    await pinModelVersion(files, createVersion());
    files.contents.set('document/models/a/model.glb', 'xxx');
    await replaceModelFiles(files, createVersion());
    expect(files.contents.get('document/models/a/model.glb')).toBe('glb');
  });

  it('keeps the pinned file when the download fails', async () => {
    const version = createVersion();
    await pinModelVersion(files, version);
    files.sources.clear();
    await expect(replaceModelFiles(files, version)).rejects.toMatchObject({ code: 'unreachable' });
    expect(files.contents.get('document/models/a/model.glb')).toBe('glb');
  });
});
