import type { Readable } from 'node:stream';

/** Both offsets are inclusive, as in an HTTP Range header. */
export interface ByteRange {
  start: number;
  end: number;
}

export interface ListedObject {
  key: string;
  modifiedAt: Date;
}

/** Keys are relative paths with forward slashes, built from ids and never from a client's file name. */
export interface ObjectStore {
  /** The object appears whole or not at all. */
  put(key: string, content: Buffer | Readable): Promise<void>;
  /** Rejects when the object does not exist. */
  get(key: string, range?: ByteRange): Promise<Readable>;
  /** Returns null when the object does not exist. */
  getSizeBytes(key: string): Promise<number | null>;
  /** Yields every object whose key starts with `${directoryKey}/`, in no particular order. */
  listObjects(directoryKey: string): AsyncIterable<ListedObject>;
  /** Deletes every object whose key starts with `${directoryKey}/`. */
  deleteDirectory(directoryKey: string): Promise<void>;
}

/** Throws for a key that could name the whole store, or something outside it. */
export function checkKey(key: string): string {
  if (key.split(/[/\\]/).some((segment) => ['', '.', '..'].includes(segment))) {
    throw new Error(`key must be a path inside the store; received "${key}"`);
  }
  return key;
}
