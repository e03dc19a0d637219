import { Directory, File, Paths, UploadType } from 'expo-file-system';
import type { FilesAdapter, StoragePath } from '../adapters/files';

function resolvePath(path: StoragePath): string {
  const [root, ...segments] = path.split('/');
  return Paths.join(root === 'cache' ? Paths.cache : Paths.document, ...segments);
}

function prepareFile(path: StoragePath): File {
  const file = new File(resolvePath(path));
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const phoneFiles: FilesAdapter = {
  getUri: async (path) => resolvePath(path),

  async getSizeBytes(path) {
    const file = new File(resolvePath(path));
    return file.exists ? file.size : null;
  },

  getFreeSpaceBytes: async () => Paths.availableDiskSpace,
  readBytes: (uri) => new File(uri).arrayBuffer(),
  writeText: async (path, text) => prepareFile(path).write(text),
  copyFile: async (sourceUri, path) => new File(sourceUri).copy(prepareFile(path), { overwrite: true }),
  moveFile: async (sourcePath, path) =>
    new File(resolvePath(sourcePath)).move(prepareFile(path), { overwrite: true }),

  async deletePath(path) {
    const uri = resolvePath(path);
    const { exists, isDirectory } = Paths.info(uri);
    if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
  },

  async listDirectory(path) {
    const directory = new Directory(resolvePath(path));
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  async download(url, path, { headers, signal, onProgress }) {
    await File.downloadFileAsync(url, prepareFile(path), {
      headers,
      signal,
      idempotent: true,
      onProgress: ({ bytesWritten, totalBytes }) => onProgress(bytesWritten, totalBytes),
    });
  },

  upload: (sourceUri, url, { method, fields, headers, signal, onProgress }) =>
    new File(sourceUri).upload(url, {
      httpMethod: method,
      uploadType: UploadType.MULTIPART,
      // Native code defaults to the file's name, although the types document `file`.
      fieldName: 'file',
      parameters: fields,
      // A background session waits for connectivity and never fails, which would hide a lost connection.
      sessionType: 'foreground',
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent, totalBytes),
    }),
};
