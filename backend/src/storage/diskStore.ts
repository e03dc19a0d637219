import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { ObjectStore } from './objectStore.ts';

export function createDiskStore(directory: string): ObjectStore {
  const rootDirectory = path.resolve(directory);

  function resolveKey(key: string): string {
    const filePath = path.resolve(rootDirectory, key);
    if (!filePath.startsWith(rootDirectory + path.sep)) {
      throw new Error(`key must be a path inside the store; received "${key}"`);
    }
    return filePath;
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
      try {
        return (await stat(resolveKey(key))).size;
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
        throw error;
      }
    },

    async deleteDirectory(directoryKey) {
      await rm(resolveKey(directoryKey), { recursive: true, force: true });
    },
  };
}
