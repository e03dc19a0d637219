import type { ObjectStore } from '../../src/storage/objectStore.ts';

export async function listKeys(store: ObjectStore, directoryKey: string): Promise<string[]> {
  const keys = [];
  for await (const { key } of store.listObjects(directoryKey)) keys.push(key);
  return keys.sort();
}
