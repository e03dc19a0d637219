import type { FilesAdapter } from '../native/adapters/files';

export interface MemoryFiles extends FilesAdapter {
  /** File content by storage path. A stored file's URI is its path. */
  contents: Map<string, string>;
  /** File content outside the app's directories, by URL or URI. */
  sources: Map<string, string>;
}

export function createMemoryFiles(): MemoryFiles {
  const contents = new Map<string, string>();
  const sources = new Map<string, string>();

  function readContent(uri: string) {
    const content = contents.get(uri) ?? sources.get(uri);
    if (content === undefined) throw new Error(`No file at ${uri}`);
    return content;
  }

  const listDescendants = (path: string) => [...contents.keys()].filter((key) => key.startsWith(`${path}/`));

  return {
    contents,
    sources,
    getUri: async (path) => path,
    getSizeBytes: async (path) => contents.get(path)?.length ?? null,
    getFreeSpaceBytes: async () => Infinity,
    readBytes: async (uri) => new TextEncoder().encode(readContent(uri)).buffer,
    writeText: async (path, text) => void contents.set(path, text),
    copyFile: async (sourceUri, path) => void contents.set(path, readContent(sourceUri)),
    async moveFile(sourcePath, path) {
      contents.set(path, readContent(sourcePath));
      contents.delete(sourcePath);
    },
    deletePath: async (path) => [path, ...listDescendants(path)].forEach((key) => contents.delete(key)),
    listDirectory: async (path) => [
      ...new Set(listDescendants(path).map((key) => key.slice(path.length + 1).split('/')[0])),
    ],
    download: jest.fn(async (url, path) => void contents.set(path, readContent(url))),
    upload: jest.fn(async () => ({ status: 204, body: '' })),
  };
}
