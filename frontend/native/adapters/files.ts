/**
 * A path under one of the app's two directories. The system may purge `cache`, never `document`.
 * Stored paths have this form because iOS moves the app's container on update.
 */
export type StoragePath = `${'cache' | 'document'}/${string}`;

export interface TransferOptions {
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (transferredBytes: number, totalBytes: number) => void;
}

export interface UploadOptions extends TransferOptions {
  method: 'POST' | 'PUT';
  /** Text fields of the multipart body, whose file part is named `file`. */
  fields?: Record<string, string>;
}

/** Methods that write create missing parent directories and replace an existing file. */
export interface FilesAdapter {
  /** A URI that images, video players, renderers and the share sheet can open. */
  getUri(path: StoragePath): Promise<string>;
  /** Null when the file does not exist. */
  getSizeBytes(path: StoragePath): Promise<number | null>;
  getFreeSpaceBytes(): Promise<number>;
  readBytes(uri: string): Promise<ArrayBuffer>;
  writeText(path: StoragePath, text: string): Promise<void>;
  copyFile(sourceUri: string, path: StoragePath): Promise<void>;
  moveFile(sourcePath: StoragePath, path: StoragePath): Promise<void>;
  /** Deletes a file, or a directory with its content. A missing path is not an error. */
  deletePath(path: StoragePath): Promise<void>;
  /** The names of a directory's children; empty when it does not exist. */
  listDirectory(path: StoragePath): Promise<string[]>;
  /** Rejects on a status outside 2xx, and may then leave a partial file. */
  download(url: string, path: StoragePath, options: TransferOptions): Promise<void>;
  /** Resolves for any status. */
  upload(sourceUri: string, url: string, options: UploadOptions): Promise<{ status: number; body: string }>;
}
