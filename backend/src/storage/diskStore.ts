import { randomUUID } from 'node:crypto';
import { mkdir, open, opendir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { checkKey, type ListedObject, type ObjectStore } from './objectStore.ts';

/** For `catch`: a missing path becomes null. */
function ignoreMissingPath(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

export function createDiskStore(directory: string): ObjectStore {
  const resolveKey = (key: string): string => path.resolve(directory, checkKey(key));

  async function* listObjects(directoryKey: string): AsyncIterable<ListedObject> {
    for await (const entry of (await opendir(resolveKey(directoryKey)).catch(ignoreMissingPath)) ?? []) {
      const key = `${directoryKey}/${entry.name}`;
      const stats = await stat(resolveKey(key)).catch(ignoreMissingPath);
      if (stats?.isDirectory()) yield* listObjects(key);
      else if (stats) yield { key, modifiedAt: stats.mtime };
    }
  }

  return {
    async put(key, content) {
      const filePath = resolveKey(key);
      const temporaryPath = `${filePath}.${randomUUID()}.partial`;
      await mkdir(path.dirname(filePath), { recursive: true });
      try {
        await writeFile(temporaryPath, content, { flush: true });
        await rename(temporaryPath, filePath);
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },

    async get(key, range) {
      const file = await open(resolveKey(key));
      return file.createReadStream(range);
    },

    async getSizeBytes(key) {
      return (await stat(resolveKey(key)).catch(ignoreMissingPath))?.size ?? null;
    },

    listObjects,

    async deleteDirectory(directoryKey) {
      await rm(resolveKey(directoryKey), { recursive: true, force: true });
    },
  };
}
