import { readdir } from 'node:fs/promises';
import type { TestServer } from './testServer.ts';

/** The sorted file names, without their directories. */
export async function listStoredFiles(server: TestServer): Promise<string[]> {
  const entries = await readdir(server.config.STORAGE_DIRECTORY, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map(({ name }) => name)
    .sort();
}

export async function countStoredFiles(server: TestServer): Promise<number> {
  return (await listStoredFiles(server)).length;
}
