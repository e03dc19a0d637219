import type { ArAdapter } from './adapters/ar';
import type { CameraAdapter } from './adapters/camera';
import type { FilesAdapter } from './adapters/filesAdapter';
import type { LocationAdapter } from './adapters/location';
import type { MapAdapter } from './adapters/map';
import type { MediaLibraryAdapter } from './adapters/mediaLibrary';
import type { SharingAdapter } from './adapters/sharing';
import type { AppleSignInAdapter, GoogleSignInAdapter, TokenStorageAdapter } from './adapters/signIn';

/** Everything that only a phone can do. Each entry point hands `App` its own implementations. */
export interface DeviceAdapters {
  ar: ArAdapter;
  camera: CameraAdapter;
  files: FilesAdapter;
  location: LocationAdapter;
  map: MapAdapter;
  mediaLibrary: MediaLibraryAdapter;
  sharing: SharingAdapter;
  tokenStorage: TokenStorageAdapter;
  appleSignIn: AppleSignInAdapter;
  googleSignIn: GoogleSignInAdapter;
}
