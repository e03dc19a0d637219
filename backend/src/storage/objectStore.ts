import type { Readable } from 'node:stream';

/** Both offsets are inclusive, as in an HTTP Range header. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Keys are relative paths with forward slashes, built from ids and never from a client's file name. */
export interface ObjectStore {
  /** The object appears whole or not at all. */
  put(key: string, content: Buffer | Readable): Promise<void>;
  /** Rejects when the object does not exist. */
  get(key: string, range?: ByteRange): Promise<Readable>;
  /** Returns null when the object does not exist. */
  getSizeBytes(key: string): Promise<number | null>;
  /** Deletes every object whose key starts with `${directoryKey}/`. */
  deleteDirectory(directoryKey: string): Promise<void>;
}
