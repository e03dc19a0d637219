import axios from 'axios';
import type { FilesAdapter, StoragePath } from '../../native/adapters/files';

// Files live in the Cache API under their path, so that they survive a reload as a phone's files survive a restart.
const CACHE_NAME = 'sunplot-files';
const objectUrlByPath = new Map<string, string>();

async function readBlob(path: StoragePath): Promise<Blob | undefined> {
  const response = await (await caches.open(CACHE_NAME)).match(`/${path}`);
  return response?.blob();
}

async function writeBlob(path: StoragePath, blob: Blob): Promise<void> {
  await (await caches.open(CACHE_NAME)).put(`/${path}`, new Response(blob));
  objectUrlByPath.delete(path);
}

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function listStoredPaths(): Promise<string[]> {
  const requests = await (await caches.open(CACHE_NAME)).keys();
  return requests.map((request) => decodeURI(new URL(request.url).pathname.slice(1)));
}

export const browserFiles: FilesAdapter = {
  async getUri(path) {
    const blob = await readBlob(path);
    // Like a phone, this returns a URI for a missing file; opening it fails.
    if (!blob) return `blob:missing/${path}`;
    const objectUrl = objectUrlByPath.get(path) ?? URL.createObjectURL(blob);
    objectUrlByPath.set(path, objectUrl);
    return objectUrl;
  },

  getSizeBytes: async (path) => (await readBlob(path))?.size ?? null,

  async getFreeSpaceBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },

  readBytes: async (uri) => (await fetchBlob(uri)).arrayBuffer(),
  writeText: (path, text) => writeBlob(path, new Blob([text])),
  copyFile: async (sourceUri, path) => writeBlob(path, await fetchBlob(sourceUri)),

  async moveFile(sourcePath, path) {
    await browserFiles.copyFile(await browserFiles.getUri(sourcePath), path);
    await browserFiles.deletePath(sourcePath);
  },

  async deletePath(path) {
    const cache = await caches.open(CACHE_NAME);
    const storedPaths = (await listStoredPaths()).filter((storedPath) =>
      `${storedPath}/`.startsWith(`${path}/`),
    );
    await Promise.all(storedPaths.map((storedPath) => cache.delete(`/${storedPath}`)));
  },

  async listDirectory(path) {
    const descendants = (await listStoredPaths()).filter((storedPath) => storedPath.startsWith(`${path}/`));
    return [...new Set(descendants.map((descendant) => descendant.slice(path.length + 1).split('/')[0]))];
  },

  async download(url, path, { headers, signal, onProgress }) {
    const response = await axios.get<Blob>(url, {
      headers,
      signal,
      responseType: 'blob',
      onDownloadProgress: ({ loaded, total }) => onProgress(loaded, total ?? -1),
    });
    await writeBlob(path, response.data);
  },

  async upload(sourceUri, url, { method, fields = {}, headers, signal, onProgress }) {
    const form = new FormData();
    for (const [name, value] of Object.entries(fields)) form.append(name, value);
    form.append('file', await fetchBlob(sourceUri), 'upload');
    const response = await axios.request<string>({
      url,
      method,
      headers,
      signal,
      data: form,
      responseType: 'text',
      validateStatus: null,
      onUploadProgress: ({ loaded, total }) => onProgress(loaded, total ?? -1),
    });
    return { status: response.status, body: response.data };
  },
};
