import type { ArAdapter } from './adapters/ar';
import type { CameraAdapter } from './adapters/camera';
import type { FilesAdapter } from './adapters/filesAdapter';
import type { MediaLibraryAdapter } from './adapters/mediaLibrary';
import type { SharingAdapter } from './adapters/sharing';

/** Everything that only a phone can do. Each entry point hands `App` its own implementations. */
export interface DeviceAdapters {
  ar: ArAdapter;
  camera: CameraAdapter;
  files: FilesAdapter;
  mediaLibrary: MediaLibraryAdapter;
  sharing: SharingAdapter;
}
