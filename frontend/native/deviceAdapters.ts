import type { FilesAdapter } from './adapters/filesAdapter';

/** Everything that only a phone can do. Each entry point hands `App` its own implementations. */
export interface DeviceAdapters {
  files: FilesAdapter;
}
